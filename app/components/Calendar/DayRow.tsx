import type { ReactElement, ReactNode } from "react"
import { YStack } from "tamagui"

import { DayBand } from "./DayBand"

interface DayRowProps {
  date: string
  /** The date of the row above, if there is one. */
  dateAbove: string | undefined
  today: string
  children: ReactNode
}

/** A list's row, under a band if it is the first of its day. */
export function DayRow({ date, dateAbove, today, children }: DayRowProps): ReactElement {
  const opensDay = date !== dateAbove
  return (
    <YStack gap="$sm" paddingTop={opensDay && dateAbove ? "$sm" : 0}>
      {opensDay && <DayBand date={date} today={today} />}
      {children}
    </YStack>
  )
}
