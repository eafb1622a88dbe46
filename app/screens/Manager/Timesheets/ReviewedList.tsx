import type { ReactElement, ReactNode } from "react"
import { useNavigation } from "@react-navigation/native"
import ClipboardCheck from "lucide-react-native/icons/clipboard-check"

import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { TimesheetRow } from "@/components/Timesheets/TimesheetRow"
import { useTimesheetPagesInfiniteQuery } from "@/services/api/timesheetsApi"
import { useMembership } from "@/services/hooks/useMembership"
import { useMinute } from "@/services/hooks/useMinute"

const EMPTY = {
  returned: { title: "Nothing returned", hint: "Hours that you return wait here for their owner." },
  approved: { title: "Nothing approved yet", hint: "Hours that you approve are kept here." },
}

interface ReviewedListProps {
  status: keyof typeof EMPTY
  tabs: ReactNode
}

export function ReviewedList({ status, tabs }: ReviewedListProps): ReactElement {
  const navigation = useNavigation()
  const now = useMinute()
  const params = { id: useMembership().orgId }
  const query = useTimesheetPagesInfiniteQuery({ params, query: { status } })
  return (
    <Page scroll={false} tabs={tabs}>
      <PagedList
        key={status}
        query={query}
        keyOf={(timesheet) => timesheet.id}
        renderItem={(timesheet) => (
          <TimesheetRow
            namesPerson
            shift={timesheet.shift}
            timesheet={timesheet}
            now={now}
            onPress={() => navigation.navigate("TimesheetReview", { timesheetId: timesheet.id })}
          />
        )}
        empty={{ ...EMPTY[status], icon: ClipboardCheck }}
      />
    </Page>
  )
}
