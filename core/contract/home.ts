import { z } from "zod"

import { instant, pageOf, pageQuery } from "./common"
import { defineRoute } from "./route"

/** Alerts pile up unread, so the bell stops here. Every other count is exact. */
export const MAX_UNREAD_ALERTS = 1000

export const shiftBrief = z.object({
  shiftId: z.string(),
  title: z.string(),
  address: z.string(),
  date: z.string(),
  start: z.string(),
  end: z.string(),
  startsAt: instant,
  endsAt: instant,
})

const ownShift = shiftBrief.extend({ bookingId: z.string() })
const unread = { unreadMessages: z.number(), unreadAlerts: z.number() }

export const staffHome = z.object({
  ...unread,
  /** In every organisation. */
  offersToAnswer: z.number(),
  /** Ended shifts whose hours are missing, recalled or returned. */
  hoursToSend: z.number(),
  /** The first few of those, oldest first. */
  hoursDue: z.array(ownShift.extend({ returned: z.boolean() })),
  /** The booked shift that is running, or else starts next, in any organisation. */
  nextShift: ownShift
    .extend({
      orgId: z.string(),
      orgName: z.string(),
      timezone: z.string(),
      checkInAt: instant.nullable(),
      cannotAttend: z.boolean(),
    })
    .nullable(),
})
export type StaffHome = z.output<typeof staffHome>

export const managerHome = z.object({
  ...unread,
  /** Across every shift that is on offer and has not ended. */
  openPlaces: z.number(),
  /** Leaves out the caller's own, when another manager must review those. */
  sheetsToReview: z.number(),
  newcomers: z.number(),
  /** People who cannot make a shift and are still booked on it, soonest first. */
  cannotAttend: z.array(
    shiftBrief.extend({
      userId: z.string(),
      name: z.string(),
      phone: z.string().nullable(),
      reason: z.string(),
    }),
  ),
  /** The first few, soonest first. */
  teamsToConfirm: z.array(shiftBrief.extend({ available: z.number() })),
  teamsToConfirmCount: z.number(),
  /** The first few shifts after today with an open place that nobody holds an offer for. */
  unoffered: z.array(shiftBrief.extend({ jobRoleName: z.string() })),
  unofferedCount: z.number(),
  /** The caller's own offers to answer in every organisation, and hours to send in this one. */
  ownOffers: z.number(),
  ownHoursDue: z.number(),
  /** When the first sent shift after today starts. */
  nextStart: z.object({ date: z.string(), start: z.string() }).nullable(),
  /** The steps to a first filled shift, in order; null once there has been one. */
  firstSteps: z
    .object({
      jobRoleAdded: z.boolean(),
      staffJoined: z.boolean(),
      jobRoleGiven: z.boolean(),
      offerSent: z.boolean(),
    })
    .nullable(),
})
export type ManagerHome = z.output<typeof managerHome>

export const todayShift = shiftBrief.extend({
  jobRoleName: z.string(),
  places: z.number(),
  filled: z.number(),
  /** Zero once the shift has ended. */
  openPlaces: z.number(),
  /** A place is open, and nobody holds an offer for it. */
  unoffered: z.boolean(),
  booked: z.array(
    z.object({
      userId: z.string(),
      name: z.string(),
      phone: z.string().nullable(),
      /** Someone who stops being a member keeps a shift that has begun. */
      membership: z.enum(["active", "deactivated", "left"]),
      bookedAt: instant,
      checkInAt: instant.nullable(),
      checkInReceivedAt: instant.nullable(),
      checkInClockErrorSec: z.number().nullable(),
      cannotAttend: z.boolean(),
      didNotWork: z.boolean(),
    }),
  ),
  timezone: z.string(),
})
export type TodayShift = z.output<typeof todayShift>

export const homeRoutes = {
  readStaffHome: defineRoute({
    method: "GET",
    path: "/orgs/:id/home/staff",
    summary: "The caller's badges, next shift and hours due",
    access: { action: "org.view", on: "org" },
    reply: staffHome,
  }),
  readManagerHome: defineRoute({
    method: "GET",
    path: "/orgs/:id/home/manager",
    summary: "A manager's badges and what needs them",
    access: { action: "shift.manage", on: "org" },
    reply: managerHome,
  }),
  listToday: defineRoute({
    method: "GET",
    path: "/orgs/:id/today",
    summary: "Every sent shift that touches the organisation's day, by start",
    access: { action: "shift.manage", on: "org" },
    query: pageQuery,
    reply: pageOf(todayShift),
  }),
}
