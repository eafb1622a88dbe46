import DataLoader from "dataloader"

import type { User } from "@core/contract/account"
import type { OwnInvitation } from "@core/contract/invitations"
import type { Membership } from "@core/contract/members"
import { ACCOUNT_DELETED } from "@core/rules/account"

import type { Context } from "../../context"
import { perNode } from "../../perNode"
import { Refusal, signedOut } from "../../refusal"
import { findSessions, type FoundSession, touchSessions } from "./caller.queries"
import { trustedNow } from "./clockWatch"

/** A session's last use is written at most this often, so that most requests write nothing. */
const TOUCH_EVERY_MS = 60_000

/** Who is calling, as the database has them at this moment. */
export interface Caller {
  sessionId: string
  tokenHash: string
  userId: string
  user: Omit<User, "createdAt"> & { createdAt: Date }
  memberships: Membership[]
  invitations: OwnInvitation[]
}

export function userFrom(user: User): Caller["user"] {
  return { ...user, createdAt: new Date(user.createdAt) }
}

/** Reads the sessions, and records the use of those that are due for it, in one write for them all. */
async function findAndTouch(
  ctx: Context,
  hashes: readonly string[],
): Promise<(FoundSession | undefined)[]> {
  const now = trustedNow(ctx)
  const sessions = await findSessions(ctx.db, now, hashes)
  const due = sessions.flatMap((found) =>
    found && Math.abs(now.getTime() - Date.parse(found.lastUsedAt)) >= TOUCH_EVERY_MS
      ? [found.sessionId]
      : [],
  )
  if (due.length > 0) await touchSessions(ctx.db, now, due)
  return sessions
}

/** Requests that arrive together share one query. Nothing is cached, so every answer is current. */
const sessionsOf = perNode((ctx: Context) => {
  let [lastButOne, last]: [Promise<unknown>, Promise<unknown>] = [
    Promise.resolve(),
    Promise.resolve(),
  ]
  return new DataLoader(
    (hashes: readonly string[]) => {
      const found = findAndTouch(ctx, hashes)
      // With two already queued for the embedded database, the next one goes on gathering.
      if (!ctx.config.databaseUrl) [lastButOne, last] = [last, found.catch(() => {})]
      return found
    },
    {
      cache: false,
      maxBatchSize: 200,
      batchScheduleFn: (dispatch) => void lastButOne.then(() => setImmediate(dispatch)),
    },
  )
})

async function whySignedOut({ db }: Context, tokenHash: string): Promise<Refusal> {
  const deleted = await db.deletedSession.findUnique({ where: { tokenHash } })
  return deleted ? new Refusal(401, "account_deleted", ACCOUNT_DELETED) : signedOut()
}

/** Runs on every request and socket frame. */
export async function identify(ctx: Context, tokenHash: string): Promise<Caller> {
  const found = await sessionsOf(ctx).load(tokenHash)
  if (!found) throw await whySignedOut(ctx, tokenHash)
  const { sessionId, user, memberships, invitations } = found
  return { sessionId, tokenHash, userId: user.id, user: userFrom(user), memberships, invitations }
}
