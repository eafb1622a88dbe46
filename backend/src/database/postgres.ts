import { setTimeout as sleep } from "node:timers/promises"

import { Client, escapeIdentifier } from "pg"

import { OperatorError, reasonOf } from "../operatorError"
import { dumpInTransaction } from "./dump"
import type { Engine } from "./engine"
import { refuseOddNode } from "./nodes"
import { createPool, socketOf } from "./pool"

const POOL_SIZE = 10
const OLDEST_MAJOR = 15
const CONNECT_TIMEOUT_MS = 3_000
/** Both are under the app's 15 s, so that it hears a refusal before it gives up. */
const QUEUE_TIMEOUT_MS = 10_000
const SILENCE_MS = 10_000
const RELISTEN_MS = 250

async function connect(connectionString: string, application_name?: string): Promise<Client> {
  const client = new Client({
    connectionString,
    application_name,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  })
  client.on("error", () => {})
  await client.connect()
  return client
}

async function refuseUnfitServer(client: Client): Promise<void> {
  const { rows } = await client.query(
    `SELECT current_setting('server_version_num')::int / 10000 AS major,
              current_setting('server_encoding') AS encoding`,
  )
  const { major, encoding } = rows[0]
  if (major < OLDEST_MAJOR) {
    throw new OperatorError(
      `DATABASE_URL is PostgreSQL ${major}; ${OLDEST_MAJOR} or newer is needed.`,
    )
  }
  if (encoding !== "UTF8") {
    throw new OperatorError(
      `The database at DATABASE_URL is encoded in ${encoding}; it must be UTF8.`,
    )
  }
}

/** Listens on a connection of its own, and opens another whenever that one is lost. */
async function keepListening(
  open: () => Promise<Client>,
  channel: string,
  onPayload: (payload: string) => void,
  onRecovered: () => void,
): Promise<() => void> {
  let stopped = false

  async function subscribe(): Promise<Client> {
    const client = await open()
    const socket = socketOf(client)
    // A cut network ends no connection, so a quiet one is asked to answer, and dropped if it won't.
    let asked = false
    socket.setTimeout(SILENCE_MS).on("timeout", () => {
      if (asked) return void socket.destroy()
      asked = true
      client.query("SELECT 1").then(
        () => (asked = false),
        () => socket.destroy(),
      )
    })
    client.on("notification", ({ payload }) => onPayload(payload ?? ""))
    await client.query(`LISTEN ${escapeIdentifier(channel)}`).catch((error: unknown) => {
      socket.destroy()
      throw error
    })
    client.once("end", () => void resubscribe())
    return client
  }

  async function resubscribe(): Promise<void> {
    while (!stopped) {
      const client = await subscribe().catch(() => sleep(RELISTEN_MS, undefined))
      if (!client) continue
      current = client
      return stopped ? void client.end() : onRecovered()
    }
  }

  let current = await subscribe()
  return () => {
    stopped = true
    void current.end()
  }
}

/** A server gives its `nodeName`, and a command gives none. */
export async function openPostgres(url: string, nodeName?: string): Promise<Engine> {
  const open = (): Promise<Client> => connect(url, nodeName)
  const first = await open().catch((error: unknown) => {
    throw new OperatorError(`The database at DATABASE_URL cannot be reached: ${reasonOf(error)}.`)
  })
  try {
    await refuseUnfitServer(first)
    if (nodeName) await refuseOddNode(first, nodeName)
  } finally {
    await first.end()
  }

  const pool = createPool({
    connectionString: url,
    application_name: nodeName,
    max: POOL_SIZE,
    connectionTimeoutMillis: QUEUE_TIMEOUT_MS,
    connectMs: CONNECT_TIMEOUT_MS,
    silenceMs: SILENCE_MS,
    // Frees the row locks of a node that vanished in mid-transaction.
    setUp: "SET idle_in_transaction_session_timeout = '30s'",
  })
  const stops: (() => void)[] = []
  const engine: Engine = {
    pool,
    dump: (read) => dumpInTransaction(engine, read),
    async session(work) {
      const client = await open()
      try {
        await client.query("SET TIME ZONE 'UTC'")
        return await work(client)
      } finally {
        await client.end()
      }
    },
    async listen(channel, onPayload, onRecovered = () => {}) {
      stops.push(await keepListening(open, channel, onPayload, onRecovered))
    },
    async close() {
      for (const stop of stops) stop()
      await pool.end()
    },
  }
  return engine
}
