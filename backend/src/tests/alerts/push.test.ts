import { createPublicKey, verify } from "node:crypto"

import { createPushSender } from "../../gateways/push.gateway"
import { HOUR, MINUTE, TEST_EPOCH } from "../support/fakes"
import { ok } from "../support/http"
import { describeOnPostgres } from "../support/suite"
import { until } from "../support/until"
import { startWorld, type World } from "../support/world"
import { type Relay, startRelay } from "./relay"

let relay: Relay
let world: World

beforeAll(async () => {
  relay = await startRelay()
  const { PUSH_CONTACT: pushContact, PUSH_ALLOW_HOSTS } = relay.settings
  const push = createPushSender(
    { pushContact, pushAllowHosts: [PUSH_ALLOW_HOSTS] },
    { ca: relay.cert },
  )
  world = await startWorld({ env: relay.settings, overrides: { push } })
})
beforeEach(() => world.clock.set(TEST_EPOCH))
afterAll(async () => {
  await world.close()
  await relay.stop()
})

async function subscribed(person) {
  const browser = relay.browser()
  await ok(person.put("/me/push-subscription", browser.subscription))
  return browser
}
const endpointOf = async (person) => (await ok(person.get("/me/alert-settings"))).pushEndpoint
const latestAlert = ({ id: userId }) =>
  world.db.notification.findFirstOrThrow({ where: { userId }, orderBy: { seq: "desc" } })

async function subjectsAfter(ms: number, person) {
  world.clock.advance(ms)
  await world.runJobs("alert-mail")
  return world.mail.to(person.email).map(({ subject }) => subject.split(":")[0])
}

test("an offer reaches a closed app encrypted and signed, and expires with its shift", async () => {
  const org = await world.org()
  const browser = await subscribed(org.staff[0])
  const { shift } = await org.offer({ title: "Gala 李" })
  const { payload, headers, body } = await browser.next()
  expect(payload).toMatchObject({
    title: "Harbour Events",
    body: expect.stringContaining("Gala 李, Tue 2 Mar 09:00–17:00"),
    url: `/alerts?orgId=${org.id}&type=offer&refId=${shift.id}`,
  })
  expect(body.includes("Gala")).toBe(false)
  expect(headers).toMatchObject({
    ttl: String((33 * HOUR) / 1000),
    urgency: "high",
    "content-encoding": "aes128gcm",
  })

  const { publicKey } = await ok(world.api.get("/push/key"))
  const [, signed, signature, key] = /^vapid t=(\S+)\.(\S+), k=(\S+)$/.exec(headers.authorization)
  const point = Buffer.from(publicKey, "base64url")
  const [x, y] = [point.subarray(1, 33), point.subarray(33)].map((part) =>
    part.toString("base64url"),
  )
  const verifier = createPublicKey({ format: "jwk", key: { kty: "EC", crv: "P-256", x, y } })
  const isSigned = verify(
    "sha256",
    Buffer.from(signed),
    { key: verifier, dsaEncoding: "ieee-p1363" },
    Buffer.from(signature, "base64url"),
  )
  expect([key, isSigned]).toEqual([publicKey, true])
  expect(
    JSON.parse(atob(signed.split(".")[1].replace(/-/g, "+").replace(/_/g, "/"))),
  ).toMatchObject({
    aud: `https://127.0.0.1:${relay.port}`,
    sub: "mailto:operator@example.com",
  })
})

test("later news of a shift replaces the earlier, and news of another does not", async () => {
  const org = await world.org()
  const [ada] = org.staff
  const browser = await subscribed(ada)
  const { shift } = await org.offer()
  const offer = await browser.next()
  await until(() => world.db.announcedOffer.count({ where: { userId: ada.id } }))
  await ok(org.manager.post(`/shifts/${shift.id}/cancel`, { reason: "Rain" }))
  await world.runJobs("offer-updates")
  const cancellation = await browser.next()
  await org.offer()
  const another = await browser.next()
  const names = ({ headers, payload }) => [headers.topic, payload.tag]
  expect(cancellation.payload.body).toContain("has been cancelled")
  expect(names(cancellation)).toEqual(names(offer))
  expect(names(another).filter((name) => names(offer).includes(name))).toEqual([])
})

test("nothing is pushed that an open app received, or that its switch turns off", async () => {
  const org = await world.org({ staff: 4 })
  const [online, choosy, silent] = org.staff
  const browsers = await Promise.all(org.staff.map(subscribed))
  await ok(choosy.patch("/me/alert-settings", { offers: false }))
  await ok(silent.patch("/me", { notificationsOn: false }))
  const socket = await online.socket()
  await org.offer()
  await browsers[3].next()
  await socket.close()
  await world.restart()
  expect(browsers.slice(1).map((browser) => browser.received().length)).toEqual([0, 0, 1])
  // Only a receipt cancels the mail. A push puts it off.
  expect(await latestAlert(online)).toMatchObject({ emailDueAt: null, pushDueAt: null })
})

