import { readFileSync } from "node:fs"
import { join } from "node:path"

import { type ClientBase, escapeIdentifier as quoted } from "pg"

import { listLastingTables, listTables } from "../database/tables"
import { OperatorError } from "../operatorError"
import { filesIn, type Manifest } from "./archive"

type Contents = Pick<Manifest, "migrations" | "tables" | "sequences">

export async function holdsData(client: ClientBase): Promise<boolean> {
  for (const name of await listLastingTables(client)) {
    if ((await client.query(`SELECT 1 FROM ${quoted(name)} LIMIT 1`)).rowCount) return true
  }
  return false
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
