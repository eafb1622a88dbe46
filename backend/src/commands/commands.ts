import { version } from "../../../package.json"
import type { Environment } from "../config"
import { OperatorError } from "../operatorError"

interface Command {
  /** `<required>` and `[optional]` arguments, then any `[--flag]`. */
  usage: string[]
  summary: string
  /** Gives the line to print when it is done. */
  run(env: Environment, values: string[], flags: string[]): Promise<string>
}

const COMMANDS: Record<string, Command> = {
  serve: {
    usage: [],
    summary: "Run the server",
    run: async (env) => (await import("./serve")).serve(env),
  },
  demo: {
    usage: [],
    summary: "Run it on a throw-away folder, with a sample organisation",
    run: async (env) => (await import("./demo")).demo(env),
  },
  backup: {
    usage: ["[file]"],
    summary: "Save the database, uploads and secret in one file",
    run: async (env, [file]) => (await import("../backup/backUp")).backUp(env, file),
  },
  restore: {
    usage: ["<file>", "[--replace]"],
    summary: "Load a backup; only --replace overwrites data",
    run: async (env, [file = ""], flags) =>
      (await import("../backup/restore")).restore(env, file, flags.includes("--replace")),
  },
  "test-mail": {
    usage: ["<email>"],
    summary: "Send one mail, and say what the mail server answered",
    run: async (env, [email = ""]) => (await import("./testMail")).testMail(env, email),
  },
  "clear-wait": {
    usage: ["<email>"],
    summary: "Let an address that must wait to sign in try again now",
    run: async (env, [email = ""]) => (await import("./people")).clearWait(env, email),
  },
  "appoint-manager": {
    usage: ["<organisation>", "<email>"],
    summary: "Make an account a manager of an organisation (name, id or join code)",
    run: async (env, [organisation = "", email = ""]) =>
      (await import("./people")).appoint(env, organisation, email),
  },
  "add-reviewer": {
    usage: [],
    summary: "Make a store reviewer's sign-in, with a lasting code and a sample organisation",
    run: async (env) => (await import("./people")).addReviewer(env),
  },
  "remove-reviewer": {
    usage: [],
    summary: "Remove that sign-in and the sample accounts",
    run: async (env) => (await import("./people")).removeReviewer(env),
  },
}

function help(): string {
  const rows = Object.entries(COMMANDS).map(
    ([name, { usage, summary }]) => `  ${[name, ...usage].join(" ").padEnd(40)}${summary}`,
  )
  return [
    "Usage: shift-timesheet <command>",
    "",
    ...rows,
    "",
    "Settings come from the environment: see docs/operations.md.",
  ].join("\n")
}

export async function runCommand(
  [name = "help", ...args]: string[],
  env: Environment,
): Promise<void> {
  if (name === "--version") return console.log(version)
  if (name === "help" || [name, ...args].some((arg) => arg === "--help" || arg === "-h")) {
    return console.log(help())
  }
  const command = Object.hasOwn(COMMANDS, name) ? COMMANDS[name] : undefined
  if (!command) throw new OperatorError(`There is no command "${name}". Try shift-timesheet help.`)

  const { usage } = command
  const flags = args.filter((arg) => arg.startsWith("--"))
  const values = args.filter((arg) => !flags.includes(arg))
  const fits =
    flags.every((flag) => usage.includes(`[${flag}]`)) &&
    values.length >= usage.filter((word) => word.startsWith("<")).length &&
    values.length <= usage.filter((word) => !word.startsWith("[--")).length
  if (!fits) throw new OperatorError(`Usage: ${["shift-timesheet", name, ...usage].join(" ")}`)
  console.log(await command.run(env, values, flags))
}
