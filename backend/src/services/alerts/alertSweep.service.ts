import { DAY_MS } from "@core/rules/time"

import type { Context } from "../../context"

const ALERT_LIFE_MS = 90 * DAY_MS
const SWEEP_BATCH = 5_000

/** In batches, so that a backlog never holds the embedded database for long. */
export async function sweepAlerts({ db, clock }: Context): Promise<void> {
  const cutOff = new Date(clock.now().getTime() - ALERT_LIFE_MS)
  let swept: number
  do {
    swept = await db.$executeRaw`
      DELETE FROM "Notification" WHERE id IN (
        SELECT id FROM "Notification" WHERE "createdAt" < ${cutOff}
        LIMIT ${SWEEP_BATCH} FOR UPDATE SKIP LOCKED)`
  } while (swept === SWEEP_BATCH)
}
