import type { ViewProps } from "tamagui"

export interface PressOptions {
  /** Needed only where the text inside does not say what it does. */
  label?: string
  role?: ViewProps["role"]
  disabled?: boolean
  onPress?: () => void
}
