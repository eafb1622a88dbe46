import { reports, work } from "../payroll/steps"
import { alerts, at, HOURS, inPairs, items, outcome } from "../shifts/shiftSteps"
import { HOUR } from "../support/fakes"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()
const NONE = { upcoming: 0, missing: 0, submitted: 0, returned: 0 }

async function scene({ until = "booked", role = "staff", now = "18:00" } = {}) {
  const org = await world.org({ staff: 0 })
  const ada = await org.hire({ name: "Ada", role })
  const { shift, bookingId, sheet } = await work(world, org, ada, { until })
  world.clock.set(at(now))
  const path = `/bookings/${bookingId}`
  return {
    ...{ org, ada, shift, sheet, path },
    act: (step, body?) => outcome(org.manager.post(`${path}/${step}`, body)),
    /** Every place that says that hours are due must agree. */
    async isDue() {
      const { missing, returned } = (await reports(org).totals()).outstanding
      const counts = [
        missing + returned,
        (await items(ada, `/orgs/${org.id}/hours-due`)).length,
        (await items(org.manager, `/orgs/${org.id}/missing-hours`)).length,
      ]
      expect(new Set(counts).size).toBe(1)
      return counts[0] === 1
    },
  }
}

test("missing, recalled and returned hours are listed by name, and no draft is shown", async () => {
  const org = await world.org({ staff: ["Zoë", "bo", "Émile", "Ada", "Cy"] })
  const states = ["booked", "recalled", "returned", "submitted", "approved"]
  for (const [at, who] of org.staff.entries()) await work(world, org, who, { until: states[at] })
  await work(world, org, org.staff[1], {
    until: "booked",
    shift: { date: "2027-03-09", title: "Awards" },
  })
  world.clock.set(at("18:00"))
  const listed = async (path) =>
    (await inPairs(org.manager, `/orgs/${org.id}/${path}`)).map(
      (row) => `${row.userName} ${row.state}${row.timesheet ? " +" : ""}`,
    )
  expect(await listed("missing-hours")).toEqual(["bo missing", "Émile returned +", "Zoë missing"])

  const inMarch = (filter) => listed(`booked-hours?from=2027-03-01&to=2027-03-31&${filter}`)
  expect((await inMarch("")).sort()).toEqual([
    "Ada submitted +",
    "Cy approved +",
    "Zoë missing",
    "bo missing",
    "bo upcoming",
    "Émile returned +",
  ])
  world.clock.set(at("18:00", "2027-03-09"))
  expect(await inMarch("state=missing")).toEqual(["bo missing", "bo missing", "Zoë missing"])
  world.clock.set(at("18:00"))
  expect(await inMarch("name=EMI")).toEqual(["Émile returned +"])
  expect(await inMarch("title=award")).toEqual(["bo upcoming"])
  expect(await inMarch("title=%25")).toEqual([])
  expect(await inMarch(`userId=${org.staff[1].id}&state=missing`)).toEqual(["bo missing"])
})

test("Remind sends at most one alert an hour, and only while hours are due", async () => {
  const { ada, path, act } = await scene({ now: "16:00" })
  expect(await act("remind")).toBe("409 not_ended")
  world.clock.set(at("17:00"))
  expect([await act("remind"), await act("remind")]).toEqual(["200", "200"])
  expect(await alerts(ada, "reminder")).toEqual([
    "Morgan Manager asks you to submit your hours for Gala dinner, Tue 2 Mar 09:00–17:00",
  ])
  world.clock.advance(HOUR)
  await act("remind")
  expect(await alerts(ada, "reminder")).toHaveLength(2)
  await ok(ada.post(`${path}/timesheet`, HOURS))
  expect(await act("remind")).toBe("409 already_submitted")
})

test.each(["booked", "recalled", "returned"])(
  "hours entered over %s ones are the manager's, and approved",
  async (until) => {
    const { org, ada, path, act, isDue } = await scene({ until })
    expect(await act("enter-hours", { ...HOURS, breakMin: 480 })).toBe("422 bad_hours")
    expect([await act("enter-hours", HOURS), await act("enter-hours", HOURS)]).toEqual([
      "200",
      "200",
    ])
    expect(await act("enter-hours", { ...HOURS, breakMin: 0 })).toBe("409 locked")
    expect((await ok(ada.get(path))).timesheet).toMatchObject({
      status: "approved",
      enteredByManager: true,
      reviewerName: "Morgan Manager",
      pay: 9375,
      returnReason: null,
    })
    expect(await alerts(ada, "hoursEntered")).toEqual([
      expect.stringContaining("7 h 30 min (09:00–17:00, 30 min break)"),
    ])
    expect(await isDue()).toBe(false)
    expect(await reports(org).totals()).toMatchObject({ pay: 9375, outstanding: NONE })
  },
)

