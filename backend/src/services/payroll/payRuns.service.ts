import type { z } from "zod"

import type { Page } from "@core/contract/common"
import type { NextPayRun, payRun, PayRunDates } from "@core/contract/payroll"
import { nextPayPeriod, periodBefore } from "@core/rules/periods"
import { addDays, dateIn, formatDate } from "@core/rules/time"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { conflict, invalid, notFound } from "../../refusal"
import type { Actor } from "../shared/actor"
import { publicName } from "../shared/names"
import { type PageRequest, toPage } from "../shared/paging"
import { transact } from "../shared/transaction"
import {
  freezeRows,
  type PayPeriod,
  requeueRows,
  selectUnsettledBefore,
  sumPayableRows,
} from "./payableRows.queries"
import { findPayRun, lockPayRuns, type NamedPayRun, selectPayRunPage } from "./payRuns.queries"

type PayRunReply = z.input<typeof payRun>

function replyOf(run: NamedPayRun): PayRunReply {
  return { ...run, pay: Number(run.pay), closedByName: publicName(run.closedByName) }
}

export async function readClosedRun(db: Tx, id: string): Promise<PayRunReply> {
  const run = await findPayRun(db, id)
  if (!run) throw notFound()
  if (run.reopenedAt) {
    throw conflict(
      "pay_run_reopened",
      "This pay run was reopened. Its hours go in the next one that is closed.",
    )
  }
  return replyOf(run)
}

export async function listPayRuns(
  db: Tx,
  orgId: string,
  page: PageRequest,
): Promise<Page<PayRunReply>> {
  const runs = await selectPayRunPage(db, orgId, page)
  return toPage(runs.map(replyOf), page.limit, ({ number }) => [number])
}

/** The period of the first or the latest closed run that covered new dates. */
async function coveredPeriod(
  db: Tx,
  orgId: string,
  which: "first" | "latest",
): Promise<{ from: string; to: string } | null> {
  const run = await db.payRun.findFirst({
    where: { orgId, reopenedAt: null, from: { not: null } },
    orderBy: { number: which === "first" ? "asc" : "desc" },
  })
  return run?.from ? { from: run.from, to: run.to } : null
}

async function periodFor(db: Tx, orgId: string, { from, to }: PayRunDates): Promise<PayPeriod> {
  const latest = await coveredPeriod(db, orgId, "latest")
  if (!latest) {
    if (!from) throw invalid("start_needed", "The first pay run needs a start date", "from")
    if (from > to) throw invalid("invalid", "The pay run ends before it starts", "to")
    return { orgId, from, to }
  }
  const first = from ? await coveredPeriod(db, orgId, "first") : null
  if (from && first && from < first.from) {
    throw conflict(
      "not_first_run",
      `Pay runs already start on ${formatDate(first.from)}. Reopen them all to start earlier.`,
    )
  }
  return { orgId, from: addDays(latest.to, 1), to }
}

function newDatesFrom({ from, to }: PayPeriod): string | null {
  return from <= to ? from : null
}

export async function previewPayRun(
  { db, clock }: Context,
  { orgId, timezone }: { orgId: string; timezone: string },
  { from, to }: Partial<PayRunDates>,
): Promise<NextPayRun> {
  const latest = await coveredPeriod(db, orgId, "latest")
  const proposed = latest
    ? nextPayPeriod(latest)
    : periodBefore("week", dateIn(clock.now(), timezone))
  to ??= from && from > proposed.to ? addDays(from, 6) : proposed.to
  if (!latest && !from) return { isFirst: true, from: null, to, totals: null, earlier: null }
  const period = await periodFor(db, orgId, { from: latest ? undefined : from, to })
  return {
    isFirst: !latest,
    from: newDatesFrom(period),
    to,
    totals: await sumPayableRows(db, period),
    earlier: await selectUnsettledBefore(db, clock.now(), period),
  }
}

/** `id` is the same for every repeat of one request. */
export function closePayRun(
  ctx: Context,
  { orgId, userId }: Actor,
  id: string,
  dates: PayRunDates,
): Promise<PayRunReply> {
  return transact(ctx, async (tx, now) => {
    await lockPayRuns(tx, orgId)
    if (await findPayRun(tx, id)) return readClosedRun(tx, id)

    const period = await periodFor(tx, orgId, dates)
    const from = newDatesFrom(period)
    const { _max } = await tx.payRun.aggregate({ where: { orgId }, _max: { number: true } })
    const number = (_max.number ?? 0) + 1
    await tx.payRun.create({
      data: { id, orgId, number, from, to: period.to, closedBy: userId, closedAt: now },
    })
    const totals = await freezeRows(tx, id, period)
    if (!from && totals.timesheets + totals.corrections === 0) {
      throw conflict(
        "nothing_to_pay",
        `Everything approved up to ${formatDate(period.to)} is already in a pay run`,
      )
    }
    await tx.payRun.update({ where: { id }, data: totals })
    await announce(tx, { topics: ["payRuns"], managersOf: orgId })
    return readClosedRun(tx, id)
  })
}

export function reopenPayRun(ctx: Context, orgId: string, id: string): Promise<void> {
  return transact(ctx, async (tx, now) => {
    await lockPayRuns(tx, orgId)
    const run = await tx.payRun.findUniqueOrThrow({ where: { id } })
    if (run.reopenedAt) return
    if (await tx.payRun.count({ where: { orgId, reopenedAt: null, number: { gt: run.number } } })) {
      throw conflict(
        "not_latest_run",
        "A later pay run has been closed. Only the latest can be reopened.",
      )
    }
    await requeueRows(tx, run)
    await tx.payRun.update({ where: { id }, data: { reopenedAt: now } })
    await tx.payRunRow.deleteMany({ where: { payRunId: id } })
    await announce(tx, { topics: ["payRuns"], managersOf: orgId })
  })
}

/** For account deletion, which is the one thing that changes a closed run. Its figures stay. */
export async function erasePayRunDetails(tx: Tx, userId: string): Promise<void> {
  await tx.payRunRow.updateMany({ where: { userId }, data: { email: null } })
  await tx.payRunRow.updateMany({ where: { approverId: userId }, data: { approver: null } })
}
