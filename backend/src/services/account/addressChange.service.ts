import type { CodeSent } from "@core/contract/signInFields"

import type { Context } from "../../context"
import { isUniqueViolation } from "../../database/errors"
import { announce } from "../../realtime/signals"
import { conflict, invalid } from "../../refusal"
import type { Caller } from "../shared/caller.service"
import { transact } from "../shared/transaction"
import type { Challenge } from "../signIn/challenge"
import { checkProof, issueProof, proofExpired } from "../signIn/proofs"
import { type CodeSubmission, redeemCode } from "../signIn/redeemCode.service"
import { sendCode } from "../signIn/sendCode.service"
import { ADDRESS_CHANGED_NOTICE, tellFormerAddress } from "./accountMail"

interface NewAddress {
  email: string
  /** From `proveOldAddress`. */
  proof: string
}

function oldAddressOf({ userId, user }: Caller): Challenge {
  return { purpose: "oldAddress", email: user.email, userId }
}

export function sendOldAddressCode(ctx: Context, caller: Caller): Promise<CodeSent> {
  return sendCode(ctx, oldAddressOf(caller))
}

export async function proveOldAddress(
  ctx: Context,
  caller: Caller,
  submission: CodeSubmission,
): Promise<{ proof: string }> {
  await redeemCode(ctx, oldAddressOf(caller), submission)
  return { proof: issueProof(ctx, "oldAddress", caller.user) }
}

/** Does not look whether the address has an account: only its owner may learn that. */
export async function sendNewAddressCode(
  ctx: Context,
  { userId, user }: Caller,
  { email, proof }: NewAddress,
  network: string,
): Promise<CodeSent> {
  checkProof(ctx, "oldAddress", user, proof)
  if (email === user.email) throw invalid("same_email", "That is already your address", "email")
  return sendCode(ctx, { purpose: "newAddress", email, userId }, network)
}

export async function changeAddress(
  ctx: Context,
  { userId, user, memberships }: Caller,
  { email, proof, ...submission }: NewAddress & CodeSubmission,
): Promise<void> {
  // The address has already changed, so this is a repeat after a lost reply.
  if (email === user.email) return
  checkProof(ctx, "oldAddress", user, proof)
  await redeemCode(ctx, { purpose: "newAddress", email, userId }, submission)
  await transact(ctx, async (tx) => {
    const where = { id: userId, email: { in: [user.email, email] } }
    if ((await tx.user.updateMany({ where, data: { email } })).count === 0) throw proofExpired()
    await tx.deviceKey.deleteMany({ where: { userId } })
    await announce(tx, { topics: ["me"], userIds: [userId] })
    for (const { orgId } of memberships) {
      await announce(tx, { topics: ["members"], managersOf: orgId })
    }
  }).catch((error: unknown) => {
    if (!isUniqueViolation(error)) throw error
    throw conflict(
      "email_taken",
      "That address already has its own account. Use another address, or delete that account first.",
    )
  })
  await tellFormerAddress(ctx, user.email, ADDRESS_CHANGED_NOTICE)
}