test("a pushed cancellation that stays unread still goes by mail, and a read one does not", async () => {
  const org = await world.org({ staff: 2 })
  const [unread, reader] = org.staff
  const { shift, offerId } = await org.offer({ places: 2 })
  for (const who of org.staff) await ok(who.post(`/offers/${offerId(who)}/accept`, {}))
  await Promise.all(org.staff.map(subscribed))
  await ok(org.manager.post(`/shifts/${shift.id}/cancel`, { reason: "Rain" }))
  await until(async () => +(await latestAlert(unread)).emailDueAt > +world.clock.now() + MINUTE)
  await ok(reader.post("/notifications/read", { about: { type: "cancelled", refId: shift.id } }))
  expect(await subjectsAfter(MINUTE, unread)).toEqual([])
  expect(await subjectsAfter(MINUTE, unread)).toEqual(["Booking cancelled"])
  expect(await subjectsAfter(HOUR, reader)).toEqual([])
})

test("a busy relay is tried again, and does not hold the mail back", async () => {
  const org = await world.org()
  const [ada] = org.staff
  const browser = await subscribed(ada)
  browser.answerWith((reply) => reply.writeHead(503).end())
  await org.offer()
  await browser.next()
  await until(async () => +(await latestAlert(ada)).pushDueAt > +world.clock.now() + 5000)
  expect(await subjectsAfter(30_000, ada)).toEqual(["Shift offer"])
  await world.runJobs("overdue-pushes")
  expect(browser.received()).toHaveLength(2)
  expect(JSON.stringify(world.logs)).not.toContain(new URL(browser.subscription.endpoint).pathname)
})

test.each([404, 410])("a subscription ends when the relay answers %i", async (status) => {
  const org = await world.org()
  const [ada] = org.staff
  const browser = await subscribed(ada)
  expect(await endpointOf(ada)).toBe(browser.subscription.endpoint)
  browser.answerWith((reply) => reply.writeHead(status).end())
  await org.offer()
  await until(async () => (await endpointOf(ada)) === null)
  expect((await ada.post("/me/push-subscription/test")).body.error.code).toBe("not_subscribed")
})

test("a subscription ends with its sign-in, and a shared browser follows whoever signed in last", async () => {
  const [ada, bo] = [await world.person(), await world.person()]
  const laptop = await world.device(ada)
  const [own, shared] = [await subscribed(laptop), await subscribed(ada)]
  await ok(bo.put("/me/push-subscription", shared.subscription))
  await ok(bo.put("/me/push-subscription", shared.subscription))
  expect([await endpointOf(ada), await endpointOf(bo)]).toEqual([
    null,
    shared.subscription.endpoint,
  ])

  await ok(laptop.post("/me/push-subscription/test"))
  expect((await own.next()).payload.body).toContain("This is a test")
  await ok(laptop.post("/auth/sign-out"))
  await ok(bo.delete("/me/push-subscription"))
  expect(
    await world.db.pushSubscription.count({ where: { userId: { in: [ada.id, bo.id] } } }),
  ).toBe(0)
})

test("an endpoint or keys that cannot work are refused, and the earlier subscription stays", async () => {
  const ada = await world.person()
  const { subscription } = await subscribed(ada)
  const { endpoint, keys } = subscription
  const offTheCurve = Buffer.alloc(65, 4).toString("base64url")
  for (const [change, code] of [
    [{ endpoint: endpoint.replace("https", "http") }, "bad_endpoint"],
    [{ endpoint: endpoint.replace("127.0.0.1", "localhost") }, "bad_endpoint"],
    [{ endpoint: `${endpoint}\0` }, "bad_endpoint"],
    [{ keys: { ...keys, p256dh: offTheCurve } }, "bad_keys"],
    [{ keys: { ...keys, auth: "short" } }, "bad_keys"],
  ] as const) {
    const { status, body } = await ada.put("/me/push-subscription", { ...subscription, ...change })
    expect([status, body.error.code]).toEqual([422, code])
  }
  expect(await endpointOf(ada)).toBe(endpoint)
})

test("the keys are made once, and outlive a restart", async () => {
  const key = async () => (await ok(world.api.get("/push/key"))).publicKey
  const before = await key()
  await world.restart()
  expect([await key(), before.length]).toEqual([before, 87])
})

describeOnPostgres("two nodes", () => {
  test("share the keys, and push each alert once", async () => {
    const node = await world.secondNode()
    expect(await ok(node.api.get("/push/key"))).toEqual(await ok(world.api.get("/push/key")))
    const org = await world.org({ staff: 5 })
    const browsers = await Promise.all(org.staff.map(subscribed))
    await org.offer()
    await Promise.all(browsers.map((browser) => browser.next()))
    await Promise.all([node.close(), world.restart()])
    expect(browsers.map((browser) => browser.received().length)).toEqual([1, 1, 1, 1, 1])
  })
})
