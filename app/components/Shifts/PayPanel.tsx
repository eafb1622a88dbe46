import type { ReactElement } from "react"
import { YStack } from "tamagui"

import { Copy } from "@/components/Common/Copy"

interface PayPanelProps {
  label: string
  figure: string
  note: string
}

export function PayPanel({ label, figure, note }: PayPanelProps): ReactElement {
  return (
    <YStack gap={2} padding="$md" borderRadius="$md" backgroundColor="$payPanel">
      <Copy tone="brand" textAlign="center">
        {label}
      </Copy>
      <Copy fontFamily="$headline" size="large" tone="brand" textAlign="center">
        {figure}
      </Copy>
      <Copy textAlign="center">{note}</Copy>
    </YStack>
  )
}
