import { epochMs, type Instant, type Span } from "./time"

// These rules say what may be done next with a shift. The screens use them to choose their buttons,
// and the server checks them again under its locks.

export const SHIFT_MODES = ["first", "confirm"] as const
export const SHIFT_STATUSES = ["draft", "offered", "filled", "cancelled", "completed"] as const

export type ShiftMode = (typeof SHIFT_MODES)[number]
export type ShiftStatus = (typeof SHIFT_STATUSES)[number]

export const MAX_PLACES = 50
/** The most shifts that one request may copy or delete. */
export const MAX_SHIFTS_AT_ONCE = 1000
/** The most drafts that one request may send. Each is a fan-out, so the apps send more in parts. */
export const MAX_SENDS_AT_ONCE = 100

export interface ShiftState extends Span {
  status: ShiftStatus
  mode: ShiftMode
  places: number
  filled: number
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
): Record<"edit" | "cancel" | "delete" | "send" | "confirm" | "book", boolean> {
  const status = shiftStatusAt(shift, now)
  return {
    edit: status !== "cancelled",
    cancel: status !== "cancelled" && status !== "draft",
    delete: status === "draft",
    book: status !== "cancelled" && shift.filled < shift.places,
    send: status === "offered" || (status === "draft" && !hasEnded(shift, now)),
    confirm: status === "offered" && shift.mode === "confirm",
  }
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

export function timesDiffer(a: Span, b: Span): boolean {
  return epochMs(a.startsAt) !== epochMs(b.startsAt) || epochMs(a.endsAt) !== epochMs(b.endsAt)
}

/** Once a shift has started, its rate and role decide wages, so changing either needs a reason. */
export function needsReasonToReprice(shift: Span & { status: ShiftStatus }, now: Instant): boolean {
  return shift.status !== "draft" && hasStarted(shift, now)
}
