import type { AppThunk } from "@/store/types"
import { meReceived, moved } from "@/store/workspaceSlice"
import type { Membership } from "@core/contract/members"

/** Opens an organisation that has just been joined, without waiting for the profile to reload. */
export function enterOrganisation(membership: Membership, name: string): AppThunk {
  return (dispatch, getState) => {
    const { me } = getState().workspace
    if (!me) return
    const others = me.memberships.filter(({ orgId }) => orgId !== membership.orgId)
    dispatch(
      meReceived({ ...me, user: { ...me.user, name }, memberships: [...others, membership] }),
    )
    dispatch(moved({ orgId: membership.orgId, myWork: false, destination: { screen: "Home" } }))
  }
}
