const path = require("node:path")

const { getDefaultConfig } = require("expo/metro-config")

const config = getDefaultConfig(__dirname)

const escaped = __dirname.replace(/[.*+?^${}()|[\]\\]/g, "\\$&")
config.resolver.blockList = [
  ...[config.resolver.blockList ?? []].flat(),
  new RegExp(`^${escaped}[\\\\/](backend|data|dist|test-results)[\\\\/]`),
]

// Expo has one entry per project, so the web app's export swaps its own in.
if (process.env.WEB_TARGET === "console") {
  const appEntry = path.join(__dirname, "index.tsx")
  config.resolver.resolveRequest = (context, name, platform) => {
    const found = context.resolveRequest(context, name, platform)
    return found.filePath === appEntry
      ? { ...found, filePath: path.join(__dirname, "console", "index.tsx") }
      : found
  }
}

module.exports = config
