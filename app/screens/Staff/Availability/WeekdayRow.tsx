import type { ReactElement } from "react"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Icon } from "@/components/Common/Icon"
import { Tappable } from "@/components/Common/Tappable"
import { Columns } from "@/components/Forms/Columns"
import { AVAILABILITY_PILLS } from "@/components/Shifts/statuses"
import { SPACE, textLength } from "@/tamagui.config"

const CELLS = [
  { available: true, ...AVAILABILITY_PILLS.available },
  { available: false, ...AVAILABILITY_PILLS.unavailable },
]

interface WeekdayRowProps {
  day: string
  /** Null while it has not been set. */
  value: boolean | null
  disabled: boolean
  onChange: (value: boolean | null) => void
}

/** One line of the weekly grid. Tapping the chosen cell again clears it. */
export function WeekdayRow({ day, value, disabled, onChange }: WeekdayRowProps): ReactElement {
  return (
    <XStack alignItems="center" gap="$sm">
      <AppText bold minWidth={textLength(34)} flexShrink={0}>
        {day.slice(0, 3)}
      </AppText>
      <YStack flex={1}>
        <Columns narrowest={108} gap={SPACE.sm}>
          {CELLS.map(({ available, label, tone, icon }) => {
            const chosen = value === available
            return (
              <Tappable
                key={label}
                role="checkbox"
                label={`${day}: ${label}`}
                aria-checked={chosen}
                disabled={disabled}
                onPress={() => onChange(chosen ? null : available)}
                flexDirection="row"
                alignItems="center"
                justifyContent="center"
                gap="$xs"
                borderRadius="$md"
                borderWidth={1}
                borderColor={chosen ? `$${tone}Ground` : "$fieldBorder"}
                backgroundColor={chosen ? `$${tone}Ground` : "$page"}
              >
                {chosen && icon && <Icon of={icon} size={16} colour={`${tone}Ink`} />}
                <AppText bold={chosen} color={chosen ? `$${tone}Ink` : "$ink"}>
                  {label}
                </AppText>
              </Tappable>
            )
          })}
        </Columns>
      </YStack>
    </XStack>
  )
}
