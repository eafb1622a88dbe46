import { chatApi } from "@/services/api/chatApi"
import { patchCounts } from "@/services/live/homeCounts"
import type { AppThunk, RootState } from "@/store/types"
import { rowsOf } from "@/utils/pages"
import { chatRoutes, type ConversationSummary, type Message } from "@core/contract/chat"
import { previewOf } from "@core/rules/chat"

// A message in a large conversation reaches every member's app at once. Each app changes its own
// list and badge from the frame, so that the message causes no requests.

interface ListedConversation {
  args: Parameters<typeof chatApi.endpoints.conversationPages.select>[0] & object
  row: ConversationSummary
  /** A reply that is on its way may be older than the message, and would overwrite a change. */
  isFetching: boolean
}

function findListed(state: RootState, conversationId: string): ListedConversation | undefined {
  for (const args of chatApi.util.selectCachedArgsForQuery(state, "conversationPages")) {
    const { data, isLoading } = chatApi.endpoints.conversationPages.select(args)(state)
    const row = rowsOf(data).find(({ id }) => id === conversationId)
    if (row) return { args, row, isFetching: isLoading }
  }
  return undefined
}

function lastMessageFrom(message: Message): ConversationSummary["lastMessage"] {
  const { senderId, senderName, sentAt } = message
  return { senderId, senderName, sentAt, preview: previewOf(message) }
}

/** An app that is not showing the list reads nothing. */
function readListAgain(): AppThunk {
  const tag = { type: "conversations", id: chatRoutes.listConversations.path } as const
  return (dispatch) => void dispatch(chatApi.util.invalidateTags([tag]))
}

/** Puts a new message on its conversation's row, and counts it there and on the tab. */
export function showInLists(message: Message): AppThunk {
  return (dispatch, getState) => {
    const { conversationId, orgId, seq } = message
    const isNews = message.senderId !== getState().session.userId && message.kind !== "hidden"
    const listed = findListed(getState(), conversationId)
    if (listed && seq <= listed.row.lastSeq) return
    if (!listed || listed.isFetching || seq > listed.row.lastSeq + 1) {
      dispatch(readListAgain())
    } else {
      const { args, row } = listed
      const changed = {
        ...row,
        lastSeq: seq,
        unread: row.unread + Number(isNews),
        lastMessage: lastMessageFrom(message),
      }
      dispatch(
        chatApi.util.updateQueryData("conversationPages", args, ({ pages }) => {
          for (const page of pages)
            page.items = page.items.filter(({ id }) => id !== conversationId)
          pages[0]?.items.unshift(changed)
        }),
      )
    }
    if (!isNews) return
    dispatch(
      patchCounts(["conversations"], (counts, homeOrgId) => {
        if (homeOrgId === orgId) counts.unreadMessages++
      }),
    )
  }
}

/** Takes an erased message's words off its conversation's row. */
export function eraseInLists(message: Message): AppThunk {
  return (dispatch, getState) => {
    const listed = findListed(getState(), message.conversationId)
    if (!listed) return
    if (listed.isFetching) dispatch(readListAgain())
    dispatch(
      chatApi.util.updateQueryData("conversationPages", listed.args, (data) => {
        const row = rowsOf(data).find(({ id }) => id === message.conversationId)
        if (row?.lastSeq === message.seq) row.lastMessage = lastMessageFrom(message)
      }),
    )
  }
}
