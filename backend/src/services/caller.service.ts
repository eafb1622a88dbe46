import type { Membership } from "@core/contract/me"

import type { Context } from "../context"
import { signedOut } from "../refusal"
import { sessionCutoffs } from "./session.service"

/** A session's last use is written at most this often, so that reads stay reads. */
const TOUCH_EVERY_MS = 60_000

export interface CallerMembership extends Membership {
  /** False once they have left and have no hours to settle there. */
  listed: boolean
}

/** Who is calling, as the database has them at this moment. */
export interface Caller {
  sessionId: string
  tokenHash: string
  userId: string
  user: {
    id: string
    email: string
    name: string
    phone: string | null
    notificationsOn: boolean
    pushTokens: string[]
    createdAt: Date
  }
  memberships: CallerMembership[]
}

interface Found {
  sessionId: string
  lastUsedAt: string
  user: Omit<Caller["user"], "createdAt"> & { createdAt: string }
  memberships: CallerMembership[]
}

/** Runs on every request and socket frame, so it is one round trip with one value to decode. */
export async function identify({ db, clock }: Context, tokenHash: string): Promise<Caller> {
  const now = clock.now()
  const { createdAfter, usedAfter } = sessionCutoffs(now)
  const [row] = await db.$queryRaw<{ found: string }[]>`
    SELECT json_build_object(
      'sessionId', s.id,
      'lastUsedAt', s."lastUsedAt",
      'user', json_build_object(
        'id', u.id, 'email', u.email, 'name', u.name, 'phone', u.phone,
        'notificationsOn', u."notificationsOn", 'createdAt', u."createdAt",
        'pushTokens', ARRAY(
          SELECT DISTINCT "pushToken" FROM "Session"
          WHERE "userId" = u.id AND "pushToken" IS NOT NULL)),
      'memberships', ARRAY(
        SELECT json_build_object(
          'orgId', o.id, 'orgName', o.name, 'timezone', o.timezone, 'currency', o.currency,
          'role', m.role, 'active', m.active, 'left', m."leftAt" IS NOT NULL,
          'jobRoles', m."jobRoles",
          'jobRoleNames', ARRAY(SELECT name FROM "JobRole" WHERE id = ANY (m."jobRoles") ORDER BY name),
          'listed', m."leftAt" IS NULL OR EXISTS (
            SELECT FROM "Booking" b LEFT JOIN "Timesheet" t ON t."bookingId" = b.id
            WHERE b."userId" = u.id AND b."orgId" = o.id AND b."cancelledAt" IS NULL
              AND t.status IS DISTINCT FROM 'approved'))
        FROM "Membership" m JOIN "Organisation" o ON o.id = m."orgId"
        WHERE m."userId" = u.id ORDER BY m."joinedAt", o.id)
    )::text AS found
    FROM "Session" s JOIN "User" u ON u.id = s."userId"
    WHERE s."tokenHash" = ${tokenHash} AND u."deletedAt" IS NULL
      AND s."createdAt" > ${createdAfter} AND s."lastUsedAt" > ${usedAfter}`
  if (!row) throw signedOut()

  const { sessionId, lastUsedAt, user, memberships } = JSON.parse(row.found) as Found
  if (now.getTime() - Date.parse(lastUsedAt) >= TOUCH_EVERY_MS) {
    await db.session.updateMany({ where: { id: sessionId }, data: { lastUsedAt: now } })
  }
  return {
    sessionId,
    tokenHash,
    userId: user.id,
    user: { ...user, createdAt: new Date(user.createdAt) },
    memberships,
  }
}
