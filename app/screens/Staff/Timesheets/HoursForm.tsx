import type { ReactElement, ReactNode } from "react"

import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Notice } from "@/components/Common/Notice"
import { Page } from "@/components/Common/Page"
import { TextField } from "@/components/Common/TextField"
import { showToast } from "@/components/Common/Toasts"
import { Columns } from "@/components/Forms/Columns"
import { KeptNotice } from "@/components/Forms/KeptNotice"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { TimeFields } from "@/components/Forms/TimeFields"
import { readTimeTexts } from "@/components/Forms/timeTexts"
import { PayPanel } from "@/components/Shifts/PayPanel"
import { claimedTimes, paySum } from "@/components/Timesheets/timesheetWords"
import { useSubmitTimesheetMutation } from "@/services/api/timesheetsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import type { Worked } from "@/services/offline/savedWork"
import { useKeptForm } from "@/services/offline/useKeptForm"
import { paidMinutesOf, workedSpan } from "@core/rules/hours"
import { formatMinutes } from "@core/rules/time"

import { hoursSchema, hoursTextsOf } from "./hoursSchema"

interface HoursFormProps {
  worked: Worked
  now: number
  heading: ReactNode
}

export function HoursForm({ worked, now, heading }: HoursFormProps): ReactElement {
  const { id, shift, timesheet, payRate } = worked
  const offline = useIsOffline()
  const [submit, submission] = useSubmitTimesheetMutation()
  const schema = hoursSchema(shift, now)
  const { form, wasKept, forget, discard } = useKeptForm(
    `hours.${id}`,
    hoursTextsOf(worked),
    schema,
  )

  const texts = form.watch()
  const times = readTimeTexts(texts)
  const { data: claim, error: fault } = schema.safeParse(texts)
  const isReturned = timesheet?.status === "returned"

  const send = form.handleSubmit(async (body) => {
    const { data } = await submit({ params: { id }, body })
    if (!data) return
    forget()
    showToast("Hours submitted")
  })

  return (
    <Page
      footer={
        <>
          <FailureNotice error={submission.error} onDismiss={submission.reset} />
          <Button
            label={isReturned ? "Resubmit" : "Submit"}
            busy={submission.isLoading}
            disabled={offline}
            onPress={() => void send()}
          />
          <OfflineNote to="submit. What you type is kept" />
        </>
      }
    >
      {heading}
      {isReturned && (
        <Notice
          tone="warning"
          title={`Returned by ${timesheet.reviewerName ?? "your manager"}`}
          message={timesheet.returnReason ?? ""}
        />
      )}
      {wasKept && <KeptNotice onDiscard={discard} />}
      <TimeFields form={form} repeated={times && workedSpan(shift, times).repeated} />
      <Columns>
        <TextField
          control={form.control}
          name="breakMin"
          label="Unpaid break"
          hint="Minutes"
          placeholder="0"
          inputMode="numeric"
        />
        <TextField
          control={form.control}
          name="drivingMin"
          label="Driving"
          hint="Minutes, if any"
          placeholder="0"
          inputMode="numeric"
        />
      </Columns>
      {claim ? (
        <PayPanel
          label={`Paid time for ${claimedTimes(claim, shift)}`}
          figure={formatMinutes(paidMinutesOf(claim))}
          note={paySum(paidMinutesOf(claim), payRate, shift.currency)}
        />
      ) : (
        <PayPanel
          label="Paid time"
          figure="–"
          note={
            form.formState.isSubmitted ? "Check the marked field" : (fault.issues[0]?.message ?? "")
          }
        />
      )}
      <TextField control={form.control} name="note" label="Note" hint="Optional" multiline />
    </Page>
  )
}
