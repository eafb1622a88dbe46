import type { AlertType } from "@core/rules/alertKinds"
import { DAY_MS } from "@core/rules/time"

import type { Context } from "../../context"
import { Prisma } from "../../database/client"

/** Leaves most of the mail server's connections free for sign-in codes. */
const AT_ONCE = 4
const GIVE_UP_AFTER_MS = 3 * DAY_MS
/** Doubles with each try. It outlasts a send, so it also keeps other nodes off a claimed alert. */
const FIRST_RETRY_SECONDS = 30
const MAX_DOUBLINGS = 5

export interface Claimed {
  id: string
  type: AlertType
  text: string
  orgName: string
  title: string | null
  /** Null when the alert should no longer be mailed. */
  to: string | null
}

/** Whether the alert `n` would still be true and useful if it arrived now. */
function stillMatters(now: Date): Prisma.Sql {
  const booking = Prisma.sql`SELECT FROM "Booking" WHERE id = n."bookingId" AND "cancelledAt" IS NULL`
  return Prisma.sql`
    n."createdAt" > ${new Date(now.getTime() - GIVE_UP_AFTER_MS)}
    AND NOT EXISTS (
      SELECT FROM "Shift" WHERE id = n."shiftId" AND "endsAt" > n."createdAt" AND "endsAt" <= ${now}
        AND n.type IN ('offer', 'confirmed', 'notSelected', 'changed'))
    AND CASE n.type
      WHEN 'offer' THEN EXISTS (
        SELECT FROM "Offer" WHERE "shiftId" = n."shiftId" AND "userId" = n."userId" AND status = 'pending')
      WHEN 'confirmed' THEN EXISTS (${booking})
      WHEN 'changed' THEN n."bookingId" IS NULL OR EXISTS (${booking})
      WHEN 'reminder' THEN EXISTS (${booking} AND NOT "hoursIn")
      WHEN 'return' THEN EXISTS (SELECT FROM "Timesheet" WHERE id = n."refId" AND status = 'returned')
      -- Being told that there is no shift must not reach someone who has since been booked on it.
      ELSE NOT EXISTS (
        SELECT FROM "Booking" WHERE "shiftId" = n."shiftId" AND "userId" = n."userId"
          AND "cancelledAt" IS NULL AND id IS DISTINCT FROM n."bookingId") END`
}

/** Books each alert's next try before this one is made, so that a crash delays mail but loses none. */
export function claim({ db, clock }: Context): Promise<Claimed[]> {
  const now = clock.now()
  return db.$queryRaw`
    WITH due AS MATERIALIZED (
      SELECT id FROM "Notification" WHERE "emailDueAt" <= ${now}
      ORDER BY "emailDueAt" LIMIT ${AT_ONCE} FOR UPDATE SKIP LOCKED)
    UPDATE "Notification" n SET "emailTries" = "emailTries" + 1,
      "emailDueAt" = ${now}::timestamptz
        + interval '1 second' * (${FIRST_RETRY_SECONDS}::int << LEAST("emailTries", ${MAX_DOUBLINGS}))
    FROM due WHERE n.id = due.id
    RETURNING n.id, n.type, n.text,
      (SELECT name FROM "Organisation" WHERE id = n."orgId") AS "orgName",
      (SELECT title FROM "Shift" WHERE id = n."shiftId") AS title,
      (SELECT email FROM "User" WHERE id = n."userId" AND "notificationsOn" AND ${stillMatters(now)}) AS "to"`
}
