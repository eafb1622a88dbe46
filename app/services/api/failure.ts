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
