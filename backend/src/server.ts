import { once } from "node:events"
import { createServer, type Server, type ServerResponse } from "node:http"
import type { AddressInfo } from "node:net"

import { createApp } from "./app"
import { type Config, listeningUrl } from "./config"
import type { Context } from "./context"
import { type Database, openDatabase } from "./database/database"
import { allJobs } from "./jobs/allJobs"
import { dailyBackupJob } from "./jobs/backup.jobs"
import { type Job, schedule } from "./jobs/schedule"
import { type Gateways, openContext } from "./openContext"
import { codeOf, OperatorError, reasonOf } from "./operatorError"
import { attachSockets } from "./realtime/sockets"
import { watchClock } from "./services/shared/clockWatch"
import { loadZoneRules } from "./zoneRules"

/** How long requests under way get to finish. Docker sends SIGKILL after 10 s. */
const DRAIN_MS = 8_000
/** Longer than a proxy keeps an idle connection (commonly 60 s), so that the proxy hangs up first. */
const KEEP_ALIVE_MS = 65_000
/** A 20 MB upload on a poor signal is slow, so only silence ends a request early. */
const REQUEST_MS = 60 * 60_000
const SILENCE_MS = 120_000
/** Everyone's phone reconnects at once after a restart. */
const BACKLOG = 4096

export interface Overrides extends Gateways {
  /** Stays open when the server closes. */
  database?: Database
  jobs?: Job[]
}

export interface RunningServer {
  url: string
  ctx: Context
  /** Finishes the requests and jobs under way, then lets go of everything. */
  close(): Promise<void>
}

async function listen(http: Server, { host, port }: Config): Promise<string> {
  try {
    await once(http.listen({ host, port, backlog: BACKLOG }), "listening")
  } catch (error) {
    throw new OperatorError(
      codeOf(error) === "EADDRINUSE"
        ? `Port ${port} on ${host} is in use. Stop what is using it, or set PORT to another.`
        : `Cannot listen on HOST ${host} and PORT ${port}: ${reasonOf(error)}.`,
    )
  }
  return listeningUrl(host, (http.address() as AddressInfo).port)
}

/** Returns a function that stops listening and waits for the requests under way. */
function drainable(http: Server): () => Promise<void> {
  http.on("request", (_request, response: ServerResponse) => {
    response.on("close", () => http.listening || http.closeIdleConnections())
  })
  return async () => {
    const deadline = setTimeout(() => http.closeAllConnections(), DRAIN_MS)
    await new Promise((resolve) => http.close(resolve))
    clearTimeout(deadline)
  }
}

export async function startServer(
  config: Config,
  overrides: Overrides = {},
): Promise<RunningServer> {
  await loadZoneRules()
  const database = overrides.database ?? (await openDatabase(config))
  const closeDatabase = async (): Promise<void> => {
    if (!overrides.database) await database.close()
  }
  try {
    const ctx = await openContext({ ...config }, database, overrides)
    const toRun = overrides.jobs ?? [
      ...allJobs,
      ...(config.databaseUrl ? [] : [dailyBackupJob(database)]),
    ]
    if (toRun.some(({ irreversible }) => irreversible)) await watchClock(ctx)
    const limits = { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_MS }
    const http = createServer(limits, createApp(ctx)).setTimeout(SILENCE_MS)
    const drain = drainable(http)
    const url = await listen(http, config)
    // With PORT=0 the default address is known only now.
    if (config.publicUrl === listeningUrl(config.host, 0)) ctx.config.publicUrl = url
    const sockets = attachSockets(ctx, http)
    const jobs = schedule(ctx, toRun)

    let closing: Promise<void> | undefined
    const close = async (): Promise<void> => {
      await Promise.all([drain(), sockets.close(), jobs.stop()])
      await ctx.mail.close()
      ctx.push.close()
      await closeDatabase()
    }
    return { url, ctx, close: () => (closing ??= close()) }
  } catch (error) {
    await closeDatabase()
    throw error
  }
}
