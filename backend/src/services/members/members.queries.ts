import type { z } from "zod"

import type { member, MemberFilter, memberRoutes } from "@core/contract/members"
import { tidyAddress } from "@core/rules/emailAddress"
import { nameKeyOf } from "@core/rules/namesakes"

import { Prisma, type Tx } from "../../database/client"
import { BY_NAME, nextRows } from "../shared/paging"

export type MemberRow = z.input<typeof member> & { nameKey: string }
export type MemberSearch = z.output<typeof memberRoutes.listMembers.query>

export const IS_NEWCOMER = Prisma.sql`m.active AND m.role = 'staff' AND cardinality(m."jobRoles") = 0`

const FILTERS: Record<MemberFilter, Prisma.Sql> = {
  all: Prisma.sql`true`,
  active: Prisma.sql`m.active`,
  managers: Prisma.sql`m.active AND m.role = 'manager'`,
  newcomers: IS_NEWCOMER,
  deactivated: Prisma.sql`NOT m.active`,
}

/** Memberships `m` whose name holds every word of `search`, in any order, whatever its case, accents or apostrophes. */
export function nameMatches(search: string): Prisma.Sql {
  return Prisma.sql`NOT EXISTS (
    SELECT FROM unnest(${nameKeyOf(search).split(" ")}::text[]) word
    WHERE strpos(m."nameKey", word) = 0)`
}

export function selectMembers(
  db: Tx,
  orgId: string,
  { cursor, limit, search, show, jobRoleId }: MemberSearch,
): Promise<MemberRow[]> {
  const conditions = [Prisma.sql`m."orgId" = ${orgId}::uuid`, FILTERS[show]]
  if (search?.includes("@"))
    conditions.push(Prisma.sql`strpos(u.email, ${tidyAddress(search)}) > 0`)
  else if (search)
    conditions.push(Prisma.sql`(${nameMatches(search)} OR lower(m."payrollId") = lower(${search}))`)
  if (jobRoleId) conditions.push(Prisma.sql`${jobRoleId}::uuid = ANY (m."jobRoles")`)

  return db.$queryRaw`
    SELECT m."userId", m."orgId", m.name, m."displayName", u.name AS "ownName", m."payrollId",
      u.email, u.phone, m.role::text, m."jobRoles"::text[],
      m.active, m."joinedAt", m."nameKey"
    FROM "Membership" m JOIN "User" u ON u.id = m."userId" AND m."leftAt" IS NULL
    WHERE ${Prisma.join(conditions, " AND ")} ${nextRows({ cursor, limit }, BY_NAME)}`
}

/** Adds job roles to thousands of members in one statement. */
export async function addJobRolesToMany(
  tx: Tx,
  orgId: string,
  userIds: string[],
  jobRoles: string[],
): Promise<void> {
  await tx.$executeRaw`
    UPDATE "Membership"
    SET "jobRoles" = ARRAY(SELECT DISTINCT unnest("jobRoles" || ${jobRoles}::uuid[]))
    WHERE "orgId" = ${orgId}::uuid AND "userId" = ANY (${userIds}::uuid[])`
}
