import type { ReactElement, ReactNode } from "react"

import { AppText } from "@/components/Common/AppText"
import { Notice } from "@/components/Common/Notice"
import { Page } from "@/components/Common/Page"
import { TextField } from "@/components/Common/TextField"
import { showToast } from "@/components/Common/Toasts"
import { KeptNotice } from "@/components/Forms/KeptNotice"
import { QueryGate } from "@/components/Forms/QueryGate"
import { useQuestion } from "@/components/Forms/useQuestion"
import { HoursFields } from "@/components/Timesheets/HoursFields"
import { claimQuestion } from "@/components/Timesheets/hoursSchema"
import { paySum, timesheetPill, whoseHours } from "@/components/Timesheets/timesheetWords"
import { useCorrectTimesheetMutation } from "@/services/api/timesheetsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useMinute } from "@/services/hooks/useMinute"
import { useTeamJobRoles } from "@/services/hooks/useTeamJobRoles"
import { useTimesheet } from "@/services/offline/savedWork"
import { changedTexts, useKeptForm } from "@/services/offline/useKeptForm"
import type { Timesheet } from "@core/contract/timesheets"
import { formatMoney, rateQuestion, readRate } from "@core/rules/money"

import { correctionBody, correctionSchema, correctionTextsOf } from "./correctionSchema"
import { PersonHeading } from "./PersonHeading"
import { SaveFooter } from "./SaveFooter"

interface CorrectionPanelProps {
  timesheetId: string
  /** One more question about a changed rate, which only the web app can ask. */
  askAboutRate?: (payRate: number) => string | null
  onDone: () => void
}

interface CorrectionFormProps extends Omit<CorrectionPanelProps, "timesheetId"> {
  timesheet: Timesheet
  staleNotice: ReactNode
}

function CorrectionForm({
  timesheet,
  askAboutRate,
  staleNotice,
  onDone,
}: CorrectionFormProps): ReactElement {
  const { id, shift } = timesheet
  const { currency } = shift
  const now = useMinute()
  const offline = useIsOffline()
  const role = useTeamJobRoles().currentData?.items.find((one) => one.id === shift.jobRoleId)
  const [correct, correcting] = useCorrectTimesheetMutation()
  const { askThen, questionSheet } = useQuestion()
  const { form, initial, wasKept, mayHaveBeenSent, send, discard } = useKeptForm(
    `correction.${id}`,
    correctionTextsOf(timesheet),
    correctionSchema(shift, now),
  )

  const check = form.handleSubmit((corrected) => {
    const body = correctionBody(corrected, Object.keys(changedTexts(form.getValues(), initial)))
    const defaultRate = role?.defaultPayRate ?? shift.payRate
    const questions = [
      body.start && claimQuestion(corrected),
      body.payRate !== undefined && rateQuestion({ rate: body.payRate, defaultRate, currency }),
      body.payRate !== undefined && askAboutRate?.(body.payRate),
    ]
    askThen(questions, async () => {
      // A failure is shown from `correcting`.
      const saved = await send((idempotencyKey) =>
        correct({ params: { id }, body, idempotencyKey }).unwrap(),
      ).catch(() => undefined)
      if (!saved) return
      onDone()
      showToast(`Corrected to ${formatMoney(saved.pay, currency)} for ${whoseHours(saved)}`)
    })
  })

  return (
    <Page
      footer={
        <SaveFooter
          label="Save correction"
          saving={correcting}
          errors={form.formState.errors}
          offline={offline}
          onSave={check}
        />
      }
    >
      {staleNotice}
      <PersonHeading
        name={timesheet.userName}
        shift={shift}
        pill={timesheetPill(timesheet)}
        now={now}
      />
      <AppText tone="quiet">
        Now {paySum(timesheet.paidMinutes, timesheet.payRate, currency)}
      </AppText>
      {wasKept && <KeptNotice mayHaveBeenSent={mayHaveBeenSent} onDiscard={discard} />}
      <HoursFields
        form={form}
        shift={shift}
        payRate={readRate(form.watch("payRate"), currency).value}
        now={now}
      >
        <TextField
          control={form.control}
          name="payRate"
          label="Pay rate"
          hint={`${currency} an hour`}
          inputMode="decimal"
          selectTextOnFocus
        />
      </HoursFields>
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        hint="They are told, and see this beside the original hours."
        multiline
      />
      {questionSheet}
    </Page>
  )
}

export function CorrectionPanel({ timesheetId, ...form }: CorrectionPanelProps): ReactElement {
  return (
    <QueryGate query={useTimesheet(timesheetId)}>
      {(timesheet, staleNotice) =>
        timesheet.canCorrect ? (
          // Another manager's correction starts the form again, under whatever has been typed.
          <CorrectionForm
            key={timesheet.corrections.length}
            {...form}
            timesheet={timesheet}
            staleNotice={staleNotice}
          />
        ) : (
          <Page>
            <Notice
              message={
                timesheet.status === "approved"
                  ? "Another manager corrects your own hours."
                  : "Only approved hours can be corrected."
              }
            />
          </Page>
        )
      }
    </QueryGate>
  )
}
