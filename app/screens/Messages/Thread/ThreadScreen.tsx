import type { ReactElement } from "react"
import Users from "lucide-react-native/icons/users"
import { shallowEqual } from "react-redux"

import { FailureState } from "@/components/Common/FailureState"
import { IconButton } from "@/components/Common/IconButton"
import { Loading } from "@/components/Common/Loading"
import { Page } from "@/components/Common/Page"
import type { ScreenProps } from "@/screens/ScreenProps"
import { useReadConversationQuery } from "@/services/api/chatApi"
import { asFailure, isRetryable } from "@/services/api/failure"
import { useMe } from "@/services/hooks/useMe"
import { useMembership } from "@/services/hooks/useMembership"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { threadActions } from "@/store/threadsSlice"
import { membershipIn } from "@/store/workspaceSlice"
import type { Conversation } from "@core/contract/chat"
import { isolate } from "@core/rules/text"

import { ShareStatus } from "../ShareStatus"
import { Composer } from "./Composer"
import { MessageList } from "./MessageList"
import { OutgoingMessages } from "./OutgoingMessages"
import { useThread } from "./useThread"

interface ThreadPageProps {
  conversationId: string
  onOpenMembers: () => void
}

function audienceOf(conversation: Conversation | undefined, orgName: string): string | undefined {
  if (conversation?.staffId) return `Everyone who manages ${isolate(orgName)} can read this.`
  if (!conversation?.shiftId) return undefined
  return "Everyone who is booked on this shift can read this, now or later, and so can its managers."
}

function ThreadPage({ conversationId, onOpenMembers }: ThreadPageProps): ReactElement {
  const dispatch = useAppDispatch()
  const details = useReadConversationQuery({ params: { id: conversationId } })
  const refusal =
    details.error && !isRetryable(asFailure(details.error)) ? details.error : undefined
  const conversation = refusal ? undefined : details.currentData
  const thread = useThread(conversationId, conversation, Boolean(refusal))
  const outgoing = useAppSelector(
    ({ outbox }) => outbox.filter((entry) => entry.conversationId === conversationId),
    shallowEqual,
  )
  const current = useMembership()
  const { timezone, orgName } = membershipIn(useMe(), conversation?.orgId ?? null) ?? current

  function retry(): void {
    void details.refetch()
    dispatch(threadActions.threadRetried({ conversationId }))
  }

  const error = refusal ?? thread.error
  const isShut = Boolean(error) && !isRetryable(asFailure(error))
  let content = error ? <FailureState error={error} onRetry={retry} /> : <Loading />
  const showsMessages = thread.messages !== null && !isShut
  if (showsMessages) {
    content = (
      <MessageList
        conversationId={conversationId}
        thread={thread}
        outgoing={outgoing}
        zone={timezone}
        audience={audienceOf(conversation, orgName)}
        onRetry={retry}
      />
    )
  }

  return (
    <Page
      scroll={isShut}
      title={conversation?.title}
      action={
        conversation && (
          <IconButton icon={Users} colour="onBar" label="Members" onPress={onOpenMembers} />
        )
      }
      footer={
        !isShut && <Composer conversationId={conversationId} absence={conversation?.absence} />
      }
    >
      <ShareStatus />
      {content}
      {!showsMessages && <OutgoingMessages entries={outgoing} />}
    </Page>
  )
}

export function ThreadScreen({ navigation, route }: ScreenProps<"Thread">): ReactElement {
  const { conversationId } = route.params
  // An alert can point this screen at another conversation, which must not inherit the draft.
  return (
    <ThreadPage
      key={conversationId}
      conversationId={conversationId}
      onOpenMembers={() => navigation.navigate("ConversationMembers", { conversationId })}
    />
  )
}
