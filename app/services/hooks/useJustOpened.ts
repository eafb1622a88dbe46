import { useEffect, useState } from "react"

const DOUBLE_TAP_MS = 600

/** True for as long as the second half of the double tap that opened a screen could still land. */
export function useJustOpened(): boolean {
  const [justOpened, setJustOpened] = useState(true)
  useEffect(() => {
    const timer = setTimeout(() => setJustOpened(false), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [])
  return justOpened
}
