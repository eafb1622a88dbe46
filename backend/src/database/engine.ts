import type { ClientBase, Pool } from "pg"

/** A dump is an outline, and then the rows of each table in batches. */
export type DumpPart =
  | { kind: "outline"; migrations: string[]; tables: string[]; sequences: Record<string, string> }
  | { kind: "rows"; table: string; count: number; json: string }

export type DumpReader = (part: DumpPart) => Promise<void>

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
  /** Reads every table as it stood at one instant, while other work carries on. */
  dump(read: DumpReader): Promise<void>
  close(): Promise<void>
}

export function inTransaction<T>(
  engine: Pick<Engine, "session">,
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
