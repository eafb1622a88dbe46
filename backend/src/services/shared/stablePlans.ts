import { Prisma } from "../../database/client"

// PostgreSQL plans a prepared statement afresh whenever its values promise a cheaper plan, and
// planning can cost several times the run. It cannot see a value inside a sub-select, so a
// statement on a hot path that takes its values this way is planned once.

export function oneId(id: string): Prisma.Sql {
  return Prisma.sql`(SELECT ${id}::uuid)`
}

/** Follows `=`. For look-ups by an index, since the list is not hashed for use as a filter. */
export function anyOf(values: readonly string[], type: "uuid" | "text" = "uuid"): Prisma.Sql {
  const list = Prisma.raw(`${type}[]`)
  return Prisma.sql`ANY ((SELECT ${values}::${list})::${list})`
}
