import type { z } from "zod"

import type {
  Absence,
  Conversation,
  conversationSummary,
  Participant,
  UnmanagedConversation,
} from "@core/contract/chat"
import type { Page } from "@core/contract/common"
import { previewOf } from "@core/rules/chat"
import { isolate, shownName } from "@core/rules/text"

import type { Tx } from "../../database/client"
import { notFound } from "../../refusal"
import type { Actor } from "../shared/actor"
import { publicName } from "../shared/names"
import { type PageRequest, toPage } from "../shared/paging"
import {
  type ConversationRow,
  currentMemberIds,
  findConversation,
  findConversationPage,
  findInactiveMember,
  findParticipantPage,
  findUnmanagedPage,
} from "./chat.queries"

export const MANAGERS_TITLE = "Managers"

/** A person's conversation with the managers has that person's name in the managers' lists. */
export function titleFor(userId: string, { title, staffId, staffName }: ConversationRow): string {
  return staffId === null || staffId === userId ? title : publicName(staffName)
}

export async function nameInSentence(db: Tx, { orgId, userId }: Actor): Promise<string> {
  const { displayName } = await db.membership.findUniqueOrThrow({
    where: { orgId_userId: { orgId, userId } },
    select: { displayName: true },
  })
  return isolate(shownName(displayName))
}

/** Why whoever the reader would be writing to cannot read it, or null if they can. */
async function absenceIn(
  db: Tx,
  userId: string,
  row: ConversationRow,
  memberIds: string[],
): Promise<Absence | null> {
  const isOwn = row.staffId === userId
  const isToPerson = row.staffId !== null && !isOwn
  const isRead = isToPerson ? memberIds.some((id) => id === row.staffId) : memberIds.length > 1
  if (isRead) return null
  const absent = isOwn ? undefined : await findInactiveMember(db, row)
  if (!absent) return { reason: "alone", name: null }
  if (absent.name === null) return { reason: "deleted", name: null }
  return { reason: absent.left ? "left" : "deactivated", name: shownName(absent.name) }
}

export async function readConversation(db: Tx, userId: string, id: string): Promise<Conversation> {
  const row = await findConversation(db, userId, id)
  if (!row) throw notFound()
  const memberIds = await currentMemberIds(db, id)
  const absence = await absenceIn(db, userId, row, memberIds)
  return { ...row, title: titleFor(userId, row), memberIds, absence }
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

export async function listUnmanagedConversations(
  db: Tx,
  orgId: string,
  page: PageRequest,
): Promise<Page<UnmanagedConversation>> {
  return toPage(await findUnmanagedPage(db, orgId, page), page.limit, ({ id }) => [id])
}
