import { epochMs, MAX_SHIFT_MS, type Span } from "@core/rules/time"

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

/** Books each person who is free at that time, in any organisation, and returns those booked. */
export function book(
  tx: Tx,
  now: Date,
  shift: ShiftRow,
  userIds: string[],
): Promise<{ id: string; userId: string }[]> {
  // DO NOTHING also covers the exclusion constraint, so a clash does not abort the transaction.
  return tx.$queryRaw`
    INSERT INTO "Booking" (id, "orgId", "shiftId", "userId", "startsAt", "endsAt", "payRate", "createdAt")
    SELECT gen_random_uuid(), "orgId", id, unnest(${userIds}::uuid[]), "startsAt", "endsAt",
      "payRate", ${now}::timestamptz
    FROM "Shift" WHERE id = ${shift.id}::uuid
    ON CONFLICT DO NOTHING RETURNING id, "userId"`
}
