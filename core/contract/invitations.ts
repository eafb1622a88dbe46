import { z } from "zod"

import { MAX_LIST_ROWS } from "../rules/invitations"
import { instant, nothing, pageOf, pageQuery, recordId, typedLine } from "./common"
import { MAX_JOB_ROLES, membership, payrollId } from "./members"
import { personName, phoneNumber } from "./personFields"
import { defineRoute } from "./route"
import { emailAddress } from "./signInFields"

/** One person to invite. Only the address is needed. */
export const invitee = z.object({
  email: emailAddress,
  name: typedLine("The name", 100).nullish(),
  phone: phoneNumber.nullish(),
  jobRoles: z.array(recordId).max(MAX_JOB_ROLES).nullish(),
  payrollId: payrollId.nullish(),
})
export type Invitee = z.output<typeof invitee>

/** A row of a list, as it was read. A value that is wrong is given as it was typed. */
const listRow = z.object({
  line: z.number(),
  name: z.string().nullable(),
  email: z.string().nullable(),
  phone: z.string().nullable(),
  jobRoles: z.array(z.string()),
  payrollId: z.string().nullable(),
  /** Why this row will not be invited, or null if it will. */
  problem: z.string().nullable(),
  /** `known` rows need no mending: the person is in the team, invited, or on an earlier line. */
  status: z.enum(["ready", "known", "problem"]),
})
export type ListRow = z.output<typeof listRow>

const listPreview = z.object({ rows: z.array(listRow), notes: z.array(z.string()) })
export type ListPreview = z.output<typeof listPreview>

export const invitation = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string().nullable(),
  phone: z.string().nullable(),
  jobRoles: z.array(z.string()),
  payrollId: z.string().nullable(),
  /** The id of the member whom it replaces, if any. */
  inPlaceOf: z.string().nullable(),
  /** `waiting` is still in the mail queue, and `refused` was turned away by the mail server. */
  state: z.enum(["waiting", "sent", "refused", "expired"]),
  sentAt: instant,
  expiresAt: instant,
})
export type Invitation = z.output<typeof invitation>

/** An invitation as the invited person sees it. */
export const ownInvitation = z.object({
  id: z.string(),
  orgName: z.string(),
  /** The name that the organisation gave them, if any. */
  name: z.string().nullable(),
  jobRoleNames: z.array(z.string()),
  /** It moves their place over from another address. */
  takesOver: z.boolean(),
})
export type OwnInvitation = z.output<typeof ownInvitation>

/** A preview's rows can be sent back as they are. Those with a problem are left out. */
function withoutProblems(rows: (z.input<typeof invitee> | ListRow)[]): unknown {
  if (!Array.isArray(rows)) return rows
  return rows.filter((row) => !(row as Partial<ListRow> | null)?.problem)
}

const managers = { action: "team.manage", on: "org" } as const

export const invitationRoutes = {
  previewList: defineRoute({
    method: "POST",
    path: "/orgs/:id/invitations/preview",
    summary: "Read a list of people from CSV, pasted text or .xlsx, and send nothing",
    access: managers,
    multipart: true,
    reply: listPreview,
  }),
  invitePeople: defineRoute({
    method: "POST",
    path: "/orgs/:id/invitations",
    summary: "Invite people by email. Members and those already invited get no mail",
    access: managers,
    maxBodyKb: 5 * 1024,
    body: z.object({
      people: z.preprocess(
        withoutProblems,
        z
          .array(invitee)
          .max(MAX_LIST_ROWS, `At most ${MAX_LIST_ROWS} people can be invited at once`),
      ),
    }),
    reply: pageOf(invitation).extend({
      /** How many of `items` this request mailed. The others were already open. */
      mailed: z.number(),
    }),
  }),
  inviteInPlace: defineRoute({
    method: "POST",
    path: "/orgs/:id/members/:userId/invitation",
    summary: "Invite a new address to take over a member's job roles, payroll ID and bookings",
    access: managers,
    body: z.object({ email: emailAddress }),
    reply: invitation,
  }),
  listInvitations: defineRoute({
    method: "GET",
    path: "/orgs/:id/invitations",
    summary: "Invited people who have not joined: refused mail first, then by address",
    access: managers,
    query: pageQuery,
    reply: pageOf(invitation).extend({
      /** Counts over the whole list. */
      total: z.number(),
      refused: z.number(),
      waiting: z.number(),
    }),
  }),
  resendInvitation: defineRoute({
    method: "POST",
    path: "/orgs/:id/invitations/:invitationId/resend",
    summary: "Mail an invitation again, and renew it",
    access: managers,
    creates: true,
    reply: invitation,
  }),
  withdrawInvitation: defineRoute({
    method: "DELETE",
    path: "/orgs/:id/invitations/:invitationId",
    summary: "Withdraw an invitation, and its mail if that has not gone",
    access: managers,
    reply: nothing,
  }),
  acceptInvitation: defineRoute({
    method: "POST",
    path: "/invitations/:id/accept",
    summary: "Join the organisation that invited the caller's address",
    access: "signedIn",
    body: z.object({ name: personName.optional() }),
    reply: membership,
  }),
  dismissInvitation: defineRoute({
    method: "POST",
    path: "/invitations/:id/dismiss",
    summary: "Hide an invitation from the caller, until it is sent again",
    access: "signedIn",
    reply: nothing,
  }),
}
