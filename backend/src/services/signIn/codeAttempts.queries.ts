import { type Db, Prisma, queryDirectly } from "../../database/client"
import { only } from "../shared/only"

/**
 * Extra `WITH` entries for the statement that saves the attempts. They select `FROM written`, so
 * they act only if the save succeeds. The last is named `effect`, and gives a text named `result`.
 */
export type Effect = Prisma.Sql

export const NO_EFFECT = Prisma.sql`effect AS (SELECT NULL::text AS result)`

interface AttemptsUpdate {
  addressKey: string
  /** The state that the new one was worked out from, or null if there was no row. */
  expected: string | null
  state: string
  emptyAfter: Date
  effect: Effect | null | undefined
}

interface SaveResult {
  written: boolean
  /** The state that was found in place of the expected one. */
  stored: string | null
  result: string | null
}

/** Saves the attempts only if nobody else has changed them, in one round trip. */
export async function saveIfUnchanged(db: Db, update: AttemptsUpdate): Promise<SaveResult> {
  const { addressKey, expected, state, emptyAfter, effect } = update
  const write =
    expected === null
      ? Prisma.sql`
          INSERT INTO "CodeLedger" ("addressKey", state, "emptyAfter")
          VALUES (${addressKey}, ${state}, ${emptyAfter}) ON CONFLICT DO NOTHING RETURNING 1`
      : Prisma.sql`
          UPDATE "CodeLedger" SET state = ${state}, "emptyAfter" = ${emptyAfter}
          WHERE "addressKey" = ${addressKey} AND state = ${expected} RETURNING 1`
  const rows = await queryDirectly<SaveResult>(
    db,
    Prisma.sql`
    WITH written AS (${write}), ${effect ?? NO_EFFECT}
    SELECT EXISTS (SELECT FROM written) AS written, (SELECT result FROM effect) AS result,
      (SELECT state FROM "CodeLedger"
       WHERE "addressKey" = ${addressKey} AND NOT EXISTS (SELECT FROM written)) AS stored`,
  )
  return only(rows)
}
