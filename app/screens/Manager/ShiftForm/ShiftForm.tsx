import type { ReactElement, ReactNode } from "react"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { ChoiceField } from "@/components/Common/ChoiceField"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Notice } from "@/components/Common/Notice"
import { Page } from "@/components/Common/Page"
import { TextField } from "@/components/Common/TextField"
import { showToast } from "@/components/Common/Toasts"
import { Columns } from "@/components/Forms/Columns"
import { KeptNotice } from "@/components/Forms/KeptNotice"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { MODE_NAMES } from "@/components/Shifts/statuses"
import { useCreateShiftMutation, useEditShiftMutation } from "@/services/api/shiftsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useMembership } from "@/services/hooks/useMembership"
import { useMinute } from "@/services/hooks/useMinute"
import { changedTexts, useKeptForm } from "@/services/offline/useKeptForm"
import type { JobRole } from "@core/contract/orgs"
import type { Shift } from "@core/contract/shifts"
import { formatAmount, readRate } from "@core/rules/money"
import { hasStarted, MAX_PLACES, SHIFT_MODES } from "@core/rules/shifts"

import { editedFields, newShiftTexts, shiftSchema, shiftTextsOf } from "./shiftSchema"
import { ShiftWhenFields } from "./ShiftWhenFields"

const MODES = SHIFT_MODES.map((value) => ({ value, label: MODE_NAMES[value] }))

interface ShiftFormProps {
  /** Absent for a new one. */
  shift?: Shift
  initialDate?: string
  roles: JobRole[]
  page: { title: string; header?: ReactNode }
  onSaved: (shift: Shift) => void
}

export function ShiftForm({
  shift,
  initialDate,
  roles,
  page,
  onSaved,
}: ShiftFormProps): ReactElement {
  const membership = useMembership()
  const { timezone, currency } = shift ?? membership
  const offline = useIsOffline()
  const now = useMinute()
  const [create, creating] = useCreateShiftMutation()
  const [edit, editing] = useEditShiftMutation()
  const saving = shift ? editing : creating
  const { form, initial, wasKept, forget, discard } = useKeptForm(
    `shift.${shift?.id ?? [membership.orgId, initialDate].join()}`,
    shift ? shiftTextsOf(shift) : newShiftTexts(roles, currency, initialDate),
    shiftSchema(timezone, currency),
  )
  const { control } = form
  const texts = form.watch()
  const isDraft = !shift || shift.status === "draft"

  /** The rate follows the role, unless the manager has typed one of their own. */
  function prefillRate(jobRoleId: string): void {
    const rateOf = (id: string): number | undefined =>
      roles.find((role) => role.id === id)?.defaultPayRate
    const typed = readRate(texts.payRate, currency).value
    if (typed !== undefined && typed !== rateOf(texts.jobRoleId)) return
    const rate = formatAmount(rateOf(jobRoleId) ?? 0, currency)
    form.setValue("payRate", rate, { shouldValidate: true })
  }

  const save = form.handleSubmit(async (fields) => {
    const edited = Object.keys(changedTexts(form.getValues(), initial))
    const { data } = await (shift
      ? edit({ params: { id: shift.id }, body: editedFields(fields, edited) })
      : create({ params: { id: membership.orgId }, body: fields }))
    if (!data) return
    forget()
    showToast(shift ? "Changes saved" : "Saved as a draft")
    onSaved(data)
  })

  return (
    <Page
      {...page}
      footer={
        <>
          <FailureNotice error={saving.error} onDismiss={saving.reset} />
          {Object.keys(form.formState.errors).length > 0 && (
            <AppText tone="danger" textAlign="center">
              Check the marked fields above.
            </AppText>
          )}
          <Button
            label={shift ? "Save changes" : "Save and choose staff"}
            busy={saving.isLoading}
            disabled={offline}
            onPress={() => void save()}
          />
          <OfflineNote to="save. What you type is kept" />
        </>
      }
    >
      {wasKept && <KeptNotice onDiscard={discard} />}
      {shift && shift.filled > 0 && (
        <Notice message="The people booked will be told what you change." />
      )}
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="e.g. Wedding reception"
      />
      <TextField
        control={control}
        name="address"
        label="Venue address"
        placeholder="As a maps app would find it"
        autoCapitalize="words"
      />
      <ShiftWhenFields form={form} texts={texts} zone={timezone} now={now} isDraft={isDraft} />
      <ChoiceField
        control={control}
        name="jobRoleId"
        label="Role"
        options={roles.map(({ id, name }) => ({ value: id, label: name }))}
        onChange={prefillRate}
      />
      <Columns>
        <TextField
          control={control}
          name="places"
          label="Places"
          hint={`${Math.max(1, shift?.filled ?? 0)} to ${MAX_PLACES}`}
          inputMode="numeric"
          selectTextOnFocus
        />
        <TextField
          control={control}
          name="payRate"
          label="Pay rate"
          hint={`${currency} an hour`}
          inputMode="decimal"
          selectTextOnFocus
        />
      </Columns>
      {shift && shift.filled > 0 && hasStarted(shift, now) && (
        <AppText tone="quiet">
          This shift has begun, so the people on it keep their pay rate.
        </AppText>
      )}
      <YStack gap={6}>
        <ChoiceField control={control} name="mode" label="How places fill" options={MODES} />
        <AppText tone="quiet">
          {texts.mode === "first"
            ? "Staff are booked in the order that they accept."
            : "Staff say that they are available, and you pick the team."}
        </AppText>
      </YStack>
      <TextField
        control={control}
        name="notes"
        label="Notes"
        hint="Optional. Everyone offered the shift can read them."
        multiline
      />
    </Page>
  )
}
