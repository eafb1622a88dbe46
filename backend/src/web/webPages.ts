import type { ServerResponse } from "node:http"
import { extname, join } from "node:path"

import { type ErrorRequestHandler, Router } from "express"
import expressStaticGzip from "express-static-gzip"

/** The build puts a hash of its content in the name of every file in `static`, so none changes. */
function setCacheHeaders(response: ServerResponse): void {
  const hashed = response.req.url?.split("?")[0]?.includes("/static/")
  const cache = hashed ? "public, max-age=31536000, immutable" : "no-cache"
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

/** The web app at /console, and the phone app's browser build everywhere else. */
export function webPages(webDir: string): Router {
  return Router()
    .use("/console", site(join(webDir, "console")))
    .use(site(join(webDir, "app")))
    .use(plainError)
}
