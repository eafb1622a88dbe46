import { formatMinutes } from "@core/rules/time"

import type { Context } from "../../context"
import { conflict, forbidden, type Refusal } from "../../refusal"
import { raiseAlerts } from "../alerts/alerts.service"
import { isSoleManager } from "../members/managers.queries"
import type { Viewer } from "../shared/actor"
import { transact } from "../shared/transaction"
import { shiftLabel } from "../shifts/shiftWording"
import { announceTimesheet, lockTimesheet, reopenHours, timesheetLocked } from "./timesheetChanges"
import { type BareTimesheetRow, timesheetFor, type TimesheetRow } from "./timesheets.queries"

export interface Review {
  status: "approved" | "returned"
  /** The version that the manager saw. */
  version: number
  returnReason: string | null
}

function movedOn({ status }: BareTimesheetRow): Refusal {
  if (status === "approved") return timesheetLocked()
  const messages = {
    draft: "These hours were recalled. They will be back in the queue once submitted again.",
    returned: "These hours have already been returned",
    submitted: "These hours changed after you opened them. Check the new ones first.",
  }
  return conflict("sheet_changed", messages[status])
}

export function reviewTimesheet(
  ctx: Context,
  actor: Viewer,
  id: string,
  { status, version, returnReason }: Review,
): Promise<TimesheetRow> {
  return transact(ctx, async (tx, now) => {
    const { shift, timesheet } = await lockTimesheet(tx, now, id)
    if (timesheet.userId === actor.userId && !(await isSoleManager(tx, actor))) {
      throw forbidden("own_hours", "Another manager must review your own hours")
    }
    if (timesheet.version !== version) throw movedOn(timesheet)
    const isRepeat = timesheet.status === status && timesheet.returnReason === returnReason
    if (isRepeat) return timesheetFor(tx, now, actor, id)
    if (!timesheet.awaitsReview) throw movedOn(timesheet)

    await tx.timesheet.update({
      where: { id },
      data: { status, returnReason, reviewedBy: actor.userId, reviewedAt: now },
    })
    if (status === "returned") await reopenHours(tx, now, shift, timesheet.bookingId)
    else if (timesheet.status === "returned") {
      await tx.booking.update({ where: { id: timesheet.bookingId }, data: { hoursIn: true } })
    }
    await raiseAlerts(tx, now, {
      orgId: timesheet.orgId,
      to: timesheet.userId === actor.userId ? [] : [timesheet.userId],
      type: status === "approved" ? "approve" : "return",
      refId: id,
      text:
        status === "approved"
          ? `${formatMinutes(timesheet.paidMinutes)} approved for ${shiftLabel(shift)}`
          : `Your hours for ${shiftLabel(shift)} were returned: ${returnReason}`,
      shiftId: shift.id,
      bookingId: timesheet.bookingId,
    })
    await announceTimesheet(tx, timesheet)
    return timesheetFor(tx, now, actor, id)
  })
}
