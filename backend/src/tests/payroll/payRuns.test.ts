import { at, items, outcome } from "../shifts/shiftSteps"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"
import { addHistory } from "./history"
import { closeRun, csvRows, MARCH, reports, rowsOfRun, work } from "./steps"

const world = sharedWorld()
const WEEK_1 = { from: "2027-03-01", to: "2027-03-07" }
const WEEK_2 = { to: "2027-03-14" }
const LATER = "2027-03-20T08:00:00Z"

async function scene() {
  const org = await world.org({ staff: ["Ada", "Bo"] })
  const [ada, bo] = org.staff
  const { manager } = org
  const on = (day) => ({ date: `2027-03-${day}` })
  const { sheet: paid } = await work(world, org, ada, { shift: on("02"), breakMin: 30 })
  const { sheet: late } = await work(world, org, bo, { shift: on("03"), until: "submitted" })
  const { sheet: next } = await work(world, org, ada, { shift: on("09") })
  world.clock.set(LATER)
  return {
    ...{ org, ada, bo, manager, paid, late, next },
    approveLate: () => ok(manager.post(`/timesheets/${late.id}/approve`, { version: 1 })),
    correct: ({ id }, changes) =>
      ok(manager.post(`/timesheets/${id}/corrections`, { reason: "Slip", ...changes })),
    reopen: ({ id }) => outcome(manager.post(`/pay-runs/${id}/reopen`)),
    lines: async (run) =>
      (await rowsOfRun(org, run)).map((row) => `${row.Name} ${row.Date} ${row.Pay}`),
  }
}

test("the next run takes late approvals, and the difference of each correction to paid hours", async () => {
  const { org, manager, paid, next, approveLate, correct, lines } = await scene()
  const first = await closeRun(org, WEEK_1)
  expect(first).toMatchObject({ ...WEEK_1, number: 1, pay: 9375, closedByName: "Morgan Manager" })
  expect((await ok(manager.get(`/orgs/${org.id}/pay-runs/next`))).earlier).toEqual({
    from: "2027-03-03",
    to: "2027-03-03",
    outstanding: { upcoming: 0, missing: 0, submitted: 1, returned: 0 },
  })
  await approveLate()
  await correct(paid, { breakMin: 60, drivingMin: 15 })
  await correct(paid, { payRate: 1500 })
  await correct(next, { breakMin: 60 })

  const totals = { timesheets: 2, late: 1, corrections: 2, paidMinutes: 870, pay: 19875 }
  expect(await ok(manager.get(`/orgs/${org.id}/pay-runs/next`))).toEqual({
    isFirst: false,
    from: "2027-03-08",
    ...WEEK_2,
    totals,
    earlier: null,
  })
  const second = await closeRun(org, WEEK_2)
  expect(second).toMatchObject(totals)
  expect(await lines(first)).toEqual(["Ada 2027-03-02 93.75"])
  expect(await lines(second)).toEqual([
    "Ada 2027-03-02 -6.25",
    "Ada 2027-03-02 17.50",
    "Bo 2027-03-03 100.00",
    "Ada 2027-03-09 87.50",
  ])
  expect((await rowsOfRun(org, second))[0]).toMatchObject({
    Job: "Gala dinner (correction)",
    "Break minutes": "30",
    "Paid minutes": "-30",
    Hours: "-0.5000",
    "Driving minutes": "15",
    Rate: "12.50",
    "Timesheet ID": paid.id,
  })
  expect(await ok(manager.get(`/pay-runs/${second.id}/hours.csv?dialect=semicolon`))).toContain(
    ';-30;"-0,5000";15;"12,50";"-6,25";',
  )
  expect(await rowsOfRun(org, second, "people")).toMatchObject([
    { Name: "Ada", Timesheets: "1", "Paid minutes": "390", Pay: "98.75" },
    { Name: "Bo", Timesheets: "1", "Paid minutes": "480", Pay: "100.00" },
  ])
  expect(csvRows(await ok(manager.get(`/orgs/${org.id}/people.csv?${MARCH}`)))).toMatchObject([
    { Name: "Ada", Timesheets: "2", "Paid minutes": "840", "Driving minutes": "15", Pay: "192.50" },
    { Name: "Bo", Timesheets: "1", Pay: "100.00" },
  ])
})

test("a run's file never changes, except that a deleted account's email goes", async () => {
  const { org, ada, manager, paid, correct } = await scene()
  const member = `/orgs/${org.id}/members/${ada.id}`
  await ok(manager.patch(member, { payrollId: "=P-17" }))
  const run = await closeRun(org, WEEK_1)
  const files = () =>
    Promise.all(
      ["hours", "people"].map((file) => ok(manager.get(`/pay-runs/${run.id}/${file}.csv`))),
    )
  const frozen = await files()
  expect(frozen[0]).toBe(await reports(org, "from=2027-03-01&to=2027-03-07").text())
  expect(frozen[0]).toContain(`,${ada.email},'=P-17\r\n`)

  await correct(paid, { payRate: 1 })
  await ok(manager.patch(member, { name: "Ada King", payrollId: "P-18" }))
  await ok(manager.patch(`/job-roles/${org.jobRoleId}`, { name: "Server" }))
  await ok(manager.patch(`/shifts/${paid.shiftId}`, { title: "Renamed" }))
  expect(await files()).toEqual(frozen)

  await ok(ada.delete("/me", { confirm: "DELETE" }))
  expect(await files()).toEqual(frozen.map((text) => text.replace(ada.email, "")))
  expect(await rowsOfRun(org, await closeRun(org, WEEK_2))).toMatchObject([
    { Name: "Ada King", Email: "", "Payroll ID": "P-18" },
    { Name: "Ada King", Email: "" },
  ])
})

