import { z } from "zod"

import { instant, pageOf, pageQuery, recordId, role, typedLine } from "./common"
import { defineRoute } from "./route"

export const MAX_JOB_ROLES = 200
export const MAX_PEOPLE_AT_ONCE = 5000

export const member = z.object({
  userId: z.string(),
  orgId: z.string(),
  name: z.string(),
  email: z.string(),
  phone: z.string().nullable(),
  role,
  jobRoles: z.array(z.string()),
  active: z.boolean(),
  joinedAt: instant,
})
export type Member = z.output<typeof member>

/** `newcomers` are active staff with no job role. */
export const memberFilter = z.enum(["all", "active", "managers", "newcomers", "deactivated"])
export type MemberFilter = z.output<typeof memberFilter>

const jobRoleIds = z.array(recordId).max(MAX_JOB_ROLES)
const access = { action: "team.manage", on: "org" } as const

export const memberRoutes = {
  listMembers: defineRoute({
    method: "GET",
    path: "/orgs/:id/members",
    summary: "The team by name; `search` ignores case and accents",
    access,
    query: pageQuery.extend({
      search: typedLine("The search", 100).optional(),
      show: memberFilter.default("all"),
      jobRoleId: recordId.optional(),
    }),
    reply: pageOf(member),
  }),
  readMember: defineRoute({
    method: "GET",
    path: "/orgs/:id/members/:userId",
    summary: "One member",
    access,
    reply: member,
  }),
  editMember: defineRoute({
    method: "PATCH",
    path: "/orgs/:id/members/:userId",
    summary: "Promote, demote, deactivate or reactivate a member, or set their job roles",
    access,
    body: z.object({ role, jobRoles: jobRoleIds, active: z.boolean() }).partial(),
    reply: member,
  }),
  giveJobRoles: defineRoute({
    method: "POST",
    path: "/orgs/:id/members/job-roles",
    summary: "Add job roles to many members at once, keeping the ones they hold",
    access,
    body: z.object({
      userIds: z.array(recordId).min(1, "Choose at least one person").max(MAX_PEOPLE_AT_ONCE),
      jobRoles: jobRoleIds.min(1, "Choose at least one job role"),
    }),
    reply: z.object({ changed: z.number() }),
  }),
}

export const membership = z.object({
  orgId: z.string(),
  orgName: z.string(),
  timezone: z.string(),
  currency: z.string(),
  role,
  jobRoles: z.array(z.string()),
  jobRoleNames: z.array(z.string()),
  active: z.boolean(),
  /** They left by choice. It stays listed only while they have hours to settle there. */
  left: z.boolean(),
  /** A leaver, or a manager with no job role, still has a booking or unapproved hours there. */
  unsettled: z.boolean(),
})
export type Membership = z.output<typeof membership>
