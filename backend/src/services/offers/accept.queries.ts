import type { Tx } from "../../database/client"
import { anyOf } from "../shared/stablePlans"

/** Each offer's shift, in the order asked for. It runs for every tap in a rush. */
export async function shiftIdsOf(db: Tx, offerIds: string[]): Promise<(string | undefined)[]> {
  const offers = await db.$queryRaw<{ id: string; shiftId: string }[]>`
    SELECT id, "shiftId" FROM "Offer" WHERE id = ${anyOf(offerIds)}`
  return offerIds.map((offerId) => offers.find(({ id }) => id === offerId)?.shiftId)
}
