import { type ReactElement, useEffect, useMemo, useRef } from "react"
import { FlatList } from "react-native"
import MessagesSquare from "lucide-react-native/icons/messages-square"
import { shallowEqual } from "react-redux"
import { YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { COLUMN, KEYBOARD_SCROLLABLE } from "@/components/Common/layout"
import { Loading } from "@/components/Common/Loading"
import { StateMessage } from "@/components/Common/StateMessage"
import { isUnreachable } from "@/services/api/failure"
import { dropOutgoing, retryOutgoing } from "@/services/chat/outbox"
import { loadOlder } from "@/services/chat/threads"
import { useIsOffline } from "@/services/hooks/useIsOffline"
import { useMinute } from "@/services/hooks/useMinute"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { selectUserId } from "@/store/sessionSlice"
import type { Thread } from "@/store/threadsSlice"
import type { Message } from "@core/contract/chat"
import { dateIn } from "@core/rules/time"

import { MessageRow } from "./MessageRow"
import { OutgoingBubble } from "./OutgoingBubble"

interface MessageListProps {
  conversationId: string
  thread: Thread
  zone: string
  /** Who can read it, said at its beginning. */
  audience?: string
  onRetry: () => void
}

/** Someone reading further up stays where they are when a message arrives. */
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 }

export function MessageList({
  conversationId,
  thread: { messages, fromServer, older, error },
  zone,
  audience,
  onRetry,
}: MessageListProps): ReactElement {
  const dispatch = useAppDispatch()
  const userId = useAppSelector(selectUserId)
  const offline = useIsOffline()
  const today = dateIn(useMinute(), zone)
  const outgoing = useAppSelector(
    ({ outbox }) => outbox.filter((entry) => entry.conversationId === conversationId),
    shallowEqual,
  )
  const newestFirst = useMemo(() => messages?.slice().reverse() ?? [], [messages])

  const list = useRef<FlatList<Message>>(null)
  const justSent = outgoing.at(-1)?.clientId
  useEffect(() => {
    if (justSent) list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [justSent])

  const fetchOlder = (): void => void dispatch(loadOlder(conversationId))
  const staleBecause = error && !isUnreachable(error) ? error : undefined
  if (newestFirst.length + outgoing.length === 0 && !staleBecause) {
    return <StateMessage icon={MessagesSquare} title="No messages yet" hint={audience} />
  }

  let top = older === "loading" ? <Loading /> : <FailureNotice error={older} onRetry={fetchOlder} />
  if (audience && newestFirst.at(-1)?.seq === 1) {
    top = (
      <AppText tone="quiet" textAlign="center">
        {audience}
      </AppText>
    )
  }

  // The list is inverted, so its header is at the bottom and its end is the oldest message.
  return (
    <FlatList
      {...KEYBOARD_SCROLLABLE}
      ref={list}
      testID="thread"
      inverted
      data={newestFirst}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <MessageRow
          message={item}
          previous={newestFirst[index + 1]}
          own={item.senderId === userId}
          fromServer={fromServer}
          today={today}
          zone={zone}
        />
      )}
      ListHeaderComponent={
        <YStack gap={staleBecause ? "$sm" : 0} paddingTop={staleBecause ? "$sm" : 0}>
          {outgoing.map((entry) => (
            <OutgoingBubble
              key={entry.clientId}
              entry={entry}
              offline={offline}
              onRetry={() => void dispatch(retryOutgoing(entry))}
              onDiscard={() => dispatch(dropOutgoing(entry))}
            />
          ))}
          <FailureNotice error={staleBecause} onRetry={onRetry} />
        </YStack>
      }
      ListFooterComponent={top}
      onEndReached={older ? undefined : fetchOlder}
      onEndReachedThreshold={2}
      initialNumToRender={15}
      windowSize={9}
      maintainVisibleContentPosition={HOLD_POSITION}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={COLUMN}
    />
  )
}
