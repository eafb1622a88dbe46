import { z } from "zod"

import {
  refuseField,
  timeShape,
  type TimeTexts,
  timeTextsOf,
  withClearTimes,
} from "@/components/Forms/timeTexts"
import type { JobRole } from "@core/contract/orgs"
import {
  optionalReason,
  type Shift,
  type ShiftChanges,
  type ShiftFields,
  shiftFields,
} from "@core/contract/shifts"
import { readWith } from "@core/contract/workFields"
import { spanOn, localTimesOf } from "@core/rules/localTimes"
import { formatAmount, readRate } from "@core/rules/money"
import { readWholeNumber } from "@core/rules/reading"
import { formatDate } from "@core/rules/time"
import { calendarStart } from "@core/rules/typedTime"

export type ShiftTexts = TimeTexts &
  Record<
    "title" | "address" | "date" | "jobRoleId" | "places" | "payRate" | "notes" | "mode" | "reason",
    string
  >

export type ShiftValues = ShiftFields & { payRate: number; reason: string }

export function shiftTextsOf(shift: Shift): ShiftTexts {
  const { title, address, jobRoleId, notes, mode } = shift
  return {
    title,
    address,
    jobRoleId,
    notes,
    mode,
    reason: "",
    ...timeTextsOf(localTimesOf(shift, shift.timezone)),
    date: formatDate(shift.date),
    places: String(shift.places),
    payRate: formatAmount(shift.payRate, shift.currency),
  }
}

export function newShiftTexts(roles: JobRole[], currency: string, date?: string): ShiftTexts {
  const onlyRole = roles.length === 1 ? roles[0] : undefined
  return {
    title: "",
    address: "",
    jobRoleId: onlyRole?.id ?? "",
    notes: "",
    mode: "first",
    reason: "",
    ...timeTextsOf({ start: "", end: "" }),
    date: date ? formatDate(date) : "",
    places: "1",
    payRate: onlyRole ? formatAmount(onlyRole.defaultPayRate, currency) : "",
  }
}

/** Whether these values change what a shift pays or is charged at. */
export function changesPay(shift: Shift, values: { payRate?: number; jobRoleId: string }): boolean {
  return values.jobRoleId !== shift.jobRoleId || (values.payRate ?? shift.payRate) !== shift.payRate
}

/**
 * Reads the form into a request, by the rules that the server will apply to it. `started` is the
 * shift being edited, if it has started.
 */
export function shiftSchema(
  zone: string,
  currency: string,
  started?: Shift,
): z.ZodType<ShiftValues, ShiftTexts> {
  const { title, address, date, places, notes, mode } = shiftFields.shape
  const fields = z.object({
    title,
    address,
    date,
    ...timeShape,
    jobRoleId: z.string().min(1, "Choose a role"),
    places: readWith(readWholeNumber).pipe(places),
    payRate: readWith((typed) => readRate(typed, currency)),
    notes: notes.unwrap(),
    mode: z.string().pipe(mode),
    reason: optionalReason,
  })
  return withClearTimes(
    fields.transform((typed, context) => {
      const values = { ...typed, ...calendarStart(typed.date, typed.start) }
      const { problem } = spanOn(values.date, values, zone)
      if (problem) return refuseField(context, problem)
      if (!started || !changesPay(started, values)) return { ...values, reason: "" }
      return values.reason
        ? values
        : refuseField(context, { field: "reason", message: "Give a reason" })
    }),
  )
}

const WHEN = ["date", "start", "end", "startOccurrence", "endOccurrence"]

/**
 * Only what was edited, so that saving never undoes another manager's change to a different field.
 * The date and times make sense only together, and a new role goes with the rate that was showing.
 */
export function editedFields(values: ShiftValues, edited: string[]): ShiftChanges {
  const names = [
    ...edited,
    ...(edited.some((name) => WHEN.includes(name)) ? WHEN : []),
    ...(edited.includes("jobRoleId") ? ["payRate"] : []),
  ]
  return Object.fromEntries(Object.entries(values).filter(([name]) => names.includes(name)))
}
