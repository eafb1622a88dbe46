import { useSyncExternalStore } from "react"

function everyQuarterSecond(tick: () => void): () => void {
  const timer = setInterval(tick, 250)
  return () => clearInterval(timer)
}

/** Read from the clock each time, never counted down, as timers stop in the background. */
export function useSecondsUntil(deadline: number): number {
  return useSyncExternalStore(everyQuarterSecond, () =>
    Math.max(0, Math.ceil((deadline - Date.now()) / 1000)),
  )
}
