import type { z } from "zod"

import type { Conversation, conversationSummary, Participant } from "@core/contract/chat"
import type { Page } from "@core/contract/common"
import { previewOf } from "@core/rules/chat"
import { shownName } from "@core/rules/text"

import type { Tx } from "../../database/client"
import { notFound } from "../../refusal"
import { publicName } from "../shared/names"
import { type PageRequest, toPage } from "../shared/paging"
import {
  type ConversationRow,
  currentMemberIds,
  findConversation,
  findConversationPage,
  findParticipantPage,
} from "./chat.queries"

export { CURRENT_MEMBERS } from "./chat.queries"

export const MANAGERS_TITLE = "Managers"

/** A person's conversation with the managers has that person's name in the managers' lists. */
function titleFor(userId: string, { title, staffId, staffName }: ConversationRow): string {
  return staffId === null || staffId === userId ? title : publicName(staffName)
}

export async function readConversation(db: Tx, userId: string, id: string): Promise<Conversation> {
  const row = await findConversation(db, userId, id)
  if (!row) throw notFound()
  return { ...row, title: titleFor(userId, row), memberIds: await currentMemberIds(db, id) }
}

export async function listConversations(
  db: Tx,
  orgId: string,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<z.input<typeof conversationSummary>>> {
  const rows = await findConversationPage(db, { orgId, userId }, { cursor, limit })
  const page = toPage(rows, limit, ({ activeAt, id }) => [activeAt, id])
  const items = page.items.map(({ last, ...row }) => ({
    ...row,
    title: titleFor(userId, row),
    lastMessage: last && {
      senderId: last.senderId,
      senderName: publicName(last.name),
      preview: previewOf(last),
      sentAt: new Date(last.sentAt),
    },
  }))
  return { ...page, items }
}

export async function listParticipants(
  db: Tx,
  id: string,
  { cursor, limit }: PageRequest,
): Promise<Page<Participant>> {
  const rows = await findParticipantPage(db, id, { cursor, limit })
  const named = rows.map((row) => ({ ...row, name: shownName(row.name) }))
  return toPage(named, limit, ({ nameKey, userId }) => [nameKey, userId])
}
