import { gone, openTab, press, see } from "@test/app/actions"
import { renderApp } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { act, screen, waitFor } from "@testing-library/react-native"

const world = standInWorld()

async function offered(fields = {}) {
  const org = await world.org({ staff: 2 })
  const [ada, bo] = org.staff
  const { shift, offerId } = await org.offer(fields)
  const status = async () => (await ada.get(`/shifts/${shift.id}/mine`)).body.offer.status
  return { org, ada, bo, shift, offerId, status }
}

test("one tap accepts an offer, and it is in the rota", async () => {
  const { ada, status } = await offered({ places: 2 })
  renderApp({ as: ada })
  for (const text of ["Tue 2 Mar, 09:00–17:00", "Waiter · 2 places left", "£12.50/h"])
    await see(text)
  await press(/^Accept/)
  await see("No offers right now")
  expect(await status()).toBe("accepted")
  await openTab("Rota")
  expect(await screen.findByLabelText("Tuesday 2 March 2027, 1 shift")).toBeTruthy()
})

test("a refusal stays after its card has gone", async () => {
  const { ada, bo, offerId } = await offered()
  renderApp({ as: ada })
  await see("Gala dinner")
  await bo.post(`/offers/${await offerId(bo)}/accept`, {})
  await press(/^Accept/)
  await see("No offers right now")
  await see("This shift has just filled")
  await press("Dismiss")
  await gone("This shift has just filled")
})

test("a card whose pay has changed is refused, and then shows the new pay", async () => {
  const { org, ada, shift, status } = await offered()
  renderApp({ as: ada })
  await see("£12.50/h")
  await org.manager.patch(`/shifts/${shift.id}`, { payRate: 1100 })
  await press(/^Accept/)
  await see("£11.00/h")
  await see(/changed/)
  expect(await status()).toBe("pending")
})

test("a mis-tapped Decline can be answered again", async () => {
  const { ada, status } = await offered({ mode: "confirm" })
  renderApp({ as: ada })
  await press(/^Decline/)
  await see("Changed your mind?")
  await press(/^Available/)
  await see("Your manager will pick the team")
  expect(await status()).toBe("available")
})

test("an accept that times out can be tried again", async () => {
  const { ada, shift } = await offered({ places: 2 })
  const { phone } = renderApp({ as: ada })
  const mend = phone.wire.fail("timeout", /accept/)
  await press(/^Accept/)
  await see(/took too long/)
  mend()
  await press("Try again")
  await see("No offers right now")
  expect(await world.db.booking.count({ where: { shiftId: shift.id } })).toBe(1)
})

test("offline, offers stay on show and cannot be answered", async () => {
  const { ada } = await offered()
  const { phone } = renderApp({ as: ada })
  await see("Gala dinner")
  act(() => phone.network.set(false))
  // A reply that was already on its way counts as a connection for a moment.
  await waitFor(() => {
    expect(screen.getByText("You need a connection to answer offers.")).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: /^Accept/ })).toBeDisabled()
  })
})
