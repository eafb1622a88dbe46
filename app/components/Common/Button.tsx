import type { ReactElement } from "react"
import { ActivityIndicator, View } from "react-native"

import { type Colour, COLOURS, RADIUS, SPACE } from "@/tamagui.config"

import { AppText } from "./AppText"
import { Icon, type IconShape } from "./Icon"
import { Tappable } from "./Tappable"

interface Paint {
  ground?: Colour
  pressed: Colour
  border?: Colour
  ink: Colour
}

const KINDS = {
  primary: { ground: "primary", pressed: "bar", ink: "onBar" },
  accept: { ground: "bar", pressed: "barPressed", ink: "onBar" },
  secondary: { ground: "page", pressed: "attention", border: "bar", ink: "bar" },
  danger: { ground: "page", pressed: "dangerGround", border: "danger", ink: "danger" },
  link: { pressed: "attention", ink: "bar" },
} satisfies Record<string, Paint>

const DISABLED: Paint = { ground: "sunken", pressed: "sunken", ink: "quiet" }
const DISABLED_LINK: Paint = { pressed: "sunken", ink: "quiet" }

interface ButtonProps {
  label: string
  onPress: () => void
  kind?: keyof typeof KINDS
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
  const idle = kind === "link" ? DISABLED_LINK : DISABLED
  const paint: Paint = disabled ? idle : KINDS[kind]
  return (
    <Tappable
      label={accessibilityLabel}
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      testID={testID}
      pressedStyle={{ backgroundColor: COLOURS[paint.pressed] }}
      style={{
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "center",
        alignSelf: compact ? "flex-start" : "stretch",
        maxWidth: "100%",
        gap: SPACE.sm,
        paddingVertical: SPACE.sm,
        paddingHorizontal: kind === "link" ? SPACE.md : SPACE.lg,
        borderRadius: RADIUS.xxl,
        borderWidth: 1.5,
        borderColor: paint.border ? COLOURS[paint.border] : "transparent",
        backgroundColor: paint.ground && COLOURS[paint.ground],
      }}
    >
      {busy ? (
        <View aria-hidden>
          <ActivityIndicator color={COLOURS[paint.ink]} />
        </View>
      ) : (
        icon && <Icon of={icon} size={18} colour={paint.ink} />
      )}
      <AppText bold size={compact ? "medium" : "large"} color={`$${paint.ink}`} textAlign="center">
        {label}
      </AppText>
    </Tappable>
  )
}
