import type { ReactElement } from "react"
import Phone from "lucide-react-native/icons/phone"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { IconButton } from "@/components/Common/IconButton"
import { Initials } from "@/components/Common/Initials"
import { Pill } from "@/components/Common/Pill"
import type { StatusPill } from "@/components/Shifts/statuses"
import type { TodayShift } from "@core/contract/home"
import type { Attendance } from "@core/rules/attendance"
import { checkInCaveat } from "@core/rules/checkIn"
import { isolate } from "@core/rules/text"
import { formatMinutes, timeIn } from "@core/rules/time"

export type Booked = TodayShift["booked"][number] & Attendance

const FORMER_PILLS: Record<Booked["membership"], StatusPill | null> = {
  active: null,
  deactivated: { label: "Deactivated", tone: "grey" },
  left: { label: "Has left", tone: "grey" },
}

const WORDS: Record<Booked["state"], string> = {
  didNotWork: "Did not work",
  checkedIn: "Checked in",
  cannotAttend: "Can't make it",
  expected: "",
  late: "Not checked in",
  notCheckedIn: "Not checked in",
}

interface BookedRowProps {
  person: Booked
  timezone: string
  onCall: (phone: string) => void
}

export function BookedRow({ person, timezone, onCall }: BookedRowProps): ReactElement {
  const { name, phone, state, minutesLate, checkInAt } = person
  const arrived = state === "checkedIn" && checkInAt
  const lateness = minutesLate > 0 ? `${formatMinutes(minutesLate)} late` : ""
  const status = arrived
    ? [`${WORDS[state]} ${timeIn(checkInAt, timezone)}`, lateness].filter(Boolean).join(" · ")
    : WORDS[state]
  const former = FORMER_PILLS[person.membership]
  const caveat = checkInCaveat(person)
  return (
    <XStack minHeight={48} alignItems="center" gap="$md" paddingVertical="$xs">
      <Initials name={name} size={32} />
      <YStack flex={1} gap={2}>
        <XStack flexWrap="wrap" alignItems="center" columnGap="$sm" rowGap={2}>
          <AppText bold>{name}</AppText>
          {state === "late" && <Pill tone="red" label={lateness} />}
          {former && <Pill {...former} />}
        </XStack>
        {status ? (
          <AppText size="small" color={arrived ? "$greenInk" : "$danger"}>
            {status}
          </AppText>
        ) : null}
        {caveat && (
          <AppText size="small" tone="quiet">
            {caveat}
          </AppText>
        )}
      </YStack>
      {phone && (
        <IconButton icon={Phone} label={`Call ${isolate(name)}`} onPress={() => onCall(phone)} />
      )}
    </XStack>
  )
}
