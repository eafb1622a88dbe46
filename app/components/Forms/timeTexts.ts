import { z } from "zod"

import { readWith, typedTime } from "@core/contract/workFields"
import { OCCURRENCES, type TimeProblem, type LocalTimes } from "@core/rules/localTimes"
import { type ClockTimes, possibleTimes } from "@core/rules/timeQuestions"
import { readStartTime, readTime } from "@core/rules/typedTime"

// The start and end that the shift form and the timesheet form share.

export type TimeTexts = Record<keyof LocalTimes, string>

const occurrence = z.string().transform((text) => OCCURRENCES.find((known) => known === text))

export const timeShape = {
  start: readWith(readStartTime),
  end: typedTime,
  startOccurrence: occurrence,
  endOccurrence: occurrence,
}

export function timeTextsOf(times: LocalTimes): TimeTexts {
  const { start, end, startOccurrence = "", endOccurrence = "" } = times
  return { start, end, startOccurrence, endOccurrence }
}

/** Holds a form back until "morning or evening" is answered. A timesheet passes its shift. */
export function withClearTimes<Output, Texts extends TimeTexts>(
  schema: z.ZodType<Output, Texts>,
  scheduled?: ClockTimes,
): z.ZodType<Output, Texts> {
  return z
    .custom<Texts>()
    .refine((texts) => possibleTimes(texts, scheduled).length === 0, {
      path: ["end"],
      error: "Morning or evening? Choose below",
    })
    .pipe(schema)
}

/** The times so far, once both can be read in only one way. */
export function readTimeTexts(texts: TimeTexts, scheduled?: ClockTimes): LocalTimes | undefined {
  if (possibleTimes(texts, scheduled).length > 0) return undefined
  const start = readStartTime(texts.start).value
  const end = readTime(texts.end).value
  if (!start || !end) return undefined
  return {
    start,
    end,
    startOccurrence: occurrence.parse(texts.startOccurrence),
    endOccurrence: occurrence.parse(texts.endOccurrence),
  }
}

/** Puts a rule's message beside its field. A repeated time's goes beside the question. */
export function refuseField(
  context: z.core.$RefinementCtx,
  { field, message, code }: { field: string; message: string; code?: TimeProblem["code"] },
): never {
  const path = [code === "repeated_time" ? `${field}Occurrence` : field]
  context.issues.push({ code: "custom", path, message, input: undefined })
  return z.NEVER
}
