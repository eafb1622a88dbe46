import { NO_ATTEMPTS, emptyAfter, type CodeAttempts, type Step } from "@core/rules/codeAttempts"

import type { Context } from "../../context"
import { Prisma } from "../../database/client"
import { perNode } from "../../perNode"
import { keyedHash } from "../shared/keyedHash"

export type CodeAttemptsContext = Pick<Context, "config" | "db" | "clock">

/**
 * More of the statement that writes the ledger: `WITH` entries that act only `FROM written`.
 * The last is named `effect`, and gives one text named `result`.
 */
export type Effect = Prisma.Sql

const NO_EFFECT = Prisma.sql`effect AS (SELECT NULL::text AS result)`

const MAX_REMEMBERED = 5000
const statesOf = perNode(() => new Map<string, string>())

/** What this node last wrote for an address. Only ever a first guess, which the write checks. */
function remembered(ctx: CodeAttemptsContext): Map<string, string> {
  const states = statesOf(ctx)
  if (states.size > MAX_REMEMBERED) states.clear()
  return states
}

function writeIfStill(
  key: string,
  expected: string | null,
  state: string,
  until: Date,
): Prisma.Sql {
  return expected === null
    ? Prisma.sql`
        INSERT INTO "CodeLedger" ("addressKey", state, "emptyAfter")
        VALUES (${key}, ${state}, ${until}) ON CONFLICT DO NOTHING RETURNING 1`
    : Prisma.sql`
        UPDATE "CodeLedger" SET state = ${state}, "emptyAfter" = ${until}
        WHERE "addressKey" = ${key} AND state = ${expected} RETURNING 1`
}

interface Attempt {
  written: boolean
  stored: string | null
  result: string | null
}

/**
 * Applies one rule to an address's ledger, atomically across nodes and usually in one round trip.
 *
 * The write succeeds only if the ledger is still the one that the rule saw; if not, the rule runs
 * again on the newer one. So no outcome is given out before what it costs is durable, and no lock
 * or connection is held between statements.
 */
export async function updateCodeAttempts<Outcome>(
  ctx: CodeAttemptsContext,
  email: string,
  rule: (ledger: CodeAttempts, now: number) => Step<Outcome>,
  effectOf?: (outcome: Outcome) => Effect | null,
): Promise<{ outcome: Outcome; now: number; result: string | null }> {
  const addressKey = keyedHash(ctx, "address", email)
  let seen = remembered(ctx).get(addressKey) ?? null
  for (let isGuess = true; ; isGuess = false) {
    const now = ctx.clock.now().getTime()
    const { outcome, next } = rule(seen ? (JSON.parse(seen) as CodeAttempts) : NO_ATTEMPTS, now)
    if (!next) {
      if (!isGuess) return { outcome, now, result: null }
      seen = (await ctx.db.codeLedger.findUnique({ where: { addressKey } }))?.state ?? null
      continue
    }
    const state = JSON.stringify(next)
    const [attempt]: Attempt[] = await ctx.db.$queryRaw<Attempt[]>`
      WITH written AS (${writeIfStill(addressKey, seen, state, new Date(emptyAfter(next)))}),
        ${effectOf?.(outcome) ?? NO_EFFECT}
      SELECT EXISTS (SELECT FROM written) AS written, (SELECT result FROM effect) AS result,
        (SELECT state FROM "CodeLedger"
         WHERE "addressKey" = ${addressKey} AND NOT EXISTS (SELECT FROM written)) AS stored`
    if (attempt?.written) {
      remembered(ctx).set(addressKey, state)
      return { outcome, now, result: attempt.result }
    }
    seen = attempt?.stored ?? null
  }
}

export async function sweepCodeAttempts({ db, clock }: CodeAttemptsContext): Promise<void> {
  await db.codeLedger.deleteMany({ where: { emptyAfter: { lte: clock.now() } } })
}
