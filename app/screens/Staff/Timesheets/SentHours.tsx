import type { ReactElement } from "react"
import Undo from "lucide-react-native/icons/undo-2"

import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Notice } from "@/components/Common/Notice"
import { showToast } from "@/components/Common/Toasts"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { CorrectionList } from "@/components/Timesheets/CorrectionList"
import { approvalOf } from "@/components/Timesheets/timesheetWords"
import { HistoryList } from "@/screens/History/HistoryList"
import { useRecallTimesheetMutation } from "@/services/api/timesheetsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import type { Shift } from "@core/contract/shifts"
import type { BareTimesheet } from "@core/contract/timesheets"

import { TimesheetFacts } from "./TimesheetFacts"

interface SentHoursProps {
  timesheet: BareTimesheet
  shift: Shift
}

/** A submitted or approved timesheet. Recall is at the top, away from a second tap meant for Submit. */
export function SentHours({ timesheet, shift }: SentHoursProps): ReactElement {
  const offline = useIsOffline()
  const [recall, recalling] = useRecallTimesheetMutation()

  async function takeBack(): Promise<void> {
    const { data } = await recall({ params: { id: timesheet.id } })
    if (data) showToast("Recalled. Submit again when ready")
  }

  return (
    <>
      <FailureNotice error={recalling.error} onDismiss={recalling.reset} />
      {timesheet.status === "approved" ? (
        <Notice message={approvalOf(timesheet)} />
      ) : (
        <>
          <Notice message="Waiting for your manager. Until then you can take it back to change it." />
          <Button
            kind="secondary"
            icon={Undo}
            label="Recall"
            busy={recalling.isLoading}
            disabled={offline}
            onPress={() => void takeBack()}
          />
          <OfflineNote to="recall" />
        </>
      )}
      <TimesheetFacts timesheet={timesheet} shift={shift} />
      <CorrectionList timesheet={timesheet} shift={shift} />
      <HistoryList subject="timesheet" id={timesheet.id} />
    </>
  )
}
