/// <reference lib="webworker" />
import { clientsClaim } from "workbox-core"
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from "workbox-precaching"
import { NavigationRoute, registerRoute } from "workbox-routing"

import type { PushPayload } from "@core/contract/alerts"

declare const self: ServiceWorkerGlobalScope
/** The build's own files. Nothing else is ever cached, so no reply of the API is. */
declare const APP_FILES: PrecacheEntry[]

/** Addresses that are not screens of the app: the server's own pages, and files. */
const NOT_THE_APP = [/^\/(api|console|privacy)([/?]|$)/, /^[^?]*\.\w+(\?|$)/]

precacheAndRoute(APP_FILES)
registerRoute(
  new NavigationRoute(createHandlerBoundToURL("/index.html"), { denylist: NOT_THE_APP }),
)
clientsClaim()

async function appWindows(): Promise<WindowClient[]> {
  const windows = await self.clients.matchAll({ type: "window", includeUncontrolled: true })
  return windows.filter(
    ({ url }) => !NOT_THE_APP.some((other) => other.test(new URL(url).pathname)),
  )
}

/**
 * A browser also looks for a new release when a push arrives. A new release drops the saved lists,
 * and with no page open to read them again, the next start with no signal would find none.
 */
async function takeOver(): Promise<void> {
  if (self.registration.active && (await appWindows()).length === 0) {
    throw new Error("The new release waits until the app is open")
  }
  await self.skipWaiting()
}

self.addEventListener("install", (event) => event.waitUntil(takeOver()))

self.addEventListener("push", (event) => {
  const { title, body, tag, url } = event.data?.json() as PushPayload
  // Without `renotify`, a cancellation would take its offer's place in silence.
  const options = {
    body,
    tag,
    renotify: true,
    data: { url },
    icon: "/icon-192.png",
    badge: "/badge.png",
  }
  event.waitUntil(self.registration.showNotification(title, options))
})

/** An open page is told where to go, since loading the address would lose what is typed there. */
async function open(url: string): Promise<void> {
  const [page] = await appWindows()
  if (!page) return void (await self.clients.openWindow(url))
  page.postMessage({ type: "open", url })
  await page.focus()
}

self.addEventListener("notificationclick", (event) => {
  event.notification.close()
  event.waitUntil(open((event.notification.data as Pick<PushPayload, "url">).url))
})
