import type { Failure, FailureKind } from "@/services/api/failure"

const BY_CODE: Record<string, string> = {
  code_locked: "Code locked",
  code_expired: "Code expired",
  sign_in_paused: "Sign-in paused",
  mail_down: "Email not sent",
  email_refused: "Email not sent",
}

const BY_KIND: Partial<Record<FailureKind, string>> = {
  timeout: "No answer",
  offline: "No connection",
  portal: "No connection",
}

/** A short title to show above the server's message, for the failures of signing in. */
export function failureTitle({ code = "", kind }: Failure): string | undefined {
  return BY_CODE[code] ?? BY_KIND[kind]
}
