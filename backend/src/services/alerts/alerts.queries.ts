import type { z } from "zod"

import type { alert } from "@core/contract/alerts"
import { ALERT_KINDS, type AlertType } from "@core/rules/alertKinds"

import { Prisma, type Tx } from "../../database/client"
import { managerIds } from "../members/managers.queries"
import {
  IS_WANTED,
  stillMatters,
  VISIBLE_ALERTS,
  wantsType,
  WITH_RECIPIENT,
} from "./alertConditions.queries"
import { MAIL_TIMINGS, PUSH_AFTER_MS, SAME_CONVERSATION_GAP_MS } from "./alertTimings"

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

/** The columns of an `AlertRow` other than `read`. */
export const ALERT_COLUMNS = Prisma.sql`
  n.id, n."userId", n."orgId", o.name AS "orgName", n.type, n."refId", n."shiftId", n."bookingId",
  n.text, n."createdAt"`

/** Defines `recipient`, with the time at which each one's mail is due. */
function recipientsOf(
  { orgId, to, type, refId, actorId }: AlertDraft,
  dueAt: Date | null,
): Prisma.Sql {
  const ids =
    to === "managers" ? managerIds(orgId, actorId) : Prisma.sql`SELECT unnest(${to}::uuid[])`
  if (type !== "message") {
    return Prisma.sql`recipient AS (
      SELECT DISTINCT id, ${dueAt}::timestamptz AS "dueAt", NULL::timestamptz AS "emailedAt",
        false AS "replacesUnread"
      FROM (${ids}) given (id))`
  }
  // A message replaces its conversation's earlier alert and keeps that one's time, or a lively
  // conversation would put its mail off for ever.
  return Prisma.sql`replaced AS (
      DELETE FROM "Notification" WHERE type = 'message' AND "refId" = ${refId}::uuid AND "userId" IN (${ids})
      RETURNING "userId", "emailDueAt", "emailedAt", read
    ), recipient AS (
      SELECT cm."userId" AS id, max(replaced."emailedAt") AS "emailedAt",
        count(replaced."userId") > 0 AS "replacesUnread",
        coalesce(min(replaced."emailDueAt"), greatest(${dueAt}::timestamptz,
          max(replaced."emailedAt") + interval '1 millisecond' * ${SAME_CONVERSATION_GAP_MS}::int)) AS "dueAt"
      FROM "ConversationMember" cm
      LEFT JOIN replaced ON replaced."userId" = cm."userId" AND NOT replaced.read
      WHERE cm."conversationId" = ${refId}::uuid AND cm."userId" IN (${ids}) AND NOT cm.muted
      GROUP BY cm."userId")`
}

/** One statement, however many people it reaches. Gives the number written. */
export function insertAlerts(
  tx: Tx,
  now: Date,
  draft: AlertDraft,
  batchId: string,
): Promise<number> {
  const { orgId, type, refId, text, actorId = null, shiftId = null, bookingId = null } = draft
  const { mail } = ALERT_KINDS[type]
  const emailDueAt = mail && new Date(now.getTime() + MAIL_TIMINGS[mail].waitMs)
  const isWanted = wantsType(Prisma.sql`${type}::text`)
  return tx.$executeRaw`
    WITH ${recipientsOf(draft, emailDueAt)}
    INSERT INTO "Notification" (id, "batchId", "userId", "orgId", "actorId", "actorName", type, "refId",
      "shiftId", "bookingId", text, "createdAt", "replacesUnread", "emailedAt", "emailDueAt", "pushDueAt")
    SELECT gen_random_uuid(), ${batchId}::uuid, u.id, ${orgId}::uuid, ${actorId}::uuid,
      (SELECT "displayName" FROM "Membership" WHERE "orgId" = ${orgId}::uuid AND "userId" = ${actorId}::uuid),
      ${type}, ${refId}::uuid, ${shiftId}::uuid, ${bookingId}::uuid, ${text}, ${now}::timestamptz,
      recipient."replacesUnread", recipient."emailedAt",
      CASE WHEN ${isWanted} AND prefs.email IS NOT FALSE THEN recipient."dueAt" END,
      CASE WHEN ${isWanted} AND (SELECT true FROM "PushSubscription" WHERE "userId" = u.id LIMIT 1)
        THEN ${new Date(now.getTime() + PUSH_AFTER_MS)}::timestamptz END
    FROM recipient JOIN "User" u ON u.id = recipient.id AND u."deletedAt" IS NULL
    LEFT JOIN "AlertSettings" prefs ON prefs."userId" = u.id`
}

/** `awaited` is true of an alert that will be pushed or mailed unless an open app receives it. */
export function alertsToDeliver(
  db: Tx,
  now: Date,
  batchId: string,
): Promise<(AlertRow & { replacesUnread: boolean; wanted: boolean; awaited: boolean })[]> {
  return db.$queryRaw`
    SELECT ${ALERT_COLUMNS}, n.read OR NOT ${stillMatters(now)} AS read, n."replacesUnread",
      ${IS_WANTED} AS wanted,
      n."emailDueAt" IS NOT NULL OR n."pushDueAt" IS NOT NULL AS awaited
    FROM ${VISIBLE_ALERTS} ${WITH_RECIPIENT}
    WHERE n."batchId" = ${batchId}::uuid`
}

export function deleteOldAlerts(db: Tx, before: Date, limit: number): Promise<number> {
  return db.$executeRaw`
    DELETE FROM "Notification" WHERE id IN (
      SELECT id FROM "Notification" WHERE "createdAt" < ${before}
      LIMIT ${limit} FOR UPDATE SKIP LOCKED)`
}

export function markDealtWithRead(db: Tx, now: Date, limit: number): Promise<number> {
  return db.$executeRaw`
    UPDATE "Notification" SET read = true, "emailDueAt" = NULL WHERE id IN (
      SELECT id FROM "Notification" n WHERE NOT read AND NOT ${stillMatters(now)}
      LIMIT ${limit} FOR UPDATE SKIP LOCKED)`
}

/** Takes a person's name, as whole words, out of the alerts that their actions caused. */
export async function removeActorName(tx: Tx, userId: string): Promise<void> {
  const escapedName = Prisma.raw(String.raw`regexp_replace("actorName", '\W', '\\\&', 'g')`)
  await tx.$executeRaw`
    UPDATE "Notification" SET "actorName" = NULL,
      text = regexp_replace(text, '(?<![[:alnum:]])' || ${escapedName} || '(?![[:alnum:]])', 'A manager', 'g')
    WHERE "actorId" = ${userId}::uuid AND "actorName" <> ''`
}
