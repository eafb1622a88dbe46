import { press, see, type } from "@test/app/actions"
import { renderApp } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { act, screen } from "@testing-library/react-native"

const world = standInWorld()

async function worked(fields = {}, until = "2027-03-02T18:00:00Z") {
  const org = await world.org()
  const [ada] = org.staff
  const { bookingId } = await org.book(ada, fields)
  await world.travel(until)
  const sheet = () => world.db.timesheet.findUnique({ where: { bookingId } })
  return { org, ada, sheet, at: `/hours/${bookingId}` }
}

test("hours are read as people type them, submitted, recalled and changed", async () => {
  const { ada, sheet, at } = await worked()
  renderApp({ as: ada, at })
  await type("Start", "9am")
  await type("End", " 1700 ")
  await type("Unpaid break", "٣٠")
  await type("Driving", "20 min")
  await see("7 h 30 min")
  await press("Submit")
  await see("Submitted")
  expect(await sheet()).toMatchObject({ paidMinutes: 450, drivingMin: 20 })

  await press("Recall")
  await type("Driving", "")
  await press("Submit")
  await see("Resubmitted")
  expect(await sheet()).toMatchObject({ paidMinutes: 450, drivingMin: null, version: 2 })
})

test.each([
  ["Unpaid break", "480", /break must be shorter than the 8 h/],
  ["Driving", "601", /from 0 to 600/],
  ["End", "5", /Morning or evening/],
  ["End", "23:00", /has not come yet/],
])("%s of %s is refused beside the field", async (label, text, message) => {
  const { ada, sheet, at } = await worked()
  renderApp({ as: ada, at })
  await type(label, text)
  await press("Submit")
  await see("Check the marked field")
  expect(screen.getByLabelText(label).props.accessibilityHint).toMatch(message)
  expect(await sheet()).toBeNull()
})

test("the night that the clocks go forward pays 390 minutes, and its missing hour is refused", async () => {
  const night = { date: "2027-03-27", start: "22:00", end: "06:00" }
  const { ada, at } = await worked(night, "2027-03-28T09:00:00Z")
  renderApp({ as: ada, at })
  await type("Unpaid break", "30")
  await see(/^390 paid minutes/)
  await type("End", "01:30")
  await see(/clocks go forward and skip it/)
})

test("offline, Submit is disabled and what was typed survives a killed app", async () => {
  const { ada, sheet, at } = await worked()
  const { phone, kill } = renderApp({ as: ada, at })
  await type("Note", "Stayed to lock up")
  act(() => phone.network.set(false))
  await type("End", "17:45")
  await see(/You need a connection to submit/)
  expect(screen.getByRole("button", { name: "Submit" })).toBeDisabled()
  kill()

  phone.network.set(true)
  renderApp({ phone, at })
  await see(/what you typed earlier/)
  await press("Submit")
  await see("Submitted")
  expect(await sheet()).toMatchObject({ paidMinutes: 525, note: "Stayed to lock up" })
  expect(phone.storage.keys().filter((key) => key.includes(".typed."))).toEqual([])
})

test("what was typed earlier can be discarded", async () => {
  const { ada, at } = await worked()
  const { phone, kill } = renderApp({ as: ada, at })
  await type("End", "16:00")
  kill()
  renderApp({ phone, at })
  await press("Discard it")
  expect(screen.getByLabelText("End")).toHaveDisplayValue("17:00")
})

test("a recall that comes after the approval is refused, and the timesheet shows as locked", async () => {
  const { org, ada, sheet, at } = await worked()
  renderApp({ as: ada, at })
  await press("Submit")
  await see("Submitted")
  await org.manager.post(`/timesheets/${(await sheet()).id}/approve`, { version: 1 })
  await press("Recall")
  await see("Approved by Morgan Manager. These hours are locked.")
  expect(screen.getByRole("button", { name: "Dismiss" })).toBeTruthy()
  expect(screen.queryByText("Recall")).toBeNull()
})

test("someone who has been deactivated can still submit what they worked", async () => {
  const { org, ada, sheet, at } = await worked()
  await org.manager.patch(`/orgs/${org.id}/members/${ada.id}`, { active: false })
  renderApp({ as: ada, at })
  await press("Submit")
  await see("Submitted")
  expect(await sheet()).toMatchObject({ paidMinutes: 480 })
})
