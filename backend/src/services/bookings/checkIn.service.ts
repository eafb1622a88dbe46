import { checkInCaveat, checkInFits, WRONG_CLOCK_MS } from "@core/rules/checkIn"
import { timeIn } from "@core/rules/time"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import type { Booking } from "../../generated/prisma/client"
import { conflict } from "../../refusal"
import type { Actor } from "../shared/actor"
import { transact } from "../shared/transaction"
import { alertAbout } from "../shifts/shiftAlerts"
import type { ShiftRow } from "../shifts/shifts.queries"
import { shiftLabel } from "../shifts/shiftWording"
import { announceBooking, lockBooking, tellManagers } from "./bookingChanges"
import type { BookingRow } from "./bookings.queries"
import { readBooking } from "./bookings.service"

interface SentCheckIn {
  at: Date
  clockErrorSec?: number | undefined
}

type CheckInColumns = Pick<Booking, "checkInReceivedAt" | "checkInClockErrorSec"> & {
  checkInAt: Date
}

const MAX_CLOCK_ERROR_SEC = 2 ** 31 - 1

function columnsOf({ at, clockErrorSec }: SentCheckIn, now: Date): CheckInColumns {
  // A time that has not come yet shows a fast clock, whatever the device believed.
  const aheadMs = at.getTime() - now.getTime()
  const isImpossible = aheadMs - (clockErrorSec ?? 0) * 1000 >= WRONG_CLOCK_MS
  const errorSec = isImpossible
    ? Math.min(Math.round(aheadMs / 1000), MAX_CLOCK_ERROR_SEC)
    : clockErrorSec
  return { checkInAt: at, checkInReceivedAt: now, checkInClockErrorSec: errorSec ?? null }
}

function droppedText(shift: ShiftRow): string {
  return `Your check-in was for the old time, so it does not count. The shift is now ${shiftLabel(shift)}. Check in again when you arrive.`
}

/** A check-in is often sent in the background, so the refusal alone might never be seen. */
async function tellDropped(tx: Tx, now: Date, shift: ShiftRow, booking: Booking): Promise<void> {
  const { id: bookingId, userId } = booking
  const alert = { type: "checkInDropped", text: droppedText(shift), bookingId } as const
  if (await tx.notification.count({ where: { userId, ...alert } })) return
  await alertAbout(tx, now, shift, { ...alert, to: [userId] })
}

async function record(
  tx: Tx,
  now: Date,
  shift: ShiftRow,
  booking: Booking,
  columns: CheckInColumns,
): Promise<void> {
  if (booking.checkInAt && booking.checkInAt <= columns.checkInAt) return
  await tx.booking.update({
    where: { id: booking.id },
    data: { ...columns, cannotAttendAt: null, cannotAttendReason: null },
  })
  await announceBooking(tx, booking)
  if (!booking.cancelledAt || booking.checkInAt) return
  const time = timeIn(columns.checkInAt, shift.timezone)
  await tellManagers(tx, now, shift, booking, {
    type: "cameAnyway",
    afterName:
      `checked in at ${time} for ${shiftLabel(shift)}, but is no longer booked on it. ${checkInCaveat(columns) ?? ""}`.trim(),
    history: `Checked in at ${time}, though no longer booked`,
  })
}

/**
 * Keeps the device's time, and of several the earliest. A phone that was offline cannot know what
 * has happened since, so the only check-in refused is one made for times that the shift has left.
 */
export async function checkIn(
  ctx: Context,
  { userId }: Actor,
  id: string,
  sent: SentCheckIn,
): Promise<BookingRow> {
  const refusal = await transact(ctx, async (tx, now) => {
    const { shift, booking } = await lockBooking(tx, now, id)
    const columns = columnsOf(sent, now)
    if (!booking.movedAt || checkInFits(columns, booking))
      return record(tx, now, shift, booking, columns)
    if (booking.checkInAt) return undefined
    await tellDropped(tx, now, shift, booking)
    return conflict("shift_moved", droppedText(shift))
  })
  if (refusal) throw refusal
  return readBooking(ctx, userId, id)
}
