import { hasEnded, hasStarted, timesDiffer } from "@core/rules/shifts"
import { epochMs, HOUR_MS } from "@core/rules/time"
import { remindersDue } from "@core/rules/timesheets"

import type { Tx } from "../../database/client"
import { conflict } from "../../refusal"
import { nameList } from "../shared/names"
import { findClashes } from "./booking.queries"
import { alertAbout } from "./shiftAlerts"
import type { ShiftRow } from "./shifts.queries"
import { changesBetween, shiftLabel } from "./shiftWording"

/** A check-in this long before a postponed shift's start was for its old time. */
const STALE_CHECK_IN_MS = 12 * HOUR_MS

/**
 * A former member keeps a booking only because its shift had started. Once the shift is postponed
 * that reason is gone, so the booking is freed.
 */
async function dropFormerMembers(
  tx: Tx,
  now: Date,
  { id: shiftId, orgId }: ShiftRow,
): Promise<void> {
  const dropped = await tx.booking.updateManyAndReturn({
    where: {
      shiftId,
      cancelledAt: null,
      hoursIn: false,
      user: { memberships: { some: { orgId, active: false } } },
    },
    data: { cancelledAt: now },
    select: { userId: true },
  })
  await tx.offer.updateMany({
    where: { shiftId, userId: { in: dropped.map(({ userId }) => userId) } },
    data: { status: "withdrawn", closedBy: "ineligible" },
  })
}

async function moveBookings(tx: Tx, now: Date, before: ShiftRow, after: ShiftRow): Promise<void> {
  const live = { shiftId: after.id, cancelledAt: null }
  const booked = await tx.booking.findMany({ where: live, select: { userId: true } })
  const clashes = await findClashes(
    tx,
    after,
    booked.map(({ userId }) => userId),
  )
  if (clashes.length > 0) {
    const busy = await tx.user.findMany({
      where: { id: { in: clashes.map(({ userId }) => userId) } },
      orderBy: { name: "asc" },
    })
    throw conflict(
      "overlap",
      `Unavailable at the new time: ${nameList(busy)}. Choose another time, or take them off first.`,
      { userIds: busy.map(({ id }) => id) },
    )
  }
  const { startsAt, endsAt } = after
  await tx.booking.updateMany({ where: live, data: { startsAt, endsAt } })
  const remindersSent = remindersDue(after, now)
  await tx.booking.updateMany({
    where: { ...live, remindersSent: { gt: remindersSent } },
    data: { remindersSent },
  })
  if (after.date > before.date && !hasEnded(after, now)) {
    await tx.booking.updateMany({
      where: { ...live, checkInAt: { lt: new Date(epochMs(startsAt) - STALE_CHECK_IN_MS) } },
      data: { checkInAt: null },
    })
  }
}

/** Passes a shift's changes on to the people booked. Work that has begun keeps its rate. */
export async function updateBookings(
  tx: Tx,
  now: Date,
  before: ShiftRow,
  after: ShiftRow,
): Promise<void> {
  if (hasStarted(before, now) && !hasStarted(after, now)) await dropFormerMembers(tx, now, after)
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
