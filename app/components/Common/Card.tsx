import type { ReactElement, ReactNode } from "react"
import { styled, YStack } from "tamagui"

import { CARD_SHADOW, type Colour, type RADIUS } from "@/tamagui.config"

import { Tappable } from "./Tappable"

const CardFrame = styled(YStack, {
  borderWidth: 1,
  boxShadow: CARD_SHADOW,
  variants: {
    ground: (ground: Colour) => ({
      backgroundColor: `$${ground}` as const,
      borderColor: ground === "card" || ground === "page" ? "$divider" : (`$${ground}` as const),
    }),
  } as const,
})

const BODY = { padding: "$lg", gap: "$sm" } as const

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
    <CardFrame testID={testID} ground={ground} borderRadius={`$${radius}`}>
      {onPress ? (
        <Tappable label={label} onPress={onPress} {...BODY}>
          {children}
        </Tappable>
      ) : (
        <YStack {...BODY}>{children}</YStack>
      )}
      {footer ? (
        <YStack {...BODY} paddingTop={0}>
          {footer}
        </YStack>
      ) : null}
    </CardFrame>
  )
}
