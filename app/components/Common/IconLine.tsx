import type { ReactElement, ReactNode } from "react"
import { XStack } from "tamagui"

import { Copy } from "./Copy"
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
      <Copy tone={tone}>{children}</Copy>
    </XStack>
  )
}
