import type { z } from "zod"

import type { chatRoutes, message, readFrame } from "@core/contract/chat"
import type { Page } from "@core/contract/common"
import { LAST_SEQ, OPEN_FOR_MS } from "@core/rules/chat"

import type { Context } from "../../context"
import { Prisma, type Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { NAME_UNLESS_DELETED, publicName } from "../shared/names"
import { cursorKey, readCursor, toPage } from "../shared/paging"
import { asAttachment, type StoredFile } from "./uploads.service"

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

export async function readMessage(
  { db, clock }: Context,
  id: string,
): Promise<MessageRow | undefined> {
  const [found] = await findMessages(db, clock.now(), Prisma.sql`WHERE g.id = ${id}::uuid`)
  return found
}

/** A page is always oldest first. With `before`, its cursor leads to the page before it. */
export async function listMessages(
  { db, clock }: Context,
  conversationId: string,
  { after = 0, before, cursor, limit }: z.output<typeof chatRoutes.listMessages.query>,
): Promise<Page<MessageRow>> {
  // The cursor holds both ends of what is left, so it works with or without the first query.
  const [low, high] = readCursor(cursor, [cursorKey.number, cursorKey.number]) ?? [
    after,
    before ?? -1,
  ]
  const backwards = high >= 0
  const rows = await findMessages(
    db,
    clock.now(),
    Prisma.sql`
      WHERE g."conversationId" = ${conversationId}::uuid
        AND g.seq > ${low} AND g.seq < ${backwards ? high : LAST_SEQ}
      ORDER BY g.seq ${Prisma.raw(backwards ? "DESC" : "ASC")} LIMIT ${limit + 1}`,
  )
  const page = toPage(rows, limit, ({ seq }) => (backwards ? [low, seq] : [seq, -1]))
  return backwards ? { ...page, items: page.items.reverse() } : page
}

export async function markRead(
  { db, clock }: Context,
  userId: string,
  { conversationId, seq, open }: z.output<typeof readFrame>,
): Promise<void> {
  const openUntil = open ? new Date(clock.now().getTime() + OPEN_FOR_MS) : null
  const [marked] = await db.$queryRaw<{ moved: boolean; caughtUp: boolean }[]>`
    UPDATE "ConversationMember" cm
    SET "readSeq" = greatest(cm."readSeq", least(${seq}, c."lastSeq")), "openUntil" = ${openUntil}
    FROM "Conversation" c, "ConversationMember" earlier
    WHERE c.id = ${conversationId}::uuid AND cm."conversationId" = c.id
      AND cm."userId" = ${userId}::uuid
      AND earlier."conversationId" = c.id AND earlier."userId" = cm."userId"
    RETURNING cm."readSeq" > earlier."readSeq" AS moved, cm."readSeq" >= c."lastSeq" AS "caughtUp"`
  if (!marked?.moved) return
  const alertsRead = marked.caughtUp
    ? await db.$executeRaw`
        UPDATE "Notification" SET read = true WHERE type = 'message' AND NOT read
          AND "refId" = ${conversationId}::uuid AND "userId" = ${userId}::uuid`
    : 0
  await announce(db, {
    topics: alertsRead > 0 ? ["conversations", "alerts"] : ["conversations"],
    userIds: [userId],
  })
}
