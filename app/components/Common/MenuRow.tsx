import type { ReactElement } from "react"
import { YStack } from "tamagui"

import { AppText } from "./AppText"
import { Icon, type IconShape } from "./Icon"
import { Row } from "./Row"

interface MenuRowProps {
  icon: IconShape
  label: string
  value?: string
  onPress?: () => void
  danger?: boolean
}

export function MenuRow({ icon, label, value, onPress, danger }: MenuRowProps): ReactElement {
  return (
    <Row onPress={onPress}>
      <Icon of={icon} colour={danger ? "danger" : "bar"} />
      <YStack flex={1}>
        <AppText size="large" tone={danger ? "danger" : "ink"}>
          {label}
        </AppText>
        {value ? <AppText tone="quiet">{value}</AppText> : null}
      </YStack>
    </Row>
  )
}
