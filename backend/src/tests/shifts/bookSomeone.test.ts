import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { alerts, alsoJoin, at, deactivate, HOURS, items, outcome, statuses } from "./shiftSteps"

const world = sharedWorld()
const book = (org, shift, who) =>
  org.manager.post(`/shifts/${shift.id}/bookings`, { userId: who.id })
const takeOff = (org, shift, who) =>
  ok(org.manager.post(`/shifts/${shift.id}/take-off`, { userId: who.id }))
const tracked = async (org, shift, who) =>
  (await items(org.manager, `/shifts/${shift.id}/offers`)).find(({ userId }) => userId === who.id)

describe("booking someone", () => {
  test.each(["first", "confirm"])(
    "works with or without an offer in %s mode, once",
    async (mode) => {
      const org = await world.org({ staff: ["Ada", "Bo", "Cy"] })
      const [ada, bo, cy] = org.staff
      const { shift } = await org.offer({ mode, places: 2 }, [ada, cy])
      const first = await ok(book(org, shift, ada))
      const second = await ok(book(org, shift, bo))
      expect(second).toMatchObject({ userId: bo.id, payRate: 1250, shift: { status: "filled" } })
      expect((await ok(book(org, shift, ada))).id).toBe(first.id)
      expect(await statuses(org, shift.id)).toEqual({
        Ada: "confirmed",
        Bo: "confirmed",
        Cy: "withdrawn",
      })
      expect(await outcome(book(org, shift, cy))).toBe("409 shift_filled")
      expect(await alerts(bo, "booked")).toEqual([
        "Morgan Manager booked you on Gala dinner, Tue 2 Mar 09:00–17:00, at 1 Quay Street, Bristol. Waiter, £12.50/h",
      ])
      expect(await items(bo, "/bookings")).toMatchObject([{ id: second.id }])
    },
  )

  test("the worker can decline only more than 24 hours ahead", async () => {
    const org = await world.org({ staff: 2 })
    const [ada, bo] = org.staff
    const shift = await org.shift({ places: 2 })
    const [early, late] = [await ok(book(org, shift, ada)), await ok(book(org, shift, bo))]
    expect(await outcome(ada.post(`/offers/${early.offer.id}/decline`))).toBe("200")
    world.clock.set(at("09:00", "2027-03-01"))
    expect(await outcome(bo.post(`/offers/${late.offer.id}/decline`))).toBe("409 too_late")
  })

  test("a clash is named in this organisation, and hidden in another", async () => {
    const [org, other] = [
      await world.org({ staff: ["Ada", "Bo"] }),
      await world.org({ name: "Other Agency" }),
    ]
    const [ada, bo] = org.staff
    await alsoJoin(other, ada)
    await other.book(ada, { title: "Secret" })
    await org.book(bo, { title: "Market", start: "16:00", end: "20:00" })
    const shift = await org.shift()
    expect((await book(org, shift, ada)).body.error).toEqual({
      code: "overlap",
      message: "Ada is unavailable at that time",
      userIds: [ada.id],
    })
    expect((await book(org, shift, bo)).body.error.message).toBe(
      "Bo is already booked on Market, Tue 2 Mar 16:00–20:00",
    )
    expect((await ok(org.manager.get(`/shifts/${shift.id}`))).status).toBe("draft")
  })

  test("outsiders, former members and cancelled shifts are refused", async () => {
    const org = await world.org({ staff: 2 })
    const [ada, bo] = org.staff
    const { shift } = await org.offer()
    await ok(deactivate(org, bo))
    expect(await outcome(book(org, shift, await world.person()))).toBe("404 not_found")
    expect(await outcome(book(org, shift, bo))).toBe("409 cannot_book")
    await ok(org.manager.post(`/shifts/${shift.id}/cancel`, { reason: "Rain" }))
    expect(await outcome(book(org, shift, ada))).toBe("409 shift_cancelled")
  })

  test("a walk-in without the role replaces a no-show after the end, and is paid", async () => {
    const org = await world.org({ staff: ["Ada"] })
    const walkIn = await org.hire({ name: "Wyn", jobRoles: [] })
    const { shift } = await org.book(org.staff[0])
    world.clock.set(at("18:00"))
    await takeOff(org, shift, org.staff[0])
    const { id } = await ok(book(org, shift, walkIn))
    expect((await alerts(walkIn, "booked"))[0]).toMatch(/submit your hours now/)
    expect(await items(walkIn, `/orgs/${org.id}/hours-due`)).toMatchObject([{ id }])
    expect((await ok(walkIn.post(`/bookings/${id}/timesheet`, HOURS))).pay).toBe(9375)
  })

  test.each(["is booked", "accepts"])(
    "someone taken off part-way who %s again owes their hours once",
    async (how) => {
      const org = await world.org()
      const [ada] = org.staff
      const { shift, bookingId, offerId } = await org.book(ada)
      world.clock.set(at("09:05"))
      await ok(ada.post(`/bookings/${bookingId}/check-in`, { at: at("09:05") }))
      await takeOff(org, shift, ada)
      if (how === "is booked") await ok(book(org, shift, ada))
      else {
        await ok(org.manager.post(`/shifts/${shift.id}/offers`, { userIds: [ada.id] }))
        await ok(ada.post(`/offers/${offerId}/accept`))
      }
      expect(await items(ada, "/bookings")).toMatchObject([
        { id: bookingId, checkInAt: at("09:05") },
      ])
      world.clock.set(at("18:00"))
      expect(await items(ada, `/orgs/${org.id}/hours-due`)).toHaveLength(1)
    },
  )
})

