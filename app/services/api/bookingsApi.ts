import { serverNow } from "@/services/serverClock"
import { type Booking, bookingRoutes } from "@core/contract/bookings"
import { MAX_PAGE_SIZE, type Page } from "@core/contract/common"

import { api } from "./api"
import { mutationEndpoint, pagedEndpoint, queryEndpoint } from "./endpoints"

export const bookingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // The time is no argument, so that yesterday's saved reply is still found offline today.
    upcomingPages: build.infiniteQuery<Page<Booking>, void, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query: ({ pageParam }) => ({
        route: bookingRoutes.listBookings,
        args: {
          query: {
            from: new Date(serverNow()).toISOString(),
            limit: MAX_PAGE_SIZE,
            cursor: pageParam ?? undefined,
          },
        },
      }),
      providesTags: ["bookings"],
    }),
    bookingPages: pagedEndpoint(build, bookingRoutes.listBookings, ["bookings"]),
    hoursDuePages: pagedEndpoint(build, bookingRoutes.listHoursDue, ["bookings", "timesheets"]),
    readBooking: queryEndpoint(build, bookingRoutes.readBooking, ["bookings", "timesheets"]),
    readOwnShift: queryEndpoint(build, bookingRoutes.readOwnShift, ["offers", "bookings"]),
    markBookingSeen: mutationEndpoint(build, bookingRoutes.markBookingSeen, ["bookings"]),
    reportCannotAttend: mutationEndpoint(build, bookingRoutes.reportCannotAttend, ["bookings"]),
    withdrawCannotAttend: mutationEndpoint(build, bookingRoutes.withdrawCannotAttend, ["bookings"]),
  }),
})

export const {
  useUpcomingPagesInfiniteQuery,
  useBookingPagesInfiniteQuery,
  useHoursDuePagesInfiniteQuery,
  useReadBookingQuery,
  useReadOwnShiftQuery,
  useMarkBookingSeenMutation,
  useReportCannotAttendMutation,
  useWithdrawCannotAttendMutation,
} = bookingsApi
