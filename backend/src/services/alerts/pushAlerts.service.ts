import { setImmediate as yieldToRequests } from "node:timers/promises"

import type { PushPayload } from "@core/contract/alerts"
import { ALERT_KINDS } from "@core/rules/alertKinds"
import { alertPath, alertSubject } from "@core/rules/alertLinks"
import { DAY_MS, MINUTE_MS } from "@core/rules/time"

import type { Context } from "../../context"
import type { PushMessage, PushResult } from "../../gateways/push.gateway"
import { Batch } from "../../realtime/batch"
import { announce } from "../../realtime/signals"
import { keyedHash } from "../shared/keyedHash"
import { MAIL_TIMINGS } from "./alertTimings"
import { recordAnnouncedOffers } from "./offerUpdates.queries"
import { claimPushes, type DuePush } from "./push.queries"
import { pushKeys } from "./pushSubscriptions.service"

/** With the title and the link, this stays under the 4 KB that every relay must carry. */
const MAX_BODY_CHARACTERS = 500
const DEFAULT_LIFE_MS = 3 * DAY_MS
/** Relays keep a message for four weeks at most. */
const MAX_LIFE_MS = 28 * DAY_MS
const RETRY = { afterMs: 20_000, forMs: MINUTE_MS }
/** The node that hears of an alert pushes it well within this. */
const OVERDUE_MS = 2000
const ENCRYPTED_AT_ONCE = 25
/** Sooner than any mail is due, and late enough not to compete with the sending. */
const RECORD_EVERY_MS = 2000

/** News of a shift expires when the shift ends. */
function lifeMs({ type, shiftEndsAt, createdAt }: DuePush, now: Date): number {
  const lastsWithShift = ALERT_KINDS[type].ref === "shift" && shiftEndsAt && shiftEndsAt > createdAt
  const expiresAt = lastsWithShift ? shiftEndsAt.getTime() : createdAt.getTime() + DEFAULT_LIFE_MS
  return Math.min(expiresAt - now.getTime(), MAX_LIFE_MS)
}

function messageFor(ctx: Context, due: DuePush): PushMessage {
  const characters = [...due.text]
  const cut = characters.length > MAX_BODY_CHARACTERS ? "…" : ""
  const payload: PushPayload = {
    title: due.orgName,
    body: characters.slice(0, MAX_BODY_CHARACTERS).join("") + cut,
    tag: alertSubject(due),
    url: alertPath(due),
  }
  return {
    ...due,
    payload: JSON.stringify(payload),
    ttlSeconds: Math.floor(lifeMs(due, ctx.clock.now()) / 1000),
    urgent: ALERT_KINDS[due.type].mail !== "summary" && ALERT_KINDS[due.type].mail !== null,
    // The relay can read a topic, so it must not show which people were told of one thing.
    topic: keyedHash(ctx, "push topic", due.userId, payload.tag).slice(0, 32),
  }
}

type Pushed = DuePush & PushResult

async function recordResults({ db, clock, log }: Context, results: Pushed[]): Promise<void> {
  const now = clock.now().getTime()
  const having = (outcome: Pushed["outcome"]): Pushed[] =>
    results.filter((one) => one.outcome === outcome)
  const idsOf = (some: Pushed[]): { in: string[] } => ({ in: some.map(({ id }) => id) })

  const accepted = having("accepted")
  for (const [name, { waitIfPushedMs }] of Object.entries(MAIL_TIMINGS)) {
    const own = accepted.filter(({ type }) => ALERT_KINDS[type].mail === name)
    // Each new message would put its conversation's mail off again, so that keeps its time.
    if (own.length === 0 || name === "message") continue
    await db.notification.updateMany({
      where: { id: idsOf(own), emailDueAt: { not: null } },
      data: { emailDueAt: waitIfPushedMs === null ? null : new Date(now + waitIfPushedMs) },
    })
  }
  await recordAnnouncedOffers(db, accepted)

  const gone = having("gone")
  if (gone.length > 0) {
    await db.pushSubscription.deleteMany({
      where: { endpoint: { in: gone.map(({ endpoint }) => endpoint) } },
    })
    await announce(db, { topics: ["alertSettings"], userIds: gone.map(({ userId }) => userId) })
  }

  const toRetry = having("busy").filter(({ createdAt }) => now - createdAt.getTime() < RETRY.forMs)
  if (toRetry.length > 0) {
    await db.notification.updateMany({
      where: { id: idsOf(toRetry) },
      data: { pushDueAt: new Date(now + RETRY.afterMs) },
    })
  }
  const failed = [...having("busy"), ...having("refused")]
  if (failed[0])
    log.warn({ count: failed.length, detail: failed[0].detail }, "Pushes were not accepted")
}

async function pushAll(ctx: Context, due: DuePush[]): Promise<void> {
  // Of several alerts about one thing, a device would keep only the last.
  const latest = new Map<string, DuePush>()
  for (const one of due.filter((each) => lifeMs(each, ctx.clock.now()) > 0)) {
    const key = `${one.endpoint} ${alertSubject(one)}`
    if (one.seq > (latest.get(key)?.seq ?? -1)) latest.set(key, one)
  }
  if (latest.size === 0) return
  const keys = await pushKeys(ctx)
  // Results are stored as they come, so that one slow relay holds up nobody else's.
  const results = new Batch<Pushed>(RECORD_EVERY_MS, ctx.log, (some) => recordResults(ctx, some))
  const sending: Promise<void>[] = []
  for (const one of latest.values()) {
    sending.push(
      ctx.push
        .send(keys, messageFor(ctx, one))
        .then((result) => results.add({ ...one, ...result })),
    )
    if (sending.length % ENCRYPTED_AT_ONCE === 0) await yieldToRequests()
  }
  await Promise.all(sending)
  await results.flush()
}

/** Pushes the alerts of these writes that no open app has received. */
export async function pushAlerts(
  ctx: Context,
  batchIds: string[],
  exceptUserIds: string[] = [],
): Promise<void> {
  await pushAll(ctx, await claimPushes(ctx.db, ctx.clock.now(), { batchIds, exceptUserIds }))
}

/** Pushes what a restart interrupted, and what a busy relay turned away. */
export async function pushOverdueAlerts(ctx: Context): Promise<void> {
  if (!ctx.config.pushContact) return
  const now = ctx.clock.now()
  await pushAll(
    ctx,
    await claimPushes(ctx.db, now, { dueBy: new Date(now.getTime() - OVERDUE_MS) }),
  )
}
