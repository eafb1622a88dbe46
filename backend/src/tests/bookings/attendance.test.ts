import { alerts, at, items, outcome } from "../shifts/shiftSteps"
import { ok } from "../support/http"
import { sharedWorld } from "../support/suite"

const world = sharedWorld()

async function booked() {
  const org = await world.org({ staff: ["Ada"] })
  const [ada] = org.staff
  const { shift, bookingId } = await org.book(ada)
  return { org, ada, shift, bookingId, path: `/bookings/${bookingId}/cannot-attend` }
}

test("inside 24 hours the managers are told why, once, and the booking stands", async () => {
  const { org, ada, shift, path } = await booked()
  expect(await outcome(ada.put(path, { reason: "Flu" }))).toBe("409 can_decline")
  world.clock.set(at("07:00"))
  expect(await outcome(ada.put(path, { reason: " " }))).toBe("422 invalid")
  await ok(ada.put(path, { reason: "Flu" }))
  expect(await ok(ada.put(path, { reason: "Flu" }))).toMatchObject({
    cannotAttendReason: "Flu",
    cancelledAt: null,
  })
  expect(await alerts(org.manager, "cannotAttend")).toEqual([
    expect.stringMatching(/^Ada can't make Gala dinner.*Flu/),
  ])
  expect(await ok(org.manager.get(`/shifts/${shift.id}`))).toMatchObject({ status: "filled" })
})

test("it can be taken back until a manager releases them", async () => {
  const { org, ada, shift, path } = await booked()
  world.clock.set(at("07:00"))
  await ok(ada.put(path, { reason: "Flu" }))
  await ok(ada.delete(path))
  expect((await ok(ada.delete(path))).cannotAttendReason).toBeNull()
  expect(await alerts(org.manager, "canAttend")).toHaveLength(1)

  await ok(ada.put(path, { reason: "Worse" }))
  await ok(org.manager.post(`/shifts/${shift.id}/take-off`, { userId: ada.id }))
  expect(await outcome(ada.delete(path))).toBe("409 booking_cancelled")
})

test("checking in takes it back", async () => {
  const { ada, bookingId, path } = await booked()
  world.clock.set(at("08:00"))
  await ok(ada.put(path, { reason: "No bus" }))
  await ok(ada.post(`/bookings/${bookingId}/check-in`, { at: at("08:00") }))
  expect(await items(ada, "/bookings")).toMatchObject([{ cannotAttendReason: null }])
  expect(await outcome(ada.put(path, { reason: "No bus" }))).toBe("409 checked_in")
})

test("seeing one move does not count as seeing the next", async () => {
  const { org, ada, shift, bookingId } = await booked()
  const move = async (start) => {
    world.clock.advance(60_000)
    await ok(org.manager.patch(`/shifts/${shift.id}`, { start }))
    return (await ok(ada.get(`/bookings/${bookingId}`))).unseenSince
  }
  const see = async (unseenSince) =>
    (await ok(ada.post(`/bookings/${bookingId}/seen`, { unseenSince }))).unseenSince
  const [first, second] = [await move("10:00"), await move("11:00")]
  expect([await see(first), await see(second)]).toEqual([second, null])
})
