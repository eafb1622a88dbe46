import { z } from "zod"

import { HOURS_STATES, TIMESHEET_FLAGS, TIMESHEET_STATUSES } from "../rules/timesheets"
import { instant, MAX_PAGE_SIZE, nothing, pageOf, pageQuery, recordId, typedText } from "./common"
import { defineRoute } from "./route"
import { shift } from "./shifts"
import { hourlyRate, sentInstant, version } from "./workFields"

export const timesheetNote = typedText("The note", 2000)
export const returnReason = typedText("The reason", 500).min(1, "Say what needs changing")
export const correctionReason = typedText("The reason", 500).min(
  1,
  "Say why this is being corrected",
)

/** The limits that relate these to each other and to the shift are in `hoursProblem`. */
const timesheetFields = z.object({
  start: sentInstant,
  end: sentInstant,
  breakMin: z.int("The break must be a whole number of minutes"),
  drivingMin: z.int("Driving must be a whole number of minutes").nullish(),
  note: timesheetNote.nullish(),
})
export type TimesheetFields = z.output<typeof timesheetFields>

/** What is left out stays as it is. */
const correctionFields = timesheetFields
  .omit({ note: true })
  .extend({ payRate: hourlyRate })
  .partial()
  .extend({ reason: correctionReason })
export type CorrectionFields = z.output<typeof correctionFields>

const pricedHours = z.object({
  start: instant,
  end: instant,
  breakMin: z.number(),
  drivingMin: z.number().nullable(),
  paidMinutes: z.number(),
  payRate: z.number(),
  pay: z.number(),
})

/** The hours as one correction left them. */
export const correction = pricedHours.extend({
  id: z.string(),
  reason: z.string(),
  actorName: z.string(),
  at: instant,
})

/** A timesheet by itself, as a booking carries it. Its hours and rate are as corrected. */
export const bareTimesheet = z.object({
  id: z.string(),
  orgId: z.string(),
  bookingId: z.string(),
  shiftId: z.string(),
  userId: z.string(),
  userName: z.string(),
  ...pricedHours.shape,
  note: z.string(),
  status: z.enum(TIMESHEET_STATUSES),
  /** Rises each time that the hours are submitted, or are repriced while they wait. */
  version: z.number(),
  returnReason: z.string().nullable(),
  submittedAt: instant.nullable(),
  reviewedBy: z.string().nullable(),
  reviewerName: z.string().nullable(),
  reviewedAt: instant.nullable(),
  /** Approved by the person who worked it, as the organisation's only manager. */
  selfApproved: z.boolean(),
  checkInAt: instant.nullable(),
  /** Why the check-in's time should not be taken at face value. */
  checkInCaveat: z.string().nullable(),
  resubmitted: z.boolean(),
  enteredByManager: z.boolean(),
  /** When a manager closed this recalled or returned claim. */
  didNotWorkAt: instant.nullable(),
  /** The hours as they were approved. Null until there is a correction. */
  original: pricedHours.nullable(),
  /** Oldest first. */
  corrections: z.array(correction),
})
export type BareTimesheet = z.output<typeof bareTimesheet>

export const timesheet = bareTimesheet.extend({
  shift,
  scheduledMinutes: z.number(),
  /** Whether the caller may approve or return it now. */
  canReview: z.boolean(),
  canCorrect: z.boolean(),
  flags: z.array(z.enum(TIMESHEET_FLAGS)),
})
export type Timesheet = z.output<typeof timesheet>

/** A booking, as a manager sees it while settling a period. */
export const bookedHours = z.object({
  bookingId: z.string(),
  userId: z.string(),
  userName: z.string(),
  userDeleted: z.boolean(),
  state: z.enum(HOURS_STATES),
  shift,
  payRate: z.number(),
  checkInAt: instant.nullable(),
  checkInCaveat: z.string().nullable(),
  cancelledAt: instant.nullable(),
  remindedAt: instant.nullable(),
  /** False for the caller's own hours, while there is another manager. */
  canEnter: z.boolean(),
  /** Null while there is none, or it is a draft. */
  timesheet: timesheet.nullable(),
})
export type BookedHours = z.output<typeof bookedHours>

