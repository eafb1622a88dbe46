import type { ReactElement } from "react"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import type { Colour } from "@/tamagui.config"

interface FigureBoxProps {
  label: string
  figure: string
  detail: string
  ground: Colour
}

export function FigureBox({ label, figure, detail, ground }: FigureBoxProps): ReactElement {
  return (
    <YStack flexGrow={1} gap={2} padding="$md" borderRadius="$md" backgroundColor={`$${ground}`}>
      <AppText size="small">{label}</AppText>
      <AppText bold size="large">
        {figure}
      </AppText>
      <AppText>{detail}</AppText>
    </YStack>
  )
}
