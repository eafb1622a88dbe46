import { Prisma, type Tx } from "../../database/client"
import { sessionIsLive } from "../signIn/session.queries"
import { IS_WANTED, stillMatters, VISIBLE_ALERTS, WITH_RECIPIENT } from "./alertConditions.queries"
import { ALERT_COLUMNS, type AlertRow } from "./alerts.queries"

/** Writes nothing if the session has just ended, or the same request is being repeated. */
export async function saveSubscription(
  tx: Tx,
  sessionId: string,
  endpoint: string,
  p256dh: string,
  auth: string,
): Promise<void> {
  await tx.$executeRaw`
    INSERT INTO "PushSubscription" ("sessionId", "userId", endpoint, p256dh, auth)
    SELECT id, "userId", ${endpoint}, ${p256dh}, ${auth} FROM "Session"
    WHERE id = ${sessionId}::uuid FOR KEY SHARE
    ON CONFLICT DO NOTHING`
}

/** One alert for one device. */
export interface DuePush extends Omit<AlertRow, "read"> {
  seq: bigint
  shiftVersion: number | null
  shiftEndsAt: Date | null
  endpoint: string
  p256dh: string
  auth: string
}

/** Takes the alerts of these writes, or else all that are overdue, so that only one node pushes each. */
export function claimPushes(
  db: Tx,
  now: Date,
  which: { batchIds: string[]; exceptUserIds: string[] } | { dueBy: Date },
): Promise<DuePush[]> {
  const chosen =
    "batchIds" in which
      ? Prisma.sql`"batchId" = ANY (${which.batchIds}::uuid[])
          AND "userId" NOT IN (SELECT unnest(${which.exceptUserIds}::uuid[]))`
      : Prisma.sql`"pushDueAt" <= ${which.dueBy}`
  return db.$queryRaw`
    WITH claimed AS (
      UPDATE "Notification" SET "pushDueAt" = NULL WHERE id IN (
        SELECT id FROM "Notification" WHERE "pushDueAt" IS NOT NULL AND ${chosen} FOR UPDATE SKIP LOCKED)
      RETURNING id)
    SELECT ${ALERT_COLUMNS}, n.seq, device.endpoint, device.p256dh, device.auth,
      about.version AS "shiftVersion", about."endsAt" AS "shiftEndsAt"
    FROM ${VISIBLE_ALERTS} ${WITH_RECIPIENT}
    JOIN claimed ON claimed.id = n.id
    JOIN "PushSubscription" device ON device."userId" = n."userId"
    JOIN "Session" s ON s.id = device."sessionId" AND ${sessionIsLive(now)}
    LEFT JOIN "Shift" about ON about.id = n."shiftId"
    WHERE NOT n.read AND ${IS_WANTED} AND ${stillMatters(now)}
    ORDER BY n."createdAt", random()`
}
