import type { ReactElement } from "react"
import { XStack, YStack } from "tamagui"

import { AppText } from "./AppText"
import { Chip } from "./Chip"
import { FieldError } from "./FieldError"

export interface ChoiceChipsProps<Value> {
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value | undefined
  onChange: (value: Value) => void
  error?: string
  disabled?: boolean
}

export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
  error,
  disabled,
}: ChoiceChipsProps<Value>): ReactElement {
  return (
    <YStack gap={6}>
      <AppText bold size="large">
        {label}
      </AppText>
      <XStack role="radiogroup" aria-label={label} flexWrap="wrap" gap="$sm">
        {options.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            selected={option.value === value}
            disabled={disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </XStack>
      <FieldError message={error} />
    </YStack>
  )
}
