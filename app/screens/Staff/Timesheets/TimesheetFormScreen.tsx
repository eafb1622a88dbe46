import type { ReactElement } from "react"
import FileClock from "lucide-react-native/icons/file-clock"

import { Page } from "@/components/Common/Page"
import { StateMessage } from "@/components/Common/StateMessage"
import { QueryGate } from "@/components/Forms/QueryGate"
import { ShiftHeading } from "@/components/Shifts/ShiftHeading"
import { timesheetPill } from "@/components/Timesheets/timesheetWords"
import type { ScreenProps } from "@/screens/ScreenProps"
import { useMinute } from "@/services/hooks/useMinute"
import { useWorked, type Worked } from "@/services/offline/savedWork"
import { bookingActions } from "@core/rules/bookings"
import { hoursAreIn, mayHaveWorked } from "@core/rules/timesheets"

import { HoursForm } from "./HoursForm"
import { SentHours } from "./SentHours"

function whyNoForm(worked: Worked): { title: string; hint: string } {
  if (worked.didNotWorkAt) {
    return {
      title: "Marked as not worked",
      hint: "A manager recorded that you did not work this shift. If you did, ask them to undo that.",
    }
  }
  return mayHaveWorked(worked)
    ? { title: "This shift has not ended", hint: "Submit your hours once it has." }
    : { title: "No hours to submit", hint: "You are no longer booked on this shift." }
}

export function TimesheetFormScreen({ route }: ScreenProps<"TimesheetForm">): ReactElement {
  const now = useMinute()
  const query = useWorked(route.params.bookingId)
  return (
    <QueryGate query={query}>
      {(worked, staleNotice) => {
        const { id, shift, timesheet } = worked
        const heading = (
          <>
            {staleNotice}
            <ShiftHeading
              shift={shift}
              now={now}
              pill={timesheet ? timesheetPill(timesheet) : undefined}
            />
          </>
        )
        if (bookingActions(worked, shift, now).submit) {
          // Newer times start the form again, under whatever has been typed.
          const key = [id, shift.version, timesheet?.version].join()
          return <HoursForm key={key} worked={worked} now={now} heading={heading} />
        }
        return (
          <Page onRefresh={query.refetch}>
            {heading}
            {timesheet && hoursAreIn(timesheet) ? (
              <SentHours timesheet={timesheet} shift={shift} />
            ) : (
              <StateMessage icon={FileClock} {...whyNoForm(worked)} />
            )}
          </Page>
        )
      }}
    </QueryGate>
  )
}
