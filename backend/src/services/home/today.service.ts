import type { z } from "zod"

import type { Page } from "@core/contract/common"
import type { todayShift } from "@core/contract/home"
import { hasEnded } from "@core/rules/shifts"
import { shownName } from "@core/rules/text"
import { dateIn, DAY_MS, dayBounds } from "@core/rules/time"

import type { Context } from "../../context"
import { BY_START, nextRows, type PageRequest, toPage } from "../shared/paging"
import { SHIFT_BRIEF } from "./home.queries"

type Job = z.input<typeof todayShift>
type Booked = Job["booked"][number] & { shiftId: string }

export async function listToday(
  { db, clock }: Context,
  { orgId, timezone }: { orgId: string; timezone: string },
  { cursor, limit }: PageRequest,
): Promise<Page<Job>> {
  const now = clock.now()
  const day = dayBounds(dateIn(now, timezone), timezone)
  // No shift outlasts 24 hours, which keeps the search for last night's short.
  const earliestStart = new Date(day.startsAt.getTime() - DAY_MS)

  const shifts = await db.$queryRaw<Omit<Job, "booked" | "filled" | "openPlaces">[]>`
    SELECT ${SHIFT_BRIEF}, s.places, s.timezone, r.name AS "jobRoleName"
    FROM "Shift" s JOIN "JobRole" r ON r.id = s."jobRoleId"
    WHERE s."orgId" = ${orgId}::uuid AND s.status NOT IN ('draft', 'cancelled')
      AND s."startsAt" > ${earliestStart} AND s."startsAt" < ${day.endsAt}
      AND s."endsAt" > ${day.startsAt}
      ${nextRows({ cursor, limit }, BY_START)}`
  const { items, nextCursor } = toPage(shifts, limit, (shift) => [shift.startsAt, shift.shiftId])

  const people = await db.$queryRaw<Booked[]>`
    SELECT b."shiftId", b."userId", b."checkInAt", u.name,
      CASE WHEN m."leftAt" IS NULL THEN u.phone END AS phone
    FROM "Booking" b JOIN "User" u ON u.id = b."userId"
    JOIN "Membership" m ON m."orgId" = b."orgId" AND m."userId" = b."userId"
    WHERE b."shiftId" = ANY (${items.map(({ shiftId }) => shiftId)}::uuid[])
      AND b."cancelledAt" IS NULL
    ORDER BY m."nameKey", b."userId"`

  const jobs = items.map((shift) => {
    const booked = people
      .filter(({ shiftId }) => shiftId === shift.shiftId)
      .map((person) => ({ ...person, name: shownName(person.name) }))
    const openPlaces = hasEnded(shift, now) ? 0 : shift.places - booked.length
    return { ...shift, booked, filled: booked.length, openPlaces }
  })
  return { items: jobs, nextCursor }
}
