import type { Context } from "../../context"
import { closeOffers } from "../offers/offers.queries"
import type { Actor } from "../shared/actor"
import { transact } from "../shared/transaction"
import { cancelBookings } from "./cancelBookings"
import { nameOf } from "./displayNames"
import { settleShift } from "./settleShift"
import { alertAbout } from "./shiftAlerts"
import { recordOnShift } from "./shiftHistory"
import { lockShift, type ShiftRow } from "./shifts.queries"
import { doneBy, shiftLabel } from "./shiftWording"

export function cancelShift(
  ctx: Context,
  actor: Actor,
  id: string,
  reason: string,
): Promise<ShiftRow> {
  return transact(ctx, async (tx, now) => {
    const shift = await lockShift(tx, now, id)
    if (shift.status === "cancelled") return shift
    await tx.shift.update({ where: { id }, data: { status: "cancelled", cancelReason: reason } })
    const actorId = actor.userId
    await recordOnShift(tx, now, shift, { actorId, text: "Cancelled the shift", reason })
    const text = doneBy(`${shiftLabel(shift)} has been cancelled`, await nameOf(tx, actor), reason)
    await cancelBookings(tx, now, shift, { closedBy: "cancelled", text, actorId })
    const waiting = await closeOffers(tx, id, "cancelled")
    await alertAbout(tx, now, shift, { to: waiting, type: "cancelled", text, actorId })
    return settleShift(tx, now, id)
  })
}
