import { z } from "zod"

import { instant, pageOf, pageQuery, recordId, typedText } from "./common"
import { offer } from "./offers"
import { defineRoute } from "./route"
import { shift } from "./shifts"
import { bareTimesheet } from "./timesheets"
import { sentInstant, typedDate } from "./workFields"

/** Carries all that a shift's detail screen shows, so that a saved list serves it offline. */
export const booking = z.object({
  id: z.string(),
  orgId: z.string(),
  shiftId: z.string(),
  userId: z.string(),
  startsAt: instant,
  endsAt: instant,
  /** The rate that this person is paid. */
  payRate: z.number(),
  checkInAt: instant.nullable(),
  checkInSynced: z.boolean(),
  cancelledAt: instant.nullable(),
  /** Since when there has been a booking, move or pay cut that they have not seen. */
  unseenSince: instant.nullable(),
  /** What they told the managers, if they said that they cannot come. */
  cannotAttendReason: z.string().nullable(),
  /** When a manager recorded that they did not work the shift. */
  didNotWorkAt: instant.nullable(),
  shift,
  offer,
  timesheet: bareTimesheet.nullable(),
})
export type Booking = z.output<typeof booking>

export const ownShift = z.object({
  shift,
  offer,
  /** The live booking, or else the latest cancelled one. */
  booking: booking.nullable(),
})
export type OwnShift = z.output<typeof ownShift>

const dateOrInstant = z.union([sentInstant, typedDate], {
  error: "from and to each take a date, such as 2027-03-27, or an instant",
})
export const cannotAttendReason = typedText("The reason", 500).min(1, "Tell your managers why")

const record = { action: "hours.record", on: "booking" } as const

export const bookingRoutes = {
  listBookings: defineRoute({
    method: "GET",
    path: "/bookings",
    summary:
      "The caller's live bookings in every organisation, soonest first. Dates bound the shift's " +
      "own date, both included; instants keep the shifts that touch the period",
    access: "signedIn",
    query: pageQuery.extend({ from: dateOrInstant.optional(), to: dateOrInstant.optional() }),
    reply: pageOf(booking),
  }),
  listHoursDue: defineRoute({
    method: "GET",
    path: "/orgs/:id/hours-due",
    summary:
      "The caller's ended bookings whose hours are missing, recalled or returned, oldest first",
    access: { action: "org.view", on: "org" },
    query: pageQuery,
    reply: pageOf(booking),
  }),
  readBooking: defineRoute({
    method: "GET",
    path: "/bookings/:id",
    summary: "One of the caller's bookings, live or cancelled",
    access: record,
    reply: booking,
  }),
  readOwnShift: defineRoute({
    method: "GET",
    path: "/shifts/:id/mine",
    summary: "A shift that was offered to the caller, with their own offer, booking and sheet",
    access: { action: "hours.record", on: "shift" },
    reply: ownShift,
  }),
  bookSomeone: defineRoute({
    method: "POST",
    path: "/shifts/:id/bookings",
    summary:
      "Book a member on a shift, with or without an offer, even once it has started or ended",
    access: { action: "shift.manage", on: "shift" },
    body: z.object({ userId: recordId }),
    reply: booking,
  }),
  checkIn: defineRoute({
    method: "POST",
    path: "/bookings/:id/check-in",
    summary: "Record the device's time of arrival; of several, the earliest is kept",
    access: record,
    body: z.object({
      at: sentInstant,
      /** How far ahead of the server the device's clock was known to be. Negative means slow. */
      clockErrorSec: z.int32().optional(),
    }),
    reply: booking,
  }),
  markBookingSeen: defineRoute({
    method: "POST",
    path: "/bookings/:id/seen",
    summary: "Record that the caller has seen the booking as it was at its `unseenSince`",
    access: record,
    body: z.object({ unseenSince: sentInstant }),
    reply: booking,
  }),
  reportCannotAttend: defineRoute({
    method: "PUT",
    path: "/bookings/:id/cannot-attend",
    summary: "Inside 24 hours, tell the managers why the caller cannot come; the booking stands",
    access: record,
    body: z.object({ reason: cannotAttendReason }),
    reply: booking,
  }),
  withdrawCannotAttend: defineRoute({
    method: "DELETE",
    path: "/bookings/:id/cannot-attend",
    summary: "Tell the managers that the caller can come after all",
    access: record,
    reply: booking,
  }),
}
