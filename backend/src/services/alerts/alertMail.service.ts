import type { AlertType } from "@core/rules/alertKinds"

import type { Context } from "../../context"
import { MailError } from "../../gateways/mail.gateway"
import { renderMail } from "../../gateways/mailLayout"
import { claim, type Claimed } from "./alertMail.queries"
import { markReceived } from "./alerts.service"

/** A run stops taking more after this long, so that shutting down never waits on a backlog. */
const RUN_FOR_MS = 3000

const SUBJECTS: Partial<Record<AlertType, string>> = {
  offer: "Shift offer",
  confirmed: "You are booked",
  notSelected: "Not selected",
  changed: "Shift changed",
  cancelled: "Booking cancelled",
  return: "Timesheet returned",
  reminder: "Reminder to submit your hours",
}

/** False when the mail should be tried again. */
async function deliver(
  ctx: Context,
  { id, type, text, orgName, title, to }: Claimed,
): Promise<boolean> {
  try {
    if (to) {
      const subject = `${SUBJECTS[type] ?? "Update"}${title ? `: ${title}` : ""} (${orgName})`
      const paragraphs = [
        `From ${orgName}:`,
        text,
        `Open the Shift Timesheet app, or go to ${ctx.config.publicUrl}`,
        "To stop these emails, turn notifications off in Profile.",
      ]
      await ctx.mail.send(renderMail({ to, subject, paragraphs }))
    }
  } catch (err) {
    const isFinal = err instanceof MailError && err.reason === "refused"
    ctx.log.warn(
      { err, alertId: id },
      isFinal ? "an alert's mail was refused" : "an alert's mail will be retried",
    )
    if (!isFinal) return false
  }
  await markReceived(ctx.db, [id])
  return true
}

/** Mails the alerts that no open app received. No transaction is held while mail is sent. */
export async function mailAlerts(ctx: Context): Promise<void> {
  const stopAt = performance.now() + RUN_FOR_MS
  do {
    const done = await Promise.all((await claim(ctx)).map((alert) => deliver(ctx, alert)))
    if (!done.includes(true)) return
  } while (performance.now() < stopAt)
}