describe("the tracker", () => {
  test("says whether a booking, a move and a pay cut have been seen", async () => {
    const org = await world.org({ staff: 2 })
    const [ada, bo] = org.staff
    const { shift, offerId } = await org.offer({ places: 2 })
    const { bookingId } = await ok(ada.post(`/offers/${offerId(ada)}/accept`))
    const booked = await ok(book(org, shift, bo))
    const seen = async () => [
      (await tracked(org, shift, ada)).seen,
      (await tracked(org, shift, bo)).seen,
    ]
    const look = async (who, id) => {
      const { unseenSince } = await ok(who.get(`/bookings/${id}`))
      await ok(who.post(`/bookings/${id}/seen`, { unseenSince }))
    }
    const edit = (body) => ok(org.manager.patch(`/shifts/${shift.id}`, body))
    expect(await seen()).toEqual([null, false])
    await look(bo, booked.id)
    await edit({ payRate: 1300, title: "Gala" })
    expect(await seen()).toEqual([null, true])
    for (const change of [{ start: "10:00" }, { address: "2 Mill Lane" }, { payRate: 1200 }]) {
      await edit(change)
      expect(await seen()).toEqual([false, false])
      await look(ada, bookingId)
      expect(await seen()).toEqual([true, false])
    }
  })

  test("tells apart the ways of not being on a shift", async () => {
    const org = await world.org({
      staff: ["Declines", "Gives up", "Taken off", "No show", "Silent"],
    })
    const [declines, givesUp, takenOff, noShow] = org.staff
    const { shift, offerId } = await org.offer({ places: 3 })
    const answer = (who, how) => ok(who.post(`/offers/${offerId(who)}/${how}`))
    await answer(declines, "decline")
    await answer(givesUp, "accept")
    await answer(givesUp, "decline")
    await answer(takenOff, "accept")
    await takeOff(org, shift, takenOff)
    const { bookingId } = await answer(noShow, "accept")
    world.clock.set(at("18:00"))
    await world.runJobs("complete-shifts")
    await ok(org.manager.post(`/bookings/${bookingId}/did-not-work`))
    const page = await ok(org.manager.get(`/shifts/${shift.id}/offers`))
    expect(Object.fromEntries(page.items.map((row) => [row.name, row.outcome]))).toEqual({
      Declines: "declined",
      "Gives up": "gaveUp",
      "Taken off": "takenOff",
      "No show": "didNotWork",
      Silent: "neverReplied",
    })
    expect(page.outcomes).toMatchObject({
      declined: 1,
      gaveUp: 1,
      takenOff: 1,
      didNotWork: 1,
      neverReplied: 1,
      withdrawn: 0,
    })
  })
})
