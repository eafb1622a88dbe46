import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"

import { ROOT, runTool } from "./run.mjs"

export const PRISMA_DIR = join(ROOT, "backend", "prisma")

function prisma(args) {
  return runTool("prisma", args, { cwd: join(ROOT, "backend"), stdio: "pipe" })
}

export function generateClient() {
  prisma(["generate", "--no-hints"])
}

/** The schema folder as one text. */
export function currentSchema() {
  const folder = join(PRISMA_DIR, "schema")
  const files = readdirSync(folder).filter((file) => file.endsWith(".prisma"))
  return files
    .sort()
    .map((file) => readFileSync(join(folder, file), "utf8"))
    .join("\n")
}

/** The SQL that takes a database from `earlierSchema`, or from nothing, to the current schema. */
export function sqlSince(earlierSchema) {
  const folder = mkdtempSync(join(tmpdir(), "schema-"))
  const [earlier, current, sql] = ["a.prisma", "b.prisma", "diff.sql"].map((f) => join(folder, f))
  try {
    writeFileSync(earlier, earlierSchema ?? "")
    writeFileSync(current, currentSchema())
    const from = earlierSchema ? ["--from-schema-datamodel", earlier] : ["--from-empty"]
    prisma(["migrate", "diff", ...from, "--to-schema-datamodel", current, "--script", "-o", sql])
    return readFileSync(sql, "utf8")
  } finally {
    rmSync(folder, { recursive: true })
  }
}
