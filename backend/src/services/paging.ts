import { z } from "zod"

import type { Page } from "@core/contract/common"
import { isStorable } from "@core/rules/text"

import { invalid } from "../refusal"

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
