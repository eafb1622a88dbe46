import type { ReactElement } from "react"

import { GreetingPanel } from "@/components/Home/GreetingPanel"
import { MyWorkToggle } from "@/components/Home/MyWorkToggle"
import { useMe } from "@/services/hooks/useMe"
import { useMembership } from "@/services/hooks/useMembership"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { myWorkSwitched } from "@/store/workspaceSlice"
import { dateInFull } from "@/utils/dates"
import { greetingNameOf } from "@/utils/names"
import { effectiveRoleOf, hasOwnWork } from "@core/rules/permissions"
import { isolate } from "@core/rules/text"

export function Greeting(): ReactElement {
  const dispatch = useAppDispatch()
  const membership = useMembership()
  const name = greetingNameOf(useMe().user.name)
  const myWork = useAppSelector((state) => state.workspace.myWork)
  const { today } = useOrgClock()
  // An alert about their own hours opens My work even for a manager with no job role.
  const hasBothSides =
    effectiveRoleOf(membership) === "manager" && (myWork || hasOwnWork(membership))
  return (
    <GreetingPanel
      greeting={name ? `Hello, ${isolate(name)}` : "Hello"}
      date={dateInFull(today)}
      aside={
        hasBothSides && <MyWorkToggle on={myWork} onChange={(on) => dispatch(myWorkSwitched(on))} />
      }
    />
  )
}
