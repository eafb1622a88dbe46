import type { ApiResponse } from "apisauce"

import type { ErrorDetail } from "@core/contract/errors"

import { type Failure, failureOf } from "./failure"

export type Outcome<Data> = { data: Data; error?: undefined } | { error: Failure; data?: undefined }

/** React Native on Android reports a timeout as a network error, so only the wait tells them apart. */
function timedOut({ problem, config, duration = 0 }: ApiResponse<unknown>): boolean {
  const waitedItOut = duration >= (config?.timeout || Infinity)
  return problem === "TIMEOUT_ERROR" || (problem === "NETWORK_ERROR" && waitedItOut)
}

/** Checked by hand, so that the schema library is not needed for the first frame. */
function refusalIn(data: unknown): ErrorDetail | undefined {
  const error = (data as { error?: Partial<ErrorDetail> } | null | undefined)?.error
  return typeof error?.code === "string" && typeof error.message === "string"
    ? (error as ErrorDetail)
    : undefined
}

/** Tells our server's answers apart from silence, and from whatever else answered in its place. */
export function readReply<Data>(reply: ApiResponse<unknown>): Outcome<Data> {
  const { status, data } = reply
  if (timedOut(reply)) return { error: failureOf("timeout") }
  if (reply.problem === "CANCEL_ERROR") return { error: failureOf("stale") }
  if (!status) return { error: failureOf("offline") }

  if (reply.ok) {
    const isOurs = status === 204 || (typeof data === "object" && data !== null)
    return isOurs ? { data: data as Data } : { error: failureOf("portal") }
  }

  const refusal = refusalIn(data)
  const isServerFault = status >= 500 && status !== 511
  if (!refusal) return { error: { ...failureOf(isServerFault ? "server" : "portal"), status } }
  return {
    error: {
      kind: isServerFault ? "server" : "refused",
      status,
      code: refusal.code,
      message: refusal.message,
      details: refusal,
      retryAfterSeconds:
        refusal.retryAfterSeconds ?? (Number(reply.headers?.["retry-after"]) || undefined),
    },
  }
}
