import { useEffect, useSyncExternalStore } from "react"
import { useIsFocused } from "@react-navigation/native"

import { useMarkBookingSeenMutation } from "@/services/api/bookingsApi"
import { useGateways } from "@/services/hooks/useGateways"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import type { Booking } from "@core/contract/bookings"

/** Tells the managers that a new or changed booking has been seen, once it really is on screen. */
export function useMarkSeen(booking: Booking | null): void {
  const { lifecycle } = useGateways()
  const [markSeen] = useMarkBookingSeenMutation()
  const isActive = useSyncExternalStore(lifecycle.onChange, lifecycle.isActive)
  const isOnScreen = useIsFocused() && isActive
  const offline = useIsOffline()
  const { id, unseenSince } = booking ?? {}
  useEffect(() => {
    if (id && unseenSince && isOnScreen && !offline) {
      void markSeen({ params: { id }, body: { unseenSince } })
    }
  }, [id, unseenSince, isOnScreen, offline, markSeen])
}