test("the first run needs a start, before which only what is already approved counts as paid", async () => {
  const { org, manager, paid, approveLate, correct, lines } = await scene()
  const close = (dates) => outcome(manager.post(`/orgs/${org.id}/pay-runs`, dates))
  expect(await close(WEEK_2)).toBe("422 start_needed")
  expect(await close({ from: "2027-03-15", ...WEEK_2 })).toBe("422 invalid")
  await correct(paid, { breakMin: 0 })
  expect(await lines(await closeRun(org, { from: "2027-03-08", ...WEEK_2 }))).toEqual([
    "Ada 2027-03-09 100.00",
  ])
  expect(await close(WEEK_2)).toBe("409 nothing_to_pay")
  expect(await close(WEEK_1)).toBe("409 not_first_run")

  await approveLate()
  await correct(paid, { payRate: 1300 })
  const extra = await closeRun(org, WEEK_2)
  expect([extra.from, await lines(extra)]).toEqual([
    null,
    ["Ada 2027-03-02 4.00", "Bo 2027-03-03 100.00"],
  ])
  expect(await ok(manager.get(`/orgs/${org.id}/pay-runs/next`))).toMatchObject({
    from: "2027-03-15",
    to: "2027-03-21",
  })
})

test("only the latest run can be reopened, and its rows then go in the next", async () => {
  const { org, manager, paid, next, approveLate, correct, reopen, lines } = await scene()
  const first = await closeRun(org, WEEK_1)
  await approveLate()
  await correct(paid, { breakMin: 60 })
  const second = await closeRun(org, WEEK_2)
  await correct(next, { breakMin: 60 })
  expect([await reopen(first), await reopen(second), await reopen(second)]).toEqual([
    "409 not_latest_run",
    "200",
    "200",
  ])
  expect(await outcome(manager.get(`/pay-runs/${second.id}/hours.csv`))).toBe(
    "409 pay_run_reopened",
  )
  expect(await items(manager, `/orgs/${org.id}/pay-runs`)).toMatchObject([{ id: first.id }])
  expect(await lines(await closeRun(org, WEEK_2))).toEqual([
    "Ada 2027-03-02 -6.25",
    "Bo 2027-03-03 100.00",
    "Ada 2027-03-09 87.50",
  ])
})

test("hours approved while the first run is reopened are not mistaken for paid", async () => {
  const { org, approveLate, reopen, lines } = await scene()
  const dates = { from: "2027-03-08", ...WEEK_2 }
  await reopen(await closeRun(org, dates))
  await approveLate()
  expect(await lines(await closeRun(org, dates))).toEqual([
    "Bo 2027-03-03 100.00",
    "Ada 2027-03-09 100.00",
  ])
})

test("a repeated close makes one run, and does not bring back a reopened one", async () => {
  const { org, manager, reopen } = await scene()
  const close = () =>
    manager.post(`/orgs/${org.id}/pay-runs`, WEEK_1, { "Idempotency-Key": "once" })
  const [one, other] = await Promise.all([ok(close()), ok(close())])
  expect(other).toEqual(one)
  await reopen(one)
  expect(await outcome(close())).toBe("409 pay_run_reopened")
})

test("hours that a manager enters after the close are paid in the next run", async () => {
  const org = await world.org({ staff: ["Ada"] })
  const { bookingId } = await org.book(org.staff[0])
  world.clock.set(LATER)
  expect(await rowsOfRun(org, await closeRun(org, WEEK_1))).toEqual([])
  const hours = { start: at("09:00"), end: at("13:00"), breakMin: 0 }
  await ok(org.manager.post(`/bookings/${bookingId}/enter-hours`, hours))
  expect(await closeRun(org, WEEK_2)).toMatchObject({ timesheets: 1, late: 1, pay: 5000 })
})

test("a run of exactly two batches downloads each timesheet once", async () => {
  const org = await world.org({ staff: 0 })
  await addHistory(world.db, org, { firstDate: WEEK_1.from, days: 2, shiftsPerDay: 10, places: 50 })
  const run = await closeRun(org, WEEK_1)
  const ids = (await rowsOfRun(org, run)).map((row) => row["Timesheet ID"])
  expect([run.pay, ids.length, new Set(ids).size]).toEqual([1000 * 9375, 1000, 1000])
})
