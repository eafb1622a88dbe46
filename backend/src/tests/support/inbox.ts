import { once } from "node:events"

import { simpleParser } from "mailparser"
import { SMTPServer } from "smtp-server"

import { codeIn } from "./fakes"
import { until } from "./until"

export interface Received {
  to: string
  subject: string
  text: string
  html: string
}

/** A real SMTP server on loopback that keeps what it is sent. */
export async function startInbox() {
  const received: Received[] = []
  const taken = new Set<Received | undefined>()

  async function listen(port: number) {
    const smtp = new SMTPServer({
      disabledCommands: ["AUTH", "STARTTLS"],
      disableReverseLookup: true,
      closeTimeout: 1,
      onData(stream, { envelope }, done) {
        simpleParser(stream).then(({ subject = "", text = "", html }) => {
          for (const { address } of envelope.rcptTo) {
            received.push({ to: address, subject, text, html: html || "" })
          }
          done()
        }, done)
      },
    })
    smtp.on("error", () => {})
    await once(smtp.listen(port, "127.0.0.1"), "listening")
    return smtp
  }
  let server = await listen(0)
  const { port } = server.server.address()

  /** The first such mail that no earlier call returned, whether or not it has arrived yet. */
  const next = (address: string, matches: (mail: Received) => unknown = () => true) =>
    until(
      () => {
        const found = received.find((m) => m.to === address && !taken.has(m) && matches(m))
        taken.add(found)
        return found
      },
      () => `mail to ${address}. Received: ${received.map((m) => `${m.to} "${m.subject}"`)}`,
    )

  return {
    url: `smtp://127.0.0.1:${port}`,
    received,
    next,
    nextCode: async (address: string) =>
      codeIn((await next(address, (mail) => codeIn(mail.subject))).subject)!,
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
    /** Listens again, on the same port. */
    async resume() {
      server = await listen(port)
    },
  }
}

export type Inbox = Awaited<ReturnType<typeof startInbox>>
