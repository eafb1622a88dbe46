import { hasEnded, hasStarted } from "./shifts"
import { epochMs, HOUR_MS, type Instant, type Span } from "./time"

export const TIMESHEET_STATUSES = ["draft", "submitted", "approved", "returned"] as const
export type TimesheetStatus = (typeof TIMESHEET_STATUSES)[number]
/** How long after a shift's end each reminder is due. */
export const REMINDERS_AFTER_MS = [2 * HOUR_MS, 24 * HOUR_MS] as const

/** Its times are the shift's, and stay as they were once it is cancelled. */
export interface BookingState extends Span {
  checkInAt: Instant | null
  cancelledAt: Instant | null
  timesheet: { status: TimesheetStatus } | null
}

/** Whether a booking can have hours: a cancelled one can, if its work may have begun. */
export function mayHaveWorked(booking: BookingState): boolean {
  const { cancelledAt, checkInAt, timesheet } = booking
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
