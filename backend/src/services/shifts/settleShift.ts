import { counted } from "@core/rules/text"

import type { Tx } from "../../database/client"
import { announceShift } from "../../realtime/signals"
import { syncCrewConversation } from "../chat/crew.service"
import { closeOffers, reopenOffers } from "../offers/offers.queries"
import { offerToNewHolders } from "../offers/roleOffers.queries"
import { alertAbout, tellNotSelected } from "./shiftAlerts"
import { recordOnShift } from "./shiftHistory"
import { readShift, type ShiftRow } from "./shifts.queries"
import { offerLabel } from "./shiftWording"

/** Sends an "All in role" shift to those who have gained the role since. False if there are none. */
export async function offerToRole(tx: Tx, now: Date, shift: ShiftRow): Promise<boolean> {
  const to = await offerToNewHolders(tx, now, shift.id)
  if (to.length === 0) return false
  await alertAbout(tx, now, shift, { to, type: "offer", text: `New offer: ${offerLabel(shift)}` })
  const text = `Offered it to ${counted(to.length, "person", "people")} new to the role`
  await recordOnShift(tx, now, shift, { actorId: null, text, managersOnly: true })
  return true
}

async function offerOpenPlace(
  tx: Tx,
  now: Date,
  shift: ShiftRow,
  wasFreed: boolean,
): Promise<void> {
  const to = await reopenOffers(tx, shift, [
    "filled",
    "ended",
    ...(wasFreed ? ["passedOver" as const] : []),
  ])
  await alertAbout(tx, now, shift, {
    to,
    type: "offer",
    text: `A place has opened: ${offerLabel(shift)}`,
  })
  await offerToRole(tx, now, shift)
}

interface ShiftChange {
  /** The only people whose offers or bookings the caller changed. Absent if the shift itself changed. */
  userIds?: string[]
  /** Someone has just come off the shift, so those passed over at Confirm are asked again too. */
  placeFreed?: boolean
}

/**
 * Ends every change to a shift: brings its stored status and its offers into line with its times
 * and bookings, and tells open apps.
 */
export async function settleShift(
  tx: Tx,
  now: Date,
  id: string,
  { userIds, placeFreed = false }: ShiftChange = {},
): Promise<ShiftRow> {
  const shift = await readShift(tx, now, id)
  const { status } = shift
  const { count: moved } = await tx.shift.updateMany({
    where: { id, status: { not: status } },
    data: { status },
  })
  if ((moved || placeFreed) && status === "offered")
    await offerOpenPlace(tx, now, shift, placeFreed)
  if (moved && status === "completed") await closeOffers(tx, id, "ended")
  if (moved && status === "filled") {
    await tellNotSelected(tx, now, shift, await closeOffers(tx, id, "filled"))
  }
  await syncCrewConversation(tx, id)
  await announceShift(tx, id, { userIds, placesOnly: !!userIds && !moved && !placeFreed })
  return shift
}
