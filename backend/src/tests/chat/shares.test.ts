import { HOUR, MINUTE } from "../support/fakes"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { messagesOf, say, team } from "./helpers"

const world = sharedWorld()
const HERE = { lat: 51.4545, lng: -2.5879 }
const inMs = (ms: number) => new Date(world.clock.now().getTime() + ms).toISOString()

async function sharing(asked: object = { minutes: 15 }) {
  const made = await team(world)
  const viewer = await made.bo.socket()
  const message = await say(made.ada, made.id, { liveLocation: { ...HERE, ...asked } })
  await viewer.next("message.new")
  const address = `/conversations/${made.id}/messages/${message.id}/location`
  return { ...made, viewer, message, address }
}

test.each([
  [() => ({ minutes: 30 }), 30 * MINUTE],
  [() => ({ minutes: 1e300 }), HOUR],
  [() => ({ expiresAt: inMs(2000), updatedAt: "2001-01-01T00:00:00Z" }), 2000],
  [() => ({ expiresAt: inMs(48 * HOUR) }), HOUR],
  [() => ({}), 15 * MINUTE],
])("a share lasts as asked, and an hour at most (%#)", async (asked, ms) => {
  const { message } = await sharing(asked())
  expect(message.liveLocation).toEqual({ ...HERE, updatedAt: inMs(0), expiresAt: inMs(ms) })
})

test("a move needs no socket, replaces the point and cannot extend the share", async () => {
  const { ada, bo, id, viewer, message, address } = await sharing()
  world.clock.advance(MINUTE)
  await ok(ada.put(address, { lat: 51.5, lng: -2.6, expiresAt: inMs(HOUR) }))
  const liveLocation = { lat: 51.5, lng: -2.6, updatedAt: inMs(0), expiresAt: inMs(14 * MINUTE) }
  expect(await viewer.next("location.update")).toEqual({
    type: "location.update",
    conversationId: id,
    messageId: message.id,
    liveLocation,
  })
  expect(await messagesOf(bo, id)).toMatchObject([{ liveLocation }])
})

test("nobody but the sender can move or stop it", async () => {
  const { manager, bo, id, address } = await sharing()
  for (const other of [manager, bo]) {
    expect((await other.put(address, { lat: 0, lng: 0 })).status).toBe(404)
    expect((await other.delete(address)).status).toBe(404)
  }
  expect(await messagesOf(bo, id)).toMatchObject([{ liveLocation: HERE }])
})

test("past its end it is hidden and cannot move, even before the sweep", async () => {
  const { ada, bo, id, address } = await sharing()
  world.clock.advance(15 * MINUTE)
  expect(await messagesOf(bo, id)).toMatchObject([{ kind: "location", liveLocation: null }])
  expect((await ada.put(address, HERE)).body.error.code).toBe("share_ended")
  expect((await ada.delete(address)).status).toBe(200)
})

const ENDINGS: Record<string, (share: Awaited<ReturnType<typeof sharing>>) => Promise<unknown>> = {
  "a stop": ({ ada, address }) => ok(ada.delete(address)),
  expiry: () => {
    world.clock.advance(15 * MINUTE)
    return world.runJobs("expired-shares")
  },
  "a new share": ({ ada, id }) => say(ada, id, { liveLocation: { lat: 1, lng: 1 } }),
  "sign-out": ({ ada }) => ok(ada.post("/auth/sign-out")),
  removal: ({ manager, ada, id }) =>
    ok(manager.patch(`/conversations/${id}`, { remove: [ada.id] })),
  deactivation: ({ ada, change }) => change(ada, { active: false }),
  leaving: ({ ada, org }) => ok(ada.post(`/orgs/${org.id}/leave`)),
  "deleting the account": ({ ada }) => ok(ada.delete("/me", { confirm: "DELETE" })),
}

test.each(Object.entries(ENDINGS))("%s erases the point and tells viewers", async (_, end) => {
  const share = await sharing()
  const messageId = share.message.id
  await end(share)
  expect(await share.viewer.next("location.update")).toMatchObject({
    messageId,
    liveLocation: null,
  })
  expect(await world.db.liveShare.count({ where: { messageId } })).toBe(0)
})

test("signing out another device leaves it running", async () => {
  const { ada, bo, id } = await sharing()
  await ok((await world.device(ada, "Tablet")).post("/auth/sign-out"))
  expect(await messagesOf(bo, id)).toMatchObject([{ liveLocation: HERE }])
})
