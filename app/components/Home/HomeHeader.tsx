import type { ReactElement } from "react"
import Bell from "lucide-react-native/icons/bell"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import Users from "lucide-react-native/icons/users"
import { View, XStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { BackButton } from "@/components/Common/BackButton"
import { HeaderBar } from "@/components/Common/HeaderBar"
import { Icon } from "@/components/Common/Icon"
import { IconButton } from "@/components/Common/IconButton"
import { Tappable } from "@/components/Common/Tappable"
import { barText, HEADER_HEIGHT } from "@/tamagui.config"

interface HomeHeaderProps {
  orgName: string
  role: string
  unreadAlerts: number
  onOpenOrganisations: () => void
  onOpenAlerts: () => void
  /** Given on the manager tabs only. */
  onOpenTeam?: () => void
}

/** The part of a home's header that stays. Its corners are square, to meet the `GreetingPanel`. */
export function HomeHeader({
  orgName,
  role,
  unreadAlerts,
  onOpenOrganisations,
  onOpenAlerts,
  onOpenTeam,
}: HomeHeaderProps): ReactElement {
  return (
    <View backgroundColor="$bar">
      <HeaderBar corners="xl">
        <XStack minHeight={HEADER_HEIGHT} alignItems="center" gap="$xs" paddingVertical="$xs">
          <BackButton />
          <Tappable
            label={`${orgName}, ${role}. Switch organisation`}
            onPress={onOpenOrganisations}
            flex={1}
            justifyContent="center"
          >
            <XStack alignItems="center" gap="$xs">
              <AppText bold tone="inverse" numberOfLines={2} {...barText(16, 22)}>
                {orgName}
              </AppText>
              <Icon of={ChevronDown} size={18} colour="onBarActive" />
            </XStack>
            <AppText color="$onBarActive" {...barText(12, 16)}>
              {role}
            </AppText>
          </Tappable>
          {onOpenTeam && (
            <IconButton icon={Users} colour="onBar" label="Team" onPress={onOpenTeam} />
          )}
          <IconButton
            icon={Bell}
            colour="onBar"
            label={unreadAlerts > 0 ? `Alerts, ${unreadAlerts} unread` : "Alerts"}
            badge={unreadAlerts}
            onPress={onOpenAlerts}
          />
        </XStack>
      </HeaderBar>
    </View>
  )
}
