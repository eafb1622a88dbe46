import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { COLOURS, CONTENT_WIDTH, RADIUS, SPACE } from "@/tamagui.config"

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
      style={{
        zIndex: 1,
        paddingTop: insets.top,
        paddingLeft: insets.left + SPACE.xs,
        paddingRight: insets.right + SPACE.sm,
        backgroundColor: COLOURS.bar,
        borderBottomLeftRadius: RADIUS[corners],
        borderBottomRightRadius: RADIUS[corners],
      }}
    >
      <View style={{ width: "100%", maxWidth: CONTENT_WIDTH, alignSelf: "center" }}>
        {children}
      </View>
    </View>
  )
}
