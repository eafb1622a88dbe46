import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

import { signedOut } from "./sessionSlice"

export type LocalCheckIn = { bookingId: string; at: string; clockErrorSec?: number } & (
  { state: "waiting" | "sent" } | { state: "refused"; message: string }
)

/** What has become of the signed-in user's check-ins on this device, by booking. */
const initialState: Partial<Record<string, LocalCheckIn>> = {}

export const checkInsSlice = createSlice({
  name: "checkIns",
  initialState,
  reducers: {
    checkInNoted: (state, { payload }: PayloadAction<LocalCheckIn>) => {
      state[payload.bookingId] = payload
    },
    checkInSettled: (state, { payload: bookingId }: PayloadAction<string>) => {
      delete state[bookingId]
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState)
  },
})

export const { checkInNoted, checkInSettled } = checkInsSlice.actions
