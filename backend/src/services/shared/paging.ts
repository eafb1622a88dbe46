import { z } from "zod"

import type { Page } from "@core/contract/common"
import { isStorable } from "@core/rules/text"

import { Prisma } from "../../database/client"
import { invalid } from "../../refusal"

export interface PageRequest {
  cursor?: string | undefined
  limit: number
}

/** The kinds of value that a list's sort key is made of. */
export const cursorKey = {
  id: z.guid(),
  text: z.string().refine(isStorable),
  number: z.int32(),
  bigint: z
    .string()
    .regex(/^\d{1,18}$/)
    .transform(BigInt),
  instant: z.iso
    .datetime()
    .refine((iso) => iso >= "0001")
    .transform((iso) => new Date(iso)),
}

/** The sort key of the last row of the previous page, or null on the first page. */
export function readCursor<const Keys extends readonly [z.ZodType, ...z.ZodType[]]>(
  cursor: string | undefined,
  keys: Keys,
): z.output<z.ZodTuple<Keys, null>> | null {
  if (!cursor) return null
  try {
    return z.tuple(keys).parse(JSON.parse(Buffer.from(cursor, "base64url").toString()))
  } catch {
    throw invalid("bad_cursor", "cursor is not one that this list gave out", "cursor")
  }
}

type KeyKind = keyof typeof cursorKey

const SQL_TYPES: Record<KeyKind, string> = {
  id: "uuid",
  text: "text",
  number: "int",
  bigint: "bigint",
  instant: "timestamptz",
}

/**
 * Ends a WHERE clause: keeps the rows beyond the cursor, in order, and takes one more than the
 * page for `toPage`. `sortKey` maps each column, as SQL written in the source, to its kind.
 */
export function nextRows(
  { cursor, limit }: PageRequest,
  sortKey: Record<string, KeyKind>,
  order: "ASC" | "DESC" = "ASC",
): Prisma.Sql {
  const columns = Object.keys(sortKey)
  const kinds = Object.values(sortKey)
  const schemas: z.ZodType[] = kinds.map((kind) => cursorKey[kind])
  const last = readCursor(cursor, schemas as [z.ZodType, ...z.ZodType[]])
  const values =
    last && kinds.map((kind, at) => Prisma.sql`${last[at]}::${Prisma.raw(SQL_TYPES[kind])}`)
  const beyond = Prisma.raw(`(${columns.join(", ")}) ${order === "ASC" ? ">" : "<"}`)
  const ordering = Prisma.raw(columns.map((column) => `${column} ${order}`).join(", "))
  return Prisma.sql`
    ${values ? Prisma.sql`AND ${beyond} (${Prisma.join(values)})` : Prisma.empty}
    ORDER BY ${ordering} LIMIT ${limit + 1}`
}

/** Cuts `limit + 1` rows down to a page, whose cursor holds the last row's sort key. */
export function toPage<Row>(
  rows: Row[],
  limit: number,
  sortKey: (row: Row) => (string | number | Date)[],
): Page<Row> {
  const last = rows.length > limit ? rows[limit - 1] : undefined
  return {
    items: rows.slice(0, limit),
    nextCursor: last ? Buffer.from(JSON.stringify(sortKey(last))).toString("base64url") : null,
  }
}

/** The sort keys that several lists share: shifts `s`, and memberships `m`. */
export const BY_START = { 's."startsAt"': "instant", "s.id": "id" } as const
export const BY_NAME = { 'm."nameKey"': "text", 'm."userId"': "id" } as const
