// Runs a command with TEST_DATABASE_URL set: to a throw-away server, unless it is set already.
import { spawnSync } from "node:child_process"

import { startCluster } from "./cluster"

async function main([program, ...args]: string[]) {
  const cluster = process.env.TEST_DATABASE_URL ? undefined : await startCluster()
  // Ctrl-C ends the command; this process stays to remove the server.
  process.on("SIGINT", () => {})
  const env = { ...process.env, ...(cluster && { TEST_DATABASE_URL: cluster.url }) }
  process.exitCode = spawnSync(program, args, { env, stdio: "inherit" }).status ?? 1
  cluster?.remove()
}

void main(process.argv.slice(2))
