import { shownName } from "@core/rules/text"

import type { Tx } from "../../database/client"
import { notFound } from "../../refusal"

export interface HeldMember {
  userId: string
  name: string
  active: boolean
  jobRoles: string[]
  deleted: boolean
}

/**
 * Reads members as they are now and keeps them so until the transaction ends, which makes a
 * deactivation or deletion either come first or see the booking. Holding the user as well makes
 * one person's bookings on different shifts take turns, where they would otherwise deadlock.
 */
export async function holdAnyMembers(
  tx: Tx,
  orgId: string,
  userIds: string[],
): Promise<HeldMember[]> {
  const members = await tx.$queryRaw<HeldMember[]>`
    SELECT m."userId", u.name, m.active, m."jobRoles"::text[], u."deletedAt" IS NOT NULL AS deleted
    FROM "User" u JOIN "Membership" m ON m."userId" = u.id
    WHERE m."orgId" = ${orgId}::uuid AND u.id = ANY (${userIds}::uuid[])
    ORDER BY u.id FOR NO KEY UPDATE OF u FOR SHARE OF m`
  return members.map((member) => ({ ...member, name: shownName(member.name) }))
}

/** Like `holdAnyMembers`, but each of them must belong to the organisation. */
export async function holdMembers(tx: Tx, orgId: string, userIds: string[]): Promise<HeldMember[]> {
  const members = await holdAnyMembers(tx, orgId, userIds)
  if (members.length < new Set(userIds).size) throw notFound()
  return members
}
