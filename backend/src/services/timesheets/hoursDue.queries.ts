import { Prisma } from "../../database/client"

// Conditions on a booking `b`. The timesheet is found by a scalar subquery, which the planner cannot
// trade for a scan of every timesheet.

/** Its hours are counted on: it is live, or it was cancelled and has a timesheet all the same. */
export const EXPECTS_HOURS = Prisma.sql`
  (b."cancelledAt" IS NULL OR (SELECT true FROM "Timesheet" WHERE "bookingId" = b.id))`

/** It has ended, and its hours are missing, recalled or returned. */
export function hoursAreDue(now: Date): Prisma.Sql {
  return Prisma.sql`NOT b."hoursIn" AND b."endsAt" <= ${now} AND ${EXPECTS_HOURS}`
}

/** `mayHaveWorked` of core/rules/timesheets, with cancellations counted only after `since`. */
export function mayHaveHours(since = new Date(0)): Prisma.Sql {
  return Prisma.sql`(${EXPECTS_HOURS} OR b."cancelledAt" > ${since}
    AND b."startsAt" <= b."cancelledAt" AND (b."checkInAt" IS NOT NULL OR b."endsAt" > b."cancelledAt"))`
}
