import type { ReactElement } from "react"
import { View } from "react-native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { YStack } from "tamagui"

import { Copy } from "./Copy"
import { Icon, type IconShape } from "./Icon"
import { ROW } from "./rowStyle"
import { Tappable } from "./Tappable"

interface MenuRowProps {
  icon: IconShape
  label: string
  value?: string
  onPress?: () => void
  danger?: boolean
}

export function MenuRow({ icon, label, value, onPress, danger }: MenuRowProps): ReactElement {
  const content = (
    <>
      <Icon of={icon} colour={danger ? "danger" : "bar"} />
      <YStack flex={1}>
        <Copy size="large" tone={danger ? "danger" : "ink"}>
          {label}
        </Copy>
        {value ? <Copy tone="quiet">{value}</Copy> : null}
      </YStack>
    </>
  )
  if (!onPress) return <View style={ROW}>{content}</View>
  return (
    <Tappable onPress={onPress} style={ROW}>
      {content}
      <Icon of={ChevronRight} colour="quiet" />
    </Tappable>
  )
}
