import { useSyncExternalStore } from "react"

import { serverNow } from "@/services/serverClock"
import { MINUTE_MS } from "@core/rules/time"

function thisMinute(): number {
  return Math.floor(serverNow() / MINUTE_MS) * MINUTE_MS
}

/** Looks often, since a long timer is left behind when a phone sleeps or its clock is set. */
function watchClock(look: () => void): () => void {
  const timer = setInterval(look, 1000)
  return () => clearInterval(timer)
}

/** The server's time, to the minute, so that a screen left open notices a shift starting or ending. */
export function useMinute(): number {
  return useSyncExternalStore(watchClock, thisMinute)
}
