import { alertTypesWhere, type MailClass } from "@core/rules/alertKinds"
import { DAY_MS } from "@core/rules/time"

import { Prisma, type Tx } from "../../database/client"
import {
  IS_WANTED,
  stillMatters,
  typeList,
  VISIBLE_ALERTS,
  WITH_RECIPIENT,
} from "./alertConditions.queries"
import { ALERT_COLUMNS, type AlertRow } from "./alerts.queries"
import { FURTHER_OFFERS, MAIL_TIMINGS } from "./alertTimings"

const GIVE_UP_AFTER_MS = 3 * DAY_MS

const PRIORITY = Prisma.sql`CASE ${Prisma.join(
  Object.entries(MAIL_TIMINGS).map(([name, { priority }]) => {
    const types = typeList(alertTypesWhere(({ mail }) => mail === (name as MailClass)))
    return Prisma.sql`WHEN type IN ${types} THEN ${Prisma.raw(String(priority))}`
  }),
  " ",
)} END`

/**
 * The people to mail next. Within a priority, organisations take turns, so that one's big offer
 * does not hold up the rest. People who have waited equally long are drawn by lot.
 */
export async function nextRecipients(db: Tx, now: Date, limit: number): Promise<string[]> {
  const ago = (ms: number): Date => new Date(now.getTime() - ms)
  const people = await db.$queryRaw<{ userId: string }[]>`
    WITH due AS (
      SELECT "userId", min(${PRIORITY}) AS priority, min("emailDueAt") AS since,
        min("orgId"::text) AS "orgId", bool_and(type = 'offer') AS "onlyOffers", max("createdAt") AS latest
      FROM "Notification" WHERE "emailDueAt" <= ${now} GROUP BY "userId")
    SELECT "userId" FROM due LEFT JOIN "AlertMailbox" box USING ("userId")
    WHERE (box."heldUntil" > ${now}) IS NOT TRUE
      AND (NOT "onlyOffers" OR box."offersEmailedAt" IS NULL
        OR box."offersEmailedAt" <= ${ago(FURTHER_OFFERS.atMostMs)}
        OR box."offersEmailedAt" <= ${ago(FURTHER_OFFERS.gapMs)} AND latest <= ${ago(FURTHER_OFFERS.pauseMs)})
    ORDER BY priority, row_number() OVER (PARTITION BY priority, "orgId" ORDER BY since, random()), random()
    LIMIT ${limit}`
  return people.map(({ userId }) => userId)
}

/** Keeps other nodes from mailing this person. Undefined if one already is. */
export async function holdMailbox(
  db: Tx,
  now: Date,
  userId: string,
  until: Date,
): Promise<{ failures: number } | undefined> {
  const [held] = await db.$queryRaw<{ failures: number }[]>`
    INSERT INTO "AlertMailbox" AS box ("userId", "heldUntil") VALUES (${userId}::uuid, ${until})
    ON CONFLICT ("userId") DO UPDATE SET "heldUntil" = ${until}
    WHERE (box."heldUntil" > ${now}) IS NOT TRUE
    RETURNING failures`
  return held
}

export interface WaitingAlert extends Omit<AlertRow, "read"> {
  seq: bigint
  emailDueAt: Date
  actorName: string | null
  /** The rate of the recipient's own booking on the shift, if they have one. */
  bookedRate: number | null
  address: string
}

/** Everything that waits to be mailed to a person, oldest first, after dropping what need not be. */
export async function waitingAlerts(db: Tx, now: Date, userId: string): Promise<WaitingAlert[]> {
  return db.$queryRaw`
    WITH wanted AS (
      SELECT ${ALERT_COLUMNS}, n.seq, n."emailDueAt", n."actorName", u.email AS address,
        (SELECT "payRate" FROM "Booking"
          WHERE "shiftId" = n."shiftId" AND "userId" = n."userId" AND "cancelledAt" IS NULL) AS "bookedRate"
      FROM ${VISIBLE_ALERTS} ${WITH_RECIPIENT}
      WHERE n."userId" = ${userId}::uuid AND n."emailDueAt" IS NOT NULL AND NOT n.read
        AND n."createdAt" > ${new Date(now.getTime() - GIVE_UP_AFTER_MS)}
        AND ${IS_WANTED} AND prefs.email IS NOT FALSE AND ${stillMatters(now)}
        AND NOT (n.type = 'message' AND EXISTS (
          SELECT FROM "ConversationMember" WHERE "conversationId" = n."refId" AND "userId" = u.id AND muted))
    ), dropped AS (
      UPDATE "Notification" SET "emailDueAt" = NULL
      WHERE "userId" = ${userId}::uuid AND "emailDueAt" IS NOT NULL AND id NOT IN (SELECT id FROM wanted))
    SELECT * FROM wanted ORDER BY seq`
}
