import type { RequestHandler } from "express"

import type { Logger } from "../log"

/**
 * One line per request: failures always, the rest at the debug level. It names the route's
 * pattern, never the address, query, headers or body, which may hold tokens and people's details.
 */
export function requestLog(log: Logger): RequestHandler {
  return (request, response, next) => {
    const began = performance.now()
    response.on("finish", () => {
      const status = response.statusCode
      const route: unknown = request.route?.path
      const ms = Math.round(performance.now() - began)
      log[status >= 500 ? "warn" : "debug"](
        { method: request.method, route, status, ms },
        "request",
      )
    })
    next()
  }
}
