import { useRef, useState } from "react"

import { callRoute } from "@/services/api/client"
import type { Failure } from "@/services/api/failure"
import { useMe } from "@/services/hooks/useMe"
import { type Attempt, awaitCode } from "@/services/session/awaitCode"
import type { AwaitedCode } from "@/store/awaitedCodeSlice"
import { useAppDispatch } from "@/store/hooks"
import { meReceived } from "@/store/workspaceSlice"
import { accountRoutes as routes } from "@core/contract/account"

type Step =
  { name: "address"; failure?: Failure } | { name: "oldCode" | "newCode"; awaited: AwaitedCode }

interface AddressChange {
  step: Step
  newEmail: string
  start: (email: string) => Attempt
  verify: (code: string) => Attempt
  resend: () => Attempt
  restart: () => void
}

const SAME_ADDRESS = "That is already your address"

/** The new address, then a code to the old one, then a code to the new. */
export function useAddressChange(onChanged: () => void): AddressChange {
  const dispatch = useAppDispatch()
  const oldEmail = useMe().user.email
  const [step, setStep] = useState<Step>({ name: "address" })
  const [newEmail, setNewEmail] = useState("")
  // Kept across a restart, so that correcting the new address costs no second code to the old.
  const proof = useRef("")

  function mailOld(): Attempt {
    const request = dispatch(callRoute(routes.sendOldAddressCode, {}))
    return awaitCode(oldEmail, request, (awaited) => setStep({ name: "oldCode", awaited }))
  }

  async function mailNew(email: string): Attempt {
    const body = { email, proof: proof.current }
    const request = dispatch(callRoute(routes.sendNewAddressCode, { body }))
    const failure = await awaitCode(email, request, (awaited) =>
      setStep({ name: "newCode", awaited }),
    )
    if (failure?.code !== "proof_expired") return failure
    proof.current = ""
    return mailOld()
  }

  async function start(email: string): Attempt {
    if (email === oldEmail) {
      const details = { code: "same_email", message: SAME_ADDRESS, fields: { email: SAME_ADDRESS } }
      return { kind: "refused", message: SAME_ADDRESS, details }
    }
    setNewEmail(email)
    return proof.current ? mailNew(email) : mailOld()
  }

  async function proveOld(code: string): Attempt {
    const { data, error } = await dispatch(callRoute(routes.proveOldAddress, { body: { code } }))
    if (error) return error
    proof.current = data.proof
    const failure = await mailNew(newEmail)
    if (failure) setStep({ name: "address", failure })
    return undefined
  }

  async function proveNew(code: string): Attempt {
    const body = { email: newEmail, proof: proof.current, code }
    const { data, error } = await dispatch(callRoute(routes.changeAddress, { body }))
    if (error?.status === 409) setStep({ name: "address", failure: error })
    if (error) return error
    dispatch(meReceived(data))
    onChanged()
    return undefined
  }

  const atOld = step.name === "oldCode"
  return {
    step,
    newEmail,
    start,
    verify: (code) => (atOld ? proveOld(code) : proveNew(code)),
    resend: () => (atOld ? mailOld() : mailNew(newEmail)),
    restart: () => setStep({ name: "address" }),
  }
}
