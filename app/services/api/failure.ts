import type { ErrorDetail } from "@core/contract/errors"

export type FailureKind =
  /** Our server answered with a reason. */
  | "refused"
  | "timeout"
  | "offline"
  /** Our server, or a proxy before it, broke. */
  | "server"
  /** Something else answered, such as a Wi-Fi sign-in page. */
  | "portal"
  /** Nobody wants the reply any more: the call was cancelled, or its session has ended. */
  | "stale"

export interface Failure {
  kind: FailureKind
  /** Fit to show: the server's own words wherever it gave any. */
  message: string
  status?: number
  code?: string
  /** The whole `error` object of the reply. */
  details?: ErrorDetail
  retryAfterSeconds?: number
  /** A write went out and no answer came, so it is neither done nor failed. */
  unconfirmed?: boolean
}

const MESSAGES: Record<Exclude<FailureKind, "refused">, string> = {
  timeout: "The server took too long to answer. Try again.",
  offline: "The server cannot be reached. Check your connection and try again.",
  server: "The server has a problem. Try again in a moment.",
  portal: "This network is blocking the app. Sign in to the Wi-Fi, or use mobile data.",
  stale: "That was cancelled.",
}

export function failureOf(kind: keyof typeof MESSAGES): Failure {
  return { kind, message: MESSAGES[kind] }
}

const SILENCES: Partial<Record<FailureKind, string>> = {
  timeout: "The server took too long to answer",
  offline: "The server cannot be reached",
  server: "The server has a problem",
}

/** What a failure means for a write. Only the server's own answer shows that nothing was done. */
export function asWriteFailure(failure: Failure): Failure {
  const silence = failure.details ? undefined : SILENCES[failure.kind]
  if (!silence) return failure
  const message = `${silence}, so this may or may not have gone through. It is safe to try again.`
  return { ...failure, message, unconfirmed: true }
}

export function asFailure(error: unknown): Failure {
  const known = typeof error === "object" && error !== null && "kind" in error
  return known
    ? (error as Failure)
    : { kind: "server", message: "Something went wrong. Try again." }
}

export function isUnreachable({ kind }: Failure): boolean {
  return kind === "offline" || kind === "portal"
}

/** Whether the same request might succeed later. */
export function isRetryable({ kind, status }: Failure): boolean {
  return kind !== "refused" || status === 429
}
