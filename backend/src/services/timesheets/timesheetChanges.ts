import { remindersDue } from "@core/rules/timesheets"

import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { conflict, type Refusal } from "../../refusal"
import type { Actor } from "../shared/actor"
import { lockShift, type ShiftRow } from "../shifts/shifts.queries"
import { type BareTimesheetRow, readBareTimesheet } from "./timesheets.queries"

export function timesheetLocked(): Refusal {
  return conflict("locked", "These hours have been approved, so they can no longer be changed")
}

export async function lockTimesheet(
  tx: Tx,
  now: Date,
  id: string,
): Promise<{ shift: ShiftRow; timesheet: BareTimesheetRow }> {
  const { shiftId } = await readBareTimesheet(tx, id)
  return { shift: await lockShift(tx, now, shiftId), timesheet: await readBareTimesheet(tx, id) }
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

export function announceTimesheet(tx: Tx, { orgId, userId }: Actor): Promise<void> {
  return announce(tx, {
    topics: ["timesheets", "bookings", "offers"],
    managersOf: orgId,
    userIds: [userId],
  })
}
