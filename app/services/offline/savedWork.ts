import { useMemo } from "react"

import { useReadBookingQuery, useReadOwnShiftQuery } from "@/services/api/bookingsApi"
import { useReadShiftQuery } from "@/services/api/shiftsApi"
import { useReadTimesheetQuery } from "@/services/api/timesheetsApi"
import { useAppSelector } from "@/store/hooks"
import type { RootState } from "@/store/types"
import type { Booking, OwnShift } from "@core/contract/bookings"
import type { OwnOffer } from "@core/contract/offers"
import type { Shift } from "@core/contract/shifts"
import type { Timesheet } from "@core/contract/timesheets"

// A list's rows carry all that their detail screens show. So a detail opens at once, and opens
// offline, even if it has never been read by itself.

interface Read<Data> {
  currentData?: Data
  error?: unknown
  isFetching: boolean
  fulfilledTimeStamp?: number
  refetch: () => unknown
}

interface Rows {
  upcomingPages: Booking
  bookingPages: Booking
  hoursDuePages: Booking
  ownOfferPages: OwnOffer
  shiftPages: Shift
  timesheetPages: Timesheet
}

function newestRow<List extends keyof Rows>(
  state: RootState,
  lists: readonly List[],
  matches: (row: Rows[List]) => boolean,
  newerThan: number,
): Rows[List] | undefined {
  let newest: Rows[List] | undefined
  let newestAt = newerThan
  for (const entry of Object.values(state.api.queries)) {
    const readAt = entry?.fulfilledTimeStamp ?? 0
    if (readAt <= newestAt || !lists.includes(entry?.endpointName as List)) continue
    const { pages = [] } = (entry?.data ?? {}) as { pages?: { items: Rows[List][] }[] }
    const row = pages.flatMap((page) => page.items).find(matches)
    if (row) [newest, newestAt] = [row, readAt]
  }
  return newest
}

/** The query's own reply, unless it has none or cannot refresh it and a list has a later one. */
function useOrSavedRow<Data, List extends keyof Rows>(
  query: Read<Data>,
  lists: readonly List[],
  matches: (row: Rows[List]) => boolean,
  asData: (row: Rows[List]) => Data,
): Read<Data> {
  const { currentData, error, fulfilledTimeStamp = 0 } = query
  const row = useAppSelector((state) =>
    currentData && !error
      ? undefined
      : newestRow(state, lists, matches, currentData ? fulfilledTimeStamp : 0),
  )
  const saved = useMemo(() => row && asData(row), [row, asData])
  return saved ? { ...query, currentData: saved } : query
}

const BOOKING_LISTS = ["upcomingPages", "bookingPages", "hoursDuePages"] as const

function itself<Row>(row: Row): Row {
  return row
}

function asOwnShift(row: Booking | OwnOffer): OwnShift {
  return "offer" in row
    ? { shift: row.shift, offer: row.offer, booking: row }
    : { shift: row.shift, offer: row, booking: null }
}

export function useOwnShift(id: string): Read<OwnShift> {
  const query = useReadOwnShiftQuery({ params: { id } })
  const lists = [...BOOKING_LISTS, "ownOfferPages"] as const
  return useOrSavedRow(query, lists, (row) => row.shiftId === id, asOwnShift)
}

/** The part of a booking that its timesheet needs. */
export type Worked = Pick<
  Booking,
  "id" | "startsAt" | "endsAt" | "payRate" | "checkInAt" | "cancelledAt" | "shift" | "timesheet"
>

function asWorked(row: Booking | Timesheet): Worked {
  if ("offer" in row) return row
  const { bookingId, payRate, checkInAt, shift } = row
  const { startsAt, endsAt } = shift
  return {
    id: bookingId,
    startsAt,
    endsAt,
    payRate,
    checkInAt,
    shift,
    cancelledAt: null,
    timesheet: row,
  }
}

export function useWorked(id: string): Read<Worked> {
  const query = useReadBookingQuery({ params: { id } })
  const lists = [...BOOKING_LISTS, "timesheetPages"] as const
  const isIt = (row: Booking | Timesheet): boolean =>
    ("offer" in row ? row.id : row.bookingId) === id
  return useOrSavedRow(query, lists, isIt, asWorked)
}

export function useManagedShift(id: string): Read<Shift> {
  const query = useReadShiftQuery({ params: { id } })
  return useOrSavedRow(query, ["shiftPages"], (row) => row.id === id, itself)
}

export function useTimesheet(id: string): Read<Timesheet> {
  const query = useReadTimesheetQuery({ params: { id } })
  return useOrSavedRow(query, ["timesheetPages"], (row) => row.id === id, itself)
}
