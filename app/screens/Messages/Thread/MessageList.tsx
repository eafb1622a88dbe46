import { type ReactElement, useCallback, useEffect, useMemo, useRef, useState } from "react"
import { FlatList, type ViewToken } from "react-native"
import ChevronsDown from "lucide-react-native/icons/chevrons-down"
import MessagesSquare from "lucide-react-native/icons/messages-square"
import { XStack, YStack } from "tamagui"

import { AppText } from "@/components/Common/AppText"
import { Button } from "@/components/Common/Button"
import { FailureNotice } from "@/components/Common/FailureNotice"
import { IconButton } from "@/components/Common/IconButton"
import { COLUMN, KEYBOARD_SCROLLABLE } from "@/components/Common/layout"
import { Loading } from "@/components/Common/Loading"
import { StateMessage } from "@/components/Common/StateMessage"
import { isUnreachable } from "@/services/api/failure"
import { loadOlder } from "@/services/chat/threads"
import { useMinute } from "@/services/hooks/useMinute"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import type { Outgoing } from "@/store/outboxSlice"
import { selectUserId } from "@/store/sessionSlice"
import type { Thread } from "@/store/threadsSlice"
import type { Message } from "@core/contract/chat"
import { counted } from "@core/rules/text"
import { dateIn } from "@core/rules/time"

import { MessageMenu } from "./MessageMenu"
import { MessageRow } from "./MessageRow"
import { OutgoingMessages } from "./OutgoingMessages"
import { useReadPosition } from "./useReadPosition"

interface MessageListProps {
  conversationId: string
  thread: Thread
  outgoing: Outgoing[]
  zone: string
  /** Who can read it, said at its beginning. */
  audience?: string
  onRetry: () => void
}

const NEAR_BOTTOM = 24
/** Someone reading further up stays where they are when a message arrives. */
const HOLD_POSITION = { minIndexForVisible: 0, autoscrollToTopThreshold: NEAR_BOTTOM }
const ANY_PART_SHOWING = { itemVisiblePercentThreshold: 1 }
const FIRST_ROWS = 15
const SCROLL_RETRY_MS = 50

export function MessageList({
  conversationId,
  thread,
  outgoing,
  zone,
  audience,
  onRetry,
}: MessageListProps): ReactElement {
  const { messages, fromServer, hasOlder, older, error } = thread
  const dispatch = useAppDispatch()
  const userId = useAppSelector(selectUserId)
  const today = dateIn(useMinute(), zone)
  const [menuOf, setMenuOf] = useState<Message>()
  const reading = useReadPosition(conversationId, thread, userId)
  const { setOnScreen } = reading
  const { jumps = 0, goingTo, drawnUpTo = Infinity, marker } = reading.position ?? {}
  const newestFirst = useMemo(
    () => messages?.filter(({ seq }) => seq <= drawnUpTo).reverse() ?? [],
    [messages, drawnUpTo],
  )
  const list = useRef<FlatList<Message>>(null)

  // The list can scroll only to a row that it has measured, so this tries until the row is showing.
  const goingToIndex = newestFirst.findIndex(({ seq }) => seq === goingTo)
  useEffect(() => {
    if (goingToIndex < 0) return undefined
    const scroll = (): void =>
      list.current?.scrollToIndex({ index: goingToIndex, viewPosition: 1, animated: false })
    const timer = setInterval(scroll, SCROLL_RETRY_MS)
    return () => clearInterval(timer)
  }, [goingToIndex, jumps])

  const [endsShown, setEndsShown] = useState(0)
  useEffect(() => {
    if (endsShown > 0) list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [endsShown])
  function showEnd(): void {
    reading.goToEnd()
    setEndsShown(endsShown + 1)
  }

  const [outgoingBefore, setOutgoingBefore] = useState(outgoing.length)
  if (outgoing.length !== outgoingBefore) {
    setOutgoingBefore(outgoing.length)
    if (outgoing.length > outgoingBefore) showEnd()
  }

  const onViewableItemsChanged = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Message>[] }) =>
      setOnScreen(viewableItems.map(({ item }) => item.seq)),
    [setOnScreen],
  )

  const fetchOlder = (): void => void dispatch(loadOlder(conversationId))
  const staleBecause = error && !isUnreachable(error) ? error : undefined
  if (newestFirst.length + outgoing.length === 0 && !staleBecause) {
    return <StateMessage icon={MessagesSquare} title="No messages yet" hint={audience} />
  }

  let top = older === "loading" ? <Loading /> : <FailureNotice error={older} onRetry={fetchOlder} />
  if (audience && !hasOlder) {
    top = (
      <AppText tone="quiet" textAlign="center">
        {audience}
      </AppText>
    )
  }
  const hasMoreBelow = reading.unseen > 0 && (!reading.atBottom || drawnUpTo !== Infinity)

  // The list is inverted, so its header is at the bottom and its end is the oldest message.
  return (
    <>
      <FlatList
        {...KEYBOARD_SCROLLABLE}
        key={jumps}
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
            startsUnread={item.seq === marker}
            today={today}
            zone={zone}
            onMenu={setMenuOf}
          />
        )}
        ListHeaderComponent={
          <YStack
            gap={staleBecause ? "$sm" : 0}
            paddingTop={staleBecause ? "$sm" : 0}
            paddingBottom={drawnUpTo === Infinity ? 0 : 56}
          >
            <OutgoingMessages entries={outgoing} />
            <FailureNotice error={staleBecause} onRetry={onRetry} />
          </YStack>
        }
        ListFooterComponent={top}
        onEndReached={older ? undefined : fetchOlder}
        onEndReachedThreshold={2}
        onScroll={({ nativeEvent }) =>
          reading.setAtBottom(nativeEvent.contentOffset.y <= NEAR_BOTTOM)
        }
        onScrollBeginDrag={reading.stayHere}
        onScrollToIndexFailed={() => undefined}
        onViewableItemsChanged={onViewableItemsChanged}
        viewabilityConfig={ANY_PART_SHOWING}
        initialNumToRender={Math.max(FIRST_ROWS, goingToIndex + 1)}
        windowSize={9}
        maintainVisibleContentPosition={HOLD_POSITION}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={COLUMN}
      />
      {hasMoreBelow && (
        <XStack
          position="absolute"
          bottom="$sm"
          alignSelf="center"
          maxWidth="94%"
          borderRadius="$xxl"
          backgroundColor="$attention"
        >
          <Button
            compact
            label={counted(reading.unseen, "new message")}
            onPress={reading.goToFirstUnseen}
          />
          <IconButton icon={ChevronsDown} label="Go to the newest message" onPress={showEnd} />
        </XStack>
      )}
      {menuOf && <MessageMenu message={menuOf} onClose={() => setMenuOf(undefined)} />}
    </>
  )
}
