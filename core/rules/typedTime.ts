import { plainText, type Reading } from "./reading"
import {
  addDays,
  FIRST_DATE,
  isDate,
  LAST_DATE,
  MONTH_NAMES,
  WEEKDAY_NAMES,
  weekdayOf,
} from "./time"

const TIME = /^(\d{1,2}?)(?: ?[:.,h ]? ?([0-5]\d)(?::00)?)? ?(?:h|hrs|([ap])\.? ?(?:m\.?)?)?$/
const NOT_A_TIME = { problem: "Enter a time such as 09:00 or 5:30pm" }

function twoDigits(value: number | string): string {
  return String(value).padStart(2, "0")
}

/** "09:00" from "9:00", "0900", "9.00" or "9am". Without am or pm, the clock is the 24-hour one. */
export function readTime(typed: string): Reading<string> {
  const text = plainText(typed)
  if (text === "noon" || text === "midday") return { value: "12:00" }
  if (text === "midnight") return { value: "00:00" }
  if (/^([1-9]|1[01])$/.test(text)) {
    return { problem: `${text} could be morning or evening. Enter ${text}am or ${text}pm` }
  }
  const [, hourText, minute = "00", half] = TIME.exec(text) ?? []
  if (!hourText) return NOT_A_TIME
  const hour = Number(hourText)
  if (hour === 24 && minute === "00" && !half) return { value: "00:00" }
  if (hour > 23 || (half === "a" && hour > 12) || (half === "p" && hour === 0)) return NOT_A_TIME
  const onTheClock = half ? (hour % 12) + (half === "p" ? 12 : 0) : hour
  return { value: `${twoDigits(onTheClock)}:${minute}` }
}

/** As `readTime`, but "24:00" and "midnight" give "24:00": the end of the day, not its beginning. */
export function readStartTime(typed: string): Reading<string> {
  const time = readTime(typed)
  const endsTheDay = time.value === "00:00" && /^(24|midnight)/.test(plainText(typed))
  return endsTheDay ? { value: "24:00" } : time
}

/** A start of 24:00 on Friday is stored as 00:00 on Saturday. */
export function calendarStart(date: string, start: string): { date: string; start: string } {
  return start === "24:00" ? { date: addDays(date, 1), start: "00:00" } : { date, start }
}

/** The two times that text such as "5:30" can mean, the 24-hour clock's first. Null if it is clear. */
export function twelveHourReadings(typed: string): [string, string] | null {
  const text = plainText(typed)
  const [, hourText = "0", minute = "00"] = TIME.exec(text) ?? []
  const hour = Number(hourText)
  if (hourText.startsWith("0") || hour > 12 || /[aph]/.test(text)) return null
  return [`${twoDigits(hour)}:${minute}`, `${twoDigits((hour + 12) % 24)}:${minute}`]
}

const NOT_A_DATE = { problem: "Enter a date with its year, such as 27 Mar 2027" }

function indexOfName(names: readonly string[], word = ""): number {
  return word.length < 3 ? -1 : names.findIndex((name) => name.toLowerCase().startsWith(word))
}

function calendarDate(year: string, month: number | string, day: string): Reading<string> {
  const date = `${year.length === 2 ? `20${year}` : year}-${twoDigits(month)}-${twoDigits(day)}`
  if (!/^\d{4}-\d\d-\d\d$/.test(date)) return NOT_A_DATE
  const [first, last] = [FIRST_DATE.slice(0, 4), LAST_DATE.slice(0, 4)]
  if (date.slice(0, 4) < first || date.slice(0, 4) > last) {
    return { problem: `Enter a date from ${first} to ${last}` }
  }
  return isDate(date) ? { value: date } : { problem: "That date is not in the calendar" }
}

function dateFromParts(parts: string[]): Reading<string> {
  const [a = "", b = "", c = ""] = parts
  if (parts.length !== 3) return NOT_A_DATE
  const monthFirst = indexOfName(MONTH_NAMES, a) + 1
  const monthSecond = indexOfName(MONTH_NAMES, b) + 1
  if (monthFirst) return calendarDate(c, monthFirst, b)
  if (a.length === 4) return calendarDate(a, monthSecond || b, c)
  if (monthSecond) return calendarDate(c, monthSecond, a)
  // With a two-digit year, 27/03/28 could also start with the year.
  if (c.length !== 4) return NOT_A_DATE
  const dayFirst = calendarDate(c, b, a)
  const dayAfter = calendarDate(c, a, b)
  if (dayFirst.value && dayAfter.value && dayFirst.value !== dayAfter.value) {
    const inWords = (day: string, month: string): string =>
      `${Number(day)} ${MONTH_NAMES[Number(month) - 1]}`
    return { problem: `That could be ${inWords(a, b)} or ${inWords(b, a)}. Write the month's name` }
  }
  return dayAfter.value ? dayAfter : dayFirst
}

/** "2027-03-27" from that, "27/3/2027", "27 Mar 2027" or "Saturday, March 27th 2027". */
export function readDate(typed: string): Reading<string> {
  const parts = plainText(typed)
    .replace(/(\d)(st|nd|rd|th)\b/g, "$1")
    .split(/[\s\p{Pd}/.,年月日]+/u)
    .filter(Boolean)
  const weekday = indexOfName(WEEKDAY_NAMES, parts[0])
  if (weekday < 0) return dateFromParts(parts)
  const date = dateFromParts(parts.slice(1))
  if (!date.value || weekdayOf(date.value) === weekday) return date
  const actual = WEEKDAY_NAMES[weekdayOf(date.value)]
  return { problem: `That date is a ${actual}, not a ${WEEKDAY_NAMES[weekday]}` }
}
