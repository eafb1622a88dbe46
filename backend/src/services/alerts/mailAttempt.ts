import { isSampleAddress } from "@core/rules/emailAddress"

import type { Context } from "../../context"
import { type Mail, MailError } from "../../gateways/mail.gateway"
import type { MailFailure } from "../../gateways/mailErrors"

/** `skipped` means that there turned out to be nothing to send, or another node has it. */
export type MailOutcome = "sent" | "skipped" | MailFailure

/** It outlasts a send, so a mail that is booked for a retry this far ahead is safe from other nodes. */
const FIRST_RETRY_MS = 30_000

/** A full mailbox is tried about hourly in the end. After our own fault, the wait stays short. */
export function retryAt(now: Date, failures = 0, outcome: MailOutcome = "down"): Date {
  const doublings = Math.min(failures, outcome === "deferred" ? 7 : 3)
  return new Date(now.getTime() + FIRST_RETRY_MS * 2 ** doublings)
}

export function isFinal(outcome: MailOutcome): outcome is "sent" | "refused" {
  return outcome === "sent" || outcome === "refused"
}

/** Sends a mail and logs a failure. `about` names the mail in the log, never by its address. */
export async function attemptMail(ctx: Context, mail: Mail, about: object): Promise<MailOutcome> {
  // Nobody reads a sample address, and mail to one would only bounce.
  if (isSampleAddress(mail.to)) return "sent"
  try {
    await ctx.mail.send(mail)
    return "sent"
  } catch (err) {
    const reason = err instanceof MailError ? err.reason : "down"
    const news = {
      refused: "A mail's recipient was refused",
      deferred: "A recipient's mailbox is busy or full; the mail will be retried",
      throttled: "The mail provider is pushing back; mail will be slowed and retried",
      down: "Mail cannot be sent; it will be retried",
    }
    ctx.log.warn({ err, ...about }, news[reason])
    return reason
  }
}
