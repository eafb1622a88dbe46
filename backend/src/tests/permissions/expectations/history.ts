import { type Expectations, offeredShift, on, OWNER_OR_MANAGER } from "../callers"

export const EXPECTATIONS: Expectations = {
  "GET /shifts/:id/history": [OWNER_OR_MANAGER, offeredShift()],
  "GET /timesheets/:id/history": [OWNER_OR_MANAGER, on((s) => s.sheet.id)()],
  "GET /orgs/:id/members/:userId/history": [
    OWNER_OR_MANAGER,
    (s) => ({ params: { id: s.orgId, userId: s.owner.id } }),
  ],
}
