// Babel costs about half a minute for each platform on a cold cache, and reads its configuration
// again for every file on a warm one. Only React Native, Expo and our own code need it.
const { createHash } = require("node:crypto")
const { readFileSync } = require("node:fs")

const { default: babelJest } = require("babel-jest")

const esbuildTransform = require("../jest/esbuildTransform")

const PLAIN_JAVASCRIPT =
  /\/node_modules\/(@?tamagui|@reduxjs|react-redux|immer|@react-navigation)\/.*\.[cm]?js$/

const recipe = [__filename, "../../babel.config.js", "babel-preset-expo/package.json"]
  .map((file) => readFileSync(require.resolve(file), "utf8"))
  .join()

exports.createTransformer = (options) => {
  const babel = babelJest.createTransformer(options)
  return {
    getCacheKey: (source, path, { instrument }) =>
      createHash("sha1")
        .update(recipe + JSON.stringify([options, path, instrument]) + source)
        .digest("hex"),
    process: (source, path, config) =>
      (PLAIN_JAVASCRIPT.test(path) ? esbuildTransform : babel).process(source, path, config),
  }
}
