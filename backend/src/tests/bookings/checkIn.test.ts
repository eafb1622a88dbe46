import { alerts, at, HOURS, items, outcome } from "../shifts/shiftSteps"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()

async function booked() {
  const org = await world.org()
  const [ada] = org.staff
  const { shift, bookingId } = await org.book(ada)
  const checkIn = (time) => ok(ada.post(`/bookings/${bookingId}/check-in`, { at: time }))
  return { org, ada, shift, bookingId, checkIn }
}

test("the earliest device time is kept unchanged, and pay ignores it", async () => {
  const { org, ada, shift, bookingId, checkIn } = await booked()
  world.clock.set(at("20:00"))
  const earliest = "2027-03-02T09:41:07.123Z"
  await Promise.all([at("10:00"), earliest, at("09:50")].map(checkIn))
  expect(await checkIn(at("11:00"))).toMatchObject({ checkInAt: earliest, checkInSynced: true })
  expect(await items(org.manager, `/shifts/${shift.id}/offers`)).toMatchObject([
    { checkInAt: earliest },
  ])
  expect((await ok(ada.post(`/bookings/${bookingId}/timesheet`, HOURS))).paidMinutes).toBe(450)
})

test("it is kept though the shift was cancelled meanwhile, or the phone's clock is ahead", async () => {
  const { org, shift, checkIn } = await booked()
  await ok(org.manager.post(`/shifts/${shift.id}/cancel`, { reason: "Rain" }))
  expect((await checkIn(at("08:55"))).checkInAt).toBe(at("08:55"))
})

test("a later start keeps it, and a move to another day asks for a new one", async () => {
  const { org, ada, shift, checkIn } = await booked()
  world.clock.set(at("08:55"))
  await checkIn(at("08:55"))
  for (const [changes, checkInAt] of [
    [{ start: "12:00" }, at("08:55")],
    [{ date: "2027-03-09" }, null],
  ]) {
    await ok(org.manager.patch(`/shifts/${shift.id}`, changes))
    expect(await items(ada, "/bookings")).toMatchObject([{ checkInAt }])
  }
})

test("a move from morning to night clears it for both sides", async () => {
  const { org, ada, shift, checkIn } = await booked()
  world.clock.set(at("08:55"))
  await checkIn(at("08:55"))
  await ok(org.manager.patch(`/shifts/${shift.id}`, { start: "20:00", end: "23:00" }))
  expect(await items(ada, "/bookings")).toMatchObject([{ checkInAt: null }])
  expect(await items(org.manager, `/shifts/${shift.id}/offers`)).toMatchObject([
    { checkInAt: null },
  ])
})

test("one that arrives after its shift has moved a week is dropped, and its owner told once", async () => {
  const { org, ada, shift, bookingId, checkIn } = await booked()
  world.clock.set(at("09:30"))
  await ok(org.manager.patch(`/shifts/${shift.id}`, { date: "2027-03-09" }))
  const late = () => outcome(ada.post(`/bookings/${bookingId}/check-in`, { at: at("08:55") }))
  expect([await late(), await late()]).toEqual(["409 shift_moved", "409 shift_moved"])
  expect(await items(ada, "/bookings")).toMatchObject([{ checkInAt: null }])
  expect(await alerts(ada, "checkInDropped")).toEqual([expect.stringContaining("Tue 9 Mar")])

  const arrival = at("08:50", "2027-03-09")
  world.clock.set(arrival)
  await checkIn(arrival)
  expect((await checkIn(at("08:55"))).checkInAt).toBe(arrival)
})

test("a slow clock's check-in counts for a moved shift, and keeps the device's time", async () => {
  const { org, ada, shift, bookingId } = await booked()
  await ok(org.manager.patch(`/shifts/${shift.id}`, { start: "10:00" }))
  world.clock.set(at("09:55"))
  const sent = { at: at("09:55", "2027-02-28"), clockErrorSec: -2 * 86_400 }
  expect((await ok(ada.post(`/bookings/${bookingId}/check-in`, sent))).checkInAt).toBe(sent.at)
})

test("managers learn, once, that someone taken off came, and how late they heard of it", async () => {
  const { org, ada, shift, checkIn } = await booked()
  world.clock.set(at("09:30"))
  await ok(org.manager.post(`/shifts/${shift.id}/take-off`, { userId: ada.id }))
  world.clock.set(at("14:55"))
  await checkIn(at("08:55"))
  await checkIn(at("08:55"))
  expect(await alerts(org.manager, "cameAnyway")).toEqual([
    expect.stringMatching(
      /checked in at 08:55 .* no longer booked .* reached the server 6 hours later/,
    ),
  ])
})
