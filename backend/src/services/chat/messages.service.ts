import type { z } from "zod"

import type { chatRoutes, readFrame } from "@core/contract/chat"
import type { Page } from "@core/contract/common"
import { LAST_SEQ, OPEN_FOR_MS } from "@core/rules/chat"

import type { Context } from "../../context"
import { announce } from "../../realtime/signals"
import { cursorKey, readCursor, toPage } from "../shared/paging"
import { advanceReadSeq, findMessagesBetween, type MessageRow } from "./messages.queries"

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
  const rows = await findMessagesBetween(db, clock.now(), conversationId, {
    after: low,
    before: backwards ? high : LAST_SEQ,
    backwards,
    take: limit + 1,
  })
  const page = toPage(rows, limit, ({ seq }) => (backwards ? [low, seq] : [seq, -1]))
  return backwards ? { ...page, items: page.items.reverse() } : page
}

export async function markRead(
  { db, clock }: Context,
  userId: string,
  { conversationId, seq, open }: z.output<typeof readFrame>,
): Promise<void> {
  const openUntil = open ? new Date(clock.now().getTime() + OPEN_FOR_MS) : null
  const marked = await advanceReadSeq(db, { conversationId, userId }, seq, openUntil)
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
