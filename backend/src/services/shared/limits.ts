import { RateLimiterMemory, RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible"

import { waitInWords } from "@core/rules/text"
import { DAY_MS } from "@core/rules/time"

import type { Context } from "../../context"
import { perNode } from "../../perNode"
import { tooMany } from "../../refusal"

export interface Limit {
  name: string
  points: number
  seconds: number
  /** Whether `RATE_LIMIT_SCALE` multiplies it. */
  scaled: boolean
  /** The first sentence of the refusal; the wait follows it. */
  message: string
}

const perMinute = { seconds: 60, scaled: true, message: "Too many requests." }

/** Requests and socket frames from one signed-in device. */
export const PER_TOKEN: Limit = { name: "token", points: 1200, ...perMinute }

/** Requests with no live token from one address, which a whole venue may share. */
export const PER_ADDRESS: Limit = { name: "address", points: 1500, ...perMinute }

/** A node reports its count in this many steps, so that most requests cost no write. */
const REPORTS_PER_LIMIT = 50

/** The nodes' clocks may differ by this much. */
const CLOCK_SLACK_SECONDS = 5

interface Counter {
  local: RateLimiterMemory
  shared: RateLimiterPostgres
  step: number
}

const countersOf = perNode(() => new Map<Limit, Counter>())

function createCounter({ config, db }: Context, limit: Limit): Counter {
  const points = Math.ceil(limit.points * (limit.scaled ? config.rateLimitScale : 1))
  const options = { keyPrefix: limit.name, points, duration: limit.seconds }
  const query = async ({ text, values }: { text: string; values: unknown[] }): Promise<object> => {
    const rows = await db.$queryRawUnsafe<{ points: number; expire: bigint }[]>(text, ...values)
    return {
      rowCount: rows.length,
      rows: rows.map((row) => ({ ...row, expire: Number(row.expire) })),
    }
  }
  return {
    local: new RateLimiterMemory(options),
    shared: new RateLimiterPostgres({
      ...options,
      storeClient: { query },
      storeType: "pool",
      tableName: "RateWindow",
      tableCreated: true,
      clearExpiredByTimeout: false,
    }),
    step: Math.ceil(points / REPORTS_PER_LIMIT),
  }
}

function counterFor(ctx: Context, limit: Limit): Counter {
  const counters = countersOf(ctx)
  const counter = counters.get(limit) ?? createCounter(ctx, limit)
  counters.set(limit, counter)
  return counter
}

/** Counts one use across all nodes, or refuses with the wait. Call it outside any transaction. */
export async function spend(ctx: Context, limit: Limit, key: string): Promise<void> {
  const { local, shared, step } = counterFor(ctx, limit)
  try {
    const { consumedPoints } = await local.consume(key)
    if (consumedPoints % step === 0) await shared.consume(key, step)
  } catch (refused) {
    if (!(refused instanceof RateLimiterRes)) throw refused
    const seconds = Math.max(refused.msBeforeNext, 1) / 1000
    // A window longer than the rule was opened while the clock was ahead, so it starts afresh.
    if (seconds > limit.seconds + CLOCK_SLACK_SECONDS) {
      await Promise.all([local.delete(key), shared.delete(key)])
      return spend(ctx, limit, key)
    }
    await local.block(key, seconds)
    throw tooMany("rate_limited", `${limit.message} Try again in ${waitInWords(seconds)}.`, seconds)
  }
}

/** Gives back one use of a limit of at most 50, for limits that count only misses. */
export async function refund(ctx: Context, limit: Limit, key: string): Promise<void> {
  const { local, shared } = counterFor(ctx, limit)
  await Promise.all([local.reward(key), shared.reward(key)])
}

/**
 * Keys hold people's ids and addresses, so they go when their window ends. The limiter keeps the
 * system's time, and no window is longer than a day unless that was ahead.
 */
export async function sweepLimits({ db }: Context): Promise<void> {
  const now = Date.now()
  await db.rateWindow.deleteMany({
    where: { OR: [{ expire: { lte: now } }, { expire: { gt: now + DAY_MS } }, { expire: null }] },
  })
}
