import { spanOn, type SpanResult, type LocalTimes } from "./localTimes"
import {
  addDays,
  DAY_MS,
  epochMs,
  formatMinutes,
  type Instant,
  MAX_SHIFT_MS,
  MINUTE_MS,
  minuteOfDay,
  minutesBetween,
  overlaps,
  type Span,
} from "./time"

const MAX_DRIVING_MIN = 600
const DAY_MIN = 24 * 60

/** Allows for a phone's clock running fast, and for rounding up to the quarter hour. */
const FUTURE_GRACE_MS = 15 * MINUTE_MS

/** How far outside a shift a typed start may fall and still be read as the day before or after. */
const NEARBY_MIN = 6 * 60

export interface Hours {
  start: Instant
  end: Instant
  breakMin: number
  drivingMin?: number | null | undefined
}

export interface HoursProblem {
  field: keyof Hours
  message: string
}

/** Elapsed time less the break. Driving is reported apart. */
export function paidMinutesOf({ start, end, breakMin }: Hours): number {
  return minutesBetween(start, end) - breakMin
}

/** Why these hours cannot be claimed for the shift, or null. */
export function hoursProblem(hours: Hours, shift: Span, now: Instant): HoursProblem | null {
  const { start, end, breakMin, drivingMin } = hours
  const length = minutesBetween(start, end)
  if (length <= 0) return { field: "end", message: "The end must be after the start" }
  if (length * MINUTE_MS > MAX_SHIFT_MS)
    return { field: "end", message: "A timesheet can cover at most 24 hours" }
  if (breakMin < 0) return { field: "breakMin", message: "The break cannot be negative" }
  if (breakMin >= length) {
    const message = `The break must be shorter than the ${formatMinutes(length)} from start to end`
    return { field: "breakMin", message }
  }
  if (drivingMin && (drivingMin < 0 || drivingMin > MAX_DRIVING_MIN)) {
    return { field: "drivingMin", message: `Driving must be from 0 to ${MAX_DRIVING_MIN} minutes` }
  }
  const around = {
    startsAt: epochMs(shift.startsAt) - DAY_MS,
    endsAt: epochMs(shift.endsAt) + DAY_MS,
  }
  if (!overlaps({ startsAt: start, endsAt: end }, around)) {
    return { field: "start", message: "These hours are more than a day away from the shift" }
  }
  if (epochMs(end) > epochMs(now) + FUTURE_GRACE_MS) {
    return {
      field: "end",
      message: "That end time has not come yet. Check it, or submit once it has",
    }
  }
  return null
}

interface Scheduled extends Span {
  date: string
  start: string
  timezone: string
}

/**
 * The instants of the clock times typed on a timesheet. They start on the shift's date, except
 * that 23:45 for a shift from 00:00 is the evening before, and 00:15 for one from 23:30 the day after.
 */
export function workedSpan(shift: Scheduled, times: LocalTimes): SpanResult {
  const length = minutesBetween(shift.startsAt, shift.endsAt)
  const distance = (days: number): number => {
    const late = days * DAY_MIN + minuteOfDay(times.start) - minuteOfDay(shift.start)
    return late < 0 ? -late : late < length + NEARBY_MIN ? late : Infinity
  }
  const isNearby = (days: number): boolean =>
    distance(days) < distance(0) && (days > 0 || distance(days) <= NEARBY_MIN)
  const days = [-1, 1].find(isNearby) ?? 0
  return spanOn(addDays(shift.date, days), times, shift.timezone)
}
