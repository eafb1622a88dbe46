import type { z } from "zod"

import type { chatRoutes, messagePage, readFrame } from "@core/contract/chat"
import { LAST_SEQ, OPEN_FOR_MS } from "@core/rules/chat"

import type { Context } from "../../context"
import { announce } from "../../realtime/signals"
import { cursorKey, readCursor, toPage } from "../shared/paging"
import {
  advanceReadSeq,
  findFirstUnreadSeq,
  findMessagesBetween,
  type MessageRow,
  type Reader,
} from "./messages.queries"

/** The message as someone who has hidden its sender gets it. Nobody can miss a takeover. */
export function asHidden(message: MessageRow): MessageRow {
  if (message.kind === "takeover") return message
  return { ...message, kind: "hidden", text: null, attachment: null, liveLocation: null }
}

/** A page is always oldest first. With `before`, its cursor leads to the page before it. */
export async function listMessages(
  { db, clock }: Context,
  reader: Reader,
  { after = 0, before, cursor, limit }: z.output<typeof chatRoutes.listMessages.query>,
): Promise<z.input<typeof messagePage>> {
  // The cursor holds both ends of what is left, so it works with or without the first query.
  const [low, high] = readCursor(cursor, [cursorKey.number, cursorKey.number]) ?? [
    after,
    before ?? -1,
  ]
  const backwards = high >= 0
  // This is read before the page, so that it never names a message that is newer than the page.
  const firstUnreadSeq = high === LAST_SEQ ? await findFirstUnreadSeq(db, reader) : null
  const rows = await findMessagesBetween(db, clock.now(), reader, {
    after: low,
    before: backwards ? high : LAST_SEQ,
    backwards,
    take: limit + 1,
  })
  const hidden = await db.hiddenSender.findMany({
    where: { userId: reader.userId, orgId: reader.orgId },
  })
  const page = toPage(rows, limit, ({ seq }) => (backwards ? [low, seq] : [seq, -1]))
  const items = page.items.map((message) =>
    hidden.some(({ senderId }) => senderId === message.senderId) ? asHidden(message) : message,
  )
  return { ...page, items: backwards ? items.reverse() : items, firstUnreadSeq }
}

export async function markRead(
  { db, clock }: Context,
  reader: Reader,
  { seq, open }: z.output<typeof readFrame>,
): Promise<void> {
  const { conversationId, userId } = reader
  const openUntil = open ? new Date(clock.now().getTime() + OPEN_FOR_MS) : null
  const marked = await advanceReadSeq(db, reader, seq, openUntil)
  if (!marked?.moved) return
  const { count: alertsRead } = marked.caughtUp
    ? await db.notification.updateMany({
        where: { type: "message", refId: conversationId, userId, read: false },
        data: { read: true },
      })
    : { count: 0 }
  await announce(db, {
    topics: alertsRead > 0 ? ["conversations", "alerts"] : ["conversations"],
    userIds: [userId],
  })
}
