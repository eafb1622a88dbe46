import type { ReactElement } from "react"
import Car from "lucide-react-native/icons/car"
import Clock from "lucide-react-native/icons/clock"
import Coffee from "lucide-react-native/icons/coffee"
import StickyNote from "lucide-react-native/icons/sticky-note"
import { YStack } from "tamagui"

import { RowGroup } from "@/components/Common/RowGroup"
import { Fact } from "@/components/Shifts/Fact"
import { PayPanel } from "@/components/Shifts/PayPanel"
import { claimedTimes, paySum } from "@/components/Timesheets/timesheetWords"
import type { Shift } from "@core/contract/shifts"
import type { BareTimesheet } from "@core/contract/timesheets"
import { formatMinutes } from "@core/rules/time"

interface TimesheetFactsProps {
  timesheet: BareTimesheet
  shift: Shift
}

/** Hours that have been sent, as their owner reads them. */
export function TimesheetFacts({ timesheet, shift }: TimesheetFactsProps): ReactElement {
  const { breakMin, drivingMin, note, paidMinutes, payRate } = timesheet
  return (
    <RowGroup ground="page">
      <Fact icon={Clock} label="Worked" value={claimedTimes(timesheet, shift)} />
      <Fact icon={Coffee} label="Unpaid break" value={breakMin ? `${breakMin} min` : "None"} />
      {drivingMin ? (
        <Fact icon={Car} label="Driving, reported separately" value={`${drivingMin} min`} />
      ) : null}
      {note ? <Fact icon={StickyNote} label="Note" value={note} linked /> : null}
      <YStack paddingVertical="$lg">
        <PayPanel
          label="Paid time"
          figure={formatMinutes(paidMinutes)}
          note={paySum(paidMinutes, payRate, shift.currency)}
        />
      </YStack>
    </RowGroup>
  )
}
