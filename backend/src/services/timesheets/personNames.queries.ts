import { Prisma, type Tx } from "../../database/client"
import type { Actor } from "../shared/actor"
import { publicName } from "../shared/names"

// Each of these takes columns of the enclosing query, and gives one value.

function nameFrom(
  column: "name" | "displayName",
  orgId: string,
  userId: string,
  condition = "true",
): Prisma.Sql {
  return Prisma.raw(`(
    SELECT coalesce(nullif(member."${column}", ''), person.name) FROM "User" person
    LEFT JOIN "Membership" member ON member."userId" = person.id AND member."orgId" = ${orgId}
    WHERE person.id = ${userId} AND ${condition})`)
}

/** The name beside someone's own hours, which outlives their account. */
export function workerName(orgId: string, userId: string): Prisma.Sql {
  return nameFrom("displayName", orgId, userId)
}

/** As `workerName`, without the number that tells namesakes apart. */
export function payrollName(orgId: string, userId: string): Prisma.Sql {
  return nameFrom("name", orgId, userId)
}

/** The name of a manager who acted, or null once their account is deleted. `publicName` words it. */
export function managerName(orgId: string, userId: string): Prisma.Sql {
  return nameFrom("displayName", orgId, userId, 'person."deletedAt" IS NULL')
}

/** What an alert calls the person who acted. */
export async function actorName(db: Tx, { orgId, userId }: Actor): Promise<string> {
  const member = await db.membership.findUnique({
    where: { orgId_userId: { orgId, userId } },
    select: { displayName: true },
  })
  return publicName(member?.displayName ?? null)
}
