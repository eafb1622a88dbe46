import type { AlertType } from "@core/rules/alertKinds"
import { isolate, shownName } from "@core/rules/text"

import type { Tx } from "../../database/client"
import type { Booking } from "../../generated/prisma/client"
import { announce } from "../../realtime/signals"
import { recordHistory } from "../history/history.service"
import type { Actor } from "../shared/actor"
import { alertAbout } from "../shifts/shiftAlerts"
import { lockShift, type ShiftRow } from "../shifts/shifts.queries"

/** Reads a booking under its shift's lock, so that a move comes wholly before or wholly after. */
export async function lockBooking(
  tx: Tx,
  now: Date,
  id: string,
): Promise<{ shift: ShiftRow; booking: Booking }> {
  const { shiftId } = await tx.booking.findUniqueOrThrow({
    where: { id },
    select: { shiftId: true },
  })
  const shift = await lockShift(tx, now, shiftId)
  return { shift, booking: await tx.booking.findUniqueOrThrow({ where: { id } }) }
}

/** For a change that only the booking's owner and the managers can see. */
export function announceBooking(tx: Tx, { orgId, userId }: Actor): Promise<void> {
  return announce(tx, { topics: ["bookings", "offers"], managersOf: orgId, userIds: [userId] })
}

/** Tells the managers what the booking's owner did, and keeps it in the shift's history. */
export async function tellManagers(
  tx: Tx,
  now: Date,
  shift: ShiftRow,
  { id: bookingId, orgId, userId }: Booking,
  news: { type: AlertType; afterName: string; history: string; reason?: string },
): Promise<void> {
  const { displayName } = await tx.membership.findUniqueOrThrow({
    where: { orgId_userId: { orgId, userId } },
  })
  const { type, afterName, history, reason } = news
  const text = `${isolate(shownName(displayName))} ${afterName}`
  await alertAbout(tx, now, shift, { to: "managers", type, text, actorId: userId, bookingId })
  await recordHistory(tx, now, [
    { orgId, actorId: userId, aboutUserId: userId, shiftId: shift.id, text: history, reason },
  ])
}
