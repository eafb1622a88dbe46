import type { z } from "zod"

import type { DeletionPreview } from "@core/contract/account"
import { recordId } from "@core/contract/common"
import type { codeRequest } from "@core/contract/signInFields"
import { TOPICS } from "@core/contract/socket"
import { DELETED_USER } from "@core/rules/chat"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { eraseAlerts } from "../alerts/alertSweep.service"
import { eraseAbsenceReasons } from "../bookings/attendance.service"
import { eraseChats } from "../chat/chatRelease.service"
import { eraseHistory } from "../history/history.service"
import { eraseInvitations } from "../invitations/invitations.service"
import { leaveEverywhere } from "../members/departure.service"
import { soleManagerOf } from "../members/managers.queries"
import { ERASED_NAMES } from "../members/memberNames.service"
import { erasePayRunDetails } from "../payroll/payRuns.service"
import { transact } from "../shared/transaction"
import { findDeviceKey } from "../signIn/deviceKeys.service"
import { checkProof, claimedHolder, issueProof, proofExpired } from "../signIn/proofs"
import { type CodeSubmission, redeemCode } from "../signIn/redeemCode.service"
import { eraseSessions } from "../signIn/session.service"
import { countWorkByOrganisation, lockUserForDeletion } from "./account.queries"
import { ACCOUNT_DELETED_NOTICE, tellFormerAddress } from "./accountMail"

export async function previewDeletion(ctx: Context, userId: string): Promise<DeletionPreview> {
  const counts = await countWorkByOrganisation(ctx.db, ctx.clock.now(), userId)
  const managedAlone = await soleManagerOf(ctx.db, userId)
  return {
    organisations: counts.map((work) => {
      const sole = managedAlone.find(({ orgId }) => orgId === work.orgId)
      return { ...work, soleManager: sole !== undefined, successors: sole?.otherMembers ?? 0 }
    }),
  }
}

/**
 * The name must stay on kept hours and nowhere else, such as at an organisation where the person
 * never worked. So every record with no kept hours behind it moves to a nameless placeholder user.
 */
async function confineNameToHours(tx: Tx, now: Date, userId: string): Promise<void> {
  const { id: placeholderId } = await tx.user.create({
    data: { name: DELETED_USER, notificationsOn: false, createdAt: now, deletedAt: now },
  })
  const moved = { userId: placeholderId }
  const memberships = await tx.membership.findMany({ where: { userId } })
  await tx.membership.createMany({
    data: memberships.map((held) => ({ ...held, ...ERASED_NAMES, ...moved })),
  })
  const worked = await tx.timesheet.groupBy({ by: ["orgId"], where: { userId } })
  await tx.membership.deleteMany({
    where: { userId, orgId: { notIn: worked.map(({ orgId }) => orgId) } },
  })
  await tx.booking.updateMany({ where: { userId, timesheet: null }, data: moved })
  await tx.offer.updateMany({
    where: { userId, shift: { bookings: { none: { userId } } } },
    data: moved,
  })
}

/** Gives the address that the account had, or null if it was already deleted. */
async function erase(tx: Tx, now: Date, userId: string): Promise<string | null> {
  // The lock comes first, so that a sign-in, a join or new hours wait until the account is gone.
  const account = await lockUserForDeletion(tx, userId)
  if (!account) return null
  await eraseAlerts(tx, now, userId)
  await eraseInvitations(tx, userId, account.email)
  await tx.user.update({
    where: { id: userId },
    data: { email: null, name: DELETED_USER, phone: null, notificationsOn: false, deletedAt: now },
  })
  await eraseSessions(tx, now, userId)
  await tx.availability.deleteMany({ where: { userId } })
  await tx.availabilityException.deleteMany({ where: { userId } })
  await leaveEverywhere(tx, now, userId)
  await eraseChats(tx, now, userId)
  await eraseAbsenceReasons(tx, userId)
  await erasePayRunDetails(tx, userId)
  await eraseHistory(tx, now, userId)
  await tx.timesheet.deleteMany({ where: { userId, status: { in: ["draft", "returned"] } } })

  for (const { orgId } of await tx.membership.findMany({ where: { userId } })) {
    await announce(tx, { topics: [...TOPICS], managersOf: orgId })
  }
  if (await tx.timesheet.findFirst({ where: { userId }, select: { id: true } })) {
    await confineNameToHours(tx, now, userId)
    await tx.user.update({ where: { id: userId }, data: { name: account.name } })
  }
  return account.email
}

export async function deleteAccount(ctx: Context, userId: string): Promise<void> {
  const email = await transact(ctx, (tx, now) => erase(tx, now, userId))
  if (email) await tellFormerAddress(ctx, email, ACCOUNT_DELETED_NOTICE)
}

/** For the public page. Only a right code learns whether there is an account, and none is made. */
export async function proveDeletion(
  ctx: Context,
  { email, deviceKey, ...submission }: z.output<typeof codeRequest> & CodeSubmission,
): Promise<(DeletionPreview & { proof: string }) | null> {
  const known = await findDeviceKey(ctx.db, { email, deviceKey })
  await redeemCode(ctx, { purpose: "deleteAccount", email, deviceKeyId: known?.id }, submission)
  const account = await ctx.db.user.findUnique({ where: { email } })
  if (!account) return null
  const proof = issueProof(ctx, "deleteAccount", { id: account.id, email })
  return { ...(await previewDeletion(ctx, account.id)), proof }
}

export async function deleteByProof(ctx: Context, proof: string): Promise<void> {
  const { data: id } = recordId.safeParse(claimedHolder(proof))
  const account = id ? await ctx.db.user.findUnique({ where: { id } }) : null
  if (!account) throw proofExpired()
  // The account is already gone, so this is a repeat after a lost reply.
  if (account.email === null) return
  checkProof(ctx, "deleteAccount", { id: account.id, email: account.email }, proof)
  await deleteAccount(ctx, account.id)
}
