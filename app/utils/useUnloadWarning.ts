import { useEffect } from "react"
import { Platform } from "react-native"

/** Has a browser ask before a reload, or the closing of its tab, throws away what was typed. */
export function useUnloadWarning(dirty: boolean): void {
  useEffect(() => {
    if (!dirty || Platform.OS !== "web") return undefined
    const warn = (event: Event): void => event.preventDefault()
    window.addEventListener("beforeunload", warn)
    return () => window.removeEventListener("beforeunload", warn)
  }, [dirty])
}
