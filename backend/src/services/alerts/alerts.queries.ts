import type { z } from "zod"

import type { alert } from "@core/contract/alerts"
import { type AlertType, MANAGER_ALERT_TYPES } from "@core/rules/alertKinds"

import { Prisma, type Tx } from "../../database/client"
import { managerIds } from "../members/managers.queries"
import { nextRows, type PageRequest } from "../shared/paging"

export interface AlertDraft {
  orgId: string
  /** The people to tell, or the organisation's active managers other than `actorId`. */
  to: string[] | "managers"
  type: AlertType
  /** `ALERT_KINDS` says what it names for each type. */
  refId: string
  text: string
  actorId?: string
  shiftId?: string
  bookingId?: string
}

export type AlertRow = z.input<typeof alert>

/** One statement, however many people it reaches. Gives the number written. */
export function insertAlerts(
  tx: Tx,
  now: Date,
  draft: AlertDraft,
  batchId: string,
  emailDueAt: Date | null,
): Promise<number> {
  const { orgId, to, type, refId, text, actorId = null, shiftId = null, bookingId = null } = draft
  const recipients =
    to === "managers" ? managerIds(orgId, actorId) : Prisma.sql`SELECT unnest(${to}::uuid[])`
  return tx.$executeRaw`
    INSERT INTO "Notification" (id, "batchId", "userId", "orgId", "actorId", type, "refId",
      "shiftId", "bookingId", text, "createdAt", "emailDueAt")
    SELECT gen_random_uuid(), ${batchId}::uuid, id, ${orgId}::uuid, ${actorId}::uuid, ${type},
      ${refId}::uuid, ${shiftId}::uuid, ${bookingId}::uuid, ${text}, ${now}::timestamptz,
      CASE WHEN "notificationsOn" THEN ${emailDueAt}::timestamptz END
    FROM "User" WHERE id IN (${recipients}) AND "deletedAt" IS NULL`
}

const COLUMNS = Prisma.sql`
  n.id, n."userId", n."orgId", o.name AS "orgName", n.type, n."refId", n."shiftId", n."bookingId",
  n.text, n.read, n."createdAt"`

/** Alerts `n` whose recipient may see them with the membership that they hold now. */
export const VISIBLE_ALERTS = Prisma.sql`
  "Notification" n
  JOIN "Organisation" o ON o.id = n."orgId"
  JOIN "Membership" m ON m."orgId" = n."orgId" AND m."userId" = n."userId" AND CASE
    WHEN n.type = ANY (${MANAGER_ALERT_TYPES}::text[]) THEN m.active AND m.role = 'manager'
    ELSE m.active OR n.type <> 'message' END`

export function alertsToDeliver(
  db: Tx,
  batchId: string,
): Promise<(AlertRow & { notificationsOn: boolean; emailed: boolean })[]> {
  return db.$queryRaw`
    SELECT ${COLUMNS}, u."notificationsOn", n."emailDueAt" IS NOT NULL AS emailed
    FROM ${VISIBLE_ALERTS} JOIN "User" u ON u.id = n."userId"
    WHERE n."batchId" = ${batchId}::uuid`
}

export function selectAlertPage(
  db: Tx,
  userId: string,
  page: PageRequest,
): Promise<(AlertRow & { seq: bigint })[]> {
  return db.$queryRaw`
    SELECT ${COLUMNS}, n.seq FROM ${VISIBLE_ALERTS}
    WHERE n."userId" = ${userId}::uuid ${nextRows(page, { "n.seq": "bigint" }, "DESC")}`
}

export function deleteOldAlerts(db: Tx, before: Date, limit: number): Promise<number> {
  return db.$executeRaw`
    DELETE FROM "Notification" WHERE id IN (
      SELECT id FROM "Notification" WHERE "createdAt" < ${before}
      LIMIT ${limit} FOR UPDATE SKIP LOCKED)`
}
