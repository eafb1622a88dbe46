import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

import { signedOut } from "./sessionSlice"

export interface ShareRef {
  conversationId: string
  messageId: string
}

export interface ShareState {
  /** The one live location that this device is sending. `endsAt` is on the server's clock. */
  running: (ShareRef & { endsAt: number }) | null
  /** Set while the running share's points are not getting through, or none can be read. */
  stalled?: boolean
  /** Shares that were stopped here, until the server has erased them or they have run out. */
  stopping: (ShareRef & { endsAt: number })[]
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
    shareStalled: (state, { payload }: PayloadAction<boolean>) => {
      state.stalled = payload
    },
    shareStopped: (
      state,
      {
        payload: { brokeOff = false, ...share },
      }: PayloadAction<ShareRef & { endsAt: number; brokeOff?: boolean }>,
    ) => {
      if (state.running?.messageId === share.messageId) state.running = null
      state.stopping.push(share)
      state.brokeOff = brokeOff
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

export const {
  shareRestored,
  shareBegan,
  shareStalled,
  shareStopped,
  shareErased,
  breakOffDismissed,
} = shareSlice.actions
