import { spawnSync } from "node:child_process"
import { join } from "node:path"

export const ROOT = join(import.meta.dirname, "..", "..")

/** Keeps the build tools from calling home. */
const QUIET = {
  CHECKPOINT_DISABLE: "1",
  PRISMA_HIDE_UPDATE_MESSAGE: "1",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  SCARF_ANALYTICS: "false",
}

/** Runs a program to its end and returns what it printed. A failure ends this process too. */
export function run(program, args, { cwd = ROOT, env = {}, stdio = "inherit" } = {}) {
  const result = spawnSync(program, args, {
    cwd,
    stdio,
    encoding: "utf8",
    env: { ...process.env, ...QUIET, ...env },
  })
  if (result.status !== 0) {
    const printed = [result.error?.message, result.stdout, result.stderr].filter(Boolean)
    console.error(...printed, `\nFailed: ${program} ${args.join(" ")}`)
    process.exit(result.status ?? 1)
  }
  return result.stdout
}

/** Runs an installed package's command. */
export function runTool(name, args, options) {
  return run(join(ROOT, "node_modules", ".bin", name), args, options)
}
