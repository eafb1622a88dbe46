import { Prisma, type Tx } from "../../database/client"
import type { JobRole } from "../../generated/prisma/client"
import type { Actor } from "../shared/actor"
import { only } from "../shared/only"

/**
 * Returns the organisation's time zone. A change of currency waits for this lock, and then finds
 * that the organisation has a shift.
 */
export async function holdOrganisation(tx: Tx, orgId: string): Promise<string> {
  const rows = await tx.$queryRaw<{ timezone: string }[]>`
    SELECT timezone FROM "Organisation" WHERE id = ${orgId}::uuid FOR KEY SHARE`
  return only(rows).timezone
}

/** Reads a job role, and keeps its rates from changing until the commit. */
export async function holdJobRole(tx: Tx, orgId: string, id: string): Promise<JobRole> {
  return only(
    await tx.$queryRaw<JobRole[]>`
      SELECT * FROM "JobRole" WHERE id = ${id}::uuid AND "orgId" = ${orgId}::uuid FOR SHARE`,
  )
}

/** Locks those of the shifts that exist in the organisation, and returns their ids. */
export async function lockShifts(tx: Tx, orgId: string, ids: string[]): Promise<string[]> {
  const locked = await tx.$queryRaw<{ id: string }[]>`
    SELECT id FROM "Shift" WHERE "orgId" = ${orgId}::uuid AND id = ANY (${ids}::uuid[])
    ORDER BY id FOR NO KEY UPDATE`
  return locked.map(({ id }) => id)
}

/** Locks the shifts still to be worked that were offered to the person, and returns their ids. */
export async function lockOfferedShifts(
  tx: Tx,
  { orgId, userId }: Actor,
  jobRoles?: string[],
): Promise<string[]> {
  const locked = await tx.$queryRaw<{ id: string }[]>`
    SELECT s.id FROM "Shift" s JOIN "Offer" f ON f."shiftId" = s.id AND f."userId" = ${userId}::uuid
    WHERE s."orgId" = ${orgId}::uuid AND s.status IN ('offered', 'filled')
      ${jobRoles ? Prisma.sql`AND s."jobRoleId" = ANY (${jobRoles}::uuid[])` : Prisma.empty}
    ORDER BY s.id FOR NO KEY UPDATE OF s`
  return locked.map(({ id }) => id)
}

/** Locks shifts that have ended but are not yet marked so, skipping those that another node holds. */
export async function claimEndedShifts(tx: Tx, now: Date, limit: number): Promise<string[]> {
  const ended = await tx.$queryRaw<{ id: string }[]>`
    SELECT id FROM "Shift" WHERE status IN ('offered', 'filled') AND "endsAt" <= ${now}
    ORDER BY "endsAt" LIMIT ${limit} FOR NO KEY UPDATE SKIP LOCKED`
  return ended.map(({ id }) => id)
}
