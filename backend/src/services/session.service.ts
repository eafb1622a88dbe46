import { createHash, randomBytes } from "node:crypto"

import type { Tx } from "../database/client"

const DAY_MS = 86_400_000
const IDLE_DAYS = 90
const LIFETIME_DAYS = 365

export function hashToken(token: string): string {
  return createHash("sha256").update(token).digest("base64url")
}

export function newToken(): string {
  return randomBytes(32).toString("base64url")
}

/** A session is live while it was made and last used after these. */
export function sessionCutoffs(now: Date): { createdAfter: Date; usedAfter: Date } {
  return {
    createdAfter: new Date(now.getTime() - LIFETIME_DAYS * DAY_MS),
    usedAfter: new Date(now.getTime() - IDLE_DAYS * DAY_MS),
  }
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
