import type { ReactElement } from "react"
import Users from "lucide-react-native/icons/users"

import { FailureState } from "@/components/Common/FailureState"
import { IconButton } from "@/components/Common/IconButton"
import { Loading } from "@/components/Common/Loading"
import { Page } from "@/components/Common/Page"
import type { ScreenProps } from "@/screens/ScreenProps"
import { useReadConversationQuery } from "@/services/api/chatApi"
import { asFailure, isRetryable } from "@/services/api/failure"
import { useMe } from "@/services/hooks/useMe"
import { useMembership } from "@/services/hooks/useMembership"
import { useAppDispatch } from "@/store/hooks"
import { threadActions } from "@/store/threadsSlice"
import { membershipIn } from "@/store/workspaceSlice"

import { Composer } from "./Composer"
import { MessageList } from "./MessageList"
import { ShareStatus } from "./ShareStatus"
import { useThread } from "./useThread"

interface ThreadPageProps {
  conversationId: string
  onOpenMembers: () => void
}

function ThreadPage({ conversationId, onOpenMembers }: ThreadPageProps): ReactElement {
  const dispatch = useAppDispatch()
  const details = useReadConversationQuery({ params: { id: conversationId } })
  const refusal =
    details.error && !isRetryable(asFailure(details.error)) ? details.error : undefined
  const conversation = refusal ? undefined : details.currentData
  const thread = useThread(conversationId, conversation, Boolean(refusal))
  const current = useMembership()
  const { timezone, orgName } = membershipIn(useMe(), conversation?.orgId ?? null) ?? current

  function retry(): void {
    void details.refetch()
    dispatch(threadActions.threadRetried({ conversationId }))
  }

  const error = refusal ?? thread.error
  const isShut = Boolean(error) && !isRetryable(asFailure(error))
  let content = error ? <FailureState error={error} onRetry={retry} /> : <Loading />
  if (thread.messages && !isShut) {
    content = (
      <MessageList
        conversationId={conversationId}
        thread={thread}
        zone={timezone}
        audience={
          conversation?.staffId ? `Everyone who manages ${orgName} can read this.` : undefined
        }
        onRetry={retry}
      />
    )
  }

  return (
    <Page
      scroll={false}
      title={conversation?.title}
      action={
        conversation && (
          <IconButton icon={Users} colour="onBar" label="Members" onPress={onOpenMembers} />
        )
      }
      footer={!isShut && <Composer conversationId={conversationId} />}
    >
      <ShareStatus />
      {content}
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
