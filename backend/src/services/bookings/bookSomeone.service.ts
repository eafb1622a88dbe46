import { isolate } from "@core/rules/text"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { conflict, type Refusal } from "../../refusal"
import { type HeldMember, holdMembers } from "../members/memberLocks.queries"
import type { Actor } from "../shared/actor"
import { only } from "../shared/only"
import { transact } from "../shared/transaction"
import { book, findClashes } from "../shifts/booking.queries"
import { confirmOffer, noteManagerBooking } from "../shifts/managerBooking"
import { blocked } from "../shifts/obstacleRefusal"
import { settleShift } from "../shifts/settleShift"
import { lockShift, readShift, type ShiftRow } from "../shifts/shifts.queries"
import { shiftLabel } from "../shifts/shiftWording"
import { type BookingRow, selectBooking } from "./bookings.queries"

/** A clash in another organisation reads only as "unavailable", so that it is not revealed. */
function clashRefusal({ name, userId }: HeldMember, shift: ShiftRow, other?: ShiftRow): Refusal {
  const message =
    other?.orgId === shift.orgId
      ? `${isolate(name)} is already booked on ${shiftLabel(other)}`
      : `${isolate(name)} is unavailable at that time`
  return conflict("overlap", message, { userIds: [userId] })
}

async function checkBookable(
  tx: Tx,
  now: Date,
  shift: ShiftRow,
  member: HeldMember,
): Promise<void> {
  if (shift.status === "cancelled") throw blocked("shift_cancelled")
  if (!member.active) {
    const message = `${isolate(member.name)} is no longer an active member, so cannot be booked`
    throw conflict("cannot_book", message, { userIds: [member.userId] })
  }
  if (shift.placesLeft <= 0) {
    throw conflict("shift_filled", "This shift is full. Take someone off, or add a place.")
  }
  const [clash] = await findClashes(tx, shift, [member.userId])
  if (clash) throw clashRefusal(member, shift, await readShift(tx, now, clash.shiftId))
}

async function placeOnShift(
  tx: Tx,
  now: Date,
  actor: Actor,
  shiftId: string,
  userId: string,
): Promise<string> {
  const member = only(await holdMembers(tx, actor.orgId, [userId]))
  const shift = await lockShift(tx, now, shiftId)
  const live = await tx.booking.findFirst({ where: { shiftId, userId, cancelledAt: null } })
  if (live) return live.id
  await checkBookable(tx, now, shift, member)
  const [booking] = await book(tx, now, shift, [userId])
  if (!booking) throw clashRefusal(member, shift)
  if (shift.status === "draft")
    await tx.shift.update({ where: { id: shiftId }, data: { status: "offered" } })
  await confirmOffer(tx, now, shift, userId)
  await noteManagerBooking(tx, now, shift, booking, actor.userId)
  await settleShift(tx, now, shiftId, { userIds: [userId] })
  return booking.id
}

/** A manager books a member, in either mode and at any time. A repeat returns the same booking. */
export function bookSomeone(
  ctx: Context,
  actor: Actor,
  shiftId: string,
  userId: string,
): Promise<BookingRow> {
  return transact(ctx, async (tx, now) => {
    const booking = await selectBooking(
      tx,
      now,
      userId,
      await placeOnShift(tx, now, actor, shiftId, userId),
    )
    // Only its owner may see a draft timesheet.
    return booking.timesheet?.status === "draft" ? { ...booking, timesheet: null } : booking
  })
}
