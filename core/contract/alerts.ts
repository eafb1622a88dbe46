import { z } from "zod"

import { ALERT_TYPES } from "../rules/alertKinds"
import { instant, MAX_PAGE_SIZE, nothing, pageOf, pageQuery, recordId } from "./common"
import { defineRoute } from "./route"

export const alert = z.object({
  id: z.string(),
  userId: z.string(),
  orgId: z.string(),
  orgName: z.string(),
  type: z.enum(ALERT_TYPES),
  refId: z.string(),
  shiftId: z.string().nullable(),
  bookingId: z.string().nullable(),
  text: z.string(),
  read: z.boolean(),
  createdAt: instant,
})
export type Alert = z.output<typeof alert>

export const alertRoutes = {
  listAlerts: defineRoute({
    method: "GET",
    path: "/notifications",
    summary: "The caller's alerts from every organisation, newest first",
    access: "signedIn",
    query: pageQuery,
    reply: pageOf(alert),
  }),
  markAlertsRead: defineRoute({
    method: "POST",
    path: "/notifications/read",
    summary: "Mark the named alerts read, or all of them",
    access: "signedIn",
    body: z.object({ ids: z.array(recordId).max(MAX_PAGE_SIZE).optional() }),
    reply: nothing,
  }),
}
