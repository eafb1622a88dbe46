import { isPhoneNumber } from "@core/rules/phone"
import { asciiDigits } from "@core/rules/text"

import { type ListField, readHeading } from "./listHeadings"
import { hasAddress, isAddressLike, type Row } from "./listTable"
import { badList } from "./readListFile"

/** For each field, the columns that hold it, the surest first. */
export type Columns = Partial<Record<ListField, number[]>>

export interface Layout {
  columns: Columns
  /** The rows that should each be a person. */
  body: Row[]
  /** How many cells a row should have, if a header says. */
  width: number | null
  /** The headings, or else the numbers, of filled columns that were not read. */
  ignored: string[]
}

const MAX_COLUMNS = 200
const SAMPLE_ROWS = 200

function filledCount({ cells }: Row): number {
  return cells.filter(Boolean).length
}

function headingCount(row: Row): number {
  return hasAddress(row) ? 0 : row.cells.filter((cell) => readHeading(cell)).length
}

/** Above the people there may be a title, which may itself hold an address. */
function findHeader(rows: Row[]): Row | undefined {
  const firstPerson = rows.findIndex((row) => hasAddress(row) && filledCount(row) > 1)
  const namesEmail = (row: Row): boolean =>
    !hasAddress(row) && row.cells.some((cell) => readHeading(cell)?.field === "email")
  const best = (candidates: Row[]): Row | undefined =>
    candidates.sort((a, b) => headingCount(b) - headingCount(a))[0]
  const secondPerson = rows.findIndex((row, at) => at > firstPerson + 1 && hasAddress(row))
  return (
    best(rows.slice(0, Math.min(50, secondPerson < 0 ? 50 : secondPerson)).filter(namesEmail)) ??
    best(rows.slice(0, Math.max(0, firstPerson)).filter((row) => headingCount(row) > 1))
  )
}

function columnsFromHeader(header: Row): Columns {
  const columns: Columns = {}
  const headings = header.cells
    .slice(0, MAX_COLUMNS)
    .flatMap((cell, index) => {
      const heading = readHeading(cell)
      return heading ? [{ ...heading, index }] : []
    })
    .sort((a, b) => a.rank - b.rank)
  for (const { field, index } of headings) (columns[field] ??= []).push(index)
  // An ID from a second column would belong to another system, even where the first is empty.
  columns.payrollId?.splice(1)
  return columns
}

interface Column {
  index: number
  values: string[]
}

function shareOf({ values }: Column, test: (value: string) => boolean): number {
  return values.filter(test).length / values.length
}

function looksLikePhone(value: string): boolean {
  const text = asciiDigits(value)
  return text.length <= 40 && isPhoneNumber(text) && text.replace(/\D/g, "").length >= 9
}

function looksLikeId({ values }: Column): boolean {
  const isRowNumbers = values.every((value, at) => value === String(at + 1))
  const isId = (value: string): boolean =>
    /^[\w/-]+$/.test(value) && /\d/.test(value) && !/^\d{1,4}[/-]\d\d?[/-]\d{2,4}$/.test(value)
  return !isRowNumbers && values.every(isId)
}

/** With no heading to go by, a column is known by what it holds. */
function inferColumns(
  columns: Columns,
  unread: Column[],
  hasHeader: boolean,
  namesJobRole: (cell: string) => boolean,
): void {
  const assign = (field: ListField, column: Column | undefined): void => {
    if (!column) return
    columns[field] = [column.index]
    unread.splice(unread.indexOf(column), 1)
  }
  const mostly = (test: (value: string) => boolean, least: number): Column | undefined =>
    unread
      .filter((column) => shareOf(column, test) > least)
      .sort((a, b) => b.values.filter(test).length - a.values.filter(test).length)[0]

  if (!columns.email) assign("email", mostly(isAddressLike, 0))
  if (!columns.jobRoles) assign("jobRoles", mostly(namesJobRole, hasHeader ? 0.8 : 0.3))
  if (hasHeader) return

  assign("phone", mostly(looksLikePhone, 0.5))
  const ids = unread.filter(looksLikeId)
  if (ids.length > 1) {
    const numbers = ids.map(({ index }) => index + 1).join(" and ")
    throw badList(
      `Columns ${numbers} could each be the payroll ID. Add a header row, such as: Name, Email, Phone, Job roles, Payroll ID.`,
    )
  }
  assign("payrollId", ids[0])

  const words = unread.filter(
    (column) => shareOf(column, (value) => /\p{L}/u.test(value) && !/\d/.test(value)) > 0.5,
  )
  const isFullName = (column: Column): boolean => shareOf(column, (v) => v.includes(" ")) > 0.5
  const [first, second] = words
  if (first && second?.index === first.index + 1 && !words.some(isFullName)) {
    assign("firstName", first)
    assign("lastName", second)
  } else assign("name", words.find(isFullName) ?? first)
}

/** Works out which rows are people, and what each column holds. */
export function findLayout(rows: Row[], namesJobRole: (cell: string) => boolean): Layout {
  const header = findHeader(rows)
  const isRepeatedHeader = (row: Row): boolean => row.cells.join() === header?.cells.join()
  // With no header, a line of one cell above the first address is a title.
  const start = header
    ? rows.indexOf(header)
    : rows.findIndex((row) => hasAddress(row) || filledCount(row) > 1)
  const body = rows.slice(Math.max(0, start)).filter((row) => !isRepeatedHeader(row))
  const people = body.filter(hasAddress).slice(0, SAMPLE_ROWS)
  if (people.length === 0) {
    throw badList("No email addresses were found. Give each person a row with their address in it.")
  }

  const columns = header ? columnsFromHeader(header) : {}
  const read = Object.values(columns).flat()
  const widest = Math.max(...people.map(({ cells }) => cells.length))
  const unread = Array.from({ length: Math.min(widest, MAX_COLUMNS) }, (_, index) => ({
    index,
    values: people.map(({ cells }) => cells[index] ?? "").filter(Boolean),
  })).filter(({ index, values }) => values.length > 0 && !read.includes(index))
  inferColumns(columns, unread, header !== undefined, namesJobRole)

  return {
    columns,
    body,
    width: header?.cells.length ?? null,
    ignored: unread.map(({ index }) => header?.cells[index]?.slice(0, 60) || `column ${index + 1}`),
  }
}
