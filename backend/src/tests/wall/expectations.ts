import { fileForm, hoursOf, type Scene } from "./scene"

/** The order of the statuses in every row below. */
export const CALLERS = [
  "nobody",
  "an outsider",
  "another firm's manager",
  "a deactivated member",
  "a colleague",
  "the owner",
  "a manager",
  "the owner, once deactivated",
] as const

// Written out by hand, not read from the permission table, so that a slip there shows here.
const ANYONE = [200, 200, 200, 200, 200, 200, 200, 200]
const SIGNED_IN = [401, 200, 200, 200, 200, 200, 200, 200]
const ANY_MEMBER = [401, 404, 404, 200, 200, 200, 200, 200]
const ACTIVE_MEMBER = [401, 404, 404, 403, 200, 200, 200, 403]
const MANAGER = [401, 404, 404, 403, 403, 403, 200, 403]
const OWNER = [401, 404, 404, 404, 404, 200, 404, 200]
const OWNER_OR_MANAGER = [401, 404, 404, 404, 404, 200, 200, 200]
const ACTIVE_OWNER = [401, 404, 404, 403, 404, 200, 404, 403]
// An emailed code, or the proof that one earns, opens these. A token alone does not.
const NEEDS_CODE = [422, 422, 422, 422, 422, 422, 422, 422]
const NEEDS_PROOF = [409, 409, 409, 409, 409, 409, 409, 409]
const SIGNED_IN_WITH_CODE = [401, ...NEEDS_CODE.slice(1)]
const SIGNED_IN_WITH_PROOF = [401, ...NEEDS_PROOF.slice(1)]

interface Request {
  params?: Record<string, string>
  query?: string
  body?: unknown
}
type Expectation = [statuses: number[], request?: (scene: Scene) => Request]

let addresses = 0
const anAddress = () => ({ email: `wall-${++addresses}@example.com` })
const withBody = (body) => () => ({ body: typeof body === "function" ? body() : body })
const on = (id) => (body?) => (scene) => ({
  params: { id: id(scene) },
  body: typeof body === "function" ? body(scene) : body,
})
const org = on((scene) => scene.orgId)
const offeredShift = on((scene) => scene.open.shift.id)
const openOffer = on((scene) => scene.open.offerId(scene.owner))
const dueBooking = on((scene) => scene.due.bookingId)
const sheet = on((scene) => scene.sheet.id)
const chat = on((scene) => scene.chat.id)
const march = (scene) => ({ ...org()(scene), query: "from=2027-03-01&to=2027-03-31" })
const member = (body?) => (scene) => ({ params: { id: scene.orgId, userId: scene.owner.id }, body })
const share = (body?) => (scene) => ({
  params: { id: scene.chat.id, messageId: scene.share.id },
  body,
})
const guess = { code: "000000", proof: "forged" }

