import type { BulkApproval } from "@core/contract/timesheets"
import { formatMinutes } from "@core/rules/time"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { conflict, type Refusal } from "../../refusal"
import { noteLateHours } from "../payroll/lateHours"
import type { Viewer } from "../shared/actor"
import { BATCH } from "../shared/inBatches"
import { transact } from "../shared/transaction"
import { lockShift, type ShiftRow } from "../shifts/shifts.queries"
import { shiftLabel } from "../shifts/shiftWording"
import {
  lockTimesheet,
  refuseOwnHours,
  reopenHours,
  reportHours,
  timesheetLocked,
} from "./timesheetChanges"
import {
  type BareTimesheetRow,
  selectTimesheetsById,
  timesheetFor,
  type TimesheetRow,
  timesheetsFor,
} from "./timesheets.queries"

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

/** Call it while holding the lock of each timesheet's shift. */
async function approve(
  tx: Tx,
  now: Date,
  actor: Viewer,
  timesheets: (BareTimesheetRow & { shift: ShiftRow })[],
): Promise<void> {
  if (timesheets.length === 0) return
  await tx.timesheet.updateMany({
    where: { id: { in: timesheets.map(({ id }) => id) } },
    data: { status: "approved", returnReason: null, reviewedBy: actor.userId, reviewedAt: now },
  })
  await tx.booking.updateMany({
    where: { id: { in: timesheets.map(({ bookingId }) => bookingId) }, hoursIn: false },
    data: { hoursIn: true },
  })
  await noteLateHours(
    tx,
    actor.orgId,
    timesheets.map(({ id, shift }) => ({ timesheetId: id, date: shift.date, paidRevision: null })),
  )
  await reportHours(
    tx,
    now,
    actor,
    timesheets.map(({ id, userId, bookingId, shift, paidMinutes }) => ({
      userId,
      shift,
      bookingId,
      timesheetId: id,
      text: `Approved ${formatMinutes(paidMinutes)} for {person}`,
      alert: {
        type: "approve",
        text: `approved ${formatMinutes(paidMinutes)} for ${shiftLabel(shift)}`,
      },
    })),
  )
}

export function reviewTimesheet(
  ctx: Context,
  actor: Viewer,
  id: string,
  { status, version, returnReason }: Review,
): Promise<TimesheetRow> {
  return transact(ctx, async (tx, now) => {
    const { shift, timesheet } = await lockTimesheet(tx, now, id)
    const { userId, bookingId } = timesheet
    await refuseOwnHours(tx, actor, userId)
    if (timesheet.version !== version) throw movedOn(timesheet)
    const isRepeat = timesheet.status === status && timesheet.returnReason === returnReason
    if (isRepeat) return timesheetFor(tx, now, actor, id)
    if (!timesheet.awaitsReview) throw movedOn(timesheet)

    if (status === "approved") await approve(tx, now, actor, [{ ...timesheet, shift }])
    else {
      await tx.timesheet.update({
        where: { id },
        data: { status, returnReason, reviewedBy: actor.userId, reviewedAt: now },
      })
      await reopenHours(tx, now, shift, bookingId)
      await reportHours(tx, now, actor, [
        {
          userId,
          shift,
          bookingId,
          timesheetId: id,
          text: "Returned {person}'s hours",
          reason: returnReason ?? undefined,
          alert: {
            type: "return",
            text: `returned your hours for ${shiftLabel(shift)}: ${returnReason}`,
          },
        },
      ])
    }
    return timesheetFor(tx, now, actor, id)
  })
}

type Causes = BulkApproval["causes"]

function causeToSkip(
  timesheet: TimesheetRow | undefined,
  seen: number | undefined,
): Causes[string] | null {
  if (!timesheet) return "notFound"
  if (timesheet.version !== seen) return "changed"
  // A repeat after a lost reply, or another manager was quicker.
  if (timesheet.status === "approved") return null
  if (timesheet.status !== "submitted") return "changed"
  if (!timesheet.canReview) return "ownHours"
  return timesheet.flags.length > 0 ? "flagged" : null
}

async function approveBatch(
  tx: Tx,
  now: Date,
  actor: Viewer,
  ids: string[],
  versions: Map<string, number>,
): Promise<Causes> {
  const found = await tx.timesheet.findMany({
    where: { id: { in: ids }, orgId: actor.orgId },
    select: { id: true, booking: { select: { shiftId: true } } },
  })
  const shiftIds = new Set(found.map(({ booking }) => booking.shiftId).sort())
  for (const shiftId of shiftIds) await lockShift(tx, now, shiftId)
  const bare = await selectTimesheetsById(
    tx,
    found.map(({ id }) => id),
  )
  const timesheets = await timesheetsFor(tx, now, actor, bare)

  const causes: Causes = {}
  for (const id of ids) {
    const cause = causeToSkip(
      timesheets.find((one) => one.id === id),
      versions.get(id),
    )
    if (cause) causes[id] = cause
  }
  await approve(
    tx,
    now,
    actor,
    timesheets.filter(({ id, status }) => status === "submitted" && !causes[id]),
  )
  return causes
}

/** Each batch commits by itself, so that no shift stays locked for long. A repeat finishes the rest. */
export async function approveTimesheets(
  ctx: Context,
  actor: Viewer,
  seen: { id: string; version: number }[],
): Promise<BulkApproval> {
  const versions = new Map(seen.map(({ id, version }) => [id, version]))
  const ids = [...versions.keys()]
  const causes: Causes = {}
  for (let first = 0; first < ids.length; first += BATCH) {
    const batch = ids.slice(first, first + BATCH)
    Object.assign(
      causes,
      await transact(ctx, (tx, now) => approveBatch(tx, now, actor, batch, versions)),
    )
  }
  return { approved: ids.filter((id) => !causes[id]), skipped: Object.keys(causes), causes }
}
