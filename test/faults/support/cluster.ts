import { execFileSync } from "node:child_process"
import { once } from "node:events"
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from "node:fs"
import { type AddressInfo, createServer } from "node:net"
import { tmpdir } from "node:os"
import { delimiter, join } from "node:path"

const DEBIAN_HOME = "/usr/lib/postgresql"

function programsFolder() {
  const debian = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort().reverse() : []
  const folder = [
    ...(process.env.PATH ?? "").split(delimiter),
    ...debian.map((version) => join(DEBIAN_HOME, version, "bin")),
  ].find((candidate) => existsSync(join(candidate, "initdb")))
  if (!folder) throw new Error("Install PostgreSQL 15 or newer, and put its initdb on PATH.")
  return folder
}

/** PostgreSQL refuses to run as root. */
function account() {
  if (process.getuid?.() !== 0) return undefined
  const id = (flag: string) => Number(execFileSync("id", [flag, "postgres"]))
  return { uid: id("-u"), gid: id("-g") }
}

export async function freePort() {
  const server = createServer().listen(0, "127.0.0.1")
  await once(server, "listening")
  const { port } = server.address() as AddressInfo
  await once(server.close(), "close")
  return port
}

/** A PostgreSQL server of one's own, on loopback, in a throw-away folder. */
export async function startCluster() {
  const folder = mkdtempSync(join(tmpdir(), "cluster-"))
  const user = account()
  if (user) chownSync(folder, user.uid, user.gid)
  const run = (program: string, ...args: string[]) =>
    execFileSync(join(programsFolder(), program), ["-D", join(folder, "data"), ...args], {
      ...user,
      cwd: folder,
      stdio: ["ignore", "ignore", "pipe"],
    })
  const port = await freePort()
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -c max_connections=200`
  let running = false

  const cluster = {
    url: `postgresql://postgres@127.0.0.1:${port}/postgres`,
    port,
    start() {
      run("pg_ctl", "start", "--wait", "-l", join(folder, "log"), "-o", settings)
      running = true
    },
    /** `immediate` is a crash: the next start replays the log. */
    stop(mode: "fast" | "immediate" = "fast") {
      run("pg_ctl", "stop", "--wait", "-m", mode)
      running = false
    },
    remove() {
      if (running) cluster.stop("immediate")
      rmSync(folder, { recursive: true, force: true })
    },
  }
  run("initdb", "-U", "postgres", "-A", "trust", "-E", "UTF8", "--no-locale", "--no-sync")
  cluster.start()
  return cluster
}

export type Cluster = Awaited<ReturnType<typeof startCluster>>
