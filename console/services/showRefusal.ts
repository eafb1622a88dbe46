import type { FieldPath, FieldValues, UseFormReturn } from "react-hook-form"

import { asFailure } from "@/services/api/failure"

/** Puts the server's words beside the fields that they name, or else in `errors.root`. */
export function showRefusal<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  error: unknown,
): void {
  const { message, details } = asFailure(error)
  const named = Object.entries(details?.fields ?? {}).filter(([name]) => name in form.getValues())
  if (named.length === 0) form.setError("root", { message })
  for (const [name, text] of named) {
    form.setError(name as FieldPath<Values>, { message: text }, { shouldFocus: true })
  }
}
