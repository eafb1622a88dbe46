import {
  type Expectations,
  ACTIVE_OWNER,
  ANY_MEMBER,
  MANAGER,
  offeredShift,
  on,
  onOrg,
  openOffer,
  SIGNED_IN,
} from "../callers"

export const EXPECTATIONS: Expectations = {
  "GET /shifts/:id/candidates": [MANAGER, on((s) => s.clashing.shift.id)()],
  "GET /shifts/:id/offers": [MANAGER, on((s) => s.clashing.shift.id)()],
  "POST /shifts/:id/offers": [MANAGER, offeredShift()],
  "GET /orgs/:id/offers": [ANY_MEMBER, onOrg()],
  "GET /offers": [SIGNED_IN],
  "POST /offers/:id/accept": [ACTIVE_OWNER, openOffer()],
  "POST /offers/:id/decline": [ACTIVE_OWNER, openOffer()],
  "POST /offers/:id/available": [ACTIVE_OWNER, on((s) => s.toConfirm.offerId(s.owner))()],
}
