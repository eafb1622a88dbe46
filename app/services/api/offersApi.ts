import { offerRoutes } from "@core/contract/offers"

import { api } from "./api"
import { mutationEndpoint, pagedEndpoint } from "./endpoints"

const WORK = ["shifts", "offers", "bookings"] as const

/** A person's own offers. */
export const offersApi = api.injectEndpoints({
  endpoints: (build) => ({
    ownOfferPages: pagedEndpoint(build, offerRoutes.listOwnOffers, ["offers"]),
    acceptOffer: mutationEndpoint(build, offerRoutes.acceptOffer, WORK),
    markAvailable: mutationEndpoint(build, offerRoutes.markAvailable, WORK),
    declineOffer: mutationEndpoint(build, offerRoutes.declineOffer, WORK),
  }),
})

export const { useOwnOfferPagesInfiniteQuery } = offersApi
