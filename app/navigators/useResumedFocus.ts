import { useEffect, useRef } from "react"
import { Platform, type ViewProps } from "react-native"

/** In a browser, going back puts the keyboard on the button that led away, not at the top. */
export function useResumedFocus(showing: boolean): Pick<ViewProps, "onFocus"> {
  const last = useRef<unknown>(null)
  useEffect(() => {
    if (!showing || !last.current || document.activeElement !== document.body) return
    if (last.current instanceof HTMLButtonElement) last.current.focus({ preventScroll: true })
  }, [showing])
  return Platform.OS === "web" ? { onFocus: ({ target }) => void (last.current = target) } : {}
}
