import { ok } from "../../../backend/src/tests/support/http"
import { expect, test } from "../support/fixtures"
import { inspectFully } from "../support/largeText"
import { field, press, see } from "../support/steps"

test("a surprising edit names who is affected, and saves nothing until it is confirmed", async ({
  world,
  open,
}) => {
  const org = await world.org({ staff: ["Ada Lovelace", "Bo Nguyen"] })
  const [ada] = org.staff
  await ok(org.manager.post(`/orgs/${org.id}/job-roles`, { name: "Chef", defaultPayRate: 1800 }))
  const { shift, offerId } = await org.offer({ places: 2 })
  await ok(ada.post(`/offers/${offerId(ada)}/accept`))
  const manager = await open(org.manager, `/shifts/edit/${shift.id}`)
  const asks = async (...questions: string[]) => {
    await press(manager, "Save changes")
    for (const question of questions) await see(manager, question)
  }

  await field(manager, "Date").fill("2 Mar 2026")
  await asks(
    "is in the past",
    "Ada Lovelace will be asked to submit hours",
    "offer to Bo Nguyen will be withdrawn",
  )
  await inspectFully(manager, "edit-question")
  await press(manager, "No, change it")
  await field(manager, "Date").fill("2 Mar 2027")

  await field(manager, "End").fill("08:00")
  await field(manager, "Pay rate").fill("125")
  await asks("That is 23 h from start to end", "£125.00/h is far above")
  await press(manager, "No, change it")
  await field(manager, "End").fill("17:00")
  await field(manager, "Pay rate").fill("12.50")
  expect((await ok(org.manager.get(`/shifts/${shift.id}`))).version).toBe(1)

  await manager.getByRole("radio", { name: "Chef" }).click()
  await asks("Ada Lovelace will stay booked without having the Chef role")
  await press(manager, "Yes, that is right")
  await see(manager, "Chef · £18.00/h")
  await see(manager, "No Chef role")
})

test("a finished shift's rate is put right for waiting and approved hours", async ({
  world,
  open,
  travel,
}) => {
  const org = await world.org({ staff: ["Ada Lovelace", "Bo Nguyen"] })
  const { shift, offerId } = await org.offer({ places: 2, payRate: 12500 })
  const bookingIds = []
  for (const who of org.staff)
    bookingIds.push((await ok(who.post(`/offers/${offerId(who)}/accept`))).bookingId)
  await travel("2027-03-02T18:00:00Z")
  const hours = { start: shift.startsAt, end: shift.endsAt, breakMin: 30 }
  const timesheets = await Promise.all(
    org.staff.map((who, n) => ok(who.post(`/bookings/${bookingIds[n]}/timesheet`, hours))),
  )
  await ok(org.manager.post(`/timesheets/${timesheets[0].id}/approve`, { version: 1 }))

  const manager = await open(org.manager, `/shifts/edit/${shift.id}`)
  await field(manager, "Pay rate").fill("12.50")
  await press(manager, "Save changes")
  await see(manager, "Give a reason")
  await field(manager, "Reason").fill("The point slipped")
  await inspectFully(manager, "edit-reason")
  await press(manager, "Save changes")
  await expect(manager.getByRole("checkbox", { name: /Ada Lovelace/ })).toBeChecked()
  await see(manager, "£937.50 at £125.00/h becomes £93.75")
  await inspectFully(manager, "edit-approved")
  await press(manager, "Correct to £12.50/h")
  await see(manager, "Waiter · £12.50/h")
  for (const { id } of timesheets)
    expect((await ok(org.manager.get(`/timesheets/${id}`))).pay).toBe(9375)

  const phone = await open(org.staff[1], "/alerts")
  await see(phone, /Morgan Manager changed your rate .* to £12\.50\/h.*The point slipped/)
})
