import type { z } from "zod"

import type { Page } from "@core/contract/common"
import type { Membership } from "@core/contract/members"
import type { Candidate, offerRoutes } from "@core/contract/offers"
import { checkInCaveat } from "@core/rules/checkIn"
import { OFFER_STATUSES, REPLY_OUTCOMES, replyOutcome } from "@core/rules/offers"
import { shownName } from "@core/rules/text"

import type { Context } from "../../context"
import { type PageRequest, toPage } from "../shared/paging"
import { readShift, withShifts } from "../shifts/shifts.queries"
import {
  selectCandidates,
  selectOwnOffers,
  selectRecipients,
  type CandidateFilter,
  countReplies,
} from "./offerLists.queries"
import type { OwnOfferRow } from "./offers.queries"

export async function listCandidates(
  { db, clock }: Context,
  shiftId: string,
  query: PageRequest & CandidateFilter,
): Promise<Page<Candidate> & { total: number }> {
  const shift = await readShift(db, clock.now(), shiftId)
  const rows = await selectCandidates(db, shift, query)
  const total = await db.membership.count({
    where: { orgId: shift.orgId, active: true, jobRoles: { has: shift.jobRoleId } },
  })
  const named = rows.map((row) => ({ ...row, name: shownName(row.name) }))
  return { ...toPage(named, query.limit, ({ nameKey, userId }) => [nameKey, userId]), total }
}

function tally<Key extends string, Group extends { count: number }>(
  keys: readonly Key[],
  groups: Group[],
  keyOf: (group: Group) => Key,
): Record<Key, number> {
  const totals = Object.fromEntries(keys.map((key) => [key, 0])) as Record<Key, number>
  for (const group of groups) totals[keyOf(group)] += group.count
  return totals
}

export async function trackOffers(
  { db, clock }: Context,
  shiftId: string,
  page: PageRequest,
): Promise<z.input<typeof offerRoutes.trackOffers.reply>> {
  const shift = await readShift(db, clock.now(), shiftId)
  const rows = (await selectRecipients(db, shift, page)).map((row) => ({
    ...row,
    name: shownName(row.name),
    outcome: replyOutcome(row),
    checkInCaveat: checkInCaveat(row),
  }))
  const groups = await countReplies(db, shiftId)
  return {
    ...toPage(rows, page.limit, ({ rank, nameKey, id }) => [rank, nameKey, id]),
    counts: tally(OFFER_STATUSES, groups, ({ status }) => status),
    outcomes: tally(REPLY_OUTCOMES, groups, replyOutcome),
  }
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
