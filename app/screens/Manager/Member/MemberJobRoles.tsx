import { type ReactElement, useState } from "react"

import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { QueryView } from "@/components/Common/QueryView"
import { Section } from "@/components/Common/Section"
import { showToast } from "@/components/Common/Toasts"
import { JobRoleChips } from "@/components/Team/JobRoleChips"
import { UnsavedGuard } from "@/screens/UnsavedGuard"
import { membersApi, useEditMemberMutation } from "@/services/api/membersApi"
import { useHandOff } from "@/services/hooks/useHandOff"
import { useTeamJobRoles } from "@/services/hooks/useTeamJobRoles"
import { useAppDispatch } from "@/store/hooks"
import type { Member } from "@core/contract/members"

function sameIds(a: string[], b: string[]): boolean {
  return a.length === b.length && a.every((id) => b.includes(id))
}

interface MemberJobRolesProps {
  member: Member
}

export function MemberJobRoles({ member }: MemberJobRolesProps): ReactElement {
  const dispatch = useAppDispatch()
  const { openConsole } = useHandOff()
  const roles = useTeamJobRoles()
  const [edit, editing] = useEditMemberMutation()
  const [draft, setDraft] = useState<string[]>()
  const changed = draft !== undefined && !sameIds(draft, member.jobRoles)

  async function save(): Promise<void> {
    const params = { id: member.orgId, userId: member.userId }
    const { data } = await edit({ params, body: { jobRoles: draft } })
    if (!data) return
    dispatch(membersApi.util.updateQueryData("readMember", { params }, () => data))
    setDraft(undefined)
    showToast("Job roles saved")
  }

  return (
    <Section title="Job roles">
      <QueryView query={roles}>
        {({ items }) => (
          <JobRoleChips
            roles={items}
            chosen={draft ?? member.jobRoles}
            held={member.jobRoles}
            disabled={!member.active || editing.isLoading}
            onChange={setDraft}
            onOpenConsole={openConsole}
          />
        )}
      </QueryView>
      <FailureNotice error={editing.error} />
      {changed && (
        <Button label="Save job roles" busy={editing.isLoading} onPress={() => void save()} />
      )}
      <UnsavedGuard when={changed} />
    </Section>
  )
}
