import {
  type Expectations,
  ANY_MEMBER,
  dueBooking,
  MANAGER,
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
}
