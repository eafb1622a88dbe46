import type { ReactElement, ReactNode } from "react"
import Clock from "lucide-react-native/icons/clock"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Card } from "@/components/Common/Card"
import { IconLine } from "@/components/Common/IconLine"
import type { Colour } from "@/tamagui.config"
import { clockTimes } from "@/utils/dates"
import type { Shift } from "@core/contract/shifts"

import { DayPartTile } from "./DayPartTile"
import type { StatusPill } from "./statuses"
import { TitleLine } from "./TitleLine"

interface ShiftRowProps {
  shift: Pick<Shift, "title" | "start" | "startsAt" | "endsAt" | "timezone">
  /** For a row that has no day band above it. */
  day?: string
  pill?: StatusPill
  ground?: Colour
  /** Further `IconLine`s. */
  children?: ReactNode
  footer?: ReactNode
  onPress?: () => void
}

export function ShiftRow({ shift, day, pill, children, ...card }: ShiftRowProps): ReactElement {
  const times = clockTimes(shift, shift.timezone)
  return (
    <Card {...card}>
      <XStack gap="$md">
        <DayPartTile start={shift.start} />
        <YStack flex={1} gap="$xs">
          <TitleLine title={shift.title} pill={pill} />
          <IconLine icon={Clock}>
            {day ? (
              <AppText bold>
                {day}, {times}
              </AppText>
            ) : (
              times
            )}
          </IconLine>
          {children}
        </YStack>
      </XStack>
    </Card>
  )
}
