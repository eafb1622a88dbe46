import type { ReactElement } from "react"
import { useNavigation } from "@react-navigation/native"
import BriefcaseBusiness from "lucide-react-native/icons/briefcase-business"
import Mail from "lucide-react-native/icons/mail"
import Pencil from "lucide-react-native/icons/pencil"
import Phone from "lucide-react-native/icons/phone"
import Smartphone from "lucide-react-native/icons/smartphone"
import Trash from "lucide-react-native/icons/trash"

import { IconButton } from "@/components/Common/IconButton"
import { MenuRow } from "@/components/Common/MenuRow"
import { Page } from "@/components/Common/Page"
import { PrivacyLink } from "@/components/Common/PrivacyLink"
import { RowGroup } from "@/components/Common/RowGroup"
import { Section } from "@/components/Common/Section"
import { ProfileCard } from "@/components/Team/ProfileCard"
import { AlertSettingsRows } from "@/screens/Account/Alerts/AlertSettingsRows"
import { SignOutRow } from "@/screens/Account/SignOut/SignOutRow"
import { HistoryList } from "@/screens/History/HistoryList"
import { useReadMeQuery } from "@/services/api/accountApi"
import { useMe } from "@/services/hooks/useMe"
import { useMembership } from "@/services/hooks/useMembership"
import { isolate, shownName } from "@core/rules/text"

import { WorkSection } from "./WorkSection"

function AccountSection(): ReactElement {
  const navigation = useNavigation()
  return (
    <Section title="Account">
      <RowGroup>
        <MenuRow icon={Smartphone} label="Devices" onPress={() => navigation.navigate("Devices")} />
        <SignOutRow />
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
      <AlertSettingsRows />
      <AccountSection />
      <HistoryList subject="member" id={user.id} />
      <PrivacyLink />
    </Page>
  )
}
