import { useAppSelector } from "@/store/hooks"
import { selectMembership } from "@/store/workspaceSlice"
import type { Membership } from "@core/contract/members"

/** The membership of the organisation that is showing. */
export function useMembership(): Membership {
  const membership = useAppSelector(selectMembership)
  if (!membership) throw new Error("useMembership is for screens inside an organisation")
  return membership
}
