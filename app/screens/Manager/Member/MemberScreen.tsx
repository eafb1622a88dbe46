import type { ReactElement } from "react"
import Mail from "lucide-react-native/icons/mail"
import Phone from "lucide-react-native/icons/phone"

import { MenuRow } from "@/components/Common/MenuRow"
import { Page } from "@/components/Common/Page"
import { QueryView } from "@/components/Common/QueryView"
import { ProfileCard } from "@/components/Team/ProfileCard"
import type { ScreenProps } from "@/screens/ScreenProps"
import { useReadMemberQuery } from "@/services/api/membersApi"
import { useHandOff } from "@/services/hooks/useHandOff"
import { useMembership } from "@/services/hooks/useMembership"
import { shownName } from "@core/rules/text"

import { MemberAccess } from "./MemberAccess"
import { MemberJobRoles } from "./MemberJobRoles"

export function MemberScreen({ route }: ScreenProps<"Member">): ReactElement {
  const { call, email } = useHandOff()
  const query = useReadMemberQuery({
    params: { id: useMembership().orgId, userId: route.params.userId },
  })
  return (
    <Page onRefresh={query.refetch}>
      <QueryView query={query}>
        {(member) => {
          const { phone } = member
          return (
            <>
              <ProfileCard name={shownName(member.name)} membership={member}>
                <MenuRow
                  icon={Phone}
                  label="Phone"
                  value={phone ?? "Not given"}
                  onPress={phone ? () => call(phone) : undefined}
                />
                <MenuRow
                  icon={Mail}
                  label="Email"
                  value={member.email}
                  onPress={() => email(member.email)}
                />
              </ProfileCard>
              <MemberJobRoles member={member} />
              <MemberAccess member={member} />
            </>
          )
        }}
      </QueryView>
    </Page>
  )
}
