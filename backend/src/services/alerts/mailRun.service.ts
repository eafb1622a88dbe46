import type { Context } from "../../context"
import type { MailError } from "../../gateways/mail.gateway"
import { perNode } from "../../perNode"
import { nextRecipients } from "./alertMail.queries"
import { mailAlertsTo } from "./alertMail.service"
import type { MailOutcome } from "./mailAttempt"
import { afterFault, afterOneMail } from "./mailPace"
import { changePace } from "./mailPace.queries"
import { nextQueuedMail, sendQueuedMail } from "./mailQueue.service"

/** One fewer than the mail server's connections, so that a code never waits for one. */
const AT_ONCE = 2
const MAX_PER_RUN = 500
/** A run then ends, so that the next finds newly urgent mail and shutting down never waits long. */
const RUN_FOR_MS = 5000

type Send = () => Promise<MailOutcome>

/** Alerts first, in their own order, and then the queue. */
async function dueMail(ctx: Context): Promise<Send[]> {
  const userIds = await nextRecipients(ctx.db, ctx.clock.now(), MAX_PER_RUN)
  const room = MAX_PER_RUN - userIds.length
  const queued = room > 0 ? await nextQueuedMail(ctx, room) : []
  return [
    ...userIds.map((userId) => () => mailAlertsTo(ctx, userId)),
    ...queued.map((id) => () => sendQueuedMail(ctx, id)),
  ]
}

async function adjustPace(ctx: Context, outcome: MailOutcome): Promise<void> {
  if (outcome === "throttled" || outcome === "down") {
    await changePace(ctx, (pace, now) => afterFault(pace, now, outcome))
  } else if (outcome === "sent") {
    await ctx.db.mailPace.updateMany({ where: { failures: { gt: 0 } }, data: { failures: 0 } })
  }
}

const heededOn = perNode((): { fault?: MailError | undefined } => ({}))

/** Sends as much of the mail that is due as the pace allows. No transaction is held meanwhile. */
export async function sendDueMail(ctx: Context): Promise<void> {
  const heeded = heededOn(ctx)
  // Codes bypass the pace, but pushback that one has met slows the rest, to make room for them.
  const { fault } = ctx.mail
  if (fault !== heeded.fault && fault?.reason === "throttled") await adjustPace(ctx, "throttled")
  heeded.fault = fault

  const due = await dueMail(ctx)
  const stopAt = performance.now() + RUN_FOR_MS
  const hasMore = (): boolean => due.length > 0 && performance.now() < stopAt
  const maySend = (): Promise<boolean> =>
    changePace(ctx, (pace, now) => afterOneMail(pace, now, ctx.config.mailPerMinute))

  async function sendInTurn(): Promise<void> {
    while (hasMore() && (await maySend())) {
      let outcome: MailOutcome = "skipped"
      while (outcome === "skipped" && hasMore()) outcome = (await due.shift()?.()) ?? "skipped"
      if (outcome === "throttled") heeded.fault = ctx.mail.fault
      await adjustPace(ctx, outcome)
    }
  }
  // Both must have stopped before a failure ends the run.
  for (const result of await Promise.allSettled(Array.from({ length: AT_ONCE }, sendInTurn))) {
    if (result.status === "rejected") throw result.reason
  }
}
