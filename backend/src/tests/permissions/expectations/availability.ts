import { type Expectations, ACTIVE_MEMBER, onOrg } from "../callers"

export const EXPECTATIONS: Expectations = {
  "GET /orgs/:id/availability": [ACTIVE_MEMBER, onOrg()],
  "PATCH /orgs/:id/availability": [
    ACTIVE_MEMBER,
    onOrg({ weekly: [{ weekday: 1, available: true }] }),
  ],
}
