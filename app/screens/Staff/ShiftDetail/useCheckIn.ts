import { checkInNow } from "@/services/offline/checkInQueue"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import type { Booking } from "@core/contract/bookings"

export interface CheckInState {
  /** The earlier of this device's time and the server's. */
  at: string | null
  /** Stored here, and not yet on the server. */
  waiting: boolean
  problem: string | undefined
  checkIn: () => void
}

export function useCheckIn(booking: Booking | null): CheckInState {
  const dispatch = useAppDispatch()
  const local = useAppSelector((state) => (booking ? state.checkIns[booking.id] : undefined))
  const times = [booking?.checkInAt, local?.state === "refused" ? null : local?.at]
  return {
    at: times.filter(Boolean).sort()[0] ?? null,
    waiting: local?.state === "waiting",
    problem: local?.state === "refused" ? local.message : undefined,
    checkIn: () => booking && dispatch(checkInNow(booking.id)),
  }
}
