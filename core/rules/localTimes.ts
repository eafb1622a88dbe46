import {
  addDays,
  dateIn,
  MAX_SHIFT_MS,
  epochMs,
  formatDay,
  type Instant,
  instantsAt,
  type Span,
  timeIn,
} from "./time"

/** Which is meant of a time that happens twice: before the clocks go back, or after. */
export const OCCURRENCES = ["first", "second"] as const
export type Occurrence = (typeof OCCURRENCES)[number]

export interface LocalTimes {
  start: string
  end: string
  startOccurrence?: Occurrence | undefined
  endOccurrence?: Occurrence | undefined
}

export interface TimeProblem {
  code: "skipped_time" | "repeated_time" | "too_long"
  field: "start" | "end"
  message: string
}

export type SpanResult = {
  /** The times that happen twice, for which a form asks which is meant. */
  repeated: { start: boolean; end: boolean }
} & ({ span: Span<Date>; problem?: undefined } | { span?: undefined; problem: TimeProblem })

function pin(
  field: TimeProblem["field"],
  [date, time]: [string, string],
  zone: string,
  occurrence: Occurrence | undefined,
): { at: Date | TimeProblem; repeated: boolean } {
  const [first, second] = instantsAt(date, time, zone)
  const when = `${time} on ${formatDay(date)}`
  if (!first) {
    const message = `There is no ${when}: the clocks go forward and skip it`
    return { at: { code: "skipped_time", field, message }, repeated: false }
  }
  if (!second) return { at: first, repeated: false }
  if (occurrence) return { at: occurrence === "first" ? first : second, repeated: true }
  const message = `${when} happens twice, as the clocks go back. Choose the first or the second`
  return { at: { code: "repeated_time", field, message }, repeated: true }
}

/** The instants of clock times that start on `date`. An end not after the start is the next day. */
export function spanOn(date: string, times: LocalTimes, zone: string): SpanResult {
  const endDate = times.end > times.start ? date : addDays(date, 1)
  const start = pin("start", [date, times.start], zone, times.startOccurrence)
  const end = pin("end", [endDate, times.end], zone, times.endOccurrence)
  const repeated = { start: start.repeated, end: end.repeated }
  if (!(start.at instanceof Date)) return { repeated, problem: start.at }
  if (!(end.at instanceof Date)) return { repeated, problem: end.at }
  const length = end.at.getTime() - start.at.getTime()
  if (length <= 0 || length > MAX_SHIFT_MS) {
    const message = "The end must be after the start, by at most 24 hours"
    return { repeated, problem: { code: "too_long", field: "end", message } }
  }
  return { repeated, span: { startsAt: start.at, endsAt: end.at } }
}

/** Undefined unless the instant's clock time happens twice that day. */
export function occurrenceOf(instant: Instant, zone: string): Occurrence | undefined {
  const [, second] = instantsAt(dateIn(instant, zone), timeIn(instant, zone), zone)
  return second && (epochMs(instant) < second.getTime() ? "first" : "second")
}

/** The clock times of a span, as a form is prefilled with them. */
export function localTimesOf({ startsAt, endsAt }: Span, zone: string): LocalTimes {
  return {
    start: timeIn(startsAt, zone),
    end: timeIn(endsAt, zone),
    startOccurrence: occurrenceOf(startsAt, zone),
    endOccurrence: occurrenceOf(endsAt, zone),
  }
}

/** "22:00–06:00". A time that happens twice says which it is. */
export function formatSpan(span: Span, zone: string): string {
  const { start, end, startOccurrence, endOccurrence } = localTimesOf(span, zone)
  const which = (occurrence?: Occurrence): string => (occurrence ? ` (${occurrence})` : "")
  return `${start}${which(startOccurrence)}–${end}${which(endOccurrence)}`
}
