import { useContext, useEffect, useMemo, useState } from "react"

import { PageChromeContext } from "@/components/Common/PageChrome"
import { keepInPlace } from "@/utils/keepInPlace"

/** How long after the person's last answer the rows that they answered stay on show. */
const LINGER_MS = 1200

interface RowsInPlace<Row> {
  rows: Row[]
  /** Whether the row is no longer in the live list. Its card must say why, and offer no action. */
  hasLeft: (id: string) => boolean
  /** For a row that the person has dealt with themselves. It goes once their taps have paused. */
  release: (id: string) => void
}

/**
 * Keeps a row that leaves a list by itself where it was, until the screen is left, so that the next
 * row never slides under a finger. `live` must keep its identity while its rows do not change.
 */
export function useRowsInPlace<Row extends { id: string }>(
  live: Row[],
  hasNextPage = false,
): RowsInPlace<Row> {
  const { covered } = useContext(PageChromeContext)
  const [held, setHeld] = useState({ live, rows: live })
  const [released, setReleased] = useState<string[]>([])
  const liveIds = useMemo(() => new Set(live.map(({ id }) => id)), [live])
  if (held.live !== live || (covered && held.rows !== live)) {
    setHeld({ live, rows: covered ? live : keepInPlace(held.rows, live, hasNextPage) })
  }

  useEffect(() => {
    const due = released.filter((id) => !liveIds.has(id))
    if (due.length === 0) return undefined
    const timer = setTimeout(() => {
      setHeld((all) => ({ ...all, rows: all.rows.filter(({ id }) => !due.includes(id)) }))
      setReleased([])
    }, LINGER_MS)
    return () => clearTimeout(timer)
  }, [released, liveIds])

  return {
    rows: held.rows,
    hasLeft: (id) => !liveIds.has(id),
    release: (id) => setReleased((ids) => [...ids, id]),
  }
}
