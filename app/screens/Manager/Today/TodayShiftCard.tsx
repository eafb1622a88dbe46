import { type ReactElement, useState } from "react"
import Clock from "lucide-react-native/icons/clock"
import MapPin from "lucide-react-native/icons/map-pin"
import Users from "lucide-react-native/icons/users"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { Card } from "@/components/Common/Card"
import { IconLine } from "@/components/Common/IconLine"
import { openPlacesPill, SHIFT_PILLS, type StatusPill } from "@/components/Shifts/statuses"
import { TitleLine } from "@/components/Shifts/TitleLine"
import { UnofferedNotice } from "@/screens/Manager/SendOffer/UnofferedNotice"
import { localTimes, shiftWhen } from "@/utils/dates"
import type { TodayShift } from "@core/contract/home"
import { attendanceOf } from "@core/rules/attendance"
import { hasEnded } from "@core/rules/shifts"
import { isolate } from "@core/rules/text"

import { type Booked, BookedRow } from "./BookedRow"

/** How many people get a row of their own, and how many more are named, before "Show all". */
const ROWS_AT_FIRST = 3
const NAMES_AT_FIRST = 8

/** Whoever the manager may need to call comes first. */
function urgency({ state, membership }: Booked): number {
  if (state === "late") return 4
  if (membership !== "active") return 3
  if (state === "cannotAttend") return 2
  return state === "notCheckedIn" ? 1 : 0
}

function namesLine(people: Booked[]): string {
  const names = people.slice(0, NAMES_AT_FIRST).map(({ name }) => isolate(name))
  const more = people.length - names.length
  return `${names.join(", ")}${more > 0 ? ` and ${more} more` : ""}`
}

function coverPill({ openPlaces }: TodayShift, ended: boolean): StatusPill {
  if (ended) return { tone: "grey", label: "Ended" }
  return openPlaces === 0 ? SHIFT_PILLS.filled : openPlacesPill(openPlaces)
}

function coverLine({ filled, places }: TodayShift, people: Booked[]): string {
  const count = (wanted: Booked["state"], words: string): string[] => {
    const { length } = people.filter(({ state }) => state === wanted)
    return length > 0 ? [`${length} ${words}`] : []
  }
  return [
    `${filled}/${places} filled`,
    ...count("checkedIn", "checked in"),
    ...count("late", "late"),
  ].join(" · ")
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
  const ended = hasEnded(shift, now)
  const started = Date.parse(shift.startsAt) <= now
  const people = shift.booked
    .map((person) => ({ ...person, ...attendanceOf(person, shift, now) }))
    .sort((a, b) => urgency(b) - urgency(a))

  // A small crew is listed whole once it has something to show. In a large one, only those who need
  // attention get a row, so that the next shift stays in view.
  const isSmall = people.length <= ROWS_AT_FIRST
  const notable = people.filter(
    (person) => urgency(person) > 0 || (isSmall && (started || person.checkInAt)),
  )
  const rows = showsAll ? people : notable.slice(0, ROWS_AT_FIRST)
  const others = people.filter((person) => !rows.includes(person))
  const canExpand = !isSmall && (started || people.length > NAMES_AT_FIRST)
  const unoffered = shift.unoffered && !ended

  const footer = (
    <>
      {people.length > 0 && (
        <YStack
          borderTopWidth={1}
          borderColor="$divider"
          paddingTop="$xs"
          marginBottom={unoffered ? 0 : -8}
        >
          {rows.map((person) => (
            <BookedRow
              key={person.userId}
              person={person}
              timezone={shift.timezone}
              onCall={onCall}
            />
          ))}
          {others.length > 0 && <AppText paddingVertical="$xs">{namesLine(others)}</AppText>}
          {canExpand && (
            <Button
              compact
              kind="link"
              label={showsAll ? "Show fewer" : `Show all ${people.length}`}
              onPress={() => setShowsAll(!showsAll)}
            />
          )}
        </YStack>
      )}
      {unoffered && (
        <UnofferedNotice shift={{ id: shift.shiftId, jobRoleName: shift.jobRoleName }} />
      )}
    </>
  )
  return (
    <Card onPress={onPress} footer={people.length > 0 || unoffered ? footer : undefined}>
      <YStack gap="$xs" marginBottom={-4}>
        <TitleLine title={shift.title} pill={coverPill(shift, ended)} />
        <IconLine icon={Clock}>
          {shift.date === today ? localTimes(shift) : shiftWhen(shift, today)} · {shift.jobRoleName}
        </IconLine>
        <IconLine icon={MapPin}>{shift.address}</IconLine>
        <IconLine icon={Users}>{coverLine(shift, people)}</IconLine>
      </YStack>
    </Card>
  )
}
