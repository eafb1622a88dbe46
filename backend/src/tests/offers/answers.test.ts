import { acceptOffer } from "../../services/offers/accept.service"
import { alerts, alsoJoin, at, deactivate, items, outcome, statuses } from "../shifts/shiftSteps"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()

async function offered(fields = {}) {
  const org = await world.org({ staff: ["Ada", "Bo", "Cy"] })
  const { shift, offerId } = await org.offer(fields)
  const [ada, bo, cy] = org.staff
  return {
    org,
    shift,
    ada,
    bo,
    cy,
    tap: (who, answer, body = {}) => who.post(`/offers/${offerId(who)}/${answer}`, body),
    confirm: (...people) =>
      org.manager.post(`/shifts/${shift.id}/confirm`, { userIds: people.map(({ id }) => id) }),
    read: () => ok(org.manager.get(`/shifts/${shift.id}`)),
    tracked: () => statuses(org, shift.id),
  }
}

describe("first to accept", () => {
  test("the last place fills the shift; who never tapped is withdrawn, who taps late not selected", async () => {
    const { org, ada, bo, cy, tap, read, tracked } = await offered({ places: 2 })
    await ok(tap(ada, "accept"))
    expect(await ok(tap(bo, "accept"))).toMatchObject({
      status: "accepted",
      shift: { status: "filled", placesLeft: 0 },
    })
    expect(await tracked()).toEqual({ Ada: "accepted", Bo: "accepted", Cy: "withdrawn" })
    expect(await items(cy, `/orgs/${org.id}/offers`)).toEqual([])
    const late = await tap(cy, "accept")
    expect([late.status, late.body.error]).toEqual([
      409,
      { code: "shift_filled", message: "This shift has just filled" },
    ])
    expect((await tracked()).Cy).toBe("notSelected")
    expect((await read()).filled).toBe(2)
  })

  test("a repeated accept returns the same booking and alerts once", async () => {
    const { org, ada, tap } = await offered()
    const replies = await Promise.all([1, 2, 3].map(() => ok(tap(ada, "accept"))))
    replies.push(await ok(tap(ada, "accept", { shiftVersion: 0 })))
    const [booking] = await items(ada, "/bookings")
    expect(replies.map(({ bookingId }) => bookingId)).toEqual(Array(4).fill(booking.id))
    expect(await alerts(org.manager, "accept")).toEqual([
      "Ada accepted Gala dinner, Tue 2 Mar 09:00–17:00",
    ])
  })

  test("overlaps are refused across organisations, and touching shifts are not", async () => {
    const { ada, tap, tracked } = await offered({ start: "08:00", end: "12:00" })
    const other = await world.org({ staff: 0, name: "Other Agency" })
    await alsoJoin(other, ada)
    await other.book(ada, { start: "12:00", end: "16:00" })
    const clash = await other.book(ada, { date: "2027-03-01", start: "22:00", end: "08:01" })
    expect((await tap(ada, "accept")).body.error).toMatchObject({
      code: "overlap",
      message: expect.stringContaining("Other Agency"),
    })
    expect((await tracked()).Ada).toBe("pending")
    await ok(other.manager.post(`/shifts/${clash.shift.id}/cancel`, { reason: "Off" }))
    expect(await outcome(tap(ada, "accept"))).toBe("200")
  })

  test.each([
    [{ start: "10:00" }, "409 shift_changed"],
    [{ address: "Elsewhere" }, "409 shift_changed"],
    [{ payRate: 1000 }, "409 shift_changed"],
    [{ title: "Renamed", notes: "Black shoes", places: 2, start: "9am" }, "200"],
  ])("after the edit %j an accept from the old card gets %s", async (changes, expected) => {
    const { org, shift, ada, tap } = await offered()
    const { version } = await ok(org.manager.patch(`/shifts/${shift.id}`, changes))
    expect(await outcome(tap(ada, "accept", { shiftVersion: shift.version }))).toBe(expected)
    expect(await outcome(tap(ada, "accept", { shiftVersion: version }))).toBe("200")
  })

  test("a running shift can be accepted, and an ended one cannot", async () => {
    const { org, ada, bo, tap, read } = await offered({ places: 2 })
    world.clock.set(at("16:59"))
    expect(await outcome(tap(ada, "accept"))).toBe("200")
    world.clock.set(at("17:00"))
    expect(await outcome(tap(bo, "accept"))).toBe("409 too_late")
    expect(await items(bo, `/orgs/${org.id}/offers`)).toEqual([])
    expect((await read()).status).toBe("completed")
  })

  test("each mode refuses the other's answer", async () => {
    const [first, picked] = [await offered(), await offered({ mode: "confirm" })]
    expect(await outcome(first.tap(first.ada, "available"))).toBe("409 wrong_mode")
    expect(await outcome(first.confirm(first.ada))).toBe("409 wrong_mode")
    expect(await outcome(picked.tap(picked.ada, "accept"))).toBe("409 wrong_mode")
  })
})

