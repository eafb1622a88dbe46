import type { ReactElement } from "react"

import { Notice } from "@/components/Common/Notice"

interface KeptNoticeProps {
  /** It was sent, and no answer came. */
  mayHaveBeenSent?: boolean
  onDiscard: () => void
}

export function KeptNotice({ mayHaveBeenSent, onDiscard }: KeptNoticeProps): ReactElement {
  return (
    <Notice
      message={
        mayHaveBeenSent
          ? "This is what you typed earlier. No answer came, so it may have gone through. Sending it again unchanged will not double it."
          : "This is what you typed earlier. It has not been sent."
      }
      action={{ label: "Discard it", onPress: onDiscard }}
    />
  )
}
