import { createSlice, type PayloadAction } from "@reduxjs/toolkit"

export interface SessionState {
  /** Null while signed out. */
  userId: string | null
  /** Null while signed out, and while a locked keychain withholds it. */
  token: string | null
  /** Why the last session ended, when the user did not ask for it. */
  endedBecause: string | null
}

const initialState: SessionState = { userId: null, token: null, endedBecause: null }

export const sessionSlice = createSlice({
  name: "session",
  initialState,
  reducers: {
    signedIn: (_, { payload }: PayloadAction<{ userId: string; token: string | null }>) => ({
      ...payload,
      endedBecause: null,
    }),
    signedOut: (_, { payload }: PayloadAction<string | null>) => ({
      ...initialState,
      endedBecause: payload,
    }),
  },
  selectors: {
    selectUserId: (session) => session.userId,
    selectToken: (session) => session.token,
  },
})

export const { signedIn, signedOut } = sessionSlice.actions
export const { selectUserId, selectToken } = sessionSlice.selectors
