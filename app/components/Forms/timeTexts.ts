import { z } from "zod"

import { typedTime } from "@core/contract/workFields"
import { OCCURRENCES, type TimeProblem, type LocalTimes } from "@core/rules/localTimes"
import { readTime } from "@core/rules/typedTime"

// The start and end that the shift form and the timesheet form share.

export type TimeTexts = Record<keyof LocalTimes, string>

const occurrence = z.string().transform((text) => OCCURRENCES.find((known) => known === text))

export const timeShape = {
  start: typedTime,
  end: typedTime,
  startOccurrence: occurrence,
  endOccurrence: occurrence,
}

export function timeTextsOf(times: LocalTimes): TimeTexts {
  const { start, end, startOccurrence = "", endOccurrence = "" } = times
  return { start, end, startOccurrence, endOccurrence }
}

/** The times so far, once both can be read. */
export function readTimeTexts(texts: TimeTexts): LocalTimes | undefined {
  const start = readTime(texts.start).value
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
