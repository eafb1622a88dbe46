import { showToast } from "@/components/Common/Toasts"
import type { Alert, PushSubscriptionFields } from "@core/contract/alerts"
import { readAlertLink } from "@core/rules/alertLinks"

import { createListeners } from "./listeners"
import type { OpenedAlert, PushGateway, WebPush } from "./push"

/** Browsers offer service workers only over HTTPS, or from their own machine. */
const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker

const SET_UP_WITHIN_MS = 30_000

async function currentSubscription(): Promise<PushSubscription | null | undefined> {
  return (await workers?.getRegistration())?.pushManager?.getSubscription()
}

async function subscribeAfresh(publicKey: string): Promise<PushSubscriptionFields> {
  const { pushManager } = await navigator.serviceWorker.ready
  // The earlier one may be dead at the relay, or tied to another server's key.
  await (await pushManager.getSubscription())?.unsubscribe()
  const made = await pushManager.subscribe({
    userVisibleOnly: true,
    applicationServerKey: publicKey,
  })
  return made.toJSON() as PushSubscriptionFields
}

const webPush: WebPush = {
  async state() {
    if (!window.isSecureContext) return { permission: "insecure" }
    if (!workers || !("PushManager" in window) || !("Notification" in window))
      return { permission: "unsupported" }
    return {
      permission: Notification.permission,
      endpoint: (await currentSubscription())?.endpoint,
    }
  },
  async subscribe(publicKey) {
    // This comes first, since Safari asks only in the moment of a tap.
    const isGranted =
      Notification.permission === "granted" ||
      (await Notification.requestPermission()) === "granted"
    if (!isGranted) return undefined
    // A browser that cannot reach its push service may never answer.
    const tooLate = new Promise<never>((_, reject) =>
      setTimeout(reject, SET_UP_WITHIN_MS, new Error("timeout")),
    )
    return Promise.race([subscribeAfresh(publicKey), tooLate])
  },
  async unsubscribe() {
    await (await currentSubscription())?.unsubscribe()
  },
}

/** An open page shows alerts as toasts. The service worker shows those that are pushed. */
export function createPush(localToken: () => string): PushGateway {
  const received = createListeners<Alert>()
  const opened = createListeners<OpenedAlert>()
  workers?.addEventListener("message", ({ data }: MessageEvent<{ type?: string; url: string }>) => {
    if (data.type !== "open") return
    const link = readAlertLink(
      Object.fromEntries(new URL(data.url, window.location.href).searchParams),
    )
    if (link) opened.emit(link)
  })
  return {
    webPush,
    register: async () => localToken(),
    onReceive: received.add,
    onOpen: opened.add,
    show: async (alert) => {
      showToast(alert.text, "info")
      received.emit(alert)
    },
    clear: async () => {
      const shown = await (await workers?.getRegistration())?.getNotifications?.()
      shown?.forEach((notification) => notification.close())
      await webPush.unsubscribe()
    },
  }
}
