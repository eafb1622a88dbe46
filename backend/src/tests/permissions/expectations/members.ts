import { type Expectations, MANAGER, member, onOrg } from "../callers"

export const EXPECTATIONS: Expectations = {
  "GET /orgs/:id/members": [MANAGER, onOrg()],
  "GET /orgs/:id/members/:userId": [MANAGER, member()],
  "GET /orgs/:id/members/:userId/summary": [MANAGER, member()],
  "GET /orgs/:id/members/:userId/shifts": [MANAGER, member()],
  "PATCH /orgs/:id/members/:userId": [MANAGER, member({ role: "manager" })],
  "POST /orgs/:id/members/job-roles": [
    MANAGER,
    onOrg((s) => ({ userIds: [s.host.id], jobRoles: [s.org.jobRoleId] })),
  ],
}
