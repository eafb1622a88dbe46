import { DELETED_USER } from "@core/rules/chat"
import { shownName } from "@core/rules/text"

import { Prisma } from "../database/client"

// A deleted account keeps its name for its own hours. Everywhere else is named through these.

/** The name of the user `u`, or null for a deleted account. `publicName` words it. */
export const NAME_UNLESS_DELETED = Prisma.sql`CASE WHEN u."deletedAt" IS NULL THEN u.name END`

export function publicName(name: string | null): string {
  return name === null ? DELETED_USER : shownName(name)
}
