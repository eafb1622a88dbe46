import { randomUUID } from "node:crypto"

import type { z } from "zod"

import type { User } from "@core/contract/account"
import type { signInRoutes } from "@core/contract/signIn"

import type { Context } from "../../context"
import { Prisma } from "../../database/client"
import { type Caller, identify, USER_JSON, userFrom } from "../shared/caller.service"
import type { Effect } from "./codeAttempts.service"
import { codeExpired, redeemCode } from "./codes.service"
import { hashToken, newToken, replaceToken } from "./session.service"

type SignInRequest = z.output<typeof signInRoutes.verifySignInCode.body>

interface NewSession {
  id: string
  tokenHash: string
  deviceName: string
}

/**
 * Finds or makes the account and opens its session. The idle update locks an existing account, so
 * that a deletion or a change of address comes wholly before this or wholly after it.
 */
function admit(email: string, { id, tokenHash, deviceName }: NewSession, now: Date): Effect {
  return Prisma.sql`
    account AS (
      INSERT INTO "User" AS u (id, email, "createdAt")
      SELECT ${randomUUID()}::uuid, ${email}, ${now}::timestamptz FROM written
      ON CONFLICT (email) DO UPDATE SET name = u.name RETURNING *),
    opened AS (
      INSERT INTO "Session" (id, "userId", "tokenHash", "deviceName", "createdAt", "lastUsedAt")
      SELECT ${id}::uuid, id, ${tokenHash}, ${deviceName}, ${now}::timestamptz, ${now}::timestamptz
      FROM account),
    effect AS (SELECT ${USER_JSON}::text AS result FROM account u)`
}

export async function signIn(
  ctx: Context,
  { email, code, deviceName }: SignInRequest,
  idempotencyKey?: string,
): Promise<{ token: string; user: Caller["user"] }> {
  const token = newToken()
  const session = { tokenHash: hashToken(token), deviceName: deviceName || "Unnamed device" }
  const { grantId, result } = await redeemCode(
    ctx,
    { email, purpose: "signIn" },
    { code, idempotencyKey },
    (id) => admit(email, { ...session, id }, ctx.clock.now()),
  )
  if (result) return { token, user: userFrom(JSON.parse(result) as User) }
  if (!(await replaceToken(ctx, grantId, session.tokenHash))) throw codeExpired()
  return { token, user: (await identify(ctx, session.tokenHash)).user }
}
