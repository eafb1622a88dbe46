import { stringify } from "csv-stringify/sync"

import type { CsvDialect } from "@core/contract/payroll"
import { formatAmount } from "@core/rules/money"
import { shownName } from "@core/rules/text"
import { dateIn, timeIn } from "@core/rules/time"

import { publicName } from "../shared/names"

// The columns of the payroll files, which a date range and a pay run share. A pay run's file must
// download the same for ever, so a change to a column here has to spare the runs closed before it.

export interface Payee {
  userId: string
  name: string
  email: string | null
  payrollId: string | null
}

interface Sums {
  paidMinutes: number
  drivingMin: number
  pay: number | bigint
}

export interface HoursLine extends Payee, Sums {
  timesheetId: string
  /** The number of the correction whose difference this is. 0 for a whole timesheet. */
  correction: number
  roleName: string
  title: string
  date: string
  timezone: string
  start: Date
  end: Date
  breakMin: number
  payRate: number
  approver: string | null
}

export interface PersonLine extends Payee, Sums {
  timesheets: number
}

export interface FileFormat {
  currency: string
  dialect: CsvDialect
}

/** A number that is already written out. Unlike text, it may start with a minus sign. */
interface Decimal {
  digits: string
}

type Columns<Line> = Record<
  string,
  (line: Line, currency: string) => string | number | Decimal | null
>

const DIALECTS: Record<CsvDialect, { delimiter: string; decimalMark: string }> = {
  comma: { delimiter: ",", decimalMark: "." },
  semicolon: { delimiter: ";", decimalMark: "," },
}

function money(minor: number | bigint, currency: string): Decimal {
  return { digits: formatAmount(Number(minor), currency) }
}

/** With two places, ten minutes at 60.00 would multiply out to 10.20. */
function hours(minutes: number): Decimal {
  return { digits: (minutes / 60).toFixed(4) }
}

function localTime(at: Date, zone: string): string {
  return `${dateIn(at, zone)} ${timeIn(at, zone)}`
}

export const HOURS_COLUMNS: Columns<HoursLine> = {
  Name: (line) => shownName(line.name),
  Role: (line) => line.roleName,
  Job: (line) => (line.correction ? `${line.title} (correction)` : line.title),
  Date: (line) => line.date,
  Start: (line) => localTime(line.start, line.timezone),
  End: (line) => localTime(line.end, line.timezone),
  "Break minutes": (line) => line.breakMin,
  "Paid minutes": (line) => line.paidMinutes,
  Hours: (line) => hours(line.paidMinutes),
  "Driving minutes": (line) => line.drivingMin,
  Rate: (line, currency) => money(line.payRate, currency),
  Pay: (line, currency) => money(line.pay, currency),
  Currency: (_, currency) => currency,
  Approver: (line) => publicName(line.approver),
  "Person ID": (line) => line.userId,
  "Timesheet ID": (line) => line.timesheetId,
  Email: (line) => line.email,
  "Payroll ID": (line) => line.payrollId,
}

export const PEOPLE_COLUMNS: Columns<PersonLine> = {
  Name: (line) => shownName(line.name),
  Timesheets: (line) => line.timesheets,
  "Paid minutes": (line) => line.paidMinutes,
  Hours: (line) => hours(line.paidMinutes),
  "Driving minutes": (line) => line.drivingMin,
  Pay: (line, currency) => money(line.pay, currency),
  Currency: (_, currency) => currency,
  "Person ID": (line) => line.userId,
  Email: (line) => line.email,
  "Payroll ID": (line) => line.payrollId,
}

/** Writes each batch as it is read. There must be at least one, even if it is empty. */
export async function* csvFile<Line>(
  columns: Columns<Line>,
  batches: AsyncIterable<Line[]> | Line[][],
  { currency, dialect }: FileFormat,
): AsyncGenerator<string, void> {
  const { delimiter, decimalMark } = DIALECTS[dialect]
  const cells = Object.values(columns)
  let isFirst = true
  for await (const lines of batches) {
    const records = lines.map((line) => cells.map((cell) => cell(line, currency)))
    yield stringify(isFirst ? [Object.keys(columns), ...records] : records, {
      bom: isFirst,
      delimiter,
      record_delimiter: "windows",
      escape_formulas: true,
      // Spreadsheets may split at either separator, which would start a cell in a name's middle.
      quoted_match: /[,;\t]/,
      cast: {
        object: ({ digits }) => {
          const value = String(digits).replace(".", decimalMark)
          // The library reads a cell's own options afresh each time, so only negatives get any.
          return value.startsWith("-") ? { value, escape_formulas: false } : value
        },
      },
    })
    isFirst = false
  }
}
