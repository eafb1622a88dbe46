import { NO_ATTEMPTS, emptyAfter, type CodeAttempts, type Step } from "@core/rules/codeAttempts"

import type { Context } from "../../context"
import { perNode } from "../../perNode"
import { keyedHash } from "../shared/keyedHash"
import { type Effect, saveIfUnchanged } from "./codeAttempts.queries"

export type CodeAttemptsContext = Pick<Context, "config" | "db" | "clock">

const MAX_REMEMBERED = 5000
const statesOf = perNode(() => new Map<string, string>())

/** What this node last wrote for each address. It saves a read, and the write checks it. */
function remembered(ctx: CodeAttemptsContext): Map<string, string> {
  const states = statesOf(ctx)
  if (states.size > MAX_REMEMBERED) states.clear()
  return states
}

/**
 * Applies one rule to an address's attempts, atomically across nodes and usually in one round trip.
 *
 * The write succeeds only if the stored attempts are still those that the rule saw. If they are
 * not, the rule runs again on the newer ones. So a try is always saved before its outcome is
 * given, and no lock or connection is held between statements.
 */
export async function updateCodeAttempts<Outcome>(
  ctx: CodeAttemptsContext,
  email: string,
  rule: (attempts: CodeAttempts, now: number) => Step<Outcome>,
  effectOf?: (outcome: Outcome) => Effect | null,
): Promise<{ outcome: Outcome; now: number; result: string | null }> {
  const addressKey = keyedHash(ctx, "address", email)
  let seen = remembered(ctx).get(addressKey) ?? null
  for (let fromMemory = true; ; fromMemory = false) {
    const now = ctx.clock.now().getTime()
    const { outcome, next } = rule(seen ? (JSON.parse(seen) as CodeAttempts) : NO_ATTEMPTS, now)
    if (!next) {
      if (!fromMemory) return { outcome, now, result: null }
      seen = (await ctx.db.codeAttempts.findUnique({ where: { addressKey } }))?.state ?? null
      continue
    }
    const state = JSON.stringify(next)
    const { written, stored, result } = await saveIfUnchanged(ctx.db, {
      addressKey,
      expected: seen,
      state,
      emptyAfter: new Date(emptyAfter(next)),
      effect: effectOf?.(outcome),
    })
    if (written) {
      remembered(ctx).set(addressKey, state)
      return { outcome, now, result }
    }
    seen = stored
  }
}

export async function sweepCodeAttempts({ db, clock }: CodeAttemptsContext): Promise<void> {
  await db.codeAttempts.deleteMany({ where: { emptyAfter: { lte: clock.now() } } })
}
