import { randomUUID } from "node:crypto"

import { judgeGuess, type Verdict } from "@core/rules/codeAttempts"

import type { Context } from "../../context"
import { keyedHash } from "../shared/keyedHash"
import { attemptsKeyOf, type Challenge, hashCode, warnOwnerOnce } from "./challenge"
import type { Effect } from "./codeAttempts.queries"
import { updateCodeAttempts } from "./codeAttempts.service"
import { guessRefusal } from "./codeRefusals"
import { markCodesUsed } from "./unusedCodes.queries"

export interface CodeSubmission {
  code: string
  idempotencyKey?: string | undefined
}

/**
 * Uses the code up, or refuses. `grant` is written in the same statement, and `result` is its
 * result. When a request that already succeeded is repeated, `result` is null and `grantId` is
 * the one that it had then.
 */
export async function redeemCode(
  ctx: Context,
  challenge: Challenge,
  { code, idempotencyKey }: CodeSubmission,
  grant?: (grantId: string) => Effect,
): Promise<{ grantId: string; result: string | null }> {
  const guess = {
    purpose: challenge.purpose,
    hash: hashCode(ctx, challenge, code),
    requestKey: idempotencyKey && keyedHash(ctx, "request", idempotencyKey),
    grantId: randomUUID(),
  }
  const judgeUnder = (key: string): Promise<{ outcome: Verdict; result: string | null }> =>
    updateCodeAttempts(
      ctx,
      key,
      (attempts, now) => judgeGuess(attempts, guess, now),
      ({ kind }) => (kind === "right" ? markCodesUsed(key, grant?.(guess.grantId)) : null),
    )

  const { outcome, result } = await judgeUnder(attemptsKeyOf(ctx, challenge))
  if ("grantId" in outcome) return { grantId: outcome.grantId, result }
  if (outcome.kind === "expired" && challenge.deviceKeyId) {
    // The device has no code of its own, so this may be one that was asked for without its key.
    const shared = await judgeUnder(attemptsKeyOf(ctx, { ...challenge, deviceKeyId: undefined }))
    if ("grantId" in shared.outcome)
      return { grantId: shared.outcome.grantId, result: shared.result }
  }
  const cause = outcome.kind === "locked" ? outcome.wait : outcome
  if (cause?.kind === "paused") await warnOwnerOnce(ctx, challenge)
  throw guessRefusal(outcome)
}
