import { bookingsApi } from "@/services/api/bookingsApi"
import { homeApi } from "@/services/api/homeApi"
import { offersApi } from "@/services/api/offersApi"
import { offerClosed, offerOpened } from "@/store/closedOffersSlice"
import type { AppThunk, RootState } from "@/store/types"
import { membershipIn } from "@/store/workspaceSlice"
import type { Offer } from "@core/contract/offers"
import type { Shift } from "@core/contract/shifts"
import type { FrameOf } from "@core/contract/socket"

import { countAlerts } from "./alertPatches"
import { listOf, placeOffer } from "./offerLists"
import { rereadRequested, someTimeWithin } from "./rereads"

const REREAD_WITHIN_MS = 20_000

/** A frame, or the reply to the person's own answer, which carries no count. */
export type OfferNews =
  | FrameOf<"shift.places">
  | {
      type: "shift.changed"
      shift: Shift
      offer: Offer
      offersToAnswer?: number
      offerAlerts?: number
    }

type ShiftNews = Exclude<OfferNews, { type: "shift.places" }>

/** Says which cached replies to patch, by their endpoint and arguments. */
export type CacheFilter = (endpointName: string, args: unknown) => boolean

function offerLists(state: RootState): (typeof offersApi.endpoints.offerPages.Types.QueryArg)[] {
  return offersApi.util.selectCachedArgsForQuery(state, "offerPages")
}

function heldBy<Args>(endpointName: string, all: Args[], only: CacheFilter): Args[] {
  return all.filter((args) => only(endpointName, args))
}

function patchPlaces(
  { shiftId, filled, placesLeft }: FrameOf<"shift.places">,
  only: CacheFilter,
): AppThunk {
  return (dispatch, getState) => {
    for (const args of heldBy("offerPages", offerLists(getState()), only)) {
      const { data } = offersApi.endpoints.offerPages.select(args)(getState())
      // Most frames are about a shift that only one of the lists holds.
      if (!data?.pages.some(({ items }) => items.some((row) => row.shiftId === shiftId))) continue
      dispatch(
        offersApi.util.updateQueryData("offerPages", args, ({ pages }) => {
          const row = pages.flatMap(({ items }) => items).find((one) => one.shiftId === shiftId)
          if (row) Object.assign(row.shift, { filled, placesLeft })
        }),
      )
    }
    for (const args of heldBy("readOwnShift", [{ params: { id: shiftId } }], only)) {
      dispatch(
        bookingsApi.util.updateQueryData("readOwnShift", args, ({ shift }) => {
          Object.assign(shift, { filled, placesLeft })
        }),
      )
    }
  }
}

function patchOffer({ shift, offer, offersToAnswer }: ShiftNews, only: CacheFilter): AppThunk {
  return (dispatch, getState) => {
    const own = { ...offer, shift }
    const list = listOf(own, membershipIn(getState().workspace.me, shift.orgId)?.jobRoles ?? [])
    dispatch(list === "open" ? offerOpened(offer.id) : offerClosed(own))

    let isWhole = true
    for (const args of heldBy("offerPages", offerLists(getState()), only)) {
      const belongs = list === (args.query?.show ?? "open")
      dispatch(
        offersApi.util.updateQueryData("offerPages", args, ({ pages }) => {
          isWhole = placeOffer(pages, own, belongs) && isWhole
        }),
      )
    }
    if (!isWhole) {
      dispatch(rereadRequested({ topics: ["offers"], afterMs: someTimeWithin(REREAD_WITHIN_MS) }))
    }

    for (const args of heldBy("readOwnShift", [{ params: { id: shift.id } }], only)) {
      dispatch(
        bookingsApi.util.updateQueryData("readOwnShift", args, (held) => {
          Object.assign(held, { shift, offer })
        }),
      )
    }
    if (offersToAnswer === undefined) return
    const homes = homeApi.util.selectCachedArgsForQuery(getState(), "staffHome")
    for (const args of heldBy("staffHome", homes, only)) {
      dispatch(
        homeApi.util.updateQueryData("staffHome", args, (home) => {
          home.offersToAnswer = offersToAnswer
        }),
      )
    }
    const managerHomes = homeApi.util.selectCachedArgsForQuery(getState(), "managerHome")
    for (const args of heldBy("managerHome", managerHomes, only)) {
      dispatch(
        homeApi.util.updateQueryData("managerHome", args, (home) => {
          home.ownOffers = offersToAnswer
        }),
      )
    }
  }
}

/** An offer's alerts count on the bell only while it is pending. Call this before `patchOffers`. */
export function recountOfferAlerts({ offer, offerAlerts = 0 }: ShiftNews): AppThunk {
  return (dispatch, getState) => {
    if (offerAlerts === 0) return
    const pages = offersApi.endpoints.offerPages.select({})(getState()).data?.pages
    const held = pages?.flatMap(({ items }) => items).find(({ id }) => id === offer.id)
    const isPending = offer.status === "pending"
    if (!held && (!pages || pages.at(-1)?.nextCursor)) {
      const afterMs = someTimeWithin(REREAD_WITHIN_MS)
      if (!isPending) dispatch(rereadRequested({ topics: ["alerts"], afterMs }))
    } else if (isPending !== (held?.status === "pending")) {
      // The alert that says that it has opened is counted when it arrives.
      dispatch(countAlerts(isPending ? offerAlerts - 1 : -offerAlerts))
    }
  }
}

/** Writes the news into the replies that show it, so that nothing has to be read. */
export function patchOffers(news: OfferNews, only: CacheFilter = () => true): AppThunk {
  return news.type === "shift.places" ? patchPlaces(news, only) : patchOffer(news, only)
}
