import { existsSync, mkdirSync, readdirSync, rmSync } from "node:fs"
import { join } from "node:path"

import { DAY_MS } from "@core/rules/time"

import type { Config } from "../config"
import type { Engine } from "../database/engine"
import { appliedMigrations } from "../database/migrate"
import { migrationNames } from "../database/migrationNames"
import { OperatorError, reasonOf } from "../operatorError"
import { timeInName, writeBackup } from "./writeBackup"

// The embedded server's own backups. They hold the rows and the secret. Uploads never change, so
// they stay where they are.

const KEPT = { daily: 7, "before-upgrade": 3 }
type Kind = keyof typeof KEPT
type Place = Pick<Config, "backupDir" | "secret">

const nameOf = (kind: Kind, time: Date): string => `${kind}-${timeInName(time)}.tar.gz`

/** Oldest first. Any other file in the folder is the operator's, and is left alone. */
function listBackups(backupDir: string, kind: Kind): string[] {
  const pattern = new RegExp(`^${kind}-\\d{8}T\\d{6}Z\\.tar\\.gz$`)
  return (existsSync(backupDir) ? readdirSync(backupDir) : [])
    .filter((name) => pattern.test(name))
    .sort()
}

/** One that is dated ahead was made while the clock was wrong, so it is the first to go. */
function keepNewest(backupDir: string, kind: Kind, now: Date): string[] {
  const all = listBackups(backupDir, kind)
  const isAhead = (name: string): boolean => name > nameOf(kind, now)
  const inOrder = [...all.filter(isAhead), ...all.filter((name) => !isAhead(name))]
  for (const name of inOrder.slice(0, -KEPT[kind])) rmSync(join(backupDir, name))
  return inOrder.slice(-KEPT[kind])
}

async function makeBackup(engine: Engine, place: Place, kind: Kind, now: Date): Promise<string> {
  const { backupDir, secret } = place
  // A draft that is there already was left by a server that was killed.
  const draft = join(backupDir, ".draft")
  rmSync(draft, { recursive: true, force: true })
  mkdirSync(draft, { recursive: true, mode: 0o700 })
  const file = join(backupDir, nameOf(kind, now))
  await writeBackup(engine, { file, draft, madeAt: now, secret: () => secret })
  return file
}

/** Makes the day's backup unless there is one, and returns its path if it did. */
export async function backUpDaily(
  engine: Engine,
  place: Place,
  now: Date,
): Promise<string | undefined> {
  const { backupDir } = place
  const dayAgo = nameOf("daily", new Date(now.getTime() - DAY_MS))
  const isRecent = (name: string): boolean => name > dayAgo && name <= nameOf("daily", now)
  if (listBackups(backupDir, "daily").some(isRecent)) return undefined
  const file = await makeBackup(engine, place, "daily", now)

  // An upgrade's backup goes with the daily ones of its time, so that a deleted account does too.
  const [oldest = "", ...later] = keepNewest(backupDir, "daily", now)
  if (later.length + 1 === KEPT.daily) {
    const limit = oldest.replace("daily", "before-upgrade")
    for (const name of listBackups(backupDir, "before-upgrade")) {
      if (name < limit && oldest <= nameOf("daily", now)) rmSync(join(backupDir, name))
    }
  }
  return file
}

export async function backUpBeforeUpgrade(engine: Engine, place: Place): Promise<void> {
  const applied = await engine.session(appliedMigrations)
  if (applied.length === 0 || applied.length >= migrationNames().length) return
  const now = new Date()
  await makeBackup(engine, place, "before-upgrade", now).catch((error: unknown) => {
    const reason = reasonOf(error).replace(/\.$/, "")
    throw new OperatorError(
      `The database was not upgraded, because it could not be backed up to BACKUP_DIR first: ${reason}.`,
    )
  })
  keepNewest(place.backupDir, "before-upgrade", now)
}
