import type { z } from "zod"

import type { User } from "@core/contract/account"
import type { signInRoutes } from "@core/contract/signIn"

import type { Context } from "../../context"
import { type Caller, identify, userFrom } from "../shared/caller.service"
import { codeExpired, redeemCode } from "./codes.service"
import { hashToken, newToken, replaceToken } from "./session.service"
import { openSessionEffect } from "./signIn.queries"

type SignInRequest = z.output<typeof signInRoutes.verifySignInCode.body>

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
    (id) => openSessionEffect(email, { ...session, id }, ctx.clock.now()),
  )
  if (result) return { token, user: userFrom(JSON.parse(result) as User) }
  if (!(await replaceToken(ctx, grantId, session.tokenHash))) throw codeExpired()
  return { token, user: (await identify(ctx, session.tokenHash)).user }
}
