import type { ReactElement } from "react"
import { ActivityIndicator } from "react-native"

import { COLOURS, SPACE } from "@/tamagui.config"

export function Loading(): ReactElement {
  return (
    <ActivityIndicator
      aria-label="Loading"
      size="large"
      color={COLOURS.primary}
      style={{ flexGrow: 1, padding: SPACE.xxl }}
    />
  )
}
