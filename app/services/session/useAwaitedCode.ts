import { useEffect, useState } from "react"
import { useIsFocused } from "@react-navigation/native"

import { type AwaitedCode, type CodeFlow, selectAwaitedCode } from "@/store/awaitedCodeSlice"
import { useAppSelector } from "@/store/hooks"

/** The code that a code screen is for. Opened with none, such as from a bookmark, it calls `leave`. */
export function useAwaitedCode(flow: CodeFlow, leave: () => void): AwaitedCode | undefined {
  const current = useAppSelector((state) => selectAwaitedCode(state, flow))
  // Keeps the screen drawn while it slides away.
  const [last, setLast] = useState(current)
  if (current && current !== last) setLast(current)
  const isStray = useIsFocused() && !current && !last
  useEffect(() => {
    if (isStray) leave()
  })
  return current ?? last
}
