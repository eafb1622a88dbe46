import { gone, press, see } from "@test/app/actions"
import { startRuntime } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { act, screen, waitFor } from "@testing-library/react-native"

import { AppText } from "@/components/Common/AppText"
import { signOut } from "@/store/sessionThunks"

import { barTeam, framesOf } from "./chatWorld"

const world = standInWorld()
const THERE = { lat: 51.5, lng: -2.6 }

async function chooseToShare() {
  await press("Attach")
  await press("Location")
  await press("30 minutes", "radio")
  await press("Start sharing")
}

/** Ada is sharing for 30 minutes, over the real socket. */
async function sharing() {
  const team = await barTeam(world)
  const app = await team.openThread({ live: true })
  expect(app.phone.location.current).not.toHaveBeenCalled()
  await chooseToShare()
  await see("Sharing your location until 08:30")
  await waitFor(() => expect(app.phone.location.following).toBe(true))
  const seenByBo = async () =>
    (await team.bo.get(`/conversations/${team.conversationId}/messages`)).body.items[0].liveLocation
  return { ...team, ...app, location: app.phone.location, seenByBo }
}

test("refused permission says so, links to the settings and reads nothing", async () => {
  const { phone } = await (await barTeam(world)).openThread()
  phone.location.ask.mockResolvedValue(false)
  await chooseToShare()
  await see("Location access is off")
  await press("Open settings")
  expect(phone.location.openSettings).toHaveBeenCalled()
  expect(phone.location.current).not.toHaveBeenCalled()
  expect(framesOf(phone, "message.send")).toEqual([])
})

test("a page served over plain HTTP names that as the cause, since no setting will help", async () => {
  const { phone } = await (await barTeam(world)).openThread()
  phone.location.ask.mockResolvedValue(false)
  Object.assign(globalThis, { isSecureContext: false })
  try {
    await chooseToShare()
    expect(await see(/only at an https:/)).toBeOnTheScreen()
  } finally {
    Object.assign(globalThis, { isSecureContext: undefined })
  }
})

test("points get through in the background, and the first fix past the end stops the reading", async () => {
  const { phone, location, seenByBo } = await sharing()
  phone.lifecycle.set(false)
  await location.move(THERE)
  expect(await seenByBo()).toMatchObject(THERE)

  await world.travel((await seenByBo()).expiresAt)
  await location.move({ lat: 0, lng: 0 })
  expect(location.following).toBe(false)
  expect(phone.wire.requests.filter(({ line }) => /^PUT .*location/.test(line))).toHaveLength(1)
})

test("a stop made offline ends the reading at once, and reaches the server later", async () => {
  const { phone, location, seenByBo } = await sharing()
  phone.network.set(false)
  await see("Your location is not updating. Others see an earlier one, until 08:30.")
  await press("Stop sharing")
  await see(/Others may see your last one until the server has been told/)
  expect(screen.queryByText("Live location ended")).toBeNull()
  expect(location.following).toBe(false)
  expect(await seenByBo()).not.toBeNull()
  phone.network.set(true)
  await waitFor(async () => expect(await seenByBo()).toBeNull())
  await see("Live location ended")
  await gone(/Others may see/)
})

test("withdrawing permission ends the share for everyone, and says why", async () => {
  const { location, seenByBo } = await sharing()
  act(() => location.trouble("denied"))
  await see(/^Your live location stopped/)
  await waitFor(async () => expect(await seenByBo()).toBeNull())
})

test("an app that the system restarts for a fix carries on, having saved no position", async () => {
  const { phone, location, kill, seenByBo } = await sharing()
  kill()
  expect(JSON.stringify(phone.storage.keys().map(phone.storage.read))).not.toContain("51.4545")
  phone.lifecycle.set(false)
  startRuntime({ phone })
  await location.move(THERE)
  expect(await seenByBo()).toMatchObject(THERE)
})

test("a phone whose clock is 40 minutes fast shows a share as running, by the server's time", async () => {
  jest.setSystemTime(Date.now() + 40 * 60_000)
  const { location, seenByBo } = await sharing()
  await see("Live location until 08:30")
  await location.move(THERE)
  expect(await seenByBo()).toMatchObject(THERE)
})

test("signing out ends the reading", async () => {
  const { store, location } = await sharing()
  store.dispatch(signOut())
  await waitFor(() => expect(location.following).toBe(false))
})

test("a deactivation ends the reading without waiting for a fix", async () => {
  const { org, ada, location } = await sharing()
  await org.manager.patch(`/orgs/${org.id}/members/${ada.id}`, { active: false })
  await waitFor(() => expect(location.following).toBe(false))
})

test("a removal while the socket is closed ends the reading at the next fix", async () => {
  const { org, ada, conversationId, phone, location } = await sharing()
  phone.lifecycle.set(false)
  await org.manager.patch(`/conversations/${conversationId}`, { remove: [ada.id] })
  await location.move(THERE)
  expect(location.following).toBe(false)
})

test("a device that will not follow ends the share and says so", async () => {
  const { phone } = await (await barTeam(world)).openThread({ live: true })
  phone.location.follow.mockRejectedValue(new Error("Not allowed"))
  await chooseToShare()
  await see(/^Your live location stopped/)
  expect(await see("Live location ended")).toBeOnTheScreen()
})

test("a viewer follows the point, sees its age, opens it in Maps and sees it end", async () => {
  const { bo, conversationId, store, openThread } = await barTeam(world)
  const { phone } = await openThread()
  const [{ message }] = await store(bo, { kind: "location" })
  const liveLocation = {
    ...THERE,
    updatedAt: "2027-03-01T08:00:00Z",
    expiresAt: "2027-03-01T08:15:00Z",
  }
  phone.socket.emit({ type: "message.new", message: { ...message, liveLocation } })
  await see("51.50000, -2.60000")
  expect(screen.queryByLabelText("Map of the shared position")).toBeNull()
  expect(screen.queryByRole("button", { name: "Stop" })).toBeNull()
  await press("Open in Maps")
  expect(decodeURIComponent(phone.links.open.mock.calls[0]![0])).toContain("51.50000, -2.60000")

  phone.location.Map = ({ lat }: { lat: number }) => <AppText>Pin at {lat}</AppText>
  const moved = { ...liveLocation, lat: 52 }
  phone.socket.emit({
    type: "location.update",
    conversationId,
    messageId: message.id,
    liveLocation: moved,
  })
  await see("Pin at 52")
  await world.travel("2027-03-01T08:03:20Z")
  await see("Updated 3 minutes ago")
  await world.travel("2027-03-01T08:15:00Z")
  await see("Live location ended")
  await gone(/52\.00000/)
})
