import { HOUR_MS, MINUTE_MS } from "@core/rules/time"

import type { Context } from "../../context"
import { Prisma } from "../../database/client"
import { type Effect, NO_EFFECT } from "./codeAttempts.queries"

/** One network may leave this many addresses with an unused code in an hour: a venue of 150 fits. */
const UNUSED_ADDRESSES = 200
/** It may leave this many codes unused in all, so that each of those people can ask twice. */
const UNUSED_CODES = 400

export interface UnusedCodeRow {
  addressKey: string
  networkKey: string
  sentAt: Date
}

/**
 * Counts a new code against its network. The result is null while the network is within its limits,
 * and otherwise the seconds until its oldest unused code stops counting.
 */
export function countUnusedCode({ config }: Context, row: UnusedCodeRow): Effect {
  const { addressKey, networkKey, sentAt } = row
  const since = new Date(sentAt.getTime() - HOUR_MS)
  // Rows from further ahead were written while the clock was wrong.
  const until = new Date(sentAt.getTime() + MINUTE_MS)
  const scaled = (limit: number): number => Math.ceil(limit * config.rateLimitScale)
  return Prisma.sql`
    counted AS (
      INSERT INTO "UnusedCode" ("addressKey", "networkKey", "sentAt")
      SELECT ${addressKey}, ${networkKey}, ${sentAt}::timestamptz FROM written
      ON CONFLICT DO NOTHING),
    effect AS (
      SELECT extract(epoch FROM min("sentAt") - ${since}::timestamptz)::text AS result
      FROM "UnusedCode"
      WHERE "networkKey" = ${networkKey} AND "sentAt" > ${since} AND "sentAt" < ${until}
      HAVING count(*) >= ${scaled(UNUSED_CODES)}::bigint
        OR count(DISTINCT nullif("addressKey", ${addressKey}) COLLATE "C")
          >= ${scaled(UNUSED_ADDRESSES)}::bigint)`
}

/** Takes back the count of a code that was not mailed after all. */
export function uncountUnusedCode({ addressKey, sentAt }: UnusedCodeRow): Effect {
  return Prisma.sql`
    uncounted AS (
      DELETE FROM "UnusedCode"
      WHERE "addressKey" = ${addressKey} AND "sentAt" = ${sentAt} AND EXISTS (SELECT FROM written)),
    ${NO_EFFECT}`
}

/** A right code shows that the address wanted its codes, so none of them counts any more. */
export function markCodesUsed(addressKey: string, then: Effect = NO_EFFECT): Effect {
  return Prisma.sql`
    used AS (
      DELETE FROM "UnusedCode" WHERE "addressKey" = ${addressKey} AND EXISTS (SELECT FROM written)),
    ${then}`
}
