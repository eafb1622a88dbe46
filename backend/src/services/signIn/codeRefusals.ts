import { CODE_LIFE_SECONDS, type Verdict, type Wait } from "@core/rules/codeAttempts"
import { counted, waitInWords } from "@core/rules/text"

import { MailError } from "../../gateways/mail.gateway"
import { invalid, Refusal, tooMany, unavailable } from "../../refusal"

const WAITS: Record<Wait["kind"], { code: string; cause: string }> = {
  tooSoon: { code: "resend_too_soon", cause: "A code was asked for a moment ago." },
  tooManyCodes: { code: "too_many_codes", cause: "Too many codes were sent to this address." },
  paused: { code: "sign_in_paused", cause: "Too many wrong codes were entered for this address." },
}

const HOW_TO_LIFT =
  "A device that is already signed in can lift the pause now: open Profile, then Devices."

export function waitRefusal(
  { kind, seconds, codeLiveSeconds = 0 }: Wait & { codeLiveSeconds?: number },
  code = WAITS[kind].code,
): Refusal {
  const sentences = [WAITS[kind].cause]
  if (kind !== "paused") {
    sentences.push(codeLiveSeconds > 0 ? "The newest code still works." : "No code works now.")
  }
  sentences.push(`You can ask for a new one in ${waitInWords(seconds)}.`)
  if (kind !== "tooSoon") sentences.push(HOW_TO_LIFT)
  const details = { retryAfterSeconds: seconds, codeLiveSeconds }
  return new Refusal(429, code, sentences.join(" "), details)
}

export function networkRefusal(seconds: number): Refusal {
  const message = `Too many codes were asked for from this network and never used. Use mobile data, or try again in ${waitInWords(seconds)}.`
  return tooMany("rate_limited", message, seconds)
}

export function codeExpired(): Refusal {
  return invalid("code_expired", "That code has expired or was already used. Ask for a new one.")
}

export function guessRefusal(verdict: Exclude<Verdict, { grantId: string }>): Refusal {
  if (verdict.kind === "expired") return codeExpired()
  if (verdict.kind === "wrong") {
    const { attemptsLeft } = verdict
    const message = `That code is not right. ${counted(attemptsLeft, "try", "tries")} left.`
    return new Refusal(422, "wrong_code", message, { attemptsLeft })
  }
  if (verdict.kind !== "locked") return waitRefusal(verdict)
  const { wait } = verdict
  if (wait && wait.kind !== "tooSoon") return waitRefusal(wait, "code_locked")
  const message = "That code is locked after too many wrong tries. Ask for a new one."
  return tooMany("code_locked", message, wait?.seconds ?? 0)
}

export function mailRefusal(error: unknown): Refusal {
  if (error instanceof MailError && error.reason === "refused") {
    const message = "That address does not accept email. Check it for a typing mistake."
    return invalid("email_refused", message, "email")
  }
  if (error instanceof MailError && error.mayHaveGone) {
    const message =
      "The mail server is slow, so the email may not arrive. If it does, its code works. If not, ask for a new one."
    return new Refusal(503, "mail_down", message, { codeLiveSeconds: CODE_LIFE_SECONDS })
  }
  return unavailable("mail_down", "We could not send the email just now. Try again in a moment.")
}
