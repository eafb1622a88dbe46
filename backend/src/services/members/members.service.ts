import type { Page } from "@core/contract/common"

import type { Tx } from "../../database/client"
import { notFound } from "../../refusal"
import { toPage } from "../shared/paging"
import { type MemberRow, type MemberSearch, selectMembers } from "./members.queries"

export { nameMatches } from "./members.queries"

export async function listMembers(
  db: Tx,
  orgId: string,
  search: MemberSearch,
): Promise<Page<MemberRow>> {
  const rows = await selectMembers(db, orgId, search)
  return toPage(rows, search.limit, ({ nameKey, userId }) => [nameKey, userId])
}

export async function readMember(db: Tx, orgId: string, userId: string): Promise<MemberRow> {
  const found = await db.membership.findFirst({
    where: { orgId, userId, leftAt: null },
    include: { user: { select: { name: true, email: true, phone: true } } },
  })
  if (!found?.user.email) throw notFound()
  const { user, ...membership } = found
  return { ...membership, ...user, email: found.user.email }
}
