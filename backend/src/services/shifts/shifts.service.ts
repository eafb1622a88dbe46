import type { Page } from "@core/contract/common"
import type { ShiftFields, ShiftFilter } from "@core/contract/shifts"
import { spanOn, type LocalTimes } from "@core/rules/localTimes"
import type { Span } from "@core/rules/time"
import { calendarStart } from "@core/rules/typedTime"

import type { Context } from "../../context"
import type { JobRole } from "../../generated/prisma/client"
import { announce } from "../../realtime/signals"
import { invalid } from "../../refusal"
import type { Actor } from "../shared/actor"
import { type PageRequest, toPage } from "../shared/paging"
import { transact } from "../shared/transaction"
import { recordOnShift } from "./shiftHistory"
import { holdJobRole, holdOrganisation } from "./shiftLocks.queries"
import { readShift, selectShiftPage, type ShiftRow } from "./shifts.queries"

export function shiftSpan(date: string, times: LocalTimes, zone: string): Span<Date> {
  const { span, problem } = spanOn(date, times, zone)
  if (problem) throw invalid(problem.code, problem.message, problem.field)
  return span
}

export function assertRoleInUse({ archived, name }: JobRole): void {
  if (!archived) return
  throw invalid("role_archived", `The ${name} role is archived. Choose another.`, "jobRoleId")
}

export function createShift(
  ctx: Context,
  { orgId, userId }: Actor,
  id: string,
  typed: ShiftFields,
): Promise<ShiftRow> {
  const fields = { ...typed, ...calendarStart(typed.date, typed.start) }
  return transact(ctx, async (tx, now) => {
    const timezone = await holdOrganisation(tx, orgId)
    if (await tx.shift.count({ where: { id } })) return readShift(tx, now, id)
    const role = await holdJobRole(tx, orgId, fields.jobRoleId)
    assertRoleInUse(role)
    const { startOccurrence: _start, endOccurrence: _end, ...stored } = fields
    const { count } = await tx.shift.createMany({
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
    if (count > 0) {
      await recordOnShift(
        tx,
        now,
        { id, orgId },
        { actorId: userId, text: "Created the shift", managersOnly: true },
      )
    }
    await announce(tx, { topics: ["shifts"], managersOf: orgId })
    return readShift(tx, now, id)
  })
}

export async function listShifts(
  { db, clock }: Context,
  orgId: string,
  query: PageRequest & { show: ShiftFilter },
): Promise<Page<ShiftRow>> {
  const rows = await selectShiftPage(db, clock.now(), orgId, query)
  return toPage(rows, query.limit, ({ startsAt, id }) => [startsAt, id])
}

const SHIFTS_TO_SUGGEST_FROM = 300

export async function listSuggestions(
  { db }: Context,
  orgId: string,
): Promise<{ titles: string[]; addresses: string[] }> {
  const latest = await db.shift.findMany({
    where: { orgId },
    orderBy: [{ startsAt: "desc" }, { id: "desc" }],
    take: SHIFTS_TO_SUGGEST_FROM,
    select: { title: true, address: true },
  })
  return {
    titles: [...new Set(latest.map(({ title }) => title))],
    addresses: [...new Set(latest.map(({ address }) => address))],
  }
}
