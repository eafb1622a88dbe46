import { ok } from "../../../backend/src/tests/support/http"
import { expect, test } from "../support/fixtures"
import { inspectFully } from "../support/largeText"
import { button, field, openTab, see } from "../support/steps"
import { countTaps } from "./steps"

const AFTER_THE_SHIFT = "2027-03-02T17:30:00Z"
const HOURS = { start: "2027-03-02T09:00:00Z", end: "2027-03-02T17:00:00Z", breakMin: 30 }

test("check 6: 09:00 to 17:00 with a 30-minute break is 450 paid minutes, and the manager is told", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org({ staff: ["Ada Lovelace"] })
  const { shift } = await org.book(org.staff[0])
  await travel(AFTER_THE_SHIFT)
  const manager = await open(org.manager)
  const phone = await open(org.staff[0], `/shift/${shift.id}`)

  await button(phone, "Submit timesheet").click()
  await expect(field(phone, "Start")).toHaveValue("09:00")
  await expect(field(phone, "End")).toHaveValue("17:00")
  await field(phone, "Unpaid break").fill("30")
  await field(phone, "Driving").fill("20")
  await field(phone, "Note").fill("Drove the van back to the depot")
  await see(phone, "450 paid minutes at £12.50/h: £93.75")
  await inspectFully(phone, "timesheet-form")
  await button(phone, "Submit").click()
  await button(phone, "Recall").waitFor()
  await see(phone, /^20 min$/)
  await inspectFully(phone, "timesheet-submitted")
  expect(await world.db.timesheet.findMany()).toMatchObject([{ paidMinutes: 450, drivingMin: 20 }])

  await openTab(manager, "Timesheets")
  for (const text of [/^8 h$/, /^7 h 30 min$/, "20 min driving"]) await see(manager, text)
  await inspectFully(manager, "review-queue")
  await manager.goto("/alerts")
  await button(manager, /Ada Lovelace submitted/).click()
  await button(manager, /^Approve/).click()
  await see(phone, "Approved by Morgan Manager. These hours are locked.")
  await expect(button(phone, "Recall")).toHaveCount(0)
  await inspectFully(manager, "review-approved")
})

test("check 7: a recalled timesheet is a draft, and leaves the manager's queue", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org()
  const [ada] = org.staff
  const { bookingId } = await org.book(ada)
  await travel(AFTER_THE_SHIFT)
  await ok(ada.post(`/bookings/${bookingId}/timesheet`, HOURS))
  const manager = await open(org.manager)
  await openTab(manager, "Timesheets")
  await see(manager, "7 h 30 min")

  const phone = await open(ada)
  await openTab(phone, "Timesheets")
  await button(phone, /Gala dinner.*Submitted/).click()
  await button(phone, "Recall").click()

  await see(phone, /^Draft$/)
  await expect(field(phone, "Unpaid break")).toHaveValue("30")
  await see(manager, "Recalled, so it is no longer waiting")
  await expect(button(manager, /^Approve/)).toHaveCount(0)
  await openTab(manager, "Today")
  await openTab(manager, "Timesheets")
  await see(manager, "Nothing to review")
  expect(await world.db.timesheet.findMany()).toMatchObject([{ status: "draft" }])
})

