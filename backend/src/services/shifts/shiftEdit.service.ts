import type { ShiftFields } from "@core/contract/shifts"
import { localTimesOf } from "@core/rules/localTimes"
import { hasEnded, timesDiffer } from "@core/rules/shifts"
import { counted } from "@core/rules/text"
import type { Span } from "@core/rules/time"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { isExclusionViolation } from "../../database/errors"
import type { JobRole } from "../../generated/prisma/client"
import { conflict } from "../../refusal"
import { holdAnyMembers } from "../members/memberLocks.queries"
import { transact } from "../shared/transaction"
import { blocked } from "./obstacleRefusal"
import { settleShift } from "./settleShift"
import { alertAbout } from "./shiftAlerts"
import { holdJobRole } from "./shiftLocks.queries"
import { lockShift, readShift, type ShiftRow } from "./shifts.queries"
import { assertRoleInUse, shiftSpan } from "./shifts.service"
import { changesBetween, shiftLabel } from "./shiftWording"
import { updateBookings } from "./updateBookings"

type Changes = Partial<ShiftFields>

function spanAfter(shift: ShiftRow, changes: Changes): Span<Date> {
  const { date = shift.date, start = shift.start, end = shift.end } = changes
  const was = date === shift.date ? localTimesOf(shift, shift.timezone) : undefined
  const {
    startOccurrence = start === was?.start ? was.startOccurrence : undefined,
    endOccurrence = end === was?.end ? was.endOccurrence : undefined,
  } = changes
  return shiftSpan(date, { start, end, startOccurrence, endOccurrence }, shift.timezone)
}

async function checkChanges(tx: Tx, shift: ShiftRow, changes: Changes): Promise<void> {
  const { places = shift.places, date = shift.date, jobRoleId = shift.jobRoleId } = changes
  if (shift.status === "cancelled") throw blocked("shift_cancelled")
  if (places < shift.filled) {
    const message = `This shift has ${counted(shift.filled, "person", "people")} booked. Take someone off before lowering the places.`
    throw conflict("places_below_booked", message, { fields: { places: message } })
  }
  // The date decides the pay period, and the role decides the charge.
  const field = date !== shift.date ? "date" : jobRoleId !== shift.jobRoleId ? "jobRoleId" : null
  if (field && (await tx.booking.count({ where: { shiftId: shift.id, hoursIn: true } }))) {
    const message = "Hours have been submitted for this shift, so its date and role cannot change"
    throw conflict("hours_submitted", message, { fields: { [field]: message } })
  }
}

/** People answered the old terms, so they are asked again before anyone is confirmed on new ones. */
async function askAgain(tx: Tx, now: Date, before: ShiftRow, after: ShiftRow): Promise<void> {
  const shiftId = after.id
  if (after.jobRoleId !== before.jobRoleId) {
    const inRole = { orgId: after.orgId, jobRoles: { has: after.jobRoleId } }
    await tx.offer.updateMany({
      where: {
        shiftId,
        status: { notIn: ["accepted", "confirmed"] },
        user: { memberships: { none: inRole } },
      },
      data: { status: "withdrawn", closedBy: "ineligible" },
    })
  }
  await tx.offer.updateMany({ where: { shiftId, status: "declined" }, data: { outdated: true } })
  if (hasEnded(after, now)) return
  const asked = await tx.offer.updateManyAndReturn({
    where: { shiftId, status: "available" },
    data: { status: "pending", respondedAt: null },
    select: { userId: true },
  })
  const changes = changesBetween(before, after)
  if (after.mode !== before.mode) changes.push("Places now go to the first to accept.")
  await alertAbout(tx, now, after, {
    to: asked.map(({ userId }) => userId),
    type: "changed",
    text: `${shiftLabel(before)} has changed. ${changes.join(" ")} Please answer again.`,
  })
}

/**
 * Takes the locks that come before the shift's. Holding the people booked makes a deactivation or
 * another booking of theirs either finish first or see the new times.
 */
async function holdCrewAndRole(tx: Tx, id: string, jobRoleId?: string): Promise<JobRole | null> {
  const { orgId, bookings } = await tx.shift.findUniqueOrThrow({
    where: { id },
    select: { orgId: true, bookings: { where: { cancelledAt: null }, select: { userId: true } } },
  })
  await holdAnyMembers(
    tx,
    orgId,
    bookings.map(({ userId }) => userId),
  )
  return jobRoleId ? holdJobRole(tx, orgId, jobRoleId) : null
}

async function applyChanges(tx: Tx, now: Date, id: string, changes: Changes): Promise<ShiftRow> {
  const namedRole = await holdCrewAndRole(tx, id, changes.jobRoleId)
  const before = await lockShift(tx, now, id)
  await checkChanges(tx, before, changes)
  const { startOccurrence: _start, endOccurrence: _end, ...stored } = changes
  const { address, payRate, jobRoleId } = { ...before, ...stored }
  const span = spanAfter(before, changes)
  const role = jobRoleId === before.jobRoleId ? null : namedRole
  if (role) assertRoleInUse(role)
  const hasNewTerms =
    timesDiffer(before, span) || address !== before.address || payRate !== before.payRate || !!role
  await tx.shift.update({
    where: { id },
    data: {
      ...(address !== before.address && { lat: null, lng: null }),
      ...stored,
      ...span,
      ...(role && { chargeRate: role.chargeRate }),
      ...(hasNewTerms && { version: before.version + 1 }),
    },
  })
  const after = await readShift(tx, now, id)
  await updateBookings(tx, now, before, after)
  if (hasNewTerms || after.mode !== before.mode) await askAgain(tx, now, before, after)
  return settleShift(tx, now, id)
}

export async function editShift(ctx: Context, id: string, changes: Changes): Promise<ShiftRow> {
  try {
    return await transact(ctx, (tx, now) => applyChanges(tx, now, id, changes))
  } catch (error) {
    if (!isExclusionViolation(error)) throw error
    throw conflict("overlap", "Someone booked has just become unavailable at the new time")
  }
}
