import { MAX_CORRECTIONS } from "../../services/timesheets/corrections.service"
import { reports, work } from "../payroll/steps"
import { alerts, at, HOURS, items, outcome } from "../shifts/shiftSteps"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()

async function approved({ role = "staff", until = "approved" } = {}) {
  const org = await world.org({ staff: 0 })
  const ada = await org.hire({ name: "Ada", role })
  const evening = await org.book(ada, { start: "17:00", end: "20:00", title: "Late bar" })
  const { sheet, bookingId } = await work(world, org, ada, { breakMin: 30, until })
  world.clock.set(at("21:00"))
  const correct = (changes, who = org.manager, headers?) =>
    who.post(`/timesheets/${sheet.id}/corrections`, { reason: "Wrong end", ...changes }, headers)
  const submitEvening = (start) =>
    outcome(
      ada.post(`/bookings/${evening.bookingId}/timesheet`, {
        start: at(start),
        end: at("20:00"),
        breakMin: 0,
      }),
    )
  return { org, ada, sheet, bookingId, correct, submitEvening }
}

test("a correction keeps the original, tells the worker, and is what reports use", async () => {
  const { org, ada, sheet, bookingId, correct } = await approved()
  await ok(correct({ end: at("16:00"), drivingMin: 20 }))
  await ok(correct({ payRate: 1500, reason: "Night rate" }))
  const expected = {
    ...{ status: "approved", paidMinutes: 390, drivingMin: 20, payRate: 1500, pay: 9750 },
    original: { end: at("17:00"), paidMinutes: 450, drivingMin: null, payRate: 1250, pay: 9375 },
    corrections: [
      { reason: "Wrong end", actorName: "Morgan Manager", at: at("21:00"), pay: 8125 },
      { reason: "Night rate", pay: 9750 },
    ],
  }
  expect(await ok(org.manager.get(`/timesheets/${sheet.id}`))).toMatchObject(expected)
  expect(await ok(ada.get(`/bookings/${bookingId}`))).toMatchObject({
    payRate: 1500,
    timesheet: expected,
  })
  expect((await alerts(ada, "corrected"))[0]).toBe(
    "Morgan Manager corrected your hours for Gala dinner, Tue 2 Mar 09:00–17:00: times from 09:00–17:00 to 09:00–16:00, driving from 0 min to 20 min. Pay was £93.75, and is now £81.25. Reason: “Wrong end”.",
  )
  expect(await reports(org).rows()).toMatchObject([
    { End: "2027-03-02 16:00", "Paid minutes": "390", Rate: "15.00", Pay: "97.50" },
  ])
  expect((await reports(org).jobs())[0]).toMatchObject({ pay: 9750, charge: 13000, atOtherRate: 1 })
  expect(JSON.stringify(await items(ada, `/timesheets/${sheet.id}/history`))).toContain(
    "rate from £12.50/h to £15.00/h",
  )
})

test("a correction needs a reason, a change, and hours within the usual limits", async () => {
  const { correct } = await approved()
  const bad = [
    { breakMin: 0, reason: " " },
    { payRate: -1 },
    {},
    { breakMin: 30, drivingMin: 0 },
    { breakMin: 480 },
    { end: at("23:00") },
    { drivingMin: 601 },
  ]
  const outcomes = []
  for (const changes of bad) outcomes.push(await outcome(correct(changes)))
  expect(outcomes).toEqual([
    ...Array(2).fill("422 invalid"),
    ...Array(2).fill("422 nothing_changed"),
    ...Array(3).fill("422 bad_hours"),
  ])
})

test("only approved hours are corrected, and a manager's own by another", async () => {
  const waiting = await approved({ until: "submitted" })
  expect(await outcome(waiting.correct({ breakMin: 0 }))).toBe("409 not_approved")
  world.clock.set(at("08:00", "2027-03-01"))
  const { org, ada, correct } = await approved({ role: "manager" })
  expect(await outcome(correct({ payRate: 9900 }, ada))).toBe("403 own_hours")
  await ok(org.manager.post(`/orgs/${org.id}/leave`))
  expect(await outcome(correct({ payRate: 1300 }, ada))).toBe("200")
})

