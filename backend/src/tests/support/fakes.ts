import type { Mailer } from "../../gateways/mail.gateway"

export type Mail = Parameters<Mailer["send"]>[0]

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

/** A Monday morning, on which London's clocks read the same as UTC. */
export const TEST_EPOCH = "2027-03-01T08:00:00.000Z"

/** A clock that stands still until it is moved, unless it is asked to tick as well. */
export function fakeClock(start: string | Date = TEST_EPOCH, { ticks = false } = {}) {
  const elapsed = () => (ticks ? Math.round(performance.now()) : 0)
  let offset = new Date(start).getTime() - elapsed()
  return {
    now: () => new Date(offset + elapsed()),
    set(to: string | Date) {
      offset = new Date(to).getTime() - elapsed()
    },
    advance(ms: number) {
      offset += ms
    },
  }
}

/** The six digits that a sign-in mail's subject starts with. */
export function codeIn(subject: string | undefined) {
  return subject?.match(/^\d{6}/)?.[0]
}

export function fakeMail() {
  const mail = {
    sent: [] as Mail[],
    /** While this is set, sending fails with it. */
    failure: undefined as Error | undefined,
    to: (address: string) => mail.sent.filter((message) => message.to === address),
    codeFor(address: string) {
      const code = mail
        .to(address)
        .map((message) => codeIn(message.subject))
        .findLast(Boolean)
      if (!code) throw new Error(`No code was mailed to ${address}`)
      return code
    },
    async send(message: Mail) {
      if (mail.failure) throw mail.failure
      mail.sent.push(message)
    },
    async close() {},
  }
  return mail
}
