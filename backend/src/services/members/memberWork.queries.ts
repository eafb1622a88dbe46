import type { z } from "zod"

import {
  type memberShift,
  type MemberShiftList,
  type MemberSummary,
  NO_SHOW_DAYS,
  RECENT_HOURS_DAYS,
} from "@core/contract/members"
import { DAY_MS, MAX_SHIFT_MS } from "@core/rules/time"

import { Prisma, type Tx } from "../../database/client"
import { JOB_ROLE_NAME, SHIFT_BRIEF } from "../home/home.queries"
import type { Actor } from "../shared/actor"
import { nextRows, type PageRequest } from "../shared/paging"
import { hoursAreDue } from "../timesheets/hoursDue.queries"

/** `bookedFrom` is the booking's own start, which the list is sorted by. */
export type MemberShiftRow = z.input<typeof memberShift> & { bookedFrom: Date }

/**
 * A manager recorded that they did not work, or took them off after the start with no check-in and
 * no hours. Someone who said that they could not come, or whose shift was cancelled, is no no-show.
 */
const IS_NO_SHOW = Prisma.sql`
  NOT b."hoursIn" AND b."cannotAttendAt" IS NULL AND s.status <> 'cancelled' AND (
    b."didNotWorkAt" IS NOT NULL
    OR b."cancelledAt" > b."startsAt" AND b."createdAt" < b."startsAt" AND b."checkInAt" IS NULL
      AND NOT EXISTS (
        SELECT FROM "Booking" WHERE "shiftId" = b."shiftId" AND "userId" = b."userId"
          AND "cancelledAt" IS NULL))`

function before(now: Date, ms: number): Date {
  return new Date(now.getTime() - ms)
}

/** A member's bookings `b` on shifts `s`. Each condition bounds the start, which is indexed. */
function bookingsOf({ orgId, userId }: Actor, show: MemberShiftList, now: Date): Prisma.Sql {
  const conditions: Record<MemberShiftList, Prisma.Sql> = {
    coming: Prisma.sql`
      b."startsAt" > ${before(now, MAX_SHIFT_MS)} AND b."endsAt" > ${now} AND b."cancelledAt" IS NULL`,
    worked: Prisma.sql`
      b."startsAt" < ${now} AND (b."hoursIn" OR ${hoursAreDue(now)} AND (${IS_NO_SHOW}) IS NOT TRUE)`,
    missed: Prisma.sql`
      b."startsAt" BETWEEN ${before(now, NO_SHOW_DAYS * DAY_MS)} AND ${now} AND ${IS_NO_SHOW}`,
  }
  return Prisma.sql`"Booking" b JOIN "Shift" s ON s.id = b."shiftId"
    WHERE b."userId" = ${userId}::uuid AND b."orgId" = ${orgId}::uuid AND ${conditions[show]}`
}

export function selectMemberShifts(
  db: Tx,
  now: Date,
  member: Actor,
  { show, ...page }: PageRequest & { show: MemberShiftList },
): Promise<MemberShiftRow[]> {
  const order = show === "coming" ? "ASC" : "DESC"
  return db.$queryRaw`
    SELECT ${SHIFT_BRIEF}, b.id AS "bookingId", ${JOB_ROLE_NAME},
      b."cannotAttendAt" IS NOT NULL AS "cannotAttend", b."didNotWorkAt" IS NOT NULL AS "didNotWork",
      b."startsAt" AS "bookedFrom",
      (SELECT json_build_object('id', t.id, 'status', t.status, 'paidMinutes', t."paidMinutes")
        FROM "Timesheet" t WHERE t."bookingId" = b.id AND t.status <> 'draft') AS timesheet
    FROM ${bookingsOf(member, show, now)}
      ${nextRows(page, { 'b."startsAt"': "instant", "b.id": "id" }, order)}`
}

export async function selectMemberFigures(
  db: Tx,
  now: Date,
  member: Actor,
): Promise<Omit<MemberSummary, "availability">> {
  const { orgId, userId } = member
  const [figures] = await db.$queryRaw<[Omit<MemberSummary, "availability">]>`
    SELECT
      (SELECT count(*)::int FROM ${bookingsOf(member, "coming", now)}) AS "comingShifts",
      (SELECT count(*)::int FROM ${bookingsOf(member, "missed", now)}) AS "noShows",
      (SELECT coalesce(sum(t."paidMinutes"), 0)::int FROM (
        SELECT * FROM "Timesheet" WHERE "userId" = ${userId}::uuid AND "orgId" = ${orgId}::uuid
          AND start > ${before(now, RECENT_HOURS_DAYS * DAY_MS)} OFFSET 0) t
        WHERE t.status IN ('submitted', 'approved')) AS "recentMinutes",
      (SELECT coalesce(json_agg(counts), '[]') FROM (
        SELECT "jobRoleId", count(*) FILTER (WHERE NOT booked) AS offers,
          count(*) FILTER (WHERE booked) AS bookings
        FROM (
          SELECT s."jobRoleId", true AS booked FROM ${bookingsOf(member, "coming", now)}
          UNION ALL
          SELECT s."jobRoleId", false FROM "Offer" f JOIN "Shift" s ON s.id = f."shiftId"
          WHERE f."userId" = ${userId}::uuid AND f."orgId" = ${orgId}::uuid
            AND f.status IN ('pending', 'available') AND s."endsAt" > ${now}) coming
        GROUP BY "jobRoleId") counts) AS "byJobRole"`
  return figures
}
