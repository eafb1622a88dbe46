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

/** "Gala dinner, … has been cancelled by Morgan. Reason: “Rain”." */
export function doneBy(what: string, actorName: string, reason?: string): string {
  return `${withReason(`${what} by ${actorName}`, reason)}.`
}

const MAX_NOTES_QUOTED = 200

function quoted(notes: string): string {
  const characters = [...notes]
  const rest = characters.length > MAX_NOTES_QUOTED ? "…" : ""
  return notes ? `“${characters.slice(0, MAX_NOTES_QUOTED).join("")}${rest}”` : "none"
}

type Detail = [label: string, read: (shift: ShiftRow) => string, show?: (value: string) => string]

/** What a person who works the shift would mind a change to. */
const WORKER_DETAILS: Detail[] = [
  ["Time", whenIs],
  ["Address", ({ address }) => address],
  ["Pay", ({ payRate, currency }) => formatRate(payRate, currency)],
  ["Role", ({ jobRoleName }) => jobRoleName],
  ["Title", ({ title }) => title],
  ["Notes", ({ notes }) => notes, quoted],
]

const STAFFING_DETAILS: Detail[] = [
  ["Places", ({ places }) => String(places)],
  ["Mode", ({ mode }) => (mode === "first" ? "first to accept" : "manager confirms")],
]

function describeChanges(details: Detail[], before: ShiftRow, after: ShiftRow): string[] {
  // The day alone would read the same after a move of whole years, so the year is named then.
  const year = (label: string, { date }: ShiftRow): string =>
    label === "Time" && before.date.slice(0, 4) !== after.date.slice(0, 4)
      ? ` in ${date.slice(0, 4)}`
      : ""
  return details.flatMap(([label, read, show = String]) => {
    const [was, is] = [read(before) + year(label, before), read(after) + year(label, after)]
    return was === is ? [] : [`${label}: was ${show(was)}, now ${show(is)}.`]
  })
}

/** A sentence, with the old and new values, for each change that a person working it would mind. */
export function changesBetween(before: ShiftRow, after: ShiftRow): string[] {
  return describeChanges(WORKER_DETAILS, before, after)
}

/** The same for every field, as the history lists them. */
export function allChangesBetween(before: ShiftRow, after: ShiftRow): string[] {
  return describeChanges([...WORKER_DETAILS, ...STAFFING_DETAILS], before, after)
}
