import { randomUUID } from "node:crypto"

import type { User } from "@core/contract/account"

import { Prisma } from "../../database/client"
import { USER_JSON } from "../shared/caller.queries"
import type { Effect } from "./codeAttempts.queries"

interface NewSession {
  id: string
  tokenHash: string
  deviceName: string
  deviceKeyHash: string
}

/** The effect's result, once it is parsed. */
export interface OpenedSession {
  user: User
  hasOtherSessions: boolean
}

/**
 * Finds or makes the account, saves the device's key and opens the session. The update of the user
 * changes nothing, but it locks an existing account, so that a deletion or a change of address
 * cannot happen part way through.
 */
export function openSessionEffect(email: string, session: NewSession, now: Date): Effect {
  const { id, tokenHash, deviceName, deviceKeyHash } = session
  return Prisma.sql`
    account AS (
      INSERT INTO "User" AS u (id, email, "createdAt")
      SELECT ${randomUUID()}::uuid, ${email}, ${now}::timestamptz FROM written
      ON CONFLICT (email) DO UPDATE SET name = u.name RETURNING *),
    device AS (
      INSERT INTO "DeviceKey" (id, "userId", "keyHash", "lastUsedAt")
      SELECT gen_random_uuid(), id, ${deviceKeyHash}, ${now}::timestamptz FROM account
      ON CONFLICT ("keyHash") DO UPDATE SET "lastUsedAt" = excluded."lastUsedAt" RETURNING *),
    opened AS (
      INSERT INTO "Session"
        (id, "userId", "deviceKeyId", "tokenHash", "deviceName", "createdAt", "lastUsedAt")
      SELECT ${id}::uuid, "userId", id, ${tokenHash}, ${deviceName}, "lastUsedAt", "lastUsedAt"
      FROM device),
    effect AS (
      SELECT json_build_object(
        'user', ${USER_JSON},
        'hasOtherSessions', EXISTS (SELECT FROM "Session" WHERE "userId" = u.id))::text AS result
      FROM account u)`
}
