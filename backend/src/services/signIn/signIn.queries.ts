import { randomUUID } from "node:crypto"

import { Prisma } from "../../database/client"
import { USER_JSON } from "../shared/caller.queries"
import type { Effect } from "./codeAttempts.queries"

interface NewSession {
  id: string
  tokenHash: string
  deviceName: string
}

/**
 * Finds or makes the account and opens its session. The update changes nothing, but it locks an
 * existing account, so that a deletion or a change of address cannot happen part way through.
 */
export function openSessionEffect(
  email: string,
  { id, tokenHash, deviceName }: NewSession,
  now: Date,
): Effect {
  return Prisma.sql`
    account AS (
      INSERT INTO "User" AS u (id, email, "createdAt")
      SELECT ${randomUUID()}::uuid, ${email}, ${now}::timestamptz FROM written
      ON CONFLICT (email) DO UPDATE SET name = u.name RETURNING *),
    opened AS (
      INSERT INTO "Session" (id, "userId", "tokenHash", "deviceName", "createdAt", "lastUsedAt")
      SELECT ${id}::uuid, id, ${tokenHash}, ${deviceName}, ${now}::timestamptz, ${now}::timestamptz
      FROM account),
    effect AS (SELECT ${USER_JSON}::text AS result FROM account u)`
}
