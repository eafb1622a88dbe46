import { PG_MIGRATE_LOCK_ID, runner } from "node-pg-migrate"
import type { ClientBase } from "pg"

import { MIGRATIONS_DIR } from "../paths"
import { migrationNames, refuseUnknownMigrations } from "./migrationNames"

export const MIGRATIONS_TABLE = "applied_migrations"

export async function appliedMigrations(client: ClientBase): Promise<string[]> {
  const table = await client.query("SELECT to_regclass($1) AS found", [MIGRATIONS_TABLE])
  if (!table.rows[0].found) return []
  const { rows } = await client.query(`SELECT name FROM ${MIGRATIONS_TABLE} ORDER BY id`)
  return rows.map((row) => row.name)
}

/**
 * Applies those of the first `count` migrations that the database lacks, inside the caller's
 * transaction. Nodes that start together wait for the lock in turn, and the later ones find
 * nothing to do.
 */
export async function applyMigrations(client: ClientBase, count = Infinity): Promise<void> {
  await client.query(`SELECT pg_advisory_xact_lock(${PG_MIGRATE_LOCK_ID})`)
  const applied = await appliedMigrations(client)
  refuseUnknownMigrations("The database", applied)
  const missing = Math.min(count, migrationNames().length) - applied.length
  if (missing <= 0) return
  await runner({
    dbClient: withinCallersTransaction(client),
    dir: MIGRATIONS_DIR,
    migrationsTable: MIGRATIONS_TABLE,
    direction: "up",
    count: missing,
    singleTransaction: true,
    noLock: true,
    log: () => {},
  })
}

/** The runner always opens and ends a transaction itself, which would commit the caller's. */
function withinCallersTransaction(client: ClientBase): ClientBase {
  const query = (text: string, values?: unknown[]): Promise<unknown> =>
    ["BEGIN", "COMMIT", "ROLLBACK"].includes(text) ? Promise.resolve() : client.query(text, values)
  return { query } as ClientBase
}
