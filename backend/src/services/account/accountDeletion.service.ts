import type { DeletionPreview } from "@core/contract/account"
import { recordId } from "@core/contract/common"
import { TOPICS } from "@core/contract/socket"
import { ALERT_KINDS, ALERT_TYPES } from "@core/rules/alertKinds"
import { DELETED_USER } from "@core/rules/chat"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { eraseChats } from "../chat/chatRelease.service"
import { leaveEverywhere } from "../members/departure.service"
import { soleManagerOf } from "../members/managers.queries"
import { transact } from "../shared/transaction"
import { type CodeSubmission, redeemCode } from "../signIn/codes.service"
import { checkProof, claimedHolder, issueProof, proofExpired } from "../signIn/proofs"
import { endSessions } from "../signIn/session.service"
import { mayHaveHours } from "../timesheets/hoursDue.queries"

/** Alerts that name the person whose action caused them. */
const NAMING_ALERTS = ALERT_TYPES.filter(
  (type) => ALERT_KINDS[type].side === "manager" || type === "message",
)

type Stake = Omit<DeletionPreview["organisations"][number], "soleManager" | "successors">

export async function previewDeletion(ctx: Context, userId: string): Promise<DeletionPreview> {
  const now = ctx.clock.now()
  const stakes = await ctx.db.$queryRaw<Stake[]>`
    SELECT o.id AS "orgId", o.name AS "orgName", work.*
    FROM "Membership" m JOIN "Organisation" o ON o.id = m."orgId", LATERAL (
      SELECT
        count(*) FILTER (WHERE kept)::int AS "keptSheets",
        count(*) FILTER (WHERE NOT kept AND begun AND claimable)::int AS "unsubmittedShifts",
        count(*) FILTER (WHERE live AND NOT begun)::int AS "futureBookings"
      FROM (
        SELECT coalesce(t.status IN ('submitted', 'approved'), false) AS kept,
          ${mayHaveHours()} AS claimable, b."cancelledAt" IS NULL AS live,
          b."startsAt" <= ${now} AS begun
        FROM "Booking" b LEFT JOIN "Timesheet" t ON t."bookingId" = b.id
        WHERE b."userId" = m."userId" AND b."orgId" = o.id) booking) work
    WHERE m."userId" = ${userId}::uuid
      AND (m."leftAt" IS NULL OR work."keptSheets" + work."unsubmittedShifts" > 0)
    ORDER BY o.name, o.id`
  const runAlone = await soleManagerOf(ctx.db, userId)
  return {
    organisations: stakes.map((stake) => {
      const sole = runAlone.find(({ orgId }) => orgId === stake.orgId)
      return { ...stake, soleManager: sole !== undefined, successors: sole?.otherMembers ?? 0 }
    }),
  }
}

/**
 * The name must stay on kept hours and nowhere else, such as at an organisation where the person never
 * worked. So every record that has no kept hours behind it moves to a nameless stand-in.
 */
async function confineNameToHours(tx: Tx, now: Date, userId: string): Promise<void> {
  const { id: standIn } = await tx.user.create({
    data: { name: DELETED_USER, notificationsOn: false, createdAt: now, deletedAt: now },
  })
  const moved = { userId: standIn }
  const memberships = await tx.membership.findMany({ where: { userId } })
  await tx.membership.createMany({ data: memberships.map((held) => ({ ...held, ...moved })) })
  await tx.$executeRaw`
    DELETE FROM "Membership" m WHERE "userId" = ${userId}::uuid
      AND NOT EXISTS (SELECT FROM "Timesheet" WHERE "userId" = m."userId" AND "orgId" = m."orgId")`
  await tx.booking.updateMany({ where: { userId, timesheet: null }, data: moved })
  await tx.offer.updateMany({
    where: { userId, shift: { bookings: { none: { userId } } } },
    data: moved,
  })
}

async function erase(tx: Tx, now: Date, userId: string): Promise<void> {
  // First, as its lock holds back a sign-in, a join or new hours until the account is gone.
  const [account] = await tx.$queryRaw<{ name: string }[]>`
    SELECT name FROM "User" WHERE id = ${userId}::uuid AND "deletedAt" IS NULL FOR UPDATE`
  if (!account) return
  await tx.user.update({
    where: { id: userId },
    data: { email: null, name: DELETED_USER, phone: null, notificationsOn: false, deletedAt: now },
  })
  await endSessions(tx, { userId })
  await tx.notification.deleteMany({
    where: { OR: [{ userId }, { actorId: userId, type: { in: NAMING_ALERTS } }] },
  })
  await tx.availability.deleteMany({ where: { userId } })
  await tx.availabilityException.deleteMany({ where: { userId } })
  await leaveEverywhere(tx, now, userId)
  await eraseChats(tx, now, userId)
  await tx.timesheet.deleteMany({ where: { userId, status: { in: ["draft", "returned"] } } })

  for (const { orgId } of await tx.membership.findMany({ where: { userId } })) {
    await announce(tx, { topics: [...TOPICS], managersOf: orgId })
  }
  if (await tx.timesheet.findFirst({ where: { userId }, select: { id: true } })) {
    await confineNameToHours(tx, now, userId)
    await tx.user.update({ where: { id: userId }, data: { name: account.name } })
  }
}

export function deleteAccount(ctx: Context, userId: string): Promise<void> {
  return transact(ctx, (tx, now) => erase(tx, now, userId))
}

/** For the public page. Only a right code learns whether there is an account, and none is made. */
export async function proveDeletion(
  ctx: Context,
  { email, ...answer }: { email: string } & CodeSubmission,
): Promise<(DeletionPreview & { proof: string }) | null> {
  await redeemCode(ctx, { purpose: "deleteAccount", email }, answer)
  const account = await ctx.db.user.findUnique({ where: { email } })
  if (!account) return null
  const proof = issueProof(ctx, "deleteAccount", { id: account.id, email })
  return { ...(await previewDeletion(ctx, account.id)), proof }
}

export async function deleteByProof(ctx: Context, proof: string): Promise<void> {
  const { data: id } = recordId.safeParse(claimedHolder(proof))
  const account = id ? await ctx.db.user.findUnique({ where: { id } }) : null
  if (!account) throw proofExpired()
  // A repeat after a lost reply.
  if (account.email === null) return
  checkProof(ctx, "deleteAccount", { id: account.id, email: account.email }, proof)
  await deleteAccount(ctx, account.id)
}
