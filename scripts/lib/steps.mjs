// The steps from a fresh clone to a running server. Each is skipped when its inputs have not
// changed. Nothing here imports a package at the top, since none may be installed yet.
import { createHash } from "node:crypto"
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  writeFileSync,
} from "node:fs"
import { dirname, join } from "node:path"

import { generateClient } from "./prisma.mjs"
import { ROOT, run } from "./run.mjs"

export const SERVER_BUNDLE = join(ROOT, "dist", "server", "cli.js")

/** Inside a global install from a git URL, npm passes its own --global down. */
export const NPM_FLAGS = ["--global=false", "--ignore-scripts", "--loglevel=error"]

const NOT_BUILT_FROM = /(^|\/)(Tests|tests|generated)\//

function readJson(path) {
  return JSON.parse(readFileSync(join(ROOT, path), "utf8"))
}

/** Progress goes to stderr, so that a command's own output can be piped. */
async function announce(label, work) {
  const began = performance.now()
  console.error(`${label}…`)
  await work()
  console.error(`  done in ${Math.round((performance.now() - began) / 1000)} s`)
}

function fingerprint(inputs) {
  const hash = createHash("sha256")
  for (const input of ["package-lock.json", ...inputs]) {
    const path = join(ROOT, input)
    if (!existsSync(path)) continue
    const names = statSync(path).isDirectory() ? readdirSync(path, { recursive: true }) : [""]
    for (const name of names.filter((one) => !NOT_BUILT_FROM.test(one)).sort()) {
      const file = join(path, name)
      if (statSync(file).isFile()) hash.update(`${input}/${name}\0`).update(readFileSync(file))
    }
  }
  return hash.digest("hex")
}

/** Runs `work` unless `folder` was made from these very inputs, with this very setting. */
async function step(label, folder, inputs, work, setting = "") {
  const stamp = join(ROOT, folder, ".built-from")
  const wanted = fingerprint(inputs) + setting
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === wanted) return
  await announce(label, work)
  writeFileSync(stamp, wanted)
}

function refuseOldNode() {
  const oldest = readJson("package.json").engines.node.replace(">=", "")
  if (process.versions.node.localeCompare(oldest, "en", { numeric: true }) >= 0) return
  console.error(`Node ${oldest} or newer is needed, and this is ${process.versions.node}.`)
  process.exit(1)
}

function isInstalled() {
  const record = "node_modules/.package-lock.json"
  if (!existsSync(join(ROOT, record))) return false
  const installed = readJson(record).packages
  return Object.entries(readJson("package-lock.json").packages).every(
    ([path, { version, optional }]) => !path || optional || installed[path]?.version === version,
  )
}

/** The packages and the database client: all that the tests need. */
export async function setUp() {
  refuseOldNode()
  if (!isInstalled()) {
    const command = existsSync(join(ROOT, "node_modules")) ? ["install", "--no-save"] : ["ci"]
    // NODE_ENV=production would otherwise leave out the build tools.
    const flags = ["--include=dev", ...NPM_FLAGS]
    await announce("Installing packages (about a minute)", () =>
      run("npm", [...command, ...flags, "--prefix", ROOT], { stdio: ["ignore", 2, 2] }),
    )
  }
  const schema = ["backend/prisma/schema"]
  await step("Generating the database client", "backend/src/generated", schema, generateClient)
}

export async function buildServer() {
  await setUp()
  const inputs = ["package.json", "backend/src", "backend/prisma/schema", "core", "scripts/lib"]
  await step("Building the server", "dist/server", inputs, async () => {
    const { build } = await import("esbuild")
    const { outputFiles } = await build({
      absWorkingDir: ROOT,
      entryPoints: ["backend/src/cli.ts"],
      bundle: true,
      platform: "node",
      target: "node20",
      packages: "external",
      write: false,
    })
    const draft = `${SERVER_BUNDLE}.${process.pid}`
    mkdirSync(dirname(SERVER_BUNDLE), { recursive: true })
    writeFileSync(draft, outputFiles[0].contents, { mode: 0o755 })
    renameSync(draft, SERVER_BUNDLE)
  })
}

export async function buildWeb() {
  await setUp()
  const inputs = ["app", "assets", "console", "core", "public", "scripts", "index.tsx"]
  const work = () =>
    run(process.execPath, ["scripts/build-web", "--out", "dist/web"], { stdio: ["ignore", 2, 2] })
  await step("Building the app and the web app", "dist/web", inputs, work, process.env.WEB_COMPRESS)
}
