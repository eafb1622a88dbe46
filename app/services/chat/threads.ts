import { callRoute } from "@/services/api/client"
import { asFailure, isRetryable } from "@/services/api/failure"
import { shareErased } from "@/store/shareSlice"
import { lastSeqOf, PAGE_SIZE, type Thread, threadActions } from "@/store/threadsSlice"
import type { AppThunk, Service } from "@/store/types"
import { stopAll } from "@/store/watch"
import { chatRoutes, type MessagePage } from "@core/contract/chat"
import { MAX_PAGE_SIZE } from "@core/contract/common"
import { LAST_SEQ } from "@core/rules/chat"

import { eraseInLists, showInLists } from "./conversationLists"
import { acknowledge } from "./outbox"

/** Someone further behind than this many pages starts from the newest, and pages back. */
const CATCH_UP_PAGES = 5

function fetchPage(
  id: string,
  query: { after?: number; before?: number; limit: number },
): AppThunk<Promise<MessagePage>> {
  return async (dispatch) => {
    const { data, error } = await dispatch(
      callRoute(chatRoutes.listMessages, { params: { id }, query }),
    )
    if (error) throw error
    return data
  }
}

/** A share may have moved or ended unheard, so catching up starts before the oldest live one. */
function lastSettledSeq(thread: Thread): number {
  const share = thread.messages?.find(({ liveLocation }) => liveLocation)
  return share ? share.seq - 1 : lastSeqOf(thread)
}

/** False when there was too much to fetch. */
function catchUp(conversationId: string, from: number): AppThunk<Promise<boolean>> {
  return async (dispatch) => {
    let after = from
    for (let page = 0; page < CATCH_UP_PAGES; page++) {
      const { items, nextCursor } = await dispatch(
        fetchPage(conversationId, { after, limit: MAX_PAGE_SIZE }),
      )
      dispatch(threadActions.newerFetched({ conversationId, messages: items, after }))
      dispatch(acknowledge(items))
      if (!nextCursor) return true
      after = lastSeqOf({ messages: items })
    }
    return false
  }
}

/** Fetches the newest page, and pages back as far as the first unread message. */
function fetchLatest(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const latest = await dispatch(fetchPage(conversationId, { before: LAST_SEQ, limit: PAGE_SIZE }))
    const { firstUnreadSeq } = latest
    let { items: messages, nextCursor } = latest
    for (let page = 0; page < CATCH_UP_PAGES && nextCursor && firstUnreadSeq; page++) {
      const before = messages[0]?.seq ?? 0
      if (before <= firstUnreadSeq) break
      const older = await dispatch(fetchPage(conversationId, { before, limit: MAX_PAGE_SIZE }))
      messages = older.items.concat(messages)
      nextCursor = older.nextCursor
    }
    dispatch(
      threadActions.latestFetched({
        conversationId,
        messages,
        firstUnreadSeq,
        hasOlder: nextCursor !== null,
      }),
    )
    dispatch(acknowledge(messages))
  }
}

/** Fetches what the thread needs, if anything. One runs at a time for each thread. */
export function syncThread(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const thread = getState().threads[conversationId]
    if (!thread?.needs || thread.syncing) return
    dispatch(threadActions.syncBegan({ conversationId }))
    try {
      const continues = thread.needs === "missed" && thread.messages !== null
      if (!continues || !(await dispatch(catchUp(conversationId, lastSettledSeq(thread))))) {
        await dispatch(fetchLatest(conversationId))
      }
      dispatch(threadActions.syncEnded({ conversationId }))
    } catch (thrown) {
      const error = asFailure(thrown)
      if (!isRetryable(error)) dispatch(threadActions.threadRefused({ conversationId }))
      const needs = getState().threads[conversationId]?.needs === "latest" ? "latest" : thread.needs
      dispatch(threadActions.syncEnded({ conversationId, failed: { needs, error } }))
    }
  }
}

export function loadOlder(conversationId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const thread = getState().threads[conversationId]
    const before = thread?.messages?.[0]?.seq
    if (!before || !thread.hasOlder || thread.older === "loading") return
    dispatch(threadActions.olderChanged({ conversationId, older: "loading" }))
    try {
      const { items, nextCursor } = await dispatch(
        fetchPage(conversationId, { before, limit: 2 * PAGE_SIZE }),
      )
      dispatch(
        threadActions.olderFetched({
          conversationId,
          messages: items,
          before,
          hasOlder: nextCursor !== null,
        }),
      )
    } catch (error) {
      dispatch(threadActions.olderChanged({ conversationId, older: asFailure(error) }))
    }
  }
}

/** Passes the socket's news to the threads held. An open one then fetches whatever it lacks. */
export const threadUpdates: Service = ({ dispatch, getState }, { socket, lifecycle }) =>
  stopAll(
    socket.subscribe((frame) => {
      if (frame.type === "ready") dispatch(threadActions.reconnected())
      if (frame.type === "message.new") {
        dispatch(threadActions.messageArrived(frame.message))
        dispatch(acknowledge([frame.message]))
        dispatch(showInLists(frame.message))
      }
      if (frame.type === "message.erased") {
        dispatch(
          threadActions.messageErased({ ...frame, conversationId: frame.message.conversationId }),
        )
        dispatch(eraseInLists(frame.message))
      }
      if (frame.type === "location.update") {
        dispatch(threadActions.locationChanged(frame))
        if (!frame.liveLocation) dispatch(shareErased(frame.messageId))
      }
    }),
    // This must run before `liveUpdates` closes the socket, so that alerts resume at once.
    lifecycle.onChange((active) => {
      for (const [conversationId, { open }] of Object.entries(getState().threads)) {
        if (open && !active) socket.send({ type: "conversation.read", conversationId, seq: 0 })
      }
    }),
  )
