import { once } from "node:events"
import type { AddressInfo } from "node:net"

import { simpleParser } from "mailparser"
import { SMTPServer } from "smtp-server"

export interface Delivered {
  to: string
  subject: string
  text: string
  /** The header lines as they were sent, in lower case by name. */
  headers: Map<string, string>
  at: number
}

/** A mail provider on loopback, which like Microsoft 365 allows three connections and so much a minute. */
export async function startProvider(now: () => number) {
  const provider = {
    url: "",
    perMinute: Infinity,
    delivered: [] as Delivered[],
    pushbacks: 0,
    /** While this is set, it is the answer to every recipient. */
    refusal: undefined as [code: number, text: string] | undefined,
    to: (address: string) => provider.delivered.filter(({ to }) => to === address),
    stop: () => new Promise<void>((stopped) => smtp.close(stopped)),
  }
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    closeTimeout: 1,
    maxClients: 3,
    onRcptTo(_address, _session, done) {
      const isOver =
        provider.delivered.filter(({ at }) => at > now() - 60_000).length >= provider.perMinute
      if (isOver) provider.pushbacks++
      const [responseCode, text] =
        provider.refusal ?? (isOver ? [451, "4.7.0 Too many messages"] : [])
      done(responseCode ? Object.assign(new Error(text), { responseCode }) : undefined)
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream, { skipTextToHtml: true }).then(
        ({ subject = "", text = "", headerLines }) => {
          const headers = new Map<string, string>(headerLines.map(({ key, line }) => [key, line]))
          provider.delivered.push({
            to: envelope.rcptTo[0]?.address ?? "",
            subject,
            text,
            headers,
            at: now(),
          })
          done()
        },
        done,
      )
    },
  }).on("error", () => {})
  await once(smtp.listen(0, "127.0.0.1"), "listening")
  provider.url = `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`
  return provider
}

export type Provider = Awaited<ReturnType<typeof startProvider>>
