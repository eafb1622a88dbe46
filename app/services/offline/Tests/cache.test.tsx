import { gone, press, see } from "@test/app/actions"
import { renderApp } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { act, screen, waitFor } from "@testing-library/react-native"

const world = standInWorld()

test("a restart shows the saved lists before the server has answered anything", async () => {
  const firm = await world.firm()
  await firm.book(firm.staff[0], { date: "2027-03-01" })
  const { phone, kill } = renderApp({ as: firm.manager })
  await see("Gala dinner")
  kill()

  const release = phone.wire.hold()
  renderApp({ phone })
  expect(await see("Gala dinner")).toBeOnTheScreen()
  release()
})

test("offline, a list that was invalidated out of sight still opens, and catches up later", async () => {
  const firm = await world.firm({ staff: ["Ada Okafor"] })
  const { phone } = renderApp({ as: firm.manager, at: "/team" })
  await see("Ada Okafor")
  await press("Back")
  await gone("Ada Okafor")
  const reads = () => phone.wire.requests.filter(({ line }) => line.endsWith("home/manager")).length
  const before = reads()
  phone.socket.emit({ type: "data.changed", topics: ["members"] })
  await waitFor(() => expect(reads()).toBeGreaterThan(before))

  act(() => phone.network.set(false))
  await press("Team")
  await see("Offline")
  await see("Ada Okafor")

  await firm.hire({ name: "Bo Lund" })
  act(() => phone.network.set(true))
  await see("Bo Lund")
  expect(screen.queryByText("Offline")).toBeNull()
})

test("offline with nothing saved says so, and is not taken for an empty list", async () => {
  const { phone } = renderApp({ as: (await world.firm()).manager })
  await see("No jobs today")
  act(() => phone.network.set(false))
  await press(/^Alerts/)
  await see("No connection")
  expect(screen.queryByText("No alerts yet")).toBeNull()
})

test("a full disk does not stop the app", async () => {
  const { phone } = renderApp({ as: (await world.firm()).manager })
  phone.storage.write = () => {
    throw new Error("The disk is full")
  }
  expect(await see("No jobs today")).toBeOnTheScreen()
})

test("signing out leaves nothing of the team in memory or on the disk", async () => {
  const firm = await world.firm()
  const { phone, store } = renderApp({ as: firm.manager, at: "/profile" })
  const onDisk = () => JSON.stringify(phone.storage.keys().map(phone.storage.read))
  await waitFor(() => expect(onDisk()).toContain("managerHome"))
  await press("Sign out")
  await waitFor(() => expect(onDisk()).not.toMatch(/managerHome|Harbour/))
  expect(JSON.stringify(store.getState())).not.toContain(firm.id)
})
