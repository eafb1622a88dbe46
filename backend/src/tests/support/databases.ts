import { createHash, randomUUID } from "node:crypto"
import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from "node:fs"
import { dirname, join } from "node:path"

import { Client } from "pg"

import { dependencies } from "../../../../package.json"
import { openDatabase, toDatabase } from "../../database/database"
import { servePglite } from "../../database/embedded"
import { migrationNames } from "../../database/migrationNames"
import { createPglite } from "../../database/pglite"
import { MIGRATIONS_DIR, PACKAGE_ROOT } from "../../paths"

export const POSTGRES_URL = process.env.TEST_DATABASE_URL || undefined

/** Setting PGlite up takes seconds, so a migrated image is kept for each set of migrations. */
async function migratedImage() {
  const hash = createHash("sha256").update(dependencies["@electric-sql/pglite"])
  for (const name of migrationNames()) {
    hash.update(name).update(readFileSync(join(MIGRATIONS_DIR, `${name}.sql`)))
  }
  const file = join(PACKAGE_ROOT, "node_modules/.cache/test-database", `${hash.digest("hex")}.tar`)
  if (!existsSync(file)) {
    const pglite = await createPglite()
    const database = await toDatabase(await servePglite(pglite))
    const image = await pglite.dumpDataDir("none")
    await database.close()
    const draft = `${file}.${randomUUID()}`
    mkdirSync(dirname(file), { recursive: true })
    writeFileSync(draft, Buffer.from(await image.arrayBuffer()))
    renameSync(draft, file)
  }
  return new Blob([readFileSync(file)])
}

export async function memoryDatabase() {
  return toDatabase(await servePglite(await createPglite({ loadDataDir: await migratedImage() })))
}

export async function runSql(url: string, sql: string) {
  const client = new Client(url)
  await client.connect()
  return client.query(sql).finally(() => client.end())
}

/** A new database with no tables, on the server at `serverUrl`. */
export async function emptyPostgres(serverUrl = POSTGRES_URL!) {
  const name = `test_${randomUUID().replaceAll("-", "")}`
  await runSql(serverUrl, `CREATE DATABASE ${name}`)
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href
  return { url, drop: () => runSql(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`) }
}

/** A migrated database with no server: on TEST_DATABASE_URL when that is set, or in memory. */
export async function testDatabase() {
  if (!POSTGRES_URL) return memoryDatabase()
  const { url, drop } = await emptyPostgres()
  const database = await openDatabase({ dataDir: "", databaseUrl: url })
  return { ...database, close: () => database.close().finally(drop) }
}
