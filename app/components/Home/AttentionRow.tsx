import type { ReactElement } from "react"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Icon, type IconShape } from "@/components/Common/Icon"
import { Tappable } from "@/components/Common/Tappable"

export interface AttentionRowProps {
  icon: IconShape
  title: string
  detail?: string
  /** A word or two before the chevron. */
  note?: string
  urgent?: boolean
  onPress: () => void
}

/** Something that waits on the reader, one tap from where it is done. */
export function AttentionRow({
  icon,
  title,
  detail,
  note,
  urgent,
  onPress,
}: AttentionRowProps): ReactElement {
  return (
    <Tappable
      onPress={onPress}
      row
      paddingHorizontal="$md"
      paddingVertical={10}
      borderRadius="$md"
      backgroundColor={urgent ? "$dangerGround" : "$attention"}
    >
      <YStack padding="$sm" borderRadius="$full" backgroundColor="$page">
        <Icon of={icon} colour={urgent ? "danger" : "bar"} />
      </YStack>
      <YStack flex={1}>
        <AppText bold>{title}</AppText>
        {detail ? <AppText numberOfLines={2}>{detail}</AppText> : null}
      </YStack>
      {note ? <AppText size="small">{note}</AppText> : null}
      <Icon of={ChevronRight} colour="bar" />
    </Tappable>
  )
}
