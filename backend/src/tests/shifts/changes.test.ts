import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { alerts, alsoJoin, at, HOURS, items, outcome, statuses, worked } from "./shiftSteps"

const world = sharedWorld()
const edit = (org, shift, body) => org.manager.patch(`/shifts/${shift.id}`, body)
const cancel = (org, shift, reason = "Rain") =>
  org.manager.post(`/shifts/${shift.id}/cancel`, { reason })
const takeOff = (org, shift, who) =>
  org.manager.post(`/shifts/${shift.id}/take-off`, { userId: who.id })

describe("editing", () => {
  test("the people booked are told the old and new values, once", async () => {
    const org = await world.org()
    const [ada] = org.staff
    const { shift } = await org.book(ada, { notes: "Black shoes" })
    const changes = { start: "10:00", address: "2 Mill Lane", payRate: 1400 }
    await ok(edit(org, shift, changes))
    expect(await ok(edit(org, shift, changes))).toMatchObject({ version: 2, notes: "Black shoes" })
    expect(await alerts(ada, "changed")).toEqual([
      "Gala dinner, Tue 2 Mar 09:00–17:00 has been changed by Morgan Manager. " +
        "Time: was Tue 2 Mar 09:00–17:00, now Tue 2 Mar 10:00–17:00. " +
        "Address: was 1 Quay Street, Bristol, now 2 Mill Lane. Pay: was £12.50/h, now £14.00/h.",
    ])
    expect(await items(ada, "/bookings")).toMatchObject([{ payRate: 1400, startsAt: at("10:00") }])
  })

  test("places follow the bookings, and cannot drop below them", async () => {
    const org = await world.org({ staff: ["Ada", "Bo", "Cy"] })
    const { shift, offerId } = await org.offer({ places: 3 })
    for (const who of org.staff.slice(0, 2)) await ok(who.post(`/offers/${offerId(who)}/accept`))
    expect(await outcome(edit(org, shift, { places: 1 }))).toBe("409 places_below_booked")
    expect((await ok(edit(org, shift, { places: 2 }))).status).toBe("filled")
    expect((await statuses(org, shift.id)).Cy).toBe("withdrawn")
    expect((await ok(edit(org, shift, { places: 3 }))).status).toBe("offered")
    expect((await statuses(org, shift.id)).Cy).toBe("pending")
  })

  test("a move onto someone's other booking is refused, saying only that they are unavailable", async () => {
    const [org, other] = [
      await world.org({ staff: ["Ada"] }),
      await world.org({ name: "Other Agency" }),
    ]
    const [ada] = org.staff
    await alsoJoin(other, ada)
    await other.book(ada, { start: "17:00", end: "20:00" })
    const { shift } = await org.book(ada)
    expect((await edit(org, shift, { end: "17:30", title: "Late" })).body.error).toEqual({
      code: "overlap",
      message: "Unavailable at the new time: Ada. Choose another time, or take them off first.",
      userIds: [ada.id],
    })
    expect(await ok(ada.get(`/shifts/${shift.id}`))).toMatchObject({
      end: "17:00",
      title: "Gala dinner",
    })
  })

  test("a shift moved into the past completes, and moved back opens again", async () => {
    const org = await world.org({ staff: ["Ada"] })
    const { shift } = await org.offer()
    expect((await ok(edit(org, shift, { date: "2027-02-01" }))).status).toBe("completed")
    expect(await statuses(org, shift.id)).toEqual({ Ada: "withdrawn" })
    expect((await ok(edit(org, shift, { date: "2027-04-01" }))).status).toBe("offered")
    expect(await statuses(org, shift.id)).toEqual({ Ada: "pending" })
  })

  test("a new role brings its charge rate and withdraws the offers of those without it", async () => {
    const org = await world.org({ staff: ["Ada"] })
    const chef = await world.db.jobRole.create({
      data: { orgId: org.id, name: "Chef", defaultPayRate: 1, chargeRate: 3000 },
    })
    await org.hire({ name: "Both", jobRoles: [org.jobRoleId, chef.id] })
    const { shift, offerId } = await org.offer()
    await ok(edit(org, shift, { jobRoleId: chef.id }))
    expect(await statuses(org, shift.id)).toEqual({ Ada: "withdrawn", Both: "pending" })
    expect(await outcome(org.staff[0].post(`/offers/${offerId(org.staff[0])}/accept`))).toBe(
      "409 offer_closed",
    )
    expect(await alerts(org.staff[0], "offerWithdrawn")).toEqual([
      expect.stringContaining("now for the Chef role"),
    ])
    expect(await world.db.shift.findUnique({ where: { id: shift.id } })).toMatchObject({
      chargeRate: 3000,
      payRate: 1250,
    })
  })

  test("a started shift's new rate needs a reason, and reprices all but approved hours", async () => {
    const org = await world.org({ staff: 3 })
    const { shift, offerId } = await org.offer({ places: 3 })
    const bookingIds = []
    for (const who of org.staff)
      bookingIds.push((await ok(who.post(`/offers/${offerId(who)}/accept`))).bookingId)
    const submit = (n) => ok(org.staff[n].post(`/bookings/${bookingIds[n]}/timesheet`, HOURS))
    world.clock.set(at("18:00"))
    const [approved, waiting] = [await submit(0), await submit(1)]
    await ok(org.manager.post(`/timesheets/${approved.id}/approve`, { version: 1 }))

    for (const reason of [undefined, " "]) {
      expect((await edit(org, shift, { payRate: 1500, reason })).body.error).toMatchObject({
        code: "reason_needed",
        fields: { reason: expect.any(String) },
      })
    }
    await ok(edit(org, shift, { payRate: 1250, notes: "No reason is needed for this" }))
    for (let repeat = 0; repeat < 2; repeat++)
      await ok(edit(org, shift, { payRate: 1500, reason: "Typo" }))
    const payOf = async ({ id }) => (await ok(org.manager.get(`/timesheets/${id}`))).pay
    expect([await payOf(approved), await payOf(waiting), await payOf(await submit(2))]).toEqual([
      9375, 11250, 11250,
    ])
    expect(await alerts(org.staff[0], "repriced")).toEqual([])
    expect(await alerts(org.staff[2], "repriced")).toEqual([
      expect.stringMatching(/Morgan.*12\.50.*15\.00.*Typo/),
    ])
  })

  test("a started shift's new role brings its pay rate as well as its charge rate", async () => {
    const org = await world.org()
    const { id: jobRoleId } = await world.db.jobRole.create({
      data: { orgId: org.id, name: "Chef", defaultPayRate: 1800, chargeRate: 3000 },
    })
    const { shift, sheet } = await worked(world, org, org.staff[0])
    expect(await outcome(edit(org, shift, { jobRoleId }))).toBe("422 reason_needed")
    expect((await ok(edit(org, shift, { jobRoleId, reason: "Cooked" }))).payRate).toBe(1800)
    expect((await ok(org.manager.get(`/timesheets/${sheet.id}`))).pay).toBe(13500)
    const back = { jobRoleId: org.jobRoleId, payRate: 1800, reason: "Served, at the agreed rate" }
    expect((await ok(edit(org, shift, back))).payRate).toBe(1800)
  })

  test.each([
    ["a week", { date: "2027-03-09" }, null],
    ["to the evening", { start: "22:00", end: "23:30" }, null],
    ["by half an hour", { start: "09:30" }, at("08:50")],
  ])("a check-in is kept only if it fits, when the shift moves %s", async (_, move, checkInAt) => {
    const org = await world.org()
    const [ada] = org.staff
    const { shift, bookingId } = await org.book(ada)
    world.clock.set(at("08:50"))
    await ok(ada.post(`/bookings/${bookingId}/check-in`, { at: at("08:50") }))
    await ok(edit(org, shift, move))
    expect(await items(ada, "/bookings")).toMatchObject([{ checkInAt }])
    expect(await items(org.manager, `/shifts/${shift.id}/offers`)).toMatchObject([{ checkInAt }])
    expect((await alerts(ada, "changed"))[0].includes("has been cleared")).toBe(checkInAt === null)
  })

  test("a start of 24:00 is the night at the end of the date", async () => {
    const org = await world.org()
    const shift = await org.shift({ date: "2027-03-05", start: "24:00", end: "06:00" })
    expect(shift).toMatchObject({
      date: "2027-03-06",
      start: "00:00",
      endsAt: at("06:00", "2027-03-06"),
    })
    expect(await outcome(edit(org, shift, { start: "24:00" }))).toBe("422 invalid")
    expect((await ok(edit(org, shift, { date: "2027-03-12", start: "24:00" }))).date).toBe(
      "2027-03-13",
    )
  })

  test("a move to another year names the years", async () => {
    const org = await world.org()
    const { shift } = await org.book(org.staff[0])
    await ok(edit(org, shift, { date: "2026-03-02" }))
    expect((await alerts(org.staff[0], "changed"))[0]).toMatch(
      /in 2027, now Mon 2 Mar 09:00–17:00 in 2026/,
    )
  })

  test("submitted hours pin the date, and keep their own times", async () => {
    const org = await world.org()
    const { shift, sheet } = await worked(world, org, org.staff[0])
    expect(await outcome(edit(org, shift, { date: "2027-02-28" }))).toBe("409 hours_submitted")
    await ok(edit(org, shift, { end: "16:00" }))
    expect(await ok(org.manager.get(`/timesheets/${sheet.id}`))).toMatchObject({
      paidMinutes: 450,
      scheduledMinutes: 420,
    })
  })
})

