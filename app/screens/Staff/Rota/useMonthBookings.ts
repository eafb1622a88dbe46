import type { QueryState } from "@/components/Common/queryState"
import type { Paging } from "@/components/Shifts/MoreButton"
import {
  useBookingPagesInfiniteQuery,
  useUpcomingPagesInfiniteQuery,
} from "@/services/api/bookingsApi"
import { daysOfMonth, monthOf } from "@/utils/dates"
import { rowsOf } from "@/utils/pages"
import type { Booking } from "@core/contract/bookings"
import { MAX_PAGE_SIZE } from "@core/contract/common"
import { hasEnded } from "@core/rules/shifts"

interface MonthBookings {
  query: QueryState<unknown> & Paging
  bookings: Booking[]
  /** Whether `bookings` holds all that is still to come in the month. */
  knowsAhead: boolean
}

/**
 * One month's bookings. The upcoming list is always kept saved, so it fills in for a month that has
 * not been read, or was last read longer ago.
 */
export function useMonthBookings(month: string): MonthBookings {
  const query = useBookingPagesInfiniteQuery({
    query: { ...daysOfMonth(month), limit: MAX_PAGE_SIZE },
  })
  const upcoming = useUpcomingPagesInfiniteQuery()
  const own = rowsOf(query.currentData)
  const readAt = upcoming.fulfilledTimeStamp ?? 0
  const knowsAhead = upcoming.currentData !== undefined && !upcoming.hasNextPage
  const isOlder = !query.currentData || (query.error && (query.fulfilledTimeStamp ?? 0) < readAt)
  if (!knowsAhead || !isOlder) return { query, bookings: own, knowsAhead }

  const ahead = rowsOf(upcoming.currentData).filter(({ shift }) => monthOf(shift.date) === month)
  const behind = own.filter(
    ({ id, shift }) => hasEnded(shift, readAt) && !ahead.some((other) => other.id === id),
  )
  return { query, bookings: [...behind, ...ahead], knowsAhead }
}
