import { useEffect } from "react"

let unsavedForms = 0

/** While `dirty`, a link, Back, Forward, signing out and closing the tab all ask first. */
export function useUnsaved(dirty: boolean): void {
  useEffect(() => {
    if (!dirty) return undefined
    const warn = (event: Event): void => event.preventDefault()
    window.addEventListener("beforeunload", warn)
    unsavedForms++
    return () => {
      window.removeEventListener("beforeunload", warn)
      unsavedForms--
    }
  }, [dirty])
}

export function mayLeave(): boolean {
  return unsavedForms === 0 || window.confirm("Leave this page and discard your changes?")
}
