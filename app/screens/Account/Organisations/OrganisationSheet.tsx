import type { ReactElement } from "react"
import { useNavigation } from "@react-navigation/native"
import Check from "lucide-react-native/icons/check"
import Plus from "lucide-react-native/icons/plus"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Icon } from "@/components/Common/Icon"
import { Initials } from "@/components/Common/Initials"
import { Sheet } from "@/components/Common/Sheet"
import { Tappable } from "@/components/Common/Tappable"
import { useMe } from "@/services/hooks/useMe"
import { useMembership } from "@/services/hooks/useMembership"
import { useAppDispatch } from "@/store/hooks"
import { organisationChosen } from "@/store/workspaceSlice"
import { effectiveRoleLabel } from "@/utils/effectiveRoleLabel"

interface OrganisationSheetProps {
  open: boolean
  onClose: () => void
}

export function OrganisationSheet({ open, onClose }: OrganisationSheetProps): ReactElement {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const { memberships } = useMe()
  const current = useMembership()
  const joinAnother = (): void => {
    onClose()
    navigation.navigate("Join")
  }
  return (
    <Sheet
      open={open}
      title="Your organisations"
      onClose={onClose}
      footer={
        <Button
          kind="secondary"
          icon={Plus}
          label="Join another organisation"
          onPress={joinAnother}
        />
      }
    >
      <YStack role="radiogroup" aria-label="Organisation">
        {memberships.map((membership) => (
          <Tappable
            key={membership.orgId}
            role="radio"
            aria-checked={membership.orgId === current.orgId}
            row
            onPress={() => {
              onClose()
              dispatch(organisationChosen(membership.orgId))
            }}
          >
            <Initials name={membership.orgName} />
            <YStack flex={1}>
              <AppText bold size="large">
                {membership.orgName}
              </AppText>
              <AppText tone="quiet">{effectiveRoleLabel(membership)}</AppText>
            </YStack>
            {membership.orgId === current.orgId && <Icon of={Check} size={24} />}
          </Tappable>
        ))}
      </YStack>
    </Sheet>
  )
}
