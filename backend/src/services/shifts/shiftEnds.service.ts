import type { Context } from "../../context"
import { BATCH, inBatches } from "../shared/inBatches"
import { settleShift } from "./settleShift"

export function completeEndedShifts(ctx: Context): Promise<void> {
  return inBatches(ctx, async (tx, now) => {
    const ended = await tx.$queryRaw<{ id: string }[]>`
      SELECT id FROM "Shift" WHERE status IN ('offered', 'filled') AND "endsAt" <= ${now}
      ORDER BY "endsAt" LIMIT ${BATCH} FOR NO KEY UPDATE SKIP LOCKED`
    for (const { id } of ended) await settleShift(tx, now, id)
    return ended.length
  })
}
