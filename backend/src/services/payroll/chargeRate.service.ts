import type { Context } from "../../context"
import { announce } from "../../realtime/signals"
import { conflict } from "../../refusal"
import { transact } from "../shared/transaction"

/** A rate that is there is never replaced, so past profit cannot be rewritten. */
export function fillChargeRate(
  ctx: Context,
  orgId: string,
  id: string,
  chargeRate: number,
): Promise<{ id: string; chargeRate: number }> {
  return transact(ctx, async (tx) => {
    const { count } = await tx.shift.updateMany({
      where: { id, OR: [{ chargeRate: null }, { chargeRate }] },
      data: { chargeRate },
    })
    if (count === 0) throw conflict("charge_rate_set", "This shift already has a charge rate")
    await announce(tx, { topics: ["shifts"], managersOf: orgId })
    return { id, chargeRate }
  })
}
