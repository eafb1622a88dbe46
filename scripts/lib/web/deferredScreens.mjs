import { readdirSync, readFileSync } from "node:fs"
import { basename, dirname, join } from "node:path"

import { ROOT } from "../run.mjs"

/** The screens that a signed-in start opens on. They stay in the first script. */
const FIRST_SCREENS = ["OffersScreen", "OpeningScreen", "TodayScreen"]

const NAVIGATORS = join(ROOT, "app", "navigators")
const SCREEN_PATH = /@\/screens\/[\w/]+Screen\b/

/** A first visit needs the sign-in screens, and should not wait for all the others. */
function groupOf(path) {
  return path.includes("/SignIn/") ? "signIn" : "screens"
}

function deferredPaths() {
  const paths = readdirSync(NAVIGATORS)
    .filter((name) => /\.tsx?$/.test(name))
    .flatMap(
      (name) =>
        readFileSync(join(NAVIGATORS, name), "utf8").match(new RegExp(SCREEN_PATH, "g")) ?? [],
    )
  return [...new Set(paths)].filter((path) => !FIRST_SCREENS.includes(basename(path)))
}

/**
 * Moves the other screens that the navigators import into later scripts, which load after the first
 * frame. Phones read their bundle from disk, so they and the tests keep the plain imports.
 */
export const deferredScreens = {
  name: "deferred-screens",
  setup(bundler) {
    const paths = deferredPaths()
    const source = (contents) => ({ contents, resolveDir: ROOT })

    bundler.onResolve({ filter: SCREEN_PATH }, ({ path, importer }) =>
      dirname(importer) === NAVIGATORS && paths.includes(path)
        ? { path, namespace: "stand-in" }
        : undefined,
    )
    bundler.onLoad({ filter: /./, namespace: "stand-in" }, ({ path }) => {
      const [name, group] = [basename(path), groupOf(path)]
      return source(`
        import { deferredScreen } from "@/navigators/deferredScreens"
        export const ${name} = deferredScreen("${name}", "${group}", () => import("group:${group}"))`)
    })

    bundler.onResolve({ filter: /^group:/ }, ({ path }) => ({
      path: path.replace("group:", ""),
      namespace: "group",
    }))
    bundler.onLoad({ filter: /./, namespace: "group" }, ({ path: group }) => {
      const members = paths.filter((path) => groupOf(path) === group)
      return source(members.map((path) => `export { ${basename(path)} } from "${path}"`).join("\n"))
    })
  },
}
