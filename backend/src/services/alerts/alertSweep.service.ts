import { DAY_MS } from "@core/rules/time"

import type { Context } from "../../context"
import { deleteOldAlerts } from "./alerts.queries"

const ALERT_LIFE_MS = 90 * DAY_MS
const SWEEP_BATCH = 5_000

/** In batches, so that a backlog never holds the embedded database for long. */
export async function sweepAlerts({ db, clock }: Context): Promise<void> {
  const cutOff = new Date(clock.now().getTime() - ALERT_LIFE_MS)
  let swept: number
  do {
    swept = await deleteOldAlerts(db, cutOff, SWEEP_BATCH)
  } while (swept === SWEEP_BATCH)
}
