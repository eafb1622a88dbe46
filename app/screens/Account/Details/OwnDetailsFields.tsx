import type { ReactElement } from "react"
import type { UseFormReturn } from "react-hook-form"

import { TextField } from "@/components/Common/TextField"

import type { OwnDetails } from "./useOwnDetailsForm"

interface OwnDetailsFieldsProps {
  form: UseFormReturn<OwnDetails>
  nameLabel: string
  nameHint: string | undefined
  onSubmit: () => void
}

/** The user's own name and phone number, as Join and Your details ask for them. */
export function OwnDetailsFields({
  form,
  nameLabel,
  nameHint,
  onSubmit,
}: OwnDetailsFieldsProps): ReactElement {
  return (
    <>
      <TextField
        control={form.control}
        name="name"
        label={nameLabel}
        hint={nameHint}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("phone")}
      />
      <TextField
        control={form.control}
        name="phone"
        label="Phone"
        hint="Optional. Only managers see it, to reach you about a shift."
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="done"
        onSubmitEditing={onSubmit}
      />
    </>
  )
}
