import type { Gateways } from "@/services/gateways/gateways"
import { type StorageGateway, USER_KEY_PREFIX } from "@/services/gateways/storage"
import { oweSignOut } from "@/services/session/owedSignOuts"
import { ACCOUNT_DELETED } from "@core/rules/account"

import { signedIn, signedOut } from "./sessionSlice"
import type { AppThunk } from "./types"

/** The keychain outlives a reinstall and this key does not, so a reinstall starts signed out. */
const SESSION_KEY = `${USER_KEY_PREFIX}session`

/** Undefined while a locked keychain withholds it, which says nothing about the session. */
function storedToken({ token }: Gateways): string | null | undefined {
  try {
    return token.read()
  } catch {
    return undefined
  }
}

export function beginSession(session: { token: string; userId: string }): AppThunk {
  return (dispatch, _, { storage, token }) => {
    try {
      // The token goes last, as other browser tabs take it as their cue.
      storage.write(SESSION_KEY, session.userId)
      token.write(session.token)
    } catch {
      // The code is spent, so the session runs on from memory until the app is closed.
      storage.remove(SESSION_KEY)
    }
    dispatch(signedIn(session))
  }
}

/** For a deleted account: drops even what a sign-out keeps, such as an unsynced check-in. */
export function forgetUser(storage: StorageGateway, userId: string): void {
  for (const key of storage.keys()) if (key.includes(userId)) storage.remove(key)
}

/** Forgets the session on this device. `reason` is shown on the sign-in screen. */
export function endSession(reason: string | null): AppThunk {
  return (dispatch, getState, gateways) => {
    const { storage, token } = gateways
    const { token: ended, userId } = getState().session
    dispatch(signedOut(reason))
    if (userId && reason === ACCOUNT_DELETED) forgetUser(storage, userId)
    const stored = storedToken(gateways)
    // Another browser tab has signed in since, and what is stored is that tab's.
    if (ended && stored && stored !== ended && storage.read(SESSION_KEY)) {
      return dispatch(restoreSession())
    }
    for (const key of storage.keys()) if (key.startsWith(USER_KEY_PREFIX)) storage.remove(key)
    // If this fails, the token is left without its key above, and the next start ends it.
    token.clear().catch(() => undefined)
  }
}

/** Reads the stored session. It runs again later if the keychain was locked. */
export function restoreSession(): AppThunk {
  return (dispatch, _, gateways) => {
    const userId = gateways.storage.read<string>(SESSION_KEY)
    const token = storedToken(gateways)
    if (userId && token !== null) dispatch(signedIn({ userId, token: token ?? null }))
    else if (userId || token) dispatch(signOut())
  }
}

/** Takes up a sign-in or a sign-out that was made in another browser tab. */
export function followOtherTab(): AppThunk {
  return (dispatch, getState, gateways) => {
    const { token } = getState().session
    if (storedToken(gateways) === token) return
    dispatch(token ? endSession(null) : restoreSession())
  }
}

/** Wipes the device at once, and ends the token on the server now or whenever it next can. */
export function signOut(): AppThunk {
  return (dispatch, getState, gateways) => {
    const token = getState().session.token ?? storedToken(gateways)
    // First, as it frees the room that a full disk would need for the note.
    dispatch(endSession(null))
    if (token) oweSignOut(gateways, token)
  }
}
