import { z } from "zod"

import { alert } from "./alerts"
import { chatClientFrames, chatServerFrames } from "./chat"
import { errorDetail } from "./errors"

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
] as const
export type Topic = (typeof TOPICS)[number]

const helloFrame = z.object({ type: z.literal("hello"), token: z.string().max(256) })

export const clientFrame = z.discriminatedUnion("type", [
  helloFrame,
  z.object({ type: z.literal("ping") }),
  ...chatClientFrames,
])
export type ClientFrame = z.input<typeof clientFrame>

export const serverFrame = z.discriminatedUnion("type", [
  z.object({ type: z.literal("ready") }),
  z.object({ type: z.literal("pong") }),
  /** Carries no data: the client reads those topics again, as whoever it now is. */
  z.object({ type: z.literal("data.changed"), topics: z.array(z.enum(TOPICS)) }),
  z.object({ type: z.literal("notification.new"), notification: alert }),
  /** `clientId` is that of the refused frame, when it had one. */
  z.object({ type: z.literal("error"), error: errorDetail, clientId: z.string().optional() }),
  ...chatServerFrames,
])
export type ServerFrame = z.output<typeof serverFrame>
