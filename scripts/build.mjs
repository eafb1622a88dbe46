// Usage: build.mjs [setup|server|web]…   With no name, it builds the server and the web pages.
import { buildServer, buildWeb, setUp } from "./lib/steps.mjs"

const STEPS = { setup: setUp, server: buildServer, web: buildWeb }

const names = process.argv.slice(2)
// Only the browser tests build the pages alone, and they gain nothing from compression.
if (names.join() === "web") process.env.WEB_COMPRESS ??= "off"
for (const name of names.length > 0 ? names : ["server", "web"]) await STEPS[name]()
