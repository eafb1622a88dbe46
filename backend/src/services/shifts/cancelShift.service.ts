import type { Context } from "../../context"
import { closeOffers } from "../offers/offers.queries"
import { transact } from "../shared/transaction"
import { because, cancelBookings } from "./cancelBookings"
import { settleShift } from "./settleShift"
import { alertAbout } from "./shiftAlerts"
import { lockShift, type ShiftRow } from "./shifts.queries"
import { shiftLabel } from "./shiftWording"

export function cancelShift(ctx: Context, id: string, reason: string): Promise<ShiftRow> {
  return transact(ctx, async (tx, now) => {
    const shift = await lockShift(tx, now, id)
    if (shift.status === "cancelled") return shift
    await tx.shift.update({ where: { id }, data: { status: "cancelled", cancelReason: reason } })
    const text = `${shiftLabel(shift)} has been cancelled.${because(reason)}`
    await cancelBookings(tx, now, shift, { closedBy: "cancelled", text })
    const waiting = await closeOffers(tx, id, "cancelled")
    await alertAbout(tx, now, shift, { to: waiting, type: "cancelled", text })
    return settleShift(tx, now, id)
  })
}
