import type { NextPayRun, PayRunTotals } from "@core/contract/payroll"

import { Prisma, type Tx } from "../../database/client"
import type { PayRun } from "../../generated/prisma/client"
import { hoursAreDue, OPEN_CLAIM } from "../timesheets/hoursDue.queries"
import { namesOfLine, WHOLE_TIMESHEET } from "./hoursFile.queries"
import { BOOKINGS_OF_SHIFT, priceSql, shiftsIn } from "./payroll.queries"

export interface PayPeriod {
  orgId: string
  /** The first date that no run has covered. It is after `to` when this run covers no new dates. */
  from: string
  to: string
}

const SHIFT_CELLS = Prisma.sql`s.date, s."startsAt", s.title, s.timezone, s."jobRoleId"`

/** The queued timesheets `t`, each with its entry `late` and its shift `s`. */
function lateTimesheets(orgId: string): Prisma.Sql {
  return Prisma.sql`(SELECT * FROM "LateHours" WHERE "orgId" = ${orgId}::uuid) late
    CROSS JOIN LATERAL (SELECT * FROM "Timesheet" WHERE id = late."timesheetId" OFFSET 0) t
    CROSS JOIN LATERAL (
      SELECT * FROM "Shift"
      WHERE id = (SELECT "shiftId" FROM "Booking" WHERE id = t."bookingId") OFFSET 0) s`
}

/** The period's own timesheets, then late approvals, then the difference of each unpaid correction. */
function payableRows({ orgId, from, to }: PayPeriod): Prisma.Sql {
  const payOf = (revision: string): Prisma.Sql =>
    priceSql(Prisma.raw(`${revision}."payRate"`), revision)
  return Prisma.sql`
    SELECT ${SHIFT_CELLS}, h.*
    FROM "Shift" s CROSS JOIN LATERAL (
      SELECT ${WHOLE_TIMESHEET} FROM ${BOOKINGS_OF_SHIFT} AND t.status = 'approved' OFFSET 0) h
    WHERE ${shiftsIn(orgId, { from, to })}
    UNION ALL
    SELECT ${SHIFT_CELLS}, ${WHOLE_TIMESHEET} FROM ${lateTimesheets(orgId)}
    WHERE late."paidRevision" IS NULL AND s.date < ${from} AND s.date <= ${to}
    UNION ALL
    SELECT ${SHIFT_CELLS}, t.id, r.number, t."orgId", t."userId", r."createdBy", r.start, r."end",
      r."breakMin" - was."breakMin", r."paidMinutes" - was."paidMinutes",
      coalesce(r."drivingMin", 0) - coalesce(was."drivingMin", 0),
      r."payRate", ${payOf("r")} - ${payOf("was")}
    FROM ${lateTimesheets(orgId)}
    JOIN "TimesheetRevision" r ON r."timesheetId" = t.id AND r.number > late."paidRevision"
    JOIN "TimesheetRevision" was ON was."timesheetId" = t.id AND was.number = r.number - 1
    WHERE s.date < ${from}`
}

function totalsOf(from: string): Prisma.Sql {
  return Prisma.sql`
    count(*) FILTER (WHERE correction = 0)::int AS timesheets,
    count(*) FILTER (WHERE correction = 0 AND date < ${from})::int AS late,
    count(*) FILTER (WHERE correction > 0)::int AS corrections,
    coalesce(sum("paidMinutes"), 0)::int AS "paidMinutes", coalesce(sum(pay), 0)::float8 AS pay`
}

export async function sumPayableRows(db: Tx, period: PayPeriod): Promise<PayRunTotals> {
  const [totals] = await db.$queryRaw<[PayRunTotals]>`
    SELECT ${totalsOf(period.from)} FROM (${payableRows(period)}) h`
  return totals
}

