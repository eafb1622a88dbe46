// Node can require() an ES module and Jest cannot, so those packages are bundled as CommonJS.
const { existsSync, renameSync } = require("node:fs")
const { join } = require("node:path")

const { buildSync } = require("esbuild")

const { packages } = require("../../package-lock.json")

const ES_MODULE_ONLY = /^(node-pg-migrate$|web-push$|request-filtering-agent$|@formatjs\/[^/]+)/

module.exports = (request, options) => {
  const [name] = ES_MODULE_ONLY.exec(request) ?? []
  if (!name) return options.defaultResolver(request, options)
  const root = join(__dirname, "..", "..")
  const { version } = packages[`node_modules/${name}`]
  const bundle = join(root, "node_modules", ".cache", "commonjs", `${request}-${version}.cjs`)
  if (!existsSync(bundle)) {
    const outfile = `${bundle}.${process.pid}`
    buildSync({
      entryPoints: [request],
      absWorkingDir: root,
      bundle: true,
      platform: "node",
      external: ["pg"],
      logLevel: "error",
      outfile,
    })
    renameSync(outfile, bundle)
  }
  return bundle
}
