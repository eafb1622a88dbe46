import type { ReactElement } from "react"

import { RowOutcome } from "@/components/Common/RowOutcome"
import { useReadOwnShiftQuery } from "@/services/api/bookingsApi"
import { selectClosedOffer } from "@/store/closedOffersSlice"
import { useAppSelector } from "@/store/hooks"
import type { Offer, OwnOffer } from "@core/contract/offers"
import type { Shift } from "@core/contract/shifts"
import { isBooked, offerObstacle } from "@core/rules/offers"

const REASONS = {
  shift_cancelled: "This shift was cancelled",
  too_late: "This shift has ended",
  offer_closed: "No longer open to you",
  shift_filled: "Every place has been taken",
}

function whyClosed(offer: Offer, shift: Shift, now: number): string {
  if (isBooked(offer)) return "You're booked"
  const obstacle = offerObstacle(offer, shift, now)
  if (obstacle) return REASONS[obstacle]
  return offer.status === "declined" ? "You declined this" : "This offer has changed"
}

interface ClosedOfferOutcomeProps {
  offer: OwnOffer
  now: number
}

/** Says why an offer has left the list without a tap on this device. */
export function ClosedOfferOutcome({ offer, now }: ClosedOfferOutcomeProps): ReactElement {
  const pushed = useAppSelector((state) => selectClosedOffer(state, offer.id))
  // A live update brings the reason with it. Only a card that left during a read needs another.
  const read = useReadOwnShiftQuery(
    { params: { id: offer.shiftId } },
    { skip: pushed !== undefined },
  )
  const own = pushed ? { offer: pushed, shift: pushed.shift } : !read.isFetching && read.currentData
  if (!own) return <RowOutcome text="This offer has closed" />
  return <RowOutcome text={whyClosed(own.offer, own.shift, now)} done={isBooked(own.offer)} />
}
