import type { ErrorDetail } from "@core/contract/errors"

type Extra = Omit<ErrorDetail, "code" | "message">

/** A request that is turned down on purpose. Its message is shown to the user as it is. */
export class Refusal extends Error {
  readonly status: number
  readonly detail: ErrorDetail

  constructor(status: number, code: string, message: string, extra: Extra = {}) {
    super(message)
    this.status = status
    this.detail = { code, message, ...extra }
  }
}

export function signedOut(): Refusal {
  return new Refusal(
    401,
    "signed_out",
    "You were signed out because this sign-in expired or was ended from another device. Sign in again to carry on.",
  )
}

export function forbidden(code: string, message: string): Refusal {
  return new Refusal(403, code, message)
}

/** The same for a missing record as for someone else's, so that neither reveals the other. */
export function notFound(): Refusal {
  return new Refusal(404, "not_found", "That could not be found. It may have been removed.")
}

export function conflict(code: string, message: string, extra?: Extra): Refusal {
  return new Refusal(409, code, message, extra)
}

export function tooLarge(message: string): Refusal {
  return new Refusal(413, "too_large", message)
}

/** With `field`, a form shows the message beside that field. */
export function invalid(code: string, message: string, field?: string): Refusal {
  return new Refusal(422, code, message, field ? { fields: { [field]: message } } : {})
}

export function tooMany(code: string, message: string, seconds: number): Refusal {
  return new Refusal(429, code, message, { retryAfterSeconds: Math.max(1, Math.ceil(seconds)) })
}

export function unavailable(code: string, message: string): Refusal {
  return new Refusal(503, code, message)
}
