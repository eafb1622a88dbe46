import { type CheckInRecord, checkInServerTime } from "./checkIn"
import { hasEnded } from "./shifts"
import { epochMs, type Instant, MINUTE_MS, type Span } from "./time"

/** Nobody is marked late for the few minutes that it takes to arrive and get a phone out. */
export const LATE_AFTER_MINUTES = 5

interface Attendee extends CheckInRecord {
  bookedAt: Instant
  cannotAttend: boolean
  didNotWork: boolean
}

export interface Attendance {
  state: "didNotWork" | "checkedIn" | "cannotAttend" | "expected" | "late" | "notCheckedIn"
  /** How late they are, or were when they checked in. Zero for someone who is on time. */
  minutesLate: number
}

/** Where one booked person stands on a shift at this moment. */
export function attendanceOf(person: Attendee, shift: Span, now: Instant): Attendance {
  const startsAt = epochMs(shift.startsAt)
  // Someone who was booked after the start, such as a walk-in, was never due at it.
  const wasDue = epochMs(person.bookedAt) < startsAt
  function minutesLateAt(at: number): number {
    const minutes = Math.floor((at - startsAt) / MINUTE_MS)
    return wasDue && minutes >= LATE_AFTER_MINUTES ? minutes : 0
  }

  const arrivedAt = checkInServerTime(person)
  if (person.didNotWork) return { state: "didNotWork", minutesLate: 0 }
  if (arrivedAt !== null) return { state: "checkedIn", minutesLate: minutesLateAt(arrivedAt) }
  if (person.cannotAttend) return { state: "cannotAttend", minutesLate: 0 }
  if (epochMs(now) < startsAt) return { state: "expected", minutesLate: 0 }
  const minutesLate = hasEnded(shift, now) ? 0 : minutesLateAt(epochMs(now))
  return { state: minutesLate > 0 ? "late" : "notCheckedIn", minutesLate }
}
