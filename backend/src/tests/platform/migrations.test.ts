import { execFileSync } from "node:child_process"
import { readFileSync } from "node:fs"
import { join } from "node:path"

import { openDatabase } from "../../database/database"
import { migrationNames } from "../../database/migrationNames"
import { createPglite } from "../../database/pglite"
import { PACKAGE_ROOT } from "../../paths"
import { emptyPostgres, memoryDatabase } from "../support/databases"
import { afterTest } from "../support/scratch"
import { describeOnPostgres } from "../support/suite"

/** Calls a function of the script that writes migrations. */
function fromPrisma(name: string) {
  const code = `import("./scripts/lib/prisma.mjs").then((m) => process.stdout.write(m.${name}()))`
  return execFileSync(process.execPath, ["-e", code], { cwd: PACKAGE_ROOT, encoding: "utf8" })
}

const COLUMNS = `
  SELECT concat_ws(' ', relname, attname, format_type(atttypid, atttypmod), attnotnull,
                   pg_get_expr(adbin, adrelid)) AS line
  FROM pg_attribute JOIN pg_class c ON c.oid = attrelid
  LEFT JOIN pg_attrdef ON adrelid = attrelid AND adnum = attnum
  WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND attnum > 0
    AND NOT attisdropped AND relname <> 'applied_migrations'
  UNION ALL SELECT enumtypid::regtype || ' ' || enumlabel FROM pg_enum ORDER BY 1`

const KEYS = `
  SELECT indexdef AS line FROM pg_indexes WHERE schemaname = 'public'
  UNION ALL SELECT conrelid::regclass || ' ' || pg_get_constraintdef(oid) FROM pg_constraint
  WHERE contype = 'f'`

test("the migrations give the schema's very columns, and all of its indexes and keys", async () => {
  const wanted = await createPglite()
  afterTest(() => wanted.close())
  await wanted.exec(fromPrisma("sqlSince"))
  const migrated = await memoryDatabase()
  afterTest(migrated.close)
  const lines = async (from: { query(sql: string): Promise<{ rows: any[] }> }, sql: string) =>
    (await from.query(sql)).rows.map((row) => row.line)

  expect(await lines(migrated.pool, COLUMNS)).toEqual(await lines(wanted, COLUMNS))
  const keys = await lines(migrated.pool, KEYS)
  expect((await lines(wanted, KEYS)).filter((key) => !keys.includes(key))).toEqual([])
})

test("the snapshot that the next migration starts from is the schema", () => {
  const meaning = (schema: string) =>
    schema
      .replace(/\/\/.*/g, "")
      .split(/\s+/)
      .join(" ")
  const snapshot = readFileSync(join(PACKAGE_ROOT, "backend/prisma/schema.snapshot"), "utf8")
  expect(meaning(snapshot)).toBe(meaning(fromPrisma("currentSchema")))
})

describeOnPostgres("nodes that start together", () => {
  test("all start, and each migration runs once", async () => {
    const { url, drop } = await emptyPostgres()
    afterTest(drop)
    const open = () => openDatabase({ dataDir: "", databaseUrl: url })
    const nodes = await Promise.all([open(), open(), open(), open()])
    for (const node of nodes) afterTest(node.close)
    const { rows } = await nodes[0].pool.query("SELECT name FROM applied_migrations ORDER BY id")
    expect(rows.map((row) => row.name)).toEqual(migrationNames())
  })
})
