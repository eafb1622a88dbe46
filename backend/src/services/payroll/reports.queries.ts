import type {
  DateRange,
  Outstanding,
  PersonPay,
  RangeTotals,
  ShiftProfit,
} from "@core/contract/payroll"

import { Prisma, type Tx } from "../../database/client"
import { nextRows, type PageRequest } from "../shared/paging"
import { EXPECTS_HOURS } from "../timesheets/hoursDue.queries"
import {
  BOOKINGS_OF_SHIFT,
  SHIFT_COLUMNS,
  nextShifts,
  PAY_OF_TIMESHEET,
  priceSql,
  type ShiftKey,
  shiftsIn,
} from "./payroll.queries"

/** Sums are read as doubles, which hold whole numbers exactly up to 2^53. */
function total(value: Prisma.Sql, where = Prisma.sql`true`): Prisma.Sql {
  return Prisma.sql`coalesce(sum(${value}) FILTER (WHERE ${where}), 0)::float8`
}

const APPROVED = Prisma.sql`t.status = 'approved'`

const APPROVED_HOURS = Prisma.sql`
  count(*) FILTER (WHERE ${APPROVED})::int AS sheets,
  ${total(Prisma.sql`t."paidMinutes"`, APPROVED)} AS "paidMinutes",
  ${total(Prisma.sql`t."drivingMin"`, APPROVED)} AS "drivingMin",
  ${total(PAY_OF_TIMESHEET, APPROVED)} AS pay`

/** The shifts `s` that someone worked or is booked on, each with its figures `f`. */
function shiftsWithFigures(now: Date): Prisma.Sql {
  const notSent = Prisma.sql`(t.id IS NULL OR t.status = 'draft')`
  return Prisma.sql`
    "Shift" s CROSS JOIN LATERAL (
      SELECT ${APPROVED_HOURS},
        ${total(priceSql(Prisma.sql`s."chargeRate"`), APPROVED)} AS charge,
        count(*) FILTER (WHERE ${APPROVED} AND t."payRate" <> s."payRate")::int AS "atOtherRate",
        count(*) FILTER (WHERE ${notSent} AND b."endsAt" > ${now})::int AS upcoming,
        count(*) FILTER (WHERE ${notSent} AND b."endsAt" <= ${now})::int AS missing,
        count(*) FILTER (WHERE t.status = 'submitted')::int AS submitted,
        count(*) FILTER (WHERE t.status = 'returned')::int AS returned
      FROM ${BOOKINGS_OF_SHIFT} AND ${EXPECTS_HOURS}
      HAVING count(*) > 0) f`
}

export type Figures<Shape> = Omit<Shape, "charge" | "margin" | "outstanding"> &
  Outstanding & { charge: number }

export function selectProfit(
  db: Tx,
  now: Date,
  orgId: string,
  { cursor, limit, ...range }: DateRange & PageRequest,
): Promise<(Figures<ShiftProfit> & ShiftKey)[]> {
  return db.$queryRaw`
    SELECT ${SHIFT_COLUMNS}, s."chargeRate", f.*
    FROM ${shiftsWithFigures(now)}
    WHERE ${shiftsIn(orgId, range)}
    ${nextShifts({ cursor, limit })}`
}

const SUMMED: (keyof Figures<RangeTotals>)[] = [
  ...(["sheets", "paidMinutes", "drivingMin", "pay", "charge"] as const),
  ...(["upcoming", "missing", "submitted", "returned"] as const),
]

export async function selectRangeTotals(
  db: Tx,
  now: Date,
  orgId: string,
  range: DateRange,
): Promise<Figures<RangeTotals> & { unratedSheets: number }> {
  const sums = SUMMED.map(
    (name) => Prisma.sql`${total(Prisma.raw(`f."${name}"`))} AS ${Prisma.raw(`"${name}"`)}`,
  )
  const unrated = Prisma.sql`s."chargeRate" IS NULL`
  const [row] = await db.$queryRaw<[Figures<RangeTotals> & { unratedSheets: number }]>`
    SELECT ${Prisma.join(sums)},
      count(*) FILTER (WHERE ${unrated})::int AS "unratedJobs",
      ${total(Prisma.sql`f.sheets`, unrated)} AS "unratedSheets",
      ${total(Prisma.sql`f.pay`, unrated)} AS "unratedPay"
    FROM ${shiftsWithFigures(now)}
    WHERE ${shiftsIn(orgId, range)}`
  return row
}

export function selectPeoplePay(
  db: Tx,
  orgId: string,
  { cursor, limit, ...range }: DateRange & PageRequest,
): Promise<(PersonPay & { sortName: string })[]> {
  return db.$queryRaw`
    SELECT sums.*, person.*
    FROM (
      SELECT t."userId", ${APPROVED_HOURS}
      FROM "Shift" s CROSS JOIN LATERAL (
        SELECT t.* FROM ${BOOKINGS_OF_SHIFT} AND ${APPROVED} OFFSET 0) t
      WHERE ${shiftsIn(orgId, range)} GROUP BY t."userId") sums
    CROSS JOIN LATERAL (
      SELECT coalesce(nullif(m."displayName", ''), u.name) AS name,
        coalesce(nullif(m."nameKey", ''), lower(u.name)) AS "sortName",
        CASE WHEN u."deletedAt" IS NOT NULL THEN 'deleted'
          WHEN m.active THEN 'active' ELSE 'former' END AS standing
      FROM "User" u LEFT JOIN "Membership" m ON m."userId" = u.id AND m."orgId" = ${orgId}::uuid
      WHERE u.id = sums."userId" OFFSET 0) person
    WHERE true ${nextRows({ cursor, limit }, { '"sortName"': "text", '"userId"': "id" })}`
}
