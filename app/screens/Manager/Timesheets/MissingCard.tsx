import type { ReactElement, ReactNode } from "react"
import Ban from "lucide-react-native/icons/ban"
import Clock from "lucide-react-native/icons/clock"
import Undo from "lucide-react-native/icons/undo-2"
import { YStack } from "tamagui"

import { Card } from "@/components/Common/Card"
import { IconLine } from "@/components/Common/IconLine"
import { CheckInLine } from "@/components/Timesheets/CheckInLine"
import { HOURS_STATE_PILLS } from "@/components/Timesheets/timesheetWords"
import { clockTimes } from "@/utils/dates"
import type { BookedHours } from "@core/contract/timesheets"
import { timeIn } from "@core/rules/time"

import { PersonHeading } from "./PersonHeading"

interface MissingCardProps {
  row: BookedHours
  now: number
  footer?: ReactNode
}

/** A booking that has no hours in, with what is known of whether it was worked. */
export function MissingCard({ row, now, footer }: MissingCardProps): ReactElement {
  const { shift, cancelledAt, timesheet } = row
  const stopped = shift.status === "cancelled" ? "The shift was cancelled" : "Taken off"
  return (
    <Card radius="xxl" footer={footer}>
      <PersonHeading
        name={row.userName}
        shift={shift}
        pill={HOURS_STATE_PILLS[row.state]}
        now={now}
      />
      <YStack gap="$xs">
        <IconLine icon={Clock}>Scheduled {clockTimes(shift, shift.timezone)}</IconLine>
        <CheckInLine {...row} />
        {cancelledAt ? (
          <IconLine icon={Ban}>
            {cancelledAt < shift.endsAt
              ? `${stopped} at ${timeIn(cancelledAt, shift.timezone)}`
              : `${stopped} afterwards`}
          </IconLine>
        ) : null}
        {timesheet?.returnReason ? (
          <IconLine icon={Undo}>Returned: {timesheet.returnReason}</IconLine>
        ) : null}
      </YStack>
    </Card>
  )
}