/** Reads only open claims and the review queue, so it costs the same however long the history. */
export async function selectUnsettledBefore(
  db: Tx,
  now: Date,
  { orgId, from }: PayPeriod,
): Promise<NextPayRun["earlier"]> {
  const [earlier = null] = await db.$queryRaw<NextPayRun["earlier"][]>`
    SELECT min(date) AS "from", max(date) AS "to", json_build_object('upcoming', 0,
      'missing', count(*) FILTER (WHERE status IS NULL OR status = 'draft'),
      'submitted', count(*) FILTER (WHERE status = 'submitted'),
      'returned', count(*) FILTER (WHERE status = 'returned')) AS outstanding
    FROM (
      SELECT b."shiftId", (SELECT status FROM "Timesheet" WHERE "bookingId" = b.id) AS status
      FROM "Booking" b WHERE b."orgId" = ${orgId}::uuid AND ${OPEN_CLAIM} AND ${hoursAreDue(now)}
      UNION ALL
      SELECT (SELECT "shiftId" FROM "Booking" WHERE id = t."bookingId"), t.status
      FROM "Timesheet" t WHERE t."orgId" = ${orgId}::uuid AND t.status = 'submitted') unsettled
    CROSS JOIN LATERAL (SELECT date FROM "Shift" WHERE id = unsettled."shiftId" OFFSET 0) s
    WHERE date < ${from} HAVING count(*) > 0`
  return earlier
}

const STORED_CELLS = Prisma.sql`"timesheetId", correction, "userId", name, email, "payrollId",
  "approverId", approver, "roleName", title, date, timezone, start, "end", "breakMin",
  "paidMinutes", "drivingMin", "payRate", pay`

/** Copies the payable rows into a run, and takes them off the queue. Call it under `lockPayRuns`. */
export async function freezeRows(
  tx: Tx,
  payRunId: string,
  period: PayPeriod,
): Promise<PayRunTotals> {
  const { orgId, from, to } = period
  const [totals] = await tx.$queryRaw<[PayRunTotals]>`
    WITH frozen AS (
      INSERT INTO "PayRunRow" ("payRunId", position, ${STORED_CELLS})
      SELECT ${payRunId}::uuid,
        row_number() OVER (ORDER BY date, "startsAt", title, name, "timesheetId", correction),
        ${STORED_CELLS}
      FROM (SELECT h.*, ${namesOfLine(Prisma.sql`h."jobRoleId"`)} FROM (${payableRows(period)}) h) named
      RETURNING correction, date, "paidMinutes", pay)
    SELECT ${totalsOf(from)} FROM frozen`
  // Entries dated from `from` on are left from a reopened run. Those timesheets are found by date.
  await tx.$executeRaw`
    DELETE FROM "LateHours" WHERE "timesheetId" IN (
      SELECT t.id FROM ${lateTimesheets(orgId)}
      WHERE late."paidRevision" IS NOT NULL OR s.date <= ${to} OR s.date >= ${from})`
  // The insert waited for any account deletion that was under way, which could not see these rows.
  await tx.$executeRaw`
    UPDATE "PayRunRow" r SET
      email = (SELECT r.email FROM "User" WHERE id = r."userId" AND "deletedAt" IS NULL),
      approver = (SELECT r.approver FROM "User" WHERE id = r."approverId" AND "deletedAt" IS NULL)
    WHERE "payRunId" = ${payRunId}::uuid AND (
      SELECT bool_or("deletedAt" IS NOT NULL) FROM "User" WHERE id IN (r."userId", r."approverId"))`
  return totals
}

/** Queues a run's late hours and corrections again. Its own period's rows are found by date. */
export async function requeueRows(tx: Tx, { id, orgId, from }: PayRun): Promise<void> {
  await tx.$executeRaw`
    INSERT INTO "LateHours" ("timesheetId", "orgId", "paidRevision")
    SELECT "timesheetId", ${orgId}::uuid, nullif(min(correction), 0) - 1 FROM "PayRunRow"
    WHERE "payRunId" = ${id}::uuid AND coalesce(date < ${from}, true) GROUP BY "timesheetId"
    ON CONFLICT ("timesheetId") DO UPDATE SET "paidRevision" = excluded."paidRevision"`
}
