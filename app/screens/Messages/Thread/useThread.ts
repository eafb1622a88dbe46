import { useEffect } from "react"

import { syncThread } from "@/services/chat/threads"
import { useAppDispatch, useAppSelector } from "@/store/hooks"
import { type Thread, threadActions, UNLOADED_THREAD } from "@/store/threadsSlice"
import type { Conversation } from "@core/contract/chat"

/** The messages of an open thread, kept whole and current for as long as it is mounted. */
export function useThread(
  conversationId: string,
  conversation: Conversation | undefined,
  refused: boolean,
): Thread {
  const dispatch = useAppDispatch()
  const thread = useAppSelector((state) => state.threads[conversationId] ?? UNLOADED_THREAD)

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

  return thread
}
