import { createRequire } from "node:module"

import { ROOT } from "../run.mjs"

const require = createRequire(import.meta.url)

/**
 * React is published as CommonJS, so each of the hundreds of files that import it would copy all of
 * its exports at start-up. This gives them one ES module to share.
 */
export const reactAsModule = {
  name: "react-as-module",
  setup(bundler) {
    bundler.onResolve({ filter: /^react(\/jsx-runtime)?$/ }, ({ path, kind }) =>
      kind === "import-statement" ? { path, namespace: "as-module" } : undefined,
    )
    bundler.onLoad({ filter: /./, namespace: "as-module" }, ({ path }) => ({
      resolveDir: ROOT,
      contents: `
        const library = require("${path}")
        export default library
        export const { ${Object.keys(require(path))} } = library`,
    }))
  },
}
