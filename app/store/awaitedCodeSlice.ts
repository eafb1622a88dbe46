import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

import type { Failure } from "@/services/api/failure"

import { signedIn, signedOut } from "./sessionSlice"

/** The journeys that wait for an emailed code. */
export type CodeFlow = "signIn" | "deleteAccount" | "changeEmail"

/** A code that was asked for. Its times are deadlines, so they hold while the app is asleep. */
export interface AwaitedCode {
  email: string
  askedAt: number
  resendAt: number
  /** When the newest code stops working. It is in the past if none works. */
  expiresAt: number
  /** What the server last said, if that was not simply that a code was sent. */
  note?: "tooSoon" | "tooMany" | "slowMail" | "locked" | "paused"
}

/** How far a change of address has got. */
export interface AddressChange {
  newEmail: string
  /** Shows that the old address's code was right. Null until then. */
  proof: string | null
  /** Why a later step sent the user back to the address. */
  failure?: Failure
}

export interface AwaitedCodes {
  codes: Partial<Record<CodeFlow, AwaitedCode>>
  addressChange?: AddressChange
  /** The address from an invitation's link, which sign-in starts with. It lasts until sign-out. */
  invitedEmail?: string
}

const initialState: AwaitedCodes = { codes: {} }

/** The codes that this device is waiting for. They are saved, so that a reload spends no new one. */
export const awaitedCodeSlice = createSlice({
  name: "awaitedCode",
  initialState,
  reducers: {
    codesRestored: (_, { payload }: PayloadAction<AwaitedCodes>) => payload,
    codeAwaited: (state, { payload }: PayloadAction<{ flow: CodeFlow; awaited: AwaitedCode }>) => {
      state.codes[payload.flow] = payload.awaited
    },
    codeAbandoned: (state, { payload: flow }: PayloadAction<CodeFlow>) => {
      delete state.codes[flow]
    },
    addressChangeAdvanced: (state, { payload }: PayloadAction<AddressChange>) => {
      state.addressChange = payload
    },
    addressChangeFailed: (state, { payload }: PayloadAction<Failure>) => {
      if (state.addressChange) state.addressChange.failure = payload
    },
    addressChangeEnded: (state) => {
      delete state.addressChange
      delete state.codes.changeEmail
    },
    invitationOpened: (state, { payload }: PayloadAction<string>) => {
      state.invitedEmail = payload
    },
  },
  extraReducers: (builder) => {
    builder.addCase(signedIn, (state) => {
      delete state.codes.signIn
    })
    builder.addCase(signedOut, () => initialState)
  },
  selectors: {
    selectAwaitedCode: (state, flow: CodeFlow) => state.codes[flow],
    selectAddressChange: (state) => state.addressChange,
    selectInvitedEmail: (state) => state.invitedEmail,
  },
})

export const {
  codesRestored,
  codeAwaited,
  codeAbandoned,
  addressChangeAdvanced,
  addressChangeFailed,
  addressChangeEnded,
  invitationOpened,
} = awaitedCodeSlice.actions
export const { selectAwaitedCode, selectAddressChange, selectInvitedEmail } =
  awaitedCodeSlice.selectors
