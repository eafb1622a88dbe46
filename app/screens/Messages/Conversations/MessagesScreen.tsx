import { type ReactElement, useEffect } from "react"
import { useNavigation } from "@react-navigation/native"
import MessagesSquare from "lucide-react-native/icons/messages-square"
import SquarePen from "lucide-react-native/icons/square-pen"

import { FailureNotice } from "@/components/Common/FailureNotice"
import { IconButton } from "@/components/Common/IconButton"
import { Notice } from "@/components/Common/Notice"
import { Page } from "@/components/Common/Page"
import { PagedList } from "@/components/Common/PagedList"
import {
  useConversationPagesInfiniteQuery,
  useOpenManagersConversationMutation,
} from "@/services/api/chatApi"
import { useCan } from "@/services/hooks/useCan"
import { useMe } from "@/services/hooks/useMe"
import { useMembership } from "@/services/hooks/useMembership"
import { useOrgClock } from "@/services/hooks/useOrgClock"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { isStuck } from "@/store/outboxSlice"
import { threadActions } from "@/store/threadsSlice"
import { rowsOf } from "@/utils/pages"

import { ConversationRow } from "./ConversationRow"
import { ManagerTasks } from "./ManagerTasks"

export function MessagesScreen(): ReactElement {
  const navigation = useNavigation()
  const dispatch = useAppDispatch()
  const { user } = useMe()
  const { orgId, timezone } = useMembership()
  const { today } = useOrgClock()
  const can = useCan()
  const canCreate = can("chat.create")
  const stuck = useAppSelector(({ outbox }) => outbox).filter(isStuck)
  const conversations = useConversationPagesInfiniteQuery({ params: { id: orgId } })
  const [openOwn, opening] = useOpenManagersConversationMutation()

  const { currentData, hasNextPage } = conversations
  useEffect(() => {
    if (!currentData) return
    const allOf = hasNextPage ? undefined : orgId
    dispatch(threadActions.conversationsSeen({ heads: rowsOf(currentData), allOf }))
  }, [dispatch, currentData, hasNextPage, orgId])

  const open = (conversationId: string): void => navigation.navigate("Thread", { conversationId })

  async function messageManagers(): Promise<void> {
    const own =
      rowsOf(currentData).find(({ staffId }) => staffId === user.id) ??
      (await openOwn({ params: { id: orgId } })).data
    if (own) open(own.id)
  }

  function troubleIn(id: string): "failed" | "unconfirmed" | undefined {
    const own = stuck.filter(({ conversationId }) => conversationId === id)
    if (own.some(({ status }) => status === "failed")) return "failed"
    return own.length > 0 ? "unconfirmed" : undefined
  }

  // Its conversation may be in another organisation, or be one that the user has been taken out of.
  const listed = rowsOf(currentData).map(({ id }) => id)
  const stray = currentData && stuck.find(({ conversationId }) => !listed.includes(conversationId))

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
      <PagedList
        query={conversations}
        gap={0}
        keyOf={({ id }) => id}
        header={
          <>
            <FailureNotice error={opening.error} onRetry={start.onPress} />
            {stray && (
              <Notice
                tone="warning"
                message="A message is waiting in a conversation that is not listed here."
                action={{ label: "Show it", onPress: () => open(stray.conversationId) }}
              />
            )}
            {can("chat.moderate") && <ManagerTasks orgId={orgId} />}
          </>
        }
        renderItem={(conversation) => (
          <ConversationRow
            conversation={conversation}
            userId={user.id}
            today={today}
            zone={timezone}
            trouble={troubleIn(conversation.id)}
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
