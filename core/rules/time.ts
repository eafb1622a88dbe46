import { tzOffset } from "@date-fns/tz/tzOffset"

import { sentOffsetMs } from "./timeZones"

// A date is "2027-03-27" and a time is "22:00". Their arithmetic is done on UTC's calendar, which
// has no clock changes, so the zone of the phone or server never enters into it.

export const MINUTE_MS = 60_000
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS
/** The longest shift or timesheet. A database constraint holds the same limit. */
export const MAX_SHIFT_MS = DAY_MS

export const FIRST_DATE = "2000-01-01"
export const LAST_DATE = "2099-12-31"

/** A `Date` on the server, and ISO 8601 text in the app. */
export type Instant = Date | string | number

export interface Span<At = Instant> {
  startsAt: At
  endsAt: At
}

/** Indexed by weekday: 0 is Sunday. */
export const WEEKDAY_NAMES = [
  "Sunday",
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
] as const

export const MONTH_NAMES = [
  "January",
  "February",
  "March",
  "April",
  "May",
  "June",
  "July",
  "August",
  "September",
  "October",
  "November",
  "December",
] as const

export function epochMs(instant: Instant): number {
  return new Date(instant).getTime()
}

/** Whether `text` is a day of the calendar, within the years that are handled. */
export function isDate(text: string): boolean {
  if (!/^\d{4}-\d\d-\d\d$/.test(text) || text < FIRST_DATE || text > LAST_DATE) return false
  return !Number.isNaN(Date.parse(text)) && addDays(text, 0) === text
}

export function addDays(date: string, days: number): string {
  return new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10)
}

export function weekdayOf(date: string): number {
  return new Date(date).getUTCDay()
}

export function minuteOfDay(time: string): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5))
}

/** How far a zone's clocks are ahead of UTC by this process's own rules, in milliseconds. */
export function lookUpOffset(zone: string, at: number): number {
  const minutes = tzOffset(zone, new Date(at))
  if (Number.isNaN(minutes)) throw new RangeError(`The time zone ${zone} is not known here`)
  return minutes * MINUTE_MS
}

const MAX_DAYS_REMEMBERED = 20_000
const offsetsByDay = new Map<string, number>()

function offsetAsDayStarts(zone: string, day: number): number {
  const key = `${day} ${zone}`
  if (offsetsByDay.size > MAX_DAYS_REMEMBERED) offsetsByDay.clear()
  const offset = offsetsByDay.get(key) ?? lookUpOffset(zone, day * DAY_MS)
  offsetsByDay.set(key, offset)
  return offset
}

/** A look-up is slow, so only a day on which the clocks change needs one for each instant. */
function ownOffsetMs(zone: string, at: number): number {
  const day = Math.floor(at / DAY_MS)
  const offset = offsetAsDayStarts(zone, day)
  return offset === offsetAsDayStarts(zone, day + 1) ? offset : lookUpOffset(zone, at)
}

/** The server reads its own rules. The apps read the ones that it has sent them. */
function offsetMs(zone: string, at: number): number {
  return sentOffsetMs(zone, at) ?? ownOffsetMs(zone, at)
}

function wallClock(instant: Instant, zone: string): string {
  const at = epochMs(instant)
  return new Date(at + offsetMs(zone, at)).toISOString()
}

export function dateIn(instant: Instant, zone: string): string {
  return wallClock(instant, zone).slice(0, 10)
}

export function timeIn(instant: Instant, zone: string): string {
  return wallClock(instant, zone).slice(11, 16)
}

/** When a zone's clocks show this time, in order: never if they skip it, twice if they repeat it. */
export function instantsAt(date: string, time: string, zone: string): Date[] {
  const wall = Date.parse(date) + minuteOfDay(time) * MINUTE_MS
  const offsets = new Set([offsetMs(zone, wall - DAY_MS), offsetMs(zone, wall + DAY_MS)])
  return [...offsets]
    .filter((offset) => offsetMs(zone, wall - offset) === offset)
    .map((offset) => new Date(wall - offset))
}

function startOfDay(date: string, zone: string): Date {
  const wall = Date.parse(date)
  // Where the clocks skip midnight, the day starts at the moment that they jump.
  return instantsAt(date, "00:00", zone)[0] ?? new Date(wall - offsetMs(zone, wall - DAY_MS))
}

/** A day's first instant, and the first of the next day. */
export function dayBounds(date: string, zone: string): Span<Date> {
  return { startsAt: startOfDay(date, zone), endsAt: startOfDay(addDays(date, 1), zone) }
}

export function minutesBetween(start: Instant, end: Instant): number {
  return Math.round((epochMs(end) - epochMs(start)) / MINUTE_MS)
}

/** Spans that only touch, such as 08:00–12:00 and 12:00–16:00, do not overlap. */
export function overlaps(a: Span, b: Span): boolean {
  return epochMs(a.startsAt) < epochMs(b.endsAt) && epochMs(b.startsAt) < epochMs(a.endsAt)
}

/** "7 h 30 min", "8 h" or "45 min". */
export function formatMinutes(minutes: number): string {
  const hours = Math.floor(minutes / 60)
  if (hours === 0) return `${minutes} min`
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`
}

/** "Sat 27 Mar". */
export function formatDay(date: string): string {
  const day = new Date(date)
  const weekday = WEEKDAY_NAMES[day.getUTCDay()]?.slice(0, 3)
  return `${weekday} ${day.getUTCDate()} ${MONTH_NAMES[day.getUTCMonth()]?.slice(0, 3)}`
}

/** "Sat 27 Mar 2027", which `readDate` reads back. */
export function formatDate(date: string): string {
  return `${formatDay(date)} ${date.slice(0, 4)}`
}
