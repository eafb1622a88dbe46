import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join, resolve } from "node:path"

import type { BrowserContext, Page } from "@playwright/test"

import { createPushSender } from "../../../backend/src/gateways/push.gateway"
import { type Relay, startRelay } from "../../../backend/src/tests/alerts/relay"
import { ok } from "../../../backend/src/tests/support/http"
import { startWorld } from "../../../backend/src/tests/support/world"
import { inspect } from "../support/checks"
import { test as base, expect } from "../support/fixtures"
import { button, field, openTab, see } from "../support/steps"

const test = base.extend<{ relay: Relay; webDir: string }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here
  relay: async ({}, provide) => {
    const relay = await startRelay()
    await provide(relay)
    await relay.stop()
  },
  /** A copy of the build, which a test may turn into a new release. */
  // eslint-disable-next-line no-empty-pattern -- as above
  webDir: async ({}, provide) => {
    const folder = mkdtempSync(join(tmpdir(), "release-"))
    const filter = (path: string) => !/\.(br|gz)$/.test(path)
    cpSync(resolve(process.env.WEB_DIR ?? "dist/web"), folder, { recursive: true, filter })
    await provide(folder)
    rmSync(folder, { recursive: true })
  },
  world: async ({ relay, webDir }, provide) => {
    const { PUSH_CONTACT: pushContact, PUSH_ALLOW_HOSTS } = relay.settings
    const push = createPushSender(
      { pushContact, pushAllowHosts: [PUSH_ALLOW_HOSTS] },
      { ca: relay.cert },
    )
    const world = await startWorld({
      env: { ...relay.settings, WEB_DIR: webDir },
      ticks: true,
      overrides: { push },
    })
    await provide(world)
    await world.close()
  },
})

const WITH_WORKER = { serviceWorkers: "allow" } as const

const untilCached = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state), { timeout: 60_000 })
    .toBe("activated")

/** A real subscription needs the browser maker's relay, so the browser is given the stand-in's. */
function subscribeAt(context: BrowserContext, subscription: object) {
  return context.addInitScript((fields) => {
    if (!("PushManager" in window)) return
    const made = {
      ...fields,
      toJSON: () => fields,
      unsubscribe: async () => localStorage.removeItem("subscribed"),
    }
    Object.assign(PushManager.prototype, {
      subscribe: async () => (localStorage.setItem("subscribed", "yes"), made),
      getSubscription: async () => (localStorage.getItem("subscribed") ? made : null),
    })
  }, subscription)
}

test("offline and with every tab closed, the app opens, checks in, and syncs the time unchanged", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org()
  await org.book(org.staff[0], { notes: "Use the side door" })
  await travel("2027-03-02T08:40:00Z")
  const first = await open(org.staff[0], "/", WITH_WORKER)
  const context = first.context()
  await untilCached(first)
  await expect.poll(() => first.evaluate(() => JSON.stringify(localStorage))).toContain("side door")

  const devTools = await context.newCDPSession(first)
  const { installabilityErrors } = await devTools.send("Page.getInstallabilityErrors")
  // A test's browser is a private window, in which nothing can be installed.
  expect(
    installabilityErrors.map(({ errorId }) => errorId).filter((id) => id !== "in-incognito"),
  ).toEqual([])
  const cached = await first.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)))
    return (await Promise.all(stores.map((store) => store.keys())))
      .flat()
      .map(({ url }) => new URL(url).pathname)
  })
  expect(cached).toContain("/index.html")
  expect(cached.filter((path) => /^\/(api|console)/.test(path))).toEqual([])
  await first.goto("/console")
  await see(first, "This web app is for managers")
  await first.close()

  const tappedAt = new Date("2027-03-02T08:55:12.345Z")
  await world.restart(async () => {
    await context.setOffline(true)
    await travel("2027-03-02T08:55:00Z")
    const page = await context.newPage()
    await page.goto("/")
    await see(page, /^Offline$/)
    await openTab(page, "Rota")
    await button(page, /Gala dinner/)
      .last()
      .click()
    await see(page, "Use the side door")
    await page.clock.setFixedTime(tappedAt)
    await button(page, "Check in").filter({ visible: true }).click()
    await see(page, "Checked in at 08:55")
    await see(page, "Saved on this device")
    await page.close()
  })

  await travel("2027-03-02T11:20:00Z")
  await context.setOffline(false)
  await (await context.newPage()).goto("/")
  const checkInAt = async () => (await world.db.booking.findFirstOrThrow()).checkInAt
  await expect.poll(checkInAt).toEqual(tappedAt)
})

