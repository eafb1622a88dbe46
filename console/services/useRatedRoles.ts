import type { QueryState } from "@/components/Common/queryState"
import { useMembership } from "@/services/hooks/useMembership"
import type { Page } from "@core/contract/common"
import { MAX_JOB_ROLES } from "@core/contract/members"
import type { RatedRole } from "@core/contract/payroll"

import { useRatesQuery } from "./payrollApi"

/** Every job role of the organisation: they all fit on one page. */
export function useRatedRoles(): QueryState<Page<RatedRole>> {
  const { orgId } = useMembership()
  return useRatesQuery({ params: { id: orgId }, query: { limit: MAX_JOB_ROLES } })
}
