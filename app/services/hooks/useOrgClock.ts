import { useEffect, useState } from "react"

import { orgDate } from "@/utils/orgTime"

import { useGateways } from "./useGateways"
import { useMembership } from "./useMembership"

const TICK_MS = 30_000

/** The time, and the date in the organisation's zone, kept current while a screen stays open. */
export function useOrgClock(): { now: number; today: string } {
  const { lifecycle } = useGateways()
  const [now, setNow] = useState(() => Date.now())
  useEffect(() => {
    const tick = (): void => setNow(Date.now())
    const timer = setInterval(tick, TICK_MS)
    const stop = lifecycle.onChange(tick)
    return () => {
      clearInterval(timer)
      stop()
    }
  }, [lifecycle])
  return { now, today: orgDate(now, useMembership().timezone) }
}
