import type { z } from "zod"

import type { todayShift } from "@core/contract/home"
import { MAX_SHIFT_MS, type Span } from "@core/rules/time"

import type { Tx } from "../../database/client"
import { UNOFFERED } from "../offers/roleOffers.queries"
import { MEMBER_NAME_UNLESS_DELETED } from "../shared/names"
import { BY_START, nextRows, type PageRequest } from "../shared/paging"
import { JOB_ROLE_NAME, SHIFT_BRIEF } from "./home.queries"

export type TodayShift = z.input<typeof todayShift>

export function selectShiftsDuring(
  db: Tx,
  orgId: string,
  day: Span<Date>,
  page: PageRequest,
): Promise<Omit<TodayShift, "booked" | "filled" | "openPlaces">[]> {
  // A shift has a maximum length, which limits how far back the index must be read.
  const earliestStart = new Date(day.startsAt.getTime() - MAX_SHIFT_MS)
  return db.$queryRaw`
    SELECT ${SHIFT_BRIEF}, s.places, s.timezone, ${JOB_ROLE_NAME}, ${UNOFFERED} AS unoffered
    FROM "Shift" s
    WHERE s."orgId" = ${orgId}::uuid AND s.status NOT IN ('draft', 'cancelled')
      AND s."startsAt" > ${earliestStart} AND s."startsAt" < ${day.endsAt}
      AND s."endsAt" > ${day.startsAt}
      ${nextRows(page, BY_START)}`
}

export function selectBooked(
  db: Tx,
  shiftIds: string[],
): Promise<
  (Omit<TodayShift["booked"][number], "name"> & { shiftId: string; name: string | null })[]
> {
  return db.$queryRaw`
    SELECT b."shiftId", b."userId", ${MEMBER_NAME_UNLESS_DELETED} AS name,
      CASE WHEN m."leftAt" IS NULL THEN u.phone END AS phone,
      CASE WHEN m.active THEN 'active' WHEN m."leftAt" IS NULL THEN 'deactivated' ELSE 'left' END
        AS membership,
      b."createdAt" AS "bookedAt", b."checkInAt", b."checkInReceivedAt", b."checkInClockErrorSec",
      b."cannotAttendAt" IS NOT NULL AS "cannotAttend", b."didNotWorkAt" IS NOT NULL AS "didNotWork"
    FROM "Booking" b JOIN "User" u ON u.id = b."userId"
    JOIN "Membership" m ON m."orgId" = b."orgId" AND m."userId" = b."userId"
    WHERE b."shiftId" = ANY (${shiftIds}::uuid[]) AND b."cancelledAt" IS NULL
    ORDER BY m."nameKey", b."userId"`
}
