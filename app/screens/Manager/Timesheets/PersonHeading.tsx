import type { ReactElement } from "react"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Initials } from "@/components/Common/Initials"
import type { StatusPill } from "@/components/Shifts/statuses"
import { TitleLine } from "@/components/Shifts/TitleLine"
import { shiftDay } from "@/utils/dates"
import type { Shift } from "@core/contract/shifts"

interface PersonHeadingProps {
  name: string
  shift: Shift
  pill: StatusPill
  now: number
}

/** Whose hours these are, and for which shift. */
export function PersonHeading({ name, shift, pill, now }: PersonHeadingProps): ReactElement {
  return (
    <XStack gap="$md" marginBottom="$xs">
      <Initials name={name} />
      <YStack flex={1}>
        <TitleLine title={name} pill={pill} />
        <AppText tone="quiet">
          {shift.title} · {shiftDay(shift, now)}
        </AppText>
      </YStack>
    </XStack>
  )
}
