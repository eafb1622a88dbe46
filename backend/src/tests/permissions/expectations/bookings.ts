import {
  type Expectations,
  ANY_MEMBER,
  dueBooking,
  MANAGER,
  offeredShift,
  on,
  onOrg,
  OWNER,
  SIGNED_IN,
} from "../callers"

export const EXPECTATIONS: Expectations = {
  "GET /shifts/:id/mine": [OWNER, offeredShift()],
  "POST /shifts/:id/bookings": [
    MANAGER,
    on((s) => s.booked.shift.id)((s) => ({ userId: s.owner.id })),
  ],
  "GET /bookings": [SIGNED_IN],
  "GET /orgs/:id/hours-due": [ANY_MEMBER, onOrg()],
  "GET /bookings/:id": [OWNER, dueBooking()],
  "POST /bookings/:id/check-in": [OWNER, dueBooking((s) => ({ at: s.due.shift.startsAt }))],
  "POST /bookings/:id/seen": [OWNER, dueBooking((s) => ({ unseenSince: s.due.shift.startsAt }))],
  "PUT /bookings/:id/cannot-attend": [OWNER, on((s) => s.running.bookingId)({ reason: "Flu" })],
  "DELETE /bookings/:id/cannot-attend": [OWNER, on((s) => s.running.bookingId)()],
}
