import { type ReactElement, useState } from "react"
import Clock from "lucide-react-native/icons/clock"
import MapPin from "lucide-react-native/icons/map-pin"
import Phone from "lucide-react-native/icons/phone"
import Users from "lucide-react-native/icons/users"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Card } from "@/components/Common/Card"
import { IconButton } from "@/components/Common/IconButton"
import { IconLine } from "@/components/Common/IconLine"
import { Initials } from "@/components/Common/Initials"
import { Pill } from "@/components/Common/Pill"
import { openPlacesPill, SHIFT_PILLS } from "@/components/Shifts/statuses"
import { shiftWhen, localTimes } from "@/utils/dates"
import type { TodayShift } from "@core/contract/home"
import { shownName } from "@core/rules/text"
import { timeIn } from "@core/rules/time"

const NAMES_AT_FIRST = 5

interface BookedRowProps {
  person: TodayShift["booked"][number]
  timezone: string
  started: boolean
  onCall: (phone: string) => void
}

function BookedRow({ person, timezone, started, onCall }: BookedRowProps): ReactElement {
  const { phone, checkInAt } = person
  const name = shownName(person.name)
  return (
    <XStack minHeight={48} alignItems="center" gap="$md">
      <Initials name={name} size={32} />
      <YStack flex={1}>
        <AppText bold>{name}</AppText>
        {checkInAt && (
          <AppText size="small" color="$greenInk">
            Checked in {timeIn(checkInAt, timezone)}
          </AppText>
        )}
        {!checkInAt && started && (
          <AppText size="small" tone="danger">
            Not checked in
          </AppText>
        )}
      </YStack>
      {phone && <IconButton icon={Phone} label={`Call ${name}`} onPress={() => onCall(phone)} />}
    </XStack>
  )
}

function CoverPill({ shift, ended }: { shift: TodayShift; ended: boolean }): ReactElement {
  if (ended) return <Pill tone="grey" label="Ended" />
  if (shift.openPlaces === 0) return <Pill {...SHIFT_PILLS.filled} />
  return <Pill {...openPlacesPill(shift.openPlaces)} />
}

interface TodayShiftCardProps {
  shift: TodayShift
  now: number
  today: string
  onPress: () => void
  onCall: (phone: string) => void
}

export function TodayShiftCard({
  shift,
  now,
  today,
  onPress,
  onCall,
}: TodayShiftCardProps): ReactElement {
  const [showsAll, setShowsAll] = useState(false)
  const started = Date.parse(shift.startsAt) <= now
  const checkedIn = shift.booked.filter((person) => person.checkInAt).length
  // Whoever is missing comes first: they are the ones to call.
  const people = [...shift.booked].sort((a, b) => Number(!!a.checkInAt) - Number(!!b.checkInAt))
  const names = (
    <YStack borderTopWidth={1} borderColor="$divider" paddingTop="$sm" marginBottom={-8}>
      {people.slice(0, showsAll ? undefined : NAMES_AT_FIRST).map((person) => (
        <BookedRow
          key={person.userId}
          person={person}
          timezone={shift.timezone}
          started={started}
          onCall={onCall}
        />
      ))}
      {people.length > NAMES_AT_FIRST && (
        <Button
          kind="link"
          label={showsAll ? "Show fewer" : `Show all ${people.length}`}
          onPress={() => setShowsAll(!showsAll)}
        />
      )}
    </YStack>
  )
  return (
    <Card onPress={onPress} footer={people.length > 0 ? names : undefined}>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between" gap="$sm">
        <AppText bold size="large">
          {shift.title}
        </AppText>
        <CoverPill shift={shift} ended={Date.parse(shift.endsAt) <= now} />
      </XStack>
      <IconLine icon={Clock}>
        {shift.date === today ? localTimes(shift) : shiftWhen(shift, today)} · {shift.jobRoleName}
      </IconLine>
      <IconLine icon={MapPin}>{shift.address}</IconLine>
      <IconLine icon={Users}>
        {shift.filled}/{shift.places} filled{checkedIn > 0 ? ` · ${checkedIn} checked in` : ""}
      </IconLine>
    </Card>
  )
}
