import type { DateRange } from "@core/contract/payroll"

import { Prisma } from "../../database/client"
import { BY_START, nextRows, type PageRequest } from "../shared/paging"

/**
 * Every report starts from the shifts `s` in its range and reaches their rows by index, so its
 * cost follows the range and not the organisation's history.
 */
export function shiftsIn(orgId: string, { from, to }: DateRange): Prisma.Sql {
  return Prisma.sql`s."orgId" = ${orgId}::uuid AND s.date >= ${from} AND s.date <= ${to}`
}

const SHIFT_KEY = { "s.date": "text", ...BY_START } as const

export const SHIFT_ORDER = Prisma.raw(Object.keys(SHIFT_KEY).join(", "))

export interface ShiftKey {
  date: string
  startsAt: Date
  id: string
}

export function shiftKey({ date, startsAt, id }: ShiftKey): [string, Date, string] {
  return [date, startsAt, id]
}

export function nextShifts(page: PageRequest): Prisma.Sql {
  return nextRows(page, SHIFT_KEY)
}

export const SHIFT_COLUMNS = Prisma.sql`
  s.id, s.title, s.date, s.start, s."end", s."startsAt", s."jobRoleId",
  (SELECT name FROM "JobRole" WHERE id = s."jobRoleId") AS "roleName"`

/**
 * The bookings `b` of shift `s`, each with its timesheet `t` if it has one. `OFFSET 0` keeps the
 * planner from trading these look-ups for a scan of every timesheet.
 */
export const BOOKINGS_OF_SHIFT = Prisma.sql`
  "Booking" b LEFT JOIN LATERAL (
    SELECT * FROM "Timesheet" WHERE "bookingId" = b.id OFFSET 0) t ON true
  WHERE b."shiftId" = s.id`

/** `payFor` of core/rules/money for timesheet `t`, so that sums need not fetch every timesheet. */
export function priceSql(rate: Prisma.Sql, table = "t"): Prisma.Sql {
  return Prisma.sql`(${Prisma.raw(table)}."paidMinutes"::bigint * ${rate} + 30) / 60`
}

export const PAY_OF_TIMESHEET = priceSql(Prisma.sql`t."payRate"`)
