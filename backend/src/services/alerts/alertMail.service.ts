import { REPLY_TYPES } from "@core/rules/alertKinds"

import type { Context } from "../../context"
import { renderMail } from "../../gateways/mailLayout"
import { unreadPreviews } from "../chat/unreadPreviews.service"
import { transact } from "../shared/transaction"
import { readShifts } from "../shifts/shifts.queries"
import { holdMailbox, type WaitingAlert, waitingAlerts } from "./alertMail.queries"
import { composeAlertMail, type CurrentState } from "./alertMailText"
import { attemptMail, isFinal, type MailOutcome, retryAt } from "./mailAttempt"
import { recordAnnouncedOffers } from "./offerUpdates.queries"
import { summariseReplies } from "./replySummary.service"
import { unsubscribeUrl } from "./unsubscribe.service"

const MAX_MESSAGES_QUOTED = 5

async function readCurrentState(
  { db, clock }: Context,
  alerts: WaitingAlert[],
): Promise<CurrentState> {
  const shiftIdsOf = (some: WaitingAlert[]): string[] => [
    ...new Set(some.flatMap(({ shiftId }) => shiftId ?? [])),
  ]
  const shifts = await readShifts(db, clock.now(), shiftIdsOf(alerts))
  const replies = alerts.filter(({ type }) => REPLY_TYPES.includes(type))
  const conversations: CurrentState["conversations"] = new Map()
  for (const { userId, refId } of alerts.filter(({ type }) => type === "message")) {
    conversations.set(refId, await unreadPreviews(db, userId, refId, MAX_MESSAGES_QUOTED))
  }
  return {
    shifts: new Map(shifts.map((shift) => [shift.id, shift])),
    replies: await summariseReplies(db, clock.now(), shiftIdsOf(replies)),
    conversations,
  }
}

function recordMailed(
  ctx: Context,
  userId: string,
  alerts: WaitingAlert[],
  { shifts }: CurrentState,
): Promise<void> {
  return transact(ctx, async (tx, now) => {
    await tx.notification.updateMany({
      where: { id: { in: alerts.map(({ id }) => id) } },
      data: { emailDueAt: null, emailedAt: now },
    })
    const hadOffers = alerts.some(({ type }) => type === "offer")
    await tx.alertMailbox.updateMany({
      where: { userId },
      data: { heldUntil: null, failures: 0, ...(hadOffers && { offersEmailedAt: now }) },
    })
    await recordAnnouncedOffers(
      tx,
      alerts.map((alert) => ({ ...alert, shiftVersion: shifts.get(alert.refId)?.version ?? null })),
    )
  })
}

/**
 * Sends one person one mail of everything that waits for them, written as things stand now. Their
 * mailbox is held meanwhile, so their mails keep their order, and a crash delays one but loses none.
 */
export async function mailAlertsTo(ctx: Context, userId: string): Promise<MailOutcome> {
  const { db, clock, config } = ctx
  const mailbox = await holdMailbox(db, clock.now(), userId, retryAt(clock.now()))
  if (!mailbox) return "skipped"
  const alerts = await waitingAlerts(db, clock.now(), userId)
  const due = alerts.find(({ emailDueAt }) => emailDueAt <= clock.now())
  if (!due) {
    await db.alertMailbox.updateMany({ where: { userId }, data: { heldUntil: null } })
    return "skipped"
  }

  const state = await readCurrentState(ctx, alerts)
  const draft = composeAlertMail(alerts, state, config.publicUrl, unsubscribeUrl(ctx, userId))
  const outcome = draft
    ? await attemptMail(ctx, renderMail({ to: due.address, ...draft }), { userId })
    : "skipped"
  if (outcome === "skipped" || isFinal(outcome)) await recordMailed(ctx, userId, alerts, state)
  else {
    const { failures } = mailbox
    const data = { failures: failures + 1, heldUntil: retryAt(clock.now(), failures, outcome) }
    await db.alertMailbox.updateMany({ where: { userId }, data })
  }
  return outcome
}
