import type { z } from "zod"

import type { message } from "@core/contract/chat"

import { Prisma, type Tx } from "../../database/client"
import { NAME_UNLESS_DELETED, publicName } from "../shared/names"
import { CURRENT_MEMBERS } from "./chat.queries"
import { asAttachment, type StoredFile } from "./uploads.queries"

export type MessageRow = z.input<typeof message>

interface Found extends Omit<MessageRow, "senderName" | "attachment" | "liveLocation"> {
  name: string | null
  file: StoredFile | null
  lat: number
  lng: number
  updatedAt: Date
  expiresAt: Date | null
}

/** A share past its end is left out here, whether or not the sweep has erased it yet. */
async function findMessages(db: Tx, now: Date, rest: Prisma.Sql): Promise<MessageRow[]> {
  const rows = await db.$queryRaw<Found[]>`
    SELECT g.id, g."conversationId", g.seq, g."clientId", g."senderId", g.kind::text, g.text,
      g."sentAt", ${NAME_UNLESS_DELETED} AS name, s.lat, s.lng, s."updatedAt", s."expiresAt",
      (SELECT to_json(f) FROM "Upload" f WHERE f.path = g."uploadPath") AS file
    FROM "Message" g JOIN "User" u ON u.id = g."senderId"
    LEFT JOIN "LiveShare" s ON s."messageId" = g.id AND s."expiresAt" > ${now}
    ${rest}`
  return rows.map(({ name, file, lat, lng, updatedAt, expiresAt, ...row }) => ({
    ...row,
    senderName: publicName(name),
    attachment: file && asAttachment(file),
    liveLocation: expiresAt && { lat, lng, updatedAt, expiresAt },
  }))
}

export async function findMessage(db: Tx, now: Date, id: string): Promise<MessageRow | undefined> {
  const [found] = await findMessages(db, now, Prisma.sql`WHERE g.id = ${id}::uuid`)
  return found
}

export function findMessagesBetween(
  db: Tx,
  now: Date,
  conversationId: string,
  range: { after: number; before: number; backwards: boolean; take: number },
): Promise<MessageRow[]> {
  return findMessages(
    db,
    now,
    Prisma.sql`
      WHERE g."conversationId" = ${conversationId}::uuid
        AND g.seq > ${range.after} AND g.seq < ${range.before}
      ORDER BY g.seq ${Prisma.raw(range.backwards ? "DESC" : "ASC")} LIMIT ${range.take}`,
  )
}

/** One statement, because every open thread calls it for every message. */
export async function advanceReadSeq(
  db: Tx,
  { conversationId, userId }: { conversationId: string; userId: string },
  seq: number,
  openUntil: Date | null,
): Promise<{ moved: boolean; caughtUp: boolean } | undefined> {
  const [marked] = await db.$queryRaw<{ moved: boolean; caughtUp: boolean }[]>`
    UPDATE "ConversationMember" cm
    SET "readSeq" = greatest(cm."readSeq", least(${seq}, c."lastSeq")), "openUntil" = ${openUntil}
    FROM "Conversation" c, "ConversationMember" earlier
    WHERE c.id = ${conversationId}::uuid AND cm."conversationId" = c.id
      AND cm."userId" = ${userId}::uuid
      AND earlier."conversationId" = c.id AND earlier."userId" = cm."userId"
    RETURNING cm."readSeq" > earlier."readSeq" AS moved, cm."readSeq" >= c."lastSeq" AS "caughtUp"`
  return marked
}

/** Deletes the conversation's alerts of those who are not looking at it, and returns who they are. */
export async function clearAlertsOfAbsentMembers(
  tx: Tx,
  now: Date,
  id: string,
  userId: string,
): Promise<string[]> {
  const away = await tx.$queryRaw<{ userId: string }[]>`
    WITH present AS (
      SELECT "userId" FROM "ConversationMember" WHERE "conversationId" = ${id}::uuid
        AND ("userId" = ${userId}::uuid OR "openUntil" > ${now})
    ), replaced AS (
      DELETE FROM "Notification" WHERE type = 'message' AND "refId" = ${id}::uuid
        AND "userId" NOT IN (SELECT "userId" FROM present)
    )
    SELECT cm."userId" FROM ${CURRENT_MEMBERS}
    WHERE c.id = ${id}::uuid AND cm."userId" NOT IN (SELECT "userId" FROM present)`
  return away.map((member) => member.userId)
}
