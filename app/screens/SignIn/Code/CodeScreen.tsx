import type { ReactElement } from "react"

import type { ScreenProps } from "@/screens/ScreenProps"
import { useAwaitedCode } from "@/services/session/useAwaitedCode"

import { CodePanel } from "./CodePanel"

export function CodeScreen({ navigation }: ScreenProps<"Code">): ReactElement | null {
  const toAddress = (): void => navigation.popTo("Email")
  const awaited = useAwaitedCode("signIn", toAddress)
  return awaited ? <CodePanel awaited={awaited} onChangeAddress={toAddress} /> : null
}
