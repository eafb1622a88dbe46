import { timingSafeEqual } from "node:crypto"

import type { Purpose } from "@core/rules/codeAttempts"

import type { Context } from "../../context"
import { conflict, type Refusal } from "../../refusal"
import { keyedHash } from "../shared/keyedHash"

const PROOF_LIFE_MS = 30 * 60_000

interface Holder {
  id: string
  email: string
}

function sealed(ctx: Context, purpose: Purpose, { id, email }: Holder, until: string): string {
  return [id, until, keyedHash(ctx, "proof", purpose, id, email, until)].join(".")
}

/** Carries a right code to a later step. It dies early if the account's address changes. */
export function issueProof(ctx: Context, purpose: Purpose, holder: Holder): string {
  return sealed(ctx, purpose, holder, String(ctx.clock.now().getTime() + PROOF_LIFE_MS))
}

/** The account that a proof claims to be for, unchecked. */
export function claimedHolder(proof: string): string {
  return proof.split(".")[0] ?? ""
}

export function proofExpired(): Refusal {
  return conflict("proof_expired", "That took too long, so we need to check it's you again.")
}

export function checkProof(ctx: Context, purpose: Purpose, holder: Holder, proof: string): void {
  const until = proof.split(".")[1] ?? ""
  const given = Buffer.from(proof)
  const expected = Buffer.from(sealed(ctx, purpose, holder, until))
  const genuine = given.length === expected.length && timingSafeEqual(given, expected)
  if (!genuine || ctx.clock.now().getTime() >= Number(until)) throw proofExpired()
}
