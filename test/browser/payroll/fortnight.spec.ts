import { readFile } from "node:fs/promises"

import type { Page } from "@playwright/test"

import { csvRows } from "../../../backend/src/tests/payroll/steps"
import { ok } from "../../../backend/src/tests/support/http"
import { cellsOf, look, openPage, totalsOf } from "../console/steps"
import { inspect } from "../support/checks"
import { DESK, expect, test } from "../support/fixtures"
import { button, field, openTab, press, see } from "../support/steps"

// Worked out on paper. Waiters earn 12.50 and are charged at 20.00; chefs, 15.00 and 25.00.
//
//   Shift            Who  Paid time             Pay     Run 1    Run 2
//   Gala dinner      Ada  09:00-17:30 less 30   100.00  1000.00  -900.00  first paid at 125.00
//   Gala dinner      Bo   09:00-17:00 less 30    93.75             93.75  approved late
//   Lunch            Cy   did not work
//   Awards           Ada  09:00-17:00 less 30    93.75             93.75  entered by the manager
//   Night bar        Cy   00:00-04:00 less 30    43.75    31.25    12.50  first with a break of 90
//   Fete             Bo   09:00-12:00            37.50             37.50  cancelled at noon
//   Supper, as chef  Ada  18:00-22:00            60.00             60.00  first set up for waiters
//   Supper, as chef  Cy   18:00-22:00            60.00             60.00
//                         37 h 30 min           488.75  1031.25  -542.50
//
// Charge: 26.5 h at 20.00, the fete's 3 h at 30.00 and 8 h at 25.00 make 820.00. Margin: 331.25.

const choice = (page: Page, name: RegExp) => page.getByRole("radio", { name })

async function download(page: Page, name: string, ...columns: string[]) {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, name).click()])
  const rows = csvRows(await readFile(await file.path(), "utf8"))
  return rows.map((row) => columns.map((column) => row[column]).join(" ")).sort()
}

async function typeTimes(page: Page, start: string, end: string) {
  await field(page, "Start").fill(start)
  await field(page, "End").fill(end)
}

