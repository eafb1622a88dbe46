import { formatSpan } from "@core/rules/localTimes"
import { formatRate } from "@core/rules/money"
import { formatDay } from "@core/rules/time"

import type { ShiftRow } from "./shifts.queries"

type Timed = Pick<ShiftRow, "date" | "startsAt" | "endsAt" | "timezone">

function whenIs(shift: Timed): string {
  return `${formatDay(shift.date)} ${formatSpan(shift, shift.timezone)}`
}

/** "Gala dinner, Sat 27 Mar 18:00–23:00". */
export function shiftLabel(shift: Timed & { title: string }): string {
  return `${shift.title}, ${whenIs(shift)}`
}

export function offerLabel(shift: ShiftRow): string {
  const rate = formatRate(shift.payRate, shift.currency)
  return `${shiftLabel(shift)}, at ${shift.address}. ${shift.jobRoleName}, ${rate}`
}

export function withReason(text: string, reason: string | null | undefined): string {
  return reason ? `${text}. Reason: “${reason}”` : text
}

const MAX_NOTES_QUOTED = 200

function quoted(notes: string): string {
  const characters = [...notes]
  const rest = characters.length > MAX_NOTES_QUOTED ? "…" : ""
  return notes ? `“${characters.slice(0, MAX_NOTES_QUOTED).join("")}${rest}”` : "none"
}

/** A sentence, with the old and new values, for each change that a person working it would mind. */
export function changesBetween(before: ShiftRow, after: ShiftRow): string[] {
  const change = (
    label: string,
    read: (shift: ShiftRow) => string,
    show: (value: string) => string = String,
  ): string[] =>
    read(before) === read(after)
      ? []
      : [`${label}: was ${show(read(before))}, now ${show(read(after))}.`]
  return [
    ...change("Time", whenIs),
    ...change("Address", ({ address }) => address),
    ...change("Pay", ({ payRate, currency }) => formatRate(payRate, currency)),
    ...change("Role", ({ jobRoleName }) => jobRoleName),
    ...change("Title", ({ title }) => title),
    ...change("Notes", ({ notes }) => notes, quoted),
  ]
}
