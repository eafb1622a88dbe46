import type { Conversation, Participant, UnmanagedConversation } from "@core/contract/chat"
import type { Previewable } from "@core/rules/chat"

import { Prisma, type Tx } from "../../database/client"
import { managerIds } from "../members/managers.queries"
import type { Actor } from "../shared/actor"
import { BY_NAME, nextRows, type PageRequest } from "../shared/paging"

/** A value that is given, or a column of the enclosing query. */
type Id = string | Prisma.Sql

/** The members `cm` of conversations `c` who may use them now, with their memberships `m`. */
export const CURRENT_MEMBERS = Prisma.sql`
  "ConversationMember" cm
  JOIN "Conversation" c ON c.id = cm."conversationId"
  JOIN "Membership" m ON m."orgId" = c."orgId" AND m."userId" = cm."userId" AND m.active`

/** What the organisation calls the person, or null for a deleted account. */
export function memberName(orgId: Id, userId: Id): Prisma.Sql {
  return Prisma.sql`(
    SELECT named."displayName" FROM "Membership" named JOIN "User" u ON u.id = named."userId"
    WHERE named."orgId" = ${orgId}::uuid AND named."userId" = ${userId}::uuid
      AND u."deletedAt" IS NULL)`
}

export function hasHidden(readerId: Id, orgId: Id, senderId: Id): Prisma.Sql {
  return Prisma.sql`EXISTS (
    SELECT FROM "HiddenSender" h WHERE h."userId" = ${readerId}::uuid
      AND h."orgId" = ${orgId}::uuid AND h."senderId" = ${senderId}::uuid)`
}

const CONVERSATION_COLUMNS = Prisma.sql`
  c.id, c."orgId", c.title, c."staffId", c."shiftId", c."lastSeq", c.revision, cm.muted,
  c."lastSeq" - cm."readSeq" AS unread,
  ${memberName(Prisma.sql`c."orgId"`, Prisma.sql`c."staffId"`)} AS "staffName"`

export interface ConversationRow extends Omit<Conversation, "memberIds" | "absence"> {
  staffName: string | null
}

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
  last: (Previewable & { senderId: string; name: string | null; sentAt: string }) | null
}

/** Managers see a person's conversation with them only from its first message. */
export function findConversationPage(
  db: Tx,
  { orgId, userId }: Actor,
  page: PageRequest,
): Promise<ListedConversation[]> {
  const senderId = Prisma.sql`g."senderId"`
  return db.$queryRaw`
    SELECT page.*, (
      SELECT json_build_object(
        'senderId', g."senderId", 'name', ${memberName(orgId, senderId)}, 'sentAt', g."sentAt",
        'kind', CASE WHEN g.kind::text <> 'takeover' AND ${hasHidden(userId, orgId, senderId)}
          THEN 'hidden' ELSE g.kind::text END,
        'text', left(g.text, 400),
        'attachment', (
          SELECT json_build_object(
            'name', name, 'kind', CASE WHEN "imageType" IS NULL THEN 'file' ELSE 'image' END)
          FROM "Upload" WHERE path = g."uploadPath"))
      FROM "Message" g
      WHERE g."conversationId" = page.id AND ${userId}::uuid <> ALL (g."withheldFrom")
      ORDER BY g.seq DESC LIMIT 1) AS last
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
    SELECT m."userId", m."displayName" AS name, m.role::text, m."nameKey"
    FROM ${CURRENT_MEMBERS}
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

/** A manager who is not booked on a shift is in its crew conversation only while they manage. */
export async function removeFormerManagersFromCrews(tx: Tx, orgId: string): Promise<void> {
  await tx.$executeRaw`
    WITH gone AS (
      DELETE FROM "ConversationMember" cm USING "Conversation" c
      WHERE c.id = cm."conversationId" AND c."orgId" = ${orgId}::uuid AND c."shiftId" IS NOT NULL
        AND cm."userId" NOT IN (${managerIds(orgId)}) AND NOT EXISTS (
          SELECT FROM "Booking" b
          WHERE b."shiftId" = c."shiftId" AND b."userId" = cm."userId" AND b."cancelledAt" IS NULL)
      RETURNING cm."conversationId", cm."userId")
    DELETE FROM "Notification" n USING gone
    WHERE n.type = 'message' AND n."refId" = gone."conversationId" AND n."userId" = gone."userId"`
}

export function findUnmanagedPage(
  db: Tx,
  orgId: string,
  page: PageRequest,
): Promise<UnmanagedConversation[]> {
  const members = Prisma.sql`${CURRENT_MEMBERS} WHERE c.id = team.id`
  return db.$queryRaw`
    SELECT team.id, team.title, (SELECT count(*)::int FROM ${members}) AS members
    FROM "Conversation" team
    WHERE team."orgId" = ${orgId}::uuid AND team."staffId" IS NULL AND team."shiftId" IS NULL
      AND NOT EXISTS (
        SELECT FROM "ConversationMember"
        WHERE "conversationId" = team.id AND "userId" = ANY (ARRAY(${managerIds(orgId)})))
      AND EXISTS (SELECT FROM ${members})
      ${nextRows(page, { "team.id": "id" })}`
}

interface InactiveMember {
  name: string | null
  left: boolean
}

/** The conversation's own person if they are not active or, without one, any such member. */
export async function findInactiveMember(
  db: Tx,
  { id, orgId, staffId }: Pick<ConversationRow, "id" | "orgId" | "staffId">,
): Promise<InactiveMember | undefined> {
  const candidates = staffId
    ? Prisma.sql`${staffId}::uuid`
    : Prisma.sql`SELECT "userId" FROM "ConversationMember" WHERE "conversationId" = ${id}::uuid`
  const [found] = await db.$queryRaw<InactiveMember[]>`
    SELECT ${memberName(orgId, Prisma.sql`m."userId"`)} AS name, m."leftAt" IS NOT NULL AS left
    FROM "Membership" m
    WHERE m."orgId" = ${orgId}::uuid AND m."userId" IN (${candidates}) AND NOT m.active LIMIT 1`
  return found
}
