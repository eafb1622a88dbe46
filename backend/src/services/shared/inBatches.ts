import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { transact } from "./transaction"

/** Small, so that a backlog never holds locks or the embedded database for long. */
export const BATCH = 25

/** Each batch claims its rows with SKIP LOCKED, so nodes share the work and none repeats it. */
export async function inBatches(
  ctx: Context,
  batch: (tx: Tx, now: Date) => Promise<number>,
): Promise<void> {
  while ((await transact(ctx, batch)) === BATCH);
}
