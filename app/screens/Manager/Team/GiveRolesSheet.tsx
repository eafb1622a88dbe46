import { type ReactElement, useState } from "react"

import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { QueryView } from "@/components/Common/QueryView"
import { showToast } from "@/components/Common/Toasts"
import { JobRoleChips } from "@/components/Team/JobRoleChips"
import { useGiveJobRolesMutation } from "@/services/api/membersApi"
import { useHandOff } from "@/services/hooks/useHandOff"
import { useMembership } from "@/services/hooks/useMembership"
import { useTeamJobRoles } from "@/services/hooks/useTeamJobRoles"
import { counted } from "@core/rules/text"

interface GiveRolesSheetProps {
  userIds: string[]
  onGiven: () => void
  onClose: () => void
}

export function GiveRolesSheet({ userIds, onGiven, onClose }: GiveRolesSheetProps): ReactElement {
  const { orgId } = useMembership()
  const { openConsole } = useHandOff()
  const roles = useTeamJobRoles()
  const [jobRoles, setJobRoles] = useState<string[]>([])
  const [give, giving] = useGiveJobRolesMutation()
  const people = counted(userIds.length, "person", "people")

  async function confirm(): Promise<void> {
    if ((await give({ params: { id: orgId }, body: { userIds, jobRoles } })).error) return
    onGiven()
    showToast(`Job roles given to ${people}`)
  }

  return (
    <ConfirmSheet
      open
      title="Give job roles"
      message="These are added to any that they already hold."
      confirmLabel={`Give to ${people}`}
      disabled={jobRoles.length === 0}
      busy={giving.isLoading}
      error={giving.error}
      onConfirm={() => void confirm()}
      onClose={onClose}
    >
      <QueryView query={roles}>
        {({ items }) => (
          <JobRoleChips
            roles={items}
            chosen={jobRoles}
            onChange={setJobRoles}
            onOpenConsole={openConsole}
          />
        )}
      </QueryView>
    </ConfirmSheet>
  )
}
