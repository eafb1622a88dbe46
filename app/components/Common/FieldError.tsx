import type { ReactElement } from "react"

import { Copy } from "./Copy"
import { useAnnouncement } from "./useAnnouncement"

interface FieldErrorProps {
  id?: string
  message: string | undefined
}

export function FieldError({ id, message }: FieldErrorProps): ReactElement | null {
  useAnnouncement(message)
  if (!message) return null
  return (
    <Copy id={id} role="alert" aria-live="polite" tone="danger">
      {message}
    </Copy>
  )
}
