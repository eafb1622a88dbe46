import { remindersDue } from "@core/rules/work"

import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { conflict, type Refusal } from "../../refusal"
import type { Actor } from "../actor"
import { type BareSheetRow, readBareSheet } from "./sheetRows"
import { lockShift, type ShiftRow } from "./shiftRows"

export function sheetLocked(): Refusal {
  return conflict("locked", "These hours have been approved, so they can no longer be changed")
}

export async function lockSheet(
  tx: Tx,
  now: Date,
  id: string,
): Promise<{ shift: ShiftRow; sheet: BareSheetRow }> {
  const { shiftId } = await readBareSheet(tx, id)
  return { shift: await lockShift(tx, now, shiftId), sheet: await readBareSheet(tx, id) }
}

/** Makes a booking's hours due again. A reminder whose time passed while they were in is not sent. */
export async function reopenHours(
  tx: Tx,
  now: Date,
  shift: ShiftRow,
  bookingId: string,
): Promise<void> {
  await tx.booking.update({
    where: { id: bookingId },
    data: { hoursIn: false, remindersSent: remindersDue(shift, now) },
  })
}

export function announceSheet(tx: Tx, { orgId, userId }: Actor): Promise<void> {
  return announce(tx, {
    topics: ["timesheets", "bookings", "offers"],
    managersOf: orgId,
    userIds: [userId],
  })
}
