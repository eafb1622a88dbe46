import { press, see } from "@test/app/actions"
import type { Phone } from "@test/app/fakeGateways"
import { LOCAL_PUSH_TOKEN } from "@test/app/localPush"
import { renderApp, startRuntime } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { act, screen, waitFor } from "@testing-library/react-native"

import { api } from "@/services/api/api"
import { offersApi } from "@/services/api/offersApi"

const world = standInWorld()

test("the device's push token reaches the server", async () => {
  const [ada] = (await world.org()).staff
  renderApp({ as: ada })
  await waitFor(async () =>
    expect((await ada.get("/me")).body.user.pushTokens).toEqual([LOCAL_PUSH_TOKEN]),
  )
})

test("an alert is displayed unless the switch is off, and a tap on it opens the shift", async () => {
  const org = await world.org()
  const [ada] = org.staff
  await org.offer({ notes: "Use the side door" })
  const [notification] = (await ada.get("/notifications")).body.items
  const { phone, store } = renderApp({ as: ada, at: "/profile" })
  await see("Notifications")

  phone.socket.emit({ type: "notification.new", notification })
  await press("Notifications", "switch")
  await waitFor(() => expect(store.getState().workspace.me?.user.notificationsOn).toBe(false))
  phone.socket.emit({ type: "notification.new", notification })
  expect(phone.push.shown).toEqual([notification])

  act(() => phone.push.open(notification))
  await see("Use the side door")
})

/** How often topics are read again in the minute after `happen`. */
function readsInAMinute(happen: (phone: Phone) => void) {
  jest.useFakeTimers()
  const { phone, stop } = startRuntime()
  const { match } = api.util.invalidateTags
  const invalidate = Object.assign(jest.spyOn(api.util, "invalidateTags"), { match })
  phone.socket.isReady = () => true
  happen(phone)
  jest.advanceTimersByTime(60_000)
  const reads = [...invalidate.mock.calls]
  invalidate.mockRestore()
  stop()
  jest.useRealTimers()
  return reads.length
}

test("a burst of displayed alerts is read together, and not at all if the socket brought them", () => {
  const burst = ({ push }: Phone) => Array.from({ length: 200 }, () => push.receive({} as never))
  const burstWithoutSocket = (phone: Phone) => {
    phone.socket.isReady = () => false
    burst(phone)
    phone.socket.isReady = () => true
  }
  expect(readsInAMinute(burstWithoutSocket)).toBe(2)
  expect(readsInAMinute(burst)).toBe(0)
})

test("a blocked socket is made up for by a slow poll, in the foreground only", () => {
  const block = ({ socket }: Phone) => (socket.isReady = () => false)
  expect(readsInAMinute(() => {})).toBe(0)
  expect(readsInAMinute(block)).toBe(2)
  expect(readsInAMinute((phone) => [block(phone), phone.lifecycle.set(false)])).toBe(0)
})

test("a read that the server failed is made again by the same poll, until it succeeds", async () => {
  const intervals = jest.spyOn(globalThis, "setInterval")
  const { phone, store } = startRuntime({ as: await world.person() })
  const polls = intervals.mock.calls.filter(([, ms]) => ms === 30_000)
  intervals.mockRestore()
  await waitFor(() => expect(phone.socket.isReady()).toBe(true))
  const { offerPages } = offersApi.endpoints
  const mend = phone.wire.fail("server")
  await store.dispatch(offerPages.initiate({}))
  await waitFor(() => expect(Object.keys(store.getState().api.subscriptions)).not.toEqual([]))
  mend()
  polls.forEach(([poll]) => poll())
  await waitFor(() => expect(offerPages.select({})(store.getState()).isSuccess).toBe(true))
})

test("the socket closes in the background, and what changed meanwhile shows on return", async () => {
  const org = await world.org()
  const { phone } = renderApp({ as: org.staff[0] })
  await see("No offers right now")
  act(() => phone.lifecycle.set(false))
  expect(phone.socket.token).toBeNull()

  await org.offer()
  act(() => phone.lifecycle.set(true))
  expect(await screen.findByLabelText("Offers, 1 to answer")).toBeOnTheScreen()
})

test("a session that is ended elsewhere signs the open app out", async () => {
  const [ada] = (await world.org()).staff
  const { store } = renderApp({ as: ada, live: true })
  await see("No offers right now")
  await ada.post("/auth/sign-out")
  await waitFor(() => expect(store.getState().session.endedBecause).toEqual(expect.any(String)))
})
