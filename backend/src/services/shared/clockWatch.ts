import { HOUR_MS, MINUTE_MS } from "@core/rules/time"

import type { Context } from "../../context"

/** A smaller error does little harm, and a restart or an upgrade takes less. */
const LEAP_MS = HOUR_MS
/** A clock that stays at its new time for this long is right: the server was off or asleep. */
export const HOLD_MS = 10 * MINUTE_MS

/** Sees the clock leap ahead, by comparing it with a timer that cannot be set. */
export class ClockWatch {
  private believed: { time: number; at: number }
  private leaptAt: number | undefined

  constructor(
    private readonly ctx: Pick<Context, "clock" | "log">,
    /** The last time that was believed, before this process started. */
    lastBelieved: Date,
    private readonly elapsedMs: () => number = () => performance.now(),
  ) {
    this.believed = { time: lastBelieved.getTime(), at: elapsedMs() }
  }

  /** The clock's time or, while that is in doubt, what it would have been without the leap. */
  now(): Date {
    const now = this.ctx.clock.now()
    const at = this.elapsedMs()
    const expected = this.believed.time + at - this.believed.at
    if (now.getTime() - expected > LEAP_MS) {
      if (this.leaptAt === undefined) {
        this.leaptAt = at
        this.ctx.log.warn(
          { expected: new Date(expected), now },
          `The clock has leapt ahead, or the server was off. Jobs that cannot be undone wait ${HOLD_MS / MINUTE_MS} minutes, or until the clock is put back.`,
        )
      }
      if (at - this.leaptAt < HOLD_MS) return new Date(expected)
    }
    if (this.leaptAt !== undefined) this.ctx.log.info("The clock is believed again. All jobs run.")
    this.leaptAt = undefined
    this.believed = { time: now.getTime(), at }
    return now
  }

  isInDoubt(): boolean {
    this.now()
    return this.leaptAt !== undefined
  }
}

const watches = new WeakMap<object, ClockWatch>()

/** Starts from the time that the database last saw, so that a leap across a restart is seen too. */
export async function watchClock(ctx: Context, elapsedMs?: () => number): Promise<void> {
  const last = await ctx.db.clockReading.findFirst()
  watches.set(ctx, new ClockWatch(ctx, last?.readAt ?? ctx.clock.now(), elapsedMs))
}

export async function recordClock(ctx: Context): Promise<void> {
  const readAt = trustedNow(ctx)
  await ctx.db.clockReading.upsert({
    where: { id: 1 },
    create: { id: 1, readAt },
    update: { readAt },
  })
}

export function clockIsInDoubt(ctx: Context): boolean {
  return watches.get(ctx)?.isInDoubt() ?? false
}

/** The time by which sign-ins expire, so that a wrong clock signs nobody out. */
export function trustedNow(ctx: Pick<Context, "clock">): Date {
  return watches.get(ctx)?.now() ?? ctx.clock.now()
}
