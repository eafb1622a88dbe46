import type { Page } from "@core/contract/common"
import type { Membership } from "@core/contract/members"
import type { Candidate } from "@core/contract/offers"
import { OFFER_STATUSES, type OfferStatus } from "@core/rules/offers"
import { shownName } from "@core/rules/text"

import type { Context } from "../../context"
import { type PageRequest, toPage } from "../shared/paging"
import { readShift, withShifts } from "../shifts/shifts.queries"
import {
  selectCandidates,
  selectOwnOffers,
  selectRecipients,
  type TrackedRow,
} from "./offerLists.queries"
import type { OwnOfferRow } from "./offers.queries"

export async function listCandidates(
  { db, clock }: Context,
  shiftId: string,
  { cursor, limit, search = "" }: PageRequest & { search?: string | undefined },
): Promise<Page<Candidate> & { total: number }> {
  const shift = await readShift(db, clock.now(), shiftId)
  const rows = await selectCandidates(db, shift, { cursor, limit, search })
  const total = await db.membership.count({
    where: { orgId: shift.orgId, active: true, jobRoles: { has: shift.jobRoleId } },
  })
  const named = rows.map((row) => ({ ...row, name: shownName(row.name) }))
  return { ...toPage(named, limit, ({ nameKey, userId }) => [nameKey, userId]), total }
}

export async function trackOffers(
  { db, clock }: Context,
  shiftId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<TrackedRow> & { counts: Record<OfferStatus, number> }> {
  const shift = await readShift(db, clock.now(), shiftId)
  const rows = await selectRecipients(db, shift, { cursor, limit })
  const groups = await db.offer.groupBy({ by: ["status"], where: { shiftId }, _count: true })
  const counts = Object.fromEntries(
    OFFER_STATUSES.map((status) => [
      status,
      groups.find((group) => group.status === status)?._count ?? 0,
    ]),
  ) as Record<OfferStatus, number>
  const named = rows.map((row) => ({ ...row, name: shownName(row.name) }))
  return { ...toPage(named, limit, ({ rank, nameKey, id }) => [rank, nameKey, id]), counts }
}

export async function listOwnOffers(
  { db, clock }: Context,
  userId: string,
  memberships: Membership[],
  { cursor, limit, show }: PageRequest & { show: "open" | "declined" },
): Promise<Page<OwnOfferRow>> {
  const active = memberships.filter((membership) => membership.active)
  const now = clock.now()
  const offers = await selectOwnOffers(db, now, userId, active, { cursor, limit, show })
  return toPage(await withShifts(db, now, offers), limit, ({ shift }) => [shift.startsAt, shift.id])
}
