import type { ReactElement, ReactNode } from "react"
import { XStack } from "tamagui"

import { AppText } from "./AppText"
import { Icon, type IconShape } from "./Icon"
import type { TextTone } from "./textTones"

interface IconLineProps {
  icon: IconShape
  tone?: TextTone
  children: ReactNode
}

export function IconLine({ icon, tone = "ink", children }: IconLineProps): ReactElement {
  return (
    <XStack gap="$sm" alignItems="center" flexShrink={1}>
      <Icon of={icon} size={16} colour={tone === "inverse" ? "onBarActive" : "bar"} />
      <AppText tone={tone}>{children}</AppText>
    </XStack>
  )
}
