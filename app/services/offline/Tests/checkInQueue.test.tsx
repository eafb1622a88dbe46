import { fakeGateways } from "@test/app/fakeGateways"
import { startRuntime } from "@test/app/renderApp"
import { standInWorld } from "@test/app/world"
import { waitFor } from "@testing-library/react-native"

import { beginSession, endSession } from "@/store/sessionThunks"

import { checkInNow } from "../checkInQueue"
import { readCheckIns } from "../storedCheckIns"
import firstFormat from "./checkIns.v1.json"

const world = standInWorld()
const CHECK_IN = /check-in/

async function arrived() {
  const org = await world.org({ staff: 2 })
  const [ada, bo] = org.staff
  const { bookingId } = await org.book(ada)
  await world.travel("2027-03-02T08:55:00Z")
  const phone = fakeGateways()
  const waiting = () => readCheckIns(phone.storage, ada.id)
  const onServer = async () => (await ada.get(`/bookings/${bookingId}`)).body.checkInAt
  const expectSynced = async (at) => {
    await waitFor(() => expect(waiting()).toEqual([]))
    expect(await onServer()).toBe(at)
  }
  /** Checks in with no connection, and returns the running app and the time that it stored. */
  const checkInOffline = (as = ada) => {
    phone.network.set(false)
    const app = startRuntime({ as, phone })
    app.store.dispatch(checkInNow(bookingId))
    return { ...app, at: waiting()[0].at }
  }
  return { ada, bo, bookingId, phone, waiting, onServer, expectSynced, checkInOffline }
}

test("a check-in survives a killed app, and keeps its time", async () => {
  const { phone, expectSynced, checkInOffline } = await arrived()
  const { stop, at } = checkInOffline()
  stop()
  await world.travel("2027-03-02T15:00:00Z")
  phone.network.set(true)
  startRuntime({ phone })
  expect(at).toMatch(/^2027-03-02T08:55/)
  await expectSynced(at)
})

test("it outlives a sign-out, is never sent as the next user, and goes when its owner returns", async () => {
  const { ada, bo, phone, waiting, expectSynced, checkInOffline } = await arrived()
  const { store, at } = checkInOffline()
  store.dispatch(endSession(null))
  store.dispatch(beginSession({ token: bo.token, userId: bo.id }))
  phone.network.set(true)
  await waitFor(() => expect(store.getState().connection.offline).toBe(false))
  expect(store.getState().checkIns).toEqual({})
  expect(JSON.stringify(phone.wire.requests)).not.toMatch(CHECK_IN)
  expect(waiting()).toHaveLength(1)

  store.dispatch(endSession(null))
  store.dispatch(beginSession({ token: ada.token, userId: ada.id }))
  await expectSynced(at)
})

test("it waits out an expired token", async () => {
  const { ada, phone, onServer, expectSynced, checkInOffline } = await arrived()
  const expiring = await world.device(ada)
  const { store, at } = checkInOffline(expiring)
  await expiring.post("/auth/sign-out", {})
  phone.network.set(true)
  await waitFor(() => expect(store.getState().session.userId).toBeNull())
  expect(await onServer()).toBeNull()

  store.dispatch(beginSession({ token: ada.token, userId: ada.id }))
  await expectSynced(at)
})

test.each(["server", "timeout", "portal", "lostReply"])(
  "it is kept through a %s failure",
  async (fault) => {
    const { ada, bookingId, phone, waiting, expectSynced } = await arrived()
    const mend = phone.wire.fail(fault, CHECK_IN)
    const { store, stop } = startRuntime({ as: ada, phone })
    store.dispatch(checkInNow(bookingId))
    await waitFor(() => expect(JSON.stringify(phone.wire.requests)).toMatch(CHECK_IN))
    await ada.get("/me")
    const [{ at }] = waiting()
    stop()
    mend()
    startRuntime({ phone })
    await expectSynced(at)
  },
)

test("the earliest time wins, on the device and against another", async () => {
  const { ada, bookingId, phone, expectSynced, checkInOffline } = await arrived()
  const { store, at } = checkInOffline()
  await world.travel("2027-03-02T09:30:00Z")
  store.dispatch(checkInNow(bookingId))
  await ada.post(`/bookings/${bookingId}/check-in`, { at: "2027-03-02T09:10:00Z" })
  phone.network.set(true)
  await expectSynced(at)
})

test("a full disk is reported, and does not show as done", async () => {
  const { ada, bookingId, phone } = await arrived()
  const { store } = startRuntime({ as: ada, phone })
  jest.spyOn(phone.storage, "write").mockImplementationOnce(() => {
    throw new Error("No space left")
  })
  store.dispatch(checkInNow(bookingId))
  expect(store.getState().checkIns[bookingId]).toMatchObject({
    state: "refused",
    message: expect.stringContaining("no room"),
  })
})

test("the first stored format is still sent, and a newer one is left untouched", async () => {
  const { ada, bookingId, phone, expectSynced } = await arrived()
  for (const [key, value] of Object.entries(firstFormat)) {
    phone.storage.write(key.replace("USER", ada.id).replace("BOOKING", bookingId), value)
  }
  const newer = `checkIn.${ada.id}.another`
  phone.storage.write(newer, { version: 2 })
  startRuntime({ as: ada, phone })
  await expectSynced("2027-03-02T08:55:12.345Z")
  expect(phone.storage.read(newer)).toEqual({ version: 2 })
})
