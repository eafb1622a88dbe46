import { useAppSelector } from "@/store/hooks"
import { selectMembership } from "@/store/workspaceSlice"
import { type Action, can } from "@core/rules/permissions"

/** Asks the permission table about the organisation that is showing. */
export function useCan(): (action: Action) => boolean {
  const membership = useAppSelector(selectMembership)
  return (action) => can(membership, action)
}
