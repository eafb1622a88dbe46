import { type Expectations, ACTIVE_MEMBER, MANAGER, onOrg, SIGNED_IN, withBody } from "../callers"

export const EXPECTATIONS: Expectations = {
  "POST /orgs": [SIGNED_IN, withBody({ name: "New", timezone: "UTC", currency: "EUR" })],
  "POST /join/preview": [
    [401, 200, 200, 403, 200, 200, 200, 403],
    (s) => ({ body: { joinCode: s.org.joinCode } }),
  ],
  "POST /join": [
    [401, 200, 200, 403, 200, 200, 200, 403],
    (s) => ({ body: { joinCode: s.org.joinCode } }),
  ],
  "POST /orgs/:id/leave": [ACTIVE_MEMBER, onOrg()],
  "POST /orgs/:id/hide": [[401, 404, 404, 200, 409, 409, 409, 409], onOrg()],
  "GET /new-organisation": [SIGNED_IN],
  "GET /orgs/:id": [MANAGER, onOrg()],
  "PATCH /orgs/:id": [MANAGER, onOrg({ name: "Renamed" })],
  "GET /orgs/:id/settings": [MANAGER, onOrg()],
  "POST /orgs/:id/join-code": [MANAGER, onOrg()],
  "GET /orgs/:id/job-roles": [MANAGER, onOrg()],
}
