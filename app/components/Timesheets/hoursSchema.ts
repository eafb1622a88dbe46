import { z } from "zod"

import {
  refuseField,
  timeShape,
  type TimeTexts,
  timeTextsOf,
  withClearTimes,
} from "@/components/Forms/timeTexts"
import type { Shift } from "@core/contract/shifts"
import { type BareTimesheet, timesheetNote } from "@core/contract/timesheets"
import { readWith } from "@core/contract/workFields"
import { hoursProblem, workedSpan } from "@core/rules/hours"
import { localTimesOf } from "@core/rules/localTimes"
import { plainText, readMinutes } from "@core/rules/reading"
import { epochMs, MINUTE_MS, type Span } from "@core/rules/time"
import { clearTimeText, lengthQuestion, possibleTimes } from "@core/rules/timeQuestions"

export type HoursTexts = TimeTexts & Record<"breakMin" | "drivingMin" | "note", string>

export interface Claim {
  start: string
  end: string
  breakMin: number
  drivingMin: number | null
  note: string
}

const minutesOrNone = readWith<number | null>((typed) =>
  plainText(typed) === "" ? { value: null } : readMinutes(typed),
)

interface HoursSoFar {
  shift: Shift
  cancelledAt?: string | null
  timesheet: BareTimesheet | null
}

/** The shift's times, or as much of them as had passed when the booking was cancelled. */
function expectedSpan({ shift, cancelledAt }: HoursSoFar): Span {
  const stoppedAt = epochMs(cancelledAt ?? shift.endsAt)
  const wasCutShort =
    stoppedAt >= epochMs(shift.startsAt) + MINUTE_MS && stoppedAt < epochMs(shift.endsAt)
  return wasCutShort ? { startsAt: shift.startsAt, endsAt: stoppedAt } : shift
}

/** The form starts from the timesheet if there is one, or else from the shift. */
export function hoursTextsOf(soFar: HoursSoFar): HoursTexts {
  const { shift, timesheet } = soFar
  const span = timesheet
    ? { startsAt: timesheet.start, endsAt: timesheet.end }
    : expectedSpan(soFar)
  const times = localTimesOf(span, shift.timezone)
  // Times that are already known must not raise "morning or evening?".
  const isAskedAbout = possibleTimes(times, shift).length > 0
  const clear = isAskedAbout && { start: clearTimeText(times.start), end: clearTimeText(times.end) }
  return {
    ...timeTextsOf({ ...times, ...clear }),
    breakMin: String(timesheet?.breakMin || ""),
    drivingMin: String(timesheet?.drivingMin || ""),
    note: timesheet?.note ?? "",
  }
}

export function claimQuestion({ start, end }: Claim): string | null {
  return lengthQuestion({ startsAt: start, endsAt: end })
}

/** Reads the form into a request, by the rules that the server will apply to it. */
export function hoursSchema(shift: Shift, now: number): z.ZodType<Claim, HoursTexts> {
  const fields = z
    .object({
      ...timeShape,
      breakMin: minutesOrNone,
      drivingMin: minutesOrNone,
      note: timesheetNote,
    })
    .transform(({ breakMin, drivingMin, note, ...times }, context) => {
      const { span, problem } = workedSpan(shift, times)
      if (!span) return refuseField(context, problem)
      const claim = {
        start: span.startsAt.toISOString(),
        end: span.endsAt.toISOString(),
        breakMin: breakMin ?? 0,
        drivingMin,
        note,
      }
      const fault = hoursProblem(claim, shift, now)
      return fault ? refuseField(context, fault) : claim
    })
  return withClearTimes(fields, shift)
}