describe("declining", () => {
  test("a mis-tapped decline can be found and answered again", async () => {
    const { org, ada, tap } = await offered()
    await ok(tap(ada, "decline"))
    await ok(tap(ada, "decline"))
    expect(await alerts(org.manager, "decline")).toHaveLength(1)
    expect(await items(ada, `/orgs/${org.id}/offers`)).toEqual([])
    expect(await items(ada, `/orgs/${org.id}/offers?show=declined`)).toHaveLength(1)
    expect((await ok(tap(ada, "accept"))).status).toBe("accepted")
  })

  test("giving up a booking reopens the place and revives the offers that it closed", async () => {
    const { ada, bo, cy, tap, read, tracked } = await offered()
    await ok(tap(ada, "accept"))
    await tap(bo, "accept")
    await ok(tap(ada, "decline"))
    expect(await tracked()).toEqual({ Ada: "declined", Bo: "pending", Cy: "pending" })
    expect(await read()).toMatchObject({ status: "offered", placesLeft: 1 })
    expect(await items(ada, "/bookings")).toEqual([])
    expect((await alerts(cy, "offer"))[1]).toMatch(/^A place has opened/)
    expect(await outcome(tap(bo, "accept"))).toBe("200")
  })

  test("a booking cannot be given up at exactly 24 hours", async () => {
    const { ada, tap } = await offered()
    await ok(tap(ada, "accept"))
    world.clock.set(at("09:00", "2027-03-01"))
    expect(await outcome(tap(ada, "decline"))).toBe("409 too_late")
    world.clock.advance(-1)
    expect(await outcome(tap(ada, "decline"))).toBe("200")
  })

  test("a decline is offered again only once the terms have changed", async () => {
    const { org, shift, ada, tap } = await offered()
    const send = async () =>
      (await ok(org.manager.post(`/shifts/${shift.id}/offers`, { userIds: [ada.id] }))).sent
    await ok(tap(ada, "decline"))
    expect(await send()).toBe(0)
    await ok(org.manager.patch(`/shifts/${shift.id}`, { payRate: 1500 }))
    expect(await send()).toBe(1)
  })
})

