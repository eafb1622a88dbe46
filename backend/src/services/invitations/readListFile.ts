import { CsvError, type Info, parse } from "csv-parse/sync"

import { MAX_LIST_ROWS } from "@core/rules/invitations"

import { invalid, type Refusal, tooLarge } from "../../refusal"
import type { Row, Table } from "./listTable"
import { readWorkbook } from "./readWorkbook"

const DELIMITERS = ["\t", ";", ",", "|"]
const SAMPLE_ROWS = 50
const MAX_ROW_LENGTH = 20_000
/** Titles, headers and totals come on top of the people. */
const MAX_TABLE_ROWS = MAX_LIST_ROWS + 200

const ZIP_SIGNATURE = Buffer.from("PK\x03\x04", "latin1")
const OLD_EXCEL_SIGNATURE = Buffer.from("d0cf11e0", "hex")

export function badList(message: string): Refusal {
  return invalid("bad_list", message, "file")
}

export function tooManyRows(): Refusal {
  return tooLarge(`A list can have at most ${MAX_LIST_ROWS.toLocaleString("en")} people. Split it.`)
}

function decode(bytes: Buffer): string {
  const text = new TextDecoder().decode(bytes)
  if (!/[\0\uFFFD]/.test(text)) return text
  throw badList(
    "That file is not plain text in the UTF-8 encoding, so names would be misread. Save it as CSV UTF-8 or .xlsx, or paste the rows.",
  )
}

function parseRows(text: string, delimiter: string, limit: number): Row[] {
  const records = parse(text, {
    delimiter,
    record_delimiter: ["\r\n", "\n", "\r"],
    to: limit,
    info: true,
    ltrim: delimiter !== "\t",
    relax_quotes: true,
    relax_column_count: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    max_record_size: MAX_ROW_LENGTH,
  }) as unknown as { record: string[]; info: Info }[]
  return records.map(({ record, info }) => ({ line: info.lines, cells: record }))
}

/** The right delimiter leaves addresses alone in their cells, and splits those rows the most. */
function scoreOf(text: string, delimiter: string): number {
  const otherDelimiter = /[\t;,|]/
  try {
    const widths = parseRows(text, delimiter, SAMPLE_ROWS)
      .filter(({ cells }) => cells.some((cell) => /[@＠]/.test(cell) && !otherDelimiter.test(cell)))
      .map(({ cells }) => cells.length)
    return widths.length === 0 ? 0 : widths.length + Math.min(99, ...widths) / 100
  } catch {
    return -1
  }
}

function readText(text: string): Table {
  const scores = DELIMITERS.map((delimiter) => scoreOf(text, delimiter))
  const delimiter = DELIMITERS[scores.indexOf(Math.max(...scores))] ?? ","
  try {
    return { rows: parseRows(text, delimiter, MAX_TABLE_ROWS + 1), notes: [] }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error
    throw badList(
      `The list could not be read by line ${String(error.lines)}: a quotation mark is not closed, or a row is far too long.`,
    )
  }
}

/** Reads CSV, pasted text or an .xlsx workbook into rows of text. */
export async function readListFile(bytes: Buffer): Promise<Table> {
  const signature = bytes.subarray(0, 4)
  if (signature.equals(OLD_EXCEL_SIGNATURE)) {
    throw badList("That is an old .xls file, or it has a password. Save it as plain .xlsx or CSV.")
  }
  const table = signature.equals(ZIP_SIGNATURE)
    ? await readWorkbook(bytes)
    : readText(decode(bytes))
  if (table.rows.length > MAX_TABLE_ROWS) throw tooManyRows()
  return table
}
