import { Prisma } from "../../database/client"

// Conditions on a booking `b`. Its timesheet and shift are found by scalar subqueries, which the
// planner cannot trade for a scan of a whole table.

const HAS_TIMESHEET = Prisma.sql`(SELECT true FROM "Timesheet" WHERE "bookingId" = b.id)`

const CANCELLED_ONCE_BEGUN = Prisma.sql`
  b."startsAt" <= b."cancelledAt" AND (b."checkInAt" IS NOT NULL OR b."endsAt" > b."cancelledAt")`

/**
 * The work was cut short: the shift was cancelled once it had begun, or the person had checked in
 * and was taken off before its end. If they were booked again, the hours belong to that booking.
 */
const CUT_SHORT = Prisma.sql`${CANCELLED_ONCE_BEGUN}
  AND ((SELECT status = 'cancelled' FROM "Shift" WHERE id = b."shiftId")
    OR b."endsAt" > b."cancelledAt"
      AND coalesce(b."checkInReceivedAt", b."checkInAt") <= b."cancelledAt")
  AND (SELECT count(*) = 0 FROM "Booking" again
    WHERE again."shiftId" = b."shiftId" AND again."userId" = b."userId" AND again.id <> b.id
      AND again."createdAt" >= b."cancelledAt")`

/** Its hours are counted on: it is live, has a timesheet or was cut short, and is not closed. */
export const EXPECTS_HOURS = Prisma.sql`
  (b."didNotWorkAt" IS NULL AND (b."cancelledAt" IS NULL OR ${HAS_TIMESHEET} OR ${CUT_SHORT}))`

/** It has ended, and its hours are missing, recalled or returned. */
export function hoursAreDue(now: Date): Prisma.Sql {
  return Prisma.sql`NOT b."hoursIn" AND b."endsAt" <= ${now} AND ${EXPECTS_HOURS}`
}

/**
 * The condition of the partial indexes on open claims, which leaves out bookings that were given
 * up in advance. A query that spans many people must repeat it for those indexes to serve it.
 */
export const OPEN_CLAIM = Prisma.sql`NOT b."hoursIn" AND b."didNotWorkAt" IS NULL
  AND (b."cancelledAt" IS NULL OR b."cancelledAt" >= b."startsAt")`

/** `mayHaveWorked` of core/rules/timesheets, with cancellations counted only after `since`. */
export function mayHaveHours(since = new Date(0)): Prisma.Sql {
  return Prisma.sql`(${EXPECTS_HOURS}
    OR b."didNotWorkAt" IS NULL AND b."cancelledAt" > ${since} AND ${CANCELLED_ONCE_BEGUN})`
}
