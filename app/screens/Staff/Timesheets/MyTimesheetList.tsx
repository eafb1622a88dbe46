import type { ReactElement } from "react"
import { useNavigation } from "@react-navigation/native"
import FileClock from "lucide-react-native/icons/file-clock"

import { FailureNotice } from "@/components/Common/FailureNotice"
import { Heading } from "@/components/Common/Heading"
import { PagedList } from "@/components/Common/PagedList"
import { refreshError } from "@/components/Common/queryState"
import { Section } from "@/components/Common/Section"
import { MoreButton } from "@/components/Shifts/MoreButton"
import { TimesheetRow } from "@/components/Timesheets/TimesheetRow"
import { useHoursDuePagesInfiniteQuery } from "@/services/api/bookingsApi"
import { useTimesheetPagesInfiniteQuery } from "@/services/api/timesheetsApi"
import { useMembership } from "@/services/hooks/useMembership"
import { useMinute } from "@/services/hooks/useMinute"
import { rowsOf, withRows } from "@/utils/pages"

export function MyTimesheetList(): ReactElement {
  const navigation = useNavigation()
  const now = useMinute()
  const params = { id: useMembership().orgId }
  const dueQuery = useHoursDuePagesInfiniteQuery({ params })
  const timesheetsQuery = useTimesheetPagesInfiniteQuery({ params, query: { whose: "mine" } })

  const due = rowsOf(dueQuery.currentData)
  const sent = rowsOf(timesheetsQuery.currentData).filter(
    ({ bookingId }) => !due.some(({ id }) => id === bookingId),
  )
  const dueError = timesheetsQuery.error ? undefined : refreshError(dueQuery)
  const open = (bookingId: string): void => navigation.navigate("TimesheetForm", { bookingId })

  return (
    <PagedList
      query={withRows(timesheetsQuery, sent)}
      keyOf={(timesheet) => timesheet.id}
      renderItem={(timesheet) => (
        <TimesheetRow
          shift={timesheet.shift}
          timesheet={timesheet}
          now={now}
          onPress={() => open(timesheet.bookingId)}
        />
      )}
      header={
        <>
          <FailureNotice error={dueError} onRetry={dueQuery.refetch} />
          {due.length > 0 && (
            <Section title="To submit">
              {due.map(({ id, shift, timesheet }) => (
                <TimesheetRow
                  key={id}
                  shift={shift}
                  timesheet={timesheet}
                  now={now}
                  onPress={() => open(id)}
                />
              ))}
              <MoreButton query={dueQuery} />
            </Section>
          )}
          {sent.length > 0 && <Heading paddingTop={due.length > 0 ? "$sm" : 0}>Sent</Heading>}
        </>
      }
      empty={{
        icon: FileClock,
        title: due.length > 0 ? "Nothing submitted yet" : "No timesheets yet",
        hint:
          due.length > 0
            ? "Open a shift above to submit its hours."
            : "When a shift of yours ends, you submit its hours here.",
      }}
    />
  )
}
