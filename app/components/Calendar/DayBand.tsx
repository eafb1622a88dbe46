import type { ReactElement } from "react"
import { XStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { dayName } from "@/utils/dates"
import { addDays } from "@core/rules/time"

interface DayBandProps {
  date: string
  today: string
}

/** Heads one day's rows in a list. */
export function DayBand({ date, today }: DayBandProps): ReactElement {
  const isToday = date === today
  const nearby = { [today]: "Today · ", [addDays(today, 1)]: "Tomorrow · " }[date] ?? ""
  return (
    <XStack
      paddingHorizontal="$md"
      paddingVertical={6}
      borderRadius="$sm"
      backgroundColor={isToday ? "$primary" : "$sunken"}
    >
      <AppText
        role="heading"
        aria-level={2}
        bold
        size="small"
        tone={isToday ? "inverse" : "ink"}
        textTransform="uppercase"
        letterSpacing={0.6}
      >
        {nearby + dayName(date, today)}
      </AppText>
    </XStack>
  )
}
