import { REMINDERS_AFTER_MS, remindersDue } from "@core/rules/timesheets"

import type { Context } from "../../context"
import { raiseAlerts } from "../alerts/alerts.service"
import { BATCH, inBatches } from "../shared/inBatches"
import { withShifts } from "../shifts/shifts.queries"
import { shiftLabel } from "../shifts/shiftWording"

interface Unsubmitted {
  id: string
  shiftId: string
  userId: string
}

/** When both reminders are overdue, as after a long outage, one message stands for the two. */
export function sendReminders(ctx: Context): Promise<void> {
  return inBatches(ctx, async (tx, now) => {
    const [first, second] = REMINDERS_AFTER_MS.map((wait) => new Date(now.getTime() - wait))
    const due = await tx.$queryRaw<Unsubmitted[]>`
      SELECT id, "shiftId", "userId" FROM "Booking"
      WHERE "cancelledAt" IS NULL AND NOT "hoursIn" AND "remindersSent" < 2
        AND "endsAt" <= ${first} AND ("remindersSent" = 0 OR "endsAt" <= ${second})
      ORDER BY "endsAt" LIMIT ${BATCH} FOR NO KEY UPDATE SKIP LOCKED`
    if (due.length === 0) return 0
    for (const { id, userId, shift } of await withShifts(tx, now, due)) {
      const remindersSent = remindersDue(shift, now)
      // An edit that is moving the shift waits for this row, so it is read as it was when claimed.
      await tx.booking.update({ where: { id }, data: { remindersSent } })
      await raiseAlerts(tx, now, {
        orgId: shift.orgId,
        to: [userId],
        type: "reminder",
        refId: id,
        text: `${remindersSent > 1 ? "Your hours are still missing" : "Submit your hours"} for ${shiftLabel(shift)}`,
        shiftId: shift.id,
        bookingId: id,
      })
    }
    return due.length
  })
}
