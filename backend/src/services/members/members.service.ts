import type { Page } from "@core/contract/common"

import type { Tx } from "../../database/client"
import { notFound } from "../../refusal"
import type { Actor } from "../shared/actor"
import { toPage } from "../shared/paging"
import { type MemberRow, type MemberSearch, selectMembers } from "./members.queries"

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
  return { ...membership, ownName: user.name, email: found.user.email, phone: user.phone }
}

/**
 * The name of another active member who has this payroll ID. A former member may share one with
 * whoever took their place, so that both sets of hours are paid to the same record.
 */
export async function payrollIdHolder(
  db: Tx,
  { orgId, userId }: Actor,
  payrollId: string,
): Promise<string | undefined> {
  const holder = await db.membership.findFirst({
    where: { orgId, payrollId, active: true, userId: { not: userId } },
    select: { displayName: true },
  })
  return holder?.displayName
}
