import { openTab, press, see, type } from "@test/app/actions"
import { renderApp } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { screen } from "@testing-library/react-native"

const world = standInWorld()
const HOURS = { start: "2027-03-02T09:00:00Z", end: "2027-03-02T17:00:00Z", breakMin: 30 }

async function submitted(role = "staff") {
  const org = await world.org({ staff: 0 })
  const ada = await org.hire({ name: "Ada", role })
  const { bookingId } = await org.book(ada)
  await world.travel("2027-03-02T21:00:00Z")
  const submit = (changes = {}) =>
    ada.post(`/bookings/${bookingId}/timesheet`, { ...HOURS, ...changes })
  const { id } = (await submit()).body
  const recall = () => ada.post(`/timesheets/${id}/recall`, {})
  const sheet = () => world.db.timesheet.findUnique({ where: { id } })
  return { org, ada, id, submit, recall, sheet }
}

test("hours changed behind the open queue are not approved unseen", async () => {
  const { org, submit, recall, sheet } = await submitted()
  renderApp({ as: org.manager })
  await openTab("Timesheets")
  await see("7 h 30 min")
  await recall()
  await submit({ end: "2027-03-02T20:00:00Z" })

  await press(/^Approve/)
  await see("10 h 30 min")
  await see("3 h longer than scheduled")
  expect(await sheet()).toMatchObject({ status: "submitted" })

  await press(/^Approve/)
  await see("Nothing to review")
  expect(await sheet()).toMatchObject({ status: "approved", paidMinutes: 630 })
})

test("a return is about the hours that were on screen when it was begun", async () => {
  const { org, submit, recall, sheet } = await submitted()
  renderApp({ as: org.manager, live: true })
  await openTab("Timesheets")
  await press(/^Return/)
  await type("Reason", "Wrong end time")
  await recall()
  await submit({ end: "2027-03-02T16:00:00Z" })
  await screen.findByText("6 h 30 min", { includeHiddenElements: true })

  await press("Send back")
  await see(/changed/)
  expect(await sheet()).toMatchObject({ status: "submitted" })
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Wrong end time")
})

test("a manager's own hours are left to another manager", async () => {
  const { ada } = await submitted("manager")
  renderApp({ as: ada })
  await openTab("Timesheets")
  await see("Another manager reviews your own hours.")
  expect(screen.queryByRole("button", { name: /^Approve/ })).toBeNull()
})

test("the link to a timesheet that has been recalled says so", async () => {
  const { org, id, recall } = await submitted()
  await recall()
  renderApp({ as: org.manager, at: `/review/${id}` })
  expect(await see(/may have been recalled/)).toBeTruthy()
})

test("hours returned to a deleted account can still be approved, and not returned again", async () => {
  const { org, ada, id, sheet } = await submitted()
  await ada.delete("/me", { confirm: "DELETE" })
  const { version } = await sheet()
  await org.manager.post(`/timesheets/${id}/return`, { version, reason: "Wrong end time" })
  renderApp({ as: org.manager, at: `/review/${id}` })
  await see(/they cannot resubmit/)
  expect(screen.queryByRole("button", { name: /^Return/ })).toBeNull()
  await press(/^Approve/)
  await see(/^Approved by/)
  expect(await sheet()).toMatchObject({ status: "approved" })
})
