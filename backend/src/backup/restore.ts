import {
  copyFileSync,
  createReadStream,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
} from "node:fs"
import { dirname, join } from "node:path"
import { pipeline } from "node:stream/promises"
import { createGunzip } from "node:zlib"

import type { ClientBase } from "pg"
import { extract } from "tar"

import { type Environment, readSettings, type Settings } from "../config"
import { openEngine } from "../database/database"
import { inTransaction } from "../database/engine"
import { appliedMigrations, applyMigrations } from "../database/migrate"
import { refuseUnknownMigrations } from "../database/migrationNames"
import { runningNodes } from "../database/nodes"
import { flush, prepareDataFolder, secretPath, stampFolder, writeWhole } from "../dataFolder"
import { diskFullError, isDiskFull } from "../disk"
import { OperatorError, reasonOf } from "../operatorError"
import { BACKUP_FORMAT, describeContents, filesIn, type Manifest, manifestSchema } from "./archive"
import { holdsData, loadRows } from "./rows"

/** Unpacks the whole backup, and checks it, before any data is touched. */
async function unpack(file: string, into: string): Promise<Manifest & { secret: string }> {
  const damaged = (why: string): OperatorError =>
    new OperatorError(`${file} is not a whole Shift Timesheet backup: ${why}.`)
  const read = (name: string): string => readFileSync(join(into, name), "utf8")
  let stated: { format?: number }
  let secret: string
  try {
    const unpacker = extract({
      cwd: into,
      sync: true,
      strict: true,
      preserveOwner: false,
      filter: (_path, entry) => "type" in entry && entry.type === "File",
    })
    // Node's own gunzip reads to the end of the file, and so checks its length and checksum.
    await pipeline(createReadStream(file), createGunzip(), unpacker)
    stated = JSON.parse(read("manifest.json"))
    secret = read("secret")
  } catch (error) {
    throw isDiskFull(error) ? diskFullError(dirname(into)) : damaged(reasonOf(error))
  }
  if (Number(stated.format) > BACKUP_FORMAT) {
    throw new OperatorError(`${file} was written by a newer release. Upgrade to open it.`)
  }
  const { data: manifest } = manifestSchema.safeParse(stated)
  if (!manifest) throw damaged("its manifest cannot be read")
  refuseUnknownMigrations(file, manifest.migrations)
  if (filesIn(join(into, "uploads")).length !== manifest.uploads)
    throw damaged("uploads are missing")
  return { ...manifest, secret }
}

/** Leaves the database with none of our tables, or refuses. */
async function makeRoom(client: ClientBase, settings: Settings, replace: boolean): Promise<void> {
  if ((await runningNodes(client)).length > 0)
    throw new OperatorError("A server is using this database. Stop it first.")

  const place = settings.databaseUrl ? "The database at DATABASE_URL" : settings.dataDir
  const isOurs = (await appliedMigrations(client)).length > 0
  if (await holdsData(client)) {
    if (!isOurs)
      throw new OperatorError(`${place} holds another program's tables. Use an empty one.`)
    if (!replace) {
      throw new OperatorError(
        `${place} holds data already. Add --replace to overwrite it for good.`,
      )
    }
  }
  if (isOurs) await client.query("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
}

/** A file that is there already, as when an organisation moves to PostgreSQL in place, is left as it is. */
function placeUploads(from: string, uploadsDir: string, replace: boolean): void {
  const toCopy = filesIn(from).filter((name) => {
    const there = join(uploadsDir, name)
    if (!existsSync(there)) return true
    if (readFileSync(there).equals(readFileSync(join(from, name)))) return false
    if (replace) return true
    throw new OperatorError(`${there} differs from the backup's. Add --replace to overwrite it.`)
  })
  for (const name of toCopy) {
    const to = join(uploadsDir, name)
    mkdirSync(dirname(to), { recursive: true })
    copyFileSync(join(from, name), to)
    flush(to)
  }
}

export async function restore(env: Environment, file: string, replace: boolean): Promise<string> {
  const settings = readSettings(env)
  if (!existsSync(file)) throw new OperatorError(`There is no file ${file}.`)
  prepareDataFolder(settings)
  const draft = mkdtempSync(join(settings.dataDir, ".restore-"))
  try {
    const backup = await unpack(file, draft)
    const engine = await openEngine(settings, "refuse")
    // One transaction, so a restore that fails or is cut short leaves the old rows as they were.
    await inTransaction(engine, async (client) => {
      await makeRoom(client, settings, replace)
      await applyMigrations(client, backup.migrations.length)
      await loadRows(client, join(draft, "rows"), backup)
      await applyMigrations(client)
      placeUploads(join(draft, "uploads"), settings.uploadsDir, replace)
      if (!settings.databaseUrl) stampFolder(settings.dataDir)
    }).finally(() => engine.close())
    writeWhole(secretPath(settings.dataDir), backup.secret)

    const done = `Restored the backup of ${backup.madeAt} (${describeContents(backup)}).`
    return settings.secret && settings.secret !== backup.secret
      ? `${done} SECRET differs from the backup's, which is now in ${secretPath(settings.dataDir)}.`
      : done
  } finally {
    rmSync(draft, { recursive: true, force: true })
  }
}
