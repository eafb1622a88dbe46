import { isIPv4 } from "node:net"

import { createTransport } from "nodemailer"

import type { Config } from "../config"
import { asMailError, MailError, type SmtpFailure } from "./mailErrors"

export { MailError }

/** Covers queueing, connecting and sending, and leaves time to answer the user within 10 s. */
const SEND_WITHIN_MS = 8000
/** Microsoft 365 allows no more. `?maxConnections=` on SMTP_URL replaces it. */
const DEFAULT_CONNECTIONS = 3

export interface Mail {
  to: string
  subject: string
  text: string
  html: string
  /** The address that stops this kind of mail with one POST. */
  unsubscribeUrl?: string
}

export interface Mailer {
  /** Fails only with a `MailError`. Hold no transaction while it runs. */
  send(mail: Mail): Promise<void>
  /** The last failure that was not about a recipient, until a mail goes through again. */
  readonly fault?: MailError | undefined
  close(): void
}

/** Mail to this machine needs no TLS, and local servers seldom have a certificate that verifies. */
export function tlsPolicy(smtpUrl: string): { ignoreTLS: true } | { requireTLS: true } {
  const host = new URL(smtpUrl).hostname.toLowerCase()
  const isLoopback = isIPv4(host) ? host.startsWith("127.") : ["localhost", "[::1]"].includes(host)
  return isLoopback ? { ignoreTLS: true } : { requireTLS: true }
}

function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    ...tlsPolicy(url),
    pool: true,
    maxConnections: Number(new URL(url).searchParams.get("maxConnections")) || DEFAULT_CONNECTIONS,
    maxMessages: 10_000,
    maxRequeues: 2,
    // Shorter than a firewall's memory of an idle connection.
    idleTimeout: 30_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  })
  let fault: MailError | undefined
  return {
    get fault() {
      return fault
    },
    async send({ to, unsubscribeUrl, ...content }: Mail): Promise<void> {
      const deadline = new AbortController()
      const timer = setTimeout(() => deadline.abort(), SEND_WITHIN_MS)
      try {
        await transport.sendMail({
          ...content,
          from,
          to: { name: "", address: to },
          headers: {
            "Auto-Submitted": "auto-generated",
            ...(unsubscribeUrl && {
              // Prepared, so that the address is neither folded nor encoded.
              "List-Unsubscribe": { prepared: true, value: `<${unsubscribeUrl}>` },
              "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
            }),
          },
          xMailer: false,
          signal: deadline.signal,
        })
        fault = undefined
      } catch (error) {
        const failure = deadline.signal.aborted
          ? new MailError("down", `the mail server took more than ${SEND_WITHIN_MS} ms`, true)
          : asMailError(error as SmtpFailure)
        if (failure.isOurs) fault = failure
        throw failure
      } finally {
        clearTimeout(timer)
      }
    },
    close: () => transport.close(),
  }
}

const terminalMailer: Mailer = {
  async send({ to, subject, text }: Mail): Promise<void> {
    // Mail quotes what users typed, which must not steer the terminal.
    const shown = `To: ${to}\nSubject: ${subject}\n\n${text}`.replace(/[^\P{Cc}\n]/gu, " ")
    process.stdout.write(`\n--- Mail (set SMTP_URL to send it) ---\n${shown}\n---\n`)
  },
  close(): void {},
}

export function createMailer({ smtpUrl, mailFrom }: Pick<Config, "smtpUrl" | "mailFrom">): Mailer {
  return smtpUrl ? smtpMailer(smtpUrl, mailFrom) : terminalMailer
}