test("a push wakes a stopped service worker, shows, and opens the offer in its organisation", async ({
  world,
  relay,
  open,
}) => {
  const [org, other] = [await world.org(), await world.org({ name: "Clifton Catering", staff: 0 })]
  const [ada] = org.staff
  await ok(ada.post("/join", { joinCode: other.joinCode }))
  await ok(
    other.manager.patch(`/orgs/${other.id}/members/${ada.id}`, { jobRoles: [other.jobRoleId] }),
  )
  const browser = relay.browser()
  const page = await open(ada, "/api/health", { ...WITH_WORKER, permissions: ["notifications"] })
  const context = page.context()
  await subscribeAt(context, browser.subscription)
  await page.goto("/")
  await untilCached(page)
  await see(page, "Hear of offers first")
  await inspect(page, "push-prompt")
  await button(page, "Turn on alerts").click()
  await see(page, "Alerts are on for this device")

  await openTab(page, "Profile")
  const thisDevice = page.getByRole("switch", { name: "Alerts on this device" })
  await expect(thisDevice).toBeChecked()
  await button(page, "Send a test").click()
  expect((await browser.next()).payload.body).toContain("This is a test")
  await inspect(page, "push-settings")

  // The app is closed. The page that is left is only a way to the browser's tools.
  await page.goto("/api/health")
  const devTools = await context.newCDPSession(page)
  let [registrationId, status] = ["", ""]
  devTools.on("ServiceWorker.workerVersionUpdated", ({ versions: [version] }) => {
    if (version) ({ registrationId, runningStatus: status } = version)
  })
  await devTools.send("ServiceWorker.enable")
  await devTools.send("ServiceWorker.stopAllWorkers")
  await expect.poll(() => status).toBe("stopped")

  const { shift } = await other.offer({ title: "Wedding lunch" })
  async function passOnNextPush(from: Page) {
    const { payload } = await browser.next()
    await devTools.send("ServiceWorker.deliverPushMessage", {
      origin: world.url,
      registrationId,
      data: JSON.stringify(payload),
    })
    const shown = () =>
      from.evaluate(async () =>
        (await (await navigator.serviceWorker.ready).getNotifications()).map(
          ({ title, body }) => `${title}: ${body}`,
        ),
      )
    await expect.poll(shown).toEqual([`${payload.title}: ${payload.body}`])
    return payload
  }
  expect(await passOnNextPush(page)).toMatchObject({
    title: "Clifton Catering",
    body: expect.stringContaining("Wedding lunch"),
  })
  await ok(other.manager.patch(`/shifts/${shift.id}`, { start: "10:00" }))
  await expect.poll(() => world.db.announcedOffer.count()).toBe(1)
  await world.runJobs("offer-updates")
  expect((await passOnNextPush(page)).body).toContain("10:00–17:00")

  // No tool can tap a notification, so the worker is given the event, and asked what it would open.
  const tap = () =>
    context
      .serviceWorkers()
      .at(-1)
      .evaluate(async () => {
        const worker = self as any
        const [notification] = await worker.registration.getNotifications()
        let opened: string | undefined
        let handled: Promise<unknown>
        worker.clients.openWindow = async (url: string) => void (opened = url)
        worker.WindowClient.prototype.focus = async () => undefined
        const event = new worker.NotificationEvent("notificationclick", { notification })
        worker.dispatchEvent(Object.assign(event, { waitUntil: (work) => (handled = work) }))
        await handled
        return opened
      })
  const app = await context.newPage()
  await app.goto(await tap())
  await expect(app).toHaveURL(`/shift/${shift.id}`)
  await see(app, "Switched to Clifton Catering")
  await expect(button(app, /^Accept/).filter({ visible: true })).toBeVisible()

  // With the app open, a tap moves that page on and opens no other.
  const { shift: own } = await org.offer({ date: "2027-03-09" })
  const data = JSON.stringify({
    title: "Harbour Events",
    body: "New offer",
    tag: "a",
    url: `/alerts?orgId=${org.id}&type=offer&refId=${own.id}`,
  })
  await devTools.send("ServiceWorker.deliverPushMessage", {
    origin: world.url,
    registrationId,
    data,
  })
  const shownCount = () =>
    app.evaluate(
      async () => (await (await navigator.serviceWorker.ready).getNotifications()).length,
    )
  await expect.poll(shownCount).toBe(1)
  expect(await tap()).toBeUndefined()
  await expect(app).toHaveURL(`/shift/${own.id}`)

  // The relay says that the subscription has gone, and Profile no longer claims that it is on.
  await app.goto("/profile")
  browser.answerWith((reply) => reply.writeHead(410).end())
  await button(app, "Send a test").click()
  await see(app, "no longer set up for alerts")
  await expect(app.getByRole("switch", { name: "Alerts on this device" })).not.toBeChecked()
})

