import { membersApi, useEditMemberMutation } from "@/services/api/membersApi"
import { useAppDispatch } from "@/store/hooks"
import type { Member, MemberChange } from "@core/contract/members"

interface MemberEdit {
  /** Resolves to whether the change was saved. */
  save: (change: MemberChange) => Promise<boolean>
  busy: boolean
  error: unknown
  reset: () => void
}

/** Saves a change to a member, and shows the reply on their page without waiting for a reload. */
export function useEditMember({ orgId, userId }: Member): MemberEdit {
  const dispatch = useAppDispatch()
  const [edit, { isLoading, error, reset }] = useEditMemberMutation()
  async function save(body: MemberChange): Promise<boolean> {
    const params = { id: orgId, userId }
    const { data } = await edit({ params, body })
    if (data) dispatch(membersApi.util.updateQueryData("readMember", { params }, () => data))
    return data !== undefined
  }
  return { save, busy: isLoading, error, reset }
}
