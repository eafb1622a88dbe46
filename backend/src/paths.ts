import { join } from "node:path"

/** The checkout or the installed package. The bundle in dist/server is as deep as this file. */
export const PACKAGE_ROOT = join(__dirname, "..", "..")

export const MIGRATIONS_DIR = join(PACKAGE_ROOT, "backend", "prisma", "migrations")
