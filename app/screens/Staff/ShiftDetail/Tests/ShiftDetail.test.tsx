import { Platform } from "react-native"
import { gone, openTab, press, see } from "@test/app/actions"
import { renderApp } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { screen, waitFor } from "@testing-library/react-native"

const world = standInWorld()

async function booked(fields = {}) {
  const org = await world.org()
  const [ada] = org.staff
  const { shift } = await org.book(ada, fields)
  return { org, ada, shift, at: `/shift/${shift.id}` }
}

test("Open in Maps hands the whole address to the phone's maps app", async () => {
  const { ada, at } = await booked({ address: "B&B (rear), 1 Quay St #2" })
  const { phone } = renderApp({ as: ada, at })
  await press("Open in Maps")
  const maps = Platform.OS === "ios" ? "https://maps.apple.com/" : "geo:0,0"
  expect(phone.links.open).toHaveBeenCalledWith(
    `${maps}?q=B%26B%20%28rear%29%2C%201%20Quay%20St%20%232`,
  )
})

test("a booked shift is given up after a question, and can be taken again", async () => {
  const { ada, at } = await booked()
  renderApp({ as: ada, at })
  await press("Decline shift")
  await press("Give up my place")
  await see("You gave up your place on Gala dinner, Tue 2 Mar")
  await see("Declined")
  await press(/^Accept/)
  expect(await screen.findByRole("button", { name: "Decline shift" })).toBeTruthy()
})

test("an open screen follows the clock: decline, then check in, then submit", async () => {
  const { ada, at } = await booked()
  renderApp({ as: ada, at })
  await see("Decline shift")
  await see("Check-in opens 4 h before the start.")
  expect(screen.queryByText("Check in")).toBeNull()

  await world.travel("2027-03-01T09:00:00Z")
  await see("I can't make it")
  await gone("Decline shift")

  await world.travel("2027-03-02T08:55:00Z")
  await press("Check in")
  await see("Checked in at 08:55")
  await see("Your manager can see it.")
  expect(screen.queryByText("Submit timesheet")).toBeNull()

  await world.travel("2027-03-02T17:00:00Z")
  await see("Submit timesheet")
})

test("days later and offline, a booked shift that was never opened has its detail and check-in", async () => {
  const { ada } = await booked({ date: "2027-04-02", notes: "Side door" })
  const { phone, store, kill } = renderApp({ as: ada })
  await waitFor(() => expect(JSON.stringify(store.getState().api.queries)).toContain("Side door"))
  kill()
  phone.network.set(false)
  await world.travel("2027-04-02T07:45:00Z")

  const offline = renderApp({ phone })
  await openTab("Rota")
  await screen.findByLabelText("Friday 2 April 2027, today, 1 shift")
  await press(/Gala dinner/)
  await see("Side door")
  await press("Check in")
  offline.kill()

  renderApp({ phone })
  await press(/Gala dinner/)
  await see("Checked in at 08:45")
  await see(/Saved on this device/)
})

test("someone who was taken off is told so, and has nothing to tap", async () => {
  const { org, ada, shift, at } = await booked()
  await org.manager.post(`/shifts/${shift.id}/take-off`, { userId: ada.id })
  renderApp({ as: ada, at })
  await see("A manager took you off this shift.")
  expect(screen.queryByRole("button", { name: /Accept|Decline|Check in/ })).toBeNull()
})
