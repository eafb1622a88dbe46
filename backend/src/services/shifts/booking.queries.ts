import { CHECK_IN_OPENS_MS } from "@core/rules/bookings"
import { checkInFits } from "@core/rules/checkIn"
import { epochMs, MAX_SHIFT_MS, overlaps, type Span } from "@core/rules/time"
import { mayHaveWorked } from "@core/rules/timesheets"

import { Prisma, type Tx } from "../../database/client"
import type { ShiftRow } from "./shifts.queries"

/** Whether the person has a live booking `clash` on another shift during `span`. */
export function clashWith(userId: Prisma.Sql, shift: Span<Date> & { id: string }): Prisma.Sql {
  // A booking that began before this has ended, so the index can skip the person's older history.
  const earliestStart = new Date(epochMs(shift.startsAt) - MAX_SHIFT_MS)
  return Prisma.sql`
    clash."userId" = ${userId} AND clash."cancelledAt" IS NULL
    AND clash."shiftId" <> ${shift.id}::uuid
    AND clash."startsAt" > ${earliestStart}
    AND clash."startsAt" < ${shift.endsAt} AND clash."endsAt" > ${shift.startsAt}`
}

/** Which of these people are booked elsewhere at the shift's times, in any organisation. */
export function findClashes(
  db: Tx,
  shift: Span<Date> & { id: string },
  userIds: string[],
): Promise<{ userId: string; shiftId: string }[]> {
  return db.$queryRaw`
    SELECT person.id AS "userId", found."shiftId" FROM unnest(${userIds}::uuid[]) person (id), LATERAL (
      SELECT "shiftId" FROM "Booking" clash WHERE ${clashWith(Prisma.sql`person.id`, shift)} LIMIT 1) found`
}

interface Booked {
  id: string
  userId: string
}

/**
 * Brings back the bookings of people who were taken off part-way, or who came all the same. A
 * second booking would lose their check-in, and ask them for the same hours twice.
 */
async function restoreBookings(tx: Tx, shift: ShiftRow, userIds: string[]): Promise<Booked[]> {
  const earlier = await tx.booking.findMany({
    where: { shiftId: shift.id, userId: { in: userIds }, cancelledAt: { not: null } },
    include: { timesheet: { select: { status: true } } },
    orderBy: { cancelledAt: "desc" },
  })
  const claims = earlier.filter(
    (old) =>
      overlaps(old, shift) && (old.didNotWorkAt || mayHaveWorked(old) || checkInFits(old, shift)),
  )
  const { startsAt, endsAt, payRate } = shift
  const cleared = {
    cancelledAt: null,
    didNotWorkAt: null,
    cannotAttendAt: null,
    cannotAttendReason: null,
  }
  const restored: Booked[] = []
  for (const userId of userIds) {
    const claim = claims.find((old) => old.userId === userId)
    if (!claim || (await findClashes(tx, shift, [userId])).length > 0) continue
    await tx.booking.update({
      where: { id: claim.id },
      data: { startsAt, endsAt, payRate, ...cleared },
    })
    restored.push({ id: claim.id, userId })
  }
  return restored
}

/**
 * Books each person who is free at that time, in any organisation, and returns those booked. The
 * caller holds these people and the shift.
 */
export async function book(
  tx: Tx,
  now: Date,
  shift: ShiftRow,
  userIds: string[],
): Promise<Booked[]> {
  // Nobody can have come before check-in opens, so most accepts skip this look-up.
  const isNear = epochMs(shift.startsAt) - epochMs(now) <= CHECK_IN_OPENS_MS
  const restored = isNear ? await restoreBookings(tx, shift, userIds) : []
  // DO NOTHING skips anyone just restored. It also covers the exclusion constraint, so a clash
  // does not abort the transaction.
  const made = await tx.$queryRaw<Booked[]>`
    INSERT INTO "Booking" (id, "orgId", "shiftId", "userId", "startsAt", "endsAt", "payRate", "createdAt")
    SELECT gen_random_uuid(), "orgId", id, unnest(${userIds}::uuid[]), "startsAt", "endsAt",
      "payRate", ${now}::timestamptz
    FROM "Shift" WHERE id = ${shift.id}::uuid
    ON CONFLICT DO NOTHING RETURNING id, "userId"`
  return [...restored, ...made]
}
