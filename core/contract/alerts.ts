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
  /** True of a row that sums up several replies to a shift. */
  standsForSeveral: z.boolean().optional(),
  createdAt: instant,
})
export type Alert = z.output<typeof alert>

/** A category that is off still fills the bell, but is never displayed, pushed or mailed. */
export const alertSwitches = z.object({
  offers: z.boolean(),
  shifts: z.boolean(),
  messages: z.boolean(),
  team: z.boolean(),
  /** Whether alerts go by email at all. A mail's unsubscribe link turns it off. */
  email: z.boolean(),
})
export type AlertSwitches = z.output<typeof alertSwitches>

const alertSettings = alertSwitches.extend({
  /** Where this sign-in's pushes go. */
  pushEndpoint: z.string().nullable(),
})

export const pushSubscription = z.object({
  endpoint: z.string().max(2048),
  keys: z.object({ p256dh: z.string().max(100), auth: z.string().max(100) }),
})
export type PushSubscriptionFields = z.output<typeof pushSubscription>

/** What a push holds once the browser has decrypted it. */
export interface PushPayload {
  title: string
  body: string
  /** A later push with the same tag replaces this one on the device. */
  tag: string
  /** The path that a tap opens. */
  url: string
}

const unsubscribeQuery = z.object({
  token: z
    .string()
    .max(200)
    .regex(/^[\w.-]+$/, "That link is not whole"),
})

export const alertRoutes = {
  listAlerts: defineRoute({
    method: "GET",
    path: "/notifications",
    summary: "The caller's alerts from every organisation, newest first",
    access: "signedIn",
    query: pageQuery.extend({
      /** `shift` gives one row for all the replies to a shift. */
      group: z.literal("shift").optional(),
    }),
    reply: pageOf(alert),
  }),
  markAlertsRead: defineRoute({
    method: "POST",
    path: "/notifications/read",
    summary: "Mark read the named alerts, those about one thing, or all of them",
    access: "signedIn",
    body: z.object({
      ids: z.array(recordId).max(MAX_PAGE_SIZE).optional(),
      about: z.object({ type: z.enum(ALERT_TYPES), refId: recordId }).optional(),
    }),
    reply: nothing,
  }),
  readAlertSettings: defineRoute({
    method: "GET",
    path: "/me/alert-settings",
    summary: "Which alerts the caller wants, and whether this sign-in gets pushes",
    access: "signedIn",
    reply: alertSettings,
  }),
  editAlertSettings: defineRoute({
    method: "PATCH",
    path: "/me/alert-settings",
    summary: "Turn kinds of alert, or email, on or off",
    access: "signedIn",
    body: alertSwitches.partial(),
    reply: alertSettings,
  }),
  readPushKey: defineRoute({
    method: "GET",
    path: "/push/key",
    summary: "The key that a browser subscribes with; null while Web Push is off",
    access: "public",
    reply: z.object({ publicKey: z.string().nullable() }),
  }),
  subscribeToPush: defineRoute({
    method: "PUT",
    path: "/me/push-subscription",
    summary: "Push alerts to this browser until its sign-in ends",
    access: "signedIn",
    body: pushSubscription,
    reply: nothing,
  }),
  unsubscribeFromPush: defineRoute({
    method: "DELETE",
    path: "/me/push-subscription",
    summary: "Stop pushing to this browser",
    access: "signedIn",
    reply: nothing,
  }),
  sendTestPush: defineRoute({
    method: "POST",
    path: "/me/push-subscription/test",
    summary: "Push a test to this browser",
    access: "signedIn",
    reply: nothing,
  }),
  showUnsubscribe: defineRoute({
    method: "GET",
    path: "/unsubscribe",
    summary: "The page behind a mail's unsubscribe link, which asks first",
    access: "public",
    query: unsubscribeQuery,
    reply: nothing,
    download: "text/html",
  }),
  unsubscribeFromMail: defineRoute({
    method: "POST",
    path: "/unsubscribe",
    summary: "Stop alerts by email, in one click (RFC 8058)",
    access: "public",
    query: unsubscribeQuery,
    reply: nothing,
    download: "text/html",
  }),
}
