import type { ReactElement } from "react"

import { asFailure, isRetryable } from "@/services/api/failure"

import { Notice } from "./Notice"

interface FailureNoticeProps {
  error: unknown
  /** What failed, where that is not plain from the notice's place. */
  about?: string
  /** Offered only where trying again can help, which it cannot after a refusal. */
  onRetry?: () => void
  onDismiss?: () => void
}

export function FailureNotice({
  error,
  about,
  onRetry,
  onDismiss,
}: FailureNoticeProps): ReactElement | null {
  if (!error) return null
  const failure = asFailure(error)
  if (failure.kind === "stale") return null
  const action =
    onRetry && isRetryable(failure) ? { label: "Try again", onPress: onRetry } : undefined
  return (
    <Notice
      tone="error"
      title={about}
      message={failure.message}
      action={action}
      onDismiss={onDismiss}
    />
  )
}