export const EXPECTATIONS: Record<string, Expectation> = {
  "GET /health": [ANYONE],
  "POST /auth/code": [ANYONE, withBody(anAddress)],
  "POST /auth/verify": [NEEDS_CODE, (s) => ({ body: { ...guess, email: s.owner.email } })],
  "POST /auth/revoke": [ANYONE, withBody({ tokenDigest: "0".repeat(64) })],
  "POST /auth/sign-out": [SIGNED_IN],
  "POST /account-deletion/code": [ANYONE, withBody(anAddress)],
  "POST /account-deletion/proof": [
    NEEDS_CODE,
    (s) => ({ body: { ...guess, email: s.owner.email } }),
  ],
  "POST /account-deletion": [NEEDS_PROOF, withBody({ ...guess, confirm: "DELETE" })],

  "GET /me": [SIGNED_IN],
  "PATCH /me": [SIGNED_IN, withBody({ notificationsOn: false })],
  "DELETE /me": [SIGNED_IN, withBody({ confirm: "DELETE" })],
  "PUT /me/push-token": [SIGNED_IN, withBody({ token: "push" })],
  "GET /me/deletion": [SIGNED_IN],
  "GET /me/devices": [SIGNED_IN],
  "DELETE /me/devices/:id": [OWNER, on((s) => s.tablet.id)()],
  "POST /me/devices/sign-out-others": [SIGNED_IN],
  "POST /me/email/old-code": [SIGNED_IN],
  "POST /me/email/proof": [SIGNED_IN_WITH_CODE, withBody(guess)],
  "POST /me/email/new-code": [SIGNED_IN_WITH_PROOF, withBody({ ...guess, ...anAddress() })],
  "PUT /me/email": [SIGNED_IN_WITH_PROOF, withBody({ ...guess, ...anAddress() })],
  "GET /notifications": [SIGNED_IN],
  "POST /notifications/read": [SIGNED_IN],

  "POST /orgs": [SIGNED_IN, withBody({ name: "New", timezone: "UTC", currency: "EUR" })],
  "POST /join/preview": [
    [401, 200, 200, 403, 200, 200, 200, 403],
    (s) => ({ body: { joinCode: s.firm.joinCode } }),
  ],
  "POST /join": [
    [401, 200, 200, 403, 200, 200, 200, 403],
    (s) => ({ body: { joinCode: s.firm.joinCode } }),
  ],
  "POST /orgs/:id/leave": [ACTIVE_MEMBER, org()],
  "GET /orgs/:id": [MANAGER, org()],
  "PATCH /orgs/:id": [MANAGER, org({ name: "Renamed" })],
  "GET /orgs/:id/settings": [MANAGER, org()],
  "POST /orgs/:id/join-code": [MANAGER, org()],
  "GET /orgs/:id/members": [MANAGER, org()],
  "GET /orgs/:id/members/:userId": [MANAGER, member()],
  "PATCH /orgs/:id/members/:userId": [MANAGER, member({ role: "manager" })],
  "POST /orgs/:id/members/job-roles": [
    MANAGER,
    org((s) => ({ userIds: [s.host.id], jobRoles: [s.firm.jobRoleId] })),
  ],
  "GET /orgs/:id/home/staff": [ANY_MEMBER, org()],
  "GET /orgs/:id/home/manager": [MANAGER, org()],
  "GET /orgs/:id/today": [MANAGER, org()],

  "POST /orgs/:id/shifts": [MANAGER, org((s) => s.open.shift)],
  "GET /orgs/:id/shifts": [MANAGER, org()],
  "GET /shifts/:id": [OWNER_OR_MANAGER, offeredShift()],
  "GET /shifts/:id/mine": [OWNER, offeredShift()],
  "PATCH /shifts/:id": [MANAGER, offeredShift({ payRate: 9900 })],
  "POST /shifts/:id/cancel": [MANAGER, offeredShift({ reason: "Rain" })],
  "GET /shifts/:id/candidates": [MANAGER, on((s) => s.clashing.shift.id)()],
  "GET /shifts/:id/offers": [MANAGER, on((s) => s.clashing.shift.id)()],
  "POST /shifts/:id/offers": [MANAGER, offeredShift()],
  "POST /shifts/:id/confirm": [
    MANAGER,
    on((s) => s.toConfirm.shift.id)((s) => ({ userIds: [s.owner.id] })),
  ],
  "POST /shifts/:id/take-off": [
    MANAGER,
    on((s) => s.booked.shift.id)((s) => ({ userId: s.owner.id })),
  ],
  "GET /orgs/:id/offers": [ANY_MEMBER, org()],
  "POST /offers/:id/accept": [ACTIVE_OWNER, openOffer()],
  "POST /offers/:id/decline": [ACTIVE_OWNER, openOffer()],
  "POST /offers/:id/available": [ACTIVE_OWNER, on((s) => s.toConfirm.offerId(s.owner))()],
  "GET /orgs/:id/availability": [ACTIVE_MEMBER, org()],
  "PATCH /orgs/:id/availability": [
    ACTIVE_MEMBER,
    org({ weekly: [{ weekday: 1, available: true }] }),
  ],

  "GET /bookings": [SIGNED_IN],
  "GET /orgs/:id/hours-due": [ANY_MEMBER, org()],
  "GET /bookings/:id": [OWNER, dueBooking()],
  "POST /bookings/:id/check-in": [OWNER, dueBooking((s) => ({ at: s.due.shift.startsAt }))],
  "POST /bookings/:id/timesheet": [OWNER, dueBooking((s) => hoursOf(s.due))],
  "GET /orgs/:id/timesheets": [ANY_MEMBER, org()],
  "GET /timesheets/:id": [OWNER_OR_MANAGER, sheet()],
  "POST /timesheets/:id/recall": [OWNER, sheet()],
  "POST /timesheets/:id/approve": [MANAGER, sheet({ version: 1 })],
  "POST /timesheets/:id/return": [MANAGER, sheet({ version: 1, reason: "Wrong end time" })],

  "GET /orgs/:id/conversations": [ACTIVE_MEMBER, org()],
  "POST /orgs/:id/conversations": [
    ACTIVE_MEMBER,
    org((s) => ({ title: "Question", memberIds: [s.host.id] })),
  ],
  "POST /orgs/:id/conversations/managers": [ACTIVE_MEMBER, org()],
  "GET /conversations/:id": [ACTIVE_OWNER, chat()],
  "PATCH /conversations/:id": [[401, 404, 404, 403, 403, 403, 404, 403], chat({ title: "Mine" })],
  "GET /conversations/:id/members": [ACTIVE_OWNER, chat()],
  "GET /conversations/:id/messages": [ACTIVE_OWNER, chat()],
  "PUT /conversations/:id/messages/:messageId/location": [ACTIVE_OWNER, share({ lat: 1, lng: 2 })],
  "DELETE /conversations/:id/messages/:messageId/location": [ACTIVE_OWNER, share()],
  "POST /uploads": [SIGNED_IN, withBody(fileForm)],
  "GET /uploads/:path": [
    [401, 404, 404, 404, 404, 200, 404, 404],
    (s) => ({ params: { path: s.attachment.path } }),
  ],

  "GET /orgs/:id/job-roles": [MANAGER, org()],
  "GET /orgs/:id/rates": [MANAGER, org()],
  "POST /orgs/:id/job-roles": [MANAGER, org({ name: "Chef", defaultPayRate: 1500 })],
  "PATCH /job-roles/:id": [MANAGER, on((s) => s.firm.jobRoleId)({ defaultPayRate: 9900 })],
  "PUT /shifts/:id/charge-rate": [MANAGER, on((s) => s.unrated.id)({ chargeRate: 2500 })],
  "GET /orgs/:id/schedule": [MANAGER, march],
  "GET /orgs/:id/profit": [MANAGER, march],
  "GET /orgs/:id/payroll": [MANAGER, march],
  "GET /orgs/:id/payroll/totals": [MANAGER, march],
  "GET /orgs/:id/hours.csv": [MANAGER, march],
}
