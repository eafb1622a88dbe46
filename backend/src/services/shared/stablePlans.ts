import { Prisma } from "../../database/client"

// PostgreSQL plans a prepared statement afresh whenever its values promise a cheaper plan, and
// planning can cost several times the run. It cannot see a value inside a sub-select, so a
// statement on a hot path that takes its values this way is planned once.

/** The same statement, with each of its instants, ids and limits in a sub-select. */
export function plannedOnce({ strings, values }: Prisma.Sql): Prisma.Sql {
  const hidden = values.map((value, at) => {
    if (value instanceof Date) return Prisma.sql`(SELECT ${value}::timestamptz)`
    if (strings[at]?.endsWith("LIMIT ")) return Prisma.sql`(SELECT ${value}::int)`
    const isId = /^::uuid(?!\[)/.test(strings[at + 1] ?? "")
    return isId ? Prisma.sql`(SELECT ${value}::uuid)` : value
  })
  return new Prisma.Sql(strings, hidden)
}

/** Follows `=`. For look-ups by an index, since the list is not hashed for use as a filter. */
export function anyOf(values: readonly string[], type: "uuid" | "text" = "uuid"): Prisma.Sql {
  const list = Prisma.raw(`${type}[]`)
  return Prisma.sql`ANY ((SELECT ${values}::${list})::${list})`
}
