import { isSampleAddress } from "@core/rules/emailAddress"

import type { Context } from "../../context"
import { MailError } from "../../gateways/mail.gateway"
import { renderMail } from "../../gateways/mailLayout"
import { queueMail } from "../alerts/mailQueue.service"
import { transact } from "../shared/transaction"

interface Notice {
  subject: string
  paragraphs: string[]
}

export const ADDRESS_CHANGED_NOTICE: Notice = {
  subject: "Your Shift Timesheet address was changed",
  paragraphs: [
    "Your account now uses another email address, and this one no longer signs in to it.",
    "If you did not do this, tell your manager straight away.",
  ],
}

export const ACCOUNT_DELETED_NOTICE: Notice = {
  subject: "Your Shift Timesheet account was deleted",
  paragraphs: [
    "The account for this address has been deleted, and every device has been signed out.",
    "Approved hours, and hours awaiting review, stay with the organisation under your name. Signing in again starts a new, empty account.",
    "If you did not do this, tell your manager straight away.",
  ],
}

/**
 * Mails an address that the account no longer has. The mail is queued only if it cannot go at once,
 * because the queue stores the address.
 */
export async function tellFormerAddress(ctx: Context, to: string, notice: Notice): Promise<void> {
  if (isSampleAddress(to)) return
  try {
    await ctx.mail.send(renderMail({ to, ...notice }))
  } catch (error) {
    ctx.log.warn({ err: error }, "a former address could not be told at once")
    if (error instanceof MailError && error.reason === "refused") return
    await transact(ctx, (tx, now) => queueMail(tx, now, { kind: "notice", to, ...notice }))
  }
}
