import { useNavigation } from "@react-navigation/native"

import { showToast } from "@/components/Common/Toasts"
import {
  useOpenCrewConversationMutation,
  useOpenMemberConversationMutation,
} from "@/services/api/chatApi"
import { asFailure } from "@/services/api/failure"
import { useMembership } from "@/services/hooks/useMembership"

interface OpenConversation {
  withCrew(shiftId: string): void
  /** Opens that person's conversation with the managers. */
  withPerson(userId: string): void
  busy: boolean
}

/** For a manager. Each opens the thread, or says why it could not. */
export function useOpenConversation(): OpenConversation {
  const navigation = useNavigation()
  const { orgId } = useMembership()
  const [openCrew, crew] = useOpenCrewConversationMutation()
  const [openMember, member] = useOpenMemberConversationMutation()

  function show(opening: { unwrap(): Promise<{ id: string }> }): void {
    opening.unwrap().then(
      ({ id }) => navigation.isFocused() && navigation.navigate("Thread", { conversationId: id }),
      (error: unknown) => showToast(asFailure(error).message, "error"),
    )
  }

  return {
    withCrew: (id) => show(openCrew({ params: { id } })),
    withPerson: (userId) => show(openMember({ params: { id: orgId, userId } })),
    busy: crew.isLoading || member.isLoading,
  }
}
