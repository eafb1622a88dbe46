import { z } from "zod"

import { isStorable } from "../rules/text"

const DEFAULT_PAGE_SIZE = 50
export const MAX_PAGE_SIZE = 200

/** An id in a request. */
export const recordId = z.guid().toLowerCase()

/** An instant in a reply: the server gives a `Date`, and the client reads ISO 8601 in UTC. */
export const instant = z.codec(z.date(), z.string().meta({ format: "date-time" }), {
  decode: (date) => date.toISOString(),
  encode: (iso) => new Date(iso),
})

export const nothing = z.object({})

export const role = z.enum(["staff", "manager"])

/** Text as a person typed it, trimmed. `label` starts its messages, as in "The note". */
export function typedText(label: string, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max, { error: `${label} can have at most ${max} characters`, abort: true })
    .refine(isStorable, `${label} has a character that cannot be saved`)
}

const VISIBLE = /[^\s\p{M}\p{Cf}\p{Cc}\u115f\u2800\u1160\u3164\uffa0]/u

/** Like `typedText`, on one line with single spaces. A line with nothing visible is empty. */
export function typedLine(label: string, max: number): z.ZodString {
  return typedText(label, max).overwrite((text) =>
    VISIBLE.test(text) ? text.normalize("NFC").replace(/\s+/g, " ") : "",
  )
}

export const pageQuery = z.object({
  cursor: z.string().max(4000).optional(),
  limit: z.coerce.number<number>().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
})

export interface Page<Item> {
  items: Item[]
  nextCursor: string | null
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() })
}
