import { type ReactElement, useState } from "react"
import { useNavigation } from "@react-navigation/native"
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right"
import Building from "lucide-react-native/icons/building"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import DoorOpen from "lucide-react-native/icons/door-open"
import MailOpen from "lucide-react-native/icons/mail-open"
import Monitor from "lucide-react-native/icons/monitor"
import Users from "lucide-react-native/icons/users"

import { MenuRow } from "@/components/Common/MenuRow"
import { RowGroup } from "@/components/Common/RowGroup"
import { Section } from "@/components/Common/Section"
import { SwitchRow } from "@/components/Common/SwitchRow"
import { LastManagerSheet } from "@/screens/Account/Organisations/LastManagerSheet"
import { OrganisationSheet } from "@/screens/Account/Organisations/OrganisationSheet"
import { RemoveOrganisationSheet } from "@/screens/Account/Organisations/RemoveOrganisationSheet"
import { useCan } from "@/services/hooks/useCan"
import { useHandOff } from "@/services/hooks/useHandOff"
import { useIsLastManager } from "@/services/hooks/useIsLastManager"
import { useMe } from "@/services/hooks/useMe"
import { useMembership } from "@/services/hooks/useMembership"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { moved, myWorkSwitched, selectSide } from "@/store/workspaceSlice"
import { hasOwnWork } from "@core/rules/permissions"

import { LeaveSheet } from "./LeaveSheet"

export function WorkSection(): ReactElement {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const membership = useMembership()
  const { invitations } = useMe()
  const can = useCan()
  const { openConsole } = useHandOff()
  const managing = useAppSelector(selectSide) === "manager"
  const isLastManager = useIsLastManager()
  const [sheet, setSheet] = useState<"organisations" | "leave" | "remove">()
  const close = (): void => setSheet(undefined)
  const openTeam = (): void =>
    void dispatch(
      moved({ orgId: membership.orgId, myWork: false, destination: { screen: "Team" } }),
    )
  return (
    <Section title="Work">
      <RowGroup>
        <MenuRow
          icon={Building}
          label="Organisation"
          value={membership.orgName}
          onPress={() => setSheet("organisations")}
        />
        {invitations.length > 0 && (
          <MenuRow
            icon={MailOpen}
            label="Invitations"
            value={invitations.map(({ orgName }) => orgName).join(", ")}
            onPress={() => navigation.navigate("Invitation")}
          />
        )}
        {managing && (
          <MenuRow
            icon={Users}
            label="Team"
            value="People, job roles and the join code"
            onPress={() => navigation.navigate("Team")}
          />
        )}
        {managing && (
          <MenuRow
            icon={Monitor}
            label="Web app"
            value="Rates, profit and the payroll file"
            onPress={openConsole}
          />
        )}
        {can("shift.manage") && (!managing || hasOwnWork(membership)) && (
          <SwitchRow
            icon={ArrowLeftRight}
            label="My work"
            hint="Your own offers, rota and hours"
            value={!managing}
            onChange={(on) => dispatch(myWorkSwitched(on))}
          />
        )}
        {can("availability.set") && hasOwnWork(membership) && (
          <MenuRow
            icon={CalendarCheck}
            label="Availability"
            onPress={() => navigation.navigate("Availability")}
          />
        )}
        {can("org.leave") && (
          <MenuRow icon={DoorOpen} label="Leave organisation" onPress={() => setSheet("leave")} />
        )}
        {!membership.active && !membership.unsettled && (
          <MenuRow
            icon={DoorOpen}
            label="Remove this organisation"
            onPress={() => setSheet("remove")}
          />
        )}
      </RowGroup>
      <OrganisationSheet open={sheet === "organisations"} onClose={close} />
      {sheet === "leave" && isLastManager && (
        <LastManagerSheet onOpenTeam={openTeam} onClose={close} />
      )}
      {sheet === "leave" && !isLastManager && <LeaveSheet onClose={close} />}
      {sheet === "remove" && <RemoveOrganisationSheet onClose={close} />}
    </Section>
  )
}
