// Runs `shift-timesheet <command>` from a checkout, after installing and building what it needs.
import { pathToFileURL } from "node:url"

import { buildServer, buildWeb, SERVER_BUNDLE } from "./lib/steps.mjs"

await buildServer()
if (["serve", "demo"].includes(process.argv[2]) && !process.env.WEB_DIR) await buildWeb()

// In this process, so that a signal reaches the server itself.
await import(pathToFileURL(SERVER_BUNDLE).href)
