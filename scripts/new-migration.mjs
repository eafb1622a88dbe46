// Writes the next SQL migration from what changed in backend/prisma/schema, and regenerates the
// client. Usage: npm run migration -- add_shift_colour
import { readdirSync, readFileSync, writeFileSync } from "node:fs"
import { join, relative } from "node:path"

import { currentSchema, generateClient, PRISMA_DIR, sqlSince } from "./lib/prisma.mjs"

const name = process.argv[2] ?? ""
if (!/^[a-z][a-z0-9_]*$/.test(name)) {
  console.error("Name the migration in snake case: npm run migration -- add_shift_colour")
  process.exit(2)
}

// The schema as of the last migration. Prisma could only work that out with its native engine.
const snapshot = join(PRISMA_DIR, "schema.snapshot")
const folder = join(PRISMA_DIR, "migrations")
const last = Math.max(...readdirSync(folder).map((file) => parseInt(file, 10) || 0))
const file = join(folder, `${String(last + 1).padStart(4, "0")}_${name}.sql`)

writeFileSync(file, sqlSince(readFileSync(snapshot, "utf8")))
writeFileSync(snapshot, currentSchema())
generateClient()
console.log(`Wrote ${relative(".", file)}. Read it, and add what Prisma cannot say.`)
