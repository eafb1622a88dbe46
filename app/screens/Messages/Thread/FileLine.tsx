import type { ReactElement } from "react"
import { ActivityIndicator, Image } from "react-native"
import FileText from "lucide-react-native/icons/file-text"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Icon } from "@/components/Common/Icon"
import { formatSize } from "@/components/Messages/wording"
import { COLOURS, RADIUS, TOUCH_TARGET } from "@/tamagui.config"

const TILE = { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADIUS.sm }

interface FileLineProps {
  name: string
  sizeBytes: number
  /** The address of a picture to show in place of the icon. */
  thumbnail?: string
  busy?: boolean
}

export function FileLine({ name, sizeBytes, thumbnail, busy }: FileLineProps): ReactElement {
  return (
    <XStack flexShrink={1} flexGrow={1} alignItems="center" gap="$md">
      <YStack
        aria-hidden
        {...TILE}
        alignItems="center"
        justifyContent="center"
        backgroundColor="$page"
      >
        {thumbnail ? <Image source={{ uri: thumbnail }} style={TILE} /> : null}
        {!thumbnail &&
          (busy ? (
            <ActivityIndicator color={COLOURS.bar} />
          ) : (
            <Icon of={FileText} size={24} colour="bar" />
          ))}
      </YStack>
      <YStack flex={1}>
        <AppText bold>{name}</AppText>
        <AppText size="small" tone="quiet">
          {formatSize(sizeBytes)}
        </AppText>
      </YStack>
    </XStack>
  )
}
