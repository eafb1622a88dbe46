import { showToast } from "@/components/Common/Toasts"
import { SERVER_URL } from "@/config/server"
import {
  useOpenCrewConversationMutation,
  useOpenMemberConversationMutation,
} from "@/services/api/chatApi"
import { asFailure } from "@/services/api/failure"
import { useMembership } from "@/services/hooks/useMembership"

interface OpenMessages {
  withCrew: (shiftId: string) => void
  withPerson: (userId: string) => void
}

function show(opening: { unwrap(): Promise<{ id: string }> }): void {
  opening.unwrap().then(
    ({ id }) => {
      const address = `${SERVER_URL}/messages/${id}`
      // A browser that blocks the new tab gets the conversation in this one.
      if (!window.open(address)) window.location.assign(address)
    },
    (error: unknown) => showToast(asFailure(error).message, "error"),
  )
}

/** The web app has no messages of its own, so a conversation opens in the app, in a new tab. */
export function useOpenMessages(): OpenMessages {
  const { orgId } = useMembership()
  const [openCrew] = useOpenCrewConversationMutation()
  const [openMember] = useOpenMemberConversationMutation()
  return {
    withCrew: (id) => show(openCrew({ params: { id } })),
    withPerson: (userId) => show(openMember({ params: { id: orgId, userId } })),
  }
}
