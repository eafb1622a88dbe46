import type { z } from "zod"

import { invitee, type ListRow } from "@core/contract/invitations"
import { displayNameIn } from "@core/rules/emailAddress"
import { MAX_LIST_ROWS } from "@core/rules/invitations"
import { searchKey } from "@core/rules/text"

import { findLayout, type Layout } from "./listColumns"
import type { ListField } from "./listHeadings"
import { isAddressLike, type Row } from "./listTable"
import { readListFile, tooManyRows } from "./readListFile"

interface JobRoleName {
  id: string
  name: string
}

type RoleReader = (cell: string) => { ids: string[]; unknown: string[] }

const MAX_CELL_LENGTH = 1000
const NO_VALUE = /^(n\/a|#n\/a|null|[\p{Pd}`?=_]+)$/iu
/** What a spreadsheet makes of a long number, such as 4.47701E+11. Its last digits are gone. */
const ROUNDED_NUMBER = /^\d([.,]\d+)?e\+\d+$/i

/** Spreadsheets write `="0123"` or `'0123` to keep a leading zero, and some write 123 as `123.0`. */
function tidyCell(cell: string): string {
  const text = cell
    .slice(0, MAX_CELL_LENGTH)
    .replace(/[\u200b\u200e\u200f\u202a-\u202e\ufeff]/g, "")
    .trim()
    .replace(/^="(.*)"$/, "$1")
    .replace(/^'(?=[+\d])/, "")
    .replace(/^(\d+)[.,]0$/, "$1")
  return NO_VALUE.test(text) ? "" : text
}

function roleReader(roles: JobRoleName[]): RoleReader {
  const keyOf = (name: string): string => searchKey(name).replace(/\.$/, "")
  const byName = new Map(roles.map(({ id, name }) => [keyOf(name), id]))
  const find = (text: string): string | undefined => {
    const key = keyOf(text)
    return byName.get(key) ?? byName.get(key.replace(/s$/, "")) ?? byName.get(`${key}s`)
  }
  // A role's own name may hold a separator, as in "Bar & floor", so the whole is tried first.
  const split = (text: string, [separator, ...finer]: RegExp[]): string[] =>
    find(text) || !separator ? [text] : text.split(separator).flatMap((part) => split(part, finer))
  return (cell) => {
    const names = split(cell, [/[;|\n]/, /,/, /[/+&]| and /i]).map((name) => name.trim())
    return {
      ids: [...new Set(names.flatMap((name) => find(name) ?? []))],
      unknown: names.filter((name) => name && !find(name)),
    }
  }
}

function readPerson({ line, cells }: Row, layout: Layout, readRoles: RoleReader): ListRow {
  const all = (field: ListField): string[] =>
    (layout.columns[field] ?? []).map((index) => cells[index] ?? "").filter(Boolean)
  const first = (field: ListField): string => all(field)[0] ?? ""
  const problems: string[] = []
  const checked = (schema: z.ZodType<string | null | undefined>, text: string): string | null => {
    if (text === "") return null
    const { data, error } = schema.safeParse(text)
    if (ROUNDED_NUMBER.test(text)) {
      problems.push(`The spreadsheet rounded a number to ${text}. Format that column as text`)
    } else if (error) problems.push(error.issues[0]?.message ?? "A value could not be read")
    return data ?? text
  }

  if (layout.width !== null && cells.slice(layout.width).some(Boolean)) {
    problems.push(
      "This row has more cells than the header. Put quotes around any value with a comma",
    )
  } else if (layout.width === null && cells.filter(isAddressLike).length > 1) {
    problems.push("This row has more than one address. Put each person on a line of their own")
  }
  if (first("email") === "") problems.push("There is no email address")
  const email = checked(invitee.shape.email, first("email"))

  // Beside a Surname column, a column headed Name may hold the first name alone.
  const [whole, last] = [first("name"), first("lastName")]
  const parts = [first("firstName") || whole, first("middleName"), last].filter(Boolean)
  const fullName = whole && whole.includes(last) ? whole : parts.join(" ")
  const name = checked(invitee.shape.name, fullName || (displayNameIn(first("email")) ?? ""))

  const phone = checked(invitee.shape.phone, first("phone"))
  const payrollId = checked(invitee.shape.payrollId, first("payrollId"))
  const { ids, unknown } = readRoles(all("jobRoles").join(";"))
  if (unknown.length > 0) {
    const names = unknown.map((role) => `"${role}"`).join(" or ")
    problems.push(`There is no job role called ${names}. Add it in Roles and rates, or correct it`)
  }

  const problem = problems.length > 0 ? `${problems.join(". ")}.` : null
  const status = problem ? "problem" : "ready"
  return { line, name, email, phone, jobRoles: ids, payrollId, problem, status }
}

/** Reads a list of people as they keep it. A row that cannot be used says why. */
export async function readPeople(
  bytes: Buffer,
  roles: JobRoleName[],
): Promise<{ rows: ListRow[]; notes: string[] }> {
  const table = await readListFile(bytes)
  const rows = table.rows
    .map(({ line, cells }) => ({ line, cells: cells.map(tidyCell) }))
    .filter(({ cells }) => cells.some(Boolean))
  const readRoles = roleReader(roles)
  const layout = findLayout(rows, (cell) => readRoles(cell).ids.length > 0)
  if (layout.body.length > MAX_LIST_ROWS) throw tooManyRows()

  const notes = [...table.notes]
  if (layout.width === null)
    notes.push("There is no header row, so check how each column was read.")
  if (layout.ignored.length > 0) notes.push(`Not read: ${layout.ignored.join(", ")}.`)
  return { rows: layout.body.map((row) => readPerson(row, layout, readRoles)), notes }
}
