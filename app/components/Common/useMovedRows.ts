import { useEffect, useState } from "react"
import type { LayoutChangeEvent } from "react-native"

import { SETTLE_MS } from "./TapGuard"

interface MovedRows {
  /** Every row from this index on has just moved. The header is -1. Infinity when all are still. */
  movedFrom: number
  /** Reports a row's size. If that has changed, the rows from `firstMoved` on have moved. */
  onRowLayout: (key: string, firstMoved: number, event: LayoutChangeEvent) => void
}

/** Which rows of a list have just changed their place on screen. */
export function useMovedRows(keys: string[]): MovedRows {
  const [before, setBefore] = useState(keys)
  const [moved, setMoved] = useState<{ from: number }>()
  const [heights] = useState(() => new Map<string, number>())
  const markFrom = (index: number): void =>
    setMoved((earlier) => ({ from: Math.min(index, earlier?.from ?? Infinity) }))

  // Rows that are only added at the end move nothing.
  const firstChange = before.findIndex((key, index) => key !== keys[index])
  if (firstChange >= 0 || before.length !== keys.length) setBefore(keys)
  if (firstChange >= 0) markFrom(firstChange)

  useEffect(() => {
    if (!moved) return undefined
    const timer = setTimeout(() => setMoved(undefined), SETTLE_MS)
    return () => clearTimeout(timer)
  }, [moved])

  return {
    movedFrom: moved?.from ?? Infinity,
    onRowLayout: (key, firstMoved, { nativeEvent: { layout } }) => {
      // A browser reports a hidden screen's rows as having no size.
      if (layout.width === 0) return
      if (Math.abs((heights.get(key) ?? layout.height) - layout.height) > 1) markFrom(firstMoved)
      heights.set(key, layout.height)
    },
  }
}
