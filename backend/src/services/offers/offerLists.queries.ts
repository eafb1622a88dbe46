import type { z } from "zod"

import type { Membership } from "@core/contract/members"
import type { Candidate, trackedOffer } from "@core/contract/offers"
import { weekdayOf } from "@core/rules/time"

import { Prisma, type Tx } from "../../database/client"
import { nameMatches } from "../members/members.service"
import { BY_NAME, BY_START, nextRows, type PageRequest } from "../shared/paging"
import { clashWith } from "../shifts/booking.queries"
import type { ShiftRow } from "../shifts/shifts.queries"
import { OFFER_COLUMNS, type OfferRow, OFFERS, selectOffers } from "./offers.queries"
import { CAN_BE_RESENT } from "./sending.queries"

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

export function selectCandidates(
  db: Tx,
  shift: ShiftRow,
  { search, ...page }: PageRequest & { search?: string | undefined },
): Promise<(Candidate & { nameKey: string })[]> {
  const inRole = Prisma.sql`
    "Membership" m WHERE "orgId" = ${shift.orgId}::uuid AND active
      AND ${shift.jobRoleId}::uuid = ANY ("jobRoles")`
  // The page is cut first, so that nothing is looked up for the people beyond it.
  return db.$queryRaw`
    SELECT m."userId", m."nameKey", (SELECT name FROM "User" WHERE id = m."userId") AS name,
      ${availabilityFor(shift)} AS availability,
      f.status AS "offerStatus", f.id IS NULL OR ${CAN_BE_RESENT} AS "canBeOffered"
    FROM (
      SELECT "orgId", "userId", "nameKey", active FROM ${inRole} ${search ? Prisma.sql`AND ${nameMatches(search)}` : Prisma.empty}
        ${nextRows(page, BY_NAME)}) m
    LEFT JOIN LATERAL (
      SELECT * FROM "Offer" WHERE "shiftId" = ${shift.id}::uuid AND "userId" = m."userId" LIMIT 1) f ON true
    ORDER BY m."nameKey", m."userId"`
}

export type TrackedRow = z.input<typeof trackedOffer>

const RANK = `CASE f.status
  WHEN 'accepted' THEN 0 WHEN 'confirmed' THEN 0 WHEN 'available' THEN 1 WHEN 'pending' THEN 2
  WHEN 'declined' THEN 3 WHEN 'notSelected' THEN 4 ELSE 5 END`

export function selectRecipients(
  db: Tx,
  shift: ShiftRow,
  page: PageRequest,
): Promise<(TrackedRow & { rank: number; nameKey: string })[]> {
  return db.$queryRaw`
    SELECT ${OFFER_COLUMNS}, ${Prisma.raw(RANK)} AS rank, m."nameKey", b."checkInAt",
      (SELECT name FROM "User" WHERE id = f."userId") AS name,
      (SELECT phone FROM "User" WHERE id = f."userId" AND m."leftAt" IS NULL) AS phone,
      ${availabilityFor(shift)} AS availability,
      (SELECT json_build_object('id', t.id, 'status', t.status)
        FROM "Booking" worked JOIN "Timesheet" t ON t."bookingId" = worked.id
        WHERE worked."shiftId" = f."shiftId" AND worked."userId" = f."userId" AND t.status <> 'draft'
        ORDER BY t."submittedAt" DESC LIMIT 1) AS timesheet
    FROM ${OFFERS} JOIN "Membership" m ON m."orgId" = f."orgId" AND m."userId" = f."userId"
    WHERE f."shiftId" = ${shift.id}::uuid
      ${nextRows(page, { [RANK]: "number", 'm."nameKey"': "text", "f.id": "id" })}`
}

export function selectOwnOffers(
  db: Tx,
  now: Date,
  userId: string,
  memberships: Membership[],
  { show, ...page }: PageRequest & { show: "open" | "declined" },
): Promise<OfferRow[]> {
  const orgIds = memberships.map(({ orgId }) => orgId)
  const jobRoles = memberships.flatMap((membership) => membership.jobRoles)
  const shown = {
    open: Prisma.sql`f.status IN ('pending', 'available')`,
    declined: Prisma.sql`f.status = 'declined' AND s."jobRoleId" = ANY (${jobRoles}::uuid[])`,
  }[show]
  return selectOffers(
    db,
    Prisma.sql`
      JOIN "Shift" s ON s.id = f."shiftId"
      WHERE f."userId" = ${userId}::uuid AND s."orgId" = ANY (${orgIds}::uuid[])
        AND s.status = 'offered' AND s."endsAt" > ${now}
        AND ${shown}
        ${nextRows(page, BY_START)}`,
  )
}
