import type { ReactElement, ReactNode } from "react"

import { Notice } from "@/components/Common/Notice"
import { Page } from "@/components/Common/Page"
import { TextField } from "@/components/Common/TextField"
import { showToast } from "@/components/Common/Toasts"
import { KeptNotice } from "@/components/Forms/KeptNotice"
import { QueryGate } from "@/components/Forms/QueryGate"
import { useQuestion } from "@/components/Forms/useQuestion"
import { HoursFields } from "@/components/Timesheets/HoursFields"
import {
  type Claim,
  claimQuestion,
  hoursSchema,
  hoursTextsOf,
} from "@/components/Timesheets/hoursSchema"
import { whoseHours } from "@/components/Timesheets/timesheetWords"
import { useEnterHoursMutation, useReadBookedHoursQuery } from "@/services/api/timesheetsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useMinute } from "@/services/hooks/useMinute"
import { useKeptForm } from "@/services/offline/useKeptForm"
import type { BookedHours } from "@core/contract/timesheets"
import { formatMinutes } from "@core/rules/time"
import type { HoursState } from "@core/rules/timesheets"

import { MissingCard } from "./MissingCard"
import { SaveFooter } from "./SaveFooter"

const NOT_OPEN: Partial<Record<HoursState, string>> = {
  upcoming: "Hours can be entered once the shift has ended.",
  submitted: "They have submitted hours for this shift. Approve or return those.",
  approved: "Hours for this shift have been approved.",
  didNotWork: "This shift is marked as not worked. Undo that first.",
}

interface EnterHoursFormProps {
  row: BookedHours
  staleNotice: ReactNode
  onDone: () => void
}

function EnterHoursForm({ row, staleNotice, onDone }: EnterHoursFormProps): ReactElement {
  const { bookingId: id, shift } = row
  const now = useMinute()
  const offline = useIsOffline()
  const [enter, entering] = useEnterHoursMutation()
  const { askThen, questionSheet } = useQuestion()
  const { form, wasKept, mayHaveBeenSent, send, discard } = useKeptForm(
    `enterHours.${id}`,
    hoursTextsOf(row),
    hoursSchema(shift, now),
  )

  async function save(body: Claim): Promise<void> {
    // A failure is shown from `entering`.
    const saved = await send((idempotencyKey) =>
      enter({ params: { id }, body, idempotencyKey }).unwrap(),
    ).catch(() => undefined)
    if (!saved) return
    onDone()
    showToast(`Entered and approved ${formatMinutes(saved.paidMinutes)} for ${whoseHours(row)}`)
  }
  const check = form.handleSubmit((claim) => askThen([claimQuestion(claim)], () => save(claim)))

  const obstacle = row.canEnter ? NOT_OPEN[row.state] : "Another manager enters your own hours."
  if (obstacle && !entering.isLoading) {
    return (
      <Page>
        <Notice message={obstacle} />
        <MissingCard row={row} now={now} />
      </Page>
    )
  }
  return (
    <Page
      footer={
        <SaveFooter
          label="Save and approve"
          saving={entering}
          errors={form.formState.errors}
          offline={offline}
          onSave={check}
        />
      }
    >
      {staleNotice}
      <MissingCard row={row} now={now} />
      {wasKept && <KeptNotice mayHaveBeenSent={mayHaveBeenSent} onDiscard={discard} />}
      <HoursFields form={form} shift={shift} payRate={row.payRate} now={now} />
      <TextField
        control={form.control}
        name="note"
        label="Note"
        hint="Optional. They see it, and that you entered these hours."
        multiline
      />
      {questionSheet}
    </Page>
  )
}

interface EnterHoursPanelProps {
  bookingId: string
  onDone: () => void
}

export function EnterHoursPanel({ bookingId, onDone }: EnterHoursPanelProps): ReactElement {
  const query = useReadBookedHoursQuery({ params: { id: bookingId } })
  return (
    <QueryGate query={query}>
      {(row, staleNotice) => (
        <EnterHoursForm
          key={row.shift.version}
          row={row}
          staleNotice={staleNotice}
          onDone={onDone}
        />
      )}
    </QueryGate>
  )
}