test("check 8: a returned timesheet shows its reason, and is corrected and resubmitted", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org({ staff: ["Ada Lovelace"] })
  const [ada] = org.staff
  const { bookingId } = await org.book(ada)
  const earlier = await org.book(ada, { title: "Book launch", date: "2027-03-01" })
  await org.book(ada, { title: "Late bar", date: "2027-03-01", start: "20:00", end: "01:00" })
  await travel(AFTER_THE_SHIFT)
  const monday = { start: "2027-03-01T09:00:00Z", end: "2027-03-01T17:00:00Z", breakMin: 45 }
  const { id, version } = await ok(ada.post(`/bookings/${earlier.bookingId}/timesheet`, monday))
  await ok(org.manager.post(`/timesheets/${id}/approve`, { version }))
  await ok(ada.post(`/bookings/${bookingId}/timesheet`, HOURS))
  const phone = await open(ada)
  await openTab(phone, "Timesheets")
  const manager = await open(org.manager)
  await openTab(manager, "Timesheets")

  await button(manager, /^Return/).click()
  await button(manager, "Send back").click()
  await see(manager, "Say what needs changing")
  await field(manager, "Reason").fill("Wrong end time")
  await inspectFully(manager, "return-sheet")
  await button(manager, "Send back").click()
  await see(manager, "Nothing to review")

  await see(phone, /^Wrong end time$/)
  await inspectFully(phone, "my-timesheets")
  await button(phone, /Gala dinner.*Returned/).click()
  await see(phone, "Returned by Morgan Manager")
  await field(phone, "End").fill("4:30pm")
  await inspectFully(phone, "timesheet-returned")
  await button(phone, "Resubmit").click()
  for (const text of ["Resubmitted", "09:00–16:30", /^7 h$/]) await see(manager, text)
})

test("check 9: two hours after a shift with no timesheet, a reminder opens its form", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org()
  await org.book(org.staff[0])
  await travel("2027-03-02T18:58:00Z")
  await world.runJobs()
  const phone = await open(org.staff[0], "/alerts")
  await button(phone, /Gala dinner/)
    .first()
    .waitFor()
  await expect(button(phone, /Submit your hours/)).toHaveCount(0)

  await travel("2027-03-02T19:00:00Z")
  await world.runJobs()
  await button(phone, /Submit your hours/).click()
  await expect(field(phone, "End")).toHaveValue("17:00")
})

test("a night when the clocks go back is paid by elapsed time, on a phone in another zone", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org()
  await travel("2027-10-29T12:00:00Z")
  const ada = await world.device(org.staff[0])
  Object.assign(org.manager, await world.device(org.manager))
  const night = { date: "2027-10-30", start: "22:00", end: "06:00" }
  const { bookingId } = await org.book(ada, night)
  await travel("2027-10-31T09:00:00Z")
  const phone = await open(ada, `/hours/${bookingId}`, { timezoneId: "America/Los_Angeles" })

  await expect(field(phone, "Start")).toHaveValue("22:00")
  await see(phone, "Times are in the Europe/London time zone")
  await field(phone, "Unpaid break").fill("30")
  await see(phone, "510 paid minutes")
  await field(phone, "End").fill("01:30")
  await button(phone, "Submit").click()
  await see(phone, "That end time happens twice")
  await inspectFully(phone, "repeated-hour")
  await phone.getByRole("radio", { name: /^Second/ }).click()
  await button(phone, "Submit").click()
  await button(phone, "Recall").waitFor()
  expect(await world.db.timesheet.findMany()).toMatchObject([
    { end: new Date("2027-10-31T01:30:00Z"), paidMinutes: 240 },
  ])
})

test("from opening the app: one tap accepts, two submit unchanged hours, two approve them", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org()
  await org.offer()

  const morning = await open(org.staff[0])
  const toAccept = await countTaps(morning)
  await expect(button(morning, /^Accept/)).toBeInViewport()
  await button(morning, /^Accept/).click()
  await expect.poll(() => world.db.booking.count()).toBe(1)

  await travel(AFTER_THE_SHIFT)
  const evening = await open(org.staff[0])
  const toSubmit = await countTaps(evening)
  await button(evening, /Submit your hours/).click()
  await expect(button(evening, "Submit")).toBeInViewport()
  await button(evening, "Submit").click()
  await expect.poll(() => world.db.timesheet.count({ where: { status: "submitted" } })).toBe(1)

  const manager = await open(org.manager)
  const toApprove = await countTaps(manager)
  await openTab(manager, "Timesheets")
  await expect(button(manager, /^Approve/)).toBeInViewport()
  await button(manager, /^Approve/).click()
  await expect.poll(() => world.db.timesheet.count({ where: { status: "approved" } })).toBe(1)

  expect([toAccept(), toSubmit(), toApprove()]).toEqual([1, 2, 2])
})
