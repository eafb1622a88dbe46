// To call a route, the app needs only its method, path and access, yet importing it builds every
// schema beside it. This plugin gives such imports plain data, worked out at build time, so that zod
// and the schemas load with the first form and not with the first frame.
import { readdirSync, readFileSync } from "node:fs"
import { createRequire } from "node:module"
import { basename, join } from "node:path"

import { build } from "esbuild"

import { ROOT } from "../run.mjs"

const CONTRACT = join(ROOT, "core", "contract")
/** A form takes a schema from its route, at once or through a variable. */
const READS_A_SCHEMA = /[rR]outes\.\w+\s*\.(body|query|reply)\b|=\s*\w*[rR]outes\b/

/** Every file of the contract, evaluated. */
async function loadContract() {
  const areas = readdirSync(CONTRACT)
    .filter((name) => name.endsWith(".ts"))
    .map((name) => basename(name, ".ts"))
  const { outputFiles } = await build({
    stdin: {
      contents: areas.map((area) => `export * as ${area} from "./${area}"`).join("\n"),
      resolveDir: CONTRACT,
    },
    bundle: true,
    platform: "node",
    packages: "external",
    write: false,
  })
  const module = {}
  new Function("module", "require", outputFiles[0].text)(module, createRequire(import.meta.url))
  return module.exports
}

const isPlainObject = (value) => value?.constructor === Object

function isData(value) {
  if (Array.isArray(value) || isPlainObject(value)) return Object.values(value).every(isData)
  return typeof value === "string" || typeof value === "boolean" || Number.isFinite(value)
}

/** An export as plain data, or undefined if it cannot be. */
function plainForm(name, value) {
  if (!name.endsWith("Routes")) return isData(value) ? value : undefined
  const routes = Object.entries(value).map(([key, { summary: _, ...route }]) => [
    key,
    Object.fromEntries(Object.entries(route).filter(([, field]) => isData(field))),
  ])
  return Object.fromEntries(routes)
}

/** The values, and not the types, that a file imports from `path`. */
function importedNames(source, path) {
  const lists = source.matchAll(new RegExp(`import \\{([^}]*)\\} from "${path}"`, "g"))
  return [...lists]
    .flatMap(([, list]) => list.split(","))
    .map((item) => item.trim().split(" ")[0])
    .filter((name) => name && name !== "type")
}

export const plainContract = {
  name: "plain-contract",
  async setup(bundler) {
    const contract = await loadContract()

    bundler.onResolve(
      { filter: /^@core\/contract\/\w+$/, namespace: "file" },
      ({ path, importer }) => {
        const area = basename(path)
        const source = readFileSync(importer, "utf8")
        const onlyCalls = !READS_A_SCHEMA.test(source)
        const names = importedNames(source, path)
        const willDo = (name) =>
          (onlyCalls || !name.endsWith("Routes")) &&
          plainForm(name, contract[area][name]) !== undefined
        return names.length > 0 && names.every(willDo)
          ? { path: area, namespace: "plain" }
          : undefined
      },
    )

    bundler.onLoad({ filter: /./, namespace: "plain" }, ({ path: area }) => ({
      contents: Object.entries(contract[area])
        .map(([name, value]) => [name, plainForm(name, value)])
        .filter(([, plain]) => plain !== undefined)
        .map(([name, plain]) => `export const ${name} = ${JSON.stringify(plain)}`)
        .join("\n"),
    }))
  },
}
