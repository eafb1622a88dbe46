import type { DateRange } from "@core/contract/payroll"

import { Prisma, type Tx } from "../../database/client"
import { managerName, payrollName } from "../timesheets/personNames.queries"
import type { HoursLine, PersonLine } from "./csvFiles"
import {
  BOOKINGS_OF_SHIFT,
  PAY_OF_TIMESHEET,
  SHIFT_ORDER,
  type ShiftKey,
  shiftsIn,
} from "./payroll.queries"

export const BATCH_ROWS = 500

export type BatchRow = ShiftKey & (HoursLine | { timesheetId: null })

/** The figures of timesheet `t`, as one row of a file holds them. */
export const WHOLE_TIMESHEET = Prisma.sql`
  t.id AS "timesheetId", 0 AS correction, t."orgId", t."userId", t."reviewedBy" AS "approverId",
  t.start, t."end", t."breakMin", t."paidMinutes", coalesce(t."drivingMin", 0) AS "drivingMin",
  t."payRate", ${PAY_OF_TIMESHEET} AS pay`

/** Who the row `h` pays, as they are known now. A deleted account has no email. */
const PAYEE = Prisma.sql`
  ${payrollName('h."orgId"', 'h."userId"')} AS name,
  (SELECT email FROM "User" WHERE id = h."userId") AS email,
  (SELECT "payrollId" FROM "Membership"
    WHERE "orgId" = h."orgId" AND "userId" = h."userId") AS "payrollId"`

/** The names that go with the row `h`, whose shift has the job role `roleId`. */
export function namesOfLine(roleId: Prisma.Sql): Prisma.Sql {
  return Prisma.sql`${PAYEE}, ${managerName('h."orgId"', 'h."approverId"')} AS approver,
    (SELECT name FROM "JobRole" WHERE id = ${roleId}) AS "roleName"`
}

/**
 * The rows that follow `last`. A shift with no approved timesheet still gives one empty row, so a
 * batch is full until the range ends, and no batch reads more shifts than it has rows.
 */
export function readBatch(
  db: Tx,
  orgId: string,
  range: DateRange,
  last?: BatchRow,
): Promise<BatchRow[]> {
  const lastShift =
    last && Prisma.sql`(${last.date}, ${last.startsAt}::timestamptz, ${last.id}::uuid)`
  return db.$queryRaw`
    SELECT s.id, s.date, s."startsAt", s.title, s.timezone, h.*,
      ${namesOfLine(Prisma.sql`s."jobRoleId"`)}
    FROM (
      SELECT id, date, "startsAt", title, timezone, "jobRoleId" FROM "Shift" s
      WHERE ${shiftsIn(orgId, { from: last?.date ?? range.from, to: range.to })}
        ${last ? Prisma.sql`AND (${SHIFT_ORDER}) >= ${lastShift}` : Prisma.empty}
      ORDER BY ${SHIFT_ORDER} LIMIT ${Prisma.raw(String(BATCH_ROWS + 1))}) s
    LEFT JOIN LATERAL (
      SELECT ${WHOLE_TIMESHEET}
      FROM ${BOOKINGS_OF_SHIFT} AND t.status = 'approved' OFFSET 0) h ON true
    ${last ? Prisma.sql`WHERE s.id <> ${last.id}::uuid OR h."timesheetId" > ${last.timesheetId}::uuid` : Prisma.empty}
    ORDER BY ${SHIFT_ORDER}, h."timesheetId" LIMIT ${Prisma.raw(String(BATCH_ROWS))}`
}

/** Sums over the rows `h` of one person. */
export const PERSON_SUMS = Prisma.sql`
  count(*) FILTER (WHERE h.correction = 0)::int AS timesheets,
  sum(h."paidMinutes")::int AS "paidMinutes", sum(h."drivingMin")::int AS "drivingMin",
  sum(h.pay)::bigint AS pay`

export function selectPeopleInRange(
  db: Tx,
  orgId: string,
  range: DateRange,
): Promise<PersonLine[]> {
  return db.$queryRaw`
    SELECT * FROM (
      SELECT h.*, ${PAYEE} FROM (
        SELECT h."orgId", h."userId", ${PERSON_SUMS}
        FROM "Shift" s CROSS JOIN LATERAL (
          SELECT ${WHOLE_TIMESHEET} FROM ${BOOKINGS_OF_SHIFT} AND t.status = 'approved' OFFSET 0) h
        WHERE ${shiftsIn(orgId, range)} GROUP BY h."orgId", h."userId") h) people
    ORDER BY lower(name), "userId"`
}
