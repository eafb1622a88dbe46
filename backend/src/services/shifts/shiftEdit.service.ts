import type { ShiftChanges } from "@core/contract/shifts"
import { localTimesOf } from "@core/rules/localTimes"
import { needsReasonToReprice, timesDiffer } from "@core/rules/shifts"
import { counted } from "@core/rules/text"
import type { Span } from "@core/rules/time"
import { calendarStart } from "@core/rules/typedTime"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { isExclusionViolation } from "../../database/errors"
import type { JobRole } from "../../generated/prisma/client"
import { conflict, invalid } from "../../refusal"
import { holdAnyMembers } from "../members/memberLocks.queries"
import type { Actor } from "../shared/actor"
import { only } from "../shared/only"
import { transact } from "../shared/transaction"
import { repriceShift } from "../timesheets/repriceShift"
import { nameOf } from "./displayNames"
import { blocked } from "./obstacleRefusal"
import { settleShift } from "./settleShift"
import type { ShiftEdit } from "./shiftEditFacts"
import { recordOnShift } from "./shiftHistory"
import { holdJobRole } from "./shiftLocks.queries"
import { lockShift, readShift, type ShiftRow } from "./shifts.queries"
import { assertRoleInUse, shiftSpan } from "./shifts.service"
import { allChangesBetween, doneBy, shiftLabel } from "./shiftWording"
import { updateBookings } from "./updateBookings"
import { updateOffers } from "./updateOffers"

/** Without its date, a start of 24:00 would move the shift on by another day at each repeat. */
function withCalendarStart(changes: ShiftChanges): ShiftChanges {
  if (changes.start !== "24:00") return changes
  if (!changes.date) throw invalid("invalid", "Give the date along with a start of 24:00", "date")
  return { ...changes, ...calendarStart(changes.date, changes.start) }
}

function spanAfter(shift: ShiftRow, changes: ShiftChanges): Span<Date> {
  const { date = shift.date, start = shift.start, end = shift.end } = changes
  const was = date === shift.date ? localTimesOf(shift, shift.timezone) : undefined
  const {
    startOccurrence = start === was?.start ? was.startOccurrence : undefined,
    endOccurrence = end === was?.end ? was.endOccurrence : undefined,
  } = changes
  return shiftSpan(date, { start, end, startOccurrence, endOccurrence }, shift.timezone)
}

async function checkChanges(
  tx: Tx,
  now: Date,
  shift: ShiftRow,
  changes: ShiftChanges,
): Promise<void> {
  const { places, date, jobRoleId, payRate } = { ...shift, ...changes }
  if (shift.status === "cancelled") throw blocked("shift_cancelled")
  if (places < shift.filled) {
    const message = `This shift has ${counted(shift.filled, "person", "people")} booked. Take someone off before lowering the places.`
    throw conflict("places_below_booked", message, { fields: { places: message } })
  }
  // The date decides which pay period the hours fall in.
  if (
    date !== shift.date &&
    (await tx.booking.count({ where: { shiftId: shift.id, hoursIn: true } }))
  ) {
    const message = "Hours have been submitted for this shift, so its date cannot change"
    throw conflict("hours_submitted", message, { fields: { date: message } })
  }
  const changesPay = payRate !== shift.payRate || jobRoleId !== shift.jobRoleId
  if (changesPay && !changes.reason && needsReasonToReprice(shift, now)) {
    const message = "This shift has started, so give a reason for changing its rate or role"
    throw invalid("reason_needed", message, "reason")
  }
}

/**
 * Takes the locks that come before the shift's. Holding the people booked makes a deactivation or
 * another booking of theirs either finish first or see the new times.
 */
async function holdCrewAndRole(tx: Tx, id: string, jobRoleId?: string): Promise<JobRole | null> {
  const { orgId, bookings } = only(
    await tx.shift.findMany({
      where: { id },
      select: { orgId: true, bookings: { where: { cancelledAt: null }, select: { userId: true } } },
    }),
  )
  await holdAnyMembers(
    tx,
    orgId,
    bookings.map(({ userId }) => userId),
  )
  return jobRoleId ? holdJobRole(tx, orgId, jobRoleId) : null
}

