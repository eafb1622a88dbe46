import { callRoute } from "@/services/api/client"
import type { Outcome } from "@/services/api/readReply"
import { type Attempt, awaitCode, noteEnding } from "@/services/session/awaitCode"
import { readDeviceKeys } from "@/services/session/deviceKeys"
import { forgetDeletedAccount } from "@/services/session/signInThunks"
import { codeAbandoned } from "@/store/awaitedCodeSlice"
import type { AppThunk } from "@/store/types"
import { selectMe } from "@/store/workspaceSlice"
import { accountRoutes as routes } from "@core/contract/account"
import type { ReplyOf } from "@core/contract/route"

// Deleting an account with nothing but an emailed code.

export type ProvedAccount = ReplyOf<typeof routes.proveDeletion>["account"]

export function requestDeletionCode(email: string): AppThunk<Attempt> {
  return (dispatch, _, { storage }) => {
    const body = { email, deviceKey: readDeviceKeys(storage) }
    return dispatch(awaitCode("deleteAccount", email, callRoute(routes.sendDeletionCode, { body })))
  }
}

export function proveDeletion(
  email: string,
  code: string,
): AppThunk<Promise<Outcome<{ account: ProvedAccount }>>> {
  return async (dispatch, _, { storage }) => {
    const body = { email, code, deviceKey: readDeviceKeys(storage) }
    const outcome = await dispatch(callRoute(routes.proveDeletion, { body }))
    dispatch(noteEnding("deleteAccount", email, outcome.error))
    if (outcome.data) dispatch(codeAbandoned("deleteAccount"))
    return outcome
  }
}

export function deleteByProof(email: string, proof: string, confirm: string): AppThunk<Attempt> {
  return async (dispatch, getState) => {
    const user = selectMe(getState())?.user
    const { error } = await dispatch(callRoute(routes.deleteByProof, { body: { proof, confirm } }))
    if (!error && user?.email === email) dispatch(forgetDeletedAccount(user.id))
    return error
  }
}
