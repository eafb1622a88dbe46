import { useEffect, useSyncExternalStore } from "react"
import { useIsFocused } from "@react-navigation/native"

import { syncThread } from "@/services/chat/threads"
import { useGateways } from "@/services/hooks/useGateways"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { lastSeqOf, type Thread, threadActions, UNREAD_THREAD } from "@/store/threadsSlice"
import type { Conversation } from "@core/contract/chat"
import { OPEN_FOR_MS } from "@core/rules/chat"

/** While the thread is on screen, tells the server so, and how far it has been read. */
function useReading(conversationId: string, seq: number, allowed: boolean): void {
  const { socket, lifecycle } = useGateways()
  const isActive = useSyncExternalStore(lifecycle.onChange, lifecycle.isActive)
  const watching = useIsFocused() && isActive && allowed

  useEffect(() => {
    if (!watching) return undefined
    const report = (): void => {
      socket.send({ type: "conversation.read", conversationId, seq, open: true })
    }
    report()
    const timer = setInterval(report, OPEN_FOR_MS / 2)
    const stop = socket.subscribe(({ type }) => type === "ready" && report())
    return () => {
      clearInterval(timer)
      stop()
    }
  }, [socket, conversationId, seq, watching])

  useEffect(() => {
    if (!watching) return undefined
    return () =>
      void socket.send({ type: "conversation.read", conversationId, seq: 0, open: false })
  }, [socket, conversationId, watching])
}

/** The messages of an open thread, kept whole and current for as long as it is mounted. */
export function useThread(
  conversationId: string,
  conversation: Conversation | undefined,
  refused: boolean,
): Thread {
  const dispatch = useAppDispatch()
  const thread = useAppSelector((state) => state.threads[conversationId] ?? UNREAD_THREAD)

  // The same thread can be on the stack twice, and the one beneath opens it again.
  useEffect(() => {
    if (!thread.open) dispatch(threadActions.threadOpened({ conversationId }))
  }, [dispatch, conversationId, thread.open])

  useEffect(
    () => () => void dispatch(threadActions.threadClosed({ conversationId })),
    [dispatch, conversationId],
  )

  useEffect(() => {
    if (conversation) dispatch(threadActions.conversationsSeen({ heads: [conversation] }))
  }, [dispatch, conversation])

  useEffect(() => {
    if (!refused) return undefined
    dispatch(threadActions.threadRefused({ conversationId }))
    return () => void dispatch(threadActions.threadRetried({ conversationId }))
  }, [dispatch, conversationId, refused])

  useEffect(() => {
    if (thread.open && !thread.error) void dispatch(syncThread(conversationId))
  }, [dispatch, conversationId, thread])

  useReading(conversationId, lastSeqOf(thread), thread.messages !== null)
  return thread
}
