import { DELETED_USER } from "@core/rules/chat"
import { isolate, shownName } from "@core/rules/text"

import { Prisma } from "../../database/client"

// A deleted account keeps its name on its timesheets only. All other lists name people with these.

/** The name of the membership `m` of the user `u`, or null for a deleted account. */
export const MEMBER_NAME_UNLESS_DELETED = Prisma.sql`
  CASE WHEN u."deletedAt" IS NULL THEN m."displayName" END`

export function publicName(name: string | null): string {
  return name === null ? DELETED_USER : shownName(name)
}

const MAX_NAMED = 50

/** "Ada, Bo and Cy". */
export function nameList(people: { name: string }[]): string {
  const names = people.slice(0, MAX_NAMED).map(({ name }) => isolate(shownName(name)))
  if (people.length > MAX_NAMED) names.push(`${people.length - MAX_NAMED} more`)
  return new Intl.ListFormat("en-GB").format(names)
}
