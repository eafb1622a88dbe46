import { isIPv4 } from "node:net"

import { createTransport } from "nodemailer"

import type { Config } from "../config"

/** Covers queueing, connecting and sending, and leaves time to answer the user within 10 s. */
const SEND_WITHIN_MS = 8000

export interface Mail {
  to: string
  subject: string
  text: string
  html: string
}

export interface Mailer {
  /** Fails only with a `MailError`. Hold no transaction while it runs. */
  send(mail: Mail): Promise<void>
  close(): void
}

/** `refused` is final and about the recipient. `down` is worth another try later. */
export class MailError extends Error {
  readonly reason: "refused" | "down"

  constructor(reason: MailError["reason"], message: string) {
    super(message)
    this.name = "MailError"
    this.reason = reason
  }
}

interface SmtpFailure extends Error {
  command?: string
  response?: string
  responseCode?: number
}

/** A server's reply may quote the mail, code and all, so only its number is kept. */
function asMailError({ message, command, response, responseCode = 0 }: SmtpFailure): MailError {
  if (!response) return new MailError("down", message)
  // A server that wants a login, or will not relay for us, also says so at RCPT TO.
  const aboutUs = responseCode === 530 || /relay(ing)? (access )?(denied|not)/i.test(response)
  const refused = command === "RCPT TO" && responseCode >= 500 && !aboutUs
  return new MailError(
    refused ? "refused" : "down",
    `the mail server answered ${command} with ${responseCode}`,
  )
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
    maxConnections: 10,
    maxMessages: 10_000,
    maxRequeues: 2,
    // Shorter than a firewall's memory of an idle connection.
    idleTimeout: 30_000,
    disableFileAccess: true,
    disableUrlAccess: true,
  })
  return {
    async send({ to, ...content }: Mail): Promise<void> {
      const deadline = new AbortController()
      const timer = setTimeout(() => deadline.abort(), SEND_WITHIN_MS)
      try {
        await transport.sendMail({
          ...content,
          from,
          to: { name: "", address: to },
          headers: { "Auto-Submitted": "auto-generated" },
          xMailer: false,
          signal: deadline.signal,
        })
      } catch (error) {
        if (!deadline.signal.aborted) throw asMailError(error as SmtpFailure)
        throw new MailError("down", `the mail server took more than ${SEND_WITHIN_MS} ms`)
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
