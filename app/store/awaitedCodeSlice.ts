import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

import { signedIn } from "./sessionSlice"

/** A code that is on its way. Its times are deadlines, so they hold while the app is asleep. */
export interface AwaitedCode {
  email: string
  resendAt: number
  expiresAt: number
  /** Why no new code was sent this time, when none was. */
  heldBack?: "tooSoon" | "tooMany"
}

/** The sign-in code that this device is waiting for. */
export const awaitedCodeSlice = createSlice({
  name: "awaitedCode",
  initialState: null as AwaitedCode | null,
  reducers: {
    codeAwaited: (_, { payload }: PayloadAction<AwaitedCode>) => payload,
    codeAbandoned: () => null,
  },
  extraReducers: (builder) => {
    builder.addCase(signedIn, () => null)
  },
  selectors: { selectAwaitedCode: (awaited) => awaited },
})

export const { codeAwaited, codeAbandoned } = awaitedCodeSlice.actions
export const { selectAwaitedCode } = awaitedCodeSlice.selectors
