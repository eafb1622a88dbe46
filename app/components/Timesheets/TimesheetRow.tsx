import type { ReactElement } from "react"
import FileClock from "lucide-react-native/icons/file-clock"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Card } from "@/components/Common/Card"
import { Icon } from "@/components/Common/Icon"
import { HOURS_DUE_PILL } from "@/components/Shifts/statuses"
import { TitleLine } from "@/components/Shifts/TitleLine"
import { clockTimes, shiftDay } from "@/utils/dates"
import type { Shift } from "@core/contract/shifts"
import type { BareTimesheet } from "@core/contract/timesheets"
import { formatMoney } from "@core/rules/money"
import { formatMinutes } from "@core/rules/time"

import { claimedTimes, timesheetPill } from "./timesheetWords"

interface TimesheetRowProps {
  shift: Shift
  /** Null while no hours have been sent. */
  timesheet: BareTimesheet | null
  now: number
  /** Leads with the person, for a manager. */
  namesPerson?: boolean
  onPress: () => void
}

export function TimesheetRow({
  shift,
  timesheet,
  now,
  namesPerson = false,
  onPress,
}: TimesheetRowProps): ReactElement {
  const pill = timesheet ? timesheetPill(timesheet) : HOURS_DUE_PILL
  const times = timesheet ? claimedTimes(timesheet, shift) : clockTimes(shift, shift.timezone)
  const person = namesPerson ? timesheet?.userName : undefined
  return (
    <Card radius="xxl" onPress={onPress}>
      <XStack gap="$md">
        <YStack
          alignSelf="flex-start"
          padding="$md"
          borderRadius="$lg"
          backgroundColor="$attention"
        >
          <Icon of={FileClock} size={24} colour="bar" />
        </YStack>
        <YStack flex={1} gap={2}>
          <TitleLine title={person ?? shift.title} pill={pill} />
          {person ? <AppText>{shift.title}</AppText> : null}
          <AppText>
            {shiftDay(shift, now)}, {times}
          </AppText>
          {timesheet && !timesheet.didNotWorkAt && (
            <AppText tone="quiet">
              {formatMinutes(timesheet.paidMinutes)} paid ·{" "}
              {formatMoney(timesheet.pay, shift.currency)}
            </AppText>
          )}
          {timesheet?.status === "returned" && !timesheet.didNotWorkAt && (
            <AppText tone="danger">{timesheet.returnReason}</AppText>
          )}
        </YStack>
      </XStack>
    </Card>
  )
}
