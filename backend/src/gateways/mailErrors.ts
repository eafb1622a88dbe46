/**
 * `refused`: the recipient's address is no good, which is final. `deferred`: their mailbox cannot
 * take it now. `throttled`: the provider wants less mail from us. `down`: any other fault on our side.
 */
export type MailFailure = "refused" | "deferred" | "throttled" | "down"

export class MailError extends Error {
  readonly reason: MailFailure
  /** The mail server never gave its verdict, so it may have taken the mail all the same. */
  readonly mayHaveGone: boolean
  /** Private, so that it is never logged: a server's reply may quote the mail, code and all. */
  readonly #reply: string | undefined

  constructor(reason: MailFailure, message: string, mayHaveGone = false, reply?: string) {
    super(message)
    this.name = "MailError"
    this.reason = reason
    this.mayHaveGone = mayHaveGone
    this.#reply = reply
  }

  get reply(): string | undefined {
    return this.#reply
  }

  /** Whether it is for the operator to mend, and says nothing of the recipient. */
  get isOurs(): boolean {
    return this.reason === "throttled" || this.reason === "down"
  }
}

export interface SmtpFailure extends Error {
  code?: string
  syscall?: string
  command?: string
  response?: string
  responseCode?: number
}

const ENHANCED_CODE = /^\d{3}[ -]#?([45]\.\d{1,3}\.\d{1,3})\b/
const BAD_ADDRESS = /^5\.(1\.(1|2|3|6|10)|2\.1)$/
const NO_SUCH_USER =
  /no such (user|mailbox|recipient)|(unknown|invalid) (user|mailbox|recipient)|(user|mailbox|recipient) (unknown|not found|does not exist)/i
const BUSY_MAILBOX = /^(4\.1\.[12]|4\.2\.[012]|5\.2\.2)$/
const OVER_LIMIT = /quota|\brate\b|limit|too many|throttl/i

/** Providers also answer RCPT TO with 5xx for quotas, relaying and the sender, so the code decides. */
function diagnose(
  command: string,
  status: number,
  code: string,
  words: string,
): [MailFailure, string] {
  const aboutSender = /\b(sender|from address)\b/i.test(words)
  // A server that delivers locally may find the mailbox missing only after the message.
  const pastSender = command === "RCPT TO" || command === "DATA"
  if (pastSender && !aboutSender) {
    if (
      status >= 500 &&
      (BAD_ADDRESS.test(code) || (command === "RCPT TO" && NO_SUCH_USER.test(words)))
    ) {
      return ["refused", "it does not accept the recipient's address"]
    }
    if (
      command === "RCPT TO" &&
      (BUSY_MAILBOX.test(code) || status === 552) &&
      !/sending|daily/i.test(words)
    ) {
      return ["deferred", "the recipient's mailbox cannot take mail now"]
    }
  }
  if (code === "5.4.5" || OVER_LIMIT.test(words)) {
    return [
      "throttled",
      "a sending limit was reached; check MAIL_PER_MINUTE and the provider's quota",
    ]
  }
  if (status < 500) return ["throttled", "it asked us to try later"]
  if (status === 530 || status === 535 || /\bauth/i.test(words)) {
    return ["down", "it wants a valid login; check the user and password in SMTP_URL"]
  }
  if (code === "5.7.54" || /relay/i.test(words)) {
    return ["down", "it will not relay for this server; check SMTP_URL"]
  }
  if (aboutSender || command === "MAIL FROM" || status === 553) {
    return ["down", "it refuses the sender; check MAIL_FROM"]
  }
  return ["down", "it refused the mail; the test-mail command shows its whole reply"]
}

function neverReachedServer({ code = "", syscall = "" }: SmtpFailure): boolean {
  return (
    ["connect", "getaddrinfo"].includes(syscall) ||
    ["EDNS", "ETLS", "EAUTH", "EENVELOPE"].includes(code)
  )
}

export function asMailError(failure: SmtpFailure): MailError {
  const { message, command = "", response, responseCode = 0 } = failure
  if (!response) return new MailError("down", message, !neverReachedServer(failure))
  const code = ENHANCED_CODE.exec(response)?.[1] ?? ""
  // A reply often quotes an address, which may hold any of the words that are looked for.
  const words = response.replace(/\S+@\S+/g, "")
  const [reason, meaning] = diagnose(command, responseCode, code, words)
  const answer = `${responseCode} ${code}`.trim()
  return new MailError(
    reason,
    `the mail server answered ${command} with ${answer}: ${meaning}`,
    false,
    response,
  )
}
