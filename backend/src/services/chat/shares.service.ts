import type { z } from "zod"

import type { liveLocation, Point } from "@core/contract/chat"
import { shareEnd } from "@core/rules/chat"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { conflict, invalid, notFound, signedOut } from "../../refusal"
import type { Caller } from "../shared/caller.service"
import { shareLockSession } from "./locks.queries"

// Viewers hear of every update and deletion here from the trigger on "LiveShare".

interface ShareRef {
  conversationId: string
  messageId: string
}

/** It replaces the person's earlier share in that conversation. */
export async function startShare(
  tx: Tx,
  now: Date,
  { userId, sessionId }: Caller,
  ref: ShareRef,
  { lat, lng, ...length }: Point & Parameters<typeof shareEnd>[1],
): Promise<void> {
  const expiresAt = shareEnd(now, length)
  if (expiresAt <= now) {
    throw invalid("share_over", "A live location must end in the future", "liveLocation.expiresAt")
  }
  if (!(await shareLockSession(tx, sessionId))) throw signedOut()
  await tx.liveShare.deleteMany({ where: { conversationId: ref.conversationId, userId } })
  await tx.liveShare.createMany({
    data: { ...ref, userId, sessionId, lat, lng, updatedAt: now, expiresAt },
  })
}

async function assertOwnShare(db: Tx, senderId: string, ref: ShareRef): Promise<void> {
  const { messageId: id, conversationId } = ref
  const where = { id, conversationId, senderId, kind: "location" } as const
  if ((await db.message.count({ where })) === 0) throw notFound()
}

export async function moveShare(
  { db, clock }: Context,
  userId: string,
  ref: ShareRef,
  point: Point,
): Promise<z.input<typeof liveLocation>> {
  const now = clock.now()
  const [moved] = await db.liveShare.updateManyAndReturn({
    where: { ...ref, userId, expiresAt: { gt: now } },
    data: { ...point, updatedAt: now },
  })
  if (moved) return moved
  await assertOwnShare(db, userId, ref)
  throw conflict("share_ended", "This live location has ended")
}

export async function stopShare({ db }: Context, userId: string, ref: ShareRef): Promise<void> {
  const { count } = await db.liveShare.deleteMany({ where: { ...ref, userId } })
  if (count === 0) await assertOwnShare(db, userId, ref)
}

export async function eraseExpiredShares({ db, clock }: Context): Promise<void> {
  await db.liveShare.deleteMany({ where: { expiresAt: { lte: clock.now() } } })
}
