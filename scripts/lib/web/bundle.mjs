import { basename, join } from "node:path"

import { build } from "esbuild"

import { ROOT } from "../run.mjs"
import { joinFirstModules } from "./classicScript.mjs"
import { deferredScreens } from "./deferredScreens.mjs"
import { plainContract } from "./plainContract.mjs"
import { reactAsModule } from "./reactAsModule.mjs"

const OUTPUT = {
  target: ["chrome100", "firefox110", "safari16.4"],
  minify: true,
  logLevel: "error",
}
const EXTENSIONS = [".tsx", ".ts", ".mjs", ".js", ".jsx"]

/** zod re-exports its messages in every language. It loads the English ones by another path. */
const withoutZodLocales = {
  name: "without-zod-locales",
  setup(bundler) {
    bundler.onLoad({ filter: /zod[\\/]v4[\\/]locales[\\/]index\.js$/ }, () => ({
      contents: "export {}",
    }))
  },
}

/**
 * The tab bar tries to `require` the native screens, which are off in a browser. That one call would
 * keep all of React Native for Web in the first script.
 */
const withoutNativeScreens = {
  name: "without-native-screens",
  setup(bundler) {
    bundler.onResolve({ filter: /^react-native-screens$/ }, ({ path, kind }) =>
      kind === "require-call" ? { path, namespace: "absent" } : undefined,
    )
    bundler.onLoad({ filter: /./, namespace: "absent" }, () => ({ contents: "" }))
  },
}

/** The same icons as plain SVG elements, which draw faster than through react-native-svg. */
const browserIcons = {
  name: "browser-icons",
  setup(bundler) {
    bundler.onResolve({ filter: /^lucide-react-native\/icons\// }, ({ path, kind }) =>
      bundler.resolve(`lucide-react/dist/esm/icons/${basename(path)}.mjs`, {
        kind,
        resolveDir: ROOT,
      }),
    )
  },
}

/** Bundles one site into `folder`/static, and returns the address of its first script. */
export async function bundle({ entry, basePath }, folder, version) {
  const { metafile } = await build({
    absWorkingDir: ROOT,
    entryPoints: { main: entry },
    outdir: join(folder, "static"),
    publicPath: `${basePath}/static`,
    entryNames: "[name]-[hash]",
    bundle: true,
    splitting: true,
    format: "esm",
    ...OUTPUT,
    metafile: true,
    jsx: "automatic",
    // By default one `require` of a package makes esbuild take its CommonJS build, all of it.
    mainFields: ["browser", "module", "main"],
    alias: { "react-native": "react-native-web", tamagui: "./app/config/tamaguiParts.ts" },
    resolveExtensions: [...EXTENSIONS.map((end) => `.web${end}`), ...EXTENSIONS, ".json"],
    // React Native's libraries publish JSX in .js files.
    loader: { ".js": "jsx", ".png": "file" },
    define: {
      __DEV__: "false",
      global: "globalThis",
      "process.env": "{}",
      "process.env.NODE_ENV": '"production"',
      "process.env.EXPO_OS": '"web"',
      "process.env.TAMAGUI_TARGET": '"web"',
      "process.env.APP_MANIFEST": JSON.stringify(JSON.stringify({ version })),
    },
    plugins: [
      withoutZodLocales,
      withoutNativeScreens,
      reactAsModule,
      browserIcons,
      deferredScreens,
      plainContract,
    ],
  })
  const script = await joinFirstModules(join(folder, "static"), metafile, entry, OUTPUT)
  return `${basePath}/static/${script}`
}
