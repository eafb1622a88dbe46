import type { ReactElement } from "react"
import { XStack, YStack } from "tamagui"

import { AppText } from "./AppText"
import { Icon, type IconShape } from "./Icon"
import { Tappable } from "./Tappable"

interface SwitchRowProps {
  label: string
  value: boolean
  onChange: (value: boolean) => void
  hint?: string
  icon?: IconShape
  disabled?: boolean
}

/** The whole row is the switch, which gives a thumb far more than the track to aim at. */
export function SwitchRow({
  label,
  value,
  onChange,
  hint,
  icon,
  disabled = false,
}: SwitchRowProps): ReactElement {
  return (
    <Tappable
      role="switch"
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      row
      dimmed={disabled}
    >
      {icon && <Icon of={icon} colour="bar" />}
      <YStack flex={1}>
        <AppText size="large">{label}</AppText>
        {hint ? <AppText tone="quiet">{hint}</AppText> : null}
      </YStack>
      <XStack
        width={48}
        padding={3}
        borderRadius="$full"
        justifyContent={value ? "flex-end" : "flex-start"}
        backgroundColor={value ? "$primary" : "$fieldBorder"}
      >
        <YStack width={22} height={22} borderRadius="$full" backgroundColor="$page" />
      </XStack>
    </Tappable>
  )
}
