import {
  NO_ATTEMPTS,
  emptyAfter,
  type CodeAttempts,
  type Step,
  withoutFutureTimes,
} from "@core/rules/codeAttempts"
import { HOUR_MS } from "@core/rules/time"

import type { Context } from "../../context"
import { perNode } from "../../perNode"
import { keyedHash } from "../shared/keyedHash"
import { type Effect, saveIfUnchanged } from "./codeAttempts.queries"

export type CodeAttemptsContext = Pick<Context, "config" | "db" | "clock">

/** Whose attempts they are: anyone's at an address, one device's, or an account's signed-in devices'. */
export type AttemptsScope = "address" | "device" | "account"

export function attemptsKey(ctx: CodeAttemptsContext, scope: AttemptsScope, name: string): string {
  return keyedHash(ctx, scope, name)
}

const MAX_REMEMBERED = 5000
const statesOf = perNode(() => new Map<string, string>())

/** What this node last wrote under each key. It saves a read, and the write checks it. */
function remembered(ctx: CodeAttemptsContext): Map<string, string> {
  const states = statesOf(ctx)
  if (states.size > MAX_REMEMBERED) states.clear()
  return states
}

/**
 * Applies one rule to the attempts under one key, atomically across nodes and usually in one round trip.
 *
 * The write succeeds only if the stored attempts are still those that the rule saw. If they are
 * not, the rule runs again on the newer ones. So a try is always saved before its outcome is
 * given, and no lock or connection is held between statements.
 */
export async function updateCodeAttempts<Outcome>(
  ctx: CodeAttemptsContext,
  addressKey: string,
  rule: (attempts: CodeAttempts, now: number) => Step<Outcome>,
  effectOf?: (outcome: Outcome) => Effect | null,
): Promise<{ outcome: Outcome; now: number; result: string | null }> {
  let seen = remembered(ctx).get(addressKey) ?? null
  for (let fromMemory = true; ; fromMemory = false) {
    const now = ctx.clock.now().getTime()
    const attempts = seen ? (JSON.parse(seen) as CodeAttempts) : NO_ATTEMPTS
    const corrected = withoutFutureTimes(attempts, now)
    const { outcome, next = corrected } = rule(corrected ?? attempts, now)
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
  const hourAgo = new Date(clock.now().getTime() - HOUR_MS)
  await db.unusedCode.deleteMany({ where: { sentAt: { lte: hourAgo } } })
  await db.codeAttempts.deleteMany({ where: { emptyAfter: { lte: clock.now() } } })
}
