import type { ReactElement } from "react"
import { YStack } from "tamagui"

import { Copy } from "./Copy"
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
        <Copy size="large" tone={danger ? "danger" : "ink"}>
          {label}
        </Copy>
        {value ? <Copy tone="quiet">{value}</Copy> : null}
      </YStack>
    </Row>
  )
}