test("the overlap rule follows the corrected times", async () => {
  const { correct, submitEvening } = await approved()
  await ok(correct({ end: at("18:00") }))
  expect(await submitEvening("17:00")).toBe("409 hours_overlap")
  await ok(correct({ end: at("16:00") }))
  expect(await submitEvening("16:00")).toBe("200")
  expect(await outcome(correct({ end: at("16:01") }))).toBe("409 hours_overlap")
})

test("a repeat corrects once, and a late one does not undo a newer correction", async () => {
  const { org, ada, correct } = await approved()
  const first = () => ok(correct({ breakMin: 45 }, org.manager, { "Idempotency-Key": "once" }))
  await Promise.all([first(), first(), ok(correct({ breakMin: 45 }))])
  expect(await alerts(ada, "corrected")).toHaveLength(1)
  const second = () => ok(correct({ breakMin: 50 }, org.manager, { "Idempotency-Key": "twice" }))
  await second()
  await ok(correct({ breakMin: 60 }))
  expect(await second()).toMatchObject({ breakMin: 60, corrections: [{}, {}, {}] })
})

test("the database refuses any other change to approved hours or their corrections", async () => {
  const { sheet, correct } = await approved()
  await ok(correct({ breakMin: 45 }))
  for (const data of [
    { payRate: 1, correctionCount: 2 },
    { correctionCount: 0 },
    { status: "draft" },
  ]) {
    await expect(world.db.timesheet.update({ where: { id: sheet.id }, data })).rejects.toThrow(
      /locked/,
    )
  }
  const where = { timesheetId: sheet.id }
  await expect(
    world.db.timesheetRevision.updateMany({ where, data: { payRate: 1 } }),
  ).rejects.toThrow(/locked/)
  await expect(world.db.timesheetRevision.deleteMany({ where })).rejects.toThrow(/locked/)
})

test("corrections to one timesheet have a limit", async () => {
  const { correct } = await approved()
  for (let payRate = 1; payRate <= MAX_CORRECTIONS; payRate++) await ok(correct({ payRate }))
  expect(await outcome(correct({ payRate: 0 }))).toBe("409 too_many_corrections")
})

test("a finished shift's new rate is paid for all its unapproved hours, and not approved unseen", async () => {
  const org = await world.org({ staff: ["Approved", "Submitted", "Recalled", "Missing"] })
  const { manager, staff } = org
  const { shift, offerId } = await org.offer({ places: 4, payRate: 12500 })
  for (const who of staff) await ok(who.post(`/offers/${offerId(who)}/accept`))
  world.clock.set(at("18:00"))
  const submit = async (who) =>
    ok(
      who.post(
        `/bookings/${(await ok(who.get(`/shifts/${shift.id}/mine`))).booking.id}/timesheet`,
        HOURS,
      ),
    )
  const sent = []
  for (const who of staff.slice(0, 3)) sent.push(await submit(who))
  const approve = ({ id, version }) =>
    outcome(manager.post(`/timesheets/${id}/approve`, { version }))
  await approve(sent[0])
  await ok(staff[2].post(`/timesheets/${sent[2].id}/recall`))

  await ok(manager.patch(`/shifts/${shift.id}`, { payRate: 1250, reason: "Typo" }))
  expect(await approve(sent[1])).toBe("409 sheet_changed")
  for (const who of staff.slice(2)) await submit(who)
  const timesheets = await items(manager, `/shifts/${shift.id}/timesheets`)
  expect(
    Object.fromEntries(
      timesheets.map(({ userName, pay, resubmitted }) => [userName, [pay, resubmitted]]),
    ),
  ).toEqual({
    Approved: [93750, false],
    Submitted: [9375, false],
    Recalled: [9375, true],
    Missing: [9375, false],
  })
  const told =
    "Morgan Manager changed your rate for Gala dinner, Tue 2 Mar 09:00–17:00 from £125.00/h to £12.50/h. Reason: “Typo”."
  expect(await Promise.all(staff.map((who) => alerts(who, "repriced")))).toEqual([
    [],
    [told],
    [told],
    [told],
  ])
})
