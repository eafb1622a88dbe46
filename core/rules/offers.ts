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

/** What became of an offer, as a manager needs to read it. It tells apart the ways of being withdrawn. */
export const REPLY_OUTCOMES = [
  "accepted",
  "confirmed",
  "available",
  "pending",
  "declined",
  "gaveUp",
  "takenOff",
  "didNotWork",
  "notSelected",
  "neverReplied",
  "cancelled",
  "withdrawn",
] as const
export type ReplyOutcome = (typeof REPLY_OUTCOMES)[number]

export interface ReplyFacts extends OfferState {
  hasReplied: boolean
  /** They have had a booking on the shift, live or not. */
  wasBooked: boolean
  didNotWork: boolean
}

export function replyOutcome(facts: ReplyFacts): ReplyOutcome {
  const { status, closedBy, hasReplied, wasBooked, didNotWork } = facts
  if (didNotWork) return "didNotWork"
  if (status === "declined" && wasBooked) return "gaveUp"
  if (status !== "withdrawn") return status
  if (closedBy === "takenOff") return wasBooked ? "takenOff" : "withdrawn"
  if (closedBy === "ineligible") return "withdrawn"
  if (closedBy === "cancelled" && (hasReplied || wasBooked)) return "cancelled"
  return "neverReplied"
}
