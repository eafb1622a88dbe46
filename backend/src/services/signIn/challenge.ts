import { randomInt } from "node:crypto"

import { claimWarning, CODE_DIGITS, type Purpose, releaseWarning } from "@core/rules/codeAttempts"
import { isSampleAddress } from "@core/rules/emailAddress"

import type { Context } from "../../context"
import { keyedHash } from "../shared/keyedHash"
import { attemptsKey, updateCodeAttempts } from "./codeAttempts.service"
import { pausedMail } from "./signInMail"

/** What a code is for. It is good for nothing else. */
export interface Challenge {
  email: string
  purpose: Purpose
  /** For a signed-in purpose, the account that asked. */
  userId?: string
  /** The device's key, if it has signed in to this address before. */
  deviceKeyId?: string | undefined
}

export function newCode(): string {
  return String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, "0")
}

export function hashCode(ctx: Context, challenge: Challenge, code: string): string {
  const { email, purpose, userId = "" } = challenge
  return keyedHash(ctx, "code", purpose, email, userId, code)
}

/**
 * Where the challenge's codes, tries and waits are counted. Whoever has shown that the address is
 * theirs, by a device key or by being signed in to it, is counted apart from strangers.
 */
export function attemptsKeyOf(ctx: Context, challenge: Challenge): string {
  const { email, purpose, userId, deviceKeyId } = challenge
  if (deviceKeyId) return attemptsKey(ctx, "device", deviceKeyId)
  if (userId && purpose === "oldAddress") return attemptsKey(ctx, "account", userId)
  return attemptsKey(ctx, "address", email)
}

/** Tells the owner of a pause, once a day. If the mail fails, the next refused request tries again. */
export async function warnOwnerOnce(ctx: Context, challenge: Challenge): Promise<void> {
  if (isSampleAddress(challenge.email)) return
  const key = attemptsKeyOf(ctx, challenge)
  if (!(await updateCodeAttempts(ctx, key, claimWarning)).outcome) return
  await ctx.mail.send(pausedMail(challenge.email)).catch(async (error: unknown) => {
    ctx.log.warn({ err: error }, "the owner of a paused address could not be told")
    await updateCodeAttempts(ctx, key, releaseWarning)
  })
}
