import { isDeepStrictEqual } from "node:util"

import type { TimesheetFields } from "@core/contract/timesheets"
import { hoursProblem, paidMinutesOf } from "@core/rules/hours"
import { formatSpan } from "@core/rules/localTimes"
import { hasEnded } from "@core/rules/shifts"
import { formatMinutes, MAX_SHIFT_MS, MINUTE_MS } from "@core/rules/time"
import { type BookingState, mayHaveWorked } from "@core/rules/timesheets"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import type { Timesheet } from "../../generated/prisma/client"
import { conflict, invalid, signedOut } from "../../refusal"
import { raiseAlerts } from "../alerts/alerts.service"
import { holdMembers } from "../members/memberLocks.queries"
import type { Actor, Viewer } from "../shared/actor"
import { only } from "../shared/only"
import { transact } from "../shared/transaction"
import { lockShift, shiftIdOf, type ShiftRow } from "../shifts/shifts.queries"
import { shiftLabel } from "../shifts/shiftWording"
import { announceTimesheet, lockTimesheet, reopenHours, timesheetLocked } from "./timesheetChanges"
import { timesheetFor, type TimesheetRow } from "./timesheets.queries"

type Claim = Pick<Timesheet, "start" | "end" | "breakMin" | "drivingMin" | "note">

function toTheMinute(instant: Date): Date {
  return new Date(Math.floor(instant.getTime() / MINUTE_MS) * MINUTE_MS)
}

function claimOf({ start, end, breakMin, drivingMin, note }: TimesheetFields): Claim {
  return {
    start: toTheMinute(start),
    end: toTheMinute(end),
    breakMin,
    drivingMin: drivingMin ?? null,
    note: note ?? "",
  }
}

function checkClaim(claim: Claim, booking: BookingState, shift: ShiftRow, now: Date): void {
  if (booking.timesheet?.status === "approved") throw timesheetLocked()
  if (booking.timesheet?.status === "submitted") {
    throw conflict(
      "already_submitted",
      "Other hours are already submitted for this shift. Recall them to make a change.",
    )
  }
  if (!mayHaveWorked(booking)) {
    throw conflict("booking_cancelled", "This booking was cancelled, so it has no hours to submit")
  }
  if (!hasEnded(shift, now))
    throw conflict("not_ended", "Hours can be submitted once the shift has ended")
  const problem = hoursProblem(claim, shift, now)
  if (problem) throw invalid("bad_hours", problem.message, problem.field)
}

async function checkPaidOnce(
  tx: Tx,
  { orgId, userId }: Actor,
  { start, end }: Claim,
): Promise<void> {
  const other = await tx.timesheet.findFirst({
    where: {
      userId,
      orgId,
      status: { in: ["submitted", "approved"] },
      // No timesheet is longer than this, so the index need not look further back.
      start: { gt: new Date(start.getTime() - MAX_SHIFT_MS), lt: end },
      end: { gt: start },
    },
    include: { booking: { select: { shift: { select: { title: true, timezone: true } } } } },
  })
  if (!other) return
  const { title, timezone } = other.booking.shift
  const times = formatSpan({ startsAt: other.start, endsAt: other.end }, timezone)
  throw conflict(
    "hours_overlap",
    `These hours overlap the ${times} that you submitted for ${title}`,
  )
}

/** `submitKey` is the same for every repeat of one request. */
export async function submitTimesheet(
  ctx: Context,
  actor: Viewer,
  { bookingId, submitKey }: { bookingId: string; submitKey: string },
  fields: TimesheetFields,
): Promise<TimesheetRow> {
  const { orgId, userId } = actor
  const claim = claimOf(fields)
  const shiftId = await shiftIdOf(ctx.db, "Booking", bookingId)
  return transact(ctx, async (tx, now) => {
    const { name, deleted } = only(await holdMembers(tx, orgId, [userId]))
    if (deleted) throw signedOut()
    const shift = await lockShift(tx, now, shiftId)
    const booking = await tx.booking.findUniqueOrThrow({
      where: { id: bookingId },
      include: { timesheet: true },
    })
    const earlier = booking.timesheet
    const isSame = earlier?.status === "submitted" && isDeepStrictEqual(claimOf(earlier), claim)
    if (earlier && (isSame || earlier.submitKey === submitKey)) {
      return timesheetFor(tx, now, actor, earlier.id)
    }
    checkClaim(claim, booking, shift, now)
    await checkPaidOnce(tx, actor, claim)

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
      text: `${name} submitted ${formatMinutes(paidMinutes)} for ${shiftLabel(shift)}`,
      actorId: userId,
      shiftId,
      bookingId,
    })
    await announceTimesheet(tx, actor)
    return timesheetFor(tx, now, actor, id)
  })
}

export function recallTimesheet(ctx: Context, actor: Viewer, id: string): Promise<TimesheetRow> {
  return transact(ctx, async (tx, now) => {
    const { shift, timesheet } = await lockTimesheet(tx, now, id)
    if (timesheet.status === "approved") throw timesheetLocked()
    if (timesheet.status === "returned") {
      throw conflict(
        "not_submitted",
        "A manager has returned these hours, so you can edit them now",
      )
    }
    if (timesheet.status === "submitted") {
      await tx.timesheet.update({ where: { id }, data: { status: "draft" } })
      await reopenHours(tx, now, shift, timesheet.bookingId)
      await announceTimesheet(tx, timesheet)
    }
    return timesheetFor(tx, now, actor, id)
  })
}
