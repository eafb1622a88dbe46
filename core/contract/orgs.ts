import { z } from "zod"

import { readJoinCode } from "../rules/joinCode"
import { currencyCode, timeZoneName } from "../rules/region"
import { nothing, pageOf, pageQuery, typedLine } from "./common"
import { membership } from "./members"
import { personName, phoneNumber } from "./personFields"
import { defineRoute } from "./route"

export const NEW_ORGS_CLOSED =
  "On this server, only an existing manager can create an organisation. To join one, ask its manager for an invitation or the join code."

export const orgFields = z.object({
  name: typedLine("The name", 100).min(1, "Enter the organisation's name"),
  timezone: typedLine("The time zone", 64)
    .overwrite((text) => timeZoneName(text) ?? text)
    .refine((text) => timeZoneName(text) !== null, "Choose a time zone, such as Europe/London"),
  currency: typedLine("The currency", 16)
    .toUpperCase()
    .refine((text) => currencyCode(text) !== null, "Choose a currency, such as GBP"),
})

export const organisation = z.object({
  id: z.string(),
  name: z.string(),
  joinCode: z.string(),
  timezone: z.string(),
  currency: z.string(),
})
export type Organisation = z.output<typeof organisation>

export const orgSettings = organisation.extend({
  /** True once there is a shift. */
  currencyFixed: z.boolean(),
})
export type OrgSettings = z.output<typeof orgSettings>

/** A job role as the phone app knows it. */
export const jobRole = z.object({
  id: z.string(),
  orgId: z.string(),
  name: z.string(),
  defaultPayRate: z.number(),
  archived: z.boolean(),
})
export type JobRole = z.output<typeof jobRole>

export const joinCode = typedLine("The join code", 500)
  .overwrite(readJoinCode)
  .min(1, "Enter the join code from your manager")

export const orgRoutes = {
  createOrg: defineRoute({
    method: "POST",
    path: "/orgs",
    summary: "Create an organisation, with the caller as its manager",
    access: "signedIn",
    creates: true,
    body: orgFields,
    reply: organisation,
  }),
  readNewOrgRule: defineRoute({
    method: "GET",
    path: "/new-organisation",
    summary: "Whether the caller may create an organisation on this server",
    access: "signedIn",
    reply: z.object({ allowed: z.boolean() }),
  }),
  readOrg: defineRoute({
    method: "GET",
    path: "/orgs/:id",
    summary: "The organisation, with its join code",
    access: { action: "org.manage", on: "org" },
    reply: organisation,
  }),
  readSettings: defineRoute({
    method: "GET",
    path: "/orgs/:id/settings",
    summary: "The organisation, and whether its currency can still change",
    access: { action: "org.manage", on: "org" },
    reply: orgSettings,
  }),
  editOrg: defineRoute({
    method: "PATCH",
    path: "/orgs/:id",
    summary: "Change the name, the time zone or, until there is a shift, the currency",
    access: { action: "org.manage", on: "org" },
    body: orgFields.partial(),
    reply: organisation,
  }),
  replaceJoinCode: defineRoute({
    method: "POST",
    path: "/orgs/:id/join-code",
    summary: "Replace the join code; the old one stops working",
    access: { action: "org.manage", on: "org" },
    creates: true,
    reply: organisation,
  }),
  listJobRoles: defineRoute({
    method: "GET",
    path: "/orgs/:id/job-roles",
    summary: "Job roles by name, archived ones included",
    access: { action: "team.manage", on: "org" },
    query: pageQuery,
    reply: pageOf(jobRole),
  }),
  previewJoin: defineRoute({
    method: "POST",
    path: "/join/preview",
    summary: "The name of the organisation that a join code opens",
    access: "signedIn",
    body: z.object({ joinCode }),
    reply: z.object({
      orgName: z.string(),
      /** The organisation's id, when the caller is already an active member. */
      joinedOrgId: z.string().optional(),
    }),
  }),
  join: defineRoute({
    method: "POST",
    path: "/join",
    summary: "Join as staff; `name` and `phone` are also saved on the caller's account",
    access: "signedIn",
    body: z.object({ joinCode, name: personName.optional(), phone: phoneNumber.optional() }),
    reply: membership,
  }),
  hideOrg: defineRoute({
    method: "POST",
    path: "/orgs/:id/hide",
    summary: "Remove an organisation from a former member's app, once their hours are approved",
    access: { action: "org.view", on: "org" },
    reply: nothing,
  }),
  leave: defineRoute({
    method: "POST",
    path: "/orgs/:id/leave",
    summary: "Leave, freeing future bookings",
    // The service checks "org.leave", so that a repeat by someone who has just left succeeds.
    access: { action: "org.view", on: "org" },
    reply: nothing,
  }),
}
