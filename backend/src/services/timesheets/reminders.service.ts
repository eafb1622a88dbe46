import { remindersDue } from "@core/rules/timesheets"

import type { Context } from "../../context"
import { raiseAlerts } from "../alerts/alerts.service"
import { inBatches } from "../shared/inBatches"
import { withShifts } from "../shifts/shifts.queries"
import { shiftLabel } from "../shifts/shiftWording"
import { lockDueReminders } from "./reminders.queries"

/** When both reminders are overdue, as after a long outage, one message stands for the two. */
export function sendReminders(ctx: Context): Promise<void> {
  return inBatches(ctx, async (tx, now) => {
    const due = await lockDueReminders(tx, now)
    if (due.length === 0) return 0
    for (const { id, userId, shift, endsAt, expectsHours } of await withShifts(tx, now, due)) {
      const remindersSent = remindersDue({ ...shift, endsAt }, now)
      // An edit that is moving the shift waits for this row, so it is read as it was when claimed.
      await tx.booking.update({ where: { id }, data: { remindersSent } })
      if (!expectsHours) continue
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
