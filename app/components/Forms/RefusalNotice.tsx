import type { ReactElement } from "react"

import { Notice } from "@/components/Common/Notice"
import { asFailure, isRetryable } from "@/services/api/failure"

interface RefusalNoticeProps {
  about: string
  error: unknown
  retry: () => void
  onDismiss: () => void
}

/** The server's words about one row of a list, under that row's name. */
export function RefusalNotice({
  about,
  error,
  retry,
  onDismiss,
}: RefusalNoticeProps): ReactElement {
  const failure = asFailure(error)
  return (
    <Notice
      tone="error"
      title={about}
      message={failure.message}
      action={isRetryable(failure) ? { label: "Try again", onPress: retry } : undefined}
      onDismiss={onDismiss}
    />
  )
}
