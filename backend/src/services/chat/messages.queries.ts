import type { z } from "zod"

import type { message } from "@core/contract/chat"

import { Prisma, type Tx } from "../../database/client"
import type { Actor } from "../shared/actor"
import { publicName } from "../shared/names"
import { hasHidden, memberName } from "./chat.queries"
import { asAttachment, type StoredFile } from "./uploads.queries"

export type MessageRow = z.input<typeof message>

/** A person in one conversation. */
export interface Reader extends Actor {
  conversationId: string
}

interface Found extends Omit<MessageRow, "senderName" | "attachment" | "liveLocation"> {
  name: string | null
  file: StoredFile | null
  lat: number
  lng: number
  updatedAt: Date
  expiresAt: Date | null
}

const SENDER_ID = Prisma.sql`g."senderId"`

/** A share that has ended by `now` is left out, swept or not. With no `now`, every share is. */
async function findMessages(db: Tx, now: Date | null, rest: Prisma.Sql): Promise<MessageRow[]> {
  const rows = await db.$queryRaw<Found[]>`
    SELECT g.id, g."conversationId", c."orgId", g.seq, g."clientId", g."senderId", g.kind::text, g.text,
      g."sentAt", ${memberName(Prisma.sql`c."orgId"`, SENDER_ID)} AS name,
      s.lat, s.lng, s."updatedAt", s."expiresAt",
      (SELECT to_json(f) FROM "Upload" f WHERE f.path = g."uploadPath") AS file
    FROM "Message" g JOIN "Conversation" c ON c.id = g."conversationId"
    LEFT JOIN "LiveShare" s ON s."messageId" = g.id AND s."expiresAt" > ${now}::timestamptz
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

export function findMessagesById(db: Tx, now: Date, ids: string[]): Promise<MessageRow[]> {
  return findMessages(db, now, Prisma.sql`WHERE g.id = ANY (${ids}::uuid[])`)
}

export function findMessagesBetween(
  db: Tx,
  now: Date,
  { conversationId, userId }: Reader,
  range: { after: number; before: number; backwards: boolean; take: number },
): Promise<MessageRow[]> {
  return findMessages(
    db,
    now,
    Prisma.sql`
      WHERE g."conversationId" = ${conversationId}::uuid
        AND g.seq > ${range.after} AND g.seq < ${range.before}
        AND ${userId}::uuid <> ALL (g."withheldFrom")
      ORDER BY g.seq ${Prisma.raw(range.backwards ? "DESC" : "ASC")} LIMIT ${range.take}`,
  )
}

/** The messages `g` that count towards the reader's unread number. */
function newsFor({ conversationId, orgId, userId }: Reader): Prisma.Sql {
  return Prisma.sql`
    "Message" g WHERE g."conversationId" = ${conversationId}::uuid
      AND g."senderId" <> ${userId}::uuid AND ${userId}::uuid <> ALL (g."withheldFrom")
      AND NOT ${hasHidden(userId, orgId, SENDER_ID)}`
}

export async function findFirstUnreadSeq(db: Tx, reader: Reader): Promise<number | null> {
  const [found] = await db.$queryRaw<{ seq: number | null }[]>`
    SELECT (
      SELECT min(seq) FROM (
        SELECT g.seq FROM ${newsFor(reader)}
        ORDER BY g.seq DESC LIMIT greatest(0, c."lastSeq" - cm."readSeq")) unread) AS seq
    FROM "ConversationMember" cm JOIN "Conversation" c ON c.id = cm."conversationId"
    WHERE c.id = ${reader.conversationId}::uuid AND cm."userId" = ${reader.userId}::uuid`
  return found?.seq ?? null
}

/**
 * Leaves unread only the news that follows `seq`. It is one statement, because every open thread
 * calls it for every message, and it counts no further than the unread number.
 */
export async function advanceReadSeq(
  db: Tx,
  reader: Reader,
  seq: number,
  openUntil: Date | null,
): Promise<{ moved: boolean; caughtUp: boolean } | undefined> {
  const [marked] = await db.$queryRaw<{ moved: boolean; caughtUp: boolean }[]>`
    UPDATE "ConversationMember" cm
    SET "openUntil" = ${openUntil}, "readSeq" = greatest(cm."readSeq", c."lastSeq" - (
      SELECT count(*) FROM (
        SELECT FROM ${newsFor(reader)} AND g.seq > ${seq}
        ORDER BY g.seq DESC LIMIT greatest(0, c."lastSeq" - earlier."readSeq")) unread))
    FROM "Conversation" c, "ConversationMember" earlier
    WHERE c.id = ${reader.conversationId}::uuid AND cm."conversationId" = c.id
      AND cm."userId" = ${reader.userId}::uuid
      AND earlier."conversationId" = c.id AND earlier."userId" = cm."userId"
    RETURNING cm."readSeq" > earlier."readSeq" AS moved, cm."readSeq" >= c."lastSeq" AS "caughtUp"`
  return marked
}

/** The newest of the reader's `unread` messages that still have something to show, oldest first. */
export async function findLatestUnread(
  db: Tx,
  reader: Reader,
  unread: number,
  most: number,
): Promise<MessageRow[]> {
  const rows = await findMessages(
    db,
    null,
    Prisma.sql`
    WHERE g.id IN (SELECT g.id FROM ${newsFor(reader)} ORDER BY g.seq DESC LIMIT ${unread})
      AND g.kind::text NOT IN ('deleted', 'removed')
    ORDER BY g.seq DESC LIMIT ${most}`,
  )
  return rows.reverse()
}
