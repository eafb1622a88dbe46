import type { ReactElement } from "react"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { AddressEntry } from "@/components/SignIn/AddressEntry"
import { NarrowPage } from "@/components/SignIn/NarrowPage"
import type { ScreenProps } from "@/screens/ScreenProps"
import { useMe } from "@/services/hooks/useMe"
import { selectAddressChange } from "@/store/awaitedCodeSlice"
import { useAppDispatch, useAppSelector } from "@/store/hooks"

import { startAddressChange } from "./addressChange"

export function ChangeEmailScreen({ navigation }: ScreenProps<"ChangeEmail">): ReactElement {
  const dispatch = useAppDispatch()
  const { user } = useMe()
  const change = useAppSelector(selectAddressChange)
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
          We will send one code to that address, then one to the new address. Your shifts, hours and
          messages stay as they are. If you have lost that inbox, ask a manager to invite your new
          address in your place.
        </AppText>
      </YStack>
      <AddressEntry
        key={change?.failure?.message}
        label="New email"
        initialEmail={change?.newEmail}
        initialFailure={change?.failure}
        onSend={async (email) => {
          const failure = await dispatch(startAddressChange(user.email, email))
          if (!failure) navigation.navigate("ChangeEmailCode")
          return failure
        }}
      />
    </NarrowPage>
  )
}
