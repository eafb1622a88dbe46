import { Prisma, type Tx } from "../../database/client"
import type { Actor } from "../shared/actor"

/** An id that is given, or a column of the enclosing query. */
type Id = string | Prisma.Sql

/** Selects the "userId" of an organisation's active managers, other than `except`. */
export function managerIds(orgId: Id, except: Id | null = null): Prisma.Sql {
  return Prisma.sql`
    SELECT "userId" FROM "Membership" WHERE "orgId" = ${orgId}::uuid
      AND role = 'manager' AND active AND "userId" IS DISTINCT FROM ${except}::uuid`
}

export function noOtherManager(orgId: Id, userId: Id): Prisma.Sql {
  return Prisma.sql`NOT EXISTS (${managerIds(orgId, userId)})`
}

export async function hasManager(db: Tx, orgId: string): Promise<boolean> {
  const where = { orgId, role: "manager", active: true } as const
  return (await db.membership.findFirst({ where, select: { userId: true } })) !== null
}

/** Only an organisation's sole manager may review their own hours. */
export async function isSoleManager(db: Tx, { orgId, userId }: Actor): Promise<boolean> {
  const other = await db.membership.findFirst({
    where: { orgId, role: "manager", active: true, userId: { not: userId } },
    select: { userId: true },
  })
  return other === null
}

/** The organisations that the person manages alone, each with its count of other active members. */
export function soleManagerOf(
  db: Tx,
  userId: string,
): Promise<{ orgId: string; otherMembers: number }[]> {
  return db.$queryRaw`
    SELECT m."orgId", (
      SELECT count(*)::int FROM "Membership"
      WHERE "orgId" = m."orgId" AND active AND "userId" <> m."userId") AS "otherMembers"
    FROM "Membership" m
    WHERE m."userId" = ${userId}::uuid AND m.active AND m.role = 'manager'
      AND ${noOtherManager(Prisma.sql`m."orgId"`, userId)}`
}
