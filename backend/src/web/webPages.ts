import type { ServerResponse } from "node:http"
import { extname, join } from "node:path"

import { type ErrorRequestHandler, Router } from "express"
import expressStaticGzip from "express-static-gzip"

/** Expo puts a hash of a file's content in its name, so that name never changes meaning. */
const HASHED = /[.-][0-9a-f]{32}[.@]/

function setCacheHeaders(response: ServerResponse, path: string): void {
  const cache = HASHED.test(path) ? "public, max-age=31536000, immutable" : "no-cache"
  response.setHeader("Cache-Control", cache)
}

/** One single-page build: its files, and its page for every address that names no file. */
function site(folder: string): Router {
  const files = expressStaticGzip(folder, {
    enableBrotli: true,
    orderPreference: ["br"],
    index: false,
    serveStatic: { redirect: false, setHeaders: setCacheHeaders },
  })
  return Router().use((request, response, next) => {
    if (!extname(request.path)) request.url = "/index.html"
    files(request, response, (error?: unknown) => (error ? next(error) : response.sendStatus(404)))
  })
}

const plainError: ErrorRequestHandler = (error, _request, response, next) => {
  if (response.headersSent) return next(error)
  response.sendStatus((error as { status?: number }).status ?? 500)
}

/** The console at /console, and the phone app's browser build everywhere else. */
export function webPages(webDir: string): Router {
  return Router()
    .use("/console", site(join(webDir, "console")))
    .use(site(join(webDir, "app")))
    .use(plainError)
}
