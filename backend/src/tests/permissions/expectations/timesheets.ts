import {
  type Expectations,
  ANY_MEMBER,
  dueBooking,
  MANAGER,
  on,
  onOrg,
  onTimesheet,
  OWNER,
  OWNER_OR_MANAGER,
} from "../callers"
import { hoursOf } from "../scene"

export const EXPECTATIONS: Expectations = {
  "POST /bookings/:id/timesheet": [OWNER, dueBooking((s) => hoursOf(s.due))],
  "GET /orgs/:id/timesheets": [ANY_MEMBER, onOrg()],
  "GET /timesheets/:id": [OWNER_OR_MANAGER, onTimesheet()],
  "POST /timesheets/:id/recall": [OWNER, onTimesheet()],
  "POST /timesheets/:id/approve": [MANAGER, onTimesheet({ version: 1 })],
  "POST /timesheets/:id/return": [MANAGER, onTimesheet({ version: 1, reason: "Wrong end time" })],
  "POST /orgs/:id/timesheets/approve": [
    MANAGER,
    onOrg((s) => ({ sheets: [{ id: s.sheet.id, version: 1 }] })),
  ],
  // The timesheet is not approved, which a manager alone is told.
  "POST /timesheets/:id/corrections": [
    MANAGER.map((status) => (status === 200 ? 409 : status)),
    onTimesheet({ breakMin: 45, reason: "Longer lunch" }),
  ],
  "GET /shifts/:id/timesheets": [MANAGER, on((s) => s.sheet.shiftId)()],
  "GET /orgs/:id/missing-hours": [MANAGER, onOrg()],
  "GET /orgs/:id/did-not-work": [MANAGER, onOrg()],
  "GET /bookings/:id/hours": [MANAGER, dueBooking()],
  "POST /bookings/:id/remind": [MANAGER, dueBooking()],
  "POST /bookings/:id/enter-hours": [MANAGER, dueBooking((s) => hoursOf(s.due))],
  "POST /bookings/:id/did-not-work": [MANAGER, dueBooking()],
  "DELETE /bookings/:id/did-not-work": [MANAGER, dueBooking()],
  "GET /orgs/:id/my-pay": [ANY_MEMBER, (s) => ({ ...onOrg()(s), query: "year=2027" })],
}
