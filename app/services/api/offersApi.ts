import { offerRoutes } from "@core/contract/offers"

import { api } from "./api"
import { mutationEndpoint, pagedEndpoint } from "./endpoints"

const WORK = ["shifts", "offers", "bookings"] as const

/** A person's own offers. */
export const offersApi = api.injectEndpoints({
  endpoints: (build) => ({
    offerPages: pagedEndpoint(build, offerRoutes.listAllOwnOffers, ["offers"]),
    // In a rush, reads after each accept would slow the next. `offerUpdates` makes the fewest.
    acceptOffer: mutationEndpoint(build, offerRoutes.acceptOffer, []),
    markAvailable: mutationEndpoint(build, offerRoutes.markAvailable, WORK),
    declineOffer: mutationEndpoint(build, offerRoutes.declineOffer, WORK),
  }),
})

export const { useOfferPagesInfiniteQuery } = offersApi
