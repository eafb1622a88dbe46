import { useMemo } from "react"

import { bookingsApi, useReadBookingQuery, useReadOwnShiftQuery } from "@/services/api/bookingsApi"
import { offersApi } from "@/services/api/offersApi"
import { shiftsApi, useReadShiftQuery } from "@/services/api/shiftsApi"
import { timesheetsApi, useReadTimesheetQuery } from "@/services/api/timesheetsApi"
import { useAppSelector } from "@/store/hooks"
import type { RootState } from "@/store/types"
import type { Booking, OwnShift } from "@core/contract/bookings"
import type { Page } from "@core/contract/common"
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

/** A paged endpoint. Its rows' type is read from it, so a renamed or changed list fails to compile. */
interface List {
  name: string
  Types: { ResultType: Page<unknown> }
}

type RowOf<Endpoint extends List> = Endpoint["Types"]["ResultType"]["items"][number]

function newestRow<Endpoint extends List>(
  state: RootState,
  lists: readonly Endpoint[],
  matches: (row: RowOf<Endpoint>) => boolean,
  newerThan: number,
): RowOf<Endpoint> | undefined {
  let newest: RowOf<Endpoint> | undefined
  let newestAt = newerThan
  for (const entry of Object.values(state.api.queries)) {
    const readAt = entry?.fulfilledTimeStamp ?? 0
    if (readAt <= newestAt || !lists.some(({ name }) => name === entry?.endpointName)) continue
    const { pages = [] } = (entry?.data ?? {}) as { pages?: Page<RowOf<Endpoint>>[] }
    const row = pages.flatMap((page) => page.items).find(matches)
    if (row) [newest, newestAt] = [row, readAt]
  }
  return newest
}

/** The query's own reply, unless it has none or cannot refresh it and a list has a later one. */
function useOrSavedRow<Data, Endpoint extends List>(
  query: Read<Data>,
  lists: readonly Endpoint[],
  matches: (row: RowOf<Endpoint>) => boolean,
  asData: (row: RowOf<Endpoint>) => Data,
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

const { upcomingPages, bookingPages, hoursDuePages } = bookingsApi.endpoints
const { offerPages } = offersApi.endpoints
const { shiftPages } = shiftsApi.endpoints
const { timesheetPages } = timesheetsApi.endpoints

const BOOKING_LISTS = [upcomingPages, bookingPages, hoursDuePages]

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
  const lists = [...BOOKING_LISTS, offerPages]
  return useOrSavedRow(query, lists, (row) => row.shiftId === id, asOwnShift)
}

/** The part of a booking that its timesheet needs. */
export type Worked = Pick<
  Booking,
  | "id"
  | "startsAt"
  | "endsAt"
  | "payRate"
  | "checkInAt"
  | "cancelledAt"
  | "didNotWorkAt"
  | "shift"
  | "timesheet"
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
    didNotWorkAt: row.didNotWorkAt,
    timesheet: row,
  }
}

export function useWorked(id: string): Read<Worked> {
  const query = useReadBookingQuery({ params: { id } })
  const lists = [...BOOKING_LISTS, timesheetPages]
  const isIt = (row: Booking | Timesheet): boolean =>
    ("offer" in row ? row.id : row.bookingId) === id
  return useOrSavedRow(query, lists, isIt, asWorked)
}

export function useManagedShift(id: string): Read<Shift> {
  const query = useReadShiftQuery({ params: { id } })
  return useOrSavedRow(query, [shiftPages], (row) => row.id === id, itself)
}

export function useTimesheet(id: string): Read<Timesheet> {
  const query = useReadTimesheetQuery({ params: { id } })
  return useOrSavedRow(query, [timesheetPages], (row) => row.id === id, itself)
}
