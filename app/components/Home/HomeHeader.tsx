import type { ReactElement, ReactNode } from "react"
import Bell from "lucide-react-native/icons/bell"
import ChevronDown from "lucide-react-native/icons/chevron-down"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { BackButton } from "@/components/Common/BackButton"
import { HeaderBar } from "@/components/Common/HeaderBar"
import { Heading } from "@/components/Common/Heading"
import { Icon } from "@/components/Common/Icon"
import { IconButton } from "@/components/Common/IconButton"
import { Tappable } from "@/components/Common/Tappable"
import { barText, HEADER_HEIGHT } from "@/tamagui.config"

interface HomeHeaderProps {
  orgName: string
  role: string
  greeting: string
  date: string
  unreadAlerts: number
  onOpenOrganisations: () => void
  onOpenAlerts: () => void
  /** Sits beside the greeting. */
  aside?: ReactNode
}

export function HomeHeader({
  orgName,
  role,
  greeting,
  date,
  unreadAlerts,
  onOpenOrganisations,
  onOpenAlerts,
  aside,
}: HomeHeaderProps): ReactElement {
  return (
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
        <IconButton
          icon={Bell}
          colour="onBar"
          label={unreadAlerts > 0 ? `Alerts, ${unreadAlerts} unread` : "Alerts"}
          badge={unreadAlerts}
          onPress={onOpenAlerts}
        />
      </XStack>
      <XStack
        flexWrap="wrap"
        alignItems="center"
        justifyContent="space-between"
        gap="$sm"
        padding="$md"
        paddingRight="$sm"
        paddingBottom={18}
        paddingTop="$sm"
      >
        <YStack flexShrink={1} gap={2}>
          <Heading level={1} size="display" tone="inverse">
            {greeting}
          </Heading>
          <AppText tone="inverse" {...barText(14, 20)}>
            {date}
          </AppText>
        </YStack>
        {aside}
      </XStack>
    </HeaderBar>
  )
}
