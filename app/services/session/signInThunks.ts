import { callRoute } from "@/services/api/client"
import { codeAwaited } from "@/store/awaitedCodeSlice"
import { beginSession, endSession } from "@/store/sessionThunks"
import type { AppThunk } from "@/store/types"
import { accountRoutes } from "@core/contract/account"
import { signInRoutes } from "@core/contract/signIn"

import { type Attempt, awaitCode } from "./awaitCode"

const ACCOUNT_DELETED = "Your account has been deleted."

export function requestSignInCode(email: string): AppThunk<Attempt> {
  return (dispatch) =>
    awaitCode(
      email,
      dispatch(callRoute(signInRoutes.sendSignInCode, { body: { email } })),
      (awaited) => dispatch(codeAwaited(awaited)),
    )
}

export function signInWithCode(email: string, code: string): AppThunk<Attempt> {
  return async (dispatch, _, { deviceName }) => {
    const body = { email, code, deviceName: deviceName().slice(0, 100) }
    const { data, error } = await dispatch(callRoute(signInRoutes.verifySignInCode, { body }))
    if (data) dispatch(beginSession({ token: data.token, userId: data.user.id }))
    return error
  }
}

/** Also drops what a sign-out keeps for a person's return, such as an unsynced check-in. */
export function forgetDeletedAccount(userId: string): AppThunk {
  return (dispatch, getState, { storage }) => {
    // The closing socket may have signed the device out already, without knowing why.
    if ((getState().session.userId ?? userId) === userId) dispatch(endSession(ACCOUNT_DELETED))
    for (const key of storage.keys()) if (key.includes(userId)) storage.remove(key)
  }
}

export function deleteOwnAccount(confirm: string): AppThunk<Attempt> {
  return async (dispatch, getState) => {
    const { userId, token } = getState().session
    // Naming the token keeps the reply, even if the session ends before it arrives.
    const asUser = { token: token ?? undefined }
    const { error } = await dispatch(
      callRoute(accountRoutes.deleteMe, { body: { confirm } }, asUser),
    )
    if (!error && userId) dispatch(forgetDeletedAccount(userId))
    const isDead = error?.kind === "refused" && error.status === 401
    if (isDead && getState().session.token === token) dispatch(endSession(error.message))
    return error
  }
}
