import type { ReactElement } from "react"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"

interface PayPanelProps {
  label: string
  figure: string
  note: string
}

export function PayPanel({ label, figure, note }: PayPanelProps): ReactElement {
  return (
    <YStack gap={2} padding="$md" borderRadius="$md" backgroundColor="$payPanel">
      <AppText tone="brand" textAlign="center">
        {label}
      </AppText>
      <AppText fontFamily="$headline" size="large" tone="brand" textAlign="center">
        {figure}
      </AppText>
      <AppText textAlign="center">{note}</AppText>
    </YStack>
  )
}
