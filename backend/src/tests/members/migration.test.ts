import { readFileSync } from "node:fs"
import { join } from "node:path"

import { nameKeyOf } from "@core/rules/namesakes"

import { migrationNames } from "../../database/migrationNames"
import { createPglite } from "../../database/pglite"
import { MIGRATIONS_DIR } from "../../paths"
import { afterTest } from "../support/scratch"

const ORG = "00000000-0000-7000-8000-000000000000"
const THEN = "2026-06-01T00:00:00Z"

/** As version 0.1.0 stored them: the account's name, the search key, and what became of them. */
const PEOPLE = [
  ["Seán O’Neill", "sean o'neill", "active"],
  ["Sam Lee", "sam lee", "active"],
  ["SÁM LEE", "", "left"],
  ["Sam Lee (1)", "sam lee (1)", "active"],
  ["Sam Lee", "", "deleted"],
  ["\u200b", "\u200b", "active"],
]

test("members from 0.1.0 keep their names, and namesakes are numbered", async () => {
  const db = await createPglite()
  afterTest(() => db.close())
  const apply = (name) => db.exec(readFileSync(join(MIGRATIONS_DIR, `${name}.sql`), "utf8"))
  for (const name of migrationNames().filter((one) => one < "0007")) await apply(name)
  await db.query(
    `INSERT INTO "Organisation" VALUES ($1, 'Sample', 'AAAAAAAA', 'UTC', 'GBP', now())`,
    [ORG],
  )
  for (const [at, [name, key, state]] of PEOPLE.entries()) {
    const id = `${ORG.slice(0, -1)}${at}`
    const deletedAt = state === "deleted" ? THEN : null
    await db.query(
      `INSERT INTO "User" (id, email, name, "createdAt", "deletedAt") VALUES ($1, $2, $3, now(), $4)`,
      [id, deletedAt ? null : `${at}@example.com`, name, deletedAt],
    )
    await db.query(
      `INSERT INTO "Membership" ("orgId", "userId", role, "nameKey", active, "joinedAt", "leftAt")
       VALUES ($1, $2, 'staff', $3, $4, $5, $6)`,
      [
        ORG,
        id,
        key,
        state === "active",
        `2026-01-0${at + 1}T00:00:00Z`,
        state === "active" ? null : THEN,
      ],
    )
  }

  await apply("0007_members")
  const { rows } = await db.query(
    `SELECT name, "displayName", "nameKey" FROM "Membership" ORDER BY "userId"`,
  )
  expect(rows.map(Object.values)).toEqual([
    ["Seán O’Neill", "Seán O’Neill", nameKeyOf("Seán O’Neill")],
    ["Sam Lee", "Sam Lee (1)", "sam lee"],
    ["SÁM LEE", "SÁM LEE (2)", "sam lee"],
    ["Sam Lee (1)", "Sam Lee (3)", "sam lee"],
    ["Sam Lee", "Sam Lee", ""],
    ["", "Unnamed member", ""],
  ])
})
