import { type ReactElement, useState } from "react"

import { FailureNotice } from "@/components/Common/FailureNotice"
import { showToast } from "@/components/Common/Toasts"
import { claimedTimes } from "@/components/Timesheets/timesheetWords"
import { ReasonSheet } from "@/screens/Manager/ReasonSheet"
import {
  useApproveTimesheetMutation,
  useReturnTimesheetMutation,
} from "@/services/api/timesheetsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useRowActions } from "@/services/hooks/useRowActions"
import { returnReason, type Timesheet } from "@core/contract/timesheets"
import { formatMinutes } from "@core/rules/time"

import { ReviewButtons } from "./ReviewButtons"

interface TimesheetReview {
  buttonsFor: (timesheet: Timesheet) => ReactElement
  /** The latest refusal, until it is dismissed. */
  refusal: ReactElement | undefined
  returnSheet: ReactElement | undefined
}

/** Approve and Return. Each carries the version that was on screen when it was tapped. */
export function useTimesheetReview(onApprove?: () => void): TimesheetReview {
  const offline = useIsOffline()
  const [approveTimesheet] = useApproveTimesheetMutation()
  const [sendBack] = useReturnTimesheetMutation()
  const { busy, refusal, dismiss, run } = useRowActions<"approve">()
  const [returning, setReturning] = useState<Timesheet>()

  function approve({ id, version, userName, shift, paidMinutes }: Timesheet): void {
    onApprove?.()
    run({
      id,
      kind: "approve",
      about: `${userName}, ${shift.title}`,
      send: async () => {
        await approveTimesheet({ params: { id }, body: { version } }).unwrap()
        showToast(`Approved ${formatMinutes(paidMinutes)} for ${userName}`)
      },
    })
  }

  return {
    buttonsFor: (timesheet) => (
      <ReviewButtons
        timesheet={timesheet}
        busy={busy[timesheet.id] !== undefined}
        disabled={offline}
        onApprove={() => approve(timesheet)}
        onReturn={() => setReturning(timesheet)}
      />
    ),
    refusal: refusal && <FailureNotice {...refusal} onDismiss={dismiss} />,
    returnSheet: returning && (
      <ReasonSheet
        name={`return.${returning.id}`}
        rule={returnReason}
        title="Return these hours"
        message={`${returning.userName} claimed ${claimedTimes(returning, returning.shift)} for ${returning.shift.title}.`}
        hint="They see this, and can correct the hours and resubmit."
        confirmLabel="Send back"
        cancelLabel="Not now"
        doneMessage={`Returned to ${returning.userName}`}
        send={(reason) => {
          const { id, version } = returning
          return sendBack({ params: { id }, body: { version, reason } }).unwrap()
        }}
        onClose={() => setReturning(undefined)}
      />
    ),
  }
}
