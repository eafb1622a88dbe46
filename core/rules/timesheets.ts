import { hasEnded, hasStarted } from "./shifts"
import { epochMs, HOUR_MS, type Instant, minutesBetween, overlaps, type Span } from "./time"

export const TIMESHEET_STATUSES = ["draft", "submitted", "approved", "returned"] as const
export type TimesheetStatus = (typeof TIMESHEET_STATUSES)[number]
/** How long after a shift's end each reminder is due. */
export const REMINDERS_AFTER_MS = [2 * HOUR_MS, 24 * HOUR_MS] as const

/** Its times are the shift's, and stay as they were once it is cancelled. */
export interface BookingState extends Span {
  checkInAt: Instant | null
  cancelledAt: Instant | null
  didNotWorkAt?: Instant | null
  timesheet: { status: TimesheetStatus } | null
}

/** Whether a booking can have hours: a cancelled one can, if its work may have begun. */
export function mayHaveWorked(booking: BookingState): boolean {
  const { cancelledAt, checkInAt, timesheet } = booking
  if (booking.didNotWorkAt) return false
  if (!cancelledAt || timesheet) return true
  return hasStarted(booking, cancelledAt) && (checkInAt !== null || !hasEnded(booking, cancelledAt))
}

export function hoursAreIn(timesheet: BookingState["timesheet"]): boolean {
  return timesheet?.status === "submitted" || timesheet?.status === "approved"
}

/** How many of a shift's reminders have fallen due. */
export function remindersDue({ endsAt }: Span, now: Instant): number {
  return REMINDERS_AFTER_MS.filter((wait) => epochMs(endsAt) + wait <= epochMs(now)).length
}

/** A manager's reminder is sent at most once an hour. */
export function wasJustReminded(
  { remindedAt }: { remindedAt: Instant | null },
  now: Instant,
): boolean {
  return remindedAt !== null && Math.abs(epochMs(now) - epochMs(remindedAt)) < HOUR_MS
}

/** Where a booking's hours stand, as a manager sees it. A recalled timesheet counts as missing. */
export const HOURS_STATES = [
  "upcoming",
  "missing",
  "submitted",
  "returned",
  "approved",
  "didNotWork",
] as const
export type HoursState = (typeof HOURS_STATES)[number]

export const TIMESHEET_FLAGS = [
  "longer",
  "outside",
  "note",
  "takenOff",
  "cancelled",
  "deleted",
] as const
export type TimesheetFlag = (typeof TIMESHEET_FLAGS)[number]

/** How far hours may stray from the shift before a manager should look at them. */
export const FLAG_MARGIN_MIN = 15

interface FlaggableHours {
  start: Instant
  end: Instant
  note: string
  /** When the booking was cancelled. */
  cancelledAt: Instant | null
  userDeleted: boolean
  shift: Span & { status: string }
}

/** Why a timesheet needs a look of its own, and so is left out of Approve all. */
export function flagsOf({
  start,
  end,
  note,
  cancelledAt,
  userDeleted,
  shift,
}: FlaggableHours): TimesheetFlag[] {
  const overrun = minutesBetween(start, end) - minutesBetween(shift.startsAt, shift.endsAt)
  const stray = Math.max(minutesBetween(start, shift.startsAt), minutesBetween(shift.endsAt, end))
  const raised: Record<TimesheetFlag, boolean> = {
    longer: overrun > FLAG_MARGIN_MIN,
    outside: stray > FLAG_MARGIN_MIN || !overlaps({ startsAt: start, endsAt: end }, shift),
    note: note !== "",
    takenOff: cancelledAt !== null && shift.status !== "cancelled",
    cancelled: shift.status === "cancelled",
    deleted: userDeleted,
  }
  return TIMESHEET_FLAGS.filter((flag) => raised[flag])
}
