import { isolate } from "@core/rules/text"

import type { Tx } from "../../database/client"
import type { Actor } from "../shared/actor"
import { publicName } from "../shared/names"

/** Reads what the organisation calls these people. A deleted account has no name here. */
export async function displayNames(
  db: Tx,
  orgId: string,
  userIds: string[],
): Promise<(userId: string) => string> {
  const members = await db.membership.findMany({
    where: { orgId, userId: { in: [...new Set(userIds)] }, user: { deletedAt: null } },
    select: { userId: true, displayName: true },
  })
  const names = new Map(members.map(({ userId, displayName }) => [userId, displayName]))
  return (userId) => publicName(names.get(userId) ?? null)
}

/** One member's name, ready to be joined to a sentence. */
export async function nameOf(db: Tx, { orgId, userId }: Actor): Promise<string> {
  return isolate((await displayNames(db, orgId, [userId]))(userId))
}
