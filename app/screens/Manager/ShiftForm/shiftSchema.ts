import { z } from "zod"

import { refuseField, timeShape, type TimeTexts, timeTextsOf } from "@/components/Forms/timeTexts"
import type { JobRole } from "@core/contract/orgs"
import { type Shift, type ShiftFields, shiftFields } from "@core/contract/shifts"
import { readWith } from "@core/contract/workFields"
import { spanOn, localTimesOf } from "@core/rules/localTimes"
import { formatAmount, readRate } from "@core/rules/money"
import { readWholeNumber } from "@core/rules/reading"
import { formatDate } from "@core/rules/time"

export type ShiftTexts = TimeTexts &
  Record<
    "title" | "address" | "date" | "jobRoleId" | "places" | "payRate" | "notes" | "mode",
    string
  >

export function shiftTextsOf(shift: Shift): ShiftTexts {
  const { title, address, jobRoleId, notes, mode } = shift
  return {
    title,
    address,
    jobRoleId,
    notes,
    mode,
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
    ...timeTextsOf({ start: "", end: "" }),
    date: date ? formatDate(date) : "",
    places: "1",
    payRate: onlyRole ? formatAmount(onlyRole.defaultPayRate, currency) : "",
  }
}

/** Reads the form into a request, by the rules that the server will apply to it. */
export function shiftSchema(zone: string, currency: string): z.ZodType<ShiftFields, ShiftTexts> {
  const { title, address, date, places, notes, mode } = shiftFields.shape
  return z
    .object({
      title,
      address,
      date,
      ...timeShape,
      jobRoleId: z.string().min(1, "Choose a role"),
      places: readWith(readWholeNumber).pipe(places),
      payRate: readWith((typed) => readRate(typed, currency)),
      notes: notes.unwrap(),
      mode: z.string().pipe(mode),
    })
    .transform((fields, context) => {
      const { problem } = spanOn(fields.date, fields, zone)
      return problem ? refuseField(context, problem) : fields
    })
}

const WHEN = ["date", "start", "end", "startOccurrence", "endOccurrence"]

/**
 * Only what was edited, so that saving never undoes another manager's change to a different field.
 * The date and times make sense only together.
 */
export function editedFields(fields: ShiftFields, edited: string[]): Partial<ShiftFields> {
  const names = edited.some((name) => WHEN.includes(name)) ? [...edited, ...WHEN] : edited
  return Object.fromEntries(Object.entries(fields).filter(([name]) => names.includes(name)))
}
