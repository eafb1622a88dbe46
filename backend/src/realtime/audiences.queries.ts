import type { Offer } from "@core/contract/offers"

import { Prisma, type Tx } from "../database/client"
import { unreadOfferAlerts } from "../services/alerts/alertList.queries"
import { offersToAnswer } from "../services/home/home.queries"
import { sessionIsLive } from "../services/signIn/session.queries"

export const GROUP_KINDS = [
  "managersOf",
  "managersOfShift",
  "membersOf",
  "offeredShift",
  "alerted",
  "readersOf",
] as const
export type GroupKind = (typeof GROUP_KINDS)[number]

/** The ids of the people in each group that is asked for, by `kind:id`. */
export async function selectGroups(
  db: Tx,
  ids: Record<GroupKind, string[]>,
): Promise<Map<string, string[]>> {
  const { managersOf, managersOfShift, membersOf, offeredShift, alerted, readersOf } = ids
  if (Object.values(ids).every((named) => named.length === 0)) return new Map()
  const groups = await db.$queryRaw<{ name: string; userIds: string }[]>`
    SELECT kind || ':' || id AS name, string_agg("userId"::text, ',') AS "userIds" FROM (
      SELECT 'managersOf' AS kind, "orgId" AS id, "userId" FROM "Membership"
      WHERE "orgId" = ANY (${managersOf}::uuid[]) AND role = 'manager' AND active
      UNION ALL
      SELECT 'managersOfShift', s.id, m."userId" FROM "Shift" s JOIN "Membership" m USING ("orgId")
      WHERE s.id = ANY (${managersOfShift}::uuid[]) AND m.role = 'manager' AND m.active
      UNION ALL
      SELECT 'membersOf', "orgId", "userId" FROM "Membership"
      WHERE "orgId" = ANY (${membersOf}::uuid[])
      UNION ALL
      SELECT 'offeredShift', "shiftId", "userId" FROM "Offer"
      WHERE "shiftId" = ANY (${offeredShift}::uuid[])
      UNION ALL
      SELECT 'alerted', "batchId", "userId" FROM "Notification"
      WHERE "batchId" = ANY (${alerted}::uuid[])
      UNION ALL
      SELECT 'readersOf', m.id, cm."userId"
      FROM "Message" m JOIN "ConversationMember" cm USING ("conversationId")
      WHERE m.id = ANY (${readersOf}::uuid[])
    ) audience GROUP BY kind, id`
  return new Map(groups.map(({ name, userIds }) => [name, userIds.split(",")]))
}

/** Those who were offered the shift and are still active members. */
export async function selectRecipientIds(db: Tx, shiftId: string): Promise<string[]> {
  const [row] = await db.$queryRaw<{ ids: string | null }[]>`
    SELECT string_agg(f."userId"::text, ',') AS ids
    FROM "Offer" f JOIN "Membership" m ON m."orgId" = f."orgId" AND m."userId" = f."userId"
    WHERE f."shiftId" = ${shiftId}::uuid AND m.active`
  return row?.ids?.split(",") ?? []
}

export interface Recipient extends Offer {
  offersToAnswer: number
  offerAlerts: number
}

/** One JSON text for all, which costs a fraction of a thousand rows through the driver. */
export async function selectRecipients(
  db: Tx,
  now: Date,
  shiftId: string,
  userIds: string[],
): Promise<Recipient[]> {
  const [row] = await db.$queryRaw<{ found: string | null }[]>`
    SELECT json_agg(recipient)::text AS found FROM (
      SELECT f.id, f."orgId", f."shiftId", f."userId", f.status, f."closedBy", f."sentAt",
        f."respondedAt",
        (SELECT id FROM "Booking" WHERE "shiftId" = f."shiftId" AND "userId" = f."userId"
          AND "cancelledAt" IS NULL) AS "bookingId",
        ${offersToAnswer(Prisma.sql`f."userId"`, now)} AS "offersToAnswer",
        ${unreadOfferAlerts(Prisma.sql`f."userId"`, Prisma.sql`f."shiftId"`)} AS "offerAlerts"
      FROM "Offer" f
      WHERE f."shiftId" = ${shiftId}::uuid AND f."userId" = ANY (${userIds}::uuid[])) recipient`
  return JSON.parse(row?.found ?? "[]") as Recipient[]
}

/** Everyone with a booking on the shift. A cancelled one can still have hours to send. */
export async function selectBookedIds(db: Tx, shiftId: string): Promise<string[]> {
  const rows = await db.$queryRaw<{ userId: string }[]>`
    SELECT DISTINCT "userId" FROM "Booking" WHERE "shiftId" = ${shiftId}::uuid`
  return rows.map(({ userId }) => userId)
}

export async function selectLiveTokens(db: Tx, now: Date, hashes: string[]): Promise<Set<string>> {
  const live = await db.$queryRaw<{ tokenHash: string }[]>`
    SELECT "tokenHash" FROM "Session" s
    WHERE "tokenHash" = ANY (${hashes}::text[]) AND ${sessionIsLive(now)}`
  return new Set(live.map(({ tokenHash }) => tokenHash))
}
