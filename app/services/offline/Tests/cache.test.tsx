import { gone, press, see } from "@test/app/actions"
import { renderApp, startRuntime } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { act, screen, waitFor } from "@testing-library/react-native"

import { appVersion } from "@/config/version"
import { checkInNow } from "@/services/offline/checkInQueue"
import { draftChanged } from "@/store/draftsSlice"
import { threadActions } from "@/store/threadsSlice"

jest.mock("@/config/version", () => ({ appVersion: jest.fn(() => "1.0.0") }))

const world = standInWorld()

test("a restart shows the saved lists before the server has answered anything", async () => {
  const org = await world.org()
  await org.book(org.staff[0], { date: "2027-03-01" })
  const { phone, kill } = renderApp({ as: org.manager })
  await see("Gala dinner")
  kill()

  const release = phone.wire.hold()
  renderApp({ phone })
  expect(await see("Gala dinner")).toBeOnTheScreen()
  release()
})

test("another release drops the saved replies, and keeps what is the user's own", async () => {
  const org = await world.org()
  const { phone, store, kill } = renderApp({ as: org.staff[0] })
  await see("No offers right now")
  act(() => {
    phone.network.set(false)
    store.dispatch(checkInNow("booking"))
    store.dispatch(draftChanged({ conversationId: "chat", text: "Running late" }))
    store.dispatch(threadActions.threadOpened({ conversationId: "chat" }))
    store.dispatch(threadActions.latestFetched({ conversationId: "chat", messages: [] }))
  })
  kill()
  const sameRelease = startRuntime({ phone })
  expect(sameRelease.store.getState().threads).toHaveProperty("chat")
  sameRelease.stop()

  jest.mocked(appVersion).mockReturnValue("1.1.0")
  const updated = startRuntime({ phone }).store
  const { api, threads, workspace, session, checkIns } = updated.getState()
  expect([api.queries, threads, workspace.me]).toEqual([{}, {}, null])
  expect([session.token, workspace.orgId]).toEqual([org.staff[0].token, org.id])
  expect(checkIns.booking?.state).toBe("waiting")
  expect(updated.getState().drafts.chat?.text).toBe("Running late")
})

test("offline, a list that was invalidated out of sight still opens, and catches up later", async () => {
  const org = await world.org({ staff: ["Ada Okafor"] })
  const { phone } = renderApp({ as: org.manager, at: "/team" })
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

  await org.hire({ name: "Bo Lund" })
  act(() => phone.network.set(true))
  await see("Bo Lund")
  expect(screen.queryByText("Offline")).toBeNull()
})

test("offline with nothing saved says so, and is not taken for an empty list", async () => {
  const { phone } = renderApp({ as: (await world.org()).manager })
  await see("No shifts today")
  act(() => phone.network.set(false))
  await press(/^Alerts/)
  await see("No connection")
  expect(screen.queryByText("No alerts yet")).toBeNull()
})

test("a full disk does not stop the app", async () => {
  const { phone } = renderApp({ as: (await world.org()).manager })
  phone.storage.write = () => {
    throw new Error("The disk is full")
  }
  expect(await see("No shifts today")).toBeOnTheScreen()
})

test("signing out leaves nothing of the team in memory or on the disk", async () => {
  const org = await world.org()
  const { phone, store } = renderApp({ as: org.manager, at: "/profile" })
  const onDisk = () => JSON.stringify(phone.storage.keys().map(phone.storage.read))
  await waitFor(() => expect(onDisk()).toContain("managerHome"))
  await press("Sign out")
  await waitFor(() => expect(onDisk()).not.toMatch(/managerHome|Harbour/))
  expect(JSON.stringify(store.getState())).not.toContain(org.id)
})
