import { createListeners } from "@/services/gateways/listeners"
import type { Alert } from "@core/contract/alerts"

export const LOCAL_PUSH_TOKEN = "local-push-token"

/** A PushGateway with a fixed token, whose notifications a test fires by hand. */
export function localPush() {
  const received = createListeners<Alert>()
  const opened = createListeners<Alert>()
  const push = {
    shown: [] as Alert[],
    receive: received.emit,
    open: opened.emit,

    register: async () => LOCAL_PUSH_TOKEN,
    onReceive: received.add,
    onOpen: opened.add,
    show: async (alert: Alert) => void push.shown.push(alert),
    clear: async () => void (push.shown = []),
  }
  return push
}
