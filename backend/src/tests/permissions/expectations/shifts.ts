import { type Expectations, MANAGER, offeredShift, on, onOrg, OWNER_OR_MANAGER } from "../callers"

export const EXPECTATIONS: Expectations = {
  "POST /orgs/:id/shifts": [MANAGER, onOrg((s) => s.open.shift)],
  "GET /orgs/:id/shifts": [MANAGER, onOrg()],
  "GET /orgs/:id/shifts/suggestions": [MANAGER, onOrg()],
  "POST /orgs/:id/shifts/copy": [MANAGER, onOrg((s) => ({ shiftIds: [s.open.shift.id], days: 7 }))],
  "POST /orgs/:id/shifts/send": [MANAGER, onOrg((s) => ({ shiftIds: [s.unrated.id] }))],
  "POST /orgs/:id/shifts/delete": [MANAGER, onOrg((s) => ({ shiftIds: [s.unrated.id] }))],
  "GET /shifts/:id": [OWNER_OR_MANAGER, offeredShift()],
  "PATCH /shifts/:id": [MANAGER, offeredShift({ payRate: 9900 })],
  "POST /shifts/:id/cancel": [MANAGER, offeredShift({ reason: "Rain" })],
  "POST /shifts/:id/confirm": [
    MANAGER,
    on((s) => s.toConfirm.shift.id)((s) => ({ userIds: [s.owner.id] })),
  ],
  "POST /shifts/:id/take-off": [
    MANAGER,
    on((s) => s.booked.shift.id)((s) => ({ userId: s.owner.id })),
  ],
}
