import { randomUUID } from "node:crypto"

import type { Tx } from "../database/client"
import { type Signal, SIGNAL_CHANNEL } from "./signals"

// These rows are aged by the database's own clock: they hold no business time.

/**
 * Records which transactions have committed, and sends that cursor through the channel. Notices
 * arrive in the order of their commits, so a node that hears it has heard of all of those.
 */
export async function publishCursor(db: Tx): Promise<void> {
  const cursor = randomUUID()
  const signal: Signal = { kind: "cursor", cursor }
  await db.$executeRaw`
    WITH made AS (
      INSERT INTO "SyncCursor" (id, snapshot, "loggedAt")
      VALUES (${cursor}, pg_current_snapshot()::text, now()) RETURNING id)
    SELECT pg_notify(${SIGNAL_CHANNEL}, ${JSON.stringify(signal)}) FROM made`
}

/** The signals committed since the cursor, or undefined if it is unknown or they are too many. */
export async function selectSignalsSince(
  db: Tx,
  cursor: string,
  limit: number,
): Promise<Signal[] | undefined> {
  const [found] = await db.$queryRaw<{ signals: string[] }[]>`
    SELECT ARRAY(
      SELECT signal FROM "SignalLog"
      WHERE "transactionId" >= pg_snapshot_xmin(snapshot::pg_snapshot)::text::bigint
        AND NOT pg_visible_in_snapshot("transactionId"::text::xid8, snapshot::pg_snapshot)
      LIMIT ${limit + 1}) AS signals
    FROM "SyncCursor" WHERE id = ${cursor}`
  if (!found || found.signals.length > limit) return undefined
  return found.signals.map((text) => JSON.parse(text) as Signal)
}

/** Cursors go first, so none outlives its signals. Rows dated ahead were written during a leap. */
export async function sweepSignalLog(db: Tx): Promise<void> {
  await db.$executeRaw`
    DELETE FROM "SyncCursor"
    WHERE "loggedAt" NOT BETWEEN now() - interval '1 hour' AND now() + interval '1 minute'
      OR EXISTS (SELECT FROM "SignalLog" WHERE "loggedAt" > now() + interval '2 hours')`
  await db.$executeRaw`
    DELETE FROM "SignalLog"
    WHERE "loggedAt" NOT BETWEEN now() - interval '2 hours' AND now() + interval '2 hours'`
}
