import { testMail } from "../../commands/testMail"
import { mailProblem } from "../../services/alerts/mailHealth"
import { DAY, MINUTE } from "../support/fakes"
import { ok } from "../support/http"
import { startWorld, type World } from "../support/world"
import { type Provider, startProvider } from "./provider"

// The default pace against a real SMTP server, second by second of the server's own clock.

let world: World
let provider: Provider
let codes = 0

beforeAll(async () => {
  provider = await startProvider(() => +world.clock.now())
  world = await startWorld({ env: { SMTP_URL: provider.url, MAIL_PER_MINUTE: "60" } })
})
beforeEach(async () => {
  Object.assign(provider, { delivered: [], pushbacks: 0, perMinute: Infinity, refusal: undefined })
  await world.db.notification.deleteMany()
  world.clock.advance(DAY)
})
afterAll(async () => {
  await world.close()
  await provider.stop()
})

async function tick(ms = 1000) {
  world.clock.advance(ms)
  await world.runJobs("alert-mail")
}
const askForCode = async () =>
  (await world.api.post("/auth/code", { email: `code-${++codes}@example.com` })).status

test("35 shifts to 120 closed apps, under a provider's limit of 100 a minute", async () => {
  provider.perMinute = 100
  const org = await world.org({ staff: 120 })
  const booked = await org.hire()
  const { shift } = await org.book(booked)
  const began = +world.clock.now()
  const statuses: number[] = []
  let cancelledAt = 0
  for (let second = 0; second < 300; second += 2) {
    if (second < 70)
      await org.offer({ title: `Shift ${second / 2}.`, date: "2027-04-01" }, org.staff)
    if (second % 4 === 0) statuses.push(await askForCode())
    if (second === 40) {
      await ok(org.manager.post(`/shifts/${shift.id}/cancel`, { reason: "Rain" }))
      cancelledAt = +world.clock.now()
    }
    await tick(2000)
  }

  const told = org.staff.map(({ email }) => provider.to(email))
  expect(Math.max(...told.map((mails) => mails.length))).toBe(2)
  const offersIn = (mails) => mails.flatMap(({ text }) => text.match(/New offer: Shift \d+/g))
  expect(new Set(told.map((mails) => offersIn(mails).length))).toEqual(new Set([35]))
  expect(new Set(offersIn(told[0])).size).toBe(35)
  expect(Math.max(...told.flat().map(({ at }) => at)) - began).toBeLessThanOrEqual(5 * MINUTE)
  expect([new Set(statuses), provider.pushbacks]).toEqual([new Set([200]), 0])
  const [cancellation] = provider.to(booked.email)
  expect(cancellation.subject).toMatch(/^Booking cancelled/)
  expect(cancellation.at - cancelledAt).toBeLessThanOrEqual(30_000)
})

test("a provider that allows less than the setting slows the mail, which makes room for codes", async () => {
  provider.perMinute = 35
  const org = await world.org({ staff: 70 })
  await org.offer()
  const statuses: number[] = []
  for (let second = 0; second < 200; second += 2) {
    await tick(2000)
    if (second >= 120 && second % 20 === 0) statuses.push(await askForCode())
  }
  expect(provider.pushbacks).toBeGreaterThan(0)
  expect(provider.pushbacks).toBeLessThan(6)
  expect(statuses).toEqual([200, 200, 200, 200])
  for (let second = 0; second < 120; second += 4) await tick(4000)
  expect(org.staff.filter(({ email }) => provider.to(email).length !== 1)).toEqual([])
})

test.each([
  [550, "5.4.5 Daily sending quota exceeded", "sending limit"],
  [553, "5.7.1 Sender address rejected", "MAIL_FROM"],
  [550, "5.7.54 Unable to relay", "relay"],
  [550, "auth required", "login"],
])("%i %s is our fault: the operator is told, and the mail is kept", async (code, text, advice) => {
  const org = await world.org()
  await org.offer()
  provider.refusal = [code, text]
  await tick(MINUTE)
  expect(mailProblem(world.ctx)).toContain(advice)
  expect(world.logs.findLast(({ err }) => err).err.message).toContain(advice)
  expect(await askForCode()).toBe(503)
  provider.refusal = undefined
  for (const _ of [1, 2]) await tick(10 * MINUTE)
  expect(provider.to(org.staff[0].email)).toHaveLength(1)
  expect(mailProblem(world.ctx)).toBeUndefined()
})

test("an unknown recipient is final, and is no fault of the server's", async () => {
  const org = await world.org()
  await org.offer()
  provider.refusal = [550, "5.1.1 No such user"]
  await tick(MINUTE)
  provider.refusal = undefined
  expect(mailProblem(world.ctx)).toBeUndefined()
  await tick(30 * MINUTE)
  expect(provider.delivered).toEqual([])
})

test("one click unsubscribes; merely opening the link does not, and codes still come", async () => {
  const org = await world.org()
  const [ada] = org.staff
  await org.offer()
  await tick(MINUTE)
  const { headers } = provider.to(ada.email)[0]
  expect(headers.get("list-unsubscribe-post")).toBe(
    "List-Unsubscribe-Post: List-Unsubscribe=One-Click",
  )
  const [, url] = /^List-Unsubscribe: <(\S+)>$/.exec(headers.get("list-unsubscribe"))
  const wantsMail = async () => (await ok(ada.get("/me/alert-settings"))).email

  expect(await (await fetch(url)).text()).toContain('<form method="post">')
  const click = (to: string) =>
    fetch(to, { method: "POST", body: new URLSearchParams("List-Unsubscribe=One-Click") })
  expect((await click(url.replace(ada.id, org.manager.id))).status).toBe(404)
  expect(await wantsMail()).toBe(true)
  await org.offer()
  expect([(await click(url)).status, (await click(url)).status, await wantsMail()]).toEqual([
    200,
    200,
    false,
  ])

  await tick(30 * MINUTE)
  await ok(world.api.post("/auth/code", { email: ada.email }))
  const [, code, ...others] = provider.to(ada.email)
  expect([code.subject, code.headers.has("list-unsubscribe"), others]).toEqual([
    expect.stringContaining("sign-in code"),
    false,
    [],
  ])
})

test("test-mail says what the mail server answered", async () => {
  // The server under test holds the provider's three connections.
  const own = await startProvider(Date.now)
  const env = { SMTP_URL: own.url }
  expect(await testMail(env, " Ops@Example.com")).toContain("accepted")
  expect(own.to("ops@example.com")).toHaveLength(1)
  own.refusal = [553, "5.7.1 Not your address"]
  await expect(testMail(env, "ops@example.com")).rejects.toThrow(
    /check MAIL_FROM.\nIt said: 553 5.7.1 Not your address/,
  )
  await expect(testMail(env, "ops")).rejects.toThrow("not an email address")
  await expect(testMail({}, "ops@example.com")).rejects.toThrow("SMTP_URL is not set")
  await own.stop()
})
