import type { ReactElement } from "react"

import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { useLeaveConversationMutation } from "@/services/api/chatApi"
import { asFailure } from "@/services/api/failure"
import { dropUnsent } from "@/services/chat/outbox"
import { useAppDispatch } from "@/store/hooks"
import type { Conversation } from "@core/contract/chat"
import { isolate } from "@core/rules/text"

interface LeaveSheetProps {
  conversation: Conversation
  onLeft: () => void
  onClose: () => void
}

export function LeaveSheet({
  conversation: { id, title, shiftId },
  onLeft,
  onClose,
}: LeaveSheetProps): ReactElement {
  const dispatch = useAppDispatch()
  const [leave, leaving] = useLeaveConversationMutation()

  async function confirm(): Promise<void> {
    const { error } = await leave({ params: { id } })
    // A repeat after a lost reply finds that the conversation is no longer theirs.
    if (error && asFailure(error).status !== 404) return
    dispatch(dropUnsent(id))
    onLeft()
  }

  const wayBack = shiftId
    ? "You can join it again from its shift."
    : "A manager in it can add you again."
  return (
    <ConfirmSheet
      open
      danger
      title={`Leave ${isolate(title)}?`}
      message={`You will no longer see it. What you sent stays, and anything unsent is thrown away. ${wayBack}`}
      confirmLabel="Leave"
      busy={leaving.isLoading}
      error={leaving.error}
      onConfirm={() => void confirm()}
      onClose={onClose}
    />
  )
}
