import type { Conversation, Participant } from "@core/contract/chat"
import type { previewOf } from "@core/rules/chat"

import { Prisma, type Tx } from "../../database/client"
import { managerIds } from "../members/managers.queries"
import type { Actor } from "../shared/actor"
import { NAME_UNLESS_DELETED } from "../shared/names"
import { BY_NAME, nextRows, type PageRequest } from "../shared/paging"

/** The members `cm` of conversations `c` who may use them now, with their memberships `m`. */
export const CURRENT_MEMBERS = Prisma.sql`
  "ConversationMember" cm
  JOIN "Conversation" c ON c.id = cm."conversationId"
  JOIN "Membership" m ON m."orgId" = c."orgId" AND m."userId" = cm."userId" AND m.active`

const CONVERSATION_COLUMNS = Prisma.sql`
  c.id, c."orgId", c.title, c."staffId", c."lastSeq", c.revision,
  c."lastSeq" - cm."readSeq" AS unread,
  (SELECT ${NAME_UNLESS_DELETED} FROM "User" u WHERE u.id = c."staffId") AS "staffName"`

export type ConversationRow = Omit<Conversation, "memberIds"> & { staffName: string | null }

export async function currentMemberIds(db: Tx, conversationId: string): Promise<string[]> {
  const [found] = await db.$queryRaw<{ ids: string[] }[]>`
    SELECT ARRAY(
      SELECT cm."userId"::text FROM ${CURRENT_MEMBERS} WHERE c.id = ${conversationId}::uuid) AS ids`
  return found?.ids ?? []
}

export async function findConversation(
  db: Tx,
  userId: string,
  id: string,
): Promise<ConversationRow | undefined> {
  const [row] = await db.$queryRaw<ConversationRow[]>`
    SELECT ${CONVERSATION_COLUMNS} FROM ${CURRENT_MEMBERS}
    WHERE c.id = ${id}::uuid AND cm."userId" = ${userId}::uuid`
  return row
}

interface ListedConversation extends ConversationRow {
  activeAt: Date
  last:
    | (Parameters<typeof previewOf>[0] & { senderId: string; name: string | null; sentAt: string })
    | null
}

/** Managers see a person's conversation with them only from its first message. */
export function findConversationPage(
  db: Tx,
  { orgId, userId }: Actor,
  page: PageRequest,
): Promise<ListedConversation[]> {
  return db.$queryRaw`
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
      SELECT ${CONVERSATION_COLUMNS}, c."activeAt" FROM ${CURRENT_MEMBERS}
      WHERE c."orgId" = ${orgId}::uuid AND cm."userId" = ${userId}::uuid
        AND (c."lastSeq" > 0 OR c."staffId" IS NULL OR c."staffId" = cm."userId")
        ${nextRows(page, { 'c."activeAt"': "instant", "c.id": "id" }, "DESC")}) page
    ORDER BY page."activeAt" DESC, page.id DESC`
}

export function findParticipantPage(
  db: Tx,
  id: string,
  page: PageRequest,
): Promise<(Participant & { nameKey: string })[]> {
  return db.$queryRaw`
    SELECT m."userId", u.name, m.role::text, m."nameKey"
    FROM ${CURRENT_MEMBERS} JOIN "User" u ON u.id = m."userId"
    WHERE c.id = ${id}::uuid ${nextRows(page, BY_NAME)}`
}

/**
 * Gives each person's conversation with the managers, or only the one named, today's active
 * managers as its other members. It is one statement because it locks and changes thousands.
 */
export async function matchManagers(tx: Tx, orgId: string, onlyId?: string): Promise<void> {
  await tx.$executeRaw`
    WITH locked AS (
      SELECT id, "staffId", "lastSeq" FROM "Conversation"
      WHERE "orgId" = ${orgId}::uuid AND "staffId" IS NOT NULL
        ${onlyId ? Prisma.sql`AND id = ${onlyId}::uuid` : Prisma.empty}
      FOR NO KEY UPDATE
    ), manager AS (${managerIds(orgId)}
    ), gone AS (
      DELETE FROM "ConversationMember" cm USING locked
      WHERE cm."conversationId" = locked.id AND cm."userId" <> locked."staffId"
        AND cm."userId" NOT IN (SELECT "userId" FROM manager)
      RETURNING cm."conversationId", cm."userId"
    ), alerts AS (
      DELETE FROM "Notification" n USING gone
      WHERE n.type = 'message' AND n."refId" = gone."conversationId" AND n."userId" = gone."userId"
    )
    INSERT INTO "ConversationMember" ("conversationId", "userId", "readSeq")
    SELECT locked.id, manager."userId", locked."lastSeq" FROM locked, manager
    ON CONFLICT DO NOTHING`
}
