import { stringify } from "csv-stringify/sync"

import type { CsvDialect, DateRange } from "@core/contract/payroll"
import { formatAmount, payFor } from "@core/rules/money"
import { shownName } from "@core/rules/text"
import { dateIn, timeIn } from "@core/rules/time"

import { Prisma, type Tx } from "../../database/client"
import { NAME_UNLESS_DELETED, publicName } from "../shared/names"
import { BOOKINGS_OF_SHIFT, SHIFT_ORDER, type ShiftKey, shiftsIn } from "./payroll.queries"

export const BATCH_ROWS = 500

interface Sheet {
  sheetId: string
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

interface Job extends ShiftKey {
  title: string
  roleName: string
  timezone: string
}

type Row = Job & (Sheet | { sheetId: null })

/**
 * The rows that follow `last`. A shift with no approved sheet still gives one empty row, so a
 * batch is full until the range ends, and no batch reads more shifts than it has rows.
 */
function readBatch(db: Tx, orgId: string, range: DateRange, last?: Row): Promise<Row[]> {
  const lastShift =
    last && Prisma.sql`(${last.date}, ${last.startsAt}::timestamptz, ${last.id}::uuid)`
  return db.$queryRaw<Row[]>`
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
      SELECT t.id AS "sheetId", t."userId", t."reviewedBy", t.start, t."end", t."breakMin",
        t."drivingMin", t."paidMinutes", t."payRate"
      FROM ${BOOKINGS_OF_SHIFT} AND t.status = 'approved' OFFSET 0) h ON true
    ${last ? Prisma.sql`WHERE s.id <> ${last.id}::uuid OR h."sheetId" > ${last.sheetId}::uuid` : Prisma.empty}
    ORDER BY ${SHIFT_ORDER}, h."sheetId" LIMIT ${Prisma.raw(String(BATCH_ROWS))}`
}

const DIALECTS: Record<CsvDialect, { delimiter: string; decimalMark: string }> = {
  comma: { delimiter: ",", decimalMark: "." },
  semicolon: { delimiter: ";", decimalMark: "," },
}

type Columns = Record<string, (row: Job & Sheet) => string | number>

function columnsFor(currency: string, decimalMark: string): Columns {
  const decimal = (text: string): string => text.replace(".", decimalMark)
  const money = (minor: number): string => decimal(formatAmount(minor, currency))
  const wallTime = (at: Date, zone: string): string => `${dateIn(at, zone)} ${timeIn(at, zone)}`
  return {
    Name: (row) => shownName(row.name),
    Role: (row) => row.roleName,
    Job: (row) => row.title,
    Date: (row) => row.date,
    Start: (row) => wallTime(row.start, row.timezone),
    End: (row) => wallTime(row.end, row.timezone),
    "Break minutes": (row) => row.breakMin,
    "Paid minutes": (row) => row.paidMinutes,
    // With two places, ten minutes at 60.00 would multiply out to 10.20.
    Hours: (row) => decimal((row.paidMinutes / 60).toFixed(4)),
    "Driving minutes": (row) => row.drivingMin ?? 0,
    Rate: (row) => money(row.payRate),
    Pay: (row) => money(payFor(row.paidMinutes, row.payRate)),
    Currency: () => currency,
    Approver: (row) => publicName(row.approver),
    "Person ID": (row) => row.userId,
    "Timesheet ID": (row) => row.sheetId,
  }
}

interface FileRequest extends DateRange {
  orgId: string
  currency: string
  dialect: CsvDialect
}

/** The file, a batch at a time. No connection is held between batches. */
export async function* hoursFile(
  db: Tx,
  { orgId, currency, dialect, ...range }: FileRequest,
): AsyncGenerator<string, void> {
  const { delimiter, decimalMark } = DIALECTS[dialect]
  const columns = columnsFor(currency, decimalMark)
  const cells = Object.values(columns)
  let last: Row | undefined
  do {
    const rows = await readBatch(db, orgId, range, last)
    const records = rows.flatMap((row) => (row.sheetId ? [cells.map((cell) => cell(row))] : []))
    yield stringify(last ? records : [Object.keys(columns), ...records], {
      bom: !last,
      delimiter,
      record_delimiter: "windows",
      escape_formulas: true,
      // Spreadsheets may split at either separator, which would start a cell in a name's middle.
      quoted_match: /[,;\t]/,
    })
    last = rows[BATCH_ROWS - 1]
  } while (last)
}
