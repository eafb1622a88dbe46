import type { ViewStyle } from "react-native"

import { SPACE } from "@/tamagui.config"

export const ROW: ViewStyle = {
  flexDirection: "row",
  alignItems: "center",
  minHeight: 52,
  gap: SPACE.md,
  paddingVertical: SPACE.sm,
}
