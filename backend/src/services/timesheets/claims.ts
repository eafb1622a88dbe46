import { isDeepStrictEqual } from "node:util"

import type { TimesheetFields } from "@core/contract/timesheets"
import { hoursProblem, paidMinutesOf } from "@core/rules/hours"
import { formatSpan } from "@core/rules/localTimes"
import { hasEnded } from "@core/rules/shifts"
import { formatMinutes, MAX_SHIFT_MS, MINUTE_MS } from "@core/rules/time"
import { mayHaveWorked } from "@core/rules/timesheets"

import type { Tx } from "../../database/client"
import type { Booking, Timesheet } from "../../generated/prisma/client"
import { conflict, invalid } from "../../refusal"
import { type HeldMember, holdMembers } from "../members/memberLocks.queries"
import { only } from "../shared/only"
import { lockShift, type ShiftRow } from "../shifts/shifts.queries"
import { timesheetLocked } from "./timesheetChanges"

// The checks on hours, whether the worker submits them or a manager enters or corrects them.

export type Claim = Pick<Timesheet, "start" | "end" | "breakMin" | "drivingMin" | "note">

export interface LockedBooking {
  booking: Booking & { timesheet: Timesheet | null }
  shift: ShiftRow
  worker: HeldMember
}

/** Holding the worker as well keeps two of their timesheets from being checked for overlap at once. */
export async function lockBooking(tx: Tx, now: Date, id: string): Promise<LockedBooking> {
  const { orgId, userId, shiftId } = await tx.booking.findUniqueOrThrow({ where: { id } })
  const worker = only(await holdMembers(tx, orgId, [userId]))
  const shift = await lockShift(tx, now, shiftId)
  const booking = await tx.booking.findUniqueOrThrow({
    where: { id },
    include: { timesheet: true },
  })
  return { booking, shift, worker }
}

function toTheMinute(instant: Date): Date {
  return new Date(Math.floor(instant.getTime() / MINUTE_MS) * MINUTE_MS)
}

export function claimOf({ start, end, breakMin, drivingMin, note }: TimesheetFields): Claim {
  return {
    start: toTheMinute(start),
    end: toTheMinute(end),
    breakMin,
    drivingMin: drivingMin ?? null,
    note: note ?? "",
  }
}

/** "7 h 30 min (09:00–17:00, 30 min break)". */
export function claimInWords(claim: Claim, { timezone }: ShiftRow): string {
  const times = formatSpan({ startsAt: claim.start, endsAt: claim.end }, timezone)
  const rest = claim.breakMin ? `${claim.breakMin} min break` : "no break"
  return `${formatMinutes(paidMinutesOf(claim))} (${times}, ${rest})`
}

export function isSameClaim(timesheet: Timesheet, claim: Claim): boolean {
  return isDeepStrictEqual(claimOf(timesheet), claim)
}

/** Refuses unless the booking has ended and is still without hours. */
export function checkClaimIsOpen(
  { booking, shift }: LockedBooking,
  now: Date,
  bySelf: boolean,
): void {
  if (booking.timesheet?.status === "approved") throw timesheetLocked()
  if (booking.timesheet?.status === "submitted") {
    throw conflict(
      "already_submitted",
      bySelf
        ? "Other hours are already submitted for this shift. Recall them to make a change."
        : "They have submitted hours for this shift. Approve or return those.",
    )
  }
  if (booking.didNotWorkAt) {
    throw conflict(
      "did_not_work",
      `This shift is marked as not worked. ${bySelf ? "Ask a manager to undo that." : "Undo that first."}`,
    )
  }
  if (!mayHaveWorked(booking)) {
    throw conflict("booking_cancelled", "This booking was cancelled, so it has no hours to submit")
  }
  if (!hasEnded(shift, now))
    throw conflict("not_ended", "Hours can be submitted once the shift has ended")
}

/** Refuses hours that break a limit, or that would pay someone twice for the same minutes. */
export async function checkHours(
  tx: Tx,
  now: Date,
  { booking, shift }: LockedBooking,
  claim: Claim,
): Promise<void> {
  const problem = hoursProblem(claim, shift, now)
  if (problem) throw invalid("bad_hours", problem.message, problem.field)

  const { start, end } = claim
  const other = await tx.timesheet.findFirst({
    where: {
      userId: booking.userId,
      orgId: booking.orgId,
      bookingId: { not: booking.id },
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
  throw conflict("hours_overlap", `These hours overlap the ${times} already submitted for ${title}`)
}
