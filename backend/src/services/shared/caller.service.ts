import DataLoader from "dataloader"

import type { User } from "@core/contract/account"
import type { Membership } from "@core/contract/members"

import type { Context } from "../../context"
import { perNode } from "../../perNode"
import { signedOut } from "../../refusal"
import { findSessions } from "./caller.queries"

/** A session's last use is written at most this often, so that most requests write nothing. */
const TOUCH_EVERY_MS = 60_000

/** Who is calling, as the database has them at this moment. */
export interface Caller {
  sessionId: string
  tokenHash: string
  userId: string
  user: Omit<User, "createdAt"> & { createdAt: Date }
  memberships: Membership[]
}

export function userFrom(user: User): Caller["user"] {
  return { ...user, createdAt: new Date(user.createdAt) }
}

/** Requests that arrive together share one query. Nothing is cached, so every answer is current. */
const sessionsOf = perNode(
  (ctx: Context) =>
    new DataLoader((hashes: readonly string[]) => findSessions(ctx, hashes), {
      cache: false,
      maxBatchSize: 200,
      batchScheduleFn: setImmediate,
    }),
)

/** Runs on every request and socket frame. */
export async function identify(ctx: Context, tokenHash: string): Promise<Caller> {
  const found = await sessionsOf(ctx).load(tokenHash)
  if (!found) throw signedOut()

  const { sessionId, lastUsedAt, user, memberships } = found
  const now = ctx.clock.now()
  if (now.getTime() - Date.parse(lastUsedAt) >= TOUCH_EVERY_MS) {
    await ctx.db.session.updateMany({ where: { id: sessionId }, data: { lastUsedAt: now } })
  }
  return {
    sessionId,
    tokenHash,
    userId: user.id,
    user: userFrom(user),
    memberships,
  }
}
