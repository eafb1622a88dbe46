import { REPLY_TYPES } from "@core/rules/alertKinds"

import { Prisma, type Tx } from "../../database/client"
import { isListed } from "../shared/caller.queries"
import { nextRows, type PageRequest } from "../shared/paging"
import { plannedOnce } from "../shared/stablePlans"
import { IS_REPLY, IS_VISIBLE, stillMatters, typeList } from "./alertConditions.queries"
import { ALERT_COLUMNS, type AlertRow } from "./alerts.queries"

/**
 * An alert from an organisation that the person's app no longer lists could not be opened. With a
 * join in place of this look-up, the planner sorts all of a manager's alerts to find one page.
 */
function alertsOf(userId: string, now: Date): Prisma.Sql {
  return Prisma.sql`"Notification" n WHERE n."userId" = ${userId}::uuid
    AND (SELECT true FROM "Membership" m WHERE ${IS_VISIBLE} AND ${isListed(now)})`
}

const SAME_SHIFTS_REPLIES = Prisma.sql`
  SELECT FROM "Notification"
  WHERE "userId" = n."userId" AND "refId" = n."refId" AND type IN ${typeList(REPLY_TYPES)}`

/** The latest reply to a shift stands for them all. */
const HEADS_A_ROW = Prisma.sql`NOT (${IS_REPLY} AND EXISTS (${SAME_SHIFTS_REPLIES} AND seq > n.seq))`

const STANDS_FOR_SEVERAL = Prisma.sql`${IS_REPLY} AND EXISTS (${SAME_SHIFTS_REPLIES} AND seq < n.seq)`

export function selectAlertPage(
  db: Tx,
  now: Date,
  userId: string,
  page: PageRequest,
  grouped: boolean,
): Promise<(AlertRow & { seq: bigint; standsForSeveral: boolean })[]> {
  const statement = Prisma.sql`
    SELECT ${ALERT_COLUMNS}, n.seq, n.read OR NOT ${stillMatters(now)} AS read,
      ${grouped ? STANDS_FOR_SEVERAL : Prisma.sql`false`} AS "standsForSeveral"
    FROM (
      SELECT * FROM ${alertsOf(userId, now)} AND ${grouped ? HEADS_A_ROW : Prisma.sql`true`}
      ${nextRows(page, { "n.seq": "bigint" }, "DESC")}) n
    JOIN "Organisation" o ON o.id = n."orgId"
    ORDER BY n.seq DESC`
  return db.$queryRaw(plannedOnce(statement))
}

/** The number of unread rows under the bell, as a value to select. */
export function unreadAlertCount(now: Date, userId: string): Prisma.Sql {
  return Prisma.sql`(
    SELECT count(*)::int FROM ${alertsOf(userId, now)}
      AND NOT n.read AND ${HEADS_A_ROW} AND ${stillMatters(now)})`
}

/** How many alerts stop counting as unread when this person's pending offer of this shift closes. */
export function unreadOfferAlerts(userId: Prisma.Sql, shiftId: Prisma.Sql): Prisma.Sql {
  return Prisma.sql`(
    SELECT count(*)::int FROM "Notification" WHERE "userId" = ${userId} AND NOT read
      AND "shiftId" = ${shiftId} AND type IN ('offer', 'offerChanged'))`
}

export interface ReplyTally {
  shiftId: string
  answer: "booked" | "available" | "declined"
  count: number
  /** The latest few to answer. */
  names: string[]
}

const MAX_NAMES_TALLIED = 3

/** How the people offered these shifts stand now. */
export function tallyReplies(db: Tx, shiftIds: string[]): Promise<ReplyTally[]> {
  return db.$queryRaw`
    SELECT f."shiftId", count(*)::int AS count,
      CASE WHEN f.status IN ('accepted', 'confirmed') THEN 'booked' ELSE f.status::text END AS answer,
      (array_agg(m."displayName" ORDER BY f."respondedAt" DESC NULLS LAST, m."displayName"))
        [1:${MAX_NAMES_TALLIED}::int] AS names
    FROM "Offer" f JOIN "Membership" m ON m."orgId" = f."orgId" AND m."userId" = f."userId"
    JOIN "User" u ON u.id = f."userId" AND u."deletedAt" IS NULL
    WHERE f."shiftId" = ANY (${shiftIds}::uuid[])
      AND f.status IN ('accepted', 'confirmed', 'available', 'declined')
    GROUP BY 1, 3`
}
