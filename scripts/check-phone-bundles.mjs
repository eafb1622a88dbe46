// Exports the iOS and Android bundles, and fails if anything meant for the web app is in them.
import { readdirSync, readFileSync, rmSync } from "node:fs"
import { join } from "node:path"

import { ROOT, runTool } from "./lib/run.mjs"

const OUTPUT = join(ROOT, "dist", "phones")
const CONSOLE_FILES = /^\/?(console\/|backend\/|core\/contract\/(payroll|index)\.ts)/
const CONSOLE_WORDS = /chargeRate|charge rate|hours\.csv|\/profit/i

// Hermes's compiler is shipped for x64 only.
const bytecode = process.arch === "x64" ? [] : ["--no-bytecode"]
const platforms = ["ios", "android"]
const flags = [...platforms.flatMap((name) => ["-p", name]), "--source-maps", ...bytecode]
runTool("expo", ["export", ...flags, "--output-dir", OUTPUT])

const faults = []
for (const platform of platforms) {
  const folder = join(OUTPUT, "_expo", "static", "js", platform)
  const files = readdirSync(folder).map((name) => join(folder, name))
  const maps = files.filter((file) => file.endsWith(".map"))
  const sources = maps
    .flatMap((file) => JSON.parse(readFileSync(file, "utf8")).sources)
    .map((source) => source.replace(ROOT, ""))
  if (!sources.some((source) => /^\/?app\/app\.tsx$/.test(source))) {
    faults.push(`${platform}: the source map does not list the app, so it proves nothing`)
  }
  faults.push(...sources.filter((s) => CONSOLE_FILES.test(s)).map((s) => `${platform}: holds ${s}`))
  for (const bundle of files.filter((file) => !maps.includes(file))) {
    const word = readFileSync(bundle, "latin1").match(CONSOLE_WORDS)?.[0]
    if (word) faults.push(`${platform}: mentions "${word}"`)
  }
  console.log(`${platform}: ${sources.length} modules checked`)
}

// The native modules are devDependencies, so that the server's package does without them.
const { devDependencies } = JSON.parse(readFileSync(join(ROOT, "package.json"), "utf8"))
const ask = (...args) =>
  JSON.parse(runTool("expo-modules-autolinking", [...args, "--json"], { stdio: "pipe" }))
for (const platform of platforms) {
  const linked = [
    ...ask("resolve", "-p", platform === "ios" ? "apple" : platform).modules.map(
      (m) => m.packageName,
    ),
    ...Object.keys(ask("react-native-config", "-p", platform).dependencies),
  ]
  const native = Object.keys(devDependencies).filter((name) => {
    if (name === "jest-expo") return false // Its platform folders hold Jest presets.
    const files = readdirSync(join(ROOT, "node_modules", name))
    return files.includes(platform) || (platform === "ios" && files.includes("apple"))
  })
  faults.push(
    ...native.filter((n) => !linked.includes(n)).map((n) => `${platform}: ${n} is not linked`),
  )
  console.log(`${platform}: ${native.length} native modules checked for autolinking`)
}

rmSync(OUTPUT, { recursive: true })
if (faults.length > 0) {
  console.error(faults.join("\n"))
  process.exit(1)
}
