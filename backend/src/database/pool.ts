import type { Socket } from "node:net"

import {
  Client,
  type ClientConfig,
  DatabaseError,
  Pool,
  type PoolClient,
  type PoolConfig,
  type QueryConfig,
  type QueryResult,
} from "pg"

import { reasonOf } from "../operatorError"
import { CONNECTION_LOST } from "./errors"

const MAX_STATEMENTS = 400
/** A longer list of values is a bulk write or an `IN` list, whose text seldom comes again. */
const MAX_STATEMENT_VALUES = 64

const forget = (): void => {}

type Query = string | QueryConfig

/**
 * Shaped like a server's error, so that Prisma passes its code on. Left alone, pg reports a lost
 * connection in many forms, several of them with no code at all.
 */
function connectionLost(cause: unknown): Error {
  return Object.assign(new Error(reasonOf(cause)), { code: CONNECTION_LOST, severity: "FATAL" })
}

/** After a failed statement, PostgreSQL takes COMMIT as ROLLBACK and reports no error. */
function nothingCommitted(): Error {
  const message = "The transaction was rolled back, because a statement in it had failed"
  return Object.assign(new DatabaseError(message, 0, "error"), { code: "25P02", severity: "ERROR" })
}

/** A statement's own failure, which leaves its connection fit for the next. */
function isStatementError(error: unknown): boolean {
  return error instanceof DatabaseError && !/^(08|57P|25P03)/.test(error.code ?? "")
}

/** Names the statements that Prisma sends, so that the server parses each once per connection. */
class PreparingClient extends Client {
  private readonly statements = new Map<string, string>()

  constructor(config?: ClientConfig & { connectMs?: number }) {
    super({ ...config, connectionTimeoutMillis: config?.connectMs })
    // A lost connection also fails the query in hand, and is reported there.
    this.on("error", () => {})
  }

  /** Set by the pool while the connection is in use. */
  declare release: PoolClient["release"]

  private latest: Promise<unknown> = Promise.resolve()

  /** In a transaction Prisma sends several at once, and pg has deprecated queueing them itself. */
  override query = ((query: Query, values?: unknown[]): Promise<QueryResult> => {
    const result = this.latest.then(() => this.send(query, values))
    this.latest = result.then(forget, forget)
    return result
  }) as Client["query"]

  private async send(query: Query, values?: unknown[]): Promise<QueryResult> {
    const prismaSql = typeof query === "string" ? undefined : query.text
    try {
      const result = await super.query(this.named(query), values)
      if (prismaSql === "COMMIT" && result.command !== "COMMIT") throw nothingCommitted()
      return result
    } catch (error) {
      // Prisma never gives back a connection whose transaction failed to end, so each outage would
      // leave the pool smaller, until nothing could be served.
      if (prismaSql === "COMMIT" || prismaSql === "ROLLBACK") {
        this.release(true)
        this.release = () => {}
      }
      throw isStatementError(error) ? error : connectionLost(error)
    }
  }

  private named(query: Query): Query {
    if (typeof query === "string") return query
    const count = query.values?.length ?? 0
    if (count === 0 || count > MAX_STATEMENT_VALUES) return query
    let name = this.statements.get(query.text)
    if (!name && this.statements.size < MAX_STATEMENTS) {
      name = `s${this.statements.size}`
      this.statements.set(query.text, name)
    }
    return { ...query, name }
  }
}

class SteadyPool extends Pool {
  override connect = ((): Promise<PoolClient> =>
    super.connect().catch((error: unknown) => {
      throw connectionLost(error)
    })) as Pool["connect"]

  /** pg's own drops the connection, and its prepared statements, after any refused statement. */
  override query = (async (query: Query, values?: unknown[]): Promise<QueryResult> => {
    const client = await this.connect()
    try {
      const result = await client.query(query, values)
      client.release()
      return result
    } catch (error) {
      const brokeConstraint = error instanceof DatabaseError && error.code?.startsWith("23")
      client.release(!brokeConstraint)
      throw error
    }
  }) as Pool["query"]
}

interface PoolOptions extends PoolConfig {
  /** Run on each new connection. */
  setUp: string
  /** The time allowed to open a connection. `connectionTimeoutMillis` limits the wait for one. */
  connectMs: number
  /** A connection in use that is silent for this long is given up as lost. */
  silenceMs?: number
}

export function createPool({ setUp, silenceMs, ...config }: PoolOptions): Pool {
  const pool = new SteadyPool({
    ...config,
    Client: PreparingClient,
    idleTimeoutMillis: 0,
    // Renewing connections clears out statements that are no longer used.
    maxLifetimeSeconds: 3600,
    onConnect: async (client) => {
      const socket = socketOf(client as PoolClient)
      socket.on("timeout", () => socket.destroy())
      socket.setTimeout(silenceMs ?? 0)
      await client.query(`SET TIME ZONE 'UTC'; SET jit = off; ${setUp}`)
    },
  })
  // An idle connection that is lost leaves the pool, and the next query opens another.
  pool.on("error", () => {})
  if (silenceMs) {
    pool.on("acquire", (client) => socketOf(client).setTimeout(silenceMs))
    pool.on("release", (_error, client) => socketOf(client).setTimeout(0))
  }
  return pool
}

export function socketOf(client: Client | PoolClient): Socket {
  return (client as Client).connection.stream as Socket
}