describe("manager confirms", () => {
  async function allAvailable(places) {
    const made = await offered({ mode: "confirm", places })
    for (const who of made.org.staff) await ok(made.tap(who, "available"))
    return made
  }

  test.each([
    [2, "filled"],
    [3, "offered"],
  ])("two of three are booked for %i places, and the third is told", async (places, status) => {
    const { org, ada, bo, cy, tap, confirm, read, tracked } = await allAvailable(places)
    await ok(tap(ada, "available"))
    expect(await alerts(org.manager, "available")).toHaveLength(3)
    expect((await read()).filled).toBe(0)
    expect(await ok(confirm(ada, bo, ada))).toMatchObject({ filled: 2, status })
    expect(await ok(confirm(ada, bo))).toMatchObject({ filled: 2, status })
    expect(await tracked()).toEqual({ Ada: "confirmed", Bo: "confirmed", Cy: "notSelected" })
    expect(await alerts(ada, "confirmed")).toHaveLength(1)
    expect(await alerts(cy, "notSelected")).toHaveLength(1)
  })

  test("it never exceeds the places", async () => {
    const { ada, bo, cy, confirm, read } = await allAvailable(2)
    expect(await outcome(confirm(ada, bo, cy))).toBe("409 too_many")
    expect((await read()).filled).toBe(0)
  })

  test("it books nobody if anyone cannot be booked, and names them but not the other organisation", async () => {
    const { ada, bo, cy, tap, confirm, tracked } = await allAvailable(3)
    const other = await world.org({ staff: 0, name: "Other Agency" })
    await alsoJoin(other, bo)
    await other.book(bo, { title: "Secret" })
    await ok(tap(cy, "decline"))
    const { status, body } = await confirm(ada, bo, cy)
    expect(status).toBe(409)
    expect(body.error.message).toMatch(
      /^Nobody was booked. Unavailable for this shift: (Bo and Cy|Cy and Bo).$/,
    )
    expect(body.error.userIds.sort()).toEqual([bo.id, cy.id].sort())
    expect(await tracked()).toEqual({ Ada: "available", Bo: "available", Cy: "declined" })
    expect(await items(ada, "/bookings")).toEqual([])
    expect(await outcome(confirm(ada, other.manager))).toBe("404 not_found")
  })

  test("nobody is confirmed onto a time that they did not agree to", async () => {
    const { org, shift, ada, confirm } = await allAvailable(1)
    await ok(org.manager.patch(`/shifts/${shift.id}`, { end: "23:00" }))
    expect(await outcome(confirm(ada))).toBe("409 cannot_book")
    expect((await alerts(ada, "changed"))[0]).toMatch(/09:00–23:00\. Please answer again/)
  })

  test("a shortlist can ask again someone who was passed over; all in role does not", async () => {
    const { org, shift, ada, bo, confirm, tracked } = await allAvailable(3)
    await ok(confirm(ada))
    await ok(org.manager.post(`/shifts/${shift.id}/offers`, {}))
    await ok(org.manager.post(`/shifts/${shift.id}/offers`, { userIds: [bo.id] }))
    expect(await tracked()).toEqual({ Ada: "confirmed", Bo: "pending", Cy: "notSelected" })
  })
})

describe("when someone goes", () => {
  test("a tap whose owner is no longer there does not spoil the others of its turn", async () => {
    const org = await world.org({ staff: 4 })
    const { offerId } = await org.offer({ places: 4 })
    const taps = org.staff.map((who) => ({
      orgId: org.id,
      userId: who.id,
      offerId: offerId(who),
    }))
    await world.db.membership.deleteMany({ where: { userId: taps[2].userId } })
    const results = await Promise.allSettled(taps.map((tap) => acceptOffer(world.ctx, tap)))
    expect(results.map(({ status }) => status === "fulfilled")).toEqual([true, true, false, true])
  })

  test("deactivation frees future bookings and withdraws offers for good", async () => {
    const { org, ada, bo, cy, tap, tracked } = await offered()
    await ok(tap(ada, "accept"))
    await ok(deactivate(org, bo))
    await ok(deactivate(org, ada))
    expect(await tracked()).toEqual({ Ada: "withdrawn", Bo: "withdrawn", Cy: "pending" })
    expect(await items(ada, "/bookings")).toEqual([])
    expect((await alerts(org.manager, "dropped"))[0]).toMatch(
      /^Ada was deactivated, so a place is open/,
    )
    expect(await outcome(tap(bo, "accept"))).toBe("403 not_active")
    expect(await outcome(tap(cy, "accept"))).toBe("200")
  })

  test("a shift under way stays theirs, unless it is then put off", async () => {
    const { org, shift, ada, tap } = await offered()
    await ok(tap(ada, "accept"))
    world.clock.set(at("10:00"))
    await ok(ada.post(`/orgs/${org.id}/leave`))
    expect(await items(ada, "/bookings")).toHaveLength(1)
    const moved = await ok(org.manager.patch(`/shifts/${shift.id}`, { date: "2027-03-09" }))
    expect(moved).toMatchObject({ status: "offered", filled: 0 })
  })
})
