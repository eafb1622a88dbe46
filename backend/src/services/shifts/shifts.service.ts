import type { Page } from "@core/contract/common"
import type { ShiftFields, ShiftFilter } from "@core/contract/shifts"
import { spanOn, type LocalTimes } from "@core/rules/localTimes"
import type { Span } from "@core/rules/time"

import type { Context } from "../../context"
import { Prisma, type Tx } from "../../database/client"
import type { JobRole } from "../../generated/prisma/client"
import { announce } from "../../realtime/signals"
import { invalid, notFound } from "../../refusal"
import type { Actor } from "../shared/actor"
import { only } from "../shared/only"
import { BY_START, nextRows, type PageRequest, toPage } from "../shared/paging"
import { transact } from "../shared/transaction"
import { readShift, selectShifts, type ShiftRow } from "./shifts.queries"

export function shiftSpan(date: string, times: LocalTimes, zone: string): Span<Date> {
  const { span, problem } = spanOn(date, times, zone)
  if (problem) throw invalid(problem.code, problem.message, problem.field)
  return span
}

/** Holds the role, so that its rates cannot change between being read and the commit. */
export async function usableJobRole(tx: Tx, orgId: string, id: string): Promise<JobRole> {
  const [role] = await tx.$queryRaw<JobRole[]>`
    SELECT * FROM "JobRole" WHERE id = ${id}::uuid AND "orgId" = ${orgId}::uuid FOR SHARE`
  if (!role) throw notFound()
  if (role.archived) {
    throw invalid(
      "role_archived",
      `The ${role.name} role is archived. Choose another.`,
      "jobRoleId",
    )
  }
  return role
}

export function createShift(
  ctx: Context,
  { orgId, userId }: Actor,
  id: string,
  fields: ShiftFields,
): Promise<ShiftRow> {
  return transact(ctx, async (tx, now) => {
    // A change of currency waits for this lock, and then finds that there is a shift.
    const { timezone } = only(
      await tx.$queryRaw<{ timezone: string }[]>`
        SELECT timezone FROM "Organisation" WHERE id = ${orgId}::uuid FOR KEY SHARE`,
    )
    if (await tx.shift.count({ where: { id } })) return readShift(tx, now, id)
    const role = await usableJobRole(tx, orgId, fields.jobRoleId)
    const { startOccurrence: _start, endOccurrence: _end, ...stored } = fields
    await tx.shift.createMany({
      skipDuplicates: true,
      data: {
        ...stored,
        ...shiftSpan(fields.date, fields, timezone),
        id,
        orgId,
        timezone,
        payRate: fields.payRate ?? role.defaultPayRate,
        chargeRate: role.chargeRate,
        createdBy: userId,
        createdAt: now,
      },
    })
    await announce(tx, { topics: ["shifts"], managersOf: orgId })
    return readShift(tx, now, id)
  })
}

export async function listShifts(
  { db, clock }: Context,
  orgId: string,
  { cursor, limit, show }: PageRequest & { show: ShiftFilter },
): Promise<Page<ShiftRow>> {
  const now = clock.now()
  const shown = {
    upcoming: Prisma.sql`s.status IN ('offered', 'filled') AND s."endsAt" > ${now}`,
    drafts: Prisma.sql`s.status = 'draft'`,
    past: Prisma.sql`s.status <> 'draft' AND (s.status = 'cancelled' OR s."endsAt" <= ${now})`,
  }[show]
  const rows = await selectShifts(
    db,
    now,
    Prisma.sql`
      WHERE s."orgId" = ${orgId}::uuid AND ${shown}
        ${nextRows({ cursor, limit }, BY_START, show === "past" ? "DESC" : "ASC")}`,
  )
  return toPage(rows, limit, ({ startsAt, id }) => [startsAt, id])
}
