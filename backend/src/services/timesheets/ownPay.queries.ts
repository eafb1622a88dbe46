import type { MonthPay } from "@core/contract/timesheets"
import { DAY_MS } from "@core/rules/time"

import { Prisma, type Tx } from "../../database/client"
import { PAY_OF_TIMESHEET } from "../payroll/payroll.queries"
import type { Actor } from "../shared/actor"

/** Further than a timesheet's start can lie from its shift's date, in any time zone. */
const MARGIN_MS = 4 * DAY_MS

function totalOf(status: "approved" | "submitted"): Prisma.Sql {
  const counts = Prisma.raw(`FILTER (WHERE t.status = '${status}')`)
  return Prisma.sql`json_build_object(
    'timesheets', count(*) ${counts},
    'paidMinutes', coalesce(sum(t."paidMinutes") ${counts}, 0),
    'pay', coalesce(sum(${PAY_OF_TIMESHEET}) ${counts}, 0))`
}

/** A timesheet falls in the month of its shift's date, as it does in the payroll files. */
export function selectMonthsOfPay(
  db: Tx,
  { orgId, userId }: Actor,
  year: number,
): Promise<MonthPay[]> {
  return db.$queryRaw`
    SELECT s.month, ${totalOf("approved")} AS approved, ${totalOf("submitted")} AS waiting
    FROM "Timesheet" t CROSS JOIN LATERAL (
      SELECT left(date, 7) AS month FROM "Booking" b JOIN "Shift" ON "Shift".id = b."shiftId"
      WHERE b.id = t."bookingId" OFFSET 0) s
    WHERE t."userId" = ${userId}::uuid AND t."orgId" = ${orgId}::uuid
      AND t.status IN ('submitted', 'approved')
      AND t.start > ${new Date(Date.UTC(year, 0) - MARGIN_MS)}
      AND t.start < ${new Date(Date.UTC(year + 1, 0) + MARGIN_MS)}
      AND left(s.month, 4) = ${String(year)}
    GROUP BY s.month ORDER BY s.month DESC`
}
