import { type Tx } from "../../database/client"
import type { Booking } from "../../generated/prisma/client"
import { announce } from "../../realtime/signals"
import type { Actor } from "../shared/actor"
import { lockShift, type ShiftRow } from "../shifts/shifts.queries"

/** Reads a booking under its shift's lock, so that a move comes wholly before or wholly after. */
export async function lockBooking(
  tx: Tx,
  now: Date,
  id: string,
): Promise<{ shift: ShiftRow; booking: Booking }> {
  const { shiftId } = await tx.booking.findUniqueOrThrow({
    where: { id },
    select: { shiftId: true },
  })
  const shift = await lockShift(tx, now, shiftId)
  return { shift, booking: await tx.booking.findUniqueOrThrow({ where: { id } }) }
}

/** For a change that only the booking's owner and the managers can see. */
export function announceBooking(tx: Tx, { orgId, userId }: Actor): Promise<void> {
  return announce(tx, { topics: ["bookings", "offers"], managersOf: orgId, userIds: [userId] })
}
