import { z } from "zod"

import { asciiDigits } from "../rules/text"
import { instant, nothing, role, typedLine } from "./common"
import { defineRoute } from "./route"

export const personName = typedLine("Your name", 100).min(1, "Enter your name")

/** An empty number clears it. */
export const phoneNumber = typedLine("The phone number", 40)
  .overwrite((text) =>
    asciiDigits(text.normalize("NFKC"))
      .replace(/\p{Cf}/gu, "")
      .replace(/\p{Pd}/gu, "-")
      .trim(),
  )
  .regex(/^(\(?\+?[ ()./-]*(\d[ ()./-]*){5,17})?$/, "Enter a phone number, such as +44 7700 900123")

export const user = z.object({
  id: z.string(),
  email: z.string(),
  name: z.string(),
  phone: z.string().nullable(),
  notificationsOn: z.boolean(),
  pushTokens: z.array(z.string()),
  createdAt: instant,
})
export type User = z.output<typeof user>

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

export const me = z.object({ user, memberships: z.array(membership) })
export type Me = z.output<typeof me>

export const meRoutes = {
  health: defineRoute({
    method: "GET",
    path: "/health",
    summary: "200 while the server can reach its database",
    access: "public",
    reply: nothing,
  }),
  readMe: defineRoute({
    method: "GET",
    path: "/me",
    summary: "The caller and their memberships",
    access: "signedIn",
    reply: me,
  }),
  editMe: defineRoute({
    method: "PATCH",
    path: "/me",
    summary: "Change the caller's name, phone or notification toggle",
    access: "signedIn",
    body: z
      .object({ name: personName, phone: phoneNumber.nullable(), notificationsOn: z.boolean() })
      .partial(),
    reply: me,
  }),
  setPushToken: defineRoute({
    method: "PUT",
    path: "/me/push-token",
    summary: "Store this device's push token until it signs out",
    access: "signedIn",
    body: z.object({ token: typedLine("The push token", 4096).min(1) }),
    reply: nothing,
  }),
}
