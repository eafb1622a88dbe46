import type { ReactElement, ReactNode } from "react"
import { XStack, YStack } from "tamagui"

import { Heading } from "./Heading"

interface SectionProps {
  title: string
  action?: ReactNode
  children?: ReactNode
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  return (
    <YStack gap="$md">
      <XStack alignItems="center" justifyContent="space-between" flexWrap="wrap" columnGap="$sm">
        <Heading>{title}</Heading>
        {action}
      </XStack>
      {children}
    </YStack>
  )
}
