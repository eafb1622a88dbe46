import { useEffect } from "react"

import { useUnloadWarning } from "@/utils/useUnloadWarning"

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
