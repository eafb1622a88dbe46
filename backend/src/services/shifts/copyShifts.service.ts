import { createHash } from "node:crypto"

import type { CopyRequest, SkippedShift } from "@core/contract/shifts"
import { spanOn } from "@core/rules/localTimes"
import { addDays, formatDay, isDate, LAST_DATE, type Span } from "@core/rules/time"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import type { JobRole, Shift } from "../../generated/prisma/client"
import { announce } from "../../realtime/signals"
import { invalid, notFound } from "../../refusal"
import { recordHistory } from "../history/history.service"
import type { Actor } from "../shared/actor"
import { transact } from "../shared/transaction"
import { holdJobRole, holdOrganisation } from "./shiftLocks.queries"
import { readShifts, type ShiftRow } from "./shifts.queries"
import { shiftLabel } from "./shiftWording"

interface WantedCopy {
  id: string
  source: Shift
  role: JobRole
  date: string
}

/** A repeat of the request has the same `requestId`, so it names the same drafts and makes no more. */
function copyId(requestId: string, sourceId: string, date: string): string {
  const hex = createHash("sha256").update(`${requestId} ${sourceId} ${date}`).digest("hex")
  return hex.replace(/^(.{8})(.{4}).(.{3}).(.{3})(.{12}).*/, "$1-$2-8$3-8$4-$5")
}

async function wantedCopies(
  tx: Tx,
  orgId: string,
  requestId: string,
  { shiftIds, days = 0, dates }: CopyRequest,
): Promise<WantedCopy[]> {
  const sources = await tx.shift.findMany({
    where: { orgId, id: { in: shiftIds } },
    orderBy: [{ startsAt: "asc" }, { id: "asc" }],
  })
  if (sources.length < new Set(shiftIds).size) throw notFound()
  const wanted: WantedCopy[] = []
  for (const jobRoleId of [...new Set(sources.map((source) => source.jobRoleId))].sort()) {
    const role = await holdJobRole(tx, orgId, jobRoleId)
    for (const source of sources.filter((shift) => shift.jobRoleId === jobRoleId)) {
      for (const date of new Set(dates ?? [addDays(source.date, days)])) {
        wanted.push({ id: copyId(requestId, source.id, date), source, role, date })
      }
    }
  }
  return wanted
}

/** The copy's instants, or a sentence that says why it cannot be made. */
function spanOfCopy({ source, role, date }: WantedCopy, zone: string): Span<Date> | string {
  if (role.archived) return `The ${role.name} role is archived`
  if (!isDate(date)) return `A date cannot be later than ${LAST_DATE}`
  const { span, problem } = spanOn(date, { start: source.start, end: source.end }, zone)
  if (!problem) return span
  if (problem.code !== "repeated_time") return problem.message
  return `${source[problem.field]} happens twice that night, as the clocks go back. Add it as a new shift, which asks which you mean`
}

function likeness({ title, address, jobRoleId, start, end }: Shift, date: string): string {
  return JSON.stringify([date, title, address, jobRoleId, start, end])
}

/** Leaves out the copies whose day already has the same shift, such as from an earlier Copy week. */
async function withoutExisting(tx: Tx, orgId: string, wanted: WantedCopy[]): Promise<WantedCopy[]> {
  const existing = await tx.shift.findMany({
    where: {
      orgId,
      date: { in: [...new Set(wanted.map(({ date }) => date))] },
      status: { not: "cancelled" },
      id: { notIn: wanted.map(({ id }) => id) },
    },
  })
  const taken = new Set(existing.map((shift) => likeness(shift, shift.date)))
  return wanted.filter(({ source, date }) => !taken.has(likeness(source, date)))
}

/** Copies keep the clock times, so one that crosses a clock change still starts at the usual hour. */
export function copyShifts(
  ctx: Context,
  { orgId, userId }: Actor,
  requestId: string,
  request: CopyRequest,
): Promise<{ items: ShiftRow[]; nextCursor: null; skipped: SkippedShift[] }> {
  return transact(ctx, async (tx, now) => {
    const timezone = await holdOrganisation(tx, orgId)
    const all = await wantedCopies(tx, orgId, requestId, request)
    const copies: (WantedCopy & { span: Span<Date> })[] = []
    const skipped: SkippedShift[] = []
    for (const copy of request.skipExisting ? await withoutExisting(tx, orgId, all) : all) {
      const span = spanOfCopy(copy, timezone)
      const { id: shiftId, title } = copy.source
      if (typeof span !== "string") copies.push({ ...copy, span })
      else
        skipped.push({
          shiftId,
          message: `${title} was not copied to ${formatDay(copy.date)}. ${span}.`,
        })
    }
    if (copies.length === 0 && skipped[0]) throw invalid("cannot_copy", skipped[0].message)

    const made = await tx.shift.createManyAndReturn({
      skipDuplicates: true,
      select: { id: true },
      data: copies.map(({ id, source, role, date, span }) => {
        const { title, address, lat, lng, start, end, jobRoleId, places, payRate, notes, mode } =
          source
        return {
          ...{ title, address, lat, lng, start, end, jobRoleId, places, payRate, notes, mode },
          ...{ id, orgId, date, timezone, ...span, createdBy: userId, createdAt: now },
          chargeRate: source.chargeRate ?? role.chargeRate,
        }
      }),
    })
    const madeIds = new Set(made.map(({ id }) => id))
    await recordHistory(
      tx,
      now,
      copies
        .filter(({ id }) => madeIds.has(id))
        .map(({ id, source }) => ({
          orgId,
          actorId: userId,
          shiftId: id,
          text: `Copied it from ${shiftLabel(source)}`,
          managersOnly: true,
        })),
    )
    await announce(tx, { topics: ["shifts"], managersOf: orgId })
    return {
      items: await readShifts(
        tx,
        now,
        copies.map(({ id }) => id),
      ),
      nextCursor: null,
      skipped,
    }
  })
}
