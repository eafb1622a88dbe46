import type { ReactElement } from "react"

import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { showToast } from "@/components/Common/Toasts"
import { useLeaveOrgMutation } from "@/services/api/orgsApi"
import { useMembership } from "@/services/hooks/useMembership"

interface LeaveSheetProps {
  onClose: () => void
}

export function LeaveSheet({ onClose }: LeaveSheetProps): ReactElement {
  const { orgId, orgName } = useMembership()
  const [leave, leaving] = useLeaveOrgMutation()
  const confirm = async (): Promise<void> => {
    if ((await leave({ params: { id: orgId } })).error) return
    onClose()
    showToast(`You have left ${orgName}`)
  }
  return (
    <ConfirmSheet
      open
      danger
      title={`Leave ${orgName}?`}
      message="Your future shifts there are given up, and its managers are told. You can still submit hours that you have already worked."
      confirmLabel="Leave"
      busy={leaving.isLoading}
      error={leaving.error}
      onConfirm={() => void confirm()}
      onClose={onClose}
    />
  )
}
