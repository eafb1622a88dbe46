import { type ReactElement, useState } from "react"

import { FailureNotice } from "@/components/Common/FailureNotice"
import { TapGuard } from "@/components/Common/TapGuard"
import { showToast } from "@/components/Common/Toasts"
import { claimedTimes, whoseHours } from "@/components/Timesheets/timesheetWords"
import { ReasonSheet } from "@/screens/ReasonSheet"
import {
  timesheetsApi,
  useApproveTimesheetMutation,
  useReturnTimesheetMutation,
} from "@/services/api/timesheetsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useRowActions } from "@/services/hooks/useRowActions"
import { returnReason, type Timesheet } from "@core/contract/timesheets"
import { isolate } from "@core/rules/text"
import { formatMinutes } from "@core/rules/time"

import { ReviewButtons } from "./ReviewButtons"

export type Verdict = "Approved" | "Returned"

interface TimesheetReview {
  buttonsFor: (timesheet: Timesheet) => ReactElement
  /** The latest refusal, until it is dismissed. */
  refusal: ReactElement | undefined
  returnSheet: ReactElement | undefined
}

/** Approve and Return. Each carries the version that was on screen when it was tapped. */
export function useTimesheetReview(
  onDecided?: (timesheets: Timesheet[], verdict: Verdict) => void,
): TimesheetReview {
  const offline = useIsOffline()
  const [approveTimesheet] = useApproveTimesheetMutation()
  const [sendBack] = useReturnTimesheetMutation()
  const [read] = timesheetsApi.useLazyReadTimesheetQuery()
  const { busy, refusal, dismiss, run } = useRowActions<"approve">()
  const [returning, setReturning] = useState<Timesheet>()

  function approve(timesheet: Timesheet): void {
    const { id, version, paidMinutes } = timesheet
    run({
      id,
      kind: "approve",
      about: whoseHours(timesheet),
      send: () => approveTimesheet({ params: { id }, body: { version } }).unwrap(),
      tookEffect: async () => {
        const stored = await read({ params: { id } }).unwrap()
        return stored.status === "approved" && stored.version === version
      },
      onDone: () => {
        onDecided?.([timesheet], "Approved")
        showToast(`Approved ${formatMinutes(paidMinutes)} for ${whoseHours(timesheet)}`)
      },
    })
  }

  return {
    buttonsFor: (timesheet) => (
      <TapGuard content={timesheet.version}>
        <ReviewButtons
          timesheet={timesheet}
          busy={busy[timesheet.id] !== undefined}
          disabled={offline}
          onApprove={() => approve(timesheet)}
          onReturn={() => setReturning(timesheet)}
        />
      </TapGuard>
    ),
    refusal: refusal && <FailureNotice {...refusal} onDismiss={dismiss} />,
    returnSheet: returning && (
      <ReasonSheet
        name={`return.${returning.id}`}
        rule={returnReason}
        title="Return these hours"
        message={`${isolate(returning.userName)} claimed ${claimedTimes(returning, returning.shift)} for ${returning.shift.title}.`}
        hint="They see this, and can change the hours and resubmit."
        confirmLabel="Send back"
        cancelLabel="Not now"
        doneMessage={`Returned to ${whoseHours(returning)}`}
        send={async (reason) => {
          const { id, version } = returning
          await sendBack({ params: { id }, body: { version, reason } }).unwrap()
          onDecided?.([returning], "Returned")
        }}
        onClose={() => setReturning(undefined)}
      />
    ),
  }
}
