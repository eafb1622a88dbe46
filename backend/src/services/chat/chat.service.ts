import type { z } from "zod"

import type { Conversation, conversationSummary, Participant } from "@core/contract/chat"
import type { Page } from "@core/contract/common"
import { previewOf } from "@core/rules/chat"
import { shownName } from "@core/rules/text"

import { Prisma, type Tx } from "../../database/client"
import { notFound } from "../../refusal"
import { NAME_UNLESS_DELETED, publicName } from "../shared/names"
import { BY_NAME, nextRows, type PageRequest, toPage } from "../shared/paging"

/** The members `cm` of conversations `c` who may use them now, with their memberships `m`. */
export const CURRENT_MEMBERS = Prisma.sql`
  "ConversationMember" cm
  JOIN "Conversation" c ON c.id = cm."conversationId"
  JOIN "Membership" m ON m."orgId" = c."orgId" AND m."userId" = cm."userId" AND m.active`

export const MANAGERS_TITLE = "Managers"

const HEAD_COLUMNS = Prisma.sql`
  c.id, c."orgId", c.title, c."staffId", c."lastSeq", c.revision,
  c."lastSeq" - cm."readSeq" AS unread,
  (SELECT ${NAME_UNLESS_DELETED} FROM "User" u WHERE u.id = c."staffId") AS "staffName"`

type Head = Omit<Conversation, "memberIds"> & { staffName: string | null }

/** A line to the managers is named after whoever is at its other end. */
function titleFor(userId: string, { title, staffId, staffName }: Head): string {
  return staffId === null || staffId === userId ? title : publicName(staffName)
}

export async function currentMemberIds(db: Tx, conversationId: string): Promise<string[]> {
  const [found] = await db.$queryRaw<{ ids: string[] }[]>`
    SELECT ARRAY(
      SELECT cm."userId"::text FROM ${CURRENT_MEMBERS} WHERE c.id = ${conversationId}::uuid) AS ids`
  return found?.ids ?? []
}

export async function readConversation(db: Tx, userId: string, id: string): Promise<Conversation> {
  const [row] = await db.$queryRaw<Head[]>`
    SELECT ${HEAD_COLUMNS} FROM ${CURRENT_MEMBERS}
    WHERE c.id = ${id}::uuid AND cm."userId" = ${userId}::uuid`
  if (!row) throw notFound()
  return { ...row, title: titleFor(userId, row), memberIds: await currentMemberIds(db, id) }
}

interface Listed extends Head {
  activeAt: Date
  last:
    | (Parameters<typeof previewOf>[0] & { senderId: string; name: string | null; sentAt: string })
    | null
}

/** A line to the managers shows in their lists from its first message. */
export async function listConversations(
  db: Tx,
  orgId: string,
  userId: string,
  { cursor, limit }: PageRequest,
): Promise<Page<z.input<typeof conversationSummary>>> {
  const rows = await db.$queryRaw<Listed[]>`
    SELECT page.*, (
      SELECT json_build_object(
        'senderId', g."senderId", 'name', ${NAME_UNLESS_DELETED}, 'sentAt', g."sentAt",
        'kind', g.kind, 'text', left(g.text, 400),
        'attachment', CASE WHEN f.path IS NOT NULL THEN json_build_object(
          'name', f.name, 'kind', CASE WHEN f."imageType" IS NULL THEN 'file' ELSE 'image' END) END)
      FROM "Message" g JOIN "User" u ON u.id = g."senderId"
      LEFT JOIN "Upload" f ON f.path = g."uploadPath"
      WHERE g."conversationId" = page.id AND g.seq = page."lastSeq") AS last
    FROM (
      SELECT ${HEAD_COLUMNS}, c."activeAt" FROM ${CURRENT_MEMBERS}
      WHERE c."orgId" = ${orgId}::uuid AND cm."userId" = ${userId}::uuid
        AND (c."lastSeq" > 0 OR c."staffId" IS NULL OR c."staffId" = cm."userId")
        ${nextRows({ cursor, limit }, { 'c."activeAt"': "instant", "c.id": "id" }, "DESC")}) page
    ORDER BY page."activeAt" DESC, page.id DESC`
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
  const rows = await db.$queryRaw<(Participant & { nameKey: string })[]>`
    SELECT m."userId", u.name, m.role::text, m."nameKey"
    FROM ${CURRENT_MEMBERS} JOIN "User" u ON u.id = m."userId"
    WHERE c.id = ${id}::uuid
      ${nextRows({ cursor, limit }, BY_NAME)}`
  const named = rows.map((row) => ({ ...row, name: shownName(row.name) }))
  return toPage(named, limit, ({ nameKey, userId }) => [nameKey, userId])
}
