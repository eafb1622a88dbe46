import type { Pool } from "pg"

import { readSettings } from "../../../backend/src/config"
import { withExistingData } from "../../../backend/src/database/existing"
import { emptyPostgres } from "../../../backend/src/tests/support/databases"
import { DAY } from "../../../backend/src/tests/support/fakes"
import { scratchFolder } from "../../../backend/src/tests/support/scratch"
import { startWorld, type World } from "../../../backend/src/tests/support/world"
import { type Cluster, startCluster } from "./cluster"
import type { Env } from "./program"

export const STORES = ["embedded", "PostgreSQL"] as const

/** Gives a file's tests the settings of a new, empty store of either kind. */
export function stores() {
  let cluster: Cluster | undefined
  afterAll(() => cluster?.remove())
  return async (kind: (typeof STORES)[number]): Promise<Env & { DATA_DIR: string }> => {
    if (kind === "embedded") return { DATA_DIR: scratchFolder() }
    cluster ??= await startCluster()
    return { DATA_DIR: scratchFolder(), DATABASE_URL: (await emptyPostgres(cluster.url)).url }
  }
}

/** Fills a store through the API, on a clock set back so that what it books can have ended. */
export async function seed<T>(env: Env, fill: (world: World) => Promise<T>, daysAgo = 2) {
  const world = await startWorld({ env, onDisk: true, now: new Date(Date.now() - daysAgo * DAY) })
  return fill(world).finally(world.close)
}

/** Looks into a store as a command does, whether or not a server is running on it. */
export function lookInto<T>(env: Env, look: (pool: Pool) => Promise<T>) {
  return withExistingData(readSettings(env), ({ pool }) => look(pool))
}
