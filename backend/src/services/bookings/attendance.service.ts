import { canReportAbsence } from "@core/rules/bookings"
import { hasEnded } from "@core/rules/shifts"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import type { Booking } from "../../generated/prisma/client"
import { conflict, type Refusal } from "../../refusal"
import type { Actor } from "../shared/actor"
import { transact } from "../shared/transaction"
import { shiftLabel } from "../shifts/shiftWording"
import { announceBooking, lockBooking, tellManagers } from "./bookingChanges"
import type { BookingRow } from "./bookings.queries"
import { readBooking } from "./bookings.service"

function whyNotAbsent(booking: Booking, now: Date): Refusal {
  if (booking.cancelledAt) return noLongerBooked()
  if (booking.checkInAt) return conflict("checked_in", "You have checked in. Talk to your manager.")
  if (hasEnded(booking, now)) return conflict("too_late", "This shift has already ended")
  return conflict("can_decline", "This shift is more than 24 hours away, so you can decline it")
}

function noLongerBooked(): Refusal {
  return conflict("booking_cancelled", "You are no longer booked on this shift")
}

export async function reportCannotAttend(
  ctx: Context,
  { userId }: Actor,
  id: string,
  reason: string,
): Promise<BookingRow> {
  await transact(ctx, async (tx, now) => {
    const { shift, booking } = await lockBooking(tx, now, id)
    if (booking.cannotAttendReason === reason) return
    if (!canReportAbsence(booking, now)) throw whyNotAbsent(booking, now)
    await tx.booking.update({
      where: { id },
      data: { cannotAttendAt: now, cannotAttendReason: reason },
    })
    await tellManagers(tx, now, shift, booking, {
      type: "cannotAttend",
      afterName: `can't make ${shiftLabel(shift)}: “${reason}”. They are still booked.`,
      history: "Said that they can't make it",
      reason,
    })
    await announceBooking(tx, booking)
  })
  return readBooking(ctx, userId, id)
}

export async function withdrawCannotAttend(
  ctx: Context,
  { userId }: Actor,
  id: string,
): Promise<BookingRow> {
  await transact(ctx, async (tx, now) => {
    const { shift, booking } = await lockBooking(tx, now, id)
    if (booking.cancelledAt) throw noLongerBooked()
    if (!booking.cannotAttendAt) return
    await tx.booking.update({
      where: { id },
      data: { cannotAttendAt: null, cannotAttendReason: null },
    })
    await tellManagers(tx, now, shift, booking, {
      type: "canAttend",
      afterName: `can come to ${shiftLabel(shift)} after all`,
      history: "Said that they can come after all",
    })
    await announceBooking(tx, booking)
  })
  return readBooking(ctx, userId, id)
}

/** A change made after the one that they saw stays unseen. */
export async function markBookingSeen(
  ctx: Context,
  actor: Actor,
  id: string,
  unseenSince: Date,
): Promise<BookingRow> {
  await transact(ctx, async (tx) => {
    const { count } = await tx.booking.updateMany({
      where: { id, unseenSince: { lte: unseenSince } },
      data: { unseenSince: null },
    })
    if (count > 0) await announceBooking(tx, actor)
  })
  return readBooking(ctx, actor.userId, id)
}

/** For a deleted account. The reason is their own words, and may be about their health. */
export async function eraseAbsenceReasons(tx: Tx, userId: string): Promise<void> {
  await tx.booking.updateMany({
    where: { userId, cannotAttendAt: { not: null } },
    data: { cannotAttendAt: null, cannotAttendReason: null },
  })
}
