import type { ReactElement } from "react"

import { AppText } from "./AppText"
import { useAnnouncement } from "./useAnnouncement"

interface FieldErrorProps {
  id?: string
  message: string | undefined
  /** Stands in its place while nothing is wrong. */
  hint?: string
}

export function FieldError({ id, message, hint }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message)
  if (!message)
    return hint ? (
      <AppText id={id} tone="quiet">
        {hint}
      </AppText>
    ) : null
  return (
    <AppText id={id} role="alert" aria-live="polite" tone="danger">
      {message}
    </AppText>
  )
}
