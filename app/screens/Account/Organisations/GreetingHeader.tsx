import { type ReactElement, useState } from "react"
import { useNavigation } from "@react-navigation/native"

import { HomeHeader } from "@/components/Home/HomeHeader"
import { useHomeCounts } from "@/services/hooks/useHomeCounts"
import { useMembership } from "@/services/hooks/useMembership"
import { useAppSelector } from "@/store/hooks"
import { selectSide } from "@/store/workspaceSlice"
import { effectiveRoleLabel } from "@/utils/effectiveRoleLabel"

import { OrganisationSheet } from "./OrganisationSheet"

/** The header of each role's first tab. The page puts a `Greeting` under it, as its banner. */
export function GreetingHeader(): ReactElement {
  const navigation = useNavigation()
  const membership = useMembership()
  const { unreadAlerts } = useHomeCounts()
  const managing = useAppSelector(selectSide) === "manager"
  const [choosing, setChoosing] = useState(false)
  return (
    <>
      <HomeHeader
        orgName={membership.orgName}
        role={effectiveRoleLabel(membership)}
        unreadAlerts={unreadAlerts}
        onOpenOrganisations={() => setChoosing(true)}
        onOpenAlerts={() => navigation.navigate("Alerts")}
        onOpenTeam={managing ? () => navigation.navigate("Team") : undefined}
      />
      <OrganisationSheet open={choosing} onClose={() => setChoosing(false)} />
    </>
  )
}
