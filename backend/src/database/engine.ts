import type { ClientBase, Pool } from "pg"

/** A database that can be reached: the embedded one or a PostgreSQL server. */
export interface Engine {
  pool: Pool
  /** Runs long work, such as a migration or a backup, on one connection with no time limit. */
  session<T>(work: (client: ClientBase) => Promise<T>): Promise<T>
  /**
   * Calls `onPayload` for each NOTIFY on the channel, from any node. Notices sent while the
   * connection was down are lost, so `onRecovered` is called once it is back.
   */
  listen(
    channel: string,
    onPayload: (payload: string) => void,
    onRecovered?: () => void,
  ): Promise<void>
  close(): Promise<void>
}

export function inTransaction<T>(
  engine: Engine,
  work: (client: ClientBase) => Promise<T>,
): Promise<T> {
  return engine.session(async (client) => {
    await client.query("BEGIN")
    try {
      const result = await work(client)
      await client.query("COMMIT")
      return result
    } catch (error) {
      await client.query("ROLLBACK").catch(() => {})
      throw error
    }
  })
}
