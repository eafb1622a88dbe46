import type { Tx } from "../../database/client"
import { offerToRole, settleShift } from "../shifts/settleShift"
import { readShifts } from "../shifts/shifts.queries"
import { lockRoleShifts } from "./roleOffers.queries"

/**
 * Offers people the open shifts that went to "All in role" before they held that role. Call it
 * after they have gained a job role, or have become active again.
 */
export async function offerOpenShifts(
  tx: Tx,
  now: Date,
  { orgId, userIds }: { orgId: string; userIds: string[] },
): Promise<void> {
  if (userIds.length === 0) return
  const ids = await lockRoleShifts(tx, now, orgId, userIds)
  for (const shift of await readShifts(tx, now, ids)) {
    if (await offerToRole(tx, now, shift)) await settleShift(tx, now, shift.id)
  }
}
