import type { CorrectionFields } from "@core/contract/timesheets"
import { correctedParts } from "@core/rules/corrections"
import { paidMinutesOf } from "@core/rules/hours"
import { formatMoney, payFor } from "@core/rules/money"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import type { Timesheet } from "../../generated/prisma/client"
import { conflict, invalid, notFound } from "../../refusal"
import { noteLateHours } from "../payroll/lateHours"
import type { Viewer } from "../shared/actor"
import { transact } from "../shared/transaction"
import { shiftLabel } from "../shifts/shiftWording"
import { checkHours, claimOf, lockBooking } from "./claims"
import { refuseOwnHours, reportHours } from "./timesheetChanges"
import { timesheetFor, type TimesheetRow } from "./timesheets.queries"

export const MAX_CORRECTIONS = 50

type Figures = Pick<
  Timesheet,
  "start" | "end" | "breakMin" | "drivingMin" | "paidMinutes" | "payRate"
>

function figuresOf({ start, end, breakMin, drivingMin, paidMinutes, payRate }: Figures): Figures {
  return { start, end, breakMin, drivingMin, paidMinutes, payRate }
}

/** The database lets an approved timesheet change only to match a revision that is already stored. */
async function storeCorrection(
  tx: Tx,
  before: Timesheet,
  after: Figures,
  stamp: { id: string; reason: string; createdBy: string; createdAt: Date },
): Promise<void> {
  const { id: timesheetId, bookingId, correctionCount } = before
  if (correctionCount === 0) {
    const { createdBy, createdAt } = stamp
    await tx.timesheetRevision.create({
      data: { ...figuresOf(before), timesheetId, number: 0, createdBy, createdAt },
    })
  }
  const number = correctionCount + 1
  await tx.timesheetRevision.create({ data: { ...after, ...stamp, timesheetId, number } })
  await tx.timesheet.update({
    where: { id: timesheetId },
    data: { ...after, correctionCount: number },
  })
  await tx.booking.update({ where: { id: bookingId }, data: { payRate: after.payRate } })
}

/** `correctionId` is the same for every repeat of one request. */
export function correctTimesheet(
  ctx: Context,
  actor: Viewer,
  { timesheetId, correctionId }: { timesheetId: string; correctionId: string },
  { reason, ...changes }: CorrectionFields,
): Promise<TimesheetRow> {
  return transact(ctx, async (tx, now) => {
    const found = await tx.timesheet.findUnique({ where: { id: timesheetId } })
    if (!found) throw notFound()
    const locked = await lockBooking(tx, now, found.bookingId)
    const { booking, shift } = locked
    const before = booking.timesheet
    if (before?.status !== "approved") {
      throw conflict(
        "not_approved",
        "Only approved hours are corrected. Return these to have them changed.",
      )
    }
    await refuseOwnHours(tx, actor, before.userId)

    const { payRate, ...hours } = { ...before, ...changes }
    const claim = claimOf(hours)
    const after = figuresOf({ ...claim, paidMinutes: paidMinutesOf(claim), payRate })
    const parts = correctedParts(before, after, shift)
    const earlier = await tx.timesheetRevision.findMany({
      where: { timesheetId },
      orderBy: { number: "desc" },
    })
    const isRepeat =
      earlier.some(({ id }) => id === correctionId) ||
      (parts.length === 0 && earlier[0]?.reason === reason)
    if (isRepeat) return timesheetFor(tx, now, actor, timesheetId)

    await checkHours(tx, now, locked, claim)
    if (parts.length === 0) {
      throw invalid(
        "nothing_changed",
        "Nothing has changed. Correct the times, break, driving or rate.",
      )
    }
    if (before.correctionCount >= MAX_CORRECTIONS) {
      throw conflict(
        "too_many_corrections",
        `A timesheet can have at most ${MAX_CORRECTIONS} corrections`,
      )
    }
    await storeCorrection(tx, before, after, {
      id: correctionId,
      reason,
      createdBy: actor.userId,
      createdAt: now,
    })
    await noteLateHours(tx, actor.orgId, [
      { timesheetId, date: shift.date, paidRevision: before.correctionCount },
    ])

    const pay = (figures: Figures): string =>
      formatMoney(payFor(figures.paidMinutes, figures.payRate), shift.currency)
    const outcome =
      pay(before) === pay(after)
        ? `Pay stays at ${pay(after)}`
        : `Pay was ${pay(before)}, and is now ${pay(after)}`
    await reportHours(tx, now, actor, [
      {
        userId: before.userId,
        shift,
        bookingId: booking.id,
        timesheetId,
        text: `Corrected {person}'s hours: ${parts.join(", ")}`,
        reason,
        alert: {
          type: "corrected",
          text: `corrected your hours for ${shiftLabel(shift)}: ${parts.join(", ")}. ${outcome}. Reason: “${reason}”.`,
        },
      },
    ])
    return timesheetFor(tx, now, actor, timesheetId)
  })
}
