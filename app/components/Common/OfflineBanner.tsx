import { type ReactElement, useContext } from "react"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { XStack } from "tamagui"

import { RADIUS, SPACE } from "@/tamagui.config"

import { AppText } from "./AppText"
import { Icon } from "./Icon"
import { OfflineContext } from "./PageChrome"

export function OfflineBanner(): ReactElement | null {
  if (!useContext(OfflineContext)) return null
  return (
    <XStack
      role="status"
      aria-live="polite"
      alignItems="center"
      justifyContent="center"
      gap="$sm"
      // Tucked under the header, so that no white shows behind its round corners.
      marginTop={-RADIUS.xl}
      paddingTop={RADIUS.xl + SPACE.sm}
      paddingBottom="$sm"
      paddingHorizontal="$lg"
      backgroundColor="$yellowGround"
    >
      <Icon of={WifiOff} size={16} colour="yellowInk" />
      <AppText bold color="$yellowInk">
        Offline
      </AppText>
    </XStack>
  )
}
