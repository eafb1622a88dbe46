import type { OfferClosure } from "@core/rules/offers"
import { mayHaveWorked } from "@core/rules/timesheets"

import type { Tx } from "../../database/client"
import { alertAbout } from "./shiftAlerts"
import type { ShiftRow } from "./shifts.queries"

interface Cancellation {
  /** Absent for everyone on the shift. */
  userId?: string
  closedBy: OfferClosure
  text: string
  actorId: string
}

/** Cancels live bookings whose hours are not in, of one person or of all, and tells each owner. */
export async function cancelBookings(
  tx: Tx,
  now: Date,
  shift: ShiftRow,
  { userId, closedBy, text, actorId }: Cancellation,
): Promise<void> {
  const bookings = await tx.booking.findMany({
    where: { shiftId: shift.id, userId, cancelledAt: null },
    include: { timesheet: { select: { status: true } } },
  })
  const freed = bookings.filter(({ hoursIn }) => !hoursIn)
  await tx.booking.updateMany({
    where: { id: { in: freed.map(({ id }) => id) } },
    data: { cancelledAt: now },
  })
  await tx.offer.updateMany({
    where: { shiftId: shift.id, userId: { in: freed.map((booking) => booking.userId) } },
    data: { status: "withdrawn", closedBy },
  })
  for (const booking of bookings) {
    const aboutHours = booking.hoursIn
      ? " The hours that you submitted are kept."
      : mayHaveWorked({ ...booking, cancelledAt: now })
        ? " If you worked any of it, open the shift after its end time to submit those hours."
        : ""
    await alertAbout(tx, now, shift, {
      to: [booking.userId],
      type: "cancelled",
      text: text + aboutHours,
      actorId,
      bookingId: booking.id,
    })
  }
}
