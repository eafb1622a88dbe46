import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

import { signedOut } from "./sessionSlice"

export interface ShareRef {
  conversationId: string
  messageId: string
}

export interface ShareState {
  /** The one live location that this device is sending. `endsAt` is on the device's own clock. */
  running: (ShareRef & { endsAt: number }) | null
  /** Shares that were stopped here, until the server has erased them. */
  stopping: ShareRef[]
  /** The last share ended because the device would not go on reading its position. */
  brokeOff: boolean
}

const initialState: ShareState = { running: null, stopping: [], brokeOff: false }

export const shareSlice = createSlice({
  name: "share",
  initialState,
  reducers: {
    shareRestored: (_, { payload }: PayloadAction<ShareState>) => payload,
    shareBegan: (state, { payload }: PayloadAction<ShareRef & { endsAt: number }>) => ({
      running: payload,
      stopping: state.running ? [...state.stopping, state.running] : state.stopping,
      brokeOff: false,
    }),
    shareStopped: (state, { payload }: PayloadAction<ShareRef & { brokeOff?: boolean }>) => {
      if (state.running?.messageId === payload.messageId) state.running = null
      state.stopping.push(payload)
      state.brokeOff = payload.brokeOff ?? false
    },
    /** The server no longer has it. */
    shareErased: (state, { payload: messageId }: PayloadAction<string>) => {
      if (state.running?.messageId === messageId) state.running = null
      if (!state.stopping.some((ref) => ref.messageId === messageId)) return
      state.stopping = state.stopping.filter((ref) => ref.messageId !== messageId)
    },
    breakOffDismissed: (state) => {
      state.brokeOff = false
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedOut, () => initialState)
  },
})

export const { shareRestored, shareBegan, shareStopped, shareErased, breakOffDismissed } =
  shareSlice.actions
