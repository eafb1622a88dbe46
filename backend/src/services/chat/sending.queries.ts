import { Prisma, type Tx } from "../../database/client"
import { CURRENT_MEMBERS, hasHidden } from "./chat.queries"
import type { LockedConversation } from "./locks.queries"

const MEMBER_ID = Prisma.sql`cm."userId"`

/**
 * Counts one more message in the conversation. It is not news to its sender, to those who have
 * hidden the sender or to those who have left, so it returns them and keeps their unread numbers.
 */
export function countNewMessage(
  tx: Tx,
  now: Date,
  { id, orgId }: LockedConversation,
  senderId: string,
): Promise<{ userId: string; left: boolean }[]> {
  return tx.$queryRaw`
    WITH counted AS (
      UPDATE "Conversation" SET "lastSeq" = "lastSeq" + 1, "activeAt" = ${now} WHERE id = ${id}::uuid)
    UPDATE "ConversationMember" cm SET "readSeq" = "readSeq" + 1 FROM "Membership" m
    WHERE cm."conversationId" = ${id}::uuid AND m."orgId" = ${orgId}::uuid AND m."userId" = cm."userId"
      AND (cm."userId" = ${senderId}::uuid OR m."leftAt" IS NOT NULL
        OR ${hasHidden(MEMBER_ID, orgId, senderId)})
    RETURNING cm."userId", m."leftAt" IS NOT NULL AS left`
}

/** The members who want alerts of the conversation and do not have it on screen. */
export async function findMembersToAlert(
  tx: Tx,
  now: Date,
  id: string,
  except: string[],
): Promise<string[]> {
  const members = await tx.$queryRaw<{ userId: string }[]>`
    SELECT cm."userId" FROM ${CURRENT_MEMBERS}
    WHERE c.id = ${id}::uuid AND cm."userId" <> ALL (${except}::uuid[]) AND NOT cm.muted
      AND (cm."openUntil" > ${now}) IS NOT TRUE`
  return members.map(({ userId }) => userId)
}

interface Audience {
  /** The current members who see the message. */
  readers: string[]
  /** Those who have hidden its sender. */
  hiders: string[]
  revision: number
}

export async function findAudience(db: Tx, messageId: string): Promise<Audience> {
  const [audience] = await db.$queryRaw<[Audience]>`
    SELECT coalesce(array_agg("userId") FILTER (WHERE NOT hides), '{}') AS readers,
      coalesce(array_agg("userId") FILTER (WHERE hides), '{}') AS hiders,
      coalesce(max(revision), 0) AS revision
    FROM (
      SELECT cm."userId"::text, c.revision,
        ${hasHidden(MEMBER_ID, Prisma.sql`c."orgId"`, Prisma.sql`g."senderId"`)} AS hides
      FROM ${CURRENT_MEMBERS} JOIN "Message" g ON g."conversationId" = c.id
      WHERE g.id = ${messageId}::uuid AND cm."userId" <> ALL (g."withheldFrom")) member`
  return audience
}
