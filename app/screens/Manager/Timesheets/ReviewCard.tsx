import type { ReactElement, ReactNode } from "react"
import Banknote from "lucide-react-native/icons/banknote"
import Car from "lucide-react-native/icons/car"
import Coffee from "lucide-react-native/icons/coffee"
import Flag from "lucide-react-native/icons/flag"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { YStack } from "tamagui"

import { Card } from "@/components/Common/Card"
import { IconLine } from "@/components/Common/IconLine"
import { LinkedText } from "@/components/Common/LinkedText"
import { Columns } from "@/components/Forms/Columns"
import { CheckInLine } from "@/components/Timesheets/CheckInLine"
import { FigureBox } from "@/components/Timesheets/FigureBox"
import {
  claimedTimes,
  flagPhrases,
  paySum,
  timesheetPill,
} from "@/components/Timesheets/timesheetWords"
import { clockTimes } from "@/utils/dates"
import type { Timesheet } from "@core/contract/timesheets"
import { formatRate } from "@core/rules/money"
import { formatMinutes } from "@core/rules/time"

import { PersonHeading } from "./PersonHeading"

interface ReviewCardProps {
  timesheet: Timesheet
  now: number
  footer?: ReactNode
}

/** Everything that a manager needs to decide on a timesheet, scheduled beside claimed. */
export function ReviewCard({ timesheet, now, footer }: ReviewCardProps): ReactElement {
  const { shift, status, flags, breakMin, drivingMin, note, paidMinutes, payRate } = timesheet
  const isApproved = status === "approved"
  const strays = !isApproved && (flags.includes("longer") || flags.includes("outside"))
  return (
    <Card radius="xxl" footer={footer} testID={`sheet-${timesheet.id}`}>
      <PersonHeading
        name={timesheet.userName}
        shift={shift}
        pill={timesheetPill(timesheet)}
        now={now}
      />
      <Columns>
        <FigureBox
          label="Scheduled"
          figure={formatMinutes(timesheet.scheduledMinutes)}
          detail={clockTimes(shift, shift.timezone)}
          ground="sunken"
        />
        <FigureBox
          label={isApproved ? "Paid time" : "Claimed"}
          figure={formatMinutes(paidMinutes)}
          detail={claimedTimes(timesheet, shift)}
          ground={strays ? "waitingRow" : "payPanel"}
        />
      </Columns>
      <YStack gap="$xs" marginTop="$xs">
        {flagPhrases({ ...timesheet, flags: flags.filter((flag) => flag !== "note") }).map(
          (phrase) => (
            <IconLine key={phrase} icon={Flag}>
              {phrase}
            </IconLine>
          ),
        )}
        {note ? (
          <IconLine icon={Flag}>
            <LinkedText>{`Note: ${note}`}</LinkedText>
          </IconLine>
        ) : null}
        <IconLine icon={Coffee}>{breakMin ? `${breakMin} min unpaid break` : "No break"}</IconLine>
        <IconLine icon={Banknote}>{paySum(paidMinutes, payRate, shift.currency)}</IconLine>
        {payRate !== shift.payRate && (
          <IconLine
            icon={TriangleAlert}
          >{`The shift's rate is ${formatRate(shift.payRate, shift.currency)}`}</IconLine>
        )}
        {drivingMin ? (
          <IconLine icon={Car}>{drivingMin} min driving, reported separately</IconLine>
        ) : null}
        <CheckInLine {...timesheet} />
      </YStack>
    </Card>
  )
}
