import type { CodeSent } from "@core/contract/signInFields"
import {
  addCode,
  CODE_LIFE_SECONDS,
  markUnconfirmed,
  RESEND_SECONDS,
  withdrawCode,
} from "@core/rules/codeAttempts"
import { isSampleAddress } from "@core/rules/emailAddress"

import type { Context } from "../../context"
import { MailError } from "../../gateways/mail.gateway"
import { perNode } from "../../perNode"
import { Refusal } from "../../refusal"
import { keyedHash } from "../shared/keyedHash"
import { type Limit, spend } from "../shared/limits"
import { attemptsKeyOf, type Challenge, hashCode, newCode, warnOwnerOnce } from "./challenge"
import { updateCodeAttempts } from "./codeAttempts.service"
import { mailRefusal, networkRefusal, waitRefusal } from "./codeRefusals"
import { codeMail } from "./signInMail"
import { countUnusedCode, uncountUnusedCode } from "./unusedCodes.queries"

/** Room for a venue of 150 to ask four times each, whether or not the codes are used. */
const CODES_PER_NETWORK: Limit = {
  name: "codes",
  points: 600,
  seconds: 600,
  scaled: true,
  message: "Too many codes were asked for from this network.",
}

/** A store reviewer's code is always the same one. It is subject to every other rule. */
async function lastingCodeHash(
  ctx: Context,
  { email, purpose }: Challenge,
): Promise<string | null> {
  if (purpose !== "signIn" || !isSampleAddress(email)) return null
  return (await ctx.db.reviewerSignIn.findUnique({ where: { email } }))?.codeHash ?? null
}

/** The code is stored before it is mailed, so that simultaneous requests send one mail. */
async function storeAndMail(
  ctx: Context,
  challenge: Challenge,
  key: string,
  network?: string,
): Promise<void> {
  const { email, purpose } = challenge
  const code = newCode()
  const hash = (await lastingCodeHash(ctx, challenge)) ?? hashCode(ctx, challenge, code)
  const unused = network !== undefined && {
    addressKey: key,
    networkKey: keyedHash(ctx, "network", network),
    sentAt: ctx.clock.now(),
  }
  const stored = await updateCodeAttempts(
    ctx,
    key,
    (attempts, at) => addCode(attempts, { purpose, hash }, at),
    (refused) => (unused && !refused ? countUnusedCode(ctx, unused) : null),
  )
  const { outcome: wait, result: networkWait, now } = stored
  if (wait?.kind === "paused") await warnOwnerOnce(ctx, challenge)
  if (wait) throw waitRefusal(wait)

  const withdraw = (): Promise<unknown> =>
    updateCodeAttempts(
      ctx,
      key,
      (attempts) => withdrawCode(attempts, hash, now),
      () => (unused ? uncountUnusedCode(unused) : null),
    )
  if (networkWait !== null) {
    await withdraw()
    throw networkRefusal(Number(networkWait))
  }
  if (isSampleAddress(email)) return
  try {
    await ctx.mail.send(codeMail(email, purpose, code))
  } catch (error) {
    ctx.log.warn({ err: error }, "a code could not be mailed")
    if (error instanceof MailError && error.mayHaveGone) {
      await updateCodeAttempts(ctx, key, (attempts) => markUnconfirmed(attempts, hash, now))
    } else await withdraw()
    throw mailRefusal(error)
  }
}

const mailingOf = perNode(() => new Map<string, Promise<void>>())

function rethrowMailFailure(error: unknown): void {
  if (error instanceof Refusal && error.detail.code === "mail_down") throw error
}

/**
 * Mails a code. `network` is the client's address, for a request that could be a stranger's. A
 * device with a key can mail only its own address, so the network's limits do not apply to it.
 */
export async function sendCode(
  ctx: Context,
  challenge: Challenge,
  network?: string,
): Promise<CodeSent> {
  const limited = challenge.deviceKeyId ? undefined : network
  if (limited !== undefined) await spend(ctx, CODES_PER_NETWORK, limited)

  // A request that comes while the last mail is still going waits to learn whether it went.
  const key = attemptsKeyOf(ctx, challenge)
  const mailKey = `${key} ${challenge.purpose}`
  const mailing = mailingOf(ctx)
  const earlier = mailing.get(mailKey)?.catch(rethrowMailFailure) ?? Promise.resolve()
  const own = earlier.then(() => storeAndMail(ctx, challenge, key, limited))
  mailing.set(mailKey, own)
  await own.finally(() => mailing.get(mailKey) === own && mailing.delete(mailKey))
  return { resendInSeconds: RESEND_SECONDS, expiresInSeconds: CODE_LIFE_SECONDS }
}
