import type { ReactElement } from "react"
import CalendarDays from "lucide-react-native/icons/calendar-days"
import Clock from "lucide-react-native/icons/clock"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Heading } from "@/components/Common/Heading"
import { IconLine } from "@/components/Common/IconLine"
import { Pill } from "@/components/Common/Pill"
import { clockTimes, shiftDay, zoneNote } from "@/utils/dates"
import type { Shift } from "@core/contract/shifts"
import { formatMinutes, minutesBetween } from "@core/rules/time"

import type { StatusPill } from "./statuses"

interface ShiftHeadingProps {
  shift: Shift
  now: number
  pill?: StatusPill
}

/** Opens every screen about one shift: its title and status over date, time and length chips. */
export function ShiftHeading({ shift, now, pill }: ShiftHeadingProps): ReactElement {
  const note = zoneNote(shift.startsAt, shift.timezone)
  const chips = [
    { icon: CalendarDays, text: shiftDay(shift, now) },
    { icon: Clock, text: clockTimes(shift, shift.timezone) },
    { text: formatMinutes(minutesBetween(shift.startsAt, shift.endsAt)) },
  ]
  return (
    <YStack gap="$md">
      <XStack flexWrap="wrap" justifyContent="space-between" gap="$sm">
        <Heading size="large">{shift.title}</Heading>
        {pill && <Pill {...pill} />}
      </XStack>
      <XStack flexWrap="wrap" gap={6}>
        {chips.map(({ icon, text }) => (
          <XStack
            key={text}
            maxWidth="100%"
            paddingHorizontal="$sm"
            paddingVertical={6}
            borderRadius="$sm"
            backgroundColor="$sunken"
          >
            {icon ? <IconLine icon={icon}>{text}</IconLine> : <AppText>{text}</AppText>}
          </XStack>
        ))}
      </XStack>
      {note ? <AppText tone="quiet">{note}</AppText> : null}
    </YStack>
  )
}
