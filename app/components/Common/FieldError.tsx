import type { ReactElement } from "react"

import { Copy } from "./Copy"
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
      <Copy id={id} tone="quiet">
        {hint}
      </Copy>
    ) : null
  return (
    <Copy id={id} role="alert" aria-live="polite" tone="danger">
      {message}
    </Copy>
  )
}
