import { ok } from "../../../backend/src/tests/support/http"
import { look } from "../console/steps"
import { inspect, screenshot } from "../support/checks"
import { DESK, expect, test } from "../support/fixtures"
import { button, field, press, see } from "../support/steps"

const SCHEDULE = "/console/schedule"

test("a week is repeated in four actions, and a second copy doubles nothing", async ({
  world,
  open,
}) => {
  const org = await world.org({ staff: ["Ada Lovelace"] })
  for (const day of [22, 24, 27]) await org.offer({ date: `2027-03-${day}`, title: `Lunch ${day}` })
  await org.offer({ date: "2027-03-20", title: "Night", start: "20:00", end: "01:30" })
  const desk = await open(org.manager, `${SCHEDULE}?date=2027-03-22`, { viewport: DESK })
  const phone = await open(org.staff[0])

  await see(desk, "Lunch 22")
  await press(desk, "Copy to next week")
  await look(desk, "copy-week")
  await press(desk, "Copy 3 shifts")
  await see(desk, "Mon 29 Mar – Sun 4 Apr 2027")
  await see(desk, "3 drafts in this week")
  await look(desk, "schedule-drafts")
  await press(desk, "Send all")
  await press(desk, "Send 3 shifts")
  await expect(button(desk, "Send all")).toHaveCount(0)
  // The clocks go forward between the two weeks.
  await see(phone, "Mon 29 Mar, 09:00–17:00")

  await press(desk, "Previous week")
  await press(desk, "Copy to next week")
  await press(desk, "Copy 3 shifts")
  await see(desk, "0 drafts made. That week already had the other 3.")
  expect(await world.db.shift.count()).toBe(7)

  await desk.goto(`${SCHEDULE}?date=2027-03-20`)
  await press(desk, "Copy to next week")
  await press(desk, "Copy 1 shift")
  await see(desk, "There is no 01:30 on Sun 28 Mar")
})

test("Schedule follows a saved shift, shows its charge and asks when pay exceeds it", async ({
  world,
  open,
}) => {
  const org = await world.org({ staff: ["Ada Lovelace"] })
  await org.offer()
  const desk = await open(org.manager, SCHEDULE, { viewport: DESK })
  await press(desk, /Gala dinner/)
  await see(desk, "Charge rate: £20.00/h")
  await press(desk, "Change charge rate")
  await desk.getByRole("textbox", { name: /^Charge rate/ }).fill("21")
  await press(desk, "Save charge rate")
  await see(desk, "Charge rate: £21.00/h")
  await press(desk, "Book Ada Lovelace")
  await press(desk, "Book them")
  await see(desk, "1 of 1 place filled")
  await look(desk, "tracker")

  await press(desk, "Edit")
  await field(desk, "Date").fill("17 Mar 2027")
  await field(desk, "Pay rate").fill("22")
  await press(desk, "Save changes")
  await see(desk, "The pay of £22.00/h is more than the charge of £21.00/h")
  await press(desk, "Yes, that is right")
  await see(desk, "Mon 15 Mar – Sun 21 Mar 2027")
  await press(desk, "History")
  await see(desk, /charge rate from £20\.00\/h to £21\.00\/h/i)
  await press(desk, "Close")

  const opened = desk.context().waitForEvent("page")
  await press(desk, "Message this crew")
  await expect(await opened).toHaveURL(/\/messages\/./)
})

test("on a phone's width, a lost reply doubles no copy, and Send all names what it left", async ({
  world,
  open,
}) => {
  const org = await world.org()
  const chef = await ok(
    org.manager.post(`/orgs/${org.id}/job-roles`, { name: "Chef", defaultPayRate: 1800 }),
  )
  await org.offer()
  await org.shift({ title: "Kitchen", jobRoleId: chef.id })
  const page = await open(org.manager, SCHEDULE)
  await see(page, "Kitchen")
  await page.route("**/shifts/copy", async (route) => {
    await route.fetch()
    await route.abort()
  })
  await press(page, "Copy to next week")
  await press(page, "Copy 2 shifts")
  await expect(page.getByRole("dialog").getByRole("alert")).toBeVisible()
  await screenshot(page, "copy-week-unconfirmed")
  await page.unroute("**/shifts/copy")
  await press(page, "Copy 2 shifts")
  await see(page, "2 drafts in this week")
  expect(await world.db.shift.count()).toBe(4)
  await inspect(page, "schedule-narrow")

  await press(page, "Send all")
  await press(page, "Send 2 shifts")
  await see(page, "Kitchen, Tue 9 Mar 09:00–17:00 was not sent. Nobody has the Chef role yet.")
  await inspect(page, "send-all-skipped")
  await press(page, "Leave them as drafts")
  await press(page, "Delete all")
  await press(page, "Delete 1 draft")
  await expect(button(page, /Kitchen/)).toHaveCount(0)
  expect(await world.db.shift.count()).toBe(3)
})
