import type { Tx } from "../../database/client"

/**
 * Waits for any shift that is being created, and holds back the next, so that a change of currency
 * cannot miss the organisation's first shift.
 */
export async function lockSettings(tx: Tx, orgId: string): Promise<void> {
  await tx.$executeRaw`SELECT FROM "Organisation" WHERE id = ${orgId}::uuid FOR UPDATE`
}

/** Creates organisations one at a time, so that two strangers cannot both create the first. */
export async function lockNewOrganisations(tx: Tx): Promise<void> {
  await tx.$executeRaw`SELECT pg_advisory_xact_lock(hashtext('new organisation'))`
}
