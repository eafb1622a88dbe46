import { mkdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"

import { type ClientBase, escapeIdentifier as quoted } from "pg"

import { appliedMigrations, MIGRATIONS_TABLE } from "../database/migrate"
import { OperatorError } from "../operatorError"
import { filesIn, type Manifest } from "./archive"

const BATCH_ROWS = 2_000

type Contents = Pick<Manifest, "migrations" | "tables" | "sequences">

/** Each table, with those of its columns that can be written. */
async function listTables(client: ClientBase): Promise<{ name: string; columns: string }[]> {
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

/** Request counts are left out: a server that was only started and asked for its health has some. */
export async function holdsData(client: ClientBase): Promise<boolean> {
  for (const { name } of await listTables(client)) {
    if (name === "RateWindow") continue
    if ((await client.query(`SELECT 1 FROM ${quoted(name)} LIMIT 1`)).rowCount) return true
  }
  return false
}

/** Writes every table as it stood at one instant. It must start the caller's transaction. */
export async function dumpRows(client: ClientBase, folder: string): Promise<Contents> {
  await client.query("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY")
  const migrations = await appliedMigrations(client)
  const tables: Contents["tables"] = {}
  for (const { name } of await listTables(client)) {
    mkdirSync(join(folder, name), { recursive: true })
    await client.query(`DECLARE dump CURSOR FOR SELECT to_jsonb(t.*)::text FROM ${quoted(name)} t`)
    let count = 0
    for (;;) {
      const { rows } = await client.query(`FETCH ${BATCH_ROWS} FROM dump`)
      if (rows.length === 0) break
      const batch = `[${rows.map((row) => row.to_jsonb).join(",\n")}]`
      writeFileSync(join(folder, name, `${String(count).padStart(12, "0")}.json`), batch)
      count += rows.length
    }
    await client.query("CLOSE dump")
    tables[name] = count
  }
  const { rows } = await client.query(
    `SELECT sequencename::text AS name, last_value::text AS last FROM pg_sequences
     WHERE schemaname = 'public' AND last_value IS NOT NULL AND sequencename <> $1`,
    [`${MIGRATIONS_TABLE}_id_seq`],
  )
  return { migrations, tables, sequences: Object.fromEntries(rows.map((r) => [r.name, r.last])) }
}

/** Fills the empty tables of the schema that the dump was made from, in the caller's transaction. */
export async function loadRows(client: ClientBase, folder: string, dump: Contents): Promise<void> {
  // Foreign keys come off for the load, so its order is free, and are checked as they go back on.
  const { rows: keys } = await client.query(
    `SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS off,
            format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname,
                   pg_get_constraintdef(oid)) AS on
     FROM pg_constraint WHERE contype = 'f' AND connamespace = 'public'::regnamespace`,
  )
  for (const key of keys) await client.query(key.off)

  const loaded: Contents["tables"] = {}
  for (const { name, columns } of await listTables(client)) {
    const table = quoted(name)
    await client.query(`TRUNCATE ${table}; ALTER TABLE ${table} DISABLE TRIGGER USER`)
    let count = 0
    for (const batch of filesIn(join(folder, name)).sort()) {
      const { rowCount } = await client.query(
        `INSERT INTO ${table} (${columns}) OVERRIDING SYSTEM VALUE
         SELECT ${columns} FROM jsonb_populate_recordset(NULL::${table}, $1)`,
        [readFileSync(join(folder, name, batch), "utf8")],
      )
      count += rowCount ?? 0
    }
    loaded[name] = count
    await client.query(`ALTER TABLE ${table} ENABLE TRIGGER USER; ANALYZE ${table}`)
  }
  for (const [name, count] of Object.entries(dump.tables)) {
    if (loaded[name] !== count) {
      throw new OperatorError(
        `The backup should have ${count} rows of ${name} and gave ${loaded[name] ?? 0}. Nothing was restored.`,
      )
    }
  }

  for (const key of keys) await client.query(key.on)
  for (const [name, last] of Object.entries(dump.sequences)) {
    await client.query("SELECT setval($1, $2)", [quoted(name), last])
  }
}
