import { USER_KEY_PREFIX } from "@/services/gateways/storage"

import { signedIn, signedOut } from "./sessionSlice"
import type { AppThunk } from "./types"

/** The keychain outlives a reinstall and this key does not, so a reinstall starts signed out. */
const SESSION_KEY = `${USER_KEY_PREFIX}session`

export function beginSession(session: { token: string; userId: string }): AppThunk {
  return (dispatch, _, { storage, token }) => {
    token.write(session.token)
    storage.write(SESSION_KEY, session.userId)
    dispatch(signedIn(session))
  }
}

/** Forgets the session on this device. `reason` is shown on the sign-in screen. */
export function endSession(reason: string | null): AppThunk {
  return (dispatch, _, { storage, token }) => {
    dispatch(signedOut(reason))
    for (const key of storage.keys()) if (key.startsWith(USER_KEY_PREFIX)) storage.remove(key)
    token.clear().catch(() => undefined)
  }
}

/** Reads the stored session. It runs again later if the keychain was locked. */
export function restoreSession(): AppThunk {
  return (dispatch, _, { storage, token }) => {
    const userId = storage.read<string>(SESSION_KEY)
    if (!userId) return
    let stored: string | null
    try {
      stored = token.read()
    } catch {
      dispatch(signedIn({ userId, token: null }))
      return
    }
    dispatch(stored ? signedIn({ userId, token: stored }) : endSession(null))
  }
}

export function signOut(): AppThunk {
  return (dispatch, getState, { http }) => {
    const headers = { Authorization: `Bearer ${getState().session.token}` }
    dispatch(endSession(null))
    void http.post("/auth/sign-out", {}, { headers })
  }
}
