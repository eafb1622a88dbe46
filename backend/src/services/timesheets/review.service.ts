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
    const { shift, sheet } = await lockTimesheet(tx, now, id)
    if (sheet.userId === actor.userId && !(await isSoleManager(tx, actor))) {
      throw forbidden("own_hours", "Another manager must review your own hours")
    }
    if (sheet.version !== version) throw movedOn(sheet)
    const isRepeat = sheet.status === status && sheet.returnReason === returnReason
    if (isRepeat) return timesheetFor(tx, now, actor, id)
    if (!sheet.awaitsReview) throw movedOn(sheet)

    await tx.timesheet.update({
      where: { id },
      data: { status, returnReason, reviewedBy: actor.userId, reviewedAt: now },
    })
    if (status === "returned") await reopenHours(tx, now, shift, sheet.bookingId)
    else if (sheet.status === "returned") {
      await tx.booking.update({ where: { id: sheet.bookingId }, data: { hoursIn: true } })
    }
    await raiseAlerts(tx, now, {
      orgId: sheet.orgId,
      to: sheet.userId === actor.userId ? [] : [sheet.userId],
      type: status === "approved" ? "approve" : "return",
      refId: id,
      text:
        status === "approved"
          ? `${formatMinutes(sheet.paidMinutes)} approved for ${shiftLabel(shift)}`
          : `Your hours for ${shiftLabel(shift)} were returned: ${returnReason}`,
      shiftId: shift.id,
      bookingId: sheet.bookingId,
    })
    await announceTimesheet(tx, sheet)
    return timesheetFor(tx, now, actor, id)
  })
}
