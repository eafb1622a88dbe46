import type { ReactElement, ReactNode } from "react"
import { XStack, YStack } from "tamagui"

import { AppText } from "./AppText"
import { CheckMark } from "./CheckMark"
import { Tappable } from "./Tappable"

interface CheckRowProps {
  label: string
  checked: boolean
  onChange: (checked: boolean) => void
  hint?: string
  disabled?: boolean
  trailing?: ReactNode
}

export function CheckRow({
  label,
  checked,
  onChange,
  hint,
  disabled = false,
  trailing,
}: CheckRowProps): ReactElement {
  return (
    <Tappable
      role="checkbox"
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      row
      dimmed={disabled}
    >
      <CheckMark checked={checked} />
      <XStack flex={1} flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="$xs">
        <YStack flexShrink={1}>
          <AppText size="large">{label}</AppText>
          {hint ? <AppText tone="quiet">{hint}</AppText> : null}
        </YStack>
        {trailing ? <YStack maxWidth="100%">{trailing}</YStack> : null}
      </XStack>
    </Tappable>
  )
}
