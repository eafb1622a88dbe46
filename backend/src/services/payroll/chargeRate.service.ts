import type { ShiftRates } from "@core/contract/payroll"
import { formatRate } from "@core/rules/money"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { recordHistory } from "../history/history.service"
import type { Actor } from "../shared/actor"
import { transact } from "../shared/transaction"
import { lockShift } from "../shifts/shifts.queries"

export async function readChargeRate(db: Tx, id: string): Promise<ShiftRates> {
  const { jobRole, ...shift } = await db.shift.findUniqueOrThrow({
    where: { id },
    select: {
      id: true,
      chargeRate: true,
      payRate: true,
      jobRole: { select: { chargeRate: true } },
    },
  })
  return { ...shift, defaultChargeRate: jobRole.chargeRate }
}

export function setChargeRate(
  ctx: Context,
  { orgId, userId }: Actor,
  id: string,
  chargeRate: number,
): Promise<ShiftRates> {
  return transact(ctx, async (tx, now) => {
    const { currency } = await lockShift(tx, now, id)
    const before = await readChargeRate(tx, id)
    if (before.chargeRate === chargeRate) return before
    await tx.shift.update({ where: { id }, data: { chargeRate } })
    const rate = formatRate(chargeRate, currency)
    const text =
      before.chargeRate === null
        ? `Set the charge rate to ${rate}`
        : `Changed the charge rate from ${formatRate(before.chargeRate, currency)} to ${rate}`
    await recordHistory(tx, now, [{ orgId, actorId: userId, shiftId: id, text, webOnly: true }])
    await announce(tx, { topics: ["shifts"], managersOf: orgId })
    return { ...before, chargeRate }
  })
}
