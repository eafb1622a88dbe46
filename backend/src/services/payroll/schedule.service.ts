import type { Page } from "@core/contract/common"
import type { ScheduledShift } from "@core/contract/payroll"
import { shiftStatusAt } from "@core/rules/shifts"
import { shownName } from "@core/rules/text"

import type { Context } from "../../context"
import { notFound } from "../../refusal"
import { toPage } from "../shared/paging"
import { shiftKey } from "./payroll.queries"
import { type ScheduleQuery, selectSchedule } from "./schedule.queries"

export async function listSchedule(
  { db, clock }: Context,
  orgId: string,
  query: ScheduleQuery,
): Promise<Page<ScheduledShift>> {
  const { jobRoleId, limit } = query
  if (jobRoleId && !(await db.jobRole.count({ where: { id: jobRoleId, orgId } }))) throw notFound()
  const rows = await selectSchedule(db, orgId, query)
  const shifts = rows.map((row) => ({
    ...row,
    status: shiftStatusAt({ ...row, filled: row.booked.length }, clock.now()),
    booked: row.booked.map(({ userId, name }) => ({ userId, name: shownName(name) })),
  }))
  return toPage(shifts, limit, shiftKey)
}
