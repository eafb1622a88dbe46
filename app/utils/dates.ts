import { formatSpan } from "@core/rules/localTimes"
import {
  addDays,
  dateIn,
  formatDate,
  formatDay,
  type Instant,
  MONTH_NAMES,
  type Span,
  timeIn,
  WEEKDAY_NAMES,
  weekdayOf,
} from "@core/rules/time"

export const WEEK_FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0] as const

// A month is "2027-03".

export function monthOf(date: string): string {
  return date.slice(0, 7)
}

export function daysOfMonth(month: string): { from: string; to: string } {
  const from = `${month}-01`
  return { from, to: addDays(`${monthOf(addDays(from, 31))}-01`, -1) }
}

export function monthAfter(month: string): string {
  return monthOf(addDays(daysOfMonth(month).to, 1))
}

export function monthBefore(month: string): string {
  return monthOf(addDays(daysOfMonth(month).from, -1))
}

export function formatMonth(month: string): string {
  return `${MONTH_NAMES[Number(month.slice(5)) - 1]} ${month.slice(0, 4)}`
}

/** "Sat 27 Mar", with the year when it is not this one. */
export function dayName(date: string, today: string): string {
  return date.slice(0, 4) === today.slice(0, 4) ? formatDay(date) : formatDate(date)
}

/** "Wednesday 3 March". */
export function dateInFull(date: string): string {
  const month = MONTH_NAMES[Number(date.slice(5, 7)) - 1]
  return `${WEEKDAY_NAMES[weekdayOf(date)]} ${Number(date.slice(8))} ${month}`
}

/** "Today", "Tomorrow" or "Wed 3 Mar". */
export function dayInWords(date: string, today: string): string {
  if (date === today) return "Today"
  if (date === addDays(today, 1)) return "Tomorrow"
  return date === addDays(today, -1) ? "Yesterday" : dayName(date, today)
}

interface LocalTimes {
  start: string
  end: string
}

/** "22:00–06:00 next day". Ending at midnight is not worth the words. */
export function localTimes({ start, end }: LocalTimes): string {
  return `${start}–${end}${end <= start && end !== "00:00" ? " next day" : ""}`
}

export function shiftWhen(shift: LocalTimes & { date: string }, today: string): string {
  return `${dayInWords(shift.date, today)}, ${localTimes(shift)}`
}

export function shiftDay(shift: { date: string; timezone: string }, now: Instant): string {
  return dayName(shift.date, dateIn(now, shift.timezone))
}

/** As `localTimes`, for instants, which can also tell the two sides of a clock change apart. */
export function clockTimes(span: Span, zone: string): string {
  const runsOver =
    dateIn(span.endsAt, zone) !== dateIn(span.startsAt, zone) &&
    timeIn(span.endsAt, zone) !== "00:00"
  return `${formatSpan(span, zone)}${runsOver ? " next day" : ""}`
}

/** Says whose clock the times are on, when this device's would read differently. */
export function zoneNote(at: Instant, zone: string): string | undefined {
  if (new Date(at).toTimeString().slice(0, 5) === timeIn(at, zone)) return undefined
  return `Times are in the ${zone.replaceAll("_", " ")} time zone`
}
