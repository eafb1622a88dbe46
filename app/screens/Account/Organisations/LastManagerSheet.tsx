import type { ReactElement } from "react"

import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { useMembership } from "@/services/hooks/useMembership"

interface LastManagerSheetProps {
  onOpenTeam: () => void
  onClose: () => void
}

/** Takes the place of a confirmation that the server would refuse. */
export function LastManagerSheet({ onOpenTeam, onClose }: LastManagerSheetProps): ReactElement {
  const { orgName } = useMembership()
  return (
    <ConfirmSheet
      open
      title="You are the only manager"
      message={`${orgName} needs a manager to offer shifts and approve hours. Open someone in Team and make them one first.`}
      confirmLabel="Open Team"
      cancelLabel="Not now"
      onConfirm={() => {
        onClose()
        onOpenTeam()
      }}
      onClose={onClose}
    />
  )
}