/** Saves the changes, and says whether they alter the terms on which people answered. */
async function saveChanges(
  tx: Tx,
  now: Date,
  before: ShiftRow,
  changes: ShiftChanges,
  newRole: JobRole | null,
): Promise<boolean> {
  const { startOccurrence: _start, endOccurrence: _end, reason: _reason, ...stored } = changes
  const span = spanAfter(before, changes)
  const { address = before.address } = stored
  // A new role brings its charge rate. On work that has begun it brings its pay rate too, unless
  // one is given, so that a client is never charged for one role while the staff are paid for another.
  const roleRate = needsReasonToReprice(before, now) ? newRole?.defaultPayRate : undefined
  const payRate = stored.payRate ?? roleRate ?? before.payRate
  const hasNewTerms =
    timesDiffer(before, span) ||
    address !== before.address ||
    payRate !== before.payRate ||
    !!newRole
  await tx.shift.update({
    where: { id: before.id },
    data: {
      ...(address !== before.address && { lat: null, lng: null }),
      ...stored,
      ...span,
      payRate,
      // "All in role" was chosen for the old role, so the manager decides again for the new one.
      ...(newRole && { chargeRate: newRole.chargeRate, offeredToRole: false }),
      ...(hasNewTerms && { version: before.version + 1 }),
    },
  })
  return hasNewTerms
}

/** Whether the edit sets the rate of work that may already have hours. */
async function reprices(tx: Tx, now: Date, { before, after, reason }: ShiftEdit): Promise<boolean> {
  if (after.payRate === before.payRate && !reason) return false
  if (needsReasonToReprice(before, now)) return true
  // A shift that was postponed after it ended can still have a returned or recalled timesheet.
  return (await tx.timesheet.count({ where: { booking: { shiftId: after.id } } })) > 0
}

async function applyChanges(
  tx: Tx,
  now: Date,
  actor: Actor,
  id: string,
  changes: ShiftChanges,
): Promise<ShiftRow> {
  const namedRole = await holdCrewAndRole(tx, id, changes.jobRoleId)
  const before = await lockShift(tx, now, id)
  await checkChanges(tx, now, before, changes)
  const newRole = namedRole?.id === before.jobRoleId ? null : namedRole
  if (newRole) assertRoleInUse(newRole)
  const hasNewTerms = await saveChanges(tx, now, before, changes, newRole)

  const after = await readShift(tx, now, id)
  const headline = doneBy(`${shiftLabel(before)} has been changed`, await nameOf(tx, actor))
  const actorId = actor.userId
  const reason = changes.reason || undefined
  const edit = { before, after, actorId, headline, reason }
  const described = allChangesBetween(before, after).join(" ")
  if (described) {
    const text = `Edited the shift. ${described.slice(0, -1)}`
    await recordOnShift(tx, now, after, {
      actorId,
      text,
      reason,
      managersOnly: before.status === "draft",
    })
  }
  const isRepriced = await reprices(tx, now, edit)
  await updateBookings(tx, now, edit, isRepriced)
  if (isRepriced)
    await repriceShift(tx, now, { shiftId: id, payRate: after.payRate, actorId, reason })
  if (hasNewTerms || after.mode !== before.mode) await updateOffers(tx, now, edit)
  return settleShift(tx, now, id)
}

export async function editShift(
  ctx: Context,
  actor: Actor,
  id: string,
  changes: ShiftChanges,
): Promise<ShiftRow> {
  try {
    return await transact(ctx, (tx, now) =>
      applyChanges(tx, now, actor, id, withCalendarStart(changes)),
    )
  } catch (error) {
    if (!isExclusionViolation(error)) throw error
    throw conflict("overlap", "Someone booked has just become unavailable at the new time")
  }
}
