import type { ReactElement } from "react"
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form"

import { Field, type FieldProps } from "./Field"

interface TextFieldProps<Values extends FieldValues, Output> extends Omit<FieldProps, "value"> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
}

export function TextField<Values extends FieldValues, Output = Values>({
  control,
  name,
  error,
  onChangeText,
  ...props
}: TextFieldProps<Values, Output>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <Field
      ref={ref}
      value={String(value ?? "")}
      onChangeText={(text) => {
        onChange(text)
        onChangeText?.(text)
      }}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
      {...props}
    />
  )
}
