import { setTimeout as sleep } from "node:timers/promises"

import { type ClientBase, escapeIdentifier as quoted } from "pg"

import { type DumpPart, type DumpReader, type Engine, inTransaction } from "./engine"
import { appliedMigrations, MIGRATIONS_TABLE } from "./migrate"
import { listLastingTables } from "./tables"

const BATCH_ROWS = 2_000
/** About 400 rows, which hold the embedded database for a few milliseconds. */
const BATCH_PAGES = 10
/** Lets the requests that arrived during a batch go ahead of the next. */
const PAUSE_MS = 5

type Sessions = Pick<Engine, "session">
type Outline = Extract<DumpPart, { kind: "outline" }>

async function readOutline(client: ClientBase): Promise<Outline> {
  const migrations = await appliedMigrations(client)
  const tables = await listLastingTables(client)
  const { rows } = await client.query(
    `SELECT sequencename::text AS name, last_value::text AS last FROM pg_sequences
     WHERE schemaname = 'public' AND last_value IS NOT NULL AND sequencename <> $1`,
    [`${MIGRATIONS_TABLE}_id_seq`],
  )
  const sequences = Object.fromEntries(rows.map(({ name, last }) => [name, last]))
  return { kind: "outline", migrations, tables, sequences }
}

function batchOf(table: string, rows: { to_jsonb: string }[]): DumpPart {
  const json = `[${rows.map((row) => row.to_jsonb).join(",\n")}]`
  return { kind: "rows", table, count: rows.length, json }
}

/** One long transaction, which sees one instant and holds its connection throughout. */
export function dumpInTransaction(engine: Sessions, read: DumpReader): Promise<void> {
  return inTransaction(engine, async (client) => {
    await client.query("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY")
    const outline = await readOutline(client)
    await read(outline)
    for (const table of outline.tables) {
      await client.query(
        `DECLARE dump CURSOR FOR SELECT to_jsonb(t.*)::text FROM ${quoted(table)} t`,
      )
      for (;;) {
        const { rows } = await client.query(`FETCH ${BATCH_ROWS} FROM dump`)
        if (rows.length === 0) break
        await read(batchOf(table, rows))
      }
      await client.query("CLOSE dump")
    }
  })
}

const copyOf = (table: string): string => `pg_temp.${quoted(`dump of ${table}`)}`

/**
 * For the embedded database, whose one connection must not be held. Copying the tables takes a
 * tenth of the time that turning them into JSON does, so only the copying is done in one go.
 * The copies have fixed names: run one such dump at a time.
 */
export async function dumpFromCopies(engine: Sessions, read: DumpReader): Promise<void> {
  const pages = new Map<string, number>()
  const outline = await inTransaction(engine, async (client) => {
    const found = await readOutline(client)
    for (const table of found.tables) {
      await client.query(
        `DROP TABLE IF EXISTS ${copyOf(table)}; CREATE TABLE ${copyOf(table)} AS TABLE ${quoted(table)}`,
      )
      const size = await client.query("SELECT pg_relation_size($1) / 8192 AS pages", [
        copyOf(table),
      ])
      pages.set(table, Number(size.rows[0].pages))
    }
    return found
  })
  try {
    await read(outline)
    for (const [table, count] of pages) {
      for (let page = 0; page < count; page += BATCH_PAGES) {
        const { rows } = await engine.session((client) =>
          client.query(
            `SELECT to_jsonb(t.*)::text FROM ${copyOf(table)} t
             WHERE ctid >= '(${page},0)' AND ctid < '(${page + BATCH_PAGES},0)'`,
          ),
        )
        if (rows.length > 0) await read(batchOf(table, rows))
        await sleep(PAUSE_MS)
      }
    }
  } finally {
    for (const table of pages.keys()) {
      await engine.session((client) => client.query(`DROP TABLE ${copyOf(table)}`))
    }
  }
}
