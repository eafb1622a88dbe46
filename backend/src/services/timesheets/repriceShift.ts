import { formatRate } from "@core/rules/money"
import { mayHaveWorked } from "@core/rules/timesheets"

import type { Tx } from "../../database/client"
import { readShift } from "../shifts/shifts.queries"
import { shiftLabel } from "../shifts/shiftWording"
import { reportHours } from "./timesheetChanges"

interface Repricing {
  shiftId: string
  payRate: number
  actorId: string
  reason?: string | undefined
}

/**
 * Gives a shift's new rate to everyone on it whose hours are not approved, and tells them.
 * Approved hours need a correction. Call it while holding the shift's lock.
 */
export async function repriceShift(
  tx: Tx,
  now: Date,
  { shiftId, payRate, actorId, reason }: Repricing,
): Promise<void> {
  const all = await tx.booking.findMany({
    where: { shiftId, payRate: { not: payRate } },
    include: { timesheet: true },
  })
  const bookings = all.filter(({ timesheet }) => timesheet?.status !== "approved")
  if (bookings.length === 0) return
  const ids = bookings.map(({ id }) => id)
  await tx.booking.updateMany({
    where: { id: { in: ids }, payRate: { gt: payRate }, cancelledAt: null },
    data: { unseenSince: now },
  })
  await tx.booking.updateMany({ where: { id: { in: ids } }, data: { payRate } })
  await tx.timesheet.updateMany({ where: { bookingId: { in: ids } }, data: { payRate } })
  // The new version stops a manager from approving at a rate that they have not seen.
  await tx.timesheet.updateMany({
    where: { bookingId: { in: ids }, status: "submitted" },
    data: { version: { increment: 1 } },
  })

  const shift = await readShift(tx, now, shiftId)
  const because = reason ? ` Reason: “${reason}”.` : ""
  await reportHours(
    tx,
    now,
    { orgId: shift.orgId, userId: actorId },
    bookings.filter(mayHaveWorked).map((booking) => {
      const change = `from ${formatRate(booking.payRate, shift.currency)} to ${formatRate(payRate, shift.currency)}`
      return {
        userId: booking.userId,
        shift,
        bookingId: booking.id,
        timesheetId: booking.timesheet?.id,
        text: `Changed {person}'s rate ${change}`,
        reason,
        alert: {
          type: "repriced",
          text: `changed your rate for ${shiftLabel(shift)} ${change}.${because}`,
        },
      }
    }),
  )
}
