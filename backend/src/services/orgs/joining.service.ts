import type { z } from "zod"

import type { Membership } from "@core/contract/members"
import type { orgRoutes } from "@core/contract/orgs"

import type { Context } from "../../context"
import { conflict, invalid, notFound } from "../../refusal"
import { lockAccount, saveProfile } from "../account/account.service"
import { acceptInvitationIfAny } from "../invitations/accept.service"
import { admitMember, deactivatedRefusal } from "../members/admission.service"
import { hasManager } from "../members/managers.queries"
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
): Promise<{ orgId: string; orgName: string; joinedOrgId?: string }> {
  await spend(ctx, JOIN_MISSES, caller.userId)
  const org = await ctx.db.organisation.findUnique({ where: { joinCode, isSample: false } })
  if (!org) throw invalid("code_not_recognised", "Code not recognised", "joinCode")
  await refund(ctx, JOIN_MISSES, caller.userId)

  const held = caller.memberships.find(({ orgId }) => orgId === org.id)
  const found = { orgId: org.id, orgName: org.name }
  if (held?.active) return { ...found, joinedOrgId: org.id }
  if (!(await hasManager(ctx.db, org.id))) {
    throw conflict(
      "no_manager",
      `${org.name} has no manager at the moment, so nobody could offer you shifts. Ask whoever gave you the code.`,
    )
  }
  if (held && !held.left) throw deactivatedRefusal(org.name)
  return found
}

export async function join(
  ctx: Context,
  caller: Caller,
  { joinCode, name, phone }: z.output<typeof orgRoutes.join.body>,
): Promise<Membership> {
  const { userId } = caller
  const { orgId } = await findByJoinCode(ctx, caller, joinCode)

  await transact(ctx, async (tx, now) => {
    await lockAccount(tx, userId)
    const held = await tx.membership.findUnique({ where: { orgId_userId: { orgId, userId } } })
    if (held && !held.leftAt) return
    await saveProfile(tx, userId, { ...(name && { name }), ...(phone !== undefined && { phone }) })
    // Someone who was invited, and types the code instead, still gets what the invitation holds.
    const wasInvited = await acceptInvitationIfAny(tx, now, { orgId, userId })
    if (!wasInvited) await admitMember(tx, now, { orgId, userId })
  })

  const { memberships } = await identify(ctx, caller.tokenHash)
  const joined = memberships.find((membership) => membership.orgId === orgId)
  if (!joined) throw notFound()
  return joined
}
