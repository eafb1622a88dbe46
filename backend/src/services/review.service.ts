import { formatMinutes } from "@core/rules/time"

import type { Context } from "../context"
import { conflict, forbidden, type Refusal } from "../refusal"
import type { Viewer } from "./actor"
import { raiseAlerts } from "./alerts.service"
import { isSoleManager } from "./managers"
import { transact } from "./transaction"
import { announceSheet, lockSheet, reopenHours, sheetLocked } from "./work/sheetChanges"
import { type BareSheetRow, sheetFor, type SheetRow } from "./work/sheetRows"
import { shiftLabel } from "./work/wording"

export interface Review {
  status: "approved" | "returned"
  /** The version that the manager saw. */
  version: number
  returnReason: string | null
}

function movedOn({ status }: BareSheetRow): Refusal {
  if (status === "approved") return sheetLocked()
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
): Promise<SheetRow> {
  return transact(ctx, async (tx, now) => {
    const { shift, sheet } = await lockSheet(tx, now, id)
    if (sheet.userId === actor.userId && !(await isSoleManager(tx, actor))) {
      throw forbidden("own_hours", "Another manager must review your own hours")
    }
    if (sheet.version !== version) throw movedOn(sheet)
    const isRepeat = sheet.status === status && sheet.returnReason === returnReason
    if (isRepeat) return sheetFor(tx, now, actor, id)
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
    await announceSheet(tx, sheet)
    return sheetFor(tx, now, actor, id)
  })
}
