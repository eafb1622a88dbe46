import { existsSync, readdirSync, statSync } from "node:fs"
import { join } from "node:path"

import { z } from "zod"

// A backup is a gzipped tar of manifest.json, secret, uploads/ and rows/<table>/<batch>.json.
// It holds rows, not database files, so it loads into either database and any later release.

export const BACKUP_FORMAT = 1

export const manifestSchema = z.object({
  format: z.number(),
  madeAt: z.string(),
  migrations: z.array(z.string()).min(1),
  /** How many rows each table has. */
  tables: z.record(z.string(), z.number()),
  /** The last value that each sequence gave. */
  sequences: z.record(z.string(), z.string()),
  uploads: z.number(),
})

export type Manifest = z.infer<typeof manifestSchema>

/** The paths, from `folder`, of the files at any depth in it. */
export function filesIn(folder: string): string[] {
  if (!existsSync(folder)) return []
  return readdirSync(folder, { recursive: true, encoding: "utf8" }).filter((name) =>
    statSync(join(folder, name), { throwIfNoEntry: false })?.isFile(),
  )
}

export function describeContents({ tables, uploads }: Manifest): string {
  const rows = Object.values(tables).reduce((sum, count) => sum + count, 0)
  return `rows: ${rows}, uploads: ${uploads}`
}
