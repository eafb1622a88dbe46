import { type Expectations, ANY_MEMBER, MANAGER, onOrg } from "../callers"

export const EXPECTATIONS: Expectations = {
  "GET /orgs/:id/home/staff": [ANY_MEMBER, onOrg()],
  "GET /orgs/:id/home/manager": [MANAGER, onOrg()],
  "GET /orgs/:id/today": [MANAGER, onOrg()],
}
