import { type Obstacle, shiftObstacle, type ShiftState } from "./shifts"
import { epochMs, HOUR_MS, type Instant, type Span } from "./time"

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
export type OfferStatus = (typeof OFFER_STATUSES)[number]
export type OfferClosure = (typeof OFFER_CLOSURES)[number]
const DECLINE_NOTICE_MS = 24 * HOUR_MS

export interface OfferState {
  status: OfferStatus
  closedBy: OfferClosure | null
}

export function isBooked({ status }: Pick<OfferState, "status">): boolean {
  return status === "accepted" || status === "confirmed"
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
