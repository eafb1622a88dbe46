import { Prisma, type Tx } from "../../database/client"

/** A sent shift that has an open place for which nobody holds an offer. */
export function isUnoffered(now: Date): Prisma.ShiftWhereInput {
  return {
    status: "offered",
    endsAt: { gt: now },
    offers: { none: { status: { in: ["pending", "available"] } } },
  }
}

/** `isUnoffered`, for a shift `s` that is known not to have ended. */
export const UNOFFERED = Prisma.sql`(s.status = 'offered' AND NOT EXISTS (
  SELECT FROM "Offer" WHERE "shiftId" = s.id AND status IN ('pending', 'available')))`

/**
 * Locks the coming shifts that were sent to "All in role" in a job role that one of these people
 * holds. Full ones are locked too, so that a place which is being freed just now is not missed.
 */
export async function lockRoleShifts(
  tx: Tx,
  now: Date,
  orgId: string,
  userIds: string[],
): Promise<string[]> {
  const locked = await tx.$queryRaw<{ id: string }[]>`
    SELECT id FROM "Shift"
    WHERE "orgId" = ${orgId}::uuid AND status IN ('offered', 'filled') AND "endsAt" > ${now}
      AND "offeredToRole" AND "jobRoleId" IN (
        SELECT unnest("jobRoles") FROM "Membership"
        WHERE "orgId" = ${orgId}::uuid AND "userId" = ANY (${userIds}::uuid[]) AND active)
    ORDER BY id FOR NO KEY UPDATE`
  return locked.map(({ id }) => id)
}

/**
 * If the shift was sent to "All in role", offers it to those who have gained the role since, and
 * returns them. The shift is already locked, so waiting for a member's row here could deadlock. A
 * member who is being changed is skipped, and that change offers them the shift if it should.
 */
export async function offerToNewHolders(tx: Tx, now: Date, shiftId: string): Promise<string[]> {
  const sent = await tx.$queryRaw<{ userId: string }[]>`
    INSERT INTO "Offer" AS f (id, "orgId", "shiftId", "userId", "sentAt")
    SELECT gen_random_uuid(), s."orgId", s.id, m."userId", ${now}::timestamptz
    FROM "Shift" s
    JOIN "Membership" m ON m."orgId" = s."orgId" AND m.active AND s."jobRoleId" = ANY (m."jobRoles")
    WHERE s.id = ${shiftId}::uuid AND s."offeredToRole" AND s.status = 'offered' AND NOT EXISTS (
      SELECT FROM "Offer" WHERE "shiftId" = s.id AND "userId" = m."userId"
        AND "closedBy" IS DISTINCT FROM 'ineligible')
    FOR SHARE OF m SKIP LOCKED
    ON CONFLICT ("shiftId", "userId") DO UPDATE
    SET status = 'pending', "closedBy" = NULL, "respondedAt" = NULL, outdated = false, "sentAt" = ${now}
    RETURNING "userId"`
  return sent.map(({ userId }) => userId)
}
