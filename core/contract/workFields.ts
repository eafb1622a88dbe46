import { z } from "zod"

import { MAX_RATE } from "../rules/money"
import type { Reading } from "../rules/reading"
import { FIRST_DATE, LAST_DATE } from "../rules/time"
import { readDate, readTime } from "../rules/typedTime"

const MAX_TYPED_LENGTH = 60

/** Text that a rule reads into a value; the rule's problem becomes the field's message. */
export function readWith<Value>(read: (typed: string) => Reading<Value>): z.ZodType<Value, string> {
  return z
    .string()
    .max(MAX_TYPED_LENGTH, `Use at most ${MAX_TYPED_LENGTH} characters`)
    .transform((typed, context) => {
      const reading = read(typed)
      if (reading.problem === undefined) return reading.value
      context.issues.push({ code: "custom", message: reading.problem, input: typed })
      return z.NEVER
    })
}

/** A date as people type it, read as "2027-03-27". */
export const typedDate = readWith(readDate).meta({ examples: ["2027-03-27"] })

/** A time as people type it, read as "09:00". */
export const typedTime = readWith(readTime).meta({ examples: ["09:00"] })

/** An instant in a request: ISO 8601 with a zone. */
export const sentInstant = z.iso
  .datetime({ offset: true })
  .refine((iso) => iso.slice(0, 10) >= FIRST_DATE && iso.slice(0, 10) <= LAST_DATE, {
    error: `A time must be from ${FIRST_DATE} to ${LAST_DATE}`,
  })
  .transform((iso) => new Date(iso))

/** Minor units per hour. */
export const hourlyRate = z
  .int("A rate is a whole number of minor units, such as 1250 for 12.50")
  .min(0, "A rate cannot be negative")
  .max(MAX_RATE, `A rate can be at most ${MAX_RATE} minor units`)

export const version = z.int32().min(0)
