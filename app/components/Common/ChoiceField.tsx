import type { ReactElement } from "react"
import { type Control, type FieldPath, type FieldValues, useController } from "react-hook-form"

import { ChoiceChips, type ChoiceChipsProps } from "./ChoiceChips"

interface ChoiceFieldProps<Values extends FieldValues, Output, Value> extends Pick<
  ChoiceChipsProps<Value>,
  "label" | "options" | "disabled"
> {
  control: Control<Values, unknown, Output>
  name: FieldPath<Values>
  onChange?: (value: Value) => void
}

export function ChoiceField<Values extends FieldValues, Output, Value>({
  control,
  name,
  onChange,
  ...props
}: ChoiceFieldProps<Values, Output, Value>): ReactElement {
  const { field, fieldState } = useController({ control, name })
  return (
    <ChoiceChips<Value>
      {...props}
      value={field.value}
      error={fieldState.error?.message}
      onChange={(value) => {
        field.onChange(value)
        onChange?.(value)
      }}
    />
  )
}
