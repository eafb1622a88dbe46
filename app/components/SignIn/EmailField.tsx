import type { ReactElement } from "react"
import { type Control, type FieldValues, type Path, useController } from "react-hook-form"
import { YStack } from "tamagui"

import type { FieldProps } from "@/components/Common/Field"
import { TextField } from "@/components/Common/TextField"

import { AddressSuggestion } from "./AddressSuggestion"

interface EmailFieldProps<Values extends FieldValues, Output> extends Omit<FieldProps, "value"> {
  control: Control<Values, unknown, Output>
}

/** The `email` field of a form. */
export function EmailField<Values extends { email: string }, Output>(
  props: EmailFieldProps<Values, Output>,
): ReactElement {
  const name = "email" as Path<Values>
  const { field } = useController({ control: props.control, name })
  return (
    <YStack gap="$xs">
      <TextField
        name={name}
        placeholder="name@example.com"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        {...props}
      />
      <AddressSuggestion
        typed={String(field.value)}
        onAccept={(email) => {
          field.onChange(email)
          props.onChangeText?.(email)
        }}
      />
    </YStack>
  )
}
