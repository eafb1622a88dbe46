import type { ReactElement, ReactNode } from "react"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Icon, type IconShape } from "@/components/Common/Icon"

interface FactProps {
  icon: IconShape
  label: string
  value: string
  children?: ReactNode
}

/** One row of a detail card. */
export function Fact({ icon, label, value, children }: FactProps): ReactElement {
  return (
    <XStack gap="$md" paddingVertical="$md">
      <Icon of={icon} colour="bar" />
      <YStack flex={1} gap="$sm">
        <YStack gap={2}>
          <AppText size="small" tone="quiet">
            {label}
          </AppText>
          <AppText size="large" userSelect="text">
            {value}
          </AppText>
        </YStack>
        {children}
      </YStack>
    </XStack>
  )
}
