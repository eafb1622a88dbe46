import { type ReactElement, useCallback } from "react"
import { useFocusEffect } from "@react-navigation/native"

import type { ScreenProps } from "@/screens/ScreenProps"
import { codeAbandoned, selectAwaitedCode, selectInvitedEmail } from "@/store/awaitedCodeSlice"
import { useAppDispatch, useAppSelector } from "@/store/hooks"

import { EmailPanel } from "./EmailPanel"

export function EmailScreen({ navigation }: ScreenProps<"Email">): ReactElement {
  const dispatch = useAppDispatch()
  const awaited = useAppSelector((state) => selectAwaitedCode(state, "signIn"))
  const invitedEmail = useAppSelector(selectInvitedEmail)
  // Someone who has come back here should not reopen on the code screen.
  useFocusEffect(useCallback(() => void dispatch(codeAbandoned("signIn")), [dispatch]))
  return (
    <EmailPanel
      key={invitedEmail}
      intro={invitedEmail && "To open your invitation, sign in with a code that we email to you."}
      initialEmail={awaited?.email ?? invitedEmail}
      onSent={() => navigation.navigate("Code")}
    />
  )
}
