import { useEffect } from "react"
import { NavigationType, useBlocker } from "react-router"

import { useUnloadWarning } from "@/utils/useUnloadWarning"

/** The router allows one blocker at a time, so the forms on a page share it through this count. */
let unsavedForms = 0

/** While `dirty`, a link, Back, Forward, signing out and closing the tab all ask first. */
export function useUnsaved(dirty: boolean): void {
  useUnloadWarning(dirty)
  useEffect(() => {
    if (!dirty) return undefined
    unsavedForms++
    return () => void unsavedForms--
  }, [dirty])
}

export function mayLeave(): boolean {
  return unsavedForms === 0 || window.confirm("Leave this page and discard your changes?")
}

/** Holds each navigation until `mayLeave` agrees. Amending the address leaves no page. */
export function useLeaveBlocker(): void {
  const blocker = useBlocker(
    ({ historyAction }) => unsavedForms > 0 && historyAction !== NavigationType.Replace,
  )
  useEffect(() => {
    if (blocker.state !== "blocked") return
    // After Back or Forward, the router must finish undoing that step before it is taken again.
    if (mayLeave()) setTimeout(blocker.proceed)
    else blocker.reset()
  }, [blocker])
}
