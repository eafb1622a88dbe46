import { canGiveUpBooking } from "./offers"
import { hasEnded } from "./shifts"
import { epochMs, HOUR_MS, type Instant, type Span } from "./time"
import { type BookingState, hoursAreIn, mayHaveWorked } from "./timesheets"

export const CHECK_IN_OPENS_MS = 4 * HOUR_MS

export function bookingActions(
  booking: BookingState,
  shift: Span,
  now: Instant,
): Record<"checkIn" | "submit" | "recall", boolean> {
  const { cancelledAt, checkInAt, timesheet } = booking
  const isOver = hasEnded(shift, now)
  const isNear = epochMs(shift.startsAt) - epochMs(now) <= CHECK_IN_OPENS_MS
  return {
    checkIn: !cancelledAt && !checkInAt && isNear && !isOver,
    submit: isOver && mayHaveWorked(booking) && !hoursAreIn(timesheet),
    recall: timesheet?.status === "submitted",
  }
}

/** Once it is too late to decline, someone who has not arrived can still warn their managers. */
export function canReportAbsence(booking: Omit<BookingState, "timesheet">, now: Instant): boolean {
  const isAwaited = !booking.cancelledAt && !booking.checkInAt && !hasEnded(booking, now)
  return isAwaited && !canGiveUpBooking(booking, now)
}
