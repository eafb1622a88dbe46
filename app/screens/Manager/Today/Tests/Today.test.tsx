import { gone, press, see } from "@test/app/actions"
import { renderApp } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { screen } from "@testing-library/react-native"

const world = standInWorld()

test("last night's shift shows its cover and check-ins as they happen, with a tap to call", async () => {
  const org = await world.org({ staff: ["Ada Okafor"] })
  const [ada] = org.staff
  await ada.patch("/me", { phone: "+44 (0)7700 900123" })
  const { bookingId } = await org.book(ada, {
    date: "2027-03-01",
    start: "22:00",
    end: "06:00",
    places: 3,
  })
  await world.travel("2027-03-02T01:00:00Z")
  const { phone } = renderApp({ as: org.manager, live: true })

  await see("Yesterday, 22:00–06:00 next day · Waiter")
  await see("2 open places")
  await see("Not checked in")
  await press("Call Ada Okafor")
  expect(phone.links.open).toHaveBeenCalledWith("tel:+447700900123")

  await ada.post(`/bookings/${bookingId}/check-in`, { at: "2027-03-01T21:58:00Z" })
  await see("Checked in 21:58")
  await see("1/3 filled · 1 checked in")
})

test("what needs the manager is listed, and leads to it", async () => {
  const org = await world.org()
  const [ada] = org.staff
  const { bookingId } = await org.book(ada)
  const { offerId } = await org.offer({ title: "Wedding", date: "2027-03-06", mode: "confirm" })
  await ada.post(`/offers/${await offerId(ada)}/available`, {})
  await org.hire({ name: "New Nia", jobRoles: [] })
  await world.travel("2027-03-02T18:00:00Z")
  await ada.post(`/bookings/${bookingId}/timesheet`, {
    start: "2027-03-02T09:00:00Z",
    end: "2027-03-02T17:00:00Z",
    breakMin: 30,
  })
  renderApp({ as: org.manager })

  await see("Confirm the team for Wedding")
  await see("1 timesheet to review")
  await press("1 newcomer with no job role")
  await see("New Nia")
  expect(screen.queryByText(ada.name)).toBeNull()
})

test("a new organisation is walked towards its first filled shift", async () => {
  const org = await world.org({ staff: 0 })
  renderApp({ as: org.manager, live: true })
  await see("1 of 5 steps done")
  await press("Show the join code")
  await see(org.joinCode)
  await press("Close")
  await press("Back")

  const ada = await org.hire()
  await see("3 of 5 steps done")
  await org.book(ada)
  await gone("Fill your first shift")
})

test("a slow server and an empty day look different, and a retry recovers", async () => {
  const { phone } = renderApp({ as: (await world.org()).manager })
  const mend = phone.wire.fail("timeout", /today/)
  await see(/took too long/)
  expect(screen.queryByText("No shifts today")).toBeNull()

  mend()
  await press("Try again")
  await see("No shifts today")
})
