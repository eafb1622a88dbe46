import { createTransport } from "nodemailer"

import type { Config } from "../config"

export interface Mail {
  to: string
  subject: string
  text: string
  html: string
}

export interface Mailer {
  send(mail: Mail): Promise<void>
  close(): void
}

export function createMailer({ smtpUrl, mailFrom }: Config): Mailer {
  const transport = smtpUrl ? createTransport(smtpUrl) : null
  return {
    async send(mail: Mail): Promise<void> {
      if (transport) await transport.sendMail({ ...mail, from: mailFrom })
      else process.stdout.write(`To: ${mail.to}\nSubject: ${mail.subject}\n\n${mail.text}\n`)
    },
    close: () => transport?.close(),
  }
}
