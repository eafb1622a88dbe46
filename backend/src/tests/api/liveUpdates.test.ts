import { TOPICS } from "@core/contract/socket"

import { CLOSE_RECONNECT } from "../../realtime/hub"
import { publishCursor, sweepSignalLog } from "../../realtime/signalLog.queries"
import { announce, publish } from "../../realtime/signals"
import { ok } from "../support/http"
import { describeOnPostgres, sharedWorld } from "../support/suite"

const world = sharedWorld()

const framesOf = (socket, type) => socket.frames.filter((frame) => frame.type === type)

/** Waits until every earlier change has reached these people's sockets. */
async function drain(...pairs) {
  const userIds = pairs.map(([person]) => person.id)
  await announce(world.db, { topics: ["devices"], userIds })
  for (const [, socket] of pairs) {
    await socket.next("data.changed", ({ topics }) => topics.includes("devices"))
  }
}

const topicsRead = (socket) =>
  framesOf(socket, "data.changed")
    .flatMap(({ topics }) => topics)
    .filter((topic) => topic !== "devices")

async function connect(person, since: string | null) {
  const socket = await world.socket()
  socket.send({ type: "hello", token: person.token, since })
  await socket.next("ready")
  return socket
}

/** Connects, and hangs up once it holds a cursor for everything so far. */
async function cursorOf(person) {
  const socket = await connect(person, null)
  await publishCursor(world.db)
  const { cursor } = await socket.next("synced")
  await socket.close()
  return cursor
}

describe("a change to a shift", () => {
  it("reaches each recipient as the shift and their own offer, and has no bystander read", async () => {
    const org = await world.org({ staff: 4 })
    const [ada, bo, cy, outsider] = org.staff
    const people = [ada, bo, cy, outsider, org.manager]
    const sockets = await Promise.all(people.map((person) => person.socket()))
    const [hers, his, bystander, outside, managers] = sockets
    const settle = () => drain(...people.map((person, index) => [person, sockets[index]]))

    const { shift, offerId } = await org.offer({ places: 2 }, [ada, bo, cy])
    const { shift: sent, offer, ...counts } = await bystander.next("shift.changed")
    expect({ ...offer, shift: sent }).toEqual((await ok(cy.get("/offers"))).items[0])
    expect(counts).toEqual({ type: "shift.changed", offersToAnswer: 1, offerAlerts: 1 })
    await settle()

    const { bookingId } = await ok(ada.post(`/offers/${offerId(ada)}/accept`))
    expect(await bystander.next("shift.places")).toEqual({
      type: "shift.places",
      shiftId: shift.id,
      filled: 1,
      placesLeft: 1,
    })
    await hers.next("shift.changed", (frame) => frame.offer.bookingId === bookingId)
    await settle()

    await ok(bo.post(`/offers/${offerId(bo)}/accept`))
    expect(await bystander.next("shift.changed")).toMatchObject({
      shift: { status: "filled" },
      offer: { id: offerId(cy), status: "withdrawn", closedBy: "filled" },
      offersToAnswer: 0,
    })
    await settle()
    expect([hers, his, bystander].map(topicsRead)).toEqual([["bookings"], ["bookings"], []])
    expect(framesOf(managers, "data.changed")).toContainEqual({
      type: "data.changed",
      topics: ["shifts", "offers", "bookings"],
      shiftIds: [shift.id],
    })
    expect(JSON.stringify(outside.frames)).not.toContain(shift.id)
    expect(JSON.stringify(bystander.frames)).not.toMatch(
      new RegExp(`${ada.id}|${bookingId}|chargeRate`),
    )
  })

  it("has only the people booked read again after an edit or a cancellation", async () => {
    const org = await world.org({ staff: 3 })
    const [ada, bo, gone] = org.staff
    const { shift, offerId } = await org.offer({ places: 2 })
    await ok(ada.post(`/offers/${offerId(ada)}/accept`))
    await ok(org.manager.patch(`/orgs/${org.id}/members/${gone.id}`, { active: false }))
    const early = await bo.socket()
    await drain([bo, early])
    const [hers, his, formerMember] = await Promise.all(org.staff.map((one) => one.socket()))

    await ok(org.manager.patch(`/shifts/${shift.id}`, { notes: "Gate code 4711" }))
    await his.next("shift.changed", (frame) => frame.shift.notes === "Gate code 4711")
    await hers.next("data.changed", ({ topics }) => topics.includes("bookings"))
    await ok(org.manager.post(`/shifts/${shift.id}/cancel`, { reason: "Rain" }))
    await his.next("shift.changed", ({ offer }) => offer.closedBy === "cancelled")
    await drain([bo, his], [gone, formerMember])
    expect(topicsRead(his)).toEqual([])
    expect(JSON.stringify(formerMember.frames)).not.toContain("4711")
  })
})

