import type { z } from "zod"

import type { signInRoutes } from "@core/contract/signIn"
import type { codeRequest, CodeSent } from "@core/contract/signInFields"
import type { Purpose } from "@core/rules/codeAttempts"

import type { Context } from "../../context"
import { announce } from "../../realtime/signals"
import { raiseAlerts } from "../alerts/alerts.service"
import { type Caller, identify, userFrom } from "../shared/caller.service"
import { transact } from "../shared/transaction"
import { codeExpired } from "./codeRefusals"
import { findDeviceKey, hashDeviceKey } from "./deviceKeys.service"
import { redeemCode } from "./redeemCode.service"
import { sendCode } from "./sendCode.service"
import { hashToken, newToken, replaceToken } from "./session.service"
import { type OpenedSession, openSessionEffect } from "./signIn.queries"

type SignInRequest = z.output<typeof signInRoutes.verifySignInCode.body>

/** Mails a code for someone who is not signed in. */
export async function sendPublicCode(
  ctx: Context,
  purpose: Extract<Purpose, "signIn" | "deleteAccount">,
  request: z.output<typeof codeRequest>,
  network: string,
): Promise<CodeSent> {
  const known = await findDeviceKey(ctx.db, request)
  return sendCode(ctx, { purpose, email: request.email, deviceKeyId: known?.id }, network)
}

/** The code is spent by now, so a failure here is logged and the sign-in goes on. */
async function tellOtherDevices(ctx: Context, userId: string, newDevice?: string): Promise<void> {
  await transact(ctx, async (tx, now) => {
    await announce(tx, { topics: ["devices"], userIds: [userId] })
    if (newDevice === undefined) return
    // Every alert belongs to an organisation, so this one is filed under the person's first.
    const first = await tx.membership.findFirst({
      where: { userId },
      orderBy: [{ active: "desc" }, { joinedAt: "asc" }],
    })
    if (!first) return
    await raiseAlerts(tx, now, {
      orgId: first.orgId,
      to: [userId],
      type: "newDevice",
      refId: userId,
      text: `New sign-in on ${newDevice}. If it was not you, sign it out in Devices`,
    })
  }).catch((error: unknown) => ctx.log.warn({ err: error }, "other devices could not be told"))
}

export async function signIn(
  ctx: Context,
  request: SignInRequest,
  idempotencyKey?: string,
): Promise<{ token: string; deviceKey: string; user: Caller["user"] }> {
  const { email, code } = request
  const known = await findDeviceKey(ctx.db, request)
  const token = newToken()
  const deviceKey = known?.key ?? newToken()
  const session = {
    tokenHash: hashToken(token),
    deviceKeyHash: hashDeviceKey(email, deviceKey),
    deviceName: request.deviceName || "Unnamed device",
  }
  const { grantId, result } = await redeemCode(
    ctx,
    { email, purpose: "signIn", deviceKeyId: known?.id },
    { code, idempotencyKey },
    (id) => openSessionEffect(email, { ...session, id }, ctx.clock.now()),
  )
  if (result === null) {
    // The first reply was lost, and with it the token and any new key.
    const newKeyHash = known ? undefined : session.deviceKeyHash
    if (!(await replaceToken(ctx, grantId, session.tokenHash, newKeyHash))) throw codeExpired()
    return { token, deviceKey, user: (await identify(ctx, session.tokenHash)).user }
  }
  const { user, hasOtherSessions } = JSON.parse(result) as OpenedSession
  if (hasOtherSessions) await tellOtherDevices(ctx, user.id, known ? undefined : session.deviceName)
  return { token, deviceKey, user: userFrom(user) }
}
