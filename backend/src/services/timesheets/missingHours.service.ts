import type { TimesheetFields } from "@core/contract/timesheets"
import { paidMinutesOf } from "@core/rules/hours"
import { wasJustReminded } from "@core/rules/timesheets"

import type { Context } from "../../context"
import { conflict } from "../../refusal"
import { noteLateHours } from "../payroll/lateHours"
import type { Viewer } from "../shared/actor"
import { transact } from "../shared/transaction"
import { shiftLabel } from "../shifts/shiftWording"
import {
  checkClaimIsOpen,
  checkHours,
  claimInWords,
  claimOf,
  isSameClaim,
  type LockedBooking,
  lockBooking,
} from "./claims"
import { type HoursEvent, refuseOwnHours, reopenHours, reportHours } from "./timesheetChanges"
import { timesheetFor, type TimesheetRow } from "./timesheets.queries"

// What a manager can do about hours that are missing, recalled or returned.

function subjectOf({
  booking,
  shift,
}: LockedBooking): Pick<HoursEvent, "userId" | "shift" | "bookingId" | "timesheetId"> {
  return {
    userId: booking.userId,
    shift,
    bookingId: booking.id,
    timesheetId: booking.timesheet?.id,
  }
}

export function remindOfHours(ctx: Context, actor: Viewer, id: string): Promise<void> {
  return transact(ctx, async (tx, now) => {
    const locked = await lockBooking(tx, now, id)
    const { booking, shift, worker } = locked
    checkClaimIsOpen(locked, now, false)
    if (worker.deleted) {
      throw conflict(
        "account_deleted",
        "Their account has been deleted, so they cannot be reminded",
      )
    }
    if (wasJustReminded(booking, now)) return
    await tx.booking.update({ where: { id }, data: { remindedAt: now } })
    await reportHours(tx, now, actor, [
      {
        ...subjectOf(locked),
        text: "Reminded {person} to submit their hours",
        alert: { type: "reminder", text: `asks you to submit your hours for ${shiftLabel(shift)}` },
      },
    ])
  })
}

/** `submitKey` is the same for every repeat of one request. */
export function enterHours(
  ctx: Context,
  actor: Viewer,
  { bookingId, submitKey }: { bookingId: string; submitKey: string },
  fields: TimesheetFields,
): Promise<TimesheetRow> {
  const claim = claimOf(fields)
  return transact(ctx, async (tx, now) => {
    const locked = await lockBooking(tx, now, bookingId)
    const { booking, shift } = locked
    const { orgId, userId, payRate, timesheet: earlier } = booking
    await refuseOwnHours(tx, actor, userId)
    if (
      earlier?.enteredByManager &&
      (earlier.submitKey === submitKey || isSameClaim(earlier, claim))
    ) {
      return timesheetFor(tx, now, actor, earlier.id)
    }
    checkClaimIsOpen(locked, now, false)
    await checkHours(tx, now, locked, claim)

    const entered = {
      ...claim,
      paidMinutes: paidMinutesOf(claim),
      submitKey,
      status: "approved",
      enteredByManager: true,
      returnReason: null,
      submittedAt: now,
      reviewedBy: actor.userId,
      reviewedAt: now,
    } as const
    const { id } = await tx.timesheet.upsert({
      where: { bookingId },
      create: { ...entered, orgId, userId, bookingId, payRate },
      update: { ...entered, version: { increment: 1 } },
    })
    await tx.booking.update({ where: { id: bookingId }, data: { hoursIn: true } })
    await noteLateHours(tx, orgId, [{ timesheetId: id, date: shift.date, paidRevision: null }])
    const hours = claimInWords(claim, shift)
    await reportHours(tx, now, actor, [
      {
        ...subjectOf(locked),
        timesheetId: id,
        text: `Entered and approved ${hours} for {person}`,
        alert: {
          type: "hoursEntered",
          text: `entered and approved ${hours} as your hours for ${shiftLabel(shift)}`,
        },
      },
    ])
    return timesheetFor(tx, now, actor, id)
  })
}

/** A recalled or returned timesheet is kept as it is, so that undoing this loses nothing. */
export function markDidNotWork(ctx: Context, actor: Viewer, id: string): Promise<void> {
  return transact(ctx, async (tx, now) => {
    const locked = await lockBooking(tx, now, id)
    if (locked.booking.didNotWorkAt) return
    checkClaimIsOpen(locked, now, false)
    await tx.booking.update({ where: { id }, data: { didNotWorkAt: now } })
    await reportHours(tx, now, actor, [
      {
        ...subjectOf(locked),
        text: "Recorded that {person} did not work",
        alert: {
          type: "didNotWork",
          text: `recorded that you did not work ${shiftLabel(locked.shift)}, so it will not be paid. Tell them if that is wrong.`,
        },
      },
    ])
  })
}

export function undoDidNotWork(ctx: Context, actor: Viewer, id: string): Promise<void> {
  return transact(ctx, async (tx, now) => {
    const locked = await lockBooking(tx, now, id)
    if (!locked.booking.didNotWorkAt) return
    await reopenHours(tx, now, locked.shift, id)
    await reportHours(tx, now, actor, [
      {
        ...subjectOf(locked),
        text: "Reopened {person}'s hours, which had been marked as not worked",
        alert: {
          type: "reminder",
          text: `reopened your hours for ${shiftLabel(locked.shift)}. You can submit them now.`,
        },
      },
    ])
  })
}
