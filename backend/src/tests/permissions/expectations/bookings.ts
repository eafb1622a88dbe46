import {
  type Expectations,
  ANY_MEMBER,
  dueBooking,
  offeredShift,
  onOrg,
  OWNER,
  SIGNED_IN,
} from "../callers"

export const EXPECTATIONS: Expectations = {
  "GET /shifts/:id/mine": [OWNER, offeredShift()],
  "GET /bookings": [SIGNED_IN],
  "GET /orgs/:id/hours-due": [ANY_MEMBER, onOrg()],
  "GET /bookings/:id": [OWNER, dueBooking()],
  "POST /bookings/:id/check-in": [OWNER, dueBooking((s) => ({ at: s.due.shift.startsAt }))],
}
