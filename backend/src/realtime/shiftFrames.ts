import { offer as offerSchema } from "@core/contract/offers"
import { shift as shiftSchema } from "@core/contract/shifts"

import type { Context } from "../context"
import { readShifts } from "../services/shifts/shifts.queries"
import { selectBookedIds, selectRecipientIds, selectRecipients } from "./audiences.queries"
import type { Reread } from "./changes"
import type { Hub } from "./hub"
import type { ShiftChange } from "./signals"

/** One change for each shift, as wide as the widest of those given. */
export function mergeShiftChanges(changes: ShiftChange[]): ShiftChange[] {
  const byShift = new Map<string, ShiftChange>()
  for (const change of changes) {
    const earlier = byShift.get(change.shiftId) ?? change
    byShift.set(change.shiftId, {
      shiftId: change.shiftId,
      userIds: earlier.userIds &&
        change.userIds && [...new Set([...earlier.userIds, ...change.userIds])],
      placesOnly: Boolean(earlier.placesOnly && change.placesOnly),
    })
  }
  return [...byShift.values()]
}

/**
 * Sends the shift as it is now to the people who were offered it, each with their own offer and
 * nobody else's. Returns who must read more: its managers, and those whose bookings changed.
 */
export async function deliverShift(
  { db, clock }: Context,
  hub: Hub,
  { shiftId, userIds, placesOnly }: ShiftChange,
): Promise<Reread[]> {
  const now = clock.now()
  const [row] = await readShifts(db, now, [shiftId])
  // Only a draft can be deleted, and it was offered to nobody.
  if (!row) return []
  const shift = shiftSchema.parse(row)
  const connected = (await selectRecipientIds(db, shiftId)).filter((userId) => hub.has(userId))
  const isBystander = (userId: string): boolean => Boolean(placesOnly) && !userIds?.includes(userId)

  const { filled, placesLeft } = shift
  hub.send(connected.filter(isBystander), { type: "shift.places", shiftId, filled, placesLeft })

  const affected = connected.filter((userId) => !isBystander(userId))
  const recipients = affected.length > 0 ? await selectRecipients(db, now, shiftId, affected) : []
  for (const { offersToAnswer, offerAlerts, sentAt, respondedAt, ...rest } of recipients) {
    const times = { sentAt: new Date(sentAt), respondedAt: respondedAt && new Date(respondedAt) }
    const offer = offerSchema.parse({ ...rest, ...times })
    // The shift has been through its schema once, which is enough for everyone.
    hub.sendText(
      offer.userId,
      JSON.stringify({ type: "shift.changed", shift, offer, offersToAnswer, offerAlerts }),
    )
  }

  return [
    { topics: ["shifts", "offers", "bookings"], managersOf: shift.orgId, shiftId },
    { topics: ["bookings"], userIds: userIds ?? (await selectBookedIds(db, shiftId)) },
  ]
}
