import type { ReactElement, ReactNode } from "react"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Icon, type IconShape } from "@/components/Common/Icon"
import { LinkedText } from "@/components/Common/LinkedText"

interface FactProps {
  icon: IconShape
  label: string
  value: string
  /** For text that a person typed, whose links and phone numbers can be tapped. */
  linked?: boolean
  children?: ReactNode
}

/** One row of a detail card. */
export function Fact({ icon, label, value, linked, children }: FactProps): ReactElement {
  const Value = linked ? LinkedText : AppText
  return (
    <XStack gap="$md" paddingVertical="$md">
      <Icon of={icon} colour="bar" />
      <YStack flex={1} gap="$sm">
        <YStack gap={2}>
          <AppText size="small" tone="quiet">
            {label}
          </AppText>
          <Value size="large" userSelect="text">
            {value}
          </Value>
        </YStack>
        {children}
      </YStack>
    </XStack>
  )
}