test("a manager cannot enter their own hours while there is another, nor replace submitted ones", async () => {
  const { ada, path, act } = await scene({ role: "manager" })
  expect(await outcome(ada.post(`${path}/enter-hours`, HOURS))).toBe("403 own_hours")
  await ok(ada.post(`${path}/timesheet`, HOURS))
  expect([await act("enter-hours", HOURS), await act("did-not-work")]).toEqual(
    Array(2).fill("409 already_submitted"),
  )
})

test.each(["booked", "recalled", "returned"])(
  "Did not work closes %s hours until it is undone",
  async (until) => {
    const { org, ada, path, sheet, act, isDue } = await scene({ until })
    expect(await isDue()).toBe(true)
    expect([await act("did-not-work"), await act("did-not-work")]).toEqual(["200", "200"])
    expect(await alerts(ada, "didNotWork")).toHaveLength(1)
    expect(await isDue()).toBe(false)
    expect(await items(org.manager, `/orgs/${org.id}/timesheets?status=returned`)).toEqual([])
    expect(await items(org.manager, `/orgs/${org.id}/did-not-work`)).toMatchObject([
      { state: "didNotWork" },
    ])
    expect([
      await outcome(ada.post(`${path}/timesheet`, HOURS)),
      await act("enter-hours", HOURS),
    ]).toEqual(Array(2).fill("409 did_not_work"))
    world.clock.advance(30 * HOUR)
    await world.runJobs("reminders")
    expect(await alerts(ada, "reminder")).toEqual([])

    for (const _ of [1, 2]) await ok(org.manager.delete(`${path}/did-not-work`))
    expect(await alerts(ada, "reminder")).toEqual([expect.stringContaining("reopened your hours")])
    expect(await isDue()).toBe(true)
    expect((await ok(ada.get(path))).timesheet?.id).toBe(sheet?.id)
    await ok(ada.post(`${path}/timesheet`, HOURS))
  },
)

test("a deleted account's missing hours can be settled", async () => {
  const { org, ada, act } = await scene()
  await ok(ada.delete("/me", { confirm: "DELETE" }))
  expect(await items(org.manager, `/orgs/${org.id}/missing-hours`)).toMatchObject([
    { userDeleted: true },
  ])
  expect([await act("remind"), await act("did-not-work")]).toEqual(["409 account_deleted", "200"])
  expect((await reports(org).totals()).outstanding).toEqual(NONE)
})

test.each([
  ["cancelled part-way", "cancel", "12:00", false, true],
  ["cancelled before its start", "cancel", "08:59", true, false],
  ["cancelled afterwards, with a check-in", "cancel", "17:30", true, true],
  ["taken off part-way, after checking in", "take-off", "12:00", true, true],
  ["taken off part-way, never having come", "take-off", "12:00", false, false],
])(
  "hours on a shift %s are due, or not, in every list and reminder",
  async (_, step, time, checksIn, due) => {
    const { org, ada, shift, path, isDue } = await scene({ now: "08:55" })
    if (checksIn) await ok(ada.post(`${path}/check-in`, { at: at("08:55") }))
    world.clock.set(at(time))
    await ok(org.manager.post(`/shifts/${shift.id}/${step}`, { reason: "Rain", userId: ada.id }))
    world.clock.set(at("19:00"))
    await world.runJobs("reminders")
    expect([await isDue(), (await alerts(ada, "reminder")).length]).toEqual([due, Number(due)])
  },
)

test("a backdated check-in makes nothing due, and says when it really came", async () => {
  const { org, ada, shift, path, isDue } = await scene({ now: "12:00" })
  await ok(org.manager.post(`/shifts/${shift.id}/take-off`, { userId: ada.id }))
  world.clock.set(at("09:00", "2027-03-05"))
  await ok(ada.post(`${path}/check-in`, { at: at("09:00") }))
  expect(await isDue()).toBe(false)
  expect(await ok(ada.post(`${path}/timesheet`, HOURS))).toMatchObject({
    flags: ["takenOff"],
    checkInCaveat: "The check-in reached the server 3 days later.",
  })
})

test("staff see their own totals by month, approved apart from waiting", async () => {
  const org = await world.org({ staff: 2 })
  const [ada, bo] = org.staff
  const night = { date: "2027-03-31", start: "23:00", end: "07:00" }
  await work(world, org, ada, { breakMin: 30 })
  await work(world, org, bo)
  await work(world, org, ada, { shift: night, until: "submitted" })
  await work(world, org, ada, { shift: { date: "2027-03-04" }, until: "returned" })
  await work(world, org, ada, { shift: { date: "2027-04-02" }, minutes: 60 })
  const total = (timesheets, paidMinutes, pay) => ({ timesheets, paidMinutes, pay })
  const months = async (year) => (await ok(ada.get(`/orgs/${org.id}/my-pay?year=${year}`))).months
  expect(await months(2027)).toEqual([
    { month: "2027-04", approved: total(1, 60, 1250), waiting: total(0, 0, 0) },
    { month: "2027-03", approved: total(1, 450, 9375), waiting: total(1, 480, 10000) },
  ])
  expect(await months(2026)).toEqual([])
})