test("a large audience is told to spread its reads, and a small one is not", async () => {
  const people = []
  while (people.length < 30) people.push(await world.person())
  const sockets = await Promise.all(people.map((person) => person.socket()))
  await announce(world.db, { topics: ["org"], userIds: people.map(({ id }) => id) })
  await announce(world.db, { topics: ["me"], userIds: [people[0].id] })
  const about = (topic) => sockets[0].next("data.changed", ({ topics }) => topics.join() === topic)
  expect((await about("org")).withinMs).toBe(750)
  expect((await about("me")).withinMs).toBeUndefined()
  await Promise.all(sockets.map((socket) => socket.close()))
})

describe("a reconnect", () => {
  it("is sent what it missed across a restart, and nothing that was another's", async () => {
    const org = await world.org({ staff: 2 })
    const [ada, bo] = org.staff
    const { shift: seen } = await org.offer()
    const cursor = await cursorOf(ada)
    await world.restart()
    const { shift: missed } = await org.offer({}, [ada])
    const { shift: his } = await org.offer({}, [bo])

    const socket = await connect(ada, cursor)
    expect(socket.frames[0]).toEqual({ type: "ready", resumed: true })
    expect((await socket.next("shift.changed")).shift.id).toBe(missed.id)
    await socket.next("data.changed", ({ topics }) => topics.includes("alerts"))
    await drain([ada, socket])
    expect(topicsRead(socket)).toEqual(["alerts"])
    expect(JSON.stringify(socket.frames)).not.toMatch(new RegExp(`${seen.id}|${his.id}`))

    // The next cursor comes by itself, and leaves nothing to replay.
    const later = await connect(ada, (await socket.next("synced")).cursor)
    await later.next("synced")
    expect(later.frames.map(({ type }) => type)).toEqual(["ready", "synced"])
  })

  it("reads everything again when its cursor is unknown or has been swept", async () => {
    const ada = await world.person()
    const swept = await cursorOf(ada)
    await world.db.$executeRaw`UPDATE "SyncCursor" SET "loggedAt" = now() - interval '61 minutes'`
    await sweepSignalLog(world.db)
    for (const cursor of [swept, "made-up"]) {
      const socket = await connect(ada, cursor)
      expect((await socket.next("data.changed")).topics).toEqual(TOPICS)
    }
  })

  describeOnPostgres("while a slow transaction is open", () => {
    it("is told of it, though it began before the cursor was made", async () => {
      const ada = await world.person()
      const cursor = await world.db.$transaction(async (tx) => {
        await announce(tx, { topics: ["org"], userIds: [ada.id] })
        await announce(world.db, { topics: ["me"], userIds: [ada.id] })
        return cursorOf(ada)
      })
      const socket = await connect(ada, cursor)
      expect((await socket.next("data.changed")).topics).toEqual(["org"])
    })
  })
})

test("a delivery that fails has only its own recipients reconnect, and they catch up", async () => {
  const org = await world.org({ staff: 2 })
  const [ada, bo] = org.staff
  const { shift } = await org.offer({}, [ada])
  const cursor = await cursorOf(ada)
  const [hers, his] = [await ada.socket(), await bo.socket()]
  const rename = (from, to) =>
    world.db.$executeRawUnsafe(`ALTER TABLE "Shift" RENAME ${from} TO ${to}`)

  await rename("notes", "broken")
  await publish(world.db, { kind: "shift", shiftId: shift.id })
  expect(await hers.closed.finally(() => rename("broken", "notes"))).toBe(CLOSE_RECONNECT)
  await drain([bo, his])

  const again = await connect(ada, cursor)
  expect((await again.next("shift.changed")).shift.id).toBe(shift.id)
})
