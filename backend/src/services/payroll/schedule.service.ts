import type { Page } from "@core/contract/common"
import type { DateRange, ScheduledShift } from "@core/contract/payroll"
import { shiftStatusAt } from "@core/rules/shifts"
import { shownName } from "@core/rules/text"

import type { Context } from "../../context"
import { Prisma } from "../../database/client"
import { notFound } from "../../refusal"
import { type PageRequest, toPage } from "../shared/paging"
import { JOB_COLUMNS, nextShifts, type ShiftKey, shiftKey, shiftsIn } from "./payroll.queries"

export async function listSchedule(
  { db, clock }: Context,
  orgId: string,
  { jobRoleId, cursor, limit, ...range }: DateRange & PageRequest & { jobRoleId?: string },
): Promise<Page<ScheduledShift>> {
  if (jobRoleId && !(await db.jobRole.count({ where: { id: jobRoleId, orgId } }))) throw notFound()
  const rows = await db.$queryRaw<(ScheduledShift & ShiftKey & { endsAt: Date })[]>`
    SELECT ${JOB_COLUMNS}, s."endsAt", s.status::text, s.places,
      to_json(ARRAY(
        SELECT json_build_object(
          'userId', b."userId", 'name', (SELECT name FROM "User" WHERE id = b."userId"))
        FROM "Booking" b WHERE b."shiftId" = s.id AND b."cancelledAt" IS NULL
        ORDER BY b."createdAt", b.id)) AS booked
    FROM "Shift" s
    WHERE ${shiftsIn(orgId, range)}
      ${jobRoleId ? Prisma.sql`AND s."jobRoleId" = ${jobRoleId}::uuid` : Prisma.empty}
    ${nextShifts({ cursor, limit })}`
  const jobs = rows.map((row) => ({
    ...row,
    status: shiftStatusAt({ ...row, filled: row.booked.length }, clock.now()),
    booked: row.booked.map(({ userId, name }) => ({ userId, name: shownName(name) })),
  }))
  return toPage(jobs, limit, shiftKey)
}
