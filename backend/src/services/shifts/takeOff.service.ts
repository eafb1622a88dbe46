import type { Context } from "../../context"
import { conflict } from "../../refusal"
import { offerOn } from "../offers/offers.queries"
import { transact } from "../shared/transaction"
import { because, cancelBookings } from "./cancelBookings"
import { settleShift } from "./settleShift"
import { tellNotSelected } from "./shiftAlerts"
import { lockShift, type ShiftRow } from "./shifts.queries"
import { shiftLabel } from "./shiftWording"

export function takeOffShift(
  ctx: Context,
  shiftId: string,
  { userId, reason }: { userId: string; reason?: string | undefined },
): Promise<ShiftRow> {
  return transact(ctx, async (tx, now) => {
    const shift = await lockShift(tx, now, shiftId)
    const { id, bookingId, status } = await offerOn(tx, shiftId, userId)
    if (bookingId && (await tx.booking.count({ where: { id: bookingId, hoursIn: true } }))) {
      throw conflict(
        "hours_submitted",
        "They have submitted hours for this shift, so they cannot be taken off it",
      )
    }
    if (bookingId) {
      const text = `You have been taken off ${shiftLabel(shift)}.${because(reason)}`
      await cancelBookings(tx, now, shift, { userId, closedBy: "takenOff", text })
    } else if (status === "pending" || status === "available") {
      await tx.offer.update({ where: { id }, data: { status: "withdrawn", closedBy: "takenOff" } })
      if (status === "available") await tellNotSelected(tx, now, shift, [userId])
    }
    return settleShift(tx, now, shiftId)
  })
}
