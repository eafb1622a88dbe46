import type { Tx } from "../../database/client"

/** Every app asks this while it waits for the server to come back, so it touches no table. */
export async function reachDatabase(db: Tx): Promise<void> {
  await db.$queryRaw`SELECT 1`
}
