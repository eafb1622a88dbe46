import { randomUUID } from "node:crypto"

import type { z } from "zod"

import type { alert } from "@core/contract/alerts"
import type { Page } from "@core/contract/common"
import { ALERT_KINDS, type AlertType, MANAGER_ALERT_TYPES } from "@core/rules/alertKinds"

import { Prisma, type Tx } from "../../database/client"
import { announce, publish } from "../../realtime/signals"
import { managerIds } from "../members/managers.queries"
import { nextRows, type PageRequest, toPage } from "../shared/paging"

/** How long an open app has to receive an alert before it goes by email. */
const EMAIL_AFTER_MS = 5000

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

type AlertRow = z.input<typeof alert>

/** Writes the alerts in the transaction that caused them; they reach sockets when it commits. */
export async function raiseAlerts(tx: Tx, now: Date, draft: AlertDraft): Promise<void> {
  const { orgId, to, type, refId, text, actorId = null, shiftId = null, bookingId = null } = draft
  if (to.length === 0) return
  const batchId = randomUUID()
  const emailDueAt = ALERT_KINDS[type].emailed ? new Date(now.getTime() + EMAIL_AFTER_MS) : null
  const recipients =
    to === "managers" ? managerIds(orgId, actorId) : Prisma.sql`SELECT unnest(${to}::uuid[])`
  const written = await tx.$executeRaw`
    INSERT INTO "Notification" (id, "batchId", "userId", "orgId", "actorId", type, "refId",
      "shiftId", "bookingId", text, "createdAt", "emailDueAt")
    SELECT gen_random_uuid(), ${batchId}::uuid, id, ${orgId}::uuid, ${actorId}::uuid, ${type},
      ${refId}::uuid, ${shiftId}::uuid, ${bookingId}::uuid, ${text}, ${now}::timestamptz,
      CASE WHEN "notificationsOn" THEN ${emailDueAt}::timestamptz END
    FROM "User" WHERE id IN (${recipients}) AND "deletedAt" IS NULL`
  if (written > 0) await publish(tx, { kind: "alerts", batchId })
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

export async function markReceived(db: Tx, ids: string[]): Promise<void> {
  await db.$executeRaw`UPDATE "Notification" SET "emailDueAt" = NULL WHERE id = ANY (${ids}::uuid[])`
}

export async function listAlerts(
  db: Tx,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<AlertRow>> {
  const rows = await db.$queryRaw<(AlertRow & { seq: bigint })[]>`
    SELECT ${COLUMNS}, n.seq FROM ${VISIBLE_ALERTS}
    WHERE n."userId" = ${userId}::uuid
      ${nextRows({ cursor, limit }, { "n.seq": "bigint" }, "DESC")}`
  return toPage(rows, limit, ({ seq }) => [String(seq)])
}

export async function markAlertsRead(db: Tx, userId: string, ids?: string[]): Promise<void> {
  const { count } = await db.notification.updateMany({
    where: { userId, read: false, id: ids && { in: ids } },
    data: { read: true, emailDueAt: null },
  })
  if (count > 0) await announce(db, { topics: ["alerts"], userIds: [userId] })
}
