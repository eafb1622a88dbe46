import { z } from "zod"

import { OCCURRENCES } from "../rules/localTimes"
import {
  MAX_PLACES,
  MAX_SENDS_AT_ONCE,
  MAX_SHIFTS_AT_ONCE,
  SHIFT_MODES,
  SHIFT_STATUSES,
} from "../rules/shifts"
import { readStartTime } from "../rules/typedTime"
import { instant, nothing, pageOf, pageQuery, recordId, typedLine, typedText } from "./common"
import { defineRoute } from "./route"
import { hourlyRate, readWith, typedDate, typedTime } from "./workFields"

const PLACES_RULE = `Places must be a whole number from 1 to ${MAX_PLACES}`

export const shiftFields = z.object({
  title: typedLine("The title", 120).min(1, "Enter a title"),
  address: typedLine("The address", 300).min(1, "Enter the venue's address"),
  date: typedDate,
  /** "24:00" is the midnight at the end of `date`, and is stored as 00:00 on the next day. */
  start: readWith(readStartTime).meta({ examples: ["09:00"] }),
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

export const optionalReason = typedText("The reason", 500)
export const cancelReason = optionalReason.min(1, "Give a reason")

export const shiftChanges = shiftFields.partial().extend({
  /** Needed to change the rate or role of a shift that has started. */
  reason: optionalReason.optional(),
})
export type ShiftChanges = z.output<typeof shiftChanges>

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

function shiftIds(max: number): z.ZodArray<typeof recordId> {
  return z
    .array(recordId)
    .min(1, "Choose at least one shift")
    .max(max, `Choose at most ${max} shifts at a time`)
}

const MAX_DAYS_LATER = 366
const DAYS_RULE = `days must be a whole number from 0 to ${MAX_DAYS_LATER}`

export const copyRequest = z
  .object({
    shiftIds: shiftIds(MAX_SHIFTS_AT_ONCE),
    /** How many days later each copy is. Give this or `dates`. */
    days: z.int(DAYS_RULE).min(0, DAYS_RULE).max(MAX_DAYS_LATER, DAYS_RULE).optional(),
    dates: z.array(typedDate).min(1, "Choose at least one date").max(MAX_SHIFTS_AT_ONCE).optional(),
    /** Leaves out a copy when its day already has a shift with that title, venue, role and times. */
    skipExisting: z.boolean().optional(),
  })
  .refine(({ days, dates }) => (days === undefined) !== (dates === undefined), {
    error: "Give either days or dates",
    path: ["days"],
  })
  .refine(
    (request) => request.shiftIds.length * (request.dates?.length ?? 1) <= MAX_SHIFTS_AT_ONCE,
    {
      error: `At most ${MAX_SHIFTS_AT_ONCE} copies can be made at a time`,
      path: ["dates"],
    },
  )
export type CopyRequest = z.output<typeof copyRequest>

/** A shift that was left out of a copy or a send. The message names it and says why. */
const skippedShift = z.object({ shiftId: z.string(), message: z.string() })
export type SkippedShift = z.output<typeof skippedShift>

const manageOrg = { action: "shift.manage", on: "org" } as const

export const shiftRoutes = {
  createShift: defineRoute({
    method: "POST",
    path: "/orgs/:id/shifts",
    summary: "Create a draft shift",
    access: manageOrg,
    creates: true,
    body: shiftFields,
    reply: shift,
  }),
  listShifts: defineRoute({
    method: "GET",
    path: "/orgs/:id/shifts",
    summary: "Upcoming shifts or drafts, soonest first; or ended and cancelled ones, latest first",
    access: manageOrg,
    query: pageQuery.extend({ show: shiftFilter.default("upcoming") }),
    reply: pageOf(shift),
  }),
  listSuggestions: defineRoute({
    method: "GET",
    path: "/orgs/:id/shifts/suggestions",
    summary: "The titles and venues of the latest shifts, each once",
    access: manageOrg,
    reply: z.object({ titles: z.array(z.string()), addresses: z.array(z.string()) }),
  }),
  copyShifts: defineRoute({
    method: "POST",
    path: "/orgs/:id/shifts/copy",
    summary: "Copy shifts to later days or to chosen dates, as drafts at the same clock times",
    access: manageOrg,
    creates: true,
    body: copyRequest,
    reply: pageOf(shift).extend({ skipped: z.array(skippedShift) }),
  }),
  sendDrafts: defineRoute({
    method: "POST",
    path: "/orgs/:id/shifts/send",
    summary: "Offer each of these drafts to all in its job role",
    access: manageOrg,
    body: z.object({ shiftIds: shiftIds(MAX_SENDS_AT_ONCE) }),
    /** `sent` includes any that had been sent already. */
    reply: z.object({ sent: z.array(z.string()), skipped: z.array(skippedShift) }),
  }),
  deleteDrafts: defineRoute({
    method: "POST",
    path: "/orgs/:id/shifts/delete",
    summary: "Delete these drafts, or none if one of them has been sent",
    access: manageOrg,
    body: z.object({ shiftIds: shiftIds(MAX_SHIFTS_AT_ONCE) }),
    reply: nothing,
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
    summary: "Change a shift, alerting the people booked; a new rate reprices all unapproved hours",
    access: { action: "shift.manage", on: "shift" },
    body: shiftChanges,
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
    body: z.object({ userId: recordId, reason: optionalReason.optional() }),
    reply: shift,
  }),
}
