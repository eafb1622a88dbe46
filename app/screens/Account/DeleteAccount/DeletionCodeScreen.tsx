import { type ReactElement, useState } from "react"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Clock from "lucide-react-native/icons/clock"
import UserX from "lucide-react-native/icons/user-x"

import { AppText } from "@/components/Common/AppText"
import { StateMessage } from "@/components/Common/StateMessage"
import { CodeEntry } from "@/components/SignIn/CodeEntry"
import { CodeStepPage } from "@/components/SignIn/CodeStepPage"
import type { ScreenProps } from "@/screens/ScreenProps"
import type { Attempt } from "@/services/session/awaitCode"
import { useAwaitedCode } from "@/services/session/useAwaitedCode"
import { useAppDispatch } from "@/store/hooks"

import {
  deleteByProof,
  type ProvedAccount,
  proveDeletion,
  requestDeletionCode,
} from "./deletionByCode"
import { DeletionConfirm } from "./DeletionConfirm"
import { DeletionSummary } from "./DeletionSummary"

/** The proof is held only in memory, so that a shared computer keeps nothing that can delete. */
type Step =
  | { name: "code" | "noAccount" | "tooLate" | "deleted" }
  | { name: "confirm"; account: NonNullable<ProvedAccount> }

/** The public page's later steps: the code, then the confirmation. */
export function DeletionCodeScreen({
  navigation,
}: ScreenProps<"DeleteAccountCode">): ReactElement | null {
  const dispatch = useAppDispatch()
  const [step, setStep] = useState<Step>({ name: "code" })
  const toAddress = (): void => navigation.popTo("DeleteAccountPublic")
  const awaited = useAwaitedCode("deleteAccount", toAddress)
  if (!awaited) return null
  const { email } = awaited

  async function verify(code: string): Attempt {
    const { data, error } = await dispatch(proveDeletion(email, code))
    if (error) return error
    setStep(data.account ? { name: "confirm", account: data.account } : { name: "noAccount" })
    return undefined
  }

  async function confirm(proof: string, word: string): Attempt {
    const failure = await dispatch(deleteByProof(email, proof, word))
    if (!failure) setStep({ name: "deleted" })
    if (failure?.code === "proof_expired") setStep({ name: "tooLate" })
    return failure
  }

  return (
    <CodeStepPage onBack={toAddress}>
      {step.name === "code" && (
        <CodeEntry
          awaited={awaited}
          verify={verify}
          resend={() => dispatch(requestDeletionCode(email))}
          onChangeAddress={toAddress}
        />
      )}
      {step.name === "confirm" && (
        <>
          <AppText size="large">
            You are deleting the account of{" "}
            <AppText bold size="large">
              {email}
            </AppText>
          </AppText>
          <DeletionSummary
            organisations={step.account.organisations}
            handOver={{ label: "Sign in to hand over", onPress: () => navigation.popToTop() }}
          />
          <DeletionConfirm onDelete={(word) => confirm(step.account.proof, word)} />
        </>
      )}
      {step.name === "noAccount" && (
        <StateMessage
          icon={UserX}
          title="There is no account to delete"
          hint={`No account uses ${email}.`}
          action={{ label: "Try another email", onPress: toAddress }}
        />
      )}
      {step.name === "tooLate" && (
        <StateMessage
          icon={Clock}
          title="Nothing was deleted"
          hint="That took too long, so we need to check it's you again."
          action={{ label: "Start again", onPress: toAddress }}
        />
      )}
      {step.name === "deleted" && (
        <StateMessage
          icon={CircleCheck}
          title="Your account has been deleted"
          hint="Every device has been signed out. You can close this page."
        />
      )}
    </CodeStepPage>
  )
}
