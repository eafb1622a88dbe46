import type { User } from "@core/contract/account"
import type { OwnInvitation } from "@core/contract/invitations"
import type { Membership } from "@core/contract/members"
import { DAY_MS } from "@core/rules/time"

import { Prisma, type Tx } from "../../database/client"
import { sessionIsLive } from "../signIn/session.queries"
import { mayHaveHours } from "../timesheets/hoursDue.queries"
import { anyOf } from "./stablePlans"

/** How long a shift that was called off part way, and has no timesheet, counts as unsettled. */
const CLAIM_WITHIN_MS = 90 * DAY_MS

/** The user `u` as JSON, which `userFrom` reads once it is parsed. */
export const USER_JSON = Prisma.sql`json_build_object(
  'id', u.id, 'email', u.email, 'name', u.name, 'phone', u.phone,
  'notificationsOn', u."notificationsOn", 'createdAt', u."createdAt",
  'pushTokens', ARRAY(
    SELECT DISTINCT "pushToken" FROM "Session" WHERE "userId" = u.id AND "pushToken" IS NOT NULL))`

/** Whether the membership `m` would have no staff tabs, but for a booking or unapproved hours. */
function isUnsettled(now: Date): Prisma.Sql {
  return Prisma.sql`(NOT m.active OR m.role = 'manager' AND m."jobRoles" = '{}') AND COALESCE(
    (SELECT true FROM "Booking" b
      WHERE b."userId" = m."userId" AND b."orgId" = m."orgId" AND NOT b."hoursIn"
        AND ${mayHaveHours(new Date(now.getTime() - CLAIM_WITHIN_MS))} LIMIT 1),
    (SELECT true FROM (
      SELECT status FROM "Timesheet" WHERE "userId" = m."userId" AND "orgId" = m."orgId" OFFSET 0) own
      WHERE status = 'submitted' LIMIT 1),
    false)`
}

/** Whether the person's app lists the membership `m`. `describeCaller` applies the same rule. */
export function isListed(now: Date): Prisma.Sql {
  return Prisma.sql`(m."leftAt" IS NULL AND NOT m.hidden OR ${isUnsettled(now)})`
}

export interface FoundSession {
  sessionId: string
  lastUsedAt: string
  user: User
  memberships: Membership[]
  invitations: OwnInvitation[]
}

/** Reads each session with its user, memberships and invitations. */
export async function findSessions(
  db: Tx,
  now: Date,
  hashes: readonly string[],
): Promise<(FoundSession | undefined)[]> {
  const rows = await db.$queryRaw<{ tokenHash: string; found: string }[]>`
    SELECT s."tokenHash", json_build_object(
      'sessionId', s.id,
      'lastUsedAt', s."lastUsedAt",
      'user', ${USER_JSON},
      'invitations', ARRAY(
        SELECT json_build_object(
          'id', i.id, 'orgName', o.name, 'name', i.name, 'takesOver', i."inPlaceOf" IS NOT NULL,
          'jobRoleNames', ARRAY(
            SELECT name FROM "JobRole" WHERE id = ANY (i."jobRoles") AND NOT archived ORDER BY name))
        FROM "Invitation" i JOIN "Organisation" o ON o.id = i."orgId"
        WHERE i.email = u.email AND i.status = 'open' AND NOT i.dismissed AND i."expiresAt" > ${now}
        ORDER BY i."sentAt" DESC, i.id LIMIT 20),
      'memberships', ARRAY(
        SELECT json_build_object(
          'orgId', o.id, 'orgName', o.name, 'timezone', o.timezone, 'currency', o.currency,
          'role', m.role, 'active', m.active, 'left', m."leftAt" IS NOT NULL,
          'knownAs', m."displayName", 'hidden', m.hidden, 'jobRoles', m."jobRoles",
          'hasJobRoleInUse', EXISTS (
            SELECT FROM "JobRole" WHERE id = ANY (m."jobRoles") AND NOT archived),
          'jobRoleNames', ARRAY(SELECT name FROM "JobRole" WHERE id = ANY (m."jobRoles") ORDER BY name),
          'unsettled', ${isUnsettled(now)})
        FROM "Membership" m JOIN "Organisation" o ON o.id = m."orgId"
        WHERE m."userId" = u.id ORDER BY m."joinedAt", o.id)
    )::text AS found
    FROM "Session" s JOIN "User" u ON u.id = s."userId"
    WHERE s."tokenHash" = ${anyOf(hashes, "text")} AND u."deletedAt" IS NULL
      AND ${sessionIsLive(now)}`
  const byHash = new Map(
    rows.map(({ tokenHash, found }) => [tokenHash, JSON.parse(found) as FoundSession]),
  )
  return hashes.map((hash) => byHash.get(hash))
}

/** A session that is locked is being ended or touched already, so the rest need not wait for it. */
export async function touchSessions(db: Tx, now: Date, ids: string[]): Promise<void> {
  await db.$executeRaw`
    UPDATE "Session" SET "lastUsedAt" = ${now} WHERE id IN (
      SELECT id FROM "Session" WHERE id = ${anyOf(ids)} FOR NO KEY UPDATE SKIP LOCKED)`
}
