import { z } from "zod"

import { instant, pageOf, pageQuery } from "./common"
import { defineRoute } from "./route"

/** Counts for badges stop here, so that a backlog costs no more to show than a busy day. */
export const MAX_BADGE_COUNT = 100

const shiftBrief = z.object({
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
  offersToAnswer: z.number(),
  /** Ended shifts whose hours are missing, recalled or returned. */
  hoursToSend: z.number(),
  /** The first few of those, oldest first. */
  hoursDue: z.array(ownShift.extend({ returned: z.boolean() })),
  /** The booked shift that is running, or else starts next. */
  nextShift: ownShift.nullable(),
})
export type StaffHome = z.output<typeof staffHome>

export const managerHome = z.object({
  ...unread,
  /** Across every shift that is on offer and has not ended. */
  openPlaces: z.number(),
  /** Leaves out the caller's own, when another manager must review those. */
  sheetsToReview: z.number(),
  newcomers: z.number(),
  teamsToConfirm: z.array(shiftBrief.extend({ available: z.number() })),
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
  booked: z.array(
    z.object({
      userId: z.string(),
      name: z.string(),
      phone: z.string().nullable(),
      checkInAt: instant.nullable(),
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
