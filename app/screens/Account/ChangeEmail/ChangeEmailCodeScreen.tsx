import type { ReactElement } from "react"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { showToast } from "@/components/Common/Toasts"
import { CodeEntry } from "@/components/SignIn/CodeEntry"
import { CodeStepPage } from "@/components/SignIn/CodeStepPage"
import type { ScreenProps } from "@/screens/ScreenProps"
import type { Failure } from "@/services/api/failure"
import { useMe } from "@/services/hooks/useMe"
import type { Attempt } from "@/services/session/awaitCode"
import { useAwaitedCode } from "@/services/session/useAwaitedCode"
import { addressChangeFailed, selectAddressChange } from "@/store/awaitedCodeSlice"
import { useAppDispatch, useAppSelector, useAppStore } from "@/store/hooks"

import { mailNextCode, proveNewAddress, proveOldAddress } from "./addressChange"

export function ChangeEmailCodeScreen({
  navigation,
}: ScreenProps<"ChangeEmailCode">): ReactElement | null {
  const dispatch = useAppDispatch()
  const store = useAppStore()
  const oldEmail = useMe().user.email
  const change = useAppSelector(selectAddressChange)
  const toAddress = (): void => navigation.popTo("ChangeEmail")
  const awaited = useAwaitedCode("changeEmail", toAddress)
  if (!awaited || !change) return null

  function backWith(failure: Failure): void {
    dispatch(addressChangeFailed(failure))
    toAddress()
  }

  const mailNext = (): Attempt =>
    dispatch(mailNextCode(oldEmail, selectAddressChange(store.getState()) ?? change))

  const verifyOld = async (code: string): Attempt => {
    const wrong = await dispatch(proveOldAddress(oldEmail, change.newEmail, code))
    if (wrong) return wrong
    const failure = await mailNext()
    if (failure) backWith(failure)
    return undefined
  }

  const verifyNew = async (code: string): Attempt => {
    const failure = await dispatch(proveNewAddress(change, code))
    if (failure?.status === 409) backWith(failure)
    if (failure) return failure
    showToast("Email changed")
    const { routes } = navigation.getState()
    navigation.pop(routes.at(-2)?.name === "ChangeEmail" ? 2 : 1)
    return undefined
  }

  const atOld = awaited.email === oldEmail
  return (
    <CodeStepPage onBack={toAddress}>
      <YStack gap="$xs">
        <AppText bold tone="brand" textAlign="center">
          Code {atOld ? 1 : 2} of 2
        </AppText>
        <CodeEntry
          key={awaited.email}
          title={atOld ? "Check your current email" : "Now check your new email"}
          awaited={awaited}
          verify={atOld ? verifyOld : verifyNew}
          resend={mailNext}
          onChangeAddress={atOld ? undefined : toAddress}
        />
      </YStack>
    </CodeStepPage>
  )
}
