import { randomInt, randomUUID } from "node:crypto"

import type { CodeSent } from "@core/contract/signInFields"
import {
  addCode,
  claimWarning,
  CODE_DIGITS,
  CODE_LIFE_SECONDS,
  judgeGuess,
  type Purpose,
  releaseWarning,
  RESEND_SECONDS,
  type Verdict,
  type Wait,
  withdrawCode,
} from "@core/rules/codeAttempts"
import { counted, waitInWords } from "@core/rules/text"

import type { Context } from "../../context"
import { MailError } from "../../gateways/mail.gateway"
import { invalid, Refusal, tooMany, unavailable } from "../../refusal"
import { keyedHash } from "../shared/keyedHash"
import type { Effect } from "./codeAttempts.queries"
import { updateCodeAttempts } from "./codeAttempts.service"
import { codeMail, pausedMail } from "./signInMail"

/** What a code is for. It is good for nothing else. */
export interface Challenge {
  email: string
  purpose: Purpose
  /** For a signed-in purpose, the account that asked. */
  userId?: string
}

export interface CodeSubmission {
  code: string
  idempotencyKey?: string | undefined
}

export function newCode(): string {
  return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0")
}

function hashCode(ctx: Context, { email, purpose, userId = "" }: Challenge, code: string): string {
  return keyedHash(ctx, "code", purpose, email, userId, code)
}

const WAITS: Record<Wait["kind"], { code: string; cause: string }> = {
  tooSoon: { code: "resend_too_soon", cause: "A code was sent a moment ago." },
  tooManyCodes: { code: "too_many_codes", cause: "Too many codes were sent to this address." },
  paused: { code: "sign_in_paused", cause: "Too many wrong codes were entered for this address." },
}

function waitRefusal({ kind, seconds }: Wait, code = WAITS[kind].code): Refusal {
  const message = `${WAITS[kind].cause} You can ask for a new one in ${waitInWords(seconds)}.`
  return tooMany(code, message, seconds)
}

export function codeExpired(): Refusal {
  return invalid("code_expired", "That code has expired or was already used. Ask for a new one.")
}

function refusalFor(verdict: Exclude<Verdict, { grantId: string }>): Refusal {
  if (verdict.kind === "expired") return codeExpired()
  if (verdict.kind === "wrong") {
    const { attemptsLeft } = verdict
    const message = `That code is not right. ${counted(attemptsLeft, "try", "tries")} left.`
    return new Refusal(422, "wrong_code", message, { attemptsLeft })
  }
  if (verdict.kind !== "locked") return waitRefusal(verdict)
  const { wait } = verdict
  if (wait && wait.kind !== "tooSoon") return waitRefusal(wait, "code_locked")
  const message = "That code is locked after too many wrong tries. Ask for a new one."
  return tooMany("code_locked", message, wait?.seconds ?? 0)
}

function mailRefusal(ctx: Context, error: unknown): Refusal {
  ctx.log.warn({ err: error }, "a code could not be mailed")
  if (error instanceof MailError && error.reason === "refused") {
    const message = "That address does not accept email. Check it for a typing mistake."
    return invalid("email_refused", message, "email")
  }
  return unavailable("mail_down", "We could not send the email just now. Try again in a moment.")
}

/** If the mail fails, the next refused request tries again. */
async function warnOwnerOnce(ctx: Context, email: string): Promise<void> {
  if (!(await updateCodeAttempts(ctx, email, claimWarning)).outcome) return
  await ctx.mail.send(pausedMail(email)).catch(async (error: unknown) => {
    ctx.log.warn({ err: error }, "the owner of a paused address could not be told")
    await updateCodeAttempts(ctx, email, releaseWarning)
  })
}

/** The code is stored before it is mailed, so that simultaneous requests send one mail. */
export async function sendCode(ctx: Context, challenge: Challenge): Promise<CodeSent> {
  const { email, purpose } = challenge
  const code = newCode()
  const hash = hashCode(ctx, challenge, code)
  const { outcome: wait, now } = await updateCodeAttempts(ctx, email, (attempts, at) =>
    addCode(attempts, { purpose, hash }, at),
  )
  if (wait?.kind === "paused") await warnOwnerOnce(ctx, email)
  if (wait) throw waitRefusal(wait)
  try {
    await ctx.mail.send(codeMail(email, purpose, code))
  } catch (error) {
    await updateCodeAttempts(ctx, email, (attempts) => withdrawCode(attempts, hash, now))
    throw mailRefusal(ctx, error)
  }
  return { resendInSeconds: RESEND_SECONDS, expiresInSeconds: CODE_LIFE_SECONDS }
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
  const { outcome, result } = await updateCodeAttempts(
    ctx,
    challenge.email,
    (attempts, now) => judgeGuess(attempts, guess, now),
    (verdict) => (verdict.kind === "right" && grant ? grant(verdict.grantId) : null),
  )
  if ("grantId" in outcome) return { grantId: outcome.grantId, result }
  const cause = outcome.kind === "locked" ? outcome.wait : outcome
  if (cause?.kind === "paused") await warnOwnerOnce(ctx, challenge.email)
  throw refusalFor(outcome)
}
