import { createAction, isAnyOf, type Middleware } from "@reduxjs/toolkit"

import { bookingsApi } from "@/services/api/bookingsApi"
import { mayHaveChanged } from "@/services/api/endpoints"
import { asFailure, type Failure } from "@/services/api/failure"
import { homeApi } from "@/services/api/homeApi"
import { offersApi } from "@/services/api/offersApi"
import type { AppDispatch, RootState } from "@/store/types"

import { type OfferNews, patchOffers, recountOfferAlerts } from "./offerPatches"
import { rereadRequested } from "./rereads"

/** The socket asks for the same read, and usually sooner. Then it is made only once. */
const AFTER_OWN_ACCEPT_MS = 3000

export const offerNewsArrived = createAction<OfferNews>("live/offerNewsArrived")

const { acceptOffer, offerPages } = offersApi.endpoints
const { staffHome, managerHome } = homeApi.endpoints
const PATCHED = [offerPages, bookingsApi.endpoints.readOwnShift, staffHome, managerHome]
const CALLS = [...PATCHED, acceptOffer]

const callBegan = isAnyOf(...CALLS.map(({ matchPending }) => matchPending))
const callFailed = isAnyOf(...CALLS.map(({ matchRejected }) => matchRejected))
const readArrived = isAnyOf(...PATCHED.map(({ matchFulfilled }) => matchFulfilled))

interface CallAction {
  meta: { requestId: string; arg: { endpointName: string; originalArgs: unknown } }
}

/**
 * Keeps the person's offers current from the socket and from their own accepts. A reply can be
 * older than news that overtook it, so such news is applied again on top of the reply.
 */
export const offerUpdates: Middleware<object, RootState, AppDispatch> = ({ dispatch }) => {
  const overtaken = new Map<string, OfferNews[]>()

  function takeNewsSince({ meta }: CallAction): OfferNews[] {
    const news = overtaken.get(meta.requestId) ?? []
    overtaken.delete(meta.requestId)
    return news
  }

  function afterRefusal(failure: Failure, offerId: string, news: OfferNews[]): void {
    const hasHeard = news.some((one) => "offer" in one && one.offer.id === offerId)
    if (failure.code === "shift_filled" && hasHeard) return
    if (failure.code === "shift_filled") dispatch(rereadRequested({ topics: ["offers"] }))
    else if (mayHaveChanged(failure)) dispatch(rereadRequested({ topics: ["offers", "bookings"] }))
  }

  return (next) => (action) => {
    if (offerNewsArrived.match(action)) {
      overtaken.forEach((news) => news.push(action.payload))
      if (action.payload.type === "shift.changed") dispatch(recountOfferAlerts(action.payload))
      return dispatch(patchOffers(action.payload))
    }
    const result = next(action)
    if (callBegan(action)) overtaken.set((action as CallAction).meta.requestId, [])
    else if (acceptOffer.matchFulfilled(action)) {
      const { shift, ...offer } = action.payload
      const reply: OfferNews = { type: "shift.changed", shift, offer }
      for (const news of [reply, ...takeNewsSince(action)]) dispatch(offerNewsArrived(news))
      dispatch(rereadRequested({ topics: ["bookings"], afterMs: AFTER_OWN_ACCEPT_MS }))
    } else if (acceptOffer.matchRejected(action)) {
      const { id } = action.meta.arg.originalArgs.params
      afterRefusal(asFailure(action.payload), id, takeNewsSince(action))
    } else if (callFailed(action)) takeNewsSince(action as CallAction)
    else if (readArrived(action)) {
      const { endpointName, originalArgs } = (action as CallAction).meta.arg
      const isThisRead = (name: string, args: unknown): boolean =>
        name === endpointName && JSON.stringify(args) === JSON.stringify(originalArgs)
      for (const news of takeNewsSince(action as CallAction))
        dispatch(patchOffers(news, isThisRead))
    }
    return result
  }
}
