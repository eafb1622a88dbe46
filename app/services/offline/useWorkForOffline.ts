import { bookingsApi } from "@/services/api/bookingsApi"
import { shiftsApi } from "@/services/api/shiftsApi"
import { timesheetsApi } from "@/services/api/timesheetsApi"
import { useMe } from "@/services/hooks/useMe"
import { useMembership } from "@/services/hooks/useMembership"
import { hasOwnWork, type EffectiveRole } from "@core/rules/permissions"

const { upcomingPages, hoursDuePages } = bookingsApi.endpoints
const { shiftPages } = shiftsApi.endpoints
const { timesheetPages } = timesheetsApi.endpoints

/** Keeps the tabs' lists saved and fresh, so that they open offline even if never visited. */
export function useWorkForOffline(side: EffectiveRole): void {
  const params = { id: useMembership().orgId }
  const worksSomewhere = useMe().memberships.some(hasOwnWork)
  const forWorkers = { skip: side === "manager" }
  const forManagers = { skip: side !== "manager" }

  upcomingPages.useInfiniteQuerySubscription(undefined, { skip: !worksSomewhere })
  hoursDuePages.useInfiniteQuerySubscription({ params }, forWorkers)
  timesheetPages.useInfiniteQuerySubscription({ params, query: { whose: "mine" } }, forWorkers)
  shiftPages.useInfiniteQuerySubscription({ params, query: { show: "upcoming" } }, forManagers)
  timesheetPages.useInfiniteQuerySubscription(
    { params, query: { status: "submitted" } },
    forManagers,
  )
}
