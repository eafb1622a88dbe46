import type { QueryState } from "@/components/Common/queryState"
import { useTeamJobRolesQuery } from "@/services/api/orgsApi"
import { MAX_JOB_ROLES } from "@core/contract/members"
import type { JobRole } from "@core/contract/orgs"

import { useMembership } from "./useMembership"

/** Every job role of the organisation. They always fit one page. */
export function useTeamJobRoles(): QueryState<{ items: JobRole[] }> {
  const { orgId } = useMembership()
  return useTeamJobRolesQuery({ params: { id: orgId }, query: { limit: MAX_JOB_ROLES } })
}
