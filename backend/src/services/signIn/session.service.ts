import { createHash, randomBytes } from "node:crypto"

import { DAY_MS } from "@core/rules/time"

import type { Context } from "../../context"
import { Prisma, type Tx } from "../../database/client"
import { announce, publish } from "../../realtime/signals"
import { transact } from "../shared/transaction"

const IDLE_DAYS = 90
const LIFETIME_DAYS = 365

export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("hex")
}

export function newToken(): string {
  return randomBytes(32).toString("base64url")
}

/** A session is live while it was made and last used after these. */
function sessionCutoffs(now: Date): { createdAfter: Date; usedAfter: Date } {
  return {
    createdAfter: new Date(now.getTime() - LIFETIME_DAYS * DAY_MS),
    usedAfter: new Date(now.getTime() - IDLE_DAYS * DAY_MS),
  }
}

/** Whether the session `s` is live. */
export function sessionIsLive(now: Date): Prisma.Sql {
  const { createdAfter, usedAfter } = sessionCutoffs(now)
  return Prisma.sql`s."createdAt" > ${createdAfter} AND s."lastUsedAt" > ${usedAfter}`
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

/** Closes the sockets, on every node, of this person's tokens that are gone. */
async function tellOfEndedTokens(tx: Tx, userId: string): Promise<void> {
  await publish(tx, { kind: "sessionsEnded", userId })
  await announce(tx, { topics: ["devices"], userIds: [userId] })
}

export async function endSessions(
  tx: Tx,
  where: Prisma.SessionWhereInput & { userId: string },
): Promise<number> {
  const { count } = await tx.session.deleteMany({ where })
  if (count > 0) await tellOfEndedTokens(tx, where.userId)
  return count
}

export async function endToken(ctx: Context, tokenHash: string): Promise<void> {
  const session = await ctx.db.session.findUnique({ where: { tokenHash } })
  if (session) await transact(ctx, (tx) => endSessions(tx, { userId: session.userId, tokenHash }))
}

/** Gives a session a new token and ends its old one. False if the session itself has ended. */
export function replaceToken(ctx: Context, id: string, tokenHash: string): Promise<boolean> {
  return transact(ctx, async (tx) => {
    const [session] = await tx.session.updateManyAndReturn({ where: { id }, data: { tokenHash } })
    if (session) await tellOfEndedTokens(tx, session.userId)
    return session !== undefined
  })
}

export async function sweepSessions({ db, clock }: Context): Promise<void> {
  const { createdAfter, usedAfter } = sessionCutoffs(clock.now())
  await db.session.deleteMany({
    where: { OR: [{ createdAt: { lte: createdAfter } }, { lastUsedAt: { lte: usedAfter } }] },
  })
}
