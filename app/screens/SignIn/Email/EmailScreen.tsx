import { type ReactElement, useCallback } from "react"
import { useFocusEffect } from "@react-navigation/native"

import type { ScreenProps } from "@/screens/ScreenProps"
import { codeAbandoned, selectAwaitedCode } from "@/store/awaitedCodeSlice"
import { useAppDispatch, useAppSelector } from "@/store/hooks"

import { EmailPanel } from "./EmailPanel"

export function EmailScreen({ navigation }: ScreenProps<"Email">): ReactElement {
  const dispatch = useAppDispatch()
  const awaited = useAppSelector(selectAwaitedCode)
  // Someone who has come back here should not reopen on the code screen.
  useFocusEffect(useCallback(() => void dispatch(codeAbandoned()), [dispatch]))
  return <EmailPanel initialEmail={awaited?.email} onSent={() => navigation.navigate("Code")} />
}
