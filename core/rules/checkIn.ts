import { CHECK_IN_OPENS_MS } from "./bookings"
import { counted } from "./text"
import { DAY_MS, epochMs, HOUR_MS, type Instant, MINUTE_MS, type Span } from "./time"

/** A device's clock that is out by this much is worth a warning. */
export const WRONG_CLOCK_MS = 5 * MINUTE_MS
/** A check-in that takes longer than this to reach the server is marked as late. */
const LATE_ARRIVAL_MS = 30 * MINUTE_MS

export interface CheckInRecord {
  checkInAt: Instant | null
  checkInReceivedAt?: Instant | null
  /** How far ahead of the server the device's clock was. Negative means slow. */
  checkInClockErrorSec?: number | null
}

/** A booking's columns when it has no check-in. */
export const NO_CHECK_IN = { checkInAt: null, checkInReceivedAt: null, checkInClockErrorSec: null }

/** When the check-in was made by the server's clock, or null when there is none. */
export function checkInServerTime({
  checkInAt,
  checkInClockErrorSec,
}: CheckInRecord): number | null {
  return checkInAt === null ? null : epochMs(checkInAt) - (checkInClockErrorSec ?? 0) * 1000
}

/** Whether there is a check-in, and it could have been made for a shift with these times. */
export function checkInFits(checkIn: CheckInRecord, { startsAt, endsAt }: Span): boolean {
  const at = checkInServerTime(checkIn)
  if (at === null) return false
  const opensAt = epochMs(startsAt) - CHECK_IN_OPENS_MS
  return at >= opensAt - WRONG_CLOCK_MS && at <= epochMs(endsAt) + WRONG_CLOCK_MS
}

function roughLength(ms: number): string {
  if (ms < 90 * MINUTE_MS) return counted(Math.round(ms / MINUTE_MS), "minute")
  if (ms < 36 * HOUR_MS) return counted(Math.round(ms / HOUR_MS), "hour")
  return counted(Math.round(ms / DAY_MS), "day")
}

/** "20 minutes fast" or "2 days slow", or null for a clock that is near enough. */
export function clockErrorInWords(errorMs: number): string | null {
  if (Math.abs(errorMs) < WRONG_CLOCK_MS) return null
  return `${roughLength(Math.abs(errorMs))} ${errorMs > 0 ? "fast" : "slow"}`
}

/** Why a manager should not take a check-in's time at face value, or null. */
export function checkInCaveat(checkIn: CheckInRecord): string | null {
  const at = checkInServerTime(checkIn)
  if (at === null) return null
  const clockError = clockErrorInWords((checkIn.checkInClockErrorSec ?? 0) * 1000)
  const delay = epochMs(checkIn.checkInReceivedAt ?? at) - at
  const caveats = [
    clockError && `Their device's clock was ${clockError}.`,
    delay > LATE_ARRIVAL_MS && `The check-in reached the server ${roughLength(delay)} later.`,
  ]
  return caveats.filter(Boolean).join(" ") || null
}
