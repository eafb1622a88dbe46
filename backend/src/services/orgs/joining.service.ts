import type { Membership } from "@core/contract/members"
import { searchKey, shownName } from "@core/rules/text"

import type { Context } from "../../context"
import { announce } from "../../realtime/signals"
import { forbidden, invalid, notFound } from "../../refusal"
import { lockAccount, saveProfile } from "../account/account.service"
import { raiseAlerts } from "../alerts/alerts.service"
import { type Caller, identify } from "../shared/caller.service"
import { type Limit, refund, spend } from "../shared/limits"
import { transact } from "../shared/transaction"

const JOIN_MISSES: Limit = {
  name: "join",
  points: 10,
  seconds: 15 * 60,
  scaled: false,
  message: "Too many codes were not recognised.",
}

/** Each try is counted first and refunded if the code is right, so parallel guesses gain nothing. */
export async function findByJoinCode(
  ctx: Context,
  caller: Caller,
  joinCode: string,
): Promise<{ orgId: string; orgName: string }> {
  await spend(ctx, JOIN_MISSES, caller.userId)
  const org = await ctx.db.organisation.findUnique({ where: { joinCode } })
  if (!org) throw invalid("code_not_recognised", "Code not recognised", "joinCode")
  await refund(ctx, JOIN_MISSES, caller.userId)

  const held = caller.memberships.find(({ orgId }) => orgId === org.id)
  if (held && !held.active && !held.left) {
    throw forbidden("deactivated", `Ask a manager at ${org.name} to reactivate you`)
  }
  return { orgId: org.id, orgName: org.name }
}

export async function join(
  ctx: Context,
  caller: Caller,
  { joinCode, name }: { joinCode: string; name?: string | undefined },
): Promise<Membership> {
  const { userId } = caller
  const { orgId } = await findByJoinCode(ctx, caller, joinCode)

  await transact(ctx, async (tx, now) => {
    const account = await lockAccount(tx, userId)
    const key = { orgId_userId: { orgId, userId } }
    const held = await tx.membership.findUnique({ where: key })
    if (held && !held.leftAt) return

    const knownAs = name ?? account.name
    const fresh = {
      role: "staff" as const,
      jobRoles: [],
      active: true,
      leftAt: null,
      joinedAt: now,
      nameKey: searchKey(knownAs),
    }
    await tx.membership.upsert({ where: key, create: { orgId, userId, ...fresh }, update: fresh })
    if (name) await saveProfile(tx, userId, { name })
    await announce(tx, { topics: ["me", "members"], userIds: [userId] })
    await announce(tx, { topics: ["members"], managersOf: orgId })
    await raiseAlerts(tx, now, {
      orgId,
      to: "managers",
      type: "joined",
      refId: userId,
      actorId: userId,
      text: `${shownName(knownAs)} joined and needs a job role`,
    })
  })

  const { memberships } = await identify(ctx, caller.tokenHash)
  const joined = memberships.find((membership) => membership.orgId === orgId)
  if (!joined) throw notFound()
  return joined
}
