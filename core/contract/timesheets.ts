import { z } from "zod"

import { TIMESHEET_STATUSES } from "../rules/timesheets"
import { instant, pageOf, pageQuery, typedText } from "./common"
import { defineRoute } from "./route"
import { shift } from "./shifts"
import { sentInstant, version } from "./workFields"

export const timesheetNote = typedText("The note", 2000)
export const returnReason = typedText("The reason", 500).min(1, "Say what needs changing")

/** The limits that relate these to each other and to the shift are in `hoursProblem`. */
const timesheetFields = z.object({
  start: sentInstant,
  end: sentInstant,
  breakMin: z.int("The break must be a whole number of minutes"),
  drivingMin: z.int("Driving must be a whole number of minutes").nullish(),
  note: timesheetNote.nullish(),
})
export type TimesheetFields = z.output<typeof timesheetFields>

/** A timesheet by itself, as a booking carries it. */
export const bareTimesheet = z.object({
  id: z.string(),
  orgId: z.string(),
  bookingId: z.string(),
  shiftId: z.string(),
  userId: z.string(),
  userName: z.string(),
  start: instant,
  end: instant,
  breakMin: z.number(),
  drivingMin: z.number().nullable(),
  paidMinutes: z.number(),
  payRate: z.number(),
  pay: z.number(),
  note: z.string(),
  status: z.enum(TIMESHEET_STATUSES),
  /** Rises each time that the hours are submitted. */
  version: z.number(),
  returnReason: z.string().nullable(),
  submittedAt: instant.nullable(),
  reviewedBy: z.string().nullable(),
  reviewerName: z.string().nullable(),
  reviewedAt: instant.nullable(),
  /** Approved by the person who worked it, as the organisation's only manager. */
  selfApproved: z.boolean(),
  checkInAt: instant.nullable(),
})
export type BareTimesheet = z.output<typeof bareTimesheet>

export const timesheet = bareTimesheet.extend({
  shift,
  scheduledMinutes: z.number(),
  /** Whether the caller may approve or return it now. */
  canReview: z.boolean(),
})
export type Timesheet = z.output<typeof timesheet>

const review = { action: "hours.review", on: "timesheet" } as const

export const timesheetRoutes = {
  submitTimesheet: defineRoute({
    method: "POST",
    path: "/bookings/:id/timesheet",
    summary: "Submit the hours of an ended shift, or resubmit a recalled or returned timesheet",
    access: { action: "hours.record", on: "booking" },
    creates: true,
    body: timesheetFields,
    reply: timesheet,
  }),
  listTimesheets: defineRoute({
    method: "GET",
    path: "/orgs/:id/timesheets",
    summary:
      "The organisation's timesheets for a manager, without drafts; otherwise, or with `whose=mine`, " +
      "the caller's own. Latest first, but oldest first for `status=submitted`",
    access: { action: "org.view", on: "org" },
    query: pageQuery.extend({
      status: z.enum(TIMESHEET_STATUSES).optional(),
      whose: z.enum(["all", "mine"]).default("all"),
    }),
    reply: pageOf(timesheet),
  }),
  readTimesheet: defineRoute({
    method: "GET",
    path: "/timesheets/:id",
    summary: "One timesheet; a draft is its owner's alone",
    access: { action: "hours.view", on: "timesheet" },
    reply: timesheet,
  }),
  recallTimesheet: defineRoute({
    method: "POST",
    path: "/timesheets/:id/recall",
    summary: "Take a submitted timesheet back, as a draft",
    access: { action: "hours.record", on: "timesheet" },
    reply: timesheet,
  }),
  approveTimesheet: defineRoute({
    method: "POST",
    path: "/timesheets/:id/approve",
    summary: "Approve and lock the version that was seen",
    access: review,
    body: z.object({ version }),
    reply: timesheet,
  }),
  returnTimesheet: defineRoute({
    method: "POST",
    path: "/timesheets/:id/return",
    summary: "Send back the version that was seen, with a reason",
    access: review,
    body: z.object({ version, reason: returnReason }),
    reply: timesheet,
  }),
}
