import { type ReactElement, useState } from "react"
import { useNavigation } from "@react-navigation/native"
import ClipboardCheck from "lucide-react-native/icons/clipboard-check"

import { HeaderTabs } from "@/components/Common/HeaderTabs"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { TimesheetRow } from "@/components/Timesheets/TimesheetRow"
import { useTimesheetPagesInfiniteQuery } from "@/services/api/timesheetsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useMembership } from "@/services/hooks/useMembership"
import { useMinute } from "@/services/hooks/useMinute"
import { useSteadyRows } from "@/services/hooks/useSteadyRows"

import { ReviewCard } from "./ReviewCard"
import { useTimesheetReview } from "./useTimesheetReview"

const VIEWS = [
  { value: "submitted", label: "To review" },
  { value: "returned", label: "Returned" },
  { value: "approved", label: "Approved" },
] as const

const EMPTY = {
  submitted: { title: "Nothing to review", hint: "Hours appear here as staff submit them." },
  returned: {
    title: "Nothing returned",
    hint: "Hours that you return wait here for their owner.",
  },
  approved: { title: "Nothing approved yet", hint: "Hours that you approve are kept here." },
}

export function ReviewScreen(): ReactElement {
  const navigation = useNavigation()
  const offline = useIsOffline()
  const now = useMinute()
  const [status, setStatus] = useState<keyof typeof EMPTY>("submitted")
  const params = { id: useMembership().orgId }
  const live = useTimesheetPagesInfiniteQuery({ params, query: { status } })
  const [steady, hold] = useSteadyRows(live)
  const { buttonsFor, refusal, returnSheet } = useTimesheetReview(hold)
  const isQueue = status === "submitted"

  return (
    <Page
      scroll={false}
      tabs={<HeaderTabs options={VIEWS} value={status} onChange={setStatus} />}
      footer={refusal ?? (offline && isQueue && <OfflineNote to="approve or return hours" />)}
    >
      <PagedList
        firstRows={3}
        key={status}
        query={isQueue ? steady : live}
        keyOf={(timesheet) => timesheet.id}
        renderItem={(timesheet) =>
          isQueue ? (
            <ReviewCard timesheet={timesheet} now={now} footer={buttonsFor(timesheet)} />
          ) : (
            <TimesheetRow
              namesPerson
              shift={timesheet.shift}
              timesheet={timesheet}
              now={now}
              onPress={() => navigation.navigate("TimesheetReview", { timesheetId: timesheet.id })}
            />
          )
        }
        empty={{ ...EMPTY[status], icon: ClipboardCheck }}
      />
      {returnSheet}
    </Page>
  )
}
