import { existsSync } from "node:fs"

import type { Settings } from "../config"
import { embeddedPath } from "../dataFolder"
import { OperatorError } from "../operatorError"
import { openEngine } from "./database"
import type { Engine } from "./engine"
import { appliedMigrations } from "./migrate"
import { refuseUnknownMigrations } from "./migrationNames"

/**
 * Opens data as it is, for a command, even while a server runs on it. A mistyped setting must not
 * pass for an empty organisation, so nothing is created.
 */
export async function withExistingData<T>(
  settings: Settings,
  work: (engine: Engine, migrations: string[]) => Promise<T>,
): Promise<T> {
  const place = settings.databaseUrl ? "at DATABASE_URL" : `in ${settings.dataDir}`
  const nothingThere = new OperatorError(
    `There is no Shift Timesheet data ${place}. Use the same DATA_DIR and DATABASE_URL as the server.`,
  )
  if (!settings.databaseUrl && !existsSync(embeddedPath(settings.dataDir))) throw nothingThere
  const engine = await openEngine(settings, "borrow")
  try {
    const migrations = await engine.session(appliedMigrations)
    if (migrations.length === 0) throw nothingThere
    refuseUnknownMigrations("The database", migrations)
    return await work(engine, migrations)
  } finally {
    await engine.close()
  }
}
