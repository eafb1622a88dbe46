import {
  chmodSync,
  copyFileSync,
  existsSync,
  linkSync,
  mkdirSync,
  mkdtempSync,
  renameSync,
  rmSync,
  writeFileSync,
} from "node:fs"
import { dirname, join, resolve } from "node:path"

import { create } from "tar"

import { type Environment, readConfig, readSettings } from "../config"
import { inTransaction } from "../database/engine"
import { withExistingData } from "../database/existing"
import { flush } from "../dataFolder"
import { codeOf, OperatorError, reasonOf } from "../operatorError"
import { BACKUP_FORMAT, describeContents, filesIn, type Manifest } from "./archive"
import { dumpRows } from "./rows"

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

function draftFolderFor(file: string): string {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Name a new file.`)
  try {
    return mkdtempSync(join(dirname(file), ".backup-"))
  } catch (error) {
    throw new OperatorError(`Cannot write ${file}: ${reasonOf(error)}.`)
  }
}

export async function backUp(env: Environment, name?: string): Promise<string> {
  const settings = readSettings(env)
  const madeAt = new Date().toISOString()
  const file = resolve(name ?? `shift-timesheet-${madeAt.replace(/[-:]|\.\d+/g, "")}.tar.gz`)
  const draft = draftFolderFor(file)
  try {
    const contents = await withExistingData(settings, (engine) =>
      inTransaction(engine, (client) => dumpRows(client, join(draft, "rows"))),
    )
    // A file is stored before its row, so gathering after the rows misses none that they name.
    mkdirSync(join(draft, "uploads"))
    gatherUploads(settings.uploadsDir, join(draft, "uploads"))
    const uploads = filesIn(join(draft, "uploads")).length
    const manifest: Manifest = { format: BACKUP_FORMAT, madeAt, ...contents, uploads }
    writeFileSync(join(draft, "manifest.json"), JSON.stringify(manifest, null, 2))
    writeFileSync(join(draft, "secret"), readConfig(env).secret)

    const archive = join(draft, "archive")
    await create({ file: archive, cwd: draft, gzip: true, portable: true, strict: true }, [
      "manifest.json",
      "secret",
      "rows",
      "uploads",
    ])
    chmodSync(archive, 0o600)
    flush(archive)
    renameSync(archive, file)
    flush(dirname(file))
    return `Saved ${file} (${describeContents(manifest)}). It holds everyone's data and the secret: keep it private.`
  } finally {
    rmSync(draft, { recursive: true, force: true })
  }
}
