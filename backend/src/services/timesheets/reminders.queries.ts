import { REMINDERS_AFTER_MS } from "@core/rules/timesheets"

import type { Tx } from "../../database/client"
import { BATCH } from "../shared/inBatches"
import { EXPECTS_HOURS, OPEN_CLAIM } from "./hoursDue.queries"

interface Unsubmitted {
  id: string
  shiftId: string
  userId: string
  endsAt: Date
  /** Not so for someone who was taken off without having come. */
  expectsHours: boolean | null
}

/** Locks a batch of bookings whose reminder is due, passing over those that another server holds. */
export function lockDueReminders(tx: Tx, now: Date): Promise<Unsubmitted[]> {
  const [first, second] = REMINDERS_AFTER_MS.map((wait) => new Date(now.getTime() - wait))
  return tx.$queryRaw`
    SELECT id, "shiftId", "userId", "endsAt", ${EXPECTS_HOURS} AS "expectsHours" FROM "Booking" b
    WHERE ${OPEN_CLAIM} AND "remindersSent" < 2
      AND "endsAt" <= ${first} AND ("remindersSent" = 0 OR "endsAt" <= ${second})
    ORDER BY "endsAt" LIMIT ${BATCH} FOR NO KEY UPDATE SKIP LOCKED`
}
