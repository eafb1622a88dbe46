import { useEffect } from "react"

import { checkInNow } from "@/services/offline/checkInQueue"
import { checkInSettled } from "@/store/checkInsSlice"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import type { Booking } from "@core/contract/bookings"
import { checkInFits } from "@core/rules/checkIn"

export interface CheckInState {
  /** The earlier of this device's time and the server's. */
  at: string | null
  /** Stored here, and not yet on the server. */
  waiting: boolean
  problem: string | undefined
  checkIn: () => void
}

/** A booking's check-in, as the server and this device together know it. */
export function useCheckIn(
  booking: Pick<Booking, "id" | "startsAt" | "endsAt" | "checkInAt"> | null,
): CheckInState {
  const dispatch = useAppDispatch()
  const local = useAppSelector((state) => (booking ? state.checkIns[booking.id] : undefined))
  const isOnServer = local?.state === "sent" && Boolean(booking?.checkInAt)
  const isForTheseTimes =
    booking &&
    local &&
    checkInFits({ checkInAt: local.at, checkInClockErrorSec: local.clockErrorSec }, booking)
  const counts = local?.state === "waiting" || (local?.state === "sent" && isForTheseTimes)

  // From then on the server alone decides, so a check-in that it clears is cleared here too.
  useEffect(() => {
    if (isOnServer) dispatch(checkInSettled(local.bookingId))
  }, [dispatch, isOnServer, local])

  return {
    at:
      [booking?.checkInAt, counts && local.at].filter((at) => typeof at === "string").sort()[0] ??
      null,
    waiting: local?.state === "waiting",
    problem: local?.state === "refused" ? local.message : undefined,
    checkIn: () => booking && dispatch(checkInNow(booking.id)),
  }
}
