import { stringify } from "csv-stringify/sync"

import type { CsvDialect, DateRange } from "@core/contract/payroll"
import { formatAmount, payFor } from "@core/rules/money"
import { shownName } from "@core/rules/text"
import { dateIn, timeIn } from "@core/rules/time"

import type { Tx } from "../../database/client"
import { publicName } from "../shared/names"
import { BATCH_ROWS, type BatchRow, type HoursRow, readBatch } from "./hoursFile.queries"

const DIALECTS: Record<CsvDialect, { delimiter: string; decimalMark: string }> = {
  comma: { delimiter: ",", decimalMark: "." },
  semicolon: { delimiter: ";", decimalMark: "," },
}

type Columns = Record<string, (row: HoursRow) => string | number>

function columnsFor(currency: string, decimalMark: string): Columns {
  const decimal = (text: string): string => text.replace(".", decimalMark)
  const money = (minor: number): string => decimal(formatAmount(minor, currency))
  const localTime = (at: Date, zone: string): string => `${dateIn(at, zone)} ${timeIn(at, zone)}`
  return {
    Name: (row) => shownName(row.name),
    Role: (row) => row.roleName,
    Job: (row) => row.title,
    Date: (row) => row.date,
    Start: (row) => localTime(row.start, row.timezone),
    End: (row) => localTime(row.end, row.timezone),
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
    "Timesheet ID": (row) => row.timesheetId,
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
  let last: BatchRow | undefined
  do {
    const rows = await readBatch(db, orgId, range, last)
    const records = rows.flatMap((row) => (row.timesheetId ? [cells.map((cell) => cell(row))] : []))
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
