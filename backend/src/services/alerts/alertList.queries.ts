import { REPLY_TYPES } from "@core/rules/alertKinds"

import { Prisma, type Tx } from "../../database/client"
import { nextRows, type PageRequest } from "../shared/paging"
import { IS_REPLY, stillMatters, typeList, VISIBLE_ALERTS } from "./alertConditions.queries"
import { ALERT_COLUMNS, type AlertRow } from "./alerts.queries"

export interface Reader {
  userId: string
  /** The organisations that their app lists. An alert from any other could not be opened. */
  orgIds: string[]
}

function alertsOf({ userId, orgIds }: Reader): Prisma.Sql {
  return Prisma.sql`${VISIBLE_ALERTS}
    WHERE n."userId" = ${userId}::uuid AND n."orgId" = ANY (${orgIds}::uuid[])`
}

const SAME_SHIFTS_REPLIES = Prisma.sql`
  SELECT FROM "Notification"
  WHERE "userId" = n."userId" AND "refId" = n."refId" AND type IN ${typeList(REPLY_TYPES)}`

/** The latest reply to a shift stands for them all. */
const HEADS_A_ROW = Prisma.sql`NOT (${IS_REPLY} AND EXISTS (${SAME_SHIFTS_REPLIES} AND seq > n.seq))`

export function selectAlertPage(
  db: Tx,
  now: Date,
  reader: Reader,
  page: PageRequest,
  grouped: boolean,
): Promise<(AlertRow & { seq: bigint; standsForSeveral: boolean })[]> {
  return db.$queryRaw`
    SELECT ${ALERT_COLUMNS}, n.seq, n.read OR NOT ${stillMatters(now)} AS read,
      ${grouped} AND ${IS_REPLY} AND EXISTS (${SAME_SHIFTS_REPLIES} AND seq < n.seq) AS "standsForSeveral"
    FROM ${alertsOf(reader)} AND ${grouped ? HEADS_A_ROW : Prisma.sql`true`}
    ${nextRows(page, { "n.seq": "bigint" }, "DESC")}`
}

/** The number of unread rows under the bell, as a value to select. */
export function unreadAlertCount(now: Date, reader: Reader): Prisma.Sql {
  return Prisma.sql`(
    SELECT count(*)::int FROM ${alertsOf(reader)}
      AND NOT n.read AND ${HEADS_A_ROW} AND ${stillMatters(now)})`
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
