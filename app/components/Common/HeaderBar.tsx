import type { ReactElement, ReactNode } from "react"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { View } from "tamagui"

import { CONTENT_WIDTH, type RADIUS, SPACE } from "@/tamagui.config"

interface HeaderBarProps {
  corners: keyof typeof RADIUS
  children: ReactNode
}

/** The navy ground of every header, drawn under the status bar. */
export function HeaderBar({ corners, children }: HeaderBarProps): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <View
      role="banner"
      zIndex={1}
      paddingTop={insets.top}
      paddingLeft={insets.left + SPACE.xs}
      paddingRight={insets.right + SPACE.sm}
      backgroundColor="$bar"
      borderBottomLeftRadius={`$${corners}`}
      borderBottomRightRadius={`$${corners}`}
    >
      <View width="100%" maxWidth={CONTENT_WIDTH} alignSelf="center">
        {children}
      </View>
    </View>
  )
}
