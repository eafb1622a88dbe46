import { createHash, randomBytes } from "node:crypto"

import type { Context } from "../../context"
import type { Prisma, Tx } from "../../database/client"
import { announce, publish } from "../../realtime/signals"
import { transact } from "../shared/transaction"
import { sessionCutoffs } from "./session.queries"

export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex")
}

export function newToken(): string {
  return randomBytes(32).toString("base64url")
}

export async function openSession(
  db: Tx,
  userId: string,
  deviceName: string,
  now: Date,
): Promise<string> {
  const token = newToken()
  await db.session.createMany({
    data: { userId, deviceName, tokenHash: hashToken(token), createdAt: now, lastUsedAt: now },
  })
  return token
}

/** Has every node close this person's sockets whose sessions have ended. */
async function announceEndedSessions(tx: Tx, userId: string): Promise<void> {
  await publish(tx, { kind: "sessionsEnded", userId })
  await announce(tx, { topics: ["devices"], userIds: [userId] })
}

export async function endSessions(
  tx: Tx,
  where: Prisma.SessionWhereInput & { userId: string },
): Promise<number> {
  const { count } = await tx.session.deleteMany({ where })
  if (count > 0) await announceEndedSessions(tx, where.userId)
  return count
}

export async function endToken(ctx: Context, tokenHash: string): Promise<void> {
  const session = await ctx.db.session.findUnique({ where: { tokenHash } })
  if (session) await transact(ctx, (tx) => endSessions(tx, { userId: session.userId, tokenHash }))
}

/** For a deleted account: ends its sessions and keys, and remembers why for each device. */
export async function eraseSessions(tx: Tx, now: Date, userId: string): Promise<void> {
  const sessions = await tx.session.findMany({ where: { userId }, select: { tokenHash: true } })
  await tx.deletedSession.createMany({
    data: sessions.map(({ tokenHash }) => ({ tokenHash, deletedAt: now })),
  })
  await endSessions(tx, { userId })
  await tx.deviceKey.deleteMany({ where: { userId } })
}

/**
 * Gives a session a new token, and perhaps a new device key, in place of its old ones. False if the
 * session itself has ended.
 */
export function replaceToken(
  ctx: Context,
  id: string,
  tokenHash: string,
  keyHash?: string,
): Promise<boolean> {
  return transact(ctx, async (tx) => {
    const [session] = await tx.session.updateManyAndReturn({ where: { id }, data: { tokenHash } })
    if (!session) return false
    if (keyHash && session.deviceKeyId) {
      await tx.deviceKey.updateMany({ where: { id: session.deviceKeyId }, data: { keyHash } })
    }
    await announceEndedSessions(tx, session.userId)
    return true
  })
}

export async function sweepSessions({ db, clock }: Context): Promise<void> {
  const { createdAfter, usedAfter } = sessionCutoffs(clock.now())
  await db.session.deleteMany({
    where: { OR: [{ createdAt: { lte: createdAfter } }, { lastUsedAt: { lte: usedAfter } }] },
  })
  await db.deletedSession.deleteMany({ where: { deletedAt: { lte: usedAfter } } })
}
