import type { ReactElement } from "react"

import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useJustOpened } from "@/services/hooks/useJustOpened"
import { counted } from "@core/rules/text"

import { SkippedNotice } from "./SkippedNotice"
import { useSendAll } from "./useSendAll"

interface SendAllSheetProps {
  orgId: string
  shiftIds: string[]
  onClose: () => void
}

export function SendAllSheet({ orgId, shiftIds, onClose }: SendAllSheetProps): ReactElement {
  const offline = useIsOffline()
  const justOpened = useJustOpened()
  const { sendAll, busy, error, skipped } = useSendAll(orgId)
  const hasLeftovers = skipped.length > 0
  // After a failed request some were never tried, so the whole list goes again.
  const toSend = hasLeftovers && !error ? skipped.map(({ shiftId }) => shiftId) : shiftIds
  return (
    <ConfirmSheet
      open
      title={hasLeftovers ? "Not all were sent" : `Send ${counted(shiftIds.length, "draft")}?`}
      message="Each is offered to everyone in its job role. To offer one to a shortlist, open it and send it by itself first."
      confirmLabel={hasLeftovers ? "Try those again" : `Send ${counted(shiftIds.length, "shift")}`}
      cancelLabel={hasLeftovers ? "Leave them as drafts" : "Not yet"}
      busy={busy}
      disabled={offline || justOpened}
      error={error}
      onConfirm={() => void sendAll(toSend).then((isDone) => isDone && onClose())}
      onClose={onClose}
    >
      <SkippedNotice skipped={skipped} />
      <OfflineNote to="send" />
    </ConfirmSheet>
  )
}
