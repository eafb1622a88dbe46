import { useState } from "react"

import { callRoute } from "@/services/api/client"
import type { Failure } from "@/services/api/failure"
import { type Attempt, awaitCode } from "@/services/session/awaitCode"
import { forgetDeletedAccount } from "@/services/session/signInThunks"
import type { AwaitedCode } from "@/store/awaitedCodeSlice"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { selectMe } from "@/store/workspaceSlice"
import { accountRoutes as routes, type DeletionPreview } from "@core/contract/account"

type Step =
  | { name: "address"; failure?: Failure }
  | { name: "code"; awaited: AwaitedCode }
  | { name: "confirm"; account: DeletionPreview & { proof: string } }
  | { name: "noAccount" }
  | { name: "deleted" }

interface DeletionByCode {
  step: Step
  email: string
  send: (email: string) => Attempt
  verify: (code: string) => Attempt
  confirm: (proof: string, word: string) => Attempt
  restart: () => void
}

/** Deleting an account with nothing but an emailed code. */
export function useDeletionByCode(): DeletionByCode {
  const dispatch = useAppDispatch()
  const signedInUser = useAppSelector(selectMe)?.user
  const [step, setStep] = useState<Step>({ name: "address" })
  const [email, setEmail] = useState("")

  function send(to: string): Attempt {
    setEmail(to)
    const request = dispatch(callRoute(routes.sendDeletionCode, { body: { email: to } }))
    return awaitCode(to, request, (awaited) => setStep({ name: "code", awaited }))
  }

  async function verify(code: string): Attempt {
    const { data, error } = await dispatch(
      callRoute(routes.proveDeletion, { body: { email, code } }),
    )
    if (data)
      setStep(data.account ? { name: "confirm", account: data.account } : { name: "noAccount" })
    return error
  }

  async function confirm(proof: string, word: string): Attempt {
    const body = { proof, confirm: word }
    const { error } = await dispatch(callRoute(routes.deleteByProof, { body }))
    if (error?.code === "proof_expired") setStep({ name: "address", failure: error })
    if (error) return error
    setStep({ name: "deleted" })
    if (signedInUser?.email === email) dispatch(forgetDeletedAccount(signedInUser.id))
    return undefined
  }

  return { step, email, send, verify, confirm, restart: () => setStep({ name: "address" }) }
}
