import type { Span } from "@core/rules/time"

import { Prisma, type Tx } from "../../database/client"
import type { ShiftRow } from "./shifts.queries"

/** Whether the person has a live booking `clash` on another shift during `span`. */
export function clashWith(userId: Prisma.Sql, shift: Span<Date> & { id: string }): Prisma.Sql {
  // No shift is longer than a day, which bounds the search of a long history.
  return Prisma.sql`
    clash."userId" = ${userId} AND clash."cancelledAt" IS NULL
    AND clash."shiftId" <> ${shift.id}::uuid
    AND clash."startsAt" > ${shift.startsAt}::timestamptz - interval '24 hours'
    AND clash."startsAt" < ${shift.endsAt} AND clash."endsAt" > ${shift.startsAt}`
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
