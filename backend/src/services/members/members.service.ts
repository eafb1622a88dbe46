import type { z } from "zod"

import type { Page } from "@core/contract/common"
import type { member, MemberFilter, memberRoutes } from "@core/contract/members"
import { tidyAddress } from "@core/rules/emailAddress"
import { searchKey } from "@core/rules/text"

import { Prisma, type Tx } from "../../database/client"
import { notFound } from "../../refusal"
import { BY_NAME, nextRows, toPage } from "../shared/paging"

export type MemberRow = z.input<typeof member> & { nameKey: string }

const MEMBERS = Prisma.sql`
  SELECT m."userId", m."orgId", u.name, u.email, u.phone, m.role::text, m."jobRoles"::text[],
    m.active, m."joinedAt", m."nameKey"
  FROM "Membership" m JOIN "User" u ON u.id = m."userId" AND m."leftAt" IS NULL`

export const IS_NEWCOMER = Prisma.sql`m.active AND m.role = 'staff' AND cardinality(m."jobRoles") = 0`

const FILTERS: Record<MemberFilter, Prisma.Sql> = {
  all: Prisma.sql`true`,
  active: Prisma.sql`m.active`,
  managers: Prisma.sql`m.active AND m.role = 'manager'`,
  newcomers: IS_NEWCOMER,
  deactivated: Prisma.sql`NOT m.active`,
}

/** Memberships `m` whose name holds every word of `search`, in any order, case or accents. */
export function nameMatches(search: string): Prisma.Sql {
  return Prisma.sql`NOT EXISTS (
    SELECT FROM unnest(${searchKey(search).split(" ")}::text[]) word
    WHERE strpos(m."nameKey", word) = 0)`
}

export async function listMembers(
  db: Tx,
  orgId: string,
  { cursor, limit, search, show, jobRoleId }: z.output<typeof memberRoutes.listMembers.query>,
): Promise<Page<MemberRow>> {
  const conditions = [Prisma.sql`m."orgId" = ${orgId}::uuid`, FILTERS[show]]
  if (search?.includes("@"))
    conditions.push(Prisma.sql`strpos(u.email, ${tidyAddress(search)}) > 0`)
  else if (search) conditions.push(nameMatches(search))
  if (jobRoleId) conditions.push(Prisma.sql`${jobRoleId}::uuid = ANY (m."jobRoles")`)

  const rows = await db.$queryRaw<MemberRow[]>`
    ${MEMBERS} WHERE ${Prisma.join(conditions, " AND ")}
    ${nextRows({ cursor, limit }, BY_NAME)}`
  return toPage(rows, limit, ({ nameKey, userId }) => [nameKey, userId])
}

export async function readMember(db: Tx, orgId: string, userId: string): Promise<MemberRow> {
  const [row] = await db.$queryRaw<MemberRow[]>`
    ${MEMBERS} WHERE m."orgId" = ${orgId}::uuid AND m."userId" = ${userId}::uuid`
  if (!row) throw notFound()
  return row
}
