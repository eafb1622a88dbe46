import type { TimesheetFields } from "@core/contract/timesheets"
import { paidMinutesOf } from "@core/rules/hours"
import { isolate } from "@core/rules/text"
import { formatMinutes } from "@core/rules/time"

import type { Context } from "../../context"
import { conflict, signedOut } from "../../refusal"
import { raiseAlerts } from "../alerts/alerts.service"
import type { Viewer } from "../shared/actor"
import { transact } from "../shared/transaction"
import { shiftLabel } from "../shifts/shiftWording"
import {
  checkClaimIsOpen,
  checkHours,
  claimInWords,
  claimOf,
  isSameClaim,
  lockBooking,
} from "./claims"
import { lockTimesheet, reopenHours, reportHours, timesheetLocked } from "./timesheetChanges"
import { timesheetFor, type TimesheetRow } from "./timesheets.queries"

/** `submitKey` is the same for every repeat of one request. */
export function submitTimesheet(
  ctx: Context,
  actor: Viewer,
  { bookingId, submitKey }: { bookingId: string; submitKey: string },
  fields: TimesheetFields,
): Promise<TimesheetRow> {
  const { orgId, userId } = actor
  const claim = claimOf(fields)
  return transact(ctx, async (tx, now) => {
    const locked = await lockBooking(tx, now, bookingId)
    const { booking, shift, worker } = locked
    if (worker.deleted) throw signedOut()
    const earlier = booking.timesheet
    const isSame = earlier?.status === "submitted" && isSameClaim(earlier, claim)
    if (earlier && (isSame || earlier.submitKey === submitKey)) {
      return timesheetFor(tx, now, actor, earlier.id)
    }
    checkClaimIsOpen(locked, now, true)
    await checkHours(tx, now, locked, claim)

    const paidMinutes = paidMinutesOf(claim)
    const submitted = {
      ...claim,
      paidMinutes,
      submitKey,
      status: "submitted",
      submittedAt: now,
    } as const
    const { id } = await tx.timesheet.upsert({
      where: { bookingId },
      create: { ...submitted, orgId, userId, bookingId, payRate: booking.payRate },
      update: {
        ...submitted,
        version: { increment: 1 },
        resubmitted: true,
        returnReason: null,
        reviewedBy: null,
        reviewedAt: null,
      },
    })
    await tx.booking.update({ where: { id: bookingId }, data: { hoursIn: true } })
    await raiseAlerts(tx, now, {
      orgId,
      to: "managers",
      type: "submit",
      refId: id,
      text: `${isolate(worker.name)} submitted ${formatMinutes(paidMinutes)} for ${shiftLabel(shift)}`,
      actorId: userId,
      shiftId: shift.id,
      bookingId,
    })
    const text = `Submitted ${claimInWords(claim, shift)}`
    await reportHours(tx, now, actor, [{ userId, shift, bookingId, timesheetId: id, text }])
    return timesheetFor(tx, now, actor, id)
  })
}

export function recallTimesheet(ctx: Context, actor: Viewer, id: string): Promise<TimesheetRow> {
  return transact(ctx, async (tx, now) => {
    const { shift, timesheet } = await lockTimesheet(tx, now, id)
    const { status, userId, bookingId } = timesheet
    if (status === "approved") throw timesheetLocked()
    if (status === "returned") {
      throw conflict(
        "not_submitted",
        "A manager has returned these hours, so you can edit them now",
      )
    }
    if (status === "submitted") {
      await tx.timesheet.update({ where: { id }, data: { status: "draft" } })
      await reopenHours(tx, now, shift, bookingId)
      const text = "Recalled their hours"
      await reportHours(tx, now, actor, [{ userId, shift, bookingId, timesheetId: id, text }])
    }
    return timesheetFor(tx, now, actor, id)
  })
}
