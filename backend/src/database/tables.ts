import type { ClientBase } from "pg"

import { MIGRATIONS_TABLE } from "./migrate"

/** What only a running server needs. It is not backed up, and does not count as data. */
export const TRANSIENT_TABLES = [
  "RateWindow",
  "SignalLog",
  "SyncCursor",
  "ClockReading",
  "PendingUpload",
  "UnusedCode",
  "MailPace",
]

/** Each table, with those of its columns that can be written. */
export async function listTables(client: ClientBase): Promise<{ name: string; columns: string }[]> {
  const { rows } = await client.query(
    `SELECT relname::text AS name, string_agg(quote_ident(attname), ', ') AS columns
     FROM pg_class JOIN pg_attribute ON attrelid = pg_class.oid
     WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace AND relname <> $1
       AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
     GROUP BY relname ORDER BY relname`,
    [MIGRATIONS_TABLE],
  )
  return rows
}

export async function listLastingTables(client: ClientBase): Promise<string[]> {
  const names = (await listTables(client)).map(({ name }) => name)
  return names.filter((name) => !TRANSIENT_TABLES.includes(name))
}
