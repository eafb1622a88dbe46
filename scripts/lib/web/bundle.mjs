import { join } from "node:path"

import { build } from "esbuild"

import { ROOT } from "../run.mjs"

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

/** expo-font imports a part of Node for rendering on a server, which this build never does. */
const withoutServerFonts = {
  name: "without-server-fonts",
  setup(bundler) {
    bundler.onLoad({ filter: /expo-font[\\/]build[\\/]serverContext\.web\.js$/ }, () => ({
      contents: "module.exports = {}",
    }))
  },
}

/** Bundles one site into `folder`/static, and returns esbuild's account of what it wrote. */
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
    target: ["chrome100", "firefox110", "safari16.4"],
    minify: true,
    metafile: true,
    logLevel: "error",
    jsx: "automatic",
    alias: { "react-native": "react-native-web" },
    resolveExtensions: [...EXTENSIONS.map((end) => `.web${end}`), ...EXTENSIONS, ".json"],
    // React Native's libraries publish JSX in .js files.
    loader: { ".js": "jsx", ".png": "file", ".ttf": "file" },
    define: {
      __DEV__: "false",
      global: "globalThis",
      "process.env": "{}",
      "process.env.NODE_ENV": '"production"',
      "process.env.EXPO_OS": '"web"',
      "process.env.TAMAGUI_TARGET": '"web"',
      "process.env.APP_MANIFEST": JSON.stringify(JSON.stringify({ version })),
    },
    plugins: [withoutZodLocales, withoutServerFonts],
  })
  return metafile
}
