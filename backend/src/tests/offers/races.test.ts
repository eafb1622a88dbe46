import { alerts, alsoJoin, at, deactivate, HOURS, outcome, worked } from "../shifts/shiftSteps"
import { MINUTE } from "../support/fakes"
import { ok } from "../support/http"
import { describeOnPostgres, sharedWorld } from "../support/suite"

const ROUNDS = Number(process.env.RACE_ROUNDS ?? 8)
const dates = Array.from({ length: ROUNDS }, (_, day) =>
  new Date(Date.UTC(2027, 2, 3 + day)).toISOString().slice(0, 10),
)

function tally(outcomes: string[]) {
  const counts = {}
  for (const one of outcomes) counts[one] = (counts[one] ?? 0) + 1
  return counts
}

describeOnPostgres("races across two nodes", () => {
  const world = sharedWorld()
  let node
  beforeAll(async () => {
    node = await world.secondNode()
  })
  const via = (who, index) => (index % 2 ? who.on(node) : who)
  const live = (where) => world.db.booking.count({ where: { ...where, cancelledAt: null } })

  test("200 accepts at once for 5 places make exactly 5 bookings", async () => {
    const org = await world.org({ staff: 200 })
    for (const date of dates.slice(0, Math.ceil(ROUNDS / 3))) {
      const { shift, offerId } = await org.offer({ date, places: 5 })
      const taps = org.staff.map((who, index) =>
        outcome(via(who, index).post(`/offers/${offerId(who)}/accept`)),
      )
      expect(tally(await Promise.all(taps))).toEqual({ "200": 5, "409 shift_filled": 195 })
      expect(await live({ shiftId: shift.id })).toBe(5)
      const offers = await world.db.offer.findMany({ where: { shiftId: shift.id } })
      expect(tally(offers.map(({ status }) => status))).toEqual({ accepted: 5, notSelected: 195 })
    }
  })

  test("people accepting overlapping shifts of two organisations at once each get one", async () => {
    const [org, other] = [await world.org({ staff: 6 }), await world.org({ staff: 0 })]
    for (const who of org.staff) await alsoJoin(other, who)
    for (const date of dates) {
      const offers = []
      for (const host of [org, other, org]) offers.push(await host.offer({ date, places: 6 }))
      const taps = org.staff.flatMap((who) =>
        offers.map(({ offerId }, index) =>
          outcome(via(who, index).post(`/offers/${offerId(who)}/accept`)),
        ),
      )
      expect(tally(await Promise.all(taps))).toEqual({ "200": 6, "409 overlap": 12 })
    }
  })

  test("a manager's booking and accepts that race for the last place make one booking", async () => {
    const org = await world.org({ staff: 4 })
    const [phoned, ...others] = org.staff
    for (const date of dates) {
      const { shift, offerId } = await org.offer({ date })
      const attempts = await Promise.all([
        outcome(org.manager.on(node).post(`/shifts/${shift.id}/bookings`, { userId: phoned.id })),
        ...others.map((who, index) =>
          outcome(via(who, index).post(`/offers/${offerId(who)}/accept`)),
        ),
      ])
      expect(tally(attempts)).toEqual({ "200": 1, "409 shift_filled": 3 })
      expect(await live({ shiftId: shift.id })).toBe(1)
    }
  })

  test("someone who gains the role as a place is freed is offered it", async () => {
    const org = await world.org()
    const [ada] = org.staff
    for (const date of dates) {
      const { shift, offerId } = await org.offer({ date })
      await ok(ada.post(`/offers/${offerId(ada)}/accept`))
      const { id: userId } = await org.hire({ jobRoles: [] })
      await Promise.all([
        ok(ada.post(`/offers/${offerId(ada)}/decline`)),
        ok(
          org.manager
            .on(node)
            .patch(`/orgs/${org.id}/members/${userId}`, { jobRoles: [org.jobRoleId] }),
        ),
      ])
      expect(
        await world.db.offer.count({ where: { shiftId: shift.id, userId, status: "pending" } }),
      ).toBe(1)
    }
  })

  test("two managers confirming different teams fill the shift once", async () => {
    const org = await world.org({ staff: 4 })
    for (const date of dates) {
      const { shift, offerId } = await org.offer({ date, places: 2, mode: "confirm" })
      for (const who of org.staff) await ok(who.post(`/offers/${offerId(who)}/available`))
      const confirms = [0, 1].map((index) => {
        const userIds = org.staff.slice(index * 2, index * 2 + 2).map(({ id }) => id)
        return outcome(via(org.manager, index).post(`/shifts/${shift.id}/confirm`, { userIds }))
      })
      expect(tally(await Promise.all(confirms))).toEqual({ "200": 1, "409 shift_filled": 1 })
      expect(await live({ shiftId: shift.id })).toBe(2)
    }
  })

  test("an edit and an accept that would overlap never both succeed", async () => {
    const org = await world.org()
    const [ada] = org.staff
    for (const date of dates) {
      const { shift } = await org.book(ada, { date })
      const { offerId } = await org.offer({ date, start: "18:00", end: "22:00" })
      const both = [
        org.manager.on(node).patch(`/shifts/${shift.id}`, { end: "19:00" }),
        ada.post(`/offers/${offerId(ada)}/accept`),
      ]
      expect(tally(await Promise.all(both.map(outcome)))).toEqual({ "200": 1, "409 overlap": 1 })
    }
  })

  test.each(["deactivated", "deleted"])(
    "someone %s while being booked or offered is left with neither",
    async (how) => {
      const org = await world.org({ staff: ROUNDS + 1 })
      for (const who of org.staff.slice(1)) {
        const first = await org.offer({}, [who])
        const picked = await org.offer({ mode: "confirm", date: dates[0] }, [who])
        const draft = await org.shift()
        await ok(who.post(`/offers/${picked.offerId(who)}/available`))
        const [gone, ...others] = await Promise.all([
          how === "deleted" ? who.delete("/me", { confirm: "DELETE" }) : deactivate(org, who),
          who.on(node).post(`/offers/${first.offerId(who)}/accept`),
          org.manager.on(node).post(`/shifts/${picked.shift.id}/confirm`, { userIds: [who.id] }),
          org.manager.post(`/shifts/${draft.id}/offers`, {}),
        ])
        expect(gone.status).toBe(200)
        expect(others.filter(({ status }) => status >= 500)).toEqual([])
        expect(await live({ userId: who.id })).toBe(0)
        expect(
          await world.db.offer.count({ where: { userId: who.id, status: { not: "withdrawn" } } }),
        ).toBe(0)
      }
    },
  )

  test("a cancellation during an accept leaves no booking", async () => {
    const org = await world.org({ staff: 3 })
    for (const date of dates) {
      const { shift, offerId } = await org.offer({ date, places: 3 })
      await Promise.all([
        ...org.staff.map((who) => who.post(`/offers/${offerId(who)}/accept`)),
        ok(org.manager.on(node).post(`/shifts/${shift.id}/cancel`, { reason: "Rain" })),
      ])
      expect(await live({ shiftId: shift.id })).toBe(0)
    }
  })

  test("of a recall, an approval and a return at once, exactly one takes effect", async () => {
    const org = await world.org({ staff: ROUNDS })
    for (const who of org.staff) {
      world.clock.set(at("08:00", "2027-03-01"))
      const { sheet } = await worked(world, org, who)
      const replies = await Promise.all([
        who.post(`/timesheets/${sheet.id}/recall`),
        org.manager.on(node).post(`/timesheets/${sheet.id}/approve`, { version: 1 }),
        org.manager.post(`/timesheets/${sheet.id}/return`, { version: 1, reason: "No" }),
      ])
      expect(replies.map(({ status }) => status).sort()).toEqual([200, 409, 409])
    }
  })

  test("overlapping hours submitted at once are taken once", async () => {
    const org = await world.org({ staff: ROUNDS })
    for (const who of org.staff) {
      world.clock.set(at("08:00", "2027-03-01"))
      const halves = [
        await org.book(who, { end: "13:00" }),
        await org.book(who, { start: "13:00" }),
      ]
      world.clock.set(at("17:00"))
      const submits = halves.map(({ bookingId }, index) =>
        outcome(via(who, index).post(`/bookings/${bookingId}/timesheet`, HOURS)),
      )
      expect(tally(await Promise.all(submits))).toEqual({ "200": 1, "409 hours_overlap": 1 })
    }
  })

  test("both nodes running the jobs remind and mail each person once", async () => {
    const org = await world.org({ staff: 30 })
    const { offerId } = await org.offer({ places: 30 })
    await Promise.all(org.staff.map((who) => ok(who.post(`/offers/${offerId(who)}/accept`))))
    world.clock.set(at("19:00"))
    await Promise.all([world, node, world, node].map((one) => one.runJobs("reminders")))
    const unmailed = () => world.db.notification.count({ where: { emailDueAt: { not: null } } })
    world.clock.advance(MINUTE)
    while (await unmailed())
      await Promise.all([world, node].map((one) => one.runJobs("alert-mail")))
    for (const who of org.staff) {
      expect(await alerts(who, "reminder")).toHaveLength(1)
      expect(world.mail.to(who.email)).toHaveLength(1)
    }
  })
})
