import { existsSync } from "node:fs"

import type { Settings } from "../config"
import { embeddedPath } from "../dataFolder"
import { OperatorError } from "../operatorError"
import { openEngine } from "./database"
import type { Engine } from "./engine"
import { appliedMigrations } from "./migrate"
import { refuseUnknownMigrations } from "./migrationNames"

function nothingThere({ databaseUrl, dataDir }: Settings): OperatorError {
  const place = databaseUrl ? "at DATABASE_URL" : `in ${dataDir}`
  return new OperatorError(
    `There is no Shift Timesheet data ${place}. Use the same DATA_DIR and DATABASE_URL as the server.`,
  )
}

export function refuseUnusableData(settings: Settings, migrations: string[]): void {
  if (migrations.length === 0) throw nothingThere(settings)
  refuseUnknownMigrations("The database", migrations)
}

/**
 * Opens a database as it is, for a command, even while a server runs on it. A mistyped setting must
 * not pass for an empty database, so nothing is created.
 */
export async function withExistingEngine<T>(
  settings: Settings,
  work: (engine: Engine) => Promise<T>,
): Promise<T> {
  const isMissing = !settings.databaseUrl && !existsSync(embeddedPath(settings.dataDir))
  if (isMissing) throw nothingThere(settings)
  const engine = await openEngine(settings, "borrow")
  return work(engine).finally(() => engine.close())
}

export function withExistingData<T>(
  settings: Settings,
  work: (engine: Engine, migrations: string[]) => Promise<T>,
): Promise<T> {
  return withExistingEngine(settings, async (engine) => {
    const migrations = await engine.session(appliedMigrations)
    refuseUnusableData(settings, migrations)
    return work(engine, migrations)
  })
}
