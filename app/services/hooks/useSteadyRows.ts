import { useEffect, useState } from "react"

export const DOUBLE_TAP_MS = 600

/**
 * Holds a list still for a moment after a tap. Otherwise the answered row would leave at once, and
 * the second half of a double tap would accept or approve the row that took its place.
 */
export function useSteadyRows<Query extends { currentData?: unknown }>(
  query: Query,
): [steady: Query, hold: () => void] {
  const [held, setHeld] = useState<Pick<Query, "currentData">>()
  useEffect(() => {
    if (!held) return
    const timer = setTimeout(() => setHeld(undefined), DOUBLE_TAP_MS)
    return () => clearTimeout(timer)
  }, [held])
  const steady = { ...query, ...held }
  return [steady, () => setHeld({ currentData: steady.currentData })]
}
