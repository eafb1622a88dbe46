import { checkInFits, NO_CHECK_IN } from "@core/rules/checkIn"
import { hasEnded, hasStarted, timesDiffer } from "@core/rules/shifts"
import { overlaps } from "@core/rules/time"
import { remindersDue } from "@core/rules/timesheets"

import type { Tx } from "../../database/client"
import type { Booking } from "../../generated/prisma/client"
import { conflict } from "../../refusal"
import { nameList } from "../shared/names"
import { findClashes } from "./booking.queries"
import { displayNames } from "./displayNames"
import { alertAbout } from "./shiftAlerts"
import type { ShiftEdit } from "./shiftEditFacts"
import { recordOnShift } from "./shiftHistory"
import type { ShiftRow } from "./shifts.queries"
import { changesBetween } from "./shiftWording"

/**
 * A former member keeps a booking only because its shift had started. Once the shift is postponed
 * that reason is gone, so the booking is freed.
 */
async function dropFormerMembers(tx: Tx, now: Date, { after, actorId }: ShiftEdit): Promise<void> {
  const { id: shiftId, orgId } = after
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
  const text = "Freed {person}'s place, as they are no longer a member"
  await recordOnShift(
    tx,
    now,
    after,
    ...dropped.map(({ userId }) => ({ actorId, aboutUserId: userId, text })),
  )
}

async function assertCrewIsFree(tx: Tx, shift: ShiftRow, crew: string[]): Promise<void> {
  const userIds = (await findClashes(tx, shift, crew)).map(({ userId }) => userId)
  if (userIds.length === 0) return
  const named = await displayNames(tx, shift.orgId, userIds)
  const busy = nameList(
    userIds
      .map(named)
      .sort()
      .map((name) => ({ name })),
  )
  throw conflict(
    "overlap",
    `Unavailable at the new time: ${busy}. Choose another time, or take them off first.`,
    { userIds },
  )
}

/** What a booking takes from its shift's new times. Anything said about the old times is cleared. */
function movedBooking(booking: Booking, now: Date, { before, after }: ShiftEdit): Partial<Booking> {
  const { checkInAt, hoursIn, remindersSent } = booking
  return {
    startsAt: after.startsAt,
    endsAt: after.endsAt,
    remindersSent: Math.min(remindersSent, remindersDue(after, now)),
    movedAt: now,
    ...(checkInAt && !hoursIn && !checkInFits(booking, after) && NO_CHECK_IN),
    ...(!overlaps(before, after) && { cannotAttendAt: null, cannotAttendReason: null }),
    ...(!hasEnded(after, now) && { didNotWorkAt: null, remindedAt: null }),
  }
}

/**
 * Passes a shift's changes on to the people booked, and tells them. With `isRepriced`, the rate is
 * left to `repriceShift`, which also changes timesheets and sends its own alert.
 */
export async function updateBookings(
  tx: Tx,
  now: Date,
  edit: ShiftEdit,
  isRepriced: boolean,
): Promise<void> {
  const { before, after, actorId, headline } = edit
  if (hasStarted(before, now) && !hasStarted(after, now)) await dropFormerMembers(tx, now, edit)
  const bookings = await tx.booking.findMany({ where: { shiftId: after.id, cancelledAt: null } })
  const hasNewTimes = timesDiffer(before, after)
  if (hasNewTimes)
    await assertCrewIsFree(
      tx,
      after,
      bookings.map(({ userId }) => userId),
    )
  const mustBeSeen =
    hasNewTimes || after.address !== before.address || after.payRate < before.payRate
  if (mustBeSeen && bookings.length > 0) {
    await tx.shift.update({ where: { id: after.id }, data: { movedOrCutAt: now } })
  }

  const changes = changesBetween(before, isRepriced ? { ...after, payRate: before.payRate } : after)
  for (const booking of bookings) {
    const { id, userId } = booking
    const data = {
      ...(hasNewTimes && movedBooking(booking, now, edit)),
      ...(!isRepriced && after.payRate !== before.payRate && { payRate: after.payRate }),
      ...(mustBeSeen && userId !== actorId && { unseenSince: now }),
    }
    await tx.booking.update({ where: { id }, data })
    if (changes.length === 0) continue
    const cleared =
      data.checkInAt === null ? ["Your check-in was for the old time, so it has been cleared."] : []
    const text = [headline, ...changes, ...cleared].join(" ")
    await alertAbout(tx, now, after, {
      to: [userId],
      type: "changed",
      text,
      actorId,
      bookingId: id,
    })
  }
}
