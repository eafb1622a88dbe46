import type { ReactElement } from "react"
import { ActivityIndicator, Platform } from "react-native"
import { YStack } from "tamagui"

import { COLOURS } from "@/tamagui.config"

/** The label is on the box, since Android ignores one on the spinner itself. */
export function Loading(): ReactElement {
  return (
    <YStack
      accessible={Platform.OS === "web" ? undefined : true}
      role="progressbar"
      aria-label="Loading"
      flexGrow={1}
      justifyContent="center"
      padding="$xxl"
    >
      <ActivityIndicator aria-hidden size="large" color={COLOURS.primary} />
    </YStack>
  )
}
