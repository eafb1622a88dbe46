import { previewOf } from "@core/rules/chat"
import { isolate } from "@core/rules/text"

import type { Tx } from "../../database/client"
import { findConversation } from "./chat.queries"
import { titleFor } from "./chat.service"
import { findLatestUnread } from "./messages.queries"

interface UnreadPreviews {
  title: string
  unread: number
  /** Such as "Ada: use the north door", oldest first. Empty when there is nothing to tell. */
  lines: string[]
}

/** What a person has not read in a conversation, as it stands now, for a mail to quote. */
export async function unreadPreviews(
  db: Tx,
  userId: string,
  conversationId: string,
  limit: number,
): Promise<UnreadPreviews> {
  const conversation = await findConversation(db, userId, conversationId)
  if (!conversation) return { title: "", unread: 0, lines: [] }
  const { orgId, unread } = conversation
  const messages = await findLatestUnread(db, { orgId, userId, conversationId }, unread, limit)
  return {
    title: titleFor(userId, conversation),
    unread,
    lines: messages.map((message) => `${isolate(message.senderName)}: ${previewOf(message)}`),
  }
}
