import type { Context } from "../../context"
import { transact } from "../shared/transaction"
import { alertAbout } from "../shifts/shiftAlerts"
import { readShift } from "../shifts/shifts.queries"
import { offerLabel, shiftLabel } from "../shifts/shiftWording"
import { takeOutdatedOffers } from "./offerUpdates.queries"

/**
 * Tells people who were mailed or pushed an offer that it has since changed or been cancelled. A
 * job does this, and not the edit, because a mail may be on its way as the edit commits.
 */
export function tellOfOutdatedOffers(ctx: Context): Promise<void> {
  return transact(ctx, async (tx, now) => {
    for (const { shiftId, userIds: to } of await takeOutdatedOffers(tx, now)) {
      const shift = await readShift(tx, now, shiftId)
      const news =
        shift.status === "cancelled"
          ? ({
              type: "offerCancelled",
              text: `${shiftLabel(shift)}, which you were offered, has been cancelled`,
            } as const)
          : ({
              type: "offerChanged",
              text: `An offer has changed. It is now: ${offerLabel(shift)}`,
            } as const)
      await alertAbout(tx, now, shift, { to, ...news })
    }
  })
}
