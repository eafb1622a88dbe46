import type { ReactElement } from "react"
import Pencil from "lucide-react-native/icons/pencil"
import Undo from "lucide-react-native/icons/undo-2"

import { Button } from "@/components/Common/Button"
import { Notice } from "@/components/Common/Notice"
import { Page } from "@/components/Common/Page"
import { QueryView } from "@/components/Common/QueryView"
import { StateMessage } from "@/components/Common/StateMessage"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { CorrectionList } from "@/components/Timesheets/CorrectionList"
import { approvalOf } from "@/components/Timesheets/timesheetWords"
import { HistoryList } from "@/screens/History/HistoryList"
import { asFailure } from "@/services/api/failure"
import { useMinute } from "@/services/hooks/useMinute"
import { useTimesheet } from "@/services/offline/savedWork"
import { isolate } from "@core/rules/text"

import { ReviewCard } from "./ReviewCard"
import { useTimesheetReview } from "./useTimesheetReview"

interface TimesheetPanelProps {
  timesheetId: string
  onCorrect: () => void
}

/** One timesheet as a manager sees it, on the phone and in the web app. */
export function TimesheetPanel({ timesheetId, onCorrect }: TimesheetPanelProps): ReactElement {
  const now = useMinute()
  const query = useTimesheet(timesheetId)
  const { buttonsFor, refusal, returnSheet } = useTimesheetReview()

  // A recalled timesheet is a draft, which the server hides from managers.
  const isRecalled = asFailure(query.error).status === 404
  return (
    <Page onRefresh={query.refetch} footer={refusal}>
      {isRecalled ? (
        <StateMessage
          icon={Undo}
          title="These hours are not waiting for you"
          hint="They may have been recalled. You will be told if they are submitted again."
        />
      ) : (
        <QueryView query={query}>
          {(timesheet) => {
            // A timesheet returned to a deleted account can never come back, so it stays approvable.
            const isWaiting = timesheet.status === "submitted" || timesheet.canReview
            return (
              <>
                {timesheet.status === "approved" && <Notice message={approvalOf(timesheet)} />}
                {timesheet.status === "returned" && (
                  <Notice
                    tone="warning"
                    title={`Returned by ${isolate(timesheet.reviewerName ?? "a manager")}`}
                    message={timesheet.returnReason ?? ""}
                  />
                )}
                {timesheet.status === "returned" && isWaiting && (
                  <Notice message="Their account has been deleted, so they cannot resubmit. You can approve the hours as they are." />
                )}
                <ReviewCard
                  timesheet={timesheet}
                  now={now}
                  footer={isWaiting && buttonsFor(timesheet)}
                />
                {isWaiting && <OfflineNote to="approve or return hours" />}
                {timesheet.canCorrect && (
                  <Button
                    kind="secondary"
                    icon={Pencil}
                    label="Add a correction"
                    onPress={onCorrect}
                  />
                )}
                {timesheet.status === "approved" && !timesheet.canCorrect && (
                  <Notice message="Another manager corrects your own hours." />
                )}
                <CorrectionList timesheet={timesheet} shift={timesheet.shift} />
                <HistoryList subject="timesheet" id={timesheet.id} />
              </>
            )
          }}
        </QueryView>
      )}
      {returnSheet}
    </Page>
  )
}
