import { addHistory } from "../../../backend/src/tests/payroll/history"
import { work } from "../../../backend/src/tests/payroll/steps"
import { ok } from "../../../backend/src/tests/support/http"
import { expect, test } from "../support/fixtures"
import { inspectFully } from "../support/largeText"
import { button, field, openTab, press, see } from "../support/steps"
import { countTaps } from "./steps"

const NEXT_MORNING = "2027-03-03T09:00:00Z"
const HOURS = { start: "2027-03-02T09:00:00Z", end: "2027-03-02T17:00:00Z", breakMin: 30 }

test("150 unflagged timesheets are approved in three taps, and the flagged one is named", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org({ staff: ["Ada Lovelace"] })
  const { bookingId } = await org.book(org.staff[0])
  await addHistory(world.db, org, {
    firstDate: "2027-02-20",
    days: 3,
    shiftsPerDay: 5,
    places: 10,
    status: "submitted",
  })
  await travel(NEXT_MORNING)
  await ok(org.staff[0].post(`/bookings/${bookingId}/timesheet`, { ...HOURS, note: "Locked up" }))

  const manager = await open(org.manager)
  const taps = await countTaps(manager)
  await openTab(manager, "Timesheets")
  await press(manager, "Approve all")
  await see(manager, "They come to 1125 h and £14,062.50.")
  await inspectFully(manager, "approve-all")
  await press(manager, "Approve 150 timesheets")
  await see(manager, "Skipped 1 timesheet")
  await see(manager, "Ada Lovelace, Gala dinner, Tue 2 Mar: Has a note")
  expect([taps(), await world.db.timesheet.count({ where: { status: "approved" } })]).toEqual([
    3, 150,
  ])
  await expect(manager.getByTestId(/^sheet-/)).toHaveCount(1)
  await inspectFully(manager, "approve-all-done")
})

test("a manager settles missing hours and corrects approved ones on a phone, and the worker sees it", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org({ staff: ["Ada Lovelace", "Bo Lindqvist"] })
  const [ada, bo] = org.staff
  const { bookingId } = await org.book(ada)
  await work(world, org, bo, { until: "returned", shift: { title: "Book launch" } })
  await travel(NEXT_MORNING)
  await ok(ada.post(`/bookings/${bookingId}/check-in`, { at: HOURS.start }))
  const phone = await open(ada, `/hours/${bookingId}`)
  const manager = await open(org.manager)
  await openTab(manager, "Timesheets")
  await openTab(manager, "Missing")
  await see(manager, "Checked in at 09:00. The check-in reached the server 24 hours later.")
  await inspectFully(manager, "missing")

  await press(manager, /^Did not work: Ada/)
  await press(manager, "Mark as not worked")
  await see(phone, "Marked as not worked")
  await manager.getByRole("radio", { name: "Not worked" }).click()
  await press(manager, /^Undo: Ada/)
  await button(phone, "Submit").waitFor()
  await manager.getByRole("radio", { name: "Still due" }).click()

  await press(manager, /^Enter hours: Ada/)
  await field(manager, "End").fill("4:00")
  await press(manager, "Save and approve")
  await inspectFully(manager, "enter-hours")
  await manager.getByRole("radio", { name: /^09:00–04:00/ }).click()
  await press(manager, "Save and approve")
  await see(manager, "That is 19 h from start to end")
  await press(manager, "No, change it")
  await field(manager, "End").fill("4pm")
  await press(manager, "Save and approve")
  await see(phone, "Entered and approved by Morgan Manager.")

  await openTab(manager, "Approved")
  await press(manager, /^Ada Lovelace.*Approved/)
  await press(manager, "Add a correction")
  await field(manager, "Pay rate").fill("130")
  await press(manager, "Save correction")
  await see(manager, "Say why this is being corrected")
  await field(manager, "Reason").fill("Agreed rate")
  await inspectFully(manager, "correction-form")
  await press(manager, "Save correction")
  await press(manager, "No, change it")
  await field(manager, "Pay rate").fill("13")
  // Another device corrects the break meanwhile, and both corrections stand.
  const { id } = await world.db.timesheet.findUniqueOrThrow({ where: { bookingId } })
  await ok(org.manager.post(`/timesheets/${id}/corrections`, { breakMin: 60, reason: "Lunch" }))
  await expect(field(manager, "Unpaid break")).toHaveValue("60")
  await press(manager, "Save correction")
  for (const page of [manager, phone]) await see(page, "Changed the rate from £12.50/h to £13.00/h")
  await inspectFully(manager, "corrected")
  await see(phone, "420 paid minutes at £12.50/h: £87.50")
  await inspectFully(phone, "corrected-worker")

  await phone.goto("/")
  await openTab(phone, "Timesheets")
  await openTab(phone, "By month")
  for (const text of ["March 2027", "£78.00", "6 h in 1 shift"]) await see(phone, text)
  await inspectFully(phone, "month-totals")
})

test("the same hours can be submitted again after a lost reply and a recall", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org()
  const { bookingId } = await org.book(org.staff[0])
  await travel(NEXT_MORNING)
  const phone = await open(org.staff[0], `/hours/${bookingId}`)
  await phone.route(/\/timesheet$/, async (route) => {
    await route.fetch()
    await route.abort("connectionreset")
  })
  await press(phone, "Submit")
  await press(phone, "Recall")
  await see(phone, /^Draft$/)
  await phone.unrouteAll({ behavior: "wait" })
  await press(phone, "Submit")
  await see(phone, "Hours submitted for Gala dinner")
  expect(await world.db.timesheet.findMany()).toMatchObject([{ status: "submitted", version: 2 }])
})
