import type { ReactElement } from "react"
import CircleCheck from "lucide-react-native/icons/circle-check"
import UserX from "lucide-react-native/icons/user-x"

import { AppText } from "@/components/Common/AppText"
import { StateMessage } from "@/components/Common/StateMessage"
import { AddressEntry } from "@/components/SignIn/AddressEntry"
import { CodeEntry } from "@/components/SignIn/CodeEntry"
import { NarrowPage } from "@/components/SignIn/NarrowPage"
import { Welcome } from "@/components/SignIn/Welcome"
import type { ScreenProps } from "@/screens/ScreenProps"

import { DeletionConfirm } from "./DeletionConfirm"
import { DeletionSummary } from "./DeletionSummary"
import { useDeletionByCode } from "./useDeletionByCode"

/** The public page, for people who no longer have the app. */
export function DeleteByCodeScreen({
  navigation,
}: ScreenProps<"DeleteAccountPublic">): ReactElement {
  const { step, email, send, verify, confirm, restart } = useDeletionByCode()
  return (
    <NarrowPage>
      {step.name === "address" && (
        <>
          <Welcome
            title="Delete your account"
            intro="Enter the email that you use for Shift Timesheet and we will send you a code. Nothing is deleted until you confirm."
          />
          <AddressEntry initialEmail={email} initialFailure={step.failure} onSend={send} />
        </>
      )}
      {step.name === "code" && (
        <CodeEntry
          awaited={step.awaited}
          verify={verify}
          resend={() => send(email)}
          onChangeAddress={restart}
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
          action={{ label: "Try another email", onPress: restart }}
        />
      )}
      {step.name === "deleted" && (
        <StateMessage
          icon={CircleCheck}
          title="Your account has been deleted"
          hint="Every device has been signed out. You can close this page."
        />
      )}
    </NarrowPage>
  )
}
