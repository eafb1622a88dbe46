import type { ReactElement, ReactNode } from "react"
import { View, type ViewStyle } from "react-native"

import { CARD_SHADOW, type Colour, COLOURS, RADIUS, SPACE } from "@/tamagui.config"

import { Tappable } from "./Tappable"

interface CardProps {
  children: ReactNode
  onPress?: () => void
  label?: string
  /** Controls go here, outside the pressable body, where a screen reader can reach them. */
  footer?: ReactNode
  ground?: Colour
  radius?: keyof typeof RADIUS
  testID?: string
}

const BODY: ViewStyle = { padding: SPACE.lg, gap: SPACE.sm }

export function Card({
  children,
  onPress,
  label,
  footer,
  ground = "card",
  radius = "md",
  testID,
}: CardProps): ReactElement {
  return (
    <View
      testID={testID}
      style={{
        backgroundColor: COLOURS[ground],
        borderRadius: RADIUS[radius],
        borderWidth: 1,
        borderColor: COLOURS[ground === "card" || ground === "page" ? "divider" : ground],
        boxShadow: CARD_SHADOW,
      }}
    >
      {onPress ? (
        <Tappable label={label} onPress={onPress} style={BODY}>
          {children}
        </Tappable>
      ) : (
        <View style={BODY}>{children}</View>
      )}
      {footer ? <View style={[BODY, { paddingTop: 0 }]}>{footer}</View> : null}
    </View>
  )
}
