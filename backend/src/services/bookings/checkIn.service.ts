import type { Context } from "../../context"
import { announce } from "../../realtime/signals"
import type { Actor } from "../shared/actor"
import { transact } from "../shared/transaction"
import type { BookingRow } from "./bookings.queries"
import { readBooking } from "./bookings.service"

/**
 * Refuses nothing. A phone that was offline cannot know that the shift has since been moved or
 * cancelled, nor that its clock is wrong, and a check-in changes no pay.
 */
export async function checkIn(
  ctx: Context,
  { orgId, userId }: Actor,
  id: string,
  at: Date,
): Promise<BookingRow> {
  await transact(ctx, async (tx) => {
    const { count } = await tx.booking.updateMany({
      where: { id, OR: [{ checkInAt: null }, { checkInAt: { gt: at } }] },
      data: { checkInAt: at },
    })
    if (count > 0)
      await announce(tx, { topics: ["bookings", "offers"], managersOf: orgId, userIds: [userId] })
  })
  return readBooking(ctx, userId, id)
}
