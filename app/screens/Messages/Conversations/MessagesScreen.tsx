import { type ReactElement, useEffect } from "react"
import { useNavigation } from "@react-navigation/native"
import MessagesSquare from "lucide-react-native/icons/messages-square"
import SquarePen from "lucide-react-native/icons/square-pen"

import { FailureNotice } from "@/components/Common/FailureNotice"
import { IconButton } from "@/components/Common/IconButton"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import { ShareStatus } from "@/screens/Messages/Thread/ShareStatus"
import {
  useConversationPagesInfiniteQuery,
  useOpenManagersLineMutation,
} from "@/services/api/chatApi"
import { useCan } from "@/services/hooks/useCan"
import { useMe } from "@/services/hooks/useMe"
import { useMembership } from "@/services/hooks/useMembership"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import { useAppDispatch } from "@/store/hooks"
import { threadActions } from "@/store/threadsSlice"
import { rowsOf } from "@/utils/pages"

import { ConversationRow } from "./ConversationRow"

export function MessagesScreen(): ReactElement {
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const { user } = useMe()
  const { orgId, timezone } = useMembership()
  const { today } = useOrgClock()
  const canCreate = useCan()("chat.create")
  const conversations = useConversationPagesInfiniteQuery({ params: { id: orgId } })
  const [openLine, opening] = useOpenManagersLineMutation()

  const { currentData, hasNextPage } = conversations
  useEffect(() => {
    if (!currentData) return
    const allOf = hasNextPage ? undefined : orgId
    dispatch(threadActions.conversationsSeen({ heads: rowsOf(currentData), allOf }))
  }, [dispatch, currentData, hasNextPage, orgId])

  const open = (conversationId: string): void => navigation.navigate("Thread", { conversationId })

  async function messageManagers(): Promise<void> {
    const line =
      rowsOf(currentData).find(({ staffId }) => staffId === user.id) ??
      (await openLine({ params: { id: orgId } })).data
    if (line) open(line.id)
  }

  const start = canCreate
    ? { label: "New conversation", onPress: () => navigation.navigate("NewConversation") }
    : { label: "Message the managers", onPress: () => void messageManagers() }

  return (
    <Page
      scroll={false}
      action={
        <IconButton icon={SquarePen} colour="onBar" disabled={opening.isLoading} {...start} />
      }
    >
      <ShareStatus />
      <PagedList
        query={conversations}
        gap={0}
        keyOf={({ id }) => id}
        header={opening.error && <FailureNotice error={opening.error} onRetry={start.onPress} />}
        renderItem={(conversation) => (
          <ConversationRow
            conversation={conversation}
            userId={user.id}
            today={today}
            zone={timezone}
            onPress={() => open(conversation.id)}
          />
        )}
        empty={{
          icon: MessagesSquare,
          title: "No conversations yet",
          hint: canCreate
            ? "Start one with the whole team, or with a few people."
            : "Team conversations appear here once a manager adds you.",
          action: start,
        }}
      />
    </Page>
  )
}
