import type { ReactElement } from "react"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { showToast } from "@/components/Common/Toasts"
import { AddressEntry } from "@/components/SignIn/AddressEntry"
import { CodeEntry } from "@/components/SignIn/CodeEntry"
import { NarrowPage } from "@/components/SignIn/NarrowPage"
import type { ScreenProps } from "@/screens/ScreenProps"
import { useMe } from "@/services/hooks/useMe"

import { useAddressChange } from "./useAddressChange"

export function ChangeEmailScreen({ navigation }: ScreenProps<"ChangeEmail">): ReactElement {
  const { user } = useMe()
  const { step, newEmail, start, verify, resend, restart } = useAddressChange(() => {
    showToast("Email changed")
    navigation.goBack()
  })

  if (step.name === "address") {
    return (
      <NarrowPage>
        <YStack gap="$md">
          <AppText size="large">
            You sign in as{" "}
            <AppText bold size="large">
              {user.email}
            </AppText>
          </AppText>
          <AppText tone="quiet">
            We will send one code to that address, then one to the new address. Your shifts, hours
            and messages stay as they are.
          </AppText>
        </YStack>
        <AddressEntry
          label="New email"
          initialEmail={newEmail}
          initialFailure={step.failure}
          onSend={start}
        />
      </NarrowPage>
    )
  }
  const atOld = step.name === "oldCode"
  return (
    <NarrowPage>
      <YStack gap="$xs">
        <AppText bold tone="brand" textAlign="center">
          Code {atOld ? 1 : 2} of 2
        </AppText>
        <CodeEntry
          key={step.name}
          title={atOld ? "Check your current email" : "Now check your new email"}
          awaited={step.awaited}
          verify={verify}
          resend={resend}
          onChangeAddress={atOld ? undefined : restart}
        />
      </YStack>
    </NarrowPage>
  )
}
