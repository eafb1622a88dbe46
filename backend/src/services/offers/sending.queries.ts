import { Prisma, type Tx } from "../../database/client"

/** Offers `f` that a shortlist sends again: closed ones, and declines of terms since changed. */
export const CAN_BE_RESENT = Prisma.sql`
  (f."closedBy" IS NOT NULL OR (f.status = 'declined' AND f.outdated))`

export interface Addressee {
  userId: string
  name: string
  active: boolean
  jobRoles: string[]
}

/** The shortlist, or all in the shift's role, kept from being deactivated until the commit. */
export function holdAddressees(
  tx: Tx,
  orgId: string,
  shiftId: string,
  shortlist: string[] | undefined,
): Promise<Addressee[]> {
  const chosen = shortlist
    ? Prisma.sql`m."userId" = ANY (${shortlist}::uuid[])`
    : Prisma.sql`m.active AND m."jobRoles" @> ARRAY(
        SELECT "jobRoleId" FROM "Shift" WHERE id = ${shiftId}::uuid)`
  // Account deletion also locks the user before the membership, so the two cannot deadlock.
  return tx.$queryRaw`
    SELECT m."userId", m."displayName" AS name, m.active, m."jobRoles"::text[]
    FROM "User" u JOIN "Membership" m ON m."userId" = u.id
    WHERE m."orgId" = ${orgId}::uuid AND ${chosen}
    ORDER BY u.id FOR KEY SHARE OF u FOR SHARE OF m`
}

/**
 * Offers the shift to those who do not hold an offer, and returns them. People who were passed
 * over or taken off are asked again only when a shortlist names them.
 */
export async function insertOffers(
  tx: Tx,
  now: Date,
  shift: { id: string; orgId: string },
  userIds: string[],
  isShortlist: boolean,
): Promise<string[]> {
  const sent = await tx.$queryRaw<{ userId: string }[]>`
    INSERT INTO "Offer" AS f (id, "orgId", "shiftId", "userId", "sentAt")
    SELECT gen_random_uuid(), ${shift.orgId}::uuid, ${shift.id}::uuid, unnest(${userIds}::uuid[]),
      ${now}::timestamptz
    ON CONFLICT ("shiftId", "userId") DO UPDATE
    SET status = 'pending', "closedBy" = NULL, "respondedAt" = NULL, outdated = false, "sentAt" = ${now}
    WHERE ${CAN_BE_RESENT} AND (${isShortlist}
      OR f."closedBy" IS NULL OR f."closedBy" NOT IN ('passedOver', 'takenOff'))
    RETURNING "userId"`
  return sent.map(({ userId }) => userId)
}
