import { z } from "zod"

import { instant, pageOf, pageQuery } from "./common"
import { defineRoute } from "./route"

export const historyEntry = z.object({
  id: z.string(),
  at: instant,
  /** "Automatic" for a change that the server made by itself. */
  actorName: z.string(),
  text: z.string(),
  /** The shift that it concerns, such as "Gala dinner, Sat 27 Mar 18:00–23:00". */
  shiftLabel: z.string().nullable(),
})

export const historyPage = pageOf(historyEntry).extend({ timezone: z.string() })

const listing = {
  method: "GET",
  /** With `app=web`, a manager also gets the entries that are kept off phones. */
  query: pageQuery.extend({ app: z.enum(["phone", "web"]).default("phone") }),
  reply: historyPage,
} as const

export const historyRoutes = {
  listShiftHistory: defineRoute({
    ...listing,
    path: "/shifts/:id/history",
    summary: "A shift's changes, latest first. Staff get their own, and edits made while booked",
    access: { action: "shift.view", on: "shift" },
  }),
  listTimesheetHistory: defineRoute({
    ...listing,
    path: "/timesheets/:id/history",
    summary: "A timesheet's changes, latest first",
    access: { action: "hours.view", on: "timesheet" },
  }),
  listMemberHistory: defineRoute({
    ...listing,
    path: "/orgs/:id/members/:userId/history",
    summary: "The changes about one member, latest first. Staff may read only their own",
    access: { action: "org.view", on: "org" },
  }),
}
