import type { ReactElement } from "react"
import { skipToken } from "@reduxjs/toolkit/query"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { ChoiceField } from "@/components/Common/ChoiceField"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { Notice } from "@/components/Common/Notice"
import { Page } from "@/components/Common/Page"
import { TextField } from "@/components/Common/TextField"
import { KeptNotice } from "@/components/Forms/KeptNotice"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { MODE_NAMES } from "@/components/Shifts/statuses"
import { useSuggestionsQuery } from "@/services/api/shiftsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useMembership } from "@/services/hooks/useMembership"
import { useMinute } from "@/services/hooks/useMinute"
import { useKeptForm } from "@/services/offline/useKeptForm"
import { needsReasonToReprice, SHIFT_MODES } from "@core/rules/shifts"

import { ShiftPayFields } from "./ShiftPayFields"
import { newShiftTexts, shiftSchema, shiftTextsOf } from "./shiftSchema"
import { ShiftWhenFields } from "./ShiftWhenFields"
import { Suggestions } from "./Suggestions"
import { type SaveOptions, useSaveShift } from "./useSaveShift"

const MODES = SHIFT_MODES.map((value) => ({ value, label: MODE_NAMES[value] }))

interface ShiftFormProps extends SaveOptions {
  title: string
  initialDate?: string
}

export function ShiftForm({ title, initialDate, ...options }: ShiftFormProps): ReactElement {
  const { shift, roles } = options
  const membership = useMembership()
  const { timezone, currency } = shift ?? membership
  const offline = useIsOffline()
  const now = useMinute()
  const started = shift && needsReasonToReprice(shift, now) ? shift : undefined
  const kept = useKeptForm(
    `shift.${shift?.id ?? [membership.orgId, initialDate].join()}`,
    shift ? shiftTextsOf(shift) : newShiftTexts(roles, currency, initialDate),
    shiftSchema(timezone, currency, started),
  )
  const { save, busy, error, dismissError, questionSheet } = useSaveShift(kept, options)
  const recent = useSuggestionsQuery(
    shift ? skipToken : { params: { id: membership.orgId } },
  ).currentData
  const { form } = kept
  const { control } = form
  const texts = form.watch()
  const booked = shift?.filled ?? 0
  const fill = (name: "title" | "address") => (text: string) =>
    form.setValue(name, text, { shouldValidate: true })

  return (
    <Page
      title={title}
      footer={
        <>
          <FailureNotice error={error} onDismiss={dismissError} />
          {Object.keys(form.formState.errors).length > 0 && (
            <AppText tone="danger" textAlign="center">
              Check the marked fields above.
            </AppText>
          )}
          <Button
            label={shift ? "Save changes" : "Save and choose staff"}
            busy={busy}
            disabled={offline}
            onPress={save}
          />
          <OfflineNote to="save. What you type is kept" />
        </>
      }
    >
      {kept.wasKept && (
        <KeptNotice mayHaveBeenSent={kept.mayHaveBeenSent} onDiscard={kept.discard} />
      )}
      {booked > 0 && <Notice message="The people booked will be told what you change." />}
      <YStack>
        <TextField
          control={control}
          name="title"
          label="Title"
          placeholder="e.g. Wedding reception"
        />
        <Suggestions recent={recent?.titles} typed={texts.title} onPick={fill("title")} />
      </YStack>
      <YStack>
        <TextField
          control={control}
          name="address"
          label="Venue address"
          placeholder="As a maps app would find it"
          autoCapitalize="words"
        />
        <Suggestions recent={recent?.addresses} typed={texts.address} onPick={fill("address")} />
      </YStack>
      <ShiftWhenFields
        form={form}
        texts={texts}
        zone={timezone}
        now={now}
        isDraft={!shift || shift.status === "draft"}
      />
      <ShiftPayFields {...{ form, texts, roles, currency, booked, started }} />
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
      {questionSheet}
    </Page>
  )
}
