import type { Failure } from "@/services/api/failure"
import type { Outcome } from "@/services/api/readReply"
import {
  type AwaitedCode,
  codeAwaited,
  type CodeFlow,
  selectAwaitedCode,
} from "@/store/awaitedCodeSlice"
import type { AppThunk } from "@/store/types"
import type { CodeSent } from "@core/contract/signInFields"

/** A step of a flow settles with what went wrong, or with nothing once it has moved on. */
export type Attempt = Promise<Failure | undefined>

/** The refusals of a request for a code after which there is still a code step to go to. */
const HELD_BACK: Record<string, AwaitedCode["note"]> = {
  resend_too_soon: "tooSoon",
  too_many_codes: "tooMany",
  mail_down: "slowMail",
}

/** The refusals that mean that no code works any more. */
const ENDINGS: Record<string, AwaitedCode["note"]> = {
  code_locked: "locked",
  code_expired: undefined,
  sign_in_paused: "paused",
}

export function endsTheCode(failure: Failure | undefined): boolean {
  return (failure?.code ?? "") in ENDINGS
}

/** Remembers that the server has ended a flow's code, so that the screen says so after a reload. */
export function noteEnding(flow: CodeFlow, email: string, failure: Failure | undefined): AppThunk {
  return (dispatch, getState) => {
    const before = selectAwaitedCode(getState(), flow)
    if (before?.email !== email || !failure || !endsTheCode(failure)) return
    const now = Date.now()
    const resendAt = now + (failure.retryAfterSeconds ?? 0) * 1000
    const note = ENDINGS[failure.code ?? ""]
    dispatch(codeAwaited({ flow, awaited: { ...before, expiresAt: now, resendAt, note } }))
  }
}

/** Follows a request for a code, and records whether one works and when another can be had. */
export function awaitCode(
  flow: CodeFlow,
  email: string,
  request: AppThunk<Promise<Outcome<CodeSent>>>,
): AppThunk<Attempt> {
  return async (dispatch) => {
    const { data, error } = await dispatch(request)
    const note = HELD_BACK[error?.code ?? ""]
    const liveSeconds = data?.expiresInSeconds ?? error?.details?.codeLiveSeconds
    if (liveSeconds === undefined || (error && !note)) {
      dispatch(noteEnding(flow, email, error))
      return error
    }
    const askedAt = Date.now()
    const waitSeconds =
      note === "slowMail" ? 0 : (data?.resendInSeconds ?? error?.retryAfterSeconds)
    const resendAt = askedAt + (waitSeconds ?? 0) * 1000
    const expiresAt = askedAt + liveSeconds * 1000
    dispatch(codeAwaited({ flow, awaited: { email, askedAt, resendAt, expiresAt, note } }))
    return undefined
  }
}

/** Whether a code for this address still works, so that going forward again need not spend one. */
export function isLiveFor(awaited: AwaitedCode | undefined, email: string): boolean {
  return awaited?.email === email && Date.now() < awaited.expiresAt
}
