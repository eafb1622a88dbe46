import type { z } from "zod"

import type { Membership } from "@core/contract/members"
import type { Candidate, trackedOffer } from "@core/contract/offers"
import type { ReplyFacts } from "@core/rules/offers"
import { weekdayOf } from "@core/rules/time"

import { Prisma, type Tx } from "../../database/client"
import type { Booking } from "../../generated/prisma/client"
import { nameMatches } from "../members/members.queries"
import { BY_NAME, BY_START, nextRows, type PageRequest } from "../shared/paging"
import { clashWith } from "../shifts/booking.queries"
import type { ShiftRow } from "../shifts/shifts.queries"
import { OFFER_COLUMNS, type OfferRow, OFFERS, selectOffers } from "./offers.queries"
import { CAN_BE_RESENT } from "./sending.queries"

export interface CandidateFilter {
  search?: string | undefined
  who: "role" | "everyone"
}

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
  { search, who, ...page }: PageRequest & CandidateFilter,
): Promise<(Candidate & { nameKey: string })[]> {
  const inRole = Prisma.sql`${shift.jobRoleId}::uuid = ANY ("jobRoles")`
  // The page is cut first, so that nothing is looked up for the people beyond it.
  return db.$queryRaw`
    SELECT m."userId", m."nameKey", m."displayName" AS name, m."inRole",
      ${availabilityFor(shift)} AS availability,
      f.status AS "offerStatus", m."inRole" AND (f.id IS NULL OR ${CAN_BE_RESENT}) AS "canBeOffered"
    FROM (
      SELECT "orgId", "userId", "nameKey", "displayName", active, ${inRole} AS "inRole"
      FROM "Membership" m WHERE "orgId" = ${shift.orgId}::uuid AND active
        ${who === "role" ? Prisma.sql`AND ${inRole}` : Prisma.empty}
        ${search ? Prisma.sql`AND ${nameMatches(search)}` : Prisma.empty}
        ${nextRows(page, BY_NAME)}) m
    LEFT JOIN LATERAL (
      SELECT * FROM "Offer" WHERE "shiftId" = ${shift.id}::uuid AND "userId" = m."userId" LIMIT 1) f ON true
    ORDER BY m."nameKey", m."userId"`
}

type CheckInColumns = Pick<Booking, "checkInAt" | "checkInReceivedAt" | "checkInClockErrorSec">

export type RecipientRow = Omit<z.input<typeof trackedOffer>, "outcome" | "checkInCaveat"> &
  ReplyFacts &
  CheckInColumns & { rank: number; nameKey: string }

const RANK = `CASE f.status
  WHEN 'accepted' THEN 0 WHEN 'confirmed' THEN 0 WHEN 'available' THEN 1 WHEN 'pending' THEN 2
  WHEN 'declined' THEN 3 WHEN 'notSelected' THEN 4 ELSE 5 END`

const RECIPIENT = Prisma.sql`JOIN "Membership" m ON m."orgId" = f."orgId" AND m."userId" = f."userId"`

/** Joins to each offer `f` its owner's live booking, or else their latest cancelled one. */
const LAST_BOOKING = Prisma.sql`
  LEFT JOIN LATERAL (
    SELECT * FROM "Booking" WHERE "shiftId" = f."shiftId" AND "userId" = f."userId"
    ORDER BY "cancelledAt" DESC NULLS FIRST LIMIT 1) last ON true`

const REPLY_FACTS = Prisma.sql`
  f."respondedAt" IS NOT NULL AS "hasReplied", last.id IS NOT NULL AS "wasBooked",
  last."didNotWorkAt" IS NOT NULL AS "didNotWork"`

export function selectRecipients(
  db: Tx,
  shift: ShiftRow,
  page: PageRequest,
): Promise<RecipientRow[]> {
  const order = { [RANK]: "number", 'm."nameKey"': "text", "f.id": "id" } as const
  // The page is cut first, so that nothing is looked up for the people beyond it.
  return db.$queryRaw`
    WITH page AS (
      SELECT f.id FROM "Offer" f ${RECIPIENT}
      WHERE f."shiftId" = ${shift.id}::uuid ${nextRows(page, order)})
    SELECT ${OFFER_COLUMNS}, ${REPLY_FACTS}, ${Prisma.raw(RANK)} AS rank, m."nameKey",
      m."displayName" AS name, m.active, m."jobRoles"::text[],
      last."checkInAt", last."checkInReceivedAt", last."checkInClockErrorSec",
      b."cannotAttendAt", b."cannotAttendReason",
      CASE WHEN b."unseenSince" IS NOT NULL THEN false
        WHEN b."bookedBy" <> b."userId"
          OR b."createdAt" <= (SELECT "movedOrCutAt" FROM "Shift" WHERE id = f."shiftId") THEN true
      END AS seen,
      (SELECT phone FROM "User" WHERE id = f."userId" AND m."leftAt" IS NULL) AS phone,
      ${availabilityFor(shift)} AS availability,
      (SELECT json_build_object('id', t.id, 'status', t.status)
        FROM "Booking" worked JOIN "Timesheet" t ON t."bookingId" = worked.id
        WHERE worked."shiftId" = f."shiftId" AND worked."userId" = f."userId" AND t.status <> 'draft'
        ORDER BY t."submittedAt" DESC LIMIT 1) AS timesheet
    FROM ${OFFERS} ${RECIPIENT} ${LAST_BOOKING}
    WHERE f.id = ANY (ARRAY(SELECT id FROM page))
    ORDER BY rank, m."nameKey", f.id`
}

/** How many of a shift's offers share each combination of facts. */
export function countReplies(db: Tx, shiftId: string): Promise<(ReplyFacts & { count: number })[]> {
  return db.$queryRaw`
    SELECT f.status, f."closedBy", ${REPLY_FACTS}, count(*)::int AS count
    FROM "Offer" f ${LAST_BOOKING} WHERE f."shiftId" = ${shiftId}::uuid GROUP BY 1, 2, 3, 4, 5`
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
