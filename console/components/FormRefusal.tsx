import type { ReactElement } from "react"
import type { FieldErrors } from "react-hook-form"

import { Notice } from "@/components/Common/Notice"

interface FormRefusalProps {
  errors: Pick<FieldErrors, "root">
}

/** Why a save failed, when no one field is the cause. */
export function FormRefusal({ errors: { root } }: FormRefusalProps): ReactElement | null {
  return root?.message ? <Notice tone="error" message={root.message} /> : null
}
