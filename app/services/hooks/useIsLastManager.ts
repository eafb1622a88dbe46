import { skipToken } from "@reduxjs/toolkit/query"

import { useTeamPagesInfiniteQuery } from "@/services/api/membersApi"
import { rowsOf } from "@/utils/pages"
import { can } from "@core/rules/permissions"

import { useMembership } from "./useMembership"

/** Whether the user is known to be their organisation's only manager. The server has the last word. */
export function useIsLastManager(): boolean {
  const membership = useMembership()
  const managers = useTeamPagesInfiniteQuery(
    can(membership, "team.manage")
      ? { params: { id: membership.orgId }, query: { show: "managers", limit: 2 } }
      : skipToken,
  )
  return rowsOf(managers.currentData).length === 1
}
