import { Prisma, type Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { managerIds } from "../members/managers.queries"
import type { Actor } from "../shared/actor"

/** Tells everyone who shares a conversation with the person, in the organisation or in any. */
async function announceToCompany(tx: Tx, userId: string, orgId?: string): Promise<void> {
  const company = await tx.$queryRaw<{ userId: string }[]>`
    SELECT DISTINCT other."userId" FROM "ConversationMember" own
    JOIN "Conversation" c ON c.id = own."conversationId"
    JOIN "ConversationMember" other ON other."conversationId" = c.id
    WHERE own."userId" = ${userId}::uuid
      ${orgId ? Prisma.sql`AND c."orgId" = ${orgId}::uuid` : Prisma.empty}`
  await announce(tx, { topics: ["conversations"], userIds: company.map((one) => one.userId) })
}

/**
 * Makes the members of every line to the managers, or of the one named, its owner and today's
 * active managers. Call it after any change to who manages the organisation.
 */
export async function syncManagersLines(tx: Tx, orgId: string, onlyId?: string): Promise<void> {
  await tx.$executeRaw`
    WITH line AS (
      SELECT id, "staffId", "lastSeq" FROM "Conversation"
      WHERE "orgId" = ${orgId}::uuid AND "staffId" IS NOT NULL
        ${onlyId ? Prisma.sql`AND id = ${onlyId}::uuid` : Prisma.empty}
      FOR NO KEY UPDATE
    ), manager AS (${managerIds(orgId)}
    ), gone AS (
      DELETE FROM "ConversationMember" cm USING line
      WHERE cm."conversationId" = line.id AND cm."userId" <> line."staffId"
        AND cm."userId" NOT IN (SELECT "userId" FROM manager)
      RETURNING cm."conversationId", cm."userId"
    ), alerts AS (
      DELETE FROM "Notification" n USING gone
      WHERE n.type = 'message' AND n."refId" = gone."conversationId" AND n."userId" = gone."userId"
    )
    INSERT INTO "ConversationMember" ("conversationId", "userId", "readSeq")
    SELECT line.id, manager."userId", line."lastSeq" FROM line, manager
    ON CONFLICT DO NOTHING`
}

/**
 * For a membership that has just stopped being active. Someone deactivated finds their
 * conversations again if they are reactivated; someone who left comes back as a newcomer.
 */
export async function closeChats(tx: Tx, { orgId, userId }: Actor): Promise<void> {
  await announceToCompany(tx, userId, orgId)
  await tx.liveShare.deleteMany({ where: { userId, member: { conversation: { orgId } } } })
  await tx.notification.deleteMany({ where: { userId, orgId, type: "message" } })
  await tx.$executeRaw`
    DELETE FROM "ConversationMember" cm USING "Conversation" c, "Membership" m
    WHERE c.id = cm."conversationId" AND c."orgId" = m."orgId" AND cm."userId" = m."userId"
      AND m."orgId" = ${orgId}::uuid AND m."userId" = ${userId}::uuid AND m."leftAt" IS NOT NULL`
}

/**
 * For a deleted account. The text of its messages stays, under "Deleted user". Its files are out
 * of reach at once, and the next sweep takes them off the disk.
 */
export async function eraseChats(tx: Tx, now: Date, userId: string): Promise<void> {
  const readers = await tx.$queryRaw<{ userId: string }[]>`
    WITH changed AS (
      UPDATE "Conversation" SET revision = revision + 1
      WHERE id IN (SELECT "conversationId" FROM "Message" WHERE "senderId" = ${userId}::uuid)
      RETURNING id
    ), alerts AS (
      DELETE FROM "Notification"
      WHERE type = 'message' AND "refId" IN (SELECT id FROM changed) AND "actorId" = ${userId}::uuid
    )
    SELECT DISTINCT "userId" FROM "ConversationMember"
    WHERE "conversationId" IN (SELECT id FROM changed)`
  await announce(tx, {
    topics: ["conversations", "alerts"],
    userIds: readers.map((reader) => reader.userId),
  })
  await announceToCompany(tx, userId)
  await tx.message.updateMany({
    where: { senderId: userId, uploadPath: { not: null } },
    data: { uploadPath: null },
  })
  await tx.upload.updateMany({ where: { userId }, data: { name: "", discardAt: now } })
  await tx.conversationMember.deleteMany({ where: { userId } })
}
