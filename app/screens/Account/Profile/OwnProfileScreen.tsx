import { type ReactElement, useState } from "react"
import { useNavigation } from "@react-navigation/native"
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right"
import Bell from "lucide-react-native/icons/bell"
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business"
import Building from "lucide-react-native/icons/building"
import CalendarCheck from "lucide-react-native/icons/calendar-check"
import DoorOpen from "lucide-react-native/icons/door-open"
import LogOut from "lucide-react-native/icons/log-out"
import Mail from "lucide-react-native/icons/mail"
import Monitor from "lucide-react-native/icons/monitor"
import Pencil from "lucide-react-native/icons/pencil"
import Phone from "lucide-react-native/icons/phone"
import Smartphone from "lucide-react-native/icons/smartphone"
import Trash from "lucide-react-native/icons/trash"
import Users from "lucide-react-native/icons/users"

import { FailureNotice } from "@/components/Common/FailureNotice"
import { IconButton } from "@/components/Common/IconButton"
import { MenuRow } from "@/components/Common/MenuRow"
import { Page } from "@/components/Common/Page"
import { PrivacyLink } from "@/components/Common/PrivacyLink"
import { RowGroup } from "@/components/Common/RowGroup"
import { Section } from "@/components/Common/Section"
import { SwitchRow } from "@/components/Common/SwitchRow"
import { ProfileCard } from "@/components/Team/ProfileCard"
import { LastManagerSheet } from "@/screens/Account/Organisations/LastManagerSheet"
import { OrganisationSheet } from "@/screens/Account/Organisations/OrganisationSheet"
import { RemoveOrganisationSheet } from "@/screens/Account/Organisations/RemoveOrganisationSheet"
import { HistoryList } from "@/screens/History/HistoryList"
import { useEditMeMutation, useReadMeQuery } from "@/services/api/accountApi"
import { useCan } from "@/services/hooks/useCan"
import { useHandOff } from "@/services/hooks/useHandOff"
import { useIsLastManager } from "@/services/hooks/useIsLastManager"
import { useMe } from "@/services/hooks/useMe"
import { useMembership } from "@/services/hooks/useMembership"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { signOut } from "@/store/sessionThunks"
import { moved, myWorkSwitched, selectSide } from "@/store/workspaceSlice"
import { hasOwnWork } from "@core/rules/permissions"
import { isolate, shownName } from "@core/rules/text"

import { LeaveSheet } from "./LeaveSheet"

function WorkSection(): ReactElement {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const membership = useMembership()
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

function AccountSection(): ReactElement {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const { user } = useMe()
  const [save, saving] = useEditMeMutation()
  const asked = saving.isLoading ? saving.originalArgs?.body.notificationsOn : undefined
  return (
    <Section title="Account">
      <FailureNotice error={saving.error} onDismiss={saving.reset} />
      <RowGroup>
        <SwitchRow
          icon={Bell}
          label="Notifications"
          hint="Alerts here, or by email when the app is closed"
          value={asked ?? user.notificationsOn}
          onChange={(notificationsOn) =>
            void (saving.isLoading || save({ body: { notificationsOn } }))
          }
        />
        <MenuRow icon={Smartphone} label="Devices" onPress={() => navigation.navigate("Devices")} />
        <MenuRow icon={LogOut} label="Sign out" onPress={() => void dispatch(signOut())} />
        <MenuRow
          danger
          icon={Trash}
          label="Delete account"
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </RowGroup>
    </Section>
  )
}

export function OwnProfileScreen(): ReactElement {
  const navigation = useNavigation()
  const { user } = useMe()
  const membership = useMembership()
  const { knownAs, orgName } = membership
  const name = shownName(user.name)
  const { refetch } = useReadMeQuery({})
  const edit = (): void => navigation.navigate("Details")
  return (
    <Page
      onRefresh={refetch}
      action={<IconButton icon={Pencil} colour="onBar" label="Edit your details" onPress={edit} />}
    >
      <ProfileCard
        name={name}
        note={knownAs === name ? undefined : `${isolate(knownAs)} at ${orgName}`}
        membership={membership}
      >
        <MenuRow icon={Phone} label="Phone" value={user.phone ?? "Add a number"} onPress={edit} />
        <MenuRow
          icon={Mail}
          label="Email"
          value={user.email}
          onPress={() => navigation.navigate("ChangeEmail")}
        />
        <MenuRow
          icon={BriefcaseBusiness}
          label="Job roles"
          value={membership.jobRoleNames.join(", ") || "None yet"}
        />
      </ProfileCard>
      <WorkSection />
      <AccountSection />
      <HistoryList subject="member" id={user.id} />
      <PrivacyLink />
    </Page>
  )
}
