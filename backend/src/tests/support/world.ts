import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"

import { type Environment, readConfig } from "../../config"
import { allJobs } from "../../jobs/allJobs"
import { createLog } from "../../log"
import { type Overrides, type RunningServer, startServer } from "../../server"
import { builders } from "./builders"
import { emptyPostgres, memoryDatabase, POSTGRES_URL } from "./databases"
import { fakeClock, fakeMail } from "./fakes"
import { httpClient } from "./http"
import { socketClient } from "./socket"

export interface WorldOptions {
  /** Settings, by their environment names. With SMTP_URL, mail is really sent there. */
  env?: Environment
  now?: string | Date
  /** Whether the clock also moves by itself. */
  ticks?: boolean
  /** Keeps the embedded database in DATA_DIR, whatever TEST_DATABASE_URL says. */
  onDisk?: boolean
  overrides?: Overrides
}

/**
 * The real routes and socket on a database of their own, with a fake clock and fake mail. Jobs run
 * only by hand. The database is in memory, or on TEST_DATABASE_URL when that is set.
 */
export async function startWorld(options: WorldOptions = {}) {
  const { env = {}, now, ticks, onDisk, overrides } = options
  const folder = mkdtempSync(join(tmpdir(), "world-"))
  const postgres = POSTGRES_URL && !env.DATABASE_URL && !onDisk ? await emptyPostgres() : undefined
  const config = readConfig({
    PORT: "0",
    DATA_DIR: folder,
    DATABASE_URL: postgres?.url,
    RATE_LIMIT_SCALE: "1000",
    NEW_ORGANISATIONS: "anyone",
    MAIL_PER_MINUTE: "60000",
    ...env,
  })
  const database = config.databaseUrl || onDisk ? undefined : await memoryDatabase()
  const clock = fakeClock(now, { ticks })
  const mail = fakeMail()
  /** Every log line, parsed. Errors are printed too, since they explain a 500. */
  const logs: any[] = []
  const log = createLog("debug", {
    write(line) {
      const entry = JSON.parse(line)
      logs.push(entry)
      if (entry.level === "error") process.stderr.write(`${entry.msg}: ${entry.err?.stack}\n`)
    },
  })

  const started: RunningServer[] = []
  async function startNode(port = 0) {
    const gateways = { clock, log, database, mail: config.smtpUrl ? undefined : mail }
    const node = await startServer({ ...config, port }, { ...gateways, jobs: [], ...overrides })
    started.push(node)
    return node
  }
  let server = await startNode(config.port)

  return {
    ...builders({ url: () => server.url, db: () => server.ctx.db, clock }),
    clock,
    mail,
    logs,
    get url() {
      return server.url
    },
    get ctx() {
      return server.ctx
    },
    get db() {
      return server.ctx.db
    },
    withToken: (token: string) => httpClient(() => server.url, token),
    socket: (token?: string) => socketClient(server.url, token),
    runJobs: (name?: string) => runJobs(server, name),
    /** Stops the server and starts another at the same address. `whileDown` runs in between. */
    async restart(whileDown?: () => unknown) {
      await server.close()
      await whileDown?.()
      server = await startNode(Number(new URL(server.url).port))
    },
    async secondNode() {
      if (!config.databaseUrl) throw new Error("A second node needs PostgreSQL")
      const node = await startNode()
      const api = httpClient(() => node.url)
      return { ...node, api, runJobs: (name?: string) => runJobs(node, name) }
    },
    async close() {
      await Promise.all(started.map((node) => node.close()))
      await database?.close()
      await postgres?.drop()
      rmSync(folder, { recursive: true, force: true })
    },
  }
}

async function runJobs({ ctx }: RunningServer, name?: string) {
  const jobs = allJobs.filter((job) => name === undefined || job.name === name)
  if (jobs.length === 0) throw new Error(`There is no job named ${name}`)
  for (const job of jobs) await job.run(ctx)
}

export type World = Awaited<ReturnType<typeof startWorld>>
