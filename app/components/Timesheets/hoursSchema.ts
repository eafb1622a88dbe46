import { z } from "zod"

import { refuseField, timeShape, type TimeTexts, timeTextsOf } from "@/components/Forms/timeTexts"
import type { Worked } from "@/services/offline/savedWork"
import type { Shift } from "@core/contract/shifts"
import { timesheetNote } from "@core/contract/timesheets"
import { readWith } from "@core/contract/workFields"
import { hoursProblem, workedSpan } from "@core/rules/hours"
import { localTimesOf } from "@core/rules/localTimes"
import { plainText, readMinutes } from "@core/rules/reading"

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

/** The form starts from the timesheet that was recalled or returned, or else from the shift. */
export function hoursTextsOf({ shift, timesheet }: Worked): HoursTexts {
  const span = timesheet ? { startsAt: timesheet.start, endsAt: timesheet.end } : shift
  return {
    ...timeTextsOf(localTimesOf(span, shift.timezone)),
    breakMin: String(timesheet?.breakMin || ""),
    drivingMin: String(timesheet?.drivingMin || ""),
    note: timesheet?.note ?? "",
  }
}

/** Reads the form into a request, by the rules that the server will apply to it. */
export function hoursSchema(shift: Shift, now: number): z.ZodType<Claim, HoursTexts> {
  return z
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
}
