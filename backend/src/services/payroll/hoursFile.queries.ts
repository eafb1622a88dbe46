import type { DateRange } from "@core/contract/payroll"

import { Prisma, type Tx } from "../../database/client"
import { NAME_UNLESS_DELETED } from "../shared/names"
import { BOOKINGS_OF_SHIFT, SHIFT_ORDER, type ShiftKey, shiftsIn } from "./payroll.queries"

export const BATCH_ROWS = 500

interface ApprovedHours {
  timesheetId: string
  userId: string
  name: string
  approver: string | null
  start: Date
  end: Date
  breakMin: number
  drivingMin: number | null
  paidMinutes: number
  payRate: number
}

interface FileShift extends ShiftKey {
  title: string
  roleName: string
  timezone: string
}

export type HoursRow = FileShift & ApprovedHours
export type BatchRow = HoursRow | (FileShift & { timesheetId: null })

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
  return db.$queryRaw<BatchRow[]>`
    SELECT s.id, s.date, s."startsAt", s.title, s.timezone, h.*,
      (SELECT name FROM "JobRole" WHERE id = s."jobRoleId") AS "roleName",
      (SELECT name FROM "User" WHERE id = h."userId") AS name,
      (SELECT ${NAME_UNLESS_DELETED} FROM "User" u WHERE id = h."reviewedBy") AS approver
    FROM (
      SELECT id, date, "startsAt", title, timezone, "jobRoleId" FROM "Shift" s
      WHERE ${shiftsIn(orgId, { from: last?.date ?? range.from, to: range.to })}
        ${last ? Prisma.sql`AND (${SHIFT_ORDER}) >= ${lastShift}` : Prisma.empty}
      ORDER BY ${SHIFT_ORDER} LIMIT ${Prisma.raw(String(BATCH_ROWS + 1))}) s
    LEFT JOIN LATERAL (
      SELECT t.id AS "timesheetId", t."userId", t."reviewedBy", t.start, t."end", t."breakMin",
        t."drivingMin", t."paidMinutes", t."payRate"
      FROM ${BOOKINGS_OF_SHIFT} AND t.status = 'approved' OFFSET 0) h ON true
    ${last ? Prisma.sql`WHERE s.id <> ${last.id}::uuid OR h."timesheetId" > ${last.timesheetId}::uuid` : Prisma.empty}
    ORDER BY ${SHIFT_ORDER}, h."timesheetId" LIMIT ${Prisma.raw(String(BATCH_ROWS))}`
}
