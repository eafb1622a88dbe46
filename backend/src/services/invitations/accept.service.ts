import type { Membership } from "@core/contract/members"
import { isolate } from "@core/rules/text"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { conflict, notFound } from "../../refusal"
import { lockAccount, saveProfile } from "../account/account.service"
import { queueMail } from "../alerts/mailQueue.service"
import { recordHistory } from "../history/history.service"
import { admitMember } from "../members/admission.service"
import { deactivateMember } from "../members/memberChanges.service"
import { lockTeam } from "../members/memberLocks.queries"
import type { Actor } from "../shared/actor"
import { type Caller, identify } from "../shared/caller.service"
import { transact } from "../shared/transaction"
import { transferBookings } from "../shifts/transferBookings"
import { replacedMail } from "./invitationMail"
import type { StoredInvitation } from "./invitations.queries"
import { closeInvitations } from "./invitations.service"

/** The manager in whose name the old membership is closed: the one who invited, while they still are one. */
async function actingManager(
  tx: Tx,
  { orgId, invitedBy, inPlaceOf }: StoredInvitation,
): Promise<Actor> {
  const managers = await tx.membership.findMany({
    where: { orgId, role: "manager", active: true, userId: { not: inPlaceOf ?? undefined } },
    orderBy: { joinedAt: "asc" },
  })
  const manager = managers.find(({ userId }) => userId === invitedBy) ?? managers[0]
  if (manager) return { orgId, userId: manager.userId }
  throw conflict("no_manager", "The organisation has no other manager, so this cannot be done now.")
}

/** Moves a member's place to `userId`, as it is now and not as it was when they were invited. */
async function takeOver(
  tx: Tx,
  now: Date,
  invitation: StoredInvitation,
  fromUserId: string,
  userId: string,
): Promise<void> {
  const { orgId } = invitation
  const old = await tx.membership.findUniqueOrThrow({
    where: { orgId_userId: { orgId, userId: fromUserId } },
    include: { user: true, org: true },
  })
  const manager = await actingManager(tx, invitation)
  const { name, jobRoles, payrollId } = old
  await admitMember(tx, now, { orgId, userId, name, jobRoles, phone: old.user.phone })
  await transferBookings(tx, now, { orgId, fromUserId, toUserId: userId, actorId: manager.userId })
  await deactivateMember(tx, now, manager, fromUserId)
  // The old membership keeps the payroll ID too, because its unpaid hours are paid by it.
  if (payrollId) {
    await tx.membership.update({
      where: { orgId_userId: { orgId, userId } },
      data: { payrollId: null },
    })
    await admitMember(tx, now, { orgId, userId, payrollId })
  }
  const entry = { orgId, actorId: manager.userId }
  await recordHistory(tx, now, [
    { ...entry, aboutUserId: fromUserId, text: "Moved {person}'s place to a new address" },
    { ...entry, aboutUserId: userId, text: "Gave {person} the place of their old address" },
  ])
  if (old.user.email) await queueMail(tx, now, replacedMail(old.user.email, old.org.name))
}

async function accept(
  tx: Tx,
  now: Date,
  invitation: StoredInvitation,
  userId: string,
): Promise<void> {
  const { orgId, name, phone, jobRoles, payrollId, inPlaceOf } = invitation
  // Someone may have got their inbox back and moved their own account to the invited address.
  if (inPlaceOf && inPlaceOf !== userId) await takeOver(tx, now, invitation, inPlaceOf, userId)
  else await admitMember(tx, now, { orgId, userId, name, phone, jobRoles, payrollId })
  await closeInvitations(tx, [invitation], "accepted")
}

/** Whether the member whose place it offers has left, or been deactivated, since it was sent. */
async function placeIsGone(tx: Tx, { orgId, inPlaceOf }: StoredInvitation): Promise<boolean> {
  if (!inPlaceOf) return false
  return !(await tx.membership.findFirst({ where: { orgId, userId: inPlaceOf, active: true } }))
}

/** For someone who joins by code: applies their invitation if they have one, and says if they had. */
export async function acceptInvitationIfAny(
  tx: Tx,
  now: Date,
  { orgId, userId }: Actor,
): Promise<boolean> {
  const { email } = await lockAccount(tx, userId)
  await lockTeam(tx, orgId)
  const invitation = await tx.invitation.findFirst({
    where: { email, orgId, status: "open", expiresAt: { gt: now } },
  })
  if (!invitation || (await placeIsGone(tx, invitation))) return false
  await accept(tx, now, invitation, userId)
  return true
}

export async function acceptInvitation(
  ctx: Context,
  { userId, tokenHash }: Caller,
  id: string,
  ownName?: string,
): Promise<Membership> {
  const orgId = await transact(ctx, async (tx, now) => {
    const { email } = await lockAccount(tx, userId)
    const where = { id, email }
    const found = await tx.invitation.findUnique({ where })
    if (!found) throw notFound()
    await lockTeam(tx, found.orgId)
    const invitation = await tx.invitation.findUniqueOrThrow({ where })
    // An accepted one is a repeat after a lost reply, and changes nothing.
    if (invitation.status === "accepted") return invitation.orgId
    const isWithdrawn = invitation.status === "withdrawn" || (await placeIsGone(tx, invitation))
    if (isWithdrawn || invitation.expiresAt <= now) {
      const org = await tx.organisation.findUniqueOrThrow({ where: { id: invitation.orgId } })
      const [code, fate] = isWithdrawn
        ? ["invitation_withdrawn", "was withdrawn"]
        : ["invitation_expired", "has expired"]
      throw conflict(code, `That invitation ${fate}. Ask ${isolate(org.name)} for a new one.`)
    }
    if (ownName) await saveProfile(tx, userId, { name: ownName })
    await accept(tx, now, invitation, userId)
    return invitation.orgId
  })
  const { memberships } = await identify(ctx, tokenHash)
  const membership = memberships.find((held) => held.orgId === orgId && held.active)
  if (membership) return membership
  throw conflict("invitation_used", "That invitation has been used. Ask a manager for a new one.")
}

export function dismissInvitation(ctx: Context, { user }: Caller, id: string): Promise<void> {
  return transact(ctx, async (tx) => {
    const where = { id, email: user.email }
    const { count } = await tx.invitation.updateMany({ where, data: { dismissed: true } })
    if (count === 0) throw notFound()
    await announce(tx, { topics: ["me"], userIds: [user.id] })
  })
}
