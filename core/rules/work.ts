import { epochMs, HOUR_MS, type Instant, type Span } from "./time"

// What a person may do next with a shift, an offer, a booking or a timesheet. The screens ask
// these to choose their buttons, and the server asks them again under its locks.

export const SHIFT_MODES = ["first", "confirm"] as const
export const SHIFT_STATUSES = ["draft", "offered", "filled", "cancelled", "completed"] as const
export const OFFER_STATUSES = [
  "pending",
  "accepted",
  "available",
  "declined",
  "confirmed",
  "notSelected",
  "withdrawn",
] as const
/** Why an offer is `notSelected` or `withdrawn`. */
export const OFFER_CLOSURES = [
  "filled",
  "ended",
  "cancelled",
  "passedOver",
  "takenOff",
  "ineligible",
] as const
export const TIMESHEET_STATUSES = ["draft", "submitted", "approved", "returned"] as const

export type ShiftMode = (typeof SHIFT_MODES)[number]
export type ShiftStatus = (typeof SHIFT_STATUSES)[number]
export type OfferStatus = (typeof OFFER_STATUSES)[number]
export type OfferClosure = (typeof OFFER_CLOSURES)[number]
export type TimesheetStatus = (typeof TIMESHEET_STATUSES)[number]

export const MAX_PLACES = 50
const DECLINE_NOTICE_MS = 24 * HOUR_MS
export const CHECK_IN_OPENS_MS = 4 * HOUR_MS
/** How long after a shift's end each reminder is due. */
export const REMINDERS_AFTER_MS = [2 * HOUR_MS, 24 * HOUR_MS] as const

export interface ShiftState extends Span {
  status: ShiftStatus
  mode: ShiftMode
  places: number
  filled: number
}

export interface OfferState {
  status: OfferStatus
  closedBy: OfferClosure | null
}

/** Its times are the shift's, and stay as they were once it is cancelled. */
export interface BookingState extends Span {
  checkInAt: Instant | null
  cancelledAt: Instant | null
  timesheet: { status: TimesheetStatus } | null
}

export function hasStarted({ startsAt }: Span, now: Instant): boolean {
  return epochMs(startsAt) <= epochMs(now)
}

export function hasEnded({ endsAt }: Span, now: Instant): boolean {
  return epochMs(endsAt) <= epochMs(now)
}

/** The status that a shift's times and bookings give it now, whatever was last stored. */
export function shiftStatusAt(shift: Omit<ShiftState, "mode">, now: Instant): ShiftStatus {
  if (shift.status === "draft" || shift.status === "cancelled") return shift.status
  if (hasEnded(shift, now)) return "completed"
  return shift.filled >= shift.places ? "filled" : "offered"
}

export function managerActions(
  shift: ShiftState,
  now: Instant,
): Record<"edit" | "cancel" | "send" | "confirm", boolean> {
  const status = shiftStatusAt(shift, now)
  return {
    edit: status !== "cancelled",
    cancel: status !== "cancelled",
    send: status === "offered" || (status === "draft" && !hasEnded(shift, now)),
    confirm: status === "offered" && shift.mode === "confirm",
  }
}

export function isBooked({ status }: Pick<OfferState, "status">): boolean {
  return status === "accepted" || status === "confirmed"
}

export type Obstacle = "shift_cancelled" | "too_late" | "offer_closed" | "shift_filled"

export const OBSTACLE_MESSAGES: Record<Obstacle, string> = {
  shift_cancelled: "This shift has been cancelled",
  too_late: "This shift has already ended",
  offer_closed: "This offer is no longer open to you",
  shift_filled: "This shift has just filled",
}

/** What stops anyone more from being offered or booked on the shift, or null. */
export function shiftObstacle(shift: ShiftState, now: Instant): Obstacle | null {
  if (shift.status === "cancelled") return "shift_cancelled"
  if (hasEnded(shift, now)) return "too_late"
  return shift.filled >= shift.places ? "shift_filled" : null
}

/** What stops someone who is not booked from saying yes to their offer, or null. */
export function offerObstacle(offer: OfferState, shift: ShiftState, now: Instant): Obstacle | null {
  const obstacle = shiftObstacle(shift, now)
  if (obstacle === "shift_cancelled" || obstacle === "too_late") return obstacle
  return offer.closedBy && offer.closedBy !== "filled" ? "offer_closed" : obstacle
}

export function canGiveUpBooking({ startsAt }: Span, now: Instant): boolean {
  return epochMs(startsAt) - epochMs(now) > DECLINE_NOTICE_MS
}

export function offerActions(
  offer: OfferState,
  shift: ShiftState,
  now: Instant,
): Record<"accept" | "available" | "decline", boolean> {
  if (isBooked(offer)) {
    return { accept: false, available: false, decline: canGiveUpBooking(shift, now) }
  }
  const isOpen = offerObstacle(offer, shift, now) === null
  return {
    accept: isOpen && shift.mode === "first",
    available: isOpen && shift.mode === "confirm" && offer.status !== "available",
    decline: isOpen && offer.status !== "declined",
  }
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

/** How many of a shift's reminders have fallen due. */
export function remindersDue({ endsAt }: Span, now: Instant): number {
  return REMINDERS_AFTER_MS.filter((wait) => epochMs(endsAt) + wait <= epochMs(now)).length
}
