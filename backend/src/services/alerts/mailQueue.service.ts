import { DAY_MS } from "@core/rules/time"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { type MailLink, renderMail } from "../../gateways/mailLayout"
import { attemptMail, isFinal, type MailOutcome, retryAt } from "./mailAttempt"

const DEFAULT_LIFE_MS = 3 * DAY_MS

interface Content {
  subject: string
  paragraphs: string[]
  /** Its `url` may be a path on this server. */
  link?: MailLink
}

export interface MailToQueue extends Content {
  kind: "invitation" | "notice"
  to: string
  /** The record that it is for, by which its state is read or it is cancelled. */
  refId?: string
  /** It is dropped if it has not gone by then. */
  expiresAt?: Date
}

export type MailState = "waiting" | "sent" | "refused"

/** Queues mail in the transaction that causes it. It goes behind codes and alerts, at their pace. */
export async function queueMail(
  tx: Tx,
  now: Date,
  mails: MailToQueue | MailToQueue[],
): Promise<void> {
  const data = [mails].flat().map(({ kind, to, refId, expiresAt, subject, paragraphs, link }) => ({
    kind,
    to,
    refId,
    content: JSON.stringify({ subject, paragraphs, link } satisfies Content),
    dueAt: now,
    expiresAt: expiresAt ?? new Date(now.getTime() + DEFAULT_LIFE_MS),
    createdAt: now,
  }))
  await tx.queuedMail.createMany({ data })
}

/** The state of each record's latest mail. A cancelled or expired mail has none. */
export async function mailStatesOf(db: Tx, refIds: string[]): Promise<Map<string, MailState>> {
  const mails = await db.queuedMail.findMany({
    where: { refId: { in: refIds } },
    select: { refId: true, state: true },
    orderBy: [{ createdAt: "asc" }, { id: "asc" }],
  })
  return new Map(mails.map(({ refId, state }) => [refId ?? "", state]))
}

export async function cancelMail(tx: Tx, refIds: string[]): Promise<void> {
  await tx.queuedMail.deleteMany({ where: { refId: { in: refIds }, state: "waiting" } })
}

export async function nextQueuedMail({ db, clock }: Context, limit: number): Promise<string[]> {
  const now = clock.now()
  const due = await db.queuedMail.findMany({
    where: { state: "waiting", dueAt: { lte: now }, expiresAt: { gt: now } },
    select: { id: true },
    orderBy: [{ dueAt: "asc" }, { id: "asc" }],
    take: limit,
  })
  return due.map(({ id }) => id)
}

/** Books the next try before making this one, so that a crash delays the mail but does not lose it. */
export async function sendQueuedMail(ctx: Context, id: string): Promise<MailOutcome> {
  const { db, clock, config } = ctx
  const [claimed] = await db.queuedMail.updateManyAndReturn({
    where: { id, state: "waiting", dueAt: { lte: clock.now() } },
    data: { dueAt: retryAt(clock.now()) },
  })
  if (!claimed?.to || !claimed.content) return "skipped"
  const { to, failures } = claimed
  const { subject, paragraphs, link } = JSON.parse(claimed.content) as Content
  const links = link ? [{ link: { ...link, url: new URL(link.url, config.publicUrl).href } }] : []
  const mail = renderMail({ to, subject, paragraphs: [...paragraphs, ...links] })
  const outcome = await attemptMail(ctx, mail, { mailId: id })
  await db.queuedMail.updateMany({
    where: { id },
    data: isFinal(outcome)
      ? { state: outcome, to: null, content: null }
      : { failures: failures + 1, dueAt: retryAt(clock.now(), failures, outcome) },
  })
  return outcome
}
