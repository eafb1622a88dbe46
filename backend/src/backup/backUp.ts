import { existsSync, mkdtempSync } from "node:fs"
import { dirname, join, resolve } from "node:path"

import { type Environment, readConfig, readSettings } from "../config"
import { refuseUnusableData, withExistingEngine } from "../database/existing"
import { OperatorError, reasonOf } from "../operatorError"
import { describeContents } from "./archive"
import { timeInName, writeBackup } from "./writeBackup"

function draftFolderFor(file: string): string {
  try {
    return mkdtempSync(join(dirname(file), ".backup-"))
  } catch (error) {
    throw new OperatorError(`Cannot write ${file}: ${reasonOf(error)}.`)
  }
}

export async function backUp(env: Environment, name?: string): Promise<string> {
  const settings = readSettings(env)
  const madeAt = new Date()
  const file = resolve(name ?? `shift-timesheet-${timeInName(madeAt)}.tar.gz`)
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Name a new file.`)
  const manifest = await withExistingEngine(settings, async (engine) =>
    writeBackup(engine, {
      file,
      draft: draftFolderFor(file),
      madeAt,
      secret: () => readConfig(env).secret,
      uploadsDir: settings.uploadsDir,
      checkMigrations: (migrations) => refuseUnusableData(settings, migrations),
    }),
  )
  return `Saved ${file} (${describeContents(manifest)}). It holds everyone's data and the secret: keep it private.`
}
