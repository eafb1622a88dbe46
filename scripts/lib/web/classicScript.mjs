// esbuild can split only into ES modules, but Chromium reuses far more compiled code for a classic
// script: as modules, a signed-in start took half as long again. So the modules that are needed at
// once are joined into one classic script, and the later ones take what they share from it.
import { rmSync } from "node:fs"
import { basename, join } from "node:path"

import { build } from "esbuild"

const SHARED = "globalThis.firstScriptModules"

/** The names of the entry and of all that it imports at once, the entry first. */
function firstModules(outputs, entry) {
  const files = new Set(Object.keys(outputs).filter((file) => outputs[file].entryPoint === entry))
  for (const file of files) {
    for (const { path, kind } of outputs[file].imports) {
      if (kind === "import-statement") files.add(path)
    }
  }
  return [...files].map((file) => basename(file))
}

/** Resolves an import of one of `names` as `resolve` says. Any other stays an import. */
function linking(names, resolve) {
  return {
    name: "linking",
    setup(bundler) {
      bundler.onResolve({ filter: /./ }, ({ path, kind }) => {
        if (kind === "entry-point") return undefined
        return names.includes(basename(path)) ? resolve(basename(path)) : { external: true }
      })
      bundler.onLoad({ filter: /./, namespace: "shared" }, ({ path }) => ({
        contents: `module.exports = ${SHARED}[${names.indexOf(path) - 1}]`,
      }))
    },
  }
}

/** Rewrites a split build in `folder`, and returns the name of the script that the page loads. */
export async function joinFirstModules(folder, { outputs }, entry, options) {
  const first = firstModules(outputs, entry)
  const [main, ...shared] = first
  const later = Object.keys(outputs)
    .map((file) => basename(file))
    .filter((name) => name.endsWith(".js") && !first.includes(name))
  const inPlace = { ...options, bundle: true, allowOverwrite: true }
  const contents = `
    ${shared.map((name, index) => `import * as shared${index} from "${name}"`).join("\n")}
    import "${main}"
    ${SHARED} = [${shared.map((_, index) => `shared${index}`)}]`

  await Promise.all([
    build({
      ...inPlace,
      stdin: { contents },
      outfile: join(folder, main),
      format: "iife",
      banner: { js: '"use strict";' },
      plugins: [linking(first, (name) => ({ path: join(folder, name) }))],
    }),
    build({
      ...inPlace,
      entryPoints: later.map((name) => join(folder, name)),
      outdir: folder,
      format: "esm",
      plugins: [linking(first, (name) => ({ path: name, namespace: "shared" }))],
    }),
  ])
  for (const name of shared) rmSync(join(folder, name))
  return main
}
