import type { ReactElement, ReactNode } from "react"
import Ban from "lucide-react-native/icons/ban"
import Banknote from "lucide-react-native/icons/banknote"
import Car from "lucide-react-native/icons/car"
import Coffee from "lucide-react-native/icons/coffee"
import StickyNote from "lucide-react-native/icons/sticky-note"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import UserCheck from "lucide-react-native/icons/user-check"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Card } from "@/components/Common/Card"
import { IconLine } from "@/components/Common/IconLine"
import { Initials } from "@/components/Common/Initials"
import { Columns } from "@/components/Forms/Columns"
import { TIMESHEET_PILLS } from "@/components/Shifts/statuses"
import { TitleLine } from "@/components/Shifts/TitleLine"
import { claimedTimes, paySum } from "@/components/Timesheets/timesheetWords"
import type { Colour } from "@/tamagui.config"
import { clockTimes, shiftDay } from "@/utils/dates"
import type { Timesheet } from "@core/contract/timesheets"
import { formatMinutes, minutesBetween, timeIn } from "@core/rules/time"

interface HoursBoxProps {
  label: string
  minutes: number
  times: string
  ground: Colour
}

function HoursBox({ label, minutes, times, ground }: HoursBoxProps): ReactElement {
  return (
    <YStack flexGrow={1} gap={2} padding="$md" borderRadius="$md" backgroundColor={`$${ground}`}>
      <AppText size="small">{label}</AppText>
      <AppText bold size="large">
        {formatMinutes(minutes)}
      </AppText>
      <AppText>{times}</AppText>
    </YStack>
  )
}

interface ReviewCardProps {
  timesheet: Timesheet
  now: number
  footer?: ReactNode
}

/** Everything that a manager needs to decide on a timesheet, scheduled beside claimed. */
export function ReviewCard({ timesheet, now, footer }: ReviewCardProps): ReactElement {
  const { shift, status, breakMin, drivingMin, checkInAt, note, paidMinutes } = timesheet
  const overrun = minutesBetween(timesheet.start, timesheet.end) - timesheet.scheduledMinutes
  const pill = TIMESHEET_PILLS[status]
  const isRepeat = status === "submitted" && timesheet.version > 1
  return (
    <Card radius="xxl" footer={footer} testID={`sheet-${timesheet.id}`}>
      <XStack gap="$md" marginBottom="$xs">
        <Initials name={timesheet.userName} />
        <YStack flex={1}>
          <TitleLine
            title={timesheet.userName}
            pill={isRepeat ? { ...pill, label: "Resubmitted" } : pill}
          />
          <AppText tone="quiet">
            {shift.title} · {shiftDay(shift, now)}
          </AppText>
        </YStack>
      </XStack>
      <Columns>
        <HoursBox
          label="Scheduled"
          minutes={timesheet.scheduledMinutes}
          times={clockTimes(shift, shift.timezone)}
          ground="sunken"
        />
        <HoursBox
          label="Claimed"
          minutes={paidMinutes}
          times={claimedTimes(timesheet, shift)}
          ground={overrun > 0 ? "waitingRow" : "payPanel"}
        />
      </Columns>
      <YStack gap="$xs" marginTop="$xs">
        {overrun > 0 && (
          <IconLine icon={TriangleAlert}>{formatMinutes(overrun)} longer than scheduled</IconLine>
        )}
        {shift.status === "cancelled" && <IconLine icon={Ban}>The shift was cancelled</IconLine>}
        <IconLine icon={Coffee}>{breakMin ? `${breakMin} min unpaid break` : "No break"}</IconLine>
        <IconLine icon={Banknote}>
          {paySum(paidMinutes, timesheet.payRate, shift.currency)}
        </IconLine>
        {drivingMin ? (
          <IconLine icon={Car}>{drivingMin} min driving, reported separately</IconLine>
        ) : null}
        {checkInAt ? (
          <IconLine icon={UserCheck}>Checked in at {timeIn(checkInAt, shift.timezone)}</IconLine>
        ) : null}
        {note ? <IconLine icon={StickyNote}>{note}</IconLine> : null}
      </YStack>
    </Card>
  )
}
