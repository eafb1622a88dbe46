import { z } from "zod"

import { alert } from "./alerts"
import { chatClientFrames, chatServerFrames } from "./chat"
import { errorDetail } from "./errors"
import { offer } from "./offers"
import { shift } from "./shifts"

export const SOCKET_PATH = "/api/socket"

/** The close code for a dead token, and for nothing else: the socket's 401. */
export const CLOSE_SIGNED_OUT = 4401

/** The kinds of data that a client may hold. `me` is the profile and memberships. */
export const TOPICS = [
  "me",
  "org",
  "members",
  "jobRoles",
  "shifts",
  "offers",
  "bookings",
  "timesheets",
  "availability",
  "conversations",
  "alerts",
  "devices",
  "invitations",
  "payRuns",
  "alertSettings",
] as const
export type Topic = (typeof TOPICS)[number]

const helloFrame = z.object({
  type: z.literal("hello"),
  token: z.string().max(256),
  /** The last `synced` frame's cursor, or null to start receiving those frames. */
  since: z
    .string()
    .regex(/^[\w-]{0,64}$/)
    .nullable()
    .optional(),
})

export const clientFrame = z.discriminatedUnion("type", [
  helloFrame,
  z.object({ type: z.literal("ping") }),
  ...chatClientFrames,
])
export type ClientFrame = z.input<typeof clientFrame>

export const serverFrame = z.discriminatedUnion("type", [
  /** With `resumed`, whatever changed since the cursor follows. Without, read everything again. */
  z.object({ type: z.literal("ready"), resumed: z.literal(true).optional() }),
  /** Every change up to this cursor has been sent. */
  z.object({ type: z.literal("synced"), cursor: z.string() }),
  z.object({ type: z.literal("pong") }),
  /** Carries no data: the client reads those topics again, as whoever it now is. */
  z.object({
    type: z.literal("data.changed"),
    topics: z.array(z.enum(TOPICS)),
    /** When given, what belongs to any other single shift has not changed. */
    shiftIds: z.array(z.string()).optional(),
    /** Many were told, so each should read at a random moment within this time. */
    withinMs: z.number().optional(),
  }),
  /** A shift that was offered to this person, and their own offer, as both are now. */
  z.object({
    type: z.literal("shift.changed"),
    shift,
    offer,
    offersToAnswer: z.number(),
    /** Their unread alerts about this offer, which count only while it is pending. */
    offerAlerts: z.number(),
  }),
  /** Someone else took or gave up a place, and nothing more changed. */
  z.object({
    type: z.literal("shift.places"),
    shiftId: z.string(),
    filled: z.number(),
    placesLeft: z.number(),
  }),
  z.object({
    type: z.literal("notification.new"),
    notification: alert,
    /** It takes the place of an unread alert, so the number unread stays the same. */
    replacesUnread: z.boolean().optional(),
  }),
  /** `clientId` is that of the refused frame, when it had one. */
  z.object({ type: z.literal("error"), error: errorDetail, clientId: z.string().optional() }),
  ...chatServerFrames,
])
export type ServerFrame = z.output<typeof serverFrame>
export type FrameOf<Type extends ServerFrame["type"]> = Extract<ServerFrame, { type: Type }>
