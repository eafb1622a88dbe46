import { test as base, type BrowserContextOptions, expect, type Page } from "@playwright/test"

import { type Inbox, startInbox } from "../../../backend/src/tests/support/inbox"
import { startWorld, type World } from "../../../backend/src/tests/support/world"

export { expect }

export const PHONE = { width: 390, height: 844 }
export const DESK = { width: 1280, height: 800 }

interface Someone {
  id: string
  token: string
}

interface Fixtures {
  /** Settings for the server: `test.use({ settings: { RATE_LIMIT_SCALE: "1" } })`. */
  settings: Record<string, string>
  inbox: Inbox
  /** The real server, new for each test, mailing `inbox`. */
  world: World
  /** Opens a path in a browser of its own: signed in as someone, or signed out with `null`. */
  open(who: Someone | null, path?: string, options?: BrowserContextOptions): Promise<Page>
  /** Moves the clock of the server and of every open browser: to an instant, or on by some ms. */
  travel(to: string | Date | number): Promise<void>
}

/** What the app leaves in the browser's storage when someone signs in. */
function signedInStorage({ id, token }: Someone) {
  return [
    { name: "shift-timesheet.token", value: token },
    { name: "shift-timesheet\\user.session", value: JSON.stringify(id) },
  ]
}

export const test = base.extend<Fixtures>({
  settings: [{}, { option: true }],

  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from here
  inbox: async ({}, provide) => {
    const inbox = await startInbox()
    await provide(inbox)
    await inbox.stop()
  },

  world: async ({ inbox, settings }, provide) => {
    const env = { SMTP_URL: inbox.url, WEB_DIR: process.env.WEB_DIR, ...settings }
    const world = await startWorld({ env, ticks: true })
    await provide(world)
    await world.close()
  },

  open: async ({ browser, world }, provide) => {
    const faults: string[] = []
    await provide(async (who, path = "/", options = {}) => {
      const origins = who ? [{ origin: world.url, localStorage: signedInStorage(who) }] : []
      const context = await browser.newContext({
        baseURL: world.url,
        viewport: PHONE,
        locale: "en-GB",
        timezoneId: "Europe/London",
        storageState: { cookies: [], origins },
        ...options,
      })
      context.on("weberror", (fault) => faults.push(fault.error().stack ?? String(fault.error())))
      context.on("console", (line) => {
        if (/Content.Security.Policy/i.test(line.text())) faults.push(line.text())
      })
      await context.clock.setSystemTime(world.clock.now())
      const page = await context.newPage()
      await page.goto(path)
      return page
    })
    await Promise.all(browser.contexts().map((context) => context.close()))
    expect(faults, "page errors and breaches of the content security policy").toEqual([])
  },

  travel: async ({ browser, world: { clock } }, provide) => {
    await provide(async (to) => {
      if (typeof to === "number") clock.advance(to)
      else clock.set(to)
      for (const context of browser.contexts()) await context.clock.setSystemTime(clock.now())
    })
  },
})
