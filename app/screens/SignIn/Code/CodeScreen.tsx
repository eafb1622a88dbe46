import { type ReactElement, useEffect, useState } from "react"
import { useIsFocused } from "@react-navigation/native"

import type { ScreenProps } from "@/screens/ScreenProps"
import { selectAwaitedCode } from "@/store/awaitedCodeSlice"
import { useAppSelector } from "@/store/hooks"

import { CodePanel } from "./CodePanel"

export function CodeScreen({ navigation }: ScreenProps<"Code">): ReactElement | null {
  const current = useAppSelector(selectAwaitedCode)
  // Keeps the screen drawn while it slides away.
  const [atStart] = useState(current)
  const awaited = current ?? atStart
  const isStray = useIsFocused() && !awaited
  useEffect(() => {
    if (isStray) navigation.popTo("Email")
  }, [isStray, navigation])
  return (
    awaited && <CodePanel awaited={awaited} onChangeAddress={() => navigation.popTo("Email")} />
  )
}
