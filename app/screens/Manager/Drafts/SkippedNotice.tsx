import type { ReactElement } from "react"

import { Notice } from "@/components/Common/Notice"
import type { SkippedShift } from "@core/contract/shifts"

interface SkippedNoticeProps {
  skipped: SkippedShift[] | undefined
  onDismiss?: () => void
}

/** Names each shift that a copy or a send left out, and why. */
export function SkippedNotice({ skipped, onDismiss }: SkippedNoticeProps): ReactElement | null {
  if (!skipped?.length) return null
  return (
    <Notice
      tone="warning"
      title={`${skipped.length} left out`}
      message={skipped.map(({ message }) => message).join("\n")}
      onDismiss={onDismiss}
    />
  )
}
