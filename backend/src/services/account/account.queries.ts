import type { z } from "zod"

import type { DeletionPreview, device } from "@core/contract/account"

import type { Tx } from "../../database/client"
import { nextRows, type PageRequest } from "../shared/paging"
import { sessionIsLive } from "../signIn/session.queries"
import { mayHaveHours } from "../timesheets/hoursDue.queries"

export interface LockedUser {
  name: string
  email: string
}

/** Keeps the account from being deleted until the transaction ends. Undefined if it already is. */
export async function lockUser(tx: Tx, userId: string): Promise<LockedUser | undefined> {
  const [user] = await tx.$queryRaw<LockedUser[]>`
    SELECT name, email FROM "User" WHERE id = ${userId}::uuid
      AND "deletedAt" IS NULL FOR NO KEY UPDATE`
  return user
}

/** Unlike `lockUser`, this also holds back every new row that refers to the account. */
export async function lockUserForDeletion(tx: Tx, userId: string): Promise<LockedUser | undefined> {
  const [user] = await tx.$queryRaw<LockedUser[]>`
    SELECT name, email FROM "User" WHERE id = ${userId}::uuid AND "deletedAt" IS NULL FOR UPDATE`
  return user
}

export type DeviceRow = z.input<typeof device>

export function deviceRows(
  db: Tx,
  now: Date,
  { userId, sessionId }: { userId: string; sessionId: string },
  page: PageRequest,
): Promise<DeviceRow[]> {
  const sortKey = { "current::int": "number", '"lastUsedAt"': "instant", id: "id" } as const
  return db.$queryRaw`
    SELECT * FROM (
      SELECT id, "deviceName" AS name, id = ${sessionId}::uuid AS current, "createdAt", "lastUsedAt"
      FROM "Session" s WHERE "userId" = ${userId}::uuid AND ${sessionIsLive(now)}) device
    WHERE true ${nextRows(page, sortKey, "DESC")}`
}

type WorkCounts = Omit<DeletionPreview["organisations"][number], "soleManager" | "successors">

/** For each of the person's organisations, the timesheets and bookings that a deletion affects. */
export function countWorkByOrganisation(db: Tx, now: Date, userId: string): Promise<WorkCounts[]> {
  return db.$queryRaw`
    SELECT o.id AS "orgId", o.name AS "orgName", work.*
    FROM "Membership" m JOIN "Organisation" o ON o.id = m."orgId", LATERAL (
      SELECT
        count(*) FILTER (WHERE kept)::int AS "keptSheets",
        count(*) FILTER (WHERE NOT kept AND begun AND claimable)::int AS "unsubmittedShifts",
        count(*) FILTER (WHERE live AND NOT begun)::int AS "futureBookings"
      FROM (
        SELECT coalesce(t.status IN ('submitted', 'approved'), false) AS kept,
          ${mayHaveHours()} AS claimable, b."cancelledAt" IS NULL AS live,
          b."startsAt" <= ${now} AS begun
        FROM "Booking" b LEFT JOIN "Timesheet" t ON t."bookingId" = b.id
        WHERE b."userId" = m."userId" AND b."orgId" = o.id) booking) work
    WHERE m."userId" = ${userId}::uuid
      AND (m."leftAt" IS NULL OR work."keptSheets" + work."unsubmittedShifts" > 0)
    ORDER BY o.name, o.id`
}
