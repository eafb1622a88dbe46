import type { ReactElement } from "react"

import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { showToast } from "@/components/Common/Toasts"
import { OfflineNote } from "@/components/Forms/OfflineNote"
import { useDeleteDraftsMutation } from "@/services/api/shiftsApi"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { counted } from "@core/rules/text"

interface DeleteDraftsSheetProps {
  orgId: string
  shiftIds: string[]
  onDeleted: () => void
  onClose: () => void
}

export function DeleteDraftsSheet({
  orgId,
  shiftIds,
  onDeleted,
  onClose,
}: DeleteDraftsSheetProps): ReactElement {
  const offline = useIsOffline()
  const [deleteDrafts, deleting] = useDeleteDraftsMutation()
  const drafts = counted(shiftIds.length, "draft")

  async function confirm(): Promise<void> {
    const { error } = await deleteDrafts({ params: { id: orgId }, body: { shiftIds } })
    if (error) return
    showToast(`${drafts} deleted`)
    onDeleted()
  }

  return (
    <ConfirmSheet
      open
      danger
      title={`Delete ${drafts}?`}
      message="Staff never see a draft, so nobody is told. This cannot be undone."
      confirmLabel={`Delete ${drafts}`}
      cancelLabel="Keep"
      busy={deleting.isLoading}
      disabled={offline}
      error={deleting.error}
      onConfirm={() => void confirm()}
      onClose={onClose}
    >
      <OfflineNote to="delete" />
    </ConfirmSheet>
  )
}
