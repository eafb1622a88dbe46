import type { ReactElement } from "react"

import { AddressEntry } from "@/components/SignIn/AddressEntry"
import { NarrowPage } from "@/components/SignIn/NarrowPage"
import { Welcome } from "@/components/SignIn/Welcome"
import type { ScreenProps } from "@/screens/ScreenProps"
import { isLiveFor } from "@/services/session/awaitCode"
import { selectAwaitedCode } from "@/store/awaitedCodeSlice"
import { useAppDispatch, useAppSelector } from "@/store/hooks"

import { requestDeletionCode } from "./deletionByCode"

/** The public page, for people who no longer have the app. */
export function DeleteByCodeScreen({
  navigation,
}: ScreenProps<"DeleteAccountPublic">): ReactElement {
  const dispatch = useAppDispatch()
  const awaited = useAppSelector((state) => selectAwaitedCode(state, "deleteAccount"))
  return (
    <NarrowPage>
      <Welcome
        title="Delete your account"
        intro="Enter the email that you use for Shift Timesheet and we will send you a code. Nothing is deleted until you confirm."
      />
      <AddressEntry
        initialEmail={awaited?.email}
        onSend={async (email) => {
          const failure = isLiveFor(awaited, email)
            ? undefined
            : await dispatch(requestDeletionCode(email))
          if (!failure) navigation.navigate("DeleteAccountCode")
          return failure
        }}
      />
    </NarrowPage>
  )
}
