import type { DateRange, ScheduledShift } from "@core/contract/payroll"

import { Prisma, type Tx } from "../../database/client"
import type { PageRequest } from "../shared/paging"
import { workerName } from "../timesheets/personNames.queries"
import { SHIFT_COLUMNS, nextShifts, type ShiftKey, shiftsIn } from "./payroll.queries"

export type ScheduleQuery = DateRange & PageRequest & { jobRoleId?: string }

export function selectSchedule(
  db: Tx,
  orgId: string,
  { jobRoleId, cursor, limit, ...range }: ScheduleQuery,
): Promise<(ScheduledShift & ShiftKey & { endsAt: Date })[]> {
  return db.$queryRaw`
    SELECT ${SHIFT_COLUMNS}, s."endsAt", s.status::text, s.places,
      to_json(ARRAY(
        SELECT json_build_object(
          'userId', b."userId", 'name', ${workerName('b."orgId"', 'b."userId"')})
        FROM "Booking" b WHERE b."shiftId" = s.id AND b."cancelledAt" IS NULL
        ORDER BY b."createdAt", b.id)) AS booked
    FROM "Shift" s
    WHERE ${shiftsIn(orgId, range)}
      ${jobRoleId ? Prisma.sql`AND s."jobRoleId" = ${jobRoleId}::uuid` : Prisma.empty}
    ${nextShifts({ cursor, limit })}`
}
