// One failure reaches a caller in several wrappings: as a Prisma code, as a raw query's error with
// the SQLSTATE in `meta`, as the driver adapter's error, or as pg's own. These read all of them.

const MAX_DEPTH = 5

/** Every code and adapter kind in an error and in the errors that it wraps. */
function marksOf(error: unknown, depth = 0): string[] {
  if (typeof error !== "object" || error === null || depth > MAX_DEPTH) return []
  const { code, originalCode, kind, meta, cause, driverAdapterError } = error as Record<
    string,
    unknown
  >
  return [
    ...[code, originalCode, kind].filter((mark) => typeof mark === "string"),
    ...[meta, cause, driverAdapterError].flatMap((inner) => marksOf(inner, depth + 1)),
  ]
}

function hasMark(error: unknown, pattern: RegExp): boolean {
  return marksOf(error).some((mark) => pattern.test(mark))
}

export function isUniqueViolation(error: unknown): boolean {
  return hasMark(error, /^(P2002|23505)$/)
}

export function isExclusionViolation(error: unknown): boolean {
  return hasMark(error, /^23P01$/)
}

/** A deadlock or a serialisation failure: nothing was written, and trying again is safe. */
export function isDeadlock(error: unknown): boolean {
  return hasMark(error, /^(P2034|40P01|40001)$/)
}

export function isDatabaseFull(error: unknown): boolean {
  return hasMark(error, /^53100$/)
}

/** The code that the pool gives to every failure to reach or keep a connection. */
export const CONNECTION_LOST = "DATABASE_CONNECTION_LOST"

// SQLSTATE classes: 53 out of disk, memory or connections; 57P shut down or starting;
// 25006 read-only, as a standby is during a failover.
const DOWN = new RegExp(`^(${CONNECTION_LOST}|P2024|P2037|53\\w{3}|57P\\w{2}|25006)$`)

/** The database cannot serve now, through no fault of the request. */
export function isDatabaseDown(error: unknown): boolean {
  return hasMark(error, DOWN)
}
