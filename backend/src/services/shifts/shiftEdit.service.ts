import type { ShiftFields } from "@core/contract/shifts"
import { localTimesOf } from "@core/rules/localTimes"
import { hasEnded, hasStarted } from "@core/rules/shifts"
import { counted } from "@core/rules/text"
import { epochMs, HOUR_MS, type Span } from "@core/rules/time"
import { remindersDue } from "@core/rules/timesheets"

import type { Context } from "../../context"
import { Prisma, type Tx } from "../../database/client"
import { isExclusionViolation } from "../../database/errors"
import { conflict } from "../../refusal"
import { nameList } from "../shared/names"
import { transact } from "../shared/transaction"
import { clashWith } from "./booking.queries"
import { blocked } from "./obstacleRefusal"
import { settleShift } from "./settleShift"
import { alertAbout } from "./shiftAlerts"
import { lockShift, readShift, type ShiftRow } from "./shifts.queries"
import { shiftSpan, usableJobRole } from "./shifts.service"
import { changesBetween, shiftLabel } from "./shiftWording"

type Changes = Partial<ShiftFields>

/** A check-in this long before a postponed shift's start was for its old time. */
const STALE_CHECK_IN_MS = 12 * HOUR_MS

function spanAfter(shift: ShiftRow, changes: Changes): Span<Date> {
  const { date = shift.date, start = shift.start, end = shift.end } = changes
  const was = date === shift.date ? localTimesOf(shift, shift.timezone) : undefined
  const {
    startOccurrence = start === was?.start ? was.startOccurrence : undefined,
    endOccurrence = end === was?.end ? was.endOccurrence : undefined,
  } = changes
  return shiftSpan(date, { start, end, startOccurrence, endOccurrence }, shift.timezone)
}

function timesDiffer(a: Span, b: Span): boolean {
  return epochMs(a.startsAt) !== epochMs(b.startsAt) || epochMs(a.endsAt) !== epochMs(b.endsAt)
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

/** Someone who has gone kept this booking only because it had begun. Put off, it no longer has. */
async function dropFormerMembers(tx: Tx, now: Date, shiftId: string): Promise<void> {
  const booked = await tx.$queryRaw<{ userId: string; active: boolean }[]>`
    SELECT m."userId", m.active
    FROM "Booking" b JOIN "Membership" m ON m."orgId" = b."orgId" AND m."userId" = b."userId"
    WHERE b."shiftId" = ${shiftId}::uuid AND b."cancelledAt" IS NULL AND NOT b."hoursIn"
    FOR SHARE OF m`
  const userId = { in: booked.filter(({ active }) => !active).map((member) => member.userId) }
  await tx.booking.updateMany({
    where: { shiftId, userId, cancelledAt: null },
    data: { cancelledAt: now },
  })
  await tx.offer.updateMany({
    where: { shiftId, userId },
    data: { status: "withdrawn", closedBy: "ineligible" },
  })
}

async function moveBookings(tx: Tx, now: Date, before: ShiftRow, after: ShiftRow): Promise<void> {
  const busy = await tx.$queryRaw<{ userId: string; name: string }[]>`
    SELECT b."userId", u.name FROM "Booking" b JOIN "User" u ON u.id = b."userId"
    WHERE b."shiftId" = ${after.id}::uuid AND b."cancelledAt" IS NULL
      AND EXISTS (SELECT FROM "Booking" clash WHERE ${clashWith(Prisma.sql`b."userId"`, after)})
    ORDER BY u.name`
  if (busy.length > 0) {
    throw conflict(
      "overlap",
      `Unavailable at the new time: ${nameList(busy)}. Choose another time, or take them off first.`,
      { userIds: busy.map(({ userId }) => userId) },
    )
  }
  const isPostponed = after.date > before.date && !hasEnded(after, now)
  const staleBefore = isPostponed ? new Date(epochMs(after.startsAt) - STALE_CHECK_IN_MS) : null
  await tx.$executeRaw`
    UPDATE "Booking" SET "startsAt" = ${after.startsAt}, "endsAt" = ${after.endsAt},
      "remindersSent" = LEAST("remindersSent", ${remindersDue(after, now)}),
      "checkInAt" = CASE WHEN "checkInAt" < ${staleBefore}::timestamptz THEN NULL ELSE "checkInAt" END
    WHERE "shiftId" = ${after.id}::uuid AND "cancelledAt" IS NULL`
}

/** Passes the changes on to the people booked. Work that has begun keeps its rate. */
async function updateBooked(tx: Tx, now: Date, before: ShiftRow, after: ShiftRow): Promise<void> {
  if (hasStarted(before, now) && !hasStarted(after, now)) await dropFormerMembers(tx, now, after.id)
  if (timesDiffer(before, after)) await moveBookings(tx, now, before, after)
  const hasBegun = hasStarted(before, now) && hasStarted(after, now)
  const bookings = await tx.booking.findMany({
    where: { shiftId: after.id, cancelledAt: null },
    include: { timesheet: { select: { id: true } } },
  })
  for (const { id, userId, payRate: oldRate, timesheet } of bookings) {
    const payRate = hasBegun || timesheet ? oldRate : after.payRate
    if (payRate !== oldRate) await tx.booking.update({ where: { id }, data: { payRate } })
    const changes = changesBetween({ ...before, payRate: oldRate }, { ...after, payRate })
    if (changes.length === 0) continue
    const text = `${shiftLabel(before)} has changed. ${changes.join(" ")}`
    await alertAbout(tx, now, after, { to: [userId], type: "changed", text, bookingId: id })
  }
}

/** An answer was to the old terms, so nobody is confirmed onto new ones that they have not seen. */
async function askAgain(tx: Tx, now: Date, before: ShiftRow, after: ShiftRow): Promise<void> {
  const shiftId = after.id
  if (after.jobRoleId !== before.jobRoleId) {
    await tx.$executeRaw`
      UPDATE "Offer" f SET status = 'withdrawn', "closedBy" = 'ineligible' FROM "Membership" m
      WHERE f."shiftId" = ${shiftId}::uuid AND f.status NOT IN ('accepted', 'confirmed')
        AND m."orgId" = f."orgId" AND m."userId" = f."userId"
        AND NOT ${after.jobRoleId}::uuid = ANY (m."jobRoles")`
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

async function applyChanges(tx: Tx, now: Date, id: string, changes: Changes): Promise<ShiftRow> {
  const before = await lockShift(tx, now, id)
  await checkChanges(tx, before, changes)
  const { startOccurrence: _start, endOccurrence: _end, ...stored } = changes
  const { address, payRate, jobRoleId } = { ...before, ...stored }
  const span = spanAfter(before, changes)
  const role =
    jobRoleId === before.jobRoleId ? null : await usableJobRole(tx, before.orgId, jobRoleId)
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
  await updateBooked(tx, now, before, after)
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
