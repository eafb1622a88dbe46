import type { ReactElement } from "react"
import { ActivityIndicator } from "react-native"
import { YStack } from "tamagui"

import { COLOURS } from "@/tamagui.config"

export function Loading(): ReactElement {
  return (
    <YStack flexGrow={1} justifyContent="center" padding="$xxl">
      <ActivityIndicator aria-label="Loading" size="large" color={COLOURS.primary} />
    </YStack>
  )
}
