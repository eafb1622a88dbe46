import { DAY_MS } from "@core/rules/time"

import { Prisma } from "../../database/client"

const IDLE_DAYS = 90
const LIFETIME_DAYS = 365

/** A session is live while it was created and last used after these times. */
export function sessionCutoffs(now: Date): { createdAfter: Date; usedAfter: Date } {
  return {
    createdAfter: new Date(now.getTime() - LIFETIME_DAYS * DAY_MS),
    usedAfter: new Date(now.getTime() - IDLE_DAYS * DAY_MS),
  }
}

/** Whether the session `s` is live. */
export function sessionIsLive(now: Date): Prisma.Sql {
  const { createdAfter, usedAfter } = sessionCutoffs(now)
  return Prisma.sql`s."createdAt" > ${createdAfter} AND s."lastUsedAt" > ${usedAfter}`
}
