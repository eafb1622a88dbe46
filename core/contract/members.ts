import { z } from "zod"

import { availability } from "./availability"
import { instant, pageOf, pageQuery, recordId, role, typedLine } from "./common"
import { shiftBrief } from "./home"
import { defineRoute } from "./route"

export const MAX_JOB_ROLES = 200
export const MAX_PEOPLE_AT_ONCE = 5000

export const member = z.object({
  userId: z.string(),
  orgId: z.string(),
  /** The organisation's own name for them, which payroll files use. */
  name: z.string(),
  /** `name`, with a number when another member has the same one. */
  displayName: z.string(),
  /** The name on their account, which they can change. */
  ownName: z.string(),
  payrollId: z.string().nullable(),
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

export const memberName = typedLine("The name", 100).min(1, "Enter their name")

/** An empty ID clears it. */
export const payrollId = typedLine("The payroll ID", 64)

const memberChange = z
  .object({
    role,
    active: z.boolean(),
    name: memberName,
    payrollId: payrollId.nullable(),
    /** Replaces the whole set. A form sends the next two, so that it undoes nobody else's change. */
    jobRoles: jobRoleIds,
    addJobRoles: jobRoleIds,
    removeJobRoles: jobRoleIds,
  })
  .partial()
export type MemberChange = z.output<typeof memberChange>

/** How far back a person's page adds up hours, and counts no-shows. */
export const RECENT_HOURS_DAYS = 30
export const NO_SHOW_DAYS = 365

export const memberSummary = z.object({
  comingShifts: z.number(),
  /** Submitted and approved, as corrected, in the last `RECENT_HOURS_DAYS`. */
  recentMinutes: z.number(),
  /** In the last `NO_SHOW_DAYS`. */
  noShows: z.number(),
  /** What they have coming in each job role, which losing that role would affect. */
  byJobRole: z.array(z.object({ jobRoleId: z.string(), offers: z.number(), bookings: z.number() })),
  availability,
})
export type MemberSummary = z.output<typeof memberSummary>

export const memberShiftList = z.enum(["coming", "worked", "missed"])
export type MemberShiftList = z.output<typeof memberShiftList>

export const memberShift = shiftBrief.extend({
  bookingId: z.string(),
  jobRoleName: z.string(),
  cannotAttend: z.boolean(),
  didNotWork: z.boolean(),
  /** Null until they have submitted hours. */
  timesheet: z
    .object({
      id: z.string(),
      status: z.enum(["submitted", "approved", "returned"]),
      paidMinutes: z.number(),
    })
    .nullable(),
})
export type MemberShift = z.output<typeof memberShift>

const access = { action: "team.manage", on: "org" } as const

export const memberRoutes = {
  listMembers: defineRoute({
    method: "GET",
    path: "/orgs/:id/members",
    summary: "The team by name; `search` takes a name, an email address or a payroll ID",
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
  readMemberSummary: defineRoute({
    method: "GET",
    path: "/orgs/:id/members/:userId/summary",
    summary:
      "A member's coming shifts, recent hours and no-shows in figures, and their availability",
    access,
    reply: memberSummary,
  }),
  listMemberShifts: defineRoute({
    method: "GET",
    path: "/orgs/:id/members/:userId/shifts",
    summary: "A member's coming shifts, soonest first, or those worked or missed, latest first",
    access,
    query: pageQuery.extend({ show: memberShiftList.default("coming") }),
    reply: pageOf(memberShift),
  }),
  editMember: defineRoute({
    method: "PATCH",
    path: "/orgs/:id/members/:userId",
    summary: "Change a member's role, job roles, name or payroll ID, or deactivate them",
    access,
    body: memberChange,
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
  /** They were deactivated and have removed it. It is listed only while they have hours to settle. */
  hidden: z.boolean(),
  /** A former member, or a manager with no job role, still has a booking or unapproved hours there. */
  unsettled: z.boolean(),
  /** What the organisation calls them. */
  knownAs: z.string(),
  /** They hold a job role that is not archived, so new shifts can be offered to them. */
  hasJobRoleInUse: z.boolean(),
})
export type Membership = z.output<typeof membership>
