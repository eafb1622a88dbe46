import type { Tx } from "../../database/client"
import { book } from "./booking.queries"
import { noteManagerBooking, confirmOffer } from "./managerBooking"
import { settleShift } from "./settleShift"
import { recordOnShift } from "./shiftHistory"
import { lockOfferedShifts } from "./shiftLocks.queries"
import { readShifts } from "./shifts.queries"

interface Transfer {
  orgId: string
  fromUserId: string
  toUserId: string
  /** The manager who invited the new account. */
  actorId: string
}

/**
 * Gives one member's future bookings to the account that takes their place. A booking that would
 * clash with the new account's own stays behind, and deactivating the old member then frees it.
 */
export async function transferBookings(tx: Tx, now: Date, transfer: Transfer): Promise<void> {
  const { orgId, fromUserId, toUserId, actorId } = transfer
  const shiftId = { in: await lockOfferedShifts(tx, { orgId, userId: fromUserId }) }
  const coming = await tx.booking.findMany({
    where: {
      shiftId,
      userId: fromUserId,
      cancelledAt: null,
      hoursIn: false,
      startsAt: { gt: now },
    },
  })
  for (const shift of await readShifts(
    tx,
    now,
    coming.map((old) => old.shiftId),
  )) {
    const [booking] = await book(tx, now, shift, [toUserId])
    if (!booking) continue
    const old = { shiftId: shift.id, userId: fromUserId }
    await tx.booking.updateMany({
      where: { ...old, cancelledAt: null },
      data: { cancelledAt: now },
    })
    await tx.offer.updateMany({ where: old, data: { status: "withdrawn", closedBy: "ineligible" } })
    await confirmOffer(tx, now, shift, toUserId)
    await noteManagerBooking(tx, now, shift, booking, actorId)
    const text = "Moved {person}'s booking to their new account"
    await recordOnShift(tx, now, shift, { actorId, aboutUserId: fromUserId, text })
    await settleShift(tx, now, shift.id)
  }
}
