import type { Context } from "../../context"
import { BATCH, inBatches } from "../shared/inBatches"
import { settleShift } from "./settleShift"
import { claimEndedShifts } from "./shiftLocks.queries"

export function completeEndedShifts(ctx: Context): Promise<void> {
  return inBatches(ctx, async (tx, now) => {
    const ended = await claimEndedShifts(tx, now, BATCH)
    for (const id of ended) await settleShift(tx, now, id)
    return ended.length
  })
}
