import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { closeOffers, reopenOffers } from "../offers/offers.queries"
import { alertAbout, tellNotSelected } from "./shiftAlerts"
import { readShift, type ShiftRow } from "./shifts.queries"
import { offerLabel } from "./shiftWording"

async function reviveOffers(tx: Tx, now: Date, shift: ShiftRow): Promise<void> {
  await alertAbout(tx, now, shift, {
    to: await reopenOffers(tx, shift),
    type: "offer",
    text: `A place has opened: ${offerLabel(shift)}`,
  })
}

/**
 * Ends every change to a shift: brings its stored status and its offers into line with its times
 * and bookings, and tells open apps.
 */
export async function settleShift(tx: Tx, now: Date, id: string): Promise<ShiftRow> {
  const shift = await readShift(tx, now, id)
  const { status } = shift
  const { count: moved } = await tx.shift.updateMany({
    where: { id, status: { not: status } },
    data: { status },
  })
  if (moved && status === "offered") await reviveOffers(tx, now, shift)
  if (moved && status === "completed") await closeOffers(tx, id, "ended")
  if (moved && status === "filled") {
    await tellNotSelected(tx, now, shift, await closeOffers(tx, id, "filled"))
  }
  await announce(tx, {
    topics: ["shifts", "offers", "bookings"],
    managersOf: shift.orgId,
    offeredShift: id,
  })
  return shift
}
