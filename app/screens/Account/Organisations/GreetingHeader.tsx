import { type ReactElement, useState } from "react"
import { useNavigation } from "@react-navigation/native"

import { HomeHeader } from "@/components/Home/HomeHeader"
import { MyWorkToggle } from "@/components/Home/MyWorkToggle"
import { useHomeCounts } from "@/services/hooks/useHomeCounts"
import { useMe } from "@/services/hooks/useMe"
import { useMembership } from "@/services/hooks/useMembership"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { myWorkSwitched } from "@/store/workspaceSlice"
import { dateInFull } from "@/utils/dates"
import { effectiveRoleLabel } from "@/utils/effectiveRoleLabel"
import { firstNameOf } from "@/utils/names"
import { hasOwnWork, effectiveRoleOf } from "@core/rules/permissions"

import { OrganisationSheet } from "./OrganisationSheet"

/** The tall header of each role's first tab. */
export function GreetingHeader(): ReactElement {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const membership = useMembership()
  const name = firstNameOf(useMe().user.name)
  const myWork = useAppSelector((state) => state.workspace.myWork)
  const { today } = useOrgClock()
  const { unreadAlerts } = useHomeCounts()
  const [choosing, setChoosing] = useState(false)
  // An alert about their own hours opens My work even for a manager with no job role.
  const hasBothSides =
    effectiveRoleOf(membership) === "manager" && (myWork || hasOwnWork(membership))
  return (
    <>
      <HomeHeader
        orgName={membership.orgName}
        role={effectiveRoleLabel(membership)}
        greeting={name ? `Hello, ${name}` : "Hello"}
        date={dateInFull(today)}
        unreadAlerts={unreadAlerts}
        onOpenOrganisations={() => setChoosing(true)}
        onOpenAlerts={() => navigation.navigate("Alerts")}
        aside={
          hasBothSides && (
            <MyWorkToggle on={myWork} onChange={(on) => dispatch(myWorkSwitched(on))} />
          )
        }
      />
      <OrganisationSheet open={choosing} onClose={() => setChoosing(false)} />
    </>
  )
}
