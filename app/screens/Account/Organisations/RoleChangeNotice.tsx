import type { ReactElement } from "react"

import { Notice } from "@/components/Common/Notice"
import { useMembership } from "@/services/hooks/useMembership"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { roleChangeDismissed } from "@/store/workspaceSlice"
import { noJobRoleText } from "@/utils/noJobRoleText"

/** Explains why the tabs have changed. Someone who has lost access gets a whole screen for that. */
export function RoleChangeNotice(): ReactElement | null {
  const dispatch = useAppDispatch()
  const membership = useMembership()
  const { orgId, orgName } = membership
  const change = useAppSelector((state) => state.workspace.roleChanges[orgId])
  if (!change || change.to === "former") return null

  let news = {
    title: "You are now staff",
    message: `You no longer manage ${orgName}. Your own shifts and hours are unchanged.`,
  }
  if (change.to === "manager") {
    news = {
      title: "You are now a manager",
      message: `You can send offers, approve hours and look after the team at ${orgName}.`,
    }
  } else if (change.from === "former") {
    news = {
      title: "Welcome back",
      message: noJobRoleText(membership) ?? `You can be offered shifts at ${orgName} again.`,
    }
  }
  return <Notice {...news} onDismiss={() => dispatch(roleChangeDismissed(orgId))} />
}
