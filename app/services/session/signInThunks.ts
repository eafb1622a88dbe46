import { accountApi } from "@/services/api/accountApi"
import { callRoute } from "@/services/api/client"
import { beginSession, endSession, forgetUser } from "@/store/sessionThunks"
import type { AppThunk } from "@/store/types"
import { moved } from "@/store/workspaceSlice"
import { accountRoutes } from "@core/contract/account"
import { signInRoutes } from "@core/contract/signIn"

import { type Attempt, awaitCode, noteEnding } from "./awaitCode"
import { keepDeviceKey, readDeviceKeys } from "./deviceKeys"

export function requestSignInCode(email: string): AppThunk<Attempt> {
  return (dispatch, _, { storage }) => {
    const body = { email, deviceKey: readDeviceKeys(storage) }
    return dispatch(awaitCode("signIn", email, callRoute(signInRoutes.sendSignInCode, { body })))
  }
}

/** Someone with no organisation sees their invitations on Join. Anyone else is taken to them. */
function showInvitations(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const { data } = await dispatch(accountApi.endpoints.readMe.initiate({}, { subscribe: false }))
    const { orgId, myWork, destination } = getState().workspace
    if (!data?.invitations.length || !orgId || destination) return
    dispatch(moved({ orgId, myWork, destination: { screen: "Invitation" } }))
  }
}

export function signInWithCode(email: string, code: string): AppThunk<Attempt> {
  return async (dispatch, _, { deviceName, storage }) => {
    const device = { deviceName: deviceName().slice(0, 100), deviceKey: readDeviceKeys(storage) }
    const body = { email, code, ...device }
    const { data, error } = await dispatch(callRoute(signInRoutes.verifySignInCode, { body }))
    dispatch(noteEnding("signIn", email, error))
    if (error) return error
    dispatch(beginSession({ token: data.token, userId: data.user.id }))
    keepDeviceKey(storage, data.deviceKey)
    void dispatch(showInvitations())
    return undefined
  }
}

export function forgetDeletedAccount(userId: string): AppThunk {
  return (dispatch, getState, { storage }) => {
    // The closing socket may have signed the device out already.
    if ((getState().session.userId ?? userId) === userId) {
      dispatch(endSession("Your account has been deleted."))
    }
    forgetUser(storage, userId)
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
    // When the first reply is lost, the repeat finds the account already gone.
    if (userId && (!error || error.code === "account_deleted")) {
      dispatch(forgetDeletedAccount(userId))
      return undefined
    }
    const isDead = error?.kind === "refused" && error.status === 401
    if (isDead && getState().session.token === token) dispatch(endSession(error.message))
    return error
  }
}
