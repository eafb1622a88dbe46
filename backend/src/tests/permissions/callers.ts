import type { Scene } from "./scene"

/** The order of the statuses in every row below. */
export const CALLERS = [
  "nobody",
  "an outsider",
  "another organisation's manager",
  "a deactivated member",
  "a colleague",
  "the owner",
  "a manager",
  "the owner, once deactivated",
] as const

// Written out by hand, not read from the permission table, so that a slip there shows here.
export const ANYONE = [200, 200, 200, 200, 200, 200, 200, 200]
export const SIGNED_IN = [401, 200, 200, 200, 200, 200, 200, 200]
export const ANY_MEMBER = [401, 404, 404, 200, 200, 200, 200, 200]
export const ACTIVE_MEMBER = [401, 404, 404, 403, 200, 200, 200, 403]
export const MANAGER = [401, 404, 404, 403, 403, 403, 200, 403]
export const OWNER = [401, 404, 404, 404, 404, 200, 404, 200]
export const OWNER_OR_MANAGER = [401, 404, 404, 404, 404, 200, 200, 200]
export const ACTIVE_OWNER = [401, 404, 404, 403, 404, 200, 404, 403]
// An emailed code, or the proof that one earns, opens these. A token alone does not.
export const NEEDS_CODE = [422, 422, 422, 422, 422, 422, 422, 422]
export const NEEDS_PROOF = [409, 409, 409, 409, 409, 409, 409, 409]
export const SIGNED_IN_WITH_CODE = [401, ...NEEDS_CODE.slice(1)]
export const SIGNED_IN_WITH_PROOF = [401, ...NEEDS_PROOF.slice(1)]

interface Request {
  params?: Record<string, string>
  query?: string
  body?: unknown
}
export type Expectation = [statuses: number[], request?: (scene: Scene) => Request]

let addresses = 0
export const anAddress = () => ({ email: `caller-${++addresses}@example.com` })
export const withBody = (body) => () => ({ body: typeof body === "function" ? body() : body })
export const on = (id) => (body?) => (scene) => ({
  params: { id: id(scene) },
  body: typeof body === "function" ? body(scene) : body,
})
export const onOrg = on((scene) => scene.orgId)
export const offeredShift = on((scene) => scene.open.shift.id)
export const openOffer = on((scene) => scene.open.offerId(scene.owner))
export const dueBooking = on((scene) => scene.due.bookingId)
export const onTimesheet = on((scene) => scene.sheet.id)
export const onChat = on((scene) => scene.chat.id)
export const march = (scene) => ({ ...onOrg()(scene), query: "from=2027-03-01&to=2027-03-31" })
export const member = (body?) => (scene) => ({
  params: { id: scene.orgId, userId: scene.owner.id },
  body,
})
export const share = (body?) => (scene) => ({
  params: { id: scene.chat.id, messageId: scene.share.id },
  body,
})
export const guess = { code: "000000", proof: "forged" }

/** By route, as in "GET /me". */
export type Expectations = Record<string, Expectation>
