import { HOUR_MS, MINUTE_MS } from "@core/rules/time"

/** A token bucket for all mail other than codes, with the memory of the provider's pushback. */
export interface Pace {
  allowance: number
  countedAt: Date
  pausedUntil: Date
  /** Failures in a row, each of which doubles the next pause. */
  failures: number
  /** What the pace is divided by until `slowedUntil`. */
  slowdown: number
  slowedUntil: Date
}

const FIRST_PAUSE_MS = { throttled: 20_000, down: 2000 }
const MAX_PAUSE_DOUBLINGS = 4
const MAX_SLOWDOWN = 8
/** The bucket holds three seconds of mail, or two mails, so the flow is even and urgent mail never waits long. */
const BURST_SHARE = 1 / 20

export function restingPace(now: Date): Pace {
  const long = new Date(now.getTime() - MINUTE_MS)
  return {
    allowance: 1,
    countedAt: long,
    pausedUntil: long,
    failures: 0,
    slowdown: 1,
    slowedUntil: long,
  }
}

function slowdownAt({ slowdown, slowedUntil }: Pace, now: Date): number {
  return now < slowedUntil ? slowdown : 1
}

/** The pace after one more mail, or undefined if that mail must wait. */
export function afterOneMail(pace: Pace, now: Date, perMinute: number): Pace | undefined {
  const elapsed = now.getTime() - pace.countedAt.getTime()
  // A clock that was set back must not hold mail until it has caught up.
  if (elapsed < -FIRST_PAUSE_MS.throttled) return afterOneMail(restingPace(now), now, perMinute)
  if (now < pace.pausedUntil) return undefined
  const limit = perMinute / slowdownAt(pace, now)
  const burst = Math.max(1, Math.min(limit, 2), limit * BURST_SHARE)
  // A full bucket and a minute's refill together stay within the limit.
  const refill = (Math.max(elapsed, 0) / MINUTE_MS) * (limit - burst + 1)
  const allowance = Math.min(burst, pace.allowance + refill)
  if (allowance < 1) return undefined
  return { ...pace, allowance: allowance - 1, countedAt: elapsed > 0 ? now : pace.countedAt }
}

/** Pauses after a fault, and halves the pace for an hour if the provider asked for less. */
export function afterFault(pace: Pace, now: Date, fault: "throttled" | "down"): Pace {
  // Mails that were on their way together count as one failure.
  if (now < pace.pausedUntil) return pace
  const pauseMs = FIRST_PAUSE_MS[fault] * 2 ** Math.min(pace.failures, MAX_PAUSE_DOUBLINGS)
  // Pushback that outlasts a pause is still the one that the pace was halved for.
  const current = slowdownAt(pace, now)
  const slowdown = pace.failures > 0 && current > 1 ? current : Math.min(current * 2, MAX_SLOWDOWN)
  return {
    ...pace,
    allowance: 0,
    countedAt: now,
    pausedUntil: new Date(now.getTime() + pauseMs),
    failures: pace.failures + 1,
    ...(fault === "throttled" && {
      slowdown,
      slowedUntil: new Date(now.getTime() + HOUR_MS),
    }),
  }
}
