import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

import type { OwnOffer } from "@core/contract/offers"

import { signedOut } from "./sessionSlice"

const MAX_KEPT = 100

/** The offers that lately left the open list, as they are now, so that a card can say why. */
export const closedOffersSlice = createSlice({
  name: "closedOffers",
  initialState: [] as OwnOffer[],
  reducers: {
    offerClosed: (offers, { payload }: PayloadAction<OwnOffer>) =>
      [payload, ...offers.filter(({ id }) => id !== payload.id)].slice(0, MAX_KEPT),
    offerOpened: (offers, { payload: offerId }: PayloadAction<string>) =>
      offers.some(({ id }) => id === offerId) ? offers.filter(({ id }) => id !== offerId) : offers,
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => [])
  },
  selectors: {
    selectClosedOffer: (offers, offerId: string) => offers.find(({ id }) => id === offerId),
  },
})

export const { offerClosed, offerOpened } = closedOffersSlice.actions
export const { selectClosedOffer } = closedOffersSlice.selectors
