import { readdirSync } from "node:fs"
import { basename } from "node:path"

import { OperatorError } from "../operatorError"
import { MIGRATIONS_DIR } from "../paths"

/** This release's migrations, in the order in which they run. */
export function migrationNames(): string[] {
  return readdirSync(MIGRATIONS_DIR)
    .filter((file) => file.endsWith(".sql"))
    .sort()
    .map((file) => basename(file, ".sql"))
}

export function refuseUnknownMigrations(what: string, applied: string[]): void {
  const known = migrationNames()
  const unknown = applied.find((name) => !known.includes(name))
  if (unknown) {
    throw new OperatorError(
      `${what} was written by a newer release (this one has no migration ${unknown}). Upgrade to open it.`,
    )
  }
}
