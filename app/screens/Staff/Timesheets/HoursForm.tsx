import type { ReactElement, ReactNode } from "react"

import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Notice } from "@/components/Common/Notice"
import { Page } from "@/components/Common/Page"
import { TextField } from "@/components/Common/TextField"
import { showToast } from "@/components/Common/Toasts"
import { KeptNotice } from "@/components/Forms/KeptNotice"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { useQuestion } from "@/components/Forms/useQuestion"
import { HoursFields } from "@/components/Timesheets/HoursFields"
import {
  type Claim,
  claimQuestion,
  hoursSchema,
  hoursTextsOf,
} from "@/components/Timesheets/hoursSchema"
import { useSubmitTimesheetMutation } from "@/services/api/timesheetsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import type { Worked } from "@/services/offline/savedWork"
import { useKeptForm } from "@/services/offline/useKeptForm"
import { isolate } from "@core/rules/text"

interface HoursFormProps {
  worked: Worked
  now: number
  heading: ReactNode
}

export function HoursForm({ worked, now, heading }: HoursFormProps): ReactElement {
  const { id, shift, timesheet, payRate } = worked
  const offline = useIsOffline()
  const [submit, submission] = useSubmitTimesheetMutation()
  const { askThen, questionSheet } = useQuestion()
  // With the version in its name, a submission after a recall is never taken for a repeat.
  const { form, wasKept, mayHaveBeenSent, send, discard } = useKeptForm(
    timesheet ? `hours.${id}.${timesheet.version}` : `hours.${id}`,
    hoursTextsOf(worked),
    hoursSchema(shift, now),
  )
  const isReturned = timesheet?.status === "returned"

  async function save(body: Claim): Promise<void> {
    // A failure is shown from `submission`.
    const saved = await send((idempotencyKey) =>
      submit({ params: { id }, body, idempotencyKey }).unwrap(),
    ).catch(() => undefined)
    if (saved?.status === "submitted") showToast(`Hours submitted for ${shift.title}`)
  }
  const check = form.handleSubmit((claim) => askThen([claimQuestion(claim)], () => save(claim)))

  return (
    <Page
      footer={
        <>
          <FailureNotice error={submission.error} onDismiss={submission.reset} />
          <Button
            label={isReturned ? "Resubmit" : "Submit"}
            busy={submission.isLoading}
            disabled={offline}
            onPress={() => void check()}
          />
          <OfflineNote to="submit. What you type is kept" />
        </>
      }
    >
      {heading}
      {isReturned && (
        <Notice
          tone="warning"
          title={`Returned by ${isolate(timesheet.reviewerName ?? "your manager")}`}
          message={timesheet.returnReason ?? ""}
        />
      )}
      {worked.cancelledAt && !timesheet && (
        <Notice message="This booking was cancelled once the shift had begun. Submit the part that you worked." />
      )}
      {wasKept && <KeptNotice mayHaveBeenSent={mayHaveBeenSent} onDiscard={discard} />}
      <HoursFields form={form} shift={shift} payRate={payRate} now={now} />
      <TextField control={form.control} name="note" label="Note" hint="Optional" multiline />
      {questionSheet}
    </Page>
  )
}