test("a new release takes over by itself, but not while there is typed text", async ({
  world,
  open,
  webDir,
}) => {
  const org = await world.org()
  const page = await open(org.staff[0], "/profile/details", WITH_WORKER)
  await untilCached(page)
  await field(page, /^Phone/).fill("07700 900123")

  const site = join(webDir, "app")
  await world.restart(async () => {
    const index = join(site, "index.html")
    writeFileSync(
      index,
      readFileSync(index, "utf8").replace("</head>", '<meta name="next-release" /></head>'),
    )
    await (await import("../../../scripts/lib/web/installable.mjs")).writeServiceWorker(site)
  })
  const isNew = () => page.locator("meta[name=next-release]").count()
  await expect(page.getByText("A new version is ready")).toBeVisible({ timeout: 90_000 })
  await expect(field(page, /^Phone/)).toHaveValue("07700 900123")
  expect(await isNew()).toBe(0)

  await button(page, /^Save/).click()
  await expect.poll(isNew, { timeout: 30_000 }).toBe(1)
  await see(page, "07700 900123")
})

test("with no service worker, a page that meets another release of the server loads again, once", async ({
  world,
  open,
}) => {
  const page = await open((await world.org()).manager, "/console/roles", {
    viewport: { width: 1280, height: 800 },
  })
  await see(page, "Waiter")
  let loads = 0
  page.on("load", () => loads++)
  await page.route("**/api/**", async (route) => {
    const response = await route.fetch()
    await route.fulfill({
      response,
      headers: { ...response.headers(), "server-release": "99.0.0" },
    })
  })
  await page.getByRole("link", { name: "Schedule" }).click()
  await expect.poll(() => loads).toBe(1)
  await expect(page.getByRole("heading", { name: "Schedule" })).toBeVisible()
  await page.waitForTimeout(3000)
  expect(loads).toBe(1)
  await page.unrouteAll({ behavior: "ignoreErrors" })
})

test("Profile says why a device cannot be pushed to, and what to do", async ({ world, open }) => {
  const [ada] = (await world.org()).staff
  const userAgent =
    "Mozilla/5.0 (iPhone; CPU iPhone OS 18_0 like Mac OS X) AppleWebKit/605.1.15 Safari/604.1"
  const page = await open(ada, "/api/health", { userAgent })
  // Safari has no push until the app is on the home screen.
  await page.addInitScript(() => {
    if (!localStorage.getItem("blocked")) delete (window as any).PushManager
    else Object.defineProperty(Notification, "permission", { value: "denied" })
  })
  await page.goto("/")
  await see(page, /Install the app to get alerts while it is closed. Tap Share/)
  await inspect(page, "install-hint")
  await button(page, "Dismiss").click()
  await page.reload()
  await see(page, "No offers right now")
  await expect(page.getByText("Hear of offers first")).toHaveCount(0)
  await openTab(page, "Profile")
  await see(page, "until you install it on your home screen")

  await page.evaluate(() => localStorage.setItem("blocked", "yes"))
  await page.reload()
  await see(page, /^Blocked/)
  await expect(button(page, "Send a test")).toHaveCount(0)
})
