import { callRoute } from "@/services/api/client"
import { type Attempt, awaitCode, isLiveFor, noteEnding } from "@/services/session/awaitCode"
import {
  type AddressChange,
  addressChangeAdvanced,
  addressChangeEnded,
  codeAbandoned,
  selectAddressChange,
  selectAwaitedCode,
} from "@/store/awaitedCodeSlice"
import type { AppThunk } from "@/store/types"
import { meReceived } from "@/store/workspaceSlice"
import { accountRoutes as routes } from "@core/contract/account"

// A change of address takes the new address, then a code to the old one, then a code to the new.

const SAME_ADDRESS = "That is already your address"

/** Mails the code that comes next: to the old address until it is proved, and then to the new. */
export function mailNextCode(
  oldEmail: string,
  { newEmail, proof }: AddressChange,
): AppThunk<Attempt> {
  return async (dispatch) => {
    if (proof) {
      const request = callRoute(routes.sendNewAddressCode, { body: { email: newEmail, proof } })
      const failure = await dispatch(awaitCode("changeEmail", newEmail, request))
      if (failure?.code !== "proof_expired") return failure
      dispatch(addressChangeAdvanced({ newEmail, proof: null }))
    }
    return dispatch(awaitCode("changeEmail", oldEmail, callRoute(routes.sendOldAddressCode, {})))
  }
}

export function startAddressChange(oldEmail: string, newEmail: string): AppThunk<Attempt> {
  return async (dispatch, getState) => {
    if (newEmail === oldEmail) {
      const details = { code: "same_email", message: SAME_ADDRESS, fields: { email: SAME_ADDRESS } }
      return { kind: "refused", message: SAME_ADDRESS, details }
    }
    // The proof is kept, so that correcting the new address costs no second code to the old.
    const change = { newEmail, proof: selectAddressChange(getState())?.proof ?? null }
    dispatch(addressChangeAdvanced(change))
    const awaited = selectAwaitedCode(getState(), "changeEmail")
    if (isLiveFor(awaited, change.proof ? newEmail : oldEmail)) return undefined
    return dispatch(mailNextCode(oldEmail, change))
  }
}

export function proveOldAddress(
  oldEmail: string,
  newEmail: string,
  code: string,
): AppThunk<Attempt> {
  return async (dispatch) => {
    const { data, error } = await dispatch(callRoute(routes.proveOldAddress, { body: { code } }))
    dispatch(noteEnding("changeEmail", oldEmail, error))
    if (error) return error
    dispatch(addressChangeAdvanced({ newEmail, proof: data.proof }))
    dispatch(codeAbandoned("changeEmail"))
    return undefined
  }
}

export function proveNewAddress(
  { newEmail, proof }: AddressChange,
  code: string,
): AppThunk<Attempt> {
  return async (dispatch) => {
    const body = { email: newEmail, proof: proof ?? "", code }
    const { data, error } = await dispatch(callRoute(routes.changeAddress, { body }))
    dispatch(noteEnding("changeEmail", newEmail, error))
    if (error?.status === 409) dispatch(codeAbandoned("changeEmail"))
    if (error) return error
    dispatch(meReceived(data))
    dispatch(addressChangeEnded())
    return undefined
  }
}
