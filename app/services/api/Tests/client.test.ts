import { startRuntime } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"

import { callRoute, sendRequest } from "@/services/api/client"
import { beginSession, endSession } from "@/store/sessionThunks"
import { accountRoutes } from "@core/contract/account"
import { orgRoutes } from "@core/contract/orgs"

const world = standInWorld()

const readAlerts = () => sendRequest({ method: "GET", url: "/notifications" })

test.each([
  ["timeout", "timeout", false],
  ["offline", "offline", true],
  ["server", "server", false],
  ["portal", "portal", true],
  [{ status: 401, body: "<html>Proxy login</html>" }, "portal", true],
  [{ status: 511, body: "" }, "portal", true],
] as const)("%j is a %s failure, and never signs out", async (fault, kind, offline) => {
  const { store, phone } = startRuntime({ as: await world.person() })
  phone.wire.fail(fault)
  expect((await store.dispatch(readAlerts())).error?.kind).toBe(kind)
  expect(store.getState().connection.offline).toBe(offline)
  expect(store.getState().session.userId).not.toBeNull()
})

test.each([
  [15_000, {}, "timeout"],
  [14_000, {}, "offline"],
  [60_000, { timeout: 0 }, "offline"],
])("a network error after %d ms with %j is: %s", async (wait, limit, kind) => {
  const { store } = startRuntime()
  const adapter = async (config: object) => {
    await world.travel(wait)
    throw Object.assign(new Error("Network Error"), { isAxiosError: true, config })
  }
  const { error } = await store.dispatch(sendRequest({ url: "/health", adapter, ...limit }))
  expect(error?.kind).toBe(kind)
})

test("a 401 for the current token signs out, with the server's reason", async () => {
  const ada = await world.person()
  const { store } = startRuntime({ as: ada })
  await ada.post("/auth/sign-out")
  const { error } = await store.dispatch(readAlerts())
  expect(error).toMatchObject({ kind: "refused", status: 401 })
  expect(store.getState().session).toMatchObject({ userId: null, endedBecause: error?.message })
})

test.each(["reply", "401"])(
  "a late %s for the last person never reaches the next",
  async (late) => {
    const [ada, bo] = [await world.person(), await world.person()]
    const { store, phone } = startRuntime({ as: ada })
    if (late === "401") await ada.post("/auth/sign-out")
    const release = phone.wire.hold(/notifications/)
    const pending = store.dispatch(readAlerts())
    store.dispatch(endSession(null))
    store.dispatch(beginSession({ token: bo.token, userId: bo.id }))
    release()

    expect(await pending).toEqual({ error: expect.objectContaining({ kind: "stale" }) })
    expect(store.getState().session.userId).toBe(bo.id)
  },
)

test("a retry after a lost reply creates once, and a later identical call creates again", async () => {
  const ada = await world.person()
  const { store, phone } = startRuntime({ as: ada })
  const body = { name: "Harbour Events", timezone: "Europe/London", currency: "GBP" }
  const create = () => store.dispatch(callRoute(orgRoutes.createOrg, { body }))
  const orgs = async () => (await ada.get("/me")).body.memberships.length

  const mend = phone.wire.fail("lostReply")
  await create()
  mend()
  await create()
  expect(await orgs()).toBe(1)
  await create()
  expect(await orgs()).toBe(2)
})

test.each([
  ["is asked again", false, 2],
  ["is not asked again after a later write, which it could undo", true, 1],
])("a write whose connection breaks %s", async (_, writesAgain, times) => {
  const { store, phone } = startRuntime({ as: await world.person() })
  const rename = (name) => store.dispatch(callRoute(accountRoutes.editMe, { body: { name } }))
  phone.wire.fail("offline", /PATCH/)
  const first = rename("First")
  const later = writesAgain && rename("Second")
  expect((await first).error).toMatchObject({ unconfirmed: true })
  await later
  expect(phone.wire.requests.filter(({ body }) => body?.name === "First")).toHaveLength(times)
})
