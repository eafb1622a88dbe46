import type { z } from "zod"

import type { Page } from "@core/contract/common"
import type { Membership } from "@core/contract/members"
import type { Candidate, trackedOffer } from "@core/contract/offers"
import { OFFER_STATUSES, type OfferStatus } from "@core/rules/offers"
import { shownName } from "@core/rules/text"
import { weekdayOf } from "@core/rules/time"

import type { Context } from "../../context"
import { Prisma } from "../../database/client"
import { nameMatches } from "../members/members.service"
import type { Viewer } from "../shared/actor"
import { BY_NAME, BY_START, nextRows, type PageRequest, toPage } from "../shared/paging"
import { clashWith } from "../shifts/booking.queries"
import { readShift, type ShiftRow, withShifts } from "../shifts/shifts.queries"
import { OFFER_COLUMNS, OFFERS, type OwnOfferRow, selectOffers } from "./offers.queries"
import { CAN_BE_RESENT } from "./offers.service"

/** The availability of the member `m`. A clash in another organisation reads the same as a day off. */
function availabilityFor(shift: ShiftRow): Prisma.Sql {
  const worded = Prisma.sql`CASE WHEN available THEN 'available' ELSE 'unavailable' END`
  return Prisma.sql`COALESCE(
    (SELECT min(CASE WHEN clash."orgId" = m."orgId" THEN 'booked' ELSE 'unavailable' END)
      FROM "Booking" clash WHERE m.active AND ${clashWith(Prisma.sql`m."userId"`, shift)}),
    (SELECT ${worded} FROM "AvailabilityException"
      WHERE m.active AND "userId" = m."userId" AND date = ${shift.date}),
    (SELECT ${worded} FROM "Availability"
      WHERE "userId" = m."userId" AND "orgId" = m."orgId" AND weekday = ${weekdayOf(shift.date)}),
    'unknown')`
}

export async function listCandidates(
  { db, clock }: Context,
  shiftId: string,
  { cursor, limit, search = "" }: PageRequest & { search?: string | undefined },
): Promise<Page<Candidate> & { total: number }> {
  const shift = await readShift(db, clock.now(), shiftId)
  const inRole = Prisma.sql`
    "Membership" m WHERE "orgId" = ${shift.orgId}::uuid AND active
      AND ${shift.jobRoleId}::uuid = ANY ("jobRoles")`
  // The page is cut first, so that nothing is looked up for the people beyond it.
  const rows = await db.$queryRaw<(Candidate & { nameKey: string })[]>`
    SELECT m."userId", m."nameKey", (SELECT name FROM "User" WHERE id = m."userId") AS name,
      ${availabilityFor(shift)} AS availability,
      f.status AS "offerStatus", f.id IS NULL OR ${CAN_BE_RESENT} AS "canBeOffered"
    FROM (
      SELECT "orgId", "userId", "nameKey", active FROM ${inRole} ${search ? Prisma.sql`AND ${nameMatches(search)}` : Prisma.empty}
        ${nextRows({ cursor, limit }, BY_NAME)}) m
    LEFT JOIN LATERAL (
      SELECT * FROM "Offer" WHERE "shiftId" = ${shiftId}::uuid AND "userId" = m."userId" LIMIT 1) f ON true
    ORDER BY m."nameKey", m."userId"`
  const [{ total }] = await db.$queryRaw<
    [{ total: number }]
  >`SELECT count(*)::int AS total FROM ${inRole}`
  const named = rows.map((row) => ({ ...row, name: shownName(row.name) }))
  return { ...toPage(named, limit, ({ nameKey, userId }) => [nameKey, userId]), total }
}

type TrackedRow = z.input<typeof trackedOffer>

const RANK = `CASE f.status
  WHEN 'accepted' THEN 0 WHEN 'confirmed' THEN 0 WHEN 'available' THEN 1 WHEN 'pending' THEN 2
  WHEN 'declined' THEN 3 WHEN 'notSelected' THEN 4 ELSE 5 END`

export async function trackOffers(
  { db, clock }: Context,
  shiftId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<TrackedRow> & { counts: Record<OfferStatus, number> }> {
  const shift = await readShift(db, clock.now(), shiftId)
  const rows = await db.$queryRaw<(TrackedRow & { rank: number; nameKey: string })[]>`
    SELECT ${OFFER_COLUMNS}, ${Prisma.raw(RANK)} AS rank, m."nameKey", b."checkInAt",
      (SELECT name FROM "User" WHERE id = f."userId") AS name,
      (SELECT phone FROM "User" WHERE id = f."userId" AND m."leftAt" IS NULL) AS phone,
      ${availabilityFor(shift)} AS availability,
      (SELECT json_build_object('id', t.id, 'status', t.status)
        FROM "Booking" worked JOIN "Timesheet" t ON t."bookingId" = worked.id
        WHERE worked."shiftId" = f."shiftId" AND worked."userId" = f."userId" AND t.status <> 'draft'
        ORDER BY t."submittedAt" DESC LIMIT 1) AS timesheet
    FROM ${OFFERS} JOIN "Membership" m ON m."orgId" = f."orgId" AND m."userId" = f."userId"
    WHERE f."shiftId" = ${shiftId}::uuid
      ${nextRows({ cursor, limit }, { [RANK]: "number", 'm."nameKey"': "text", "f.id": "id" })}`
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
  { orgId, userId, membership }: Viewer<Membership>,
  { cursor, limit, show }: PageRequest & { show: "open" | "declined" },
): Promise<Page<OwnOfferRow>> {
  if (!membership.active) return { items: [], nextCursor: null }
  const now = clock.now()
  const shown = {
    open: Prisma.sql`f.status IN ('pending', 'available')`,
    declined: Prisma.sql`f.status = 'declined' AND s."jobRoleId" = ANY (${membership.jobRoles}::uuid[])`,
  }[show]
  const offers = await selectOffers(
    db,
    Prisma.sql`
      JOIN "Shift" s ON s.id = f."shiftId"
      WHERE f."userId" = ${userId}::uuid AND s."orgId" = ${orgId}::uuid
        AND s.status = 'offered' AND s."endsAt" > ${now}
        AND ${shown}
        ${nextRows({ cursor, limit }, BY_START)}`,
  )
  return toPage(await withShifts(db, now, offers), limit, ({ shift }) => [shift.startsAt, shift.id])
}
