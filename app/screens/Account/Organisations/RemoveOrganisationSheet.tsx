import type { ReactElement } from "react"

import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { showToast } from "@/components/Common/Toasts"
import { useHideOrgMutation } from "@/services/api/orgsApi"
import { useMembership } from "@/services/hooks/useMembership"

interface RemoveOrganisationSheetProps {
  onClose: () => void
}

/** For someone who was deactivated, and has no hours left to settle. */
export function RemoveOrganisationSheet({ onClose }: RemoveOrganisationSheetProps): ReactElement {
  const { orgId, orgName } = useMembership()
  const [hide, hiding] = useHideOrgMutation()
  async function confirm(): Promise<void> {
    if ((await hide({ params: { id: orgId } })).error) return
    onClose()
    showToast(`${orgName} removed`)
  }
  return (
    <ConfirmSheet
      open
      danger
      title={`Remove ${orgName}?`}
      message="It leaves your app, along with your view of past timesheets there. Its managers keep your approved hours. It comes back if they reactivate you."
      confirmLabel="Remove"
      busy={hiding.isLoading}
      error={hiding.error}
      onConfirm={() => void confirm()}
      onClose={onClose}
    />
  )
}
