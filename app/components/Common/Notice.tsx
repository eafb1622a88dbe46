import type { ReactElement } from "react"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import Info from "lucide-react-native/icons/info"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import X from "lucide-react-native/icons/x"
import { XStack, YStack } from "tamagui"

import { AppText } from "./AppText"
import { Button } from "./Button"
import { Icon } from "./Icon"
import { IconButton } from "./IconButton"
import { useAnnouncement } from "./useAnnouncement"

const TONES = {
  error: { icon: CircleAlert, ground: "$dangerGround", colour: "danger" },
  warning: { icon: TriangleAlert, ground: "$waitingRow", colour: "yellowInk" },
  info: { icon: Info, ground: "$payPanel", colour: "bar" },
} as const

interface NoticeProps {
  tone?: keyof typeof TONES
  title?: string
  message: string
  action?: { label: string; onPress: () => void }
  onDismiss?: () => void
}

/** Stays on screen until it is dealt with, unlike a toast. */
export function Notice({
  tone = "info",
  title,
  message,
  action,
  onDismiss,
}: NoticeProps): ReactElement {
  const { icon, ground, colour } = TONES[tone]
  useAnnouncement(tone === "error" ? message : undefined)
  return (
    <XStack borderRadius="$md" backgroundColor={ground} alignItems="flex-start">
      <XStack flex={1} gap="$md" padding="$md">
        <Icon of={icon} colour={colour} />
        <YStack flex={1} gap="$sm">
          <YStack role={tone === "error" ? "alert" : "status"} aria-live="polite" gap={2}>
            {title ? <AppText bold>{title}</AppText> : null}
            <AppText>{message}</AppText>
          </YStack>
          {action && (
            <Button compact kind="secondary" label={action.label} onPress={action.onPress} />
          )}
        </YStack>
      </XStack>
      {onDismiss && <IconButton icon={X} label="Dismiss" colour="ink" onPress={onDismiss} />}
    </XStack>
  )
}
