import { randomInt } from "node:crypto"
import { once } from "node:events"
import { existsSync, readdirSync, rmSync } from "node:fs"
import { connect, createServer, type Server, type Socket } from "node:net"
import { join } from "node:path"
import { setTimeout as sleep } from "node:timers/promises"

import { codeOf } from "../operatorError"

// Whoever wants the folder listens on a socket of their own in it, and then tries everyone else's.
// The kernel closes a socket when its process dies, so neither a clock nor a process id is trusted.
// Two who arrive together see each other, and both step back for a random moment.

const ATTEMPTS = 4
const PREFIX = ".s.PGSQL."

/** Named as PostgreSQL names its sockets, so that pg can connect by folder and port. */
export function socketPath(folder: string, port: number): string {
  return join(folder, `${PREFIX}${port}`)
}

function isAlive(path: string): Promise<boolean> {
  return new Promise((resolve) => {
    const probe = connect(path, () => {
      probe.destroy()
      resolve(true)
    })
    probe.on("error", (error) => resolve(!["ECONNREFUSED", "ENOENT"].includes(codeOf(error) ?? "")))
  })
}

/** The port of a live socket other than `ownPort`. Dead ones are cleared away. */
async function findRival(folder: string, ownPort: number): Promise<number | undefined> {
  const ports = readdirSync(folder)
    .filter((name) => name.startsWith(PREFIX))
    .map((name) => Number(name.slice(PREFIX.length)))
  for (const port of ports.filter((other) => other !== ownPort)) {
    if (await isAlive(socketPath(folder, port))) return port
    rmSync(socketPath(folder, port), { force: true })
  }
  return undefined
}

export type LockResult = { lock: Server } | { ownerPort: number }

/** Takes the lock, which lasts until its server is closed, or says where its owner listens. */
export async function takeLock(
  folder: string,
  onVisitor: (socket: Socket) => void,
): Promise<LockResult> {
  for (let attempt = 1; ; attempt++) {
    const port = randomInt(1, 2 ** 31)
    const lock = createServer(onVisitor).listen(socketPath(folder, port))
    await once(lock, "listening")
    const ownerPort = await findRival(folder, port)
    // A rival may have cleared our socket away in the instant before it began to listen.
    if (ownerPort === undefined && existsSync(socketPath(folder, port))) return { lock }
    lock.close()
    if (ownerPort !== undefined && attempt >= ATTEMPTS) return { ownerPort }
    await sleep(randomInt(10, 100))
  }
}
