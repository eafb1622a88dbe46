import { spawn } from "node:child_process"
import { join } from "node:path"

import { PACKAGE_ROOT } from "../../../backend/src/paths"
import { httpClient } from "../../../backend/src/tests/support/http"
import { afterTest, scratchFolder } from "../../../backend/src/tests/support/scratch"
import { until } from "../../../backend/src/tests/support/until"

export type Env = Record<string, string | undefined>

const BUILT = join(PACKAGE_ROOT, "dist", "server", "cli.js")
const START_PATIENCE_MS = 90_000

/** Runs the built `shift-timesheet` with only the settings given. It ends with the test. */
export function launch(args: string[], env: Env, program = BUILT) {
  const folder = scratchFolder()
  const child = spawn(program, args, {
    cwd: folder,
    env: {
      PATH: process.env.PATH,
      TMPDIR: folder,
      PORT: "0",
      RATE_LIMIT_SCALE: "1000",
      MAIL_PER_MINUTE: "60000",
      NEW_ORGANISATIONS: "anyone",
      ...env,
    },
  })
  const run = {
    /** All that it has printed, on both streams. */
    output: "",
    hasEnded: false,
    /** The exit code, or the signal that killed it. */
    ended: new Promise((resolve) =>
      child.on("close", (code, signal) => {
        run.hasEnded = true
        resolve(code ?? signal)
      }),
    ),
    signal: (name: NodeJS.Signals) => child.kill(name),
    stop(name: NodeJS.Signals = "SIGTERM") {
      child.kill(name)
      return run.ended
    },
  }
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding("utf8").on("data", (text) => (run.output += text))
  }
  afterTest(() => run.stop("SIGKILL"))
  return run
}

/** Runs a command to its end. */
export async function command(args: string[], env: Env, program?: string) {
  const run = launch(args, env, program)
  return { code: await run.ended, output: run.output.trim() }
}

export async function serve(env: Env, { program = BUILT, name = "serve" } = {}) {
  const run = launch([name], env, program)
  const ready = () => {
    if (run.hasEnded) throw new Error(`The server ended: ${run.output}`)
    return run.output.match(/is ready on (\S+)/)?.[1]
  }
  const url = await until(ready, () => `the server: ${run.output}`, START_PATIENCE_MS)
  return Object.assign(run, { url, api: httpClient(() => url) })
}

export type Served = Awaited<ReturnType<typeof serve>>
