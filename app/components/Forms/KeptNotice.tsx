import type { ReactElement } from "react"

import { Notice } from "@/components/Common/Notice"

interface KeptNoticeProps {
  onDiscard: () => void
}

export function KeptNotice({ onDiscard }: KeptNoticeProps): ReactElement {
  return (
    <Notice
      message="This is what you typed earlier. It has not been sent."
      action={{ label: "Discard it", onPress: onDiscard }}
    />
  )
}
