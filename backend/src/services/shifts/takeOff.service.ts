import type { Context } from "../../context"
import { conflict } from "../../refusal"
import { offerOn } from "../offers/offers.queries"
import type { Actor } from "../shared/actor"
import { transact } from "../shared/transaction"
import { cancelBookings } from "./cancelBookings"
import { nameOf } from "./displayNames"
import { settleShift } from "./settleShift"
import { tellNotSelected } from "./shiftAlerts"
import { recordOnShift } from "./shiftHistory"
import { lockShift, type ShiftRow } from "./shifts.queries"
import { doneBy, shiftLabel } from "./shiftWording"

export function takeOffShift(
  ctx: Context,
  actor: Actor,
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
    const actorId = actor.userId
    const record = (text: string): Promise<void> =>
      recordOnShift(tx, now, shift, { actorId, aboutUserId: userId, text, reason })
    if (bookingId) {
      const text = doneBy(
        `You have been taken off ${shiftLabel(shift)}`,
        await nameOf(tx, actor),
        reason,
      )
      await cancelBookings(tx, now, shift, { userId, closedBy: "takenOff", text, actorId })
      await record("Took {person} off the shift")
    } else if (status === "pending" || status === "available") {
      await tx.offer.update({ where: { id }, data: { status: "withdrawn", closedBy: "takenOff" } })
      if (status === "available") await tellNotSelected(tx, now, shift, [userId])
      await record("Withdrew the offer to {person}")
    }
    return settleShift(tx, now, shiftId, { userIds: [userId], placeFreed: bookingId !== null })
  })
}
