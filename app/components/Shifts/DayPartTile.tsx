import type { ReactElement } from "react"
import Moon from "lucide-react-native/icons/moon"
import Sun from "lucide-react-native/icons/sun"
import Sunrise from "lucide-react-native/icons/sunrise"
import { YStack } from "tamagui"

import { Icon } from "@/components/Common/Icon"

const ICONS = { morning: Sunrise, afternoon: Sun, night: Moon }

function partOfDay(start: string): keyof typeof ICONS {
  if (start < "05:00" || start >= "18:00") return "night"
  return start < "12:00" ? "morning" : "afternoon"
}

interface DayPartTileProps {
  start: string
}

/** A square tinted by the time of day that a shift starts. */
export function DayPartTile({ start }: DayPartTileProps): ReactElement {
  const part = partOfDay(start)
  return (
    <YStack
      width={48}
      height={48}
      alignItems="center"
      justifyContent="center"
      borderRadius="$md"
      backgroundColor={`$${part}`}
    >
      <Icon of={ICONS[part]} size={24} colour="ink" />
    </YStack>
  )
}
