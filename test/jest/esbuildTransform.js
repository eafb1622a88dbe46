// Compiles TypeScript for the Node test projects, several times faster than Babel.
const { createHash } = require("node:crypto")
const { readFileSync } = require("node:fs")
const { pathToFileURL } = require("node:url")

const esbuild = require("esbuild")

const recipe = esbuild.version + readFileSync(__filename, "utf8")

module.exports = {
  getCacheKey: (source, path) =>
    createHash("sha1")
      .update(recipe + path + source)
      .digest("hex"),
  process: (source, path) =>
    esbuild.transformSync(source, {
      loader: path.endsWith(".ts") ? "ts" : "js",
      format: "cjs",
      target: "node20",
      supported: { "dynamic-import": false },
      define: { "import.meta.url": JSON.stringify(pathToFileURL(path).href) },
      sourcefile: path,
      sourcemap: "inline",
    }),
}
