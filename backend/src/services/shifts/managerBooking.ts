import { hasEnded } from "@core/rules/shifts"

import type { Tx } from "../../database/client"
import { nameOf } from "./displayNames"
import { alertAbout } from "./shiftAlerts"
import { recordOnShift } from "./shiftHistory"
import type { ShiftRow } from "./shifts.queries"
import { offerLabel } from "./shiftWording"

/** Every booking has an offer, which is what lets its owner see the shift and decline it. */
export async function confirmOffer(
  tx: Tx,
  now: Date,
  shift: ShiftRow,
  userId: string,
): Promise<void> {
  const { id: shiftId, orgId } = shift
  await tx.offer.upsert({
    where: { shiftId_userId: { shiftId, userId } },
    create: { orgId, shiftId, userId, status: "confirmed", sentAt: now },
    update: { status: "confirmed", closedBy: null, outdated: false },
  })
}

/** Records which manager made a booking that its owner did not ask for in the app, and tells them. */
export async function noteManagerBooking(
  tx: Tx,
  now: Date,
  shift: ShiftRow,
  { id, userId }: { id: string; userId: string },
  actorId: string,
): Promise<void> {
  const isOwn = userId === actorId
  await tx.booking.update({
    where: { id },
    data: { bookedBy: actorId, unseenSince: isOwn ? null : now },
  })
  await recordOnShift(tx, now, shift, { actorId, aboutUserId: userId, text: "Booked {person}" })
  if (isOwn) return
  const manager = await nameOf(tx, { orgId: shift.orgId, userId: actorId })
  const next = hasEnded(shift, now) ? ". It has ended, so you can submit your hours now." : ""
  await alertAbout(tx, now, shift, {
    to: [userId],
    type: "booked",
    text: `${manager} booked you on ${offerLabel(shift)}${next}`,
    actorId,
    bookingId: id,
  })
}
