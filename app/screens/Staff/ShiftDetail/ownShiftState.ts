import { bookingPill } from "@/components/Shifts/BookingRow"
import { OFFER_PILLS, SHIFT_PILLS, type StatusPill } from "@/components/Shifts/statuses"
import type { OwnShift } from "@core/contract/bookings"
import type { OfferClosure } from "@core/rules/offers"

const CLOSURES: Record<OfferClosure, string> = {
  filled: "Every place has been taken. You will be told if one reopens.",
  ended: "This shift has ended.",
  cancelled: "This shift has been cancelled.",
  passedOver: "The manager picked others for this shift.",
  takenOff: "A manager took you off this shift.",
  ineligible: "This offer is no longer open to you.",
}

interface OwnShiftState {
  pill: StatusPill
  /** What the pill alone does not say. */
  explanation?: string
}

/** Where a person stands with a shift that was offered to them. */
export function ownShiftState({ shift, offer, booking }: OwnShift, now: number): OwnShiftState {
  if (booking?.didNotWorkAt) {
    const explanation = "A manager marked this shift as not worked. If that is wrong, tell them."
    return { pill: bookingPill(booking, now), explanation }
  }
  if (shift.status === "cancelled") {
    return { pill: SHIFT_PILLS.cancelled, explanation: `Cancelled: ${shift.cancelReason}` }
  }
  if (booking && !booking.cancelledAt) return { pill: bookingPill(booking, now) }
  const pill = OFFER_PILLS[offer.status]
  if (offer.closedBy) return { pill, explanation: CLOSURES[offer.closedBy] }
  if (offer.status !== "available") return { pill }
  return { pill, explanation: "You are not booked yet. Your manager will pick the team." }
}
