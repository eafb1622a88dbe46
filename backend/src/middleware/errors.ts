import type { ErrorRequestHandler } from "express"
import type { Logger } from "pino"

import { isDatabaseDown } from "../database/errors"
import { diskFull, isDiskFull } from "../disk"
import { reasonOf } from "../operatorError"
import { invalid, notFound, Refusal, tooLarge, unavailable } from "../refusal"

export const MAX_BODY_KB = 256

/** Express and its body parser mark the faults that are the client's with a 4xx `status`. */
function clientFault(error: unknown): Refusal | null {
  const status = error instanceof Error && "status" in error ? Number(error.status) : 500
  if (!(status >= 400 && status < 500)) return null
  if (status === 413) {
    const { limit = MAX_BODY_KB * 1024 } = error as { limit?: number }
    return tooLarge(`A request can be at most ${limit / 1024} KB`)
  }
  if (status === 404) return notFound()
  if (error instanceof URIError)
    return invalid("bad_address", "The address is not properly encoded")
  return invalid("bad_json", "The request's body could not be read as JSON in UTF-8")
}

/** What to tell the client about any error, over HTTP or the socket. */
export function asRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error
  const fault = clientFault(error)
  if (fault) return fault
  if (isDiskFull(error)) {
    log.error("A request could not be saved: disk full")
    return diskFull()
  }
  if (isDatabaseDown(error)) {
    log.warn({ reason: reasonOf(error) }, "the database cannot be reached")
    return unavailable("database_down", "The server is briefly unavailable. Try again in a moment.")
  }
  log.error({ err: error }, "unexpected error")
  return new Refusal(500, "server_error", "Something went wrong on our side. Try again.")
}

export function answerErrors(log: Logger): ErrorRequestHandler {
  return (error: unknown, _req, res, _next) => {
    const { status, detail } = asRefusal(error, log)
    if (res.headersSent) {
      // Cutting the connection stops half a download from passing as a whole one.
      res.destroy()
      return
    }
    if (detail.retryAfterSeconds) res.set("Retry-After", String(detail.retryAfterSeconds))
    res.removeHeader("Content-Disposition")
    res.status(status).type("json").json({ error: detail })
  }
}