test("a fortnight with every usual mistake ends Final, and pays what was worked", async ({
  world,
  open,
  travel,
}) => {
  test.slow()
  const org = await world.org({ staff: ["Ada", "Bo", "Cy"] })
  const [ada, bo, cy] = org.staff
  const { manager } = org
  const chef = { name: "Chef", defaultPayRate: 1500, chargeRate: 2500 }
  const { id: chefId } = await ok(manager.post(`/orgs/${org.id}/job-roles`, chef))
  for (const who of org.staff) {
    const member = { jobRoles: [org.jobRoleId, chefId], payrollId: `P-${who.name}` }
    await ok(manager.patch(`/orgs/${org.id}/members/${who.id}`, member))
  }
  const shiftOf = (title) => world.db.shift.findFirstOrThrow({ where: { title } })
  const bookingOf = (who, title) =>
    world.db.booking.findFirstOrThrow({ where: { userId: who.id, shift: { title } } })
  async function book(title, ...people) {
    const { id } = await shiftOf(title)
    for (const who of people) await ok(manager.post(`/shifts/${id}/bookings`, { userId: who.id }))
  }
  async function submit(who, title, breakMin) {
    const { id, startsAt, endsAt } = await bookingOf(who, title)
    return ok(who.post(`/bookings/${id}/timesheet`, { start: startsAt, end: endsAt, breakMin }))
  }

  const desk = await open(manager, "/console/schedule", { viewport: DESK })
  async function startShift(day: string, title: string) {
    await desk.goto("/console/schedule")
    await button(desk, `Add a shift on ${day} Mar 2027`).click()
    await field(desk, "Title").fill(title)
    await field(desk, "Venue address").fill("1 Quay Street")
    await choice(desk, /^Waiter/)
      .last()
      .click()
  }
  async function editShift(day: string, title: RegExp) {
    await desk.goto(`/console/schedule?date=2027-03-${day}`)
    await button(desk, title).click()
    await press(desk, "Edit")
  }

  await test.step("shifts are typed as people type them", async () => {
    await startShift("Tue 2", "Gala dinner")
    await typeTimes(desk, "9:00", "5:00")
    await field(desk, "Places").fill("2")
    await field(desk, "Pay rate").fill("125.00")
    await press(desk, "Save and choose staff")
    await see(desk, "Morning or evening? Choose below")
    await look(desk, "morning-or-evening")
    await choice(desk, /^09:00–17:00/).click()
    await press(desk, "Save and choose staff")
    await see(desk, /£125.00\/h is far above.*more than the charge of £20.00/s)
    await press(desk, "Yes, that is right")
    await expect(desk.getByRole("heading", { name: "Send offer" })).toBeVisible()

    await startShift("Fri 5", "Night bar")
    await typeTimes(desk, "2:30", "6:30")
    await expect(choice(desk, /^14:30–18:30/)).toBeVisible()
    await typeTimes(desk, "8pm", "12")
    await expect(choice(desk, /^20:00–00:00/)).toBeVisible()
    for (const [start, length] of [
      ["09:00", "24 h"],
      ["13:07", "19 h 53 min"],
    ]) {
      await typeTimes(desk, start, "09:00")
      await press(desk, "Save and choose staff")
      await see(desk, `That is ${length} from start to end`)
      await press(desk, "No, change it")
    }
    await typeTimes(desk, "24:00", "04:00")
    await see(desk, /^Sat 6 Mar, 00:00–04:00/)
    await press(desk, "Save and choose staff")
    await expect(desk.getByRole("heading", { name: "Send offer" })).toBeVisible()

    await book("Gala dinner", ada, bo)
    await book("Night bar", cy)
    await org.book(cy, { title: "Lunch", date: "2027-03-03" })
    await org.book(ada, { title: "Awards", date: "2027-03-04" })
    await org.book(bo, { title: "Fete", date: "2027-03-09" })
    await org.shift({
      title: "Supper",
      date: "2027-03-10",
      start: "18:00",
      end: "22:00",
      places: 2,
    })
    await book("Supper", ada, cy)
  })

  await travel("2027-03-08T09:00:00Z")
  const adasPhone = await open(ada, `/hours/${(await bookingOf(ada, "Gala dinner")).id}`)

  await test.step("the first week is closed with its mistakes in it", async () => {
    await field(adasPhone, "End").fill("5:30")
    await choice(adasPhone, /^09:00–17:30/).click()
    for (const [typed, paid] of [
      ["1.5h", 420],
      ["0.5", 480],
      ["1.5h", 420],
      [":30", 480],
    ] as const) {
      await field(adasPhone, "Unpaid break").fill(typed)
      await see(adasPhone, `${paid} paid minutes`)
    }
    await press(adasPhone, "Submit")
    await button(adasPhone, "Recall").waitFor()
    await submit(bo, "Gala dinner", 30)
    const { id } = await submit(cy, "Night bar", 90)
    await ok(manager.post(`/timesheets/${id}/approve`, { version: 1 }))

    await desk.goto("/console/export?from=2027-03-01&to=2027-03-07")
    await desk.getByRole("link", { name: "2 to approve" }).click()
    await expect(desk.getByRole("rowheader")).toHaveText(["Ada", "Bo"])
    await expect(cellsOf(desk, "Ada")).toContainText(["30 min longer than scheduled"])
    await press(desk, /^Review: Ada/)
    await press(desk, /^Approve: Ada/)
    await see(desk, /^Approved by Morgan Manager/)
    await desk.keyboard.press("Escape")

    await openPage(desk, "Pay runs")
    await see(desk, /^Enter the first date/)
    await desk.getByLabel("Start date").fill("2027-03-01")
    await see(desk, "3 timesheets are not counted")
    await look(desk, "pay-run-first")
    await press(desk, "Close pay run")
    await see(desk, "2 timesheets, paying £1,031.25")
    await press(desk, "Close and freeze it")
    await see(desk, "Mon 8 Mar 2027 to Sun 14 Mar 2027")
  })

  await test.step("the second week is worked, and wrong rates are put right", async () => {
    await travel("2027-03-09T12:00:00Z")
    await ok(manager.post(`/shifts/${(await shiftOf("Fete")).id}/cancel`, { reason: "Rain" }))
    await travel("2027-03-15T09:00:00Z")
    const bosPhone = await open(bo)
    await openTab(bosPhone, "Timesheets")
    await press(bosPhone, /^Fete.*Hours due/)
    await expect(field(bosPhone, "End")).toHaveValue("12:00")
    await press(bosPhone, "Submit")
    await button(bosPhone, "Recall").waitFor()
    for (const who of [ada, cy]) await submit(who, "Supper", 0)

    await editShift("02", /Gala dinner/)
    await field(desk, "Pay rate").fill("12.50")
    await field(desk, "Reason").fill("Slipped decimal point")
    await press(desk, "Save changes")
    await see(desk, "£1,000.00 at £125.00/h becomes £100.00")
    await look(desk, "correct-approved")
    await press(desk, "Correct to £12.50/h")
    for (const text of ["Original", "Reason: Slipped decimal point", "at £12.50/h: £100.00"])
      await see(adasPhone, text)

    await editShift("10", /Supper/)
    await choice(desk, /^Chef/).last().click()
    await expect(field(desk, "Pay rate")).toHaveValue("15.00")
    await field(desk, "Reason").fill("They cooked")
    await press(desk, "Save changes")
    await see(desk, "Charge rate: £25.00/h")
  })

  await test.step("the fortnight is settled", async () => {
    await desk.goto("/console/timesheets?from=2027-03-01&to=2027-03-14")
    await expect(desk.getByRole("rowheader")).toHaveCount(8)
    await inspect(desk, "console-timesheets")
    await press(desk, "Approve all")
    await press(desk, "Approve 3 timesheets")
    await see(desk, "Bo, Fete, Tue 9 Mar: The shift was cancelled")
    await press(desk, /^Review: Bo, Fete/)
    await press(desk, /^Approve: Bo/)
    await see(desk, /^Approved by Morgan Manager/)
    await desk.keyboard.press("Escape")

    await press(desk, /^Remind: Ada, Awards/)
    await expect(button(desk, /^Reminded: Ada/)).toBeDisabled()
    await press(desk, /^Enter hours: Ada, Awards/)
    await field(desk, "Unpaid break").fill("0,5")
    await press(desk, "Save and approve")
    await expect(cellsOf(desk, "Awards")).toContainText(["£93.75", "Entered by a manager"])
    await press(desk, /^Did not work: Cy, Lunch/)
    await press(desk, "Mark as not worked")
    await expect(button(desk, /^Undo: Cy/)).toBeVisible()

    await desk.getByLabel("Shift", { exact: true }).pressSequentially("night")
    await expect(desk.getByRole("rowheader")).toHaveText(["Cy"])
    await press(desk, /^Open: Cy/)
    await press(desk, "Add a correction")
    await field(desk, "Unpaid break").fill("30")
    await field(desk, "Reason").fill("The break was half an hour")
    await press(desk, "Save correction")
    await see(desk, "Changed the break from 90 min to 30 min")
    await desk.keyboard.press("Escape")

    await openPage(desk, "Profit per shift")
    await press(desk, /change the charge rate for Fete/)
    await field(desk, /^Charge rate/).fill("300")
    await press(desk, "Save charge rate")
    await see(desk, "£300.00/h is far above this role's usual £20.00/h")
    await press(desk, "No, change it")
    await field(desk, /^Charge rate/).fill("30")
    await press(desk, "Save charge rate")
    await expect(totalsOf(desk)).toHaveText(["37 h 30 min", "£820.00", "£488.75", "£331.25"])
    await expect(
      desk.getByRole("region", { name: "Totals" }).getByText("Final", { exact: true }),
    ).toBeVisible()
    await look(desk, "profit-final")
  })

  await test.step("the files match the paper", async () => {
    await openPage(desk, "Export")
    expect(await download(desk, "Download CSV", "Name", "Date", "Paid minutes", "Pay")).toEqual([
      "Ada 2027-03-02 480 100.00",
      "Ada 2027-03-04 450 93.75",
      "Ada 2027-03-10 240 60.00",
      "Bo 2027-03-02 450 93.75",
      "Bo 2027-03-09 180 37.50",
      "Cy 2027-03-06 210 43.75",
      "Cy 2027-03-10 240 60.00",
    ])
    expect(await download(desk, "One row per person", "Payroll ID", "Email", "Pay")).toEqual([
      `P-Ada ${ada.email} 253.75`,
      `P-Bo ${bo.email} 131.25`,
      `P-Cy ${cy.email} 103.75`,
    ])

    await openPage(desk, "Pay runs")
    for (const number of [2, 3]) {
      await see(desk, /^Final$/)
      await press(desk, "Close pay run")
      await see(desk, "5 timesheets (2 approved late), 2 corrections, paying -£542.50")
      await press(desk, "Close and freeze it")
      await see(desk, "Mon 15 Mar 2027 to Sun 21 Mar 2027")
      if (number === 3) break
      await press(desk, "Reopen pay run 2")
      await press(desk, "Reopen it")
    }
    await inspect(desk, "console-pay-runs")
    const run = (number) =>
      download(desk, `Hours: download for pay run ${number}`, "Name", "Paid minutes", "Pay")
    expect(await run(1)).toEqual(["Ada 480 1000.00", "Cy 150 31.25"])
    expect(await run(3)).toEqual([
      "Ada 0 -900.00",
      "Ada 240 60.00",
      "Ada 450 93.75",
      "Bo 180 37.50",
      "Bo 450 93.75",
      "Cy 240 60.00",
      "Cy 60 12.50",
    ])
    expect(await download(desk, "Per person: download for pay run 3", "Name", "Pay")).toEqual([
      "Ada -746.25",
      "Bo 131.25",
      "Cy 72.50",
    ])
  })
})
