import {
  chmodSync,
  copyFileSync,
  linkSync,
  mkdirSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs"
import { mkdir, writeFile } from "node:fs/promises"
import { dirname, join } from "node:path"

import type { Engine } from "../database/engine"
import { flush } from "../dataFolder"
import { diskFullError, hasRoom, isDiskFull } from "../disk"
import { codeOf } from "../operatorError"
import { BACKUP_FORMAT, filesIn, type Manifest } from "./archive"

/** Links where it can and copies where it cannot. A running server may sweep a file meanwhile. */
function gatherUploads(uploadsDir: string, into: string): void {
  const whole = filesIn(uploadsDir).filter((name) => dirname(name) !== "incoming")
  for (const name of whole) {
    const [from, to] = [join(uploadsDir, name), join(into, name)]
    mkdirSync(dirname(to), { recursive: true })
    try {
      linkSync(from, to)
    } catch (error) {
      if (codeOf(error) !== "ENOENT") copyFileSync(from, to)
    }
  }
}

export interface BackupPlan {
  file: string
  /** An empty folder beside the file. It is removed afterwards. */
  draft: string
  madeAt: Date
  secret: () => string
  /** Left out, the backup holds no uploads. */
  uploadsDir?: string
  /** May refuse the database, before any rows are written. */
  checkMigrations?: (migrations: string[]) => void
}

/** Such as 20270301T080000Z, which sorts by time and suits any file system. */
export function timeInName(time: Date): string {
  return time.toISOString().replace(/[-:]|\.\d+/g, "")
}

async function writeRows(engine: Engine, plan: BackupPlan): Promise<Manifest> {
  const manifest: Manifest = {
    format: BACKUP_FORMAT,
    madeAt: plan.madeAt.toISOString(),
    migrations: [],
    tables: {},
    sequences: {},
    uploads: 0,
  }
  const folderOf = (table: string): string => join(plan.draft, "rows", table)
  await engine.dump(async (part) => {
    if (part.kind === "outline") {
      plan.checkMigrations?.(part.migrations)
      Object.assign(manifest, { migrations: part.migrations, sequences: part.sequences })
      for (const table of part.tables) {
        manifest.tables[table] = 0
        await mkdir(folderOf(table), { recursive: true })
      }
      return
    }
    // The disk may be the database's too, and a backup must not be what stops that.
    if (!(await hasRoom(plan.draft))) throw diskFullError(dirname(plan.file))
    const before = manifest.tables[part.table] ?? 0
    await writeFile(
      join(folderOf(part.table), `${String(before).padStart(12, "0")}.json`),
      part.json,
    )
    manifest.tables[part.table] = before + part.count
  })
  return manifest
}

/** The file appears whole or not at all. */
export async function writeBackup(engine: Engine, plan: BackupPlan): Promise<Manifest> {
  const { file, draft, uploadsDir } = plan
  try {
    const manifest = await writeRows(engine, plan)
    // A file is stored before its row, so gathering after the rows misses none that they name.
    mkdirSync(join(draft, "uploads"))
    if (uploadsDir) gatherUploads(uploadsDir, join(draft, "uploads"))
    manifest.uploads = filesIn(join(draft, "uploads")).length
    writeFileSync(join(draft, "manifest.json"), JSON.stringify(manifest, null, 2))
    writeFileSync(join(draft, "secret"), plan.secret())

    const archive = join(draft, "archive")
    const { create } = await import("tar")
    // Compressing holds the server's thread, so it is done in small pieces.
    const options = { gzip: true, portable: true, strict: true, jobs: 1, maxReadSize: 256 * 1024 }
    await create({ ...options, file: archive, cwd: draft }, [
      "manifest.json",
      "secret",
      "rows",
      "uploads",
    ])
    chmodSync(archive, 0o600)
    flush(archive)
    renameSync(archive, file)
    flush(dirname(file))
    return manifest
  } catch (error) {
    throw isDiskFull(error) ? diskFullError(dirname(file)) : error
  } finally {
    rmSync(draft, { recursive: true, force: true })
  }
}
