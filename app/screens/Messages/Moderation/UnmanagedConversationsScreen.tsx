import { type ReactElement, useState } from "react"
import MessagesSquare from "lucide-react-native/icons/messages-square"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { ConfirmSheet } from "@/components/Common/ConfirmSheet"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { PersonRow } from "@/components/Common/PersonRow"
import type { ScreenProps } from "@/screens/ScreenProps"
import {
  useTakeOverConversationMutation,
  useUnmanagedPagesInfiniteQuery,
} from "@/services/api/chatApi"
import { useMembership } from "@/services/hooks/useMembership"
import type { UnmanagedConversation } from "@core/contract/chat"
import { counted, isolate } from "@core/rules/text"

export function UnmanagedConversationsScreen({
  navigation,
}: ScreenProps<"UnmanagedConversations">): ReactElement {
  const conversations = useUnmanagedPagesInfiniteQuery({ params: { id: useMembership().orgId } })
  const [takeOver, takingOver] = useTakeOverConversationMutation()
  const [chosen, setChosen] = useState<UnmanagedConversation>()

  function close(): void {
    setChosen(undefined)
    takingOver.reset()
  }

  async function confirm(id: string): Promise<void> {
    if ((await takeOver({ params: { id } })).data)
      navigation.replace("Thread", { conversationId: id })
  }

  return (
    <Page scroll={false}>
      <PagedList
        query={conversations}
        gap={0}
        keyOf={({ id }) => id}
        renderItem={(conversation) => (
          <PersonRow
            name={conversation.title}
            trailing={
              <Button
                compact
                kind="secondary"
                label="Take over"
                accessibilityLabel={`Take over ${conversation.title}`}
                onPress={() => setChosen(conversation)}
              />
            }
          >
            <AppText tone="quiet">{counted(conversation.members, "member")}</AppText>
          </PersonRow>
        )}
        empty={{ icon: MessagesSquare, title: "Every conversation has a manager" }}
      />
      {chosen && (
        <ConfirmSheet
          open
          title={`Take over ${isolate(chosen.title)}?`}
          message="You join it, can read its earlier messages and can change who is in it. Its members are told."
          confirmLabel="Take over"
          busy={takingOver.isLoading}
          error={takingOver.error}
          onConfirm={() => void confirm(chosen.id)}
          onClose={close}
        />
      )}
    </Page>
  )
}
