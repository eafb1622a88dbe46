import type { ReactElement } from "react"
import { ActivityIndicator } from "react-native"
import { styled, View } from "tamagui"

import { type Colour, COLOURS } from "@/tamagui.config"

import { AppText } from "./AppText"
import { Icon, type IconShape } from "./Icon"
import { TapTarget } from "./Tappable"
import { usePress } from "./usePress"

function whenPressed(ground: Colour): { backgroundColor: `$${Colour}`; opacity: number } {
  return { backgroundColor: `$${ground}`, opacity: 1 }
}

const ButtonFrame = styled(TapTarget, {
  flexDirection: "row",
  alignItems: "center",
  justifyContent: "center",
  alignSelf: "stretch",
  maxWidth: "100%",
  gap: "$sm",
  paddingVertical: "$sm",
  paddingHorizontal: "$lg",
  borderRadius: "$xxl",
  borderWidth: 1.5,
  borderColor: "transparent",
  variants: {
    kind: {
      primary: { backgroundColor: "$primary", pressStyle: whenPressed("bar") },
      accept: { backgroundColor: "$bar", pressStyle: whenPressed("barPressed") },
      secondary: {
        backgroundColor: "$page",
        borderColor: "$bar",
        pressStyle: whenPressed("attention"),
      },
      danger: {
        backgroundColor: "$page",
        borderColor: "$danger",
        pressStyle: whenPressed("dangerGround"),
      },
      link: { paddingHorizontal: "$md", pressStyle: whenPressed("attention") },
      unavailable: { backgroundColor: "$sunken" },
    },
    compact: { true: { alignSelf: "flex-start" } },
  } as const,
})

const INKS = {
  primary: "onBar",
  accept: "onBar",
  secondary: "bar",
  danger: "danger",
  link: "bar",
} satisfies Record<string, Colour>

interface ButtonProps {
  label: string
  onPress: () => void
  kind?: keyof typeof INKS
  icon?: IconShape
  /** Shows a spinner and ignores presses, so a double tap sends once. */
  busy?: boolean
  disabled?: boolean
  /** Hugs its text in place of filling the row. */
  compact?: boolean
  accessibilityLabel?: string
  testID?: string
}

export function Button({
  label,
  onPress,
  kind = "primary",
  icon,
  busy = false,
  disabled = false,
  compact = false,
  accessibilityLabel,
  testID,
}: ButtonProps): ReactElement {
  const press = usePress({ label: accessibilityLabel, disabled: disabled || busy, onPress })
  const ink = disabled ? "quiet" : INKS[kind]
  return (
    <ButtonFrame
      {...press}
      kind={disabled && kind !== "link" ? "unavailable" : kind}
      compact={compact}
      aria-busy={busy}
      testID={testID}
    >
      {busy ? (
        <View aria-hidden>
          <ActivityIndicator color={COLOURS[ink]} />
        </View>
      ) : (
        icon && <Icon of={icon} size={18} colour={ink} />
      )}
      <AppText bold size={compact ? "medium" : "large"} color={`$${ink}`} textAlign="center">
        {label}
      </AppText>
    </ButtonFrame>
  )
}
