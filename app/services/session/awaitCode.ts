import type { Failure } from "@/services/api/failure"
import type { Outcome } from "@/services/api/readReply"
import type { AwaitedCode } from "@/store/awaitedCodeSlice"
import type { CodeSent } from "@core/contract/signInFields"
import { CODE_LIFE_SECONDS } from "@core/rules/codeAttempts"

/** A step of a flow settles with what went wrong, or with nothing once it has moved on. */
export type Attempt = Promise<Failure | undefined>

const HELD_BACK: Record<string, AwaitedCode["heldBack"]> = {
  resend_too_soon: "tooSoon",
  too_many_codes: "tooMany",
}

/** Asking too soon or too often is no failure: an earlier code is waiting to be entered. */
export async function awaitCode(
  email: string,
  request: Promise<Outcome<CodeSent>>,
  onAwaited: (awaited: AwaitedCode) => void,
): Attempt {
  const { data, error } = await request
  const heldBack = HELD_BACK[error?.code ?? ""]
  if (error && !heldBack) return error
  onAwaited({
    email,
    resendAt: Date.now() + (data?.resendInSeconds ?? error?.retryAfterSeconds ?? 0) * 1000,
    expiresAt: Date.now() + (data?.expiresInSeconds ?? CODE_LIFE_SECONDS) * 1000,
    heldBack,
  })
  return undefined
}