export const MAX_APPROVALS = MAX_PAGE_SIZE

export const SKIP_CAUSES = ["flagged", "changed", "ownHours", "notFound"] as const

const bulkApproval = z.object({
  approved: z.array(z.string()),
  skipped: z.array(z.string()),
  /** Why each one was skipped, by id. */
  causes: z.record(z.string(), z.enum(SKIP_CAUSES)),
})
export type BulkApproval = z.output<typeof bulkApproval>

const hoursTotal = z.object({ timesheets: z.number(), paidMinutes: z.number(), pay: z.number() })

const monthPay = z.object({ month: z.string(), approved: hoursTotal, waiting: hoursTotal })
export type MonthPay = z.output<typeof monthPay>

const review = { action: "hours.review", on: "timesheet" } as const
const reviewAll = { action: "hours.review", on: "org" } as const
const settle = { action: "hours.review", on: "booking" } as const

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
  approveTimesheets: defineRoute({
    method: "POST",
    path: "/orgs/:id/timesheets/approve",
    summary: "Approve the versions that were seen, skipping any that are flagged or have changed",
    access: reviewAll,
    body: z.object({
      sheets: z
        .array(z.object({ id: recordId, version }))
        .max(MAX_APPROVALS, `Approve at most ${MAX_APPROVALS} timesheets in one request`),
    }),
    reply: bulkApproval,
  }),
  correctTimesheet: defineRoute({
    method: "POST",
    path: "/timesheets/:id/corrections",
    summary: "Correct an approved timesheet's times, break, driving or rate; the original is kept",
    access: review,
    creates: true,
    body: correctionFields,
    reply: timesheet,
  }),
  listShiftTimesheets: defineRoute({
    method: "GET",
    path: "/shifts/:id/timesheets",
    summary: "A shift's timesheets, without drafts",
    access: { action: "hours.review", on: "shift" },
    query: pageQuery,
    reply: pageOf(timesheet),
  }),
  listMissingHours: defineRoute({
    method: "GET",
    path: "/orgs/:id/missing-hours",
    summary: "Ended bookings whose hours are missing, recalled or returned, by name",
    access: reviewAll,
    query: pageQuery,
    reply: pageOf(bookedHours),
  }),
  listDidNotWork: defineRoute({
    method: "GET",
    path: "/orgs/:id/did-not-work",
    summary: "Bookings that were closed as not worked, the latest closed first",
    access: reviewAll,
    query: pageQuery,
    reply: pageOf(bookedHours),
  }),
  readBookedHours: defineRoute({
    method: "GET",
    path: "/bookings/:id/hours",
    summary: "Where one booking's hours stand",
    access: settle,
    reply: bookedHours,
  }),
  remindOfHours: defineRoute({
    method: "POST",
    path: "/bookings/:id/remind",
    summary: "Remind someone to submit their hours; a repeat within an hour sends nothing",
    access: settle,
    reply: nothing,
  }),
  enterHours: defineRoute({
    method: "POST",
    path: "/bookings/:id/enter-hours",
    summary: "Enter missing, recalled or returned hours for someone, and approve them",
    access: settle,
    creates: true,
    body: timesheetFields,
    reply: timesheet,
  }),
  markDidNotWork: defineRoute({
    method: "POST",
    path: "/bookings/:id/did-not-work",
    summary: "Close a missing, recalled or returned claim with no hours",
    access: settle,
    reply: nothing,
  }),
  undoDidNotWork: defineRoute({
    method: "DELETE",
    path: "/bookings/:id/did-not-work",
    summary: "Open a closed claim again",
    access: settle,
    reply: nothing,
  }),
  readOwnPay: defineRoute({
    method: "GET",
    path: "/orgs/:id/my-pay",
    summary: "The caller's approved and waiting totals for each month of a year, latest first",
    access: { action: "org.view", on: "org" },
    query: z.object({ year: z.coerce.number<number>().int().min(2000).max(2099) }),
    reply: z.object({ months: z.array(monthPay) }),
  }),
}
