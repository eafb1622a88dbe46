import { dateIn } from "@core/rules/time"

import { useMembership } from "./useMembership"
import { useMinute } from "./useMinute"

/** The time, and the date in the organisation's zone, kept current while a screen stays open. */
export function useOrgClock(): { now: number; today: string } {
  const now = useMinute()
  return { now, today: dateIn(now, useMembership().timezone) }
}