describe("cancelling and taking off", () => {
  test("a cancellation needs a reason, frees everyone and tells the booked once", async () => {
    const org = await world.org({ staff: ["Ada", "Bo"] })
    const [ada, bo] = org.staff
    const { shift, offerId } = await org.offer({ places: 2 })
    const { bookingId } = await ok(ada.post(`/offers/${offerId(ada)}/accept`))
    expect(await outcome(cancel(org, shift, " "))).toBe("422 invalid")
    await ok(cancel(org, shift))
    expect(await ok(cancel(org, shift, "Again"))).toMatchObject({
      status: "cancelled",
      cancelReason: "Rain",
    })
    expect(await statuses(org, shift.id)).toEqual({ Ada: "withdrawn", Bo: "withdrawn" })
    expect(await alerts(ada, "cancelled")).toEqual([
      "Gala dinner, Tue 2 Mar 09:00–17:00 has been cancelled by Morgan Manager. Reason: “Rain”.",
    ])
    expect(await items(ada, "/bookings")).toEqual([])
    expect(await outcome(bo.post(`/offers/${offerId(bo)}/accept`))).toBe("409 shift_cancelled")
    expect(await outcome(edit(org, shift, { places: 3 }))).toBe("409 shift_cancelled")
    world.clock.set(at("18:00"))
    expect(await outcome(ada.post(`/bookings/${bookingId}/timesheet`, HOURS))).toBe(
      "409 booking_cancelled",
    )
  })

  test("someone taken off cannot take the place back until they are asked", async () => {
    const org = await world.org({ staff: ["Ada", "Bo"] })
    const [ada] = org.staff
    const { shift, offerId } = await org.offer()
    const tap = (answer) => outcome(ada.post(`/offers/${offerId(ada)}/${answer}`))
    await tap("accept")
    await ok(takeOff(org, shift, ada))
    expect(await ok(takeOff(org, shift, ada))).toMatchObject({ status: "offered", filled: 0 })
    expect(await statuses(org, shift.id)).toEqual({ Ada: "withdrawn", Bo: "pending" })
    expect(await alerts(ada, "cancelled")).toHaveLength(1)
    await tap("decline")
    expect(await tap("accept")).toBe("409 offer_closed")
    await ok(org.manager.post(`/shifts/${shift.id}/offers`, { userIds: [ada.id] }))
    expect(await tap("accept")).toBe("200")
    expect((await ok(ada.get(`/shifts/${shift.id}/mine`))).booking.cancelledAt).toBeNull()
  })

  test("submitted hours outlive a cancellation, and block taking off", async () => {
    const org = await world.org()
    const { shift, sheet } = await worked(world, org, org.staff[0])
    expect(await outcome(takeOff(org, shift, org.staff[0]))).toBe("409 hours_submitted")
    await ok(cancel(org, shift))
    expect(await items(org.manager, `/orgs/${org.id}/timesheets?status=submitted`)).toHaveLength(1)
    expect(await outcome(org.manager.post(`/timesheets/${sheet.id}/approve`, { version: 1 }))).toBe(
      "200",
    )
  })

  test("a shift stopped part way can still be claimed for", async () => {
    const org = await world.org()
    const [ada] = org.staff
    const { shift, bookingId } = await org.book(ada)
    world.clock.set(at("11:00"))
    await ok(cancel(org, shift))
    expect((await alerts(ada, "cancelled"))[0]).toMatch(/If you worked any of it/)
    world.clock.set(at("17:00"))
    const hours = { ...HOURS, end: at("11:00"), breakMin: 0 }
    expect((await ok(ada.post(`/bookings/${bookingId}/timesheet`, hours))).paidMinutes).toBe(120)
  })
})
