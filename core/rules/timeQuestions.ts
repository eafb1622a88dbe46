import { plainText } from "./reading"
import { formatMinutes, minuteOfDay, minutesBetween, type Span } from "./time"
import { readStartTime, readTime, twelveHourReadings } from "./typedTime"

// What the shift form and the timesheet form ask before they trust a typed start and end.

const DAY_MIN = 24 * 60

/** Work that is longer than this is more often a slip than real. */
const LONGEST_LIKELY_MIN = 16 * 60

export interface ClockTimes {
  start: string
  end: string
}

/** An end that is not after the start is on the next day. */
export function clockMinutes({ start, end }: ClockTimes): number {
  return (minuteOfDay(end) - minuteOfDay(start) + DAY_MIN) % DAY_MIN || DAY_MIN
}

function minutesApart(start: string, end: string): number {
  return Math.min(clockMinutes({ start, end }) % DAY_MIN, clockMinutes({ start: end, end: start }))
}

function readingsOf(typed: string, read: typeof readTime): string[] {
  const { value } = read(typed)
  return twelveHourReadings(typed) ?? (value ? [value] : [])
}

/** Such as "10:30" or "17:00", which is how the 24-hour clock is written. */
function isInFull(typed: string): boolean {
  return /^\d\d\D?\d\d$/.test(plainText(typed))
}

/**
 * What typed times may mean, shortest first, when a person has to choose between morning and
 * evening. Empty when the 24-hour reading can be trusted. A timesheet passes its shift's times.
 */
export function possibleTimes(typed: ClockTimes, scheduled?: ClockTimes): ClockTimes[] {
  const isBareHour = !readTime(typed.start).value || !readTime(typed.end).value
  const readings = (edge: keyof ClockTimes, read: typeof readTime): string[] => {
    const [literal, other] = readingsOf(typed[edge], read)
    if (!literal || !other) return literal ? [literal] : []
    const isTrusted = scheduled
      ? minutesApart(literal, scheduled[edge]) <= minutesApart(other, scheduled[edge])
      : isInFull(typed.start) && isInFull(typed.end)
    return isTrusted && !isBareHour ? [literal] : [literal, other]
  }
  const ends = readings("end", readTime)
  const pairs = readings("start", readStartTime).flatMap((start) =>
    ends.map((end) => ({ start, end })),
  )
  const [literal, other] = pairs
  if (!literal || !other) return []
  // One clear time settles the other, as in "9:00" to "17:00".
  const isSettled = !scheduled && pairs.length === 2 && clockMinutes(literal) < clockMinutes(other)
  if (isSettled && !isBareHour) return []
  return pairs
    .filter((pair) => pairs.length === 2 || clockMinutes(pair) <= LONGEST_LIKELY_MIN)
    .sort((a, b) => clockMinutes(a) - clockMinutes(b))
}

/** A time written so that `possibleTimes` has nothing to ask about it. */
export function clearTimeText(time: string): string {
  if (!twelveHourReadings(time)) return time
  return `${time}${time.startsWith("12") ? "pm" : "am"}`
}

/** The question to ask before saving so long a span, or null. */
export function lengthQuestion({ startsAt, endsAt }: Span): string | null {
  const minutes = minutesBetween(startsAt, endsAt)
  if (minutes <= LONGEST_LIKELY_MIN) return null
  return `That is ${formatMinutes(minutes)} from start to end. Are both times right?`
}
