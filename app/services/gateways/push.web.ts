import { showToast } from "@/components/Common/Toasts"
import type { Alert } from "@core/contract/alerts"

import { createListeners } from "./listeners"
import type { PushGateway } from "./push"

/** A browser shows alerts as toasts. They are opened from the bell. */
export function createPush(localToken: () => string): PushGateway {
  const received = createListeners<Alert>()
  return {
    register: async () => localToken(),
    onReceive: received.add,
    onOpen: () => () => undefined,
    show: async (alert) => {
      showToast(alert.text, "info")
      received.emit(alert)
    },
    clear: async () => undefined,
  }
}
