import type { ReactElement } from "react"

import { Notice } from "@/components/Common/Notice"
import { useGateways } from "@/services/hooks/useGateways"

interface AccessOffNoticeProps {
  to: "Camera" | "Location"
}

export function AccessOffNotice({ to }: AccessOffNoticeProps): ReactElement {
  const { openSettings } = useGateways().location
  if (globalThis.isSecureContext === false) {
    return (
      <Notice
        tone="warning"
        title={`${to} access is off`}
        message="Browsers allow it only at an https:// address, and this one is not. Ask your manager for a secure address."
      />
    )
  }
  return (
    <Notice
      tone="warning"
      title={`${to} access is off`}
      message={
        openSettings
          ? "Turn it on in your phone's settings, then try again."
          : "Allow it in this site's settings, beside the browser's address bar, then try again."
      }
      action={openSettings ? { label: "Open settings", onPress: openSettings } : undefined}
    />
  )
}
