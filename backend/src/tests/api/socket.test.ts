import { CLOSE_SIGNED_OUT } from "@core/contract/socket"

import { raiseAlerts } from "../../services/alerts/alerts.service"
import { transact } from "../../services/shared/transaction"
import { ok } from "../support/http"
import { isNewsSinceSetUp } from "../support/socket"
import { sharedWorld } from "../support/suite"
import { until } from "../support/until"

const world = sharedWorld()
const offerAlerts = (person) =>
  world.db.notification.findMany({ where: { userId: person.id, type: "offer" } })

describe("saying hello", () => {
  it("closes a socket whose token is dead, as signed out", async () => {
    const socket = await world.socket()
    socket.send({ type: "hello", token: "dead" })
    expect(await socket.closed).toBe(CLOSE_SIGNED_OUT)
  })

  it("must come first", async () => {
    const socket = await world.socket()
    socket.send({ type: "ping" })
    expect((await socket.next("error")).error.code).toBe("hello_first")
    expect(await socket.closed).not.toBe(CLOSE_SIGNED_OUT)
  })

  it("keeps a signed-in socket open after a bad frame", async () => {
    const socket = await (await world.person()).socket()
    socket.send("{")
    socket.send({ type: "message.send", clientId: "mine" })
    socket.send({ type: "ping" })
    await socket.next("pong")
    expect(socket.frames.filter(({ type }) => type === "error")).toMatchObject([
      { error: { code: "bad_json" } },
      { error: { code: "invalid" }, clientId: "mine" },
    ])
  })

  it("closes a person's oldest socket when they open a twenty-first", async () => {
    const ada = await world.person()
    const sockets = []
    for (let count = 0; count < 21; count++) sockets.push(await ada.socket())
    expect(await sockets[0].closed).toBe(1008)
    expect(sockets[1].ws.readyState).toBe(sockets[1].ws.OPEN)
  })
})

describe("alerts", () => {
  it("carry an offer to staff and its answer to the manager", async () => {
    const org = await world.org()
    const [ada] = org.staff
    const [hers, managers] = [await ada.socket(), await org.manager.socket()]
    const { shift, offerId } = await org.offer()
    const { notification } = await hers.next("notification.new", isNewsSinceSetUp)
    expect(notification).toMatchObject({ type: "offer", orgId: org.id, shiftId: shift.id })
    await hers.next("shift.changed", ({ offer }) => offer.id === offerId(ada))
    expect((await ok(ada.get("/notifications"))).items[0]).toEqual({
      ...notification,
      standsForSeveral: false,
    })

    await ok(ada.post(`/offers/${offerId(ada)}/accept`))
    expect((await managers.next("notification.new", isNewsSinceSetUp)).notification.type).toBe(
      "accept",
    )
  })

  it("are neither stored nor sent when their transaction fails", async () => {
    const org = await world.org()
    const [ada] = org.staff
    const socket = await ada.socket()
    const raise = (tx, now, text) =>
      raiseAlerts(tx, now, { orgId: org.id, to: [ada.id], type: "offer", refId: org.id, text })
    const failing = transact(world.ctx, async (tx, now) => {
      await raise(tx, now, "lost")
      throw new Error("rolled back")
    })
    await expect(failing).rejects.toThrow("rolled back")
    await transact(world.ctx, (tx, now) => raise(tx, now, "kept"))
    expect((await socket.next("notification.new", isNewsSinceSetUp)).notification.text).toBe("kept")
    expect(await offerAlerts(ada)).toHaveLength(1)
  })

  it("stay due for email until a socket proves that it received them", async () => {
    const org = await world.org({ staff: 2 })
    const [awake, asleep] = org.staff
    await awake.socket()
    const deaf = await asleep.socket()
    deaf.ws.pause()
    await org.offer()
    await until(async () => (await offerAlerts(awake))[0].emailDueAt === null)
    expect((await offerAlerts(asleep))[0].emailDueAt).not.toBeNull()
    deaf.ws.terminate()
  })

  it("are listed but silent while the toggle is off", async () => {
    const org = await world.org()
    const [ada] = org.staff
    await ok(ada.patch("/me", { notificationsOn: false }))
    const socket = await ada.socket()
    await org.offer()
    await socket.next("data.changed", ({ topics }) => topics.join() === "alerts")
    expect(socket.frames.filter(isNewsSinceSetUp)).toEqual([])
    expect(await offerAlerts(ada)).toMatchObject([{ emailDueAt: null, read: false }])
  })

  it("are marked read only by their owner, one or all", async () => {
    const org = await world.org()
    const [ada] = org.staff
    await org.offer()
    const read = async () => (await ok(ada.get("/notifications"))).items.map((item) => item.read)
    const ids = [(await offerAlerts(ada))[0].id]
    await ok(org.manager.post("/notifications/read", { ids }))
    expect(await read()).toEqual([false, false])
    await ok(ada.post("/notifications/read", { ids }))
    expect(await read()).toEqual([true, false])
    await ok(ada.post("/notifications/read"))
    expect(await read()).toEqual([true, true])
  })
})
