import { shownName } from "@core/rules/text"

import type { Tx } from "../../database/client"
import { notFound } from "../../refusal"
import { anyOf } from "../shared/stablePlans"

/** Makes changes to one organisation's team run one at a time, so that each sees the one before. */
export async function lockTeam(tx: Tx, orgId: string): Promise<void> {
  await tx.$executeRaw`SELECT FROM "Organisation" WHERE id = ${orgId}::uuid FOR NO KEY UPDATE`
}

export interface HeldMember {
  userId: string
  name: string
  active: boolean
  jobRoles: string[]
  deleted: boolean
}

/**
 * Reads members and locks them until the transaction ends, so that a deactivation or deletion
 * either comes first or sees the new booking. Locking the user as well makes one person's bookings
 * on different shifts run one at a time, where they would otherwise deadlock.
 */
export async function holdAnyMembers(
  tx: Tx,
  orgId: string,
  userIds: string[],
): Promise<HeldMember[]> {
  const members = await tx.$queryRaw<HeldMember[]>`
    SELECT m."userId", m."displayName" AS name, m.active, m."jobRoles"::text[], u."deletedAt" IS NOT NULL AS deleted
    FROM "User" u JOIN "Membership" m ON m."userId" = u.id
    WHERE m."orgId" = ${orgId}::uuid AND u.id = ${anyOf(userIds)}
    ORDER BY u.id FOR NO KEY UPDATE OF u FOR SHARE OF m`
  return members.map((member) => ({ ...member, name: shownName(member.name) }))
}

/** Like `holdAnyMembers`, but each of them must belong to the organisation. */
export async function holdMembers(tx: Tx, orgId: string, userIds: string[]): Promise<HeldMember[]> {
  const members = await holdAnyMembers(tx, orgId, userIds)
  if (members.length < new Set(userIds).size) throw notFound()
  return members
}
