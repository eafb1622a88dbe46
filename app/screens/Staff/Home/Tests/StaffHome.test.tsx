import { press, see } from "@test/app/actions"
import { renderApp } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { screen } from "@testing-library/react-native"

const world = standInWorld()

test("the greeting has the organisation's date, and the next shift opens in one tap", async () => {
  const org = await world.org({ staff: ["Ada Okafor"], timezone: "Pacific/Honolulu" })
  await org.book(org.staff[0], { date: "2027-03-01", notes: "Use the side door" })
  renderApp({ as: org.staff[0] })

  await see("Hello, Ada")
  await see("Sunday 28 February")
  await press(/Tomorrow, 09:00–17:00/)
  expect(await see("Use the side door")).toBeOnTheScreen()
})

test("hours that are due or returned are listed and counted on their tab", async () => {
  const org = await world.org()
  const [ada] = org.staff
  const { bookingId } = await org.book(ada)
  await org.book(ada, { title: "Breakfast", date: "2027-03-03" })
  await world.travel("2027-03-03T18:00:00Z")
  const { body: timesheet } = await ada.post(`/bookings/${bookingId}/timesheet`, {
    start: "2027-03-02T09:00:00Z",
    end: "2027-03-02T17:00:00Z",
    breakMin: 30,
  })
  await org.manager.post(`/timesheets/${timesheet.id}/return`, {
    version: timesheet.version,
    reason: "Wrong end time",
  })
  renderApp({ as: ada })

  await see("Yesterday · Gala dinner")
  await see("1 of 2")
  await screen.findByLabelText("Timesheets, 2 to submit")
  await press(/Correct your returned hours/)
  expect(await see(/Wrong end time/)).toBeOnTheScreen()
})
