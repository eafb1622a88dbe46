import { type ReactElement, useState } from "react"
import { skipToken } from "@reduxjs/toolkit/query"

import { showToast } from "@/components/Common/Toasts"
import { useQuestion } from "@/components/Forms/useQuestion"
import {
  useCreateShiftMutation,
  useEditShiftMutation,
  useRecipientPagesInfiniteQuery,
} from "@/services/api/shiftsApi"
import { useMembership } from "@/services/hooks/useMembership"
import { changedTexts, type useKeptForm } from "@/services/offline/useKeptForm"
import { serverNow } from "@/services/serverClock"
import { rowsOf } from "@/utils/pages"
import type { JobRole } from "@core/contract/orgs"
import type { Shift } from "@core/contract/shifts"

import { type RateCheck, saveQuestions } from "./saveQuestions"
import { editedFields, type ShiftTexts, type ShiftValues } from "./shiftSchema"

export interface SaveOptions {
  /** Absent for a new shift. */
  shift?: Shift
  roles: JobRole[]
  checkRate?: RateCheck
  /** `toCorrect` is the reason, when a new rate has left approved hours at the old one. */
  onSaved: (shift: Shift, toCorrect?: string) => void
}

interface SaveShift {
  save: () => void
  busy: boolean
  error: unknown
  dismissError: () => void
  questionSheet: ReactElement | undefined
}

/** Saves the shift form, after asking about anything that looks like a slip. */
export function useSaveShift(
  { form, initial, send }: ReturnType<typeof useKeptForm<ShiftTexts, ShiftValues>>,
  { shift, roles, checkRate, onSaved }: SaveOptions,
): SaveShift {
  const membership = useMembership()
  const { timezone: zone, currency } = shift ?? membership
  const [create, creating] = useCreateShiftMutation()
  const [edit, editing] = useEditShiftMutation()
  const isSent = shift !== undefined && shift.status !== "draft"
  const tracker = useRecipientPagesInfiniteQuery(isSent ? { params: { id: shift.id } } : skipToken)
  const { askThen, questionSheet } = useQuestion()
  const [error, setError] = useState<unknown>()

  async function write(values: ShiftValues, hasApprovedHours: boolean): Promise<void> {
    const edited = Object.keys(changedTexts(form.getValues(), initial))
    const { reason, ...fields } = values
    const saved = await send((idempotencyKey) =>
      (shift
        ? edit({ params: { id: shift.id }, body: editedFields(values, edited) })
        : create({ params: { id: membership.orgId }, body: fields, idempotencyKey })
      ).unwrap(),
    )
    showToast(shift ? `Changes saved to ${saved.title}` : `${saved.title} saved as a draft`)
    onSaved(saved, hasApprovedHours && reason ? reason : undefined)
  }

  async function askThenWrite(values: ShiftValues): Promise<void> {
    setError(undefined)
    // The questions name people, so they go by who is on the shift now and not by a saved list.
    const recipients = isSent ? rowsOf(await tracker.refetch().unwrap()) : []
    const role = roles.find(({ id }) => id === values.jobRoleId)
    const questions = saveQuestions({
      values,
      role,
      shift,
      recipients,
      zone,
      currency,
      now: serverNow(),
      checkRate,
    })
    const hasApprovedHours = recipients.some(({ timesheet }) => timesheet?.status === "approved")
    await askThen(questions, () => write(values, hasApprovedHours).catch(setError))
  }

  return {
    save: () => void form.handleSubmit((values) => askThenWrite(values).catch(setError))(),
    busy: form.formState.isSubmitting || creating.isLoading || editing.isLoading,
    error,
    dismissError: () => setError(undefined),
    questionSheet,
  }
}
