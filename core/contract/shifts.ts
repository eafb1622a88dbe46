import { z } from "zod"

import { OCCURRENCES } from "../rules/localTimes"
import { MAX_PLACES, SHIFT_MODES, SHIFT_STATUSES } from "../rules/shifts"
import { instant, pageOf, pageQuery, recordId, typedLine, typedText } from "./common"
import { defineRoute } from "./route"
import { hourlyRate, typedDate, typedTime } from "./workFields"

const PLACES_RULE = `Places must be a whole number from 1 to ${MAX_PLACES}`

export const shiftFields = z.object({
  title: typedLine("The title", 120).min(1, "Enter a title"),
  address: typedLine("The address", 300).min(1, "Enter the venue's address"),
  date: typedDate,
  start: typedTime,
  /** On the next day, when it is not after `start`. */
  end: typedTime,
  /** Needed only for a time that happens twice. */
  startOccurrence: z.enum(OCCURRENCES).optional(),
  endOccurrence: z.enum(OCCURRENCES).optional(),
  jobRoleId: recordId,
  places: z.int(PLACES_RULE).min(1, PLACES_RULE).max(MAX_PLACES, PLACES_RULE),
  /** A new shift without one takes its job role's default. */
  payRate: hourlyRate.optional(),
  notes: typedText("The notes", 4000).optional(),
  mode: z.enum(SHIFT_MODES),
  lat: z.number().min(-90).max(90).nullable().optional(),
  lng: z.number().min(-180).max(180).nullable().optional(),
})
export type ShiftFields = z.output<typeof shiftFields>

export const cancelReason = typedText("The reason", 500).min(1, "Give a reason")

/** The same for staff and managers, so it names nobody and has no charge rate. */
export const shift = z.object({
  id: z.string(),
  orgId: z.string(),
  orgName: z.string(),
  title: z.string(),
  address: z.string(),
  lat: z.number().nullable(),
  lng: z.number().nullable(),
  date: z.string(),
  start: z.string(),
  end: z.string(),
  timezone: z.string(),
  startsAt: instant,
  endsAt: instant,
  jobRoleId: z.string(),
  jobRoleName: z.string(),
  places: z.number(),
  filled: z.number(),
  placesLeft: z.number(),
  payRate: z.number(),
  currency: z.string(),
  notes: z.string(),
  mode: z.enum(SHIFT_MODES),
  status: z.enum(SHIFT_STATUSES),
  /** Rises when the time, place or pay changes. */
  version: z.number(),
  cancelReason: z.string().nullable(),
  createdBy: z.string(),
})
export type Shift = z.output<typeof shift>

const shiftFilter = z.enum(["upcoming", "drafts", "past"])
export type ShiftFilter = z.output<typeof shiftFilter>

export const shiftRoutes = {
  createShift: defineRoute({
    method: "POST",
    path: "/orgs/:id/shifts",
    summary: "Create a draft shift",
    access: { action: "shift.manage", on: "org" },
    creates: true,
    body: shiftFields,
    reply: shift,
  }),
  listShifts: defineRoute({
    method: "GET",
    path: "/orgs/:id/shifts",
    summary: "Upcoming shifts or drafts, soonest first; or ended and cancelled ones, latest first",
    access: { action: "shift.manage", on: "org" },
    query: pageQuery.extend({ show: shiftFilter.default("upcoming") }),
    reply: pageOf(shift),
  }),
  readShift: defineRoute({
    method: "GET",
    path: "/shifts/:id",
    summary: "One shift",
    access: { action: "shift.view", on: "shift" },
    reply: shift,
  }),
  editShift: defineRoute({
    method: "PATCH",
    path: "/shifts/:id",
    summary: "Change a shift, alerting the people booked; work already begun keeps its pay rate",
    access: { action: "shift.manage", on: "shift" },
    body: shiftFields.partial(),
    reply: shift,
  }),
  cancelShift: defineRoute({
    method: "POST",
    path: "/shifts/:id/cancel",
    summary: "Cancel a shift, keeping any hours already submitted",
    access: { action: "shift.manage", on: "shift" },
    body: z.object({ reason: cancelReason }),
    reply: shift,
  }),
  confirmTeam: defineRoute({
    method: "POST",
    path: "/shifts/:id/confirm",
    summary: "Book all of these available people, or none; the others available are not selected",
    access: { action: "shift.manage", on: "shift" },
    body: z.object({
      userIds: z
        .array(recordId)
        .min(1, "Choose at least one person")
        .max(MAX_PLACES, `A shift has at most ${MAX_PLACES} places`),
    }),
    reply: shift,
  }),
  takeOffShift: defineRoute({
    method: "POST",
    path: "/shifts/:id/take-off",
    summary: "Take someone off a shift, which reopens their place",
    access: { action: "shift.manage", on: "shift" },
    body: z.object({ userId: recordId, reason: typedText("The reason", 500).optional() }),
    reply: shift,
  }),
}
