import type { BookedHoursQuery } from "@core/contract/payroll"
import { searchKey } from "@core/rules/text"
import type { HoursState } from "@core/rules/timesheets"

import { Prisma, type Tx } from "../../database/client"
import type { Booking } from "../../generated/prisma/client"
import { BOOKINGS_OF_SHIFT, shiftsIn } from "../payroll/payroll.queries"
import { nextRows, type PageRequest } from "../shared/paging"
import { EXPECTS_HOURS, hoursAreDue, OPEN_CLAIM } from "./hoursDue.queries"
import { workerName } from "./personNames.queries"

export type BookedRow = Booking & {
  state: HoursState
  userName: string
  userDeleted: boolean
  nameKey: string
  /** Null while there is none, or it is a draft. */
  timesheetId: string | null
}

/** Where the hours of booking `b`, with timesheet `t`, stand. */
export function hoursState(now: Date): Prisma.Sql {
  return Prisma.sql`CASE
    WHEN b."didNotWorkAt" IS NOT NULL THEN 'didNotWork'
    WHEN t.status <> 'draft' THEN t.status::text
    WHEN b."endsAt" > ${now} THEN 'upcoming' ELSE 'missing' END`
}

/** A deleted account's membership may have no name key, and its hours are still listed. */
const NAME_KEY = Prisma.sql`coalesce(
  (SELECT nullif("nameKey", '') FROM "Membership" WHERE "orgId" = b."orgId" AND "userId" = b."userId"),
  lower(${workerName('b."orgId"', 'b."userId"')}))`

function columns(now: Date): Prisma.Sql {
  return Prisma.sql`b.*, ${hoursState(now)} AS state, ${NAME_KEY} AS "nameKey",
    ${workerName('b."orgId"', 'b."userId"')} AS "userName",
    (SELECT "deletedAt" IS NOT NULL FROM "User" WHERE id = b."userId") AS "userDeleted",
    CASE WHEN t.status <> 'draft' THEN t.id END AS "timesheetId"`
}

const WITH_TIMESHEET = Prisma.sql`"Booking" b LEFT JOIN LATERAL (
  SELECT id, status FROM "Timesheet" WHERE "bookingId" = b.id OFFSET 0) t ON true`

const BY_SHIFT = {
  "s.date": "text",
  's."startsAt"': "instant",
  "s.id": "id",
  'h."nameKey"': "text",
  "h.id": "id",
} as const
const BY_PERSON = {
  'h."nameKey"': "text",
  'h."userId"': "id",
  'h."startsAt"': "instant",
  "h.id": "id",
} as const

/** Missing hours are chased person by person, so they go by name. The rest go by date. */
export function selectBookedInRange(
  db: Tx,
  now: Date,
  orgId: string,
  { state, shiftId, userId, title, name, from, to, ...page }: BookedHoursQuery,
): Promise<(BookedRow & { date: string; shiftStartsAt: Date })[]> {
  const shiftTests = [shiftsIn(orgId, { from, to })]
  if (shiftId) shiftTests.push(Prisma.sql`s.id = ${shiftId}::uuid`)
  if (title) shiftTests.push(Prisma.sql`strpos(lower(s.title), lower(${title})) > 0`)
  const bookingTests = [Prisma.sql`(${EXPECTS_HOURS} OR b."didNotWorkAt" IS NOT NULL)`]
  if (state) bookingTests.push(Prisma.sql`${hoursState(now)} = ${state}`)
  if (userId) bookingTests.push(Prisma.sql`b."userId" = ${userId}::uuid`)
  if (name) bookingTests.push(Prisma.sql`strpos(${NAME_KEY}, ${searchKey(name)}) > 0`)
  return db.$queryRaw`
    SELECT s.date, s."startsAt" AS "shiftStartsAt", h.*
    FROM "Shift" s CROSS JOIN LATERAL (
      SELECT ${columns(now)} FROM ${BOOKINGS_OF_SHIFT}
        AND ${Prisma.join(bookingTests, " AND ")} OFFSET 0) h
    WHERE ${Prisma.join(shiftTests, " AND ")}
    ${nextRows(page, state === "missing" ? BY_PERSON : BY_SHIFT)}`
}

/** Sorts every open claim of the organisation, which its index holds apart from settled history. */
export function selectMissing(
  db: Tx,
  now: Date,
  orgId: string,
  page: PageRequest,
): Promise<BookedRow[]> {
  return db.$queryRaw`
    SELECT * FROM (
      SELECT ${columns(now)} FROM ${WITH_TIMESHEET}
      WHERE b."orgId" = ${orgId}::uuid AND ${OPEN_CLAIM} AND ${hoursAreDue(now)}) h
    WHERE true ${nextRows(page, BY_PERSON)}`
}

export function selectDidNotWork(
  db: Tx,
  now: Date,
  orgId: string,
  page: PageRequest,
): Promise<(BookedRow & { didNotWorkAt: Date })[]> {
  return db.$queryRaw`
    SELECT ${columns(now)} FROM ${WITH_TIMESHEET}
    WHERE b."orgId" = ${orgId}::uuid AND b."didNotWorkAt" IS NOT NULL
    ${nextRows(page, { 'b."didNotWorkAt"': "instant", "b.id": "id" }, "DESC")}`
}

export function selectBooked(db: Tx, now: Date, id: string): Promise<BookedRow[]> {
  return db.$queryRaw`SELECT ${columns(now)} FROM ${WITH_TIMESHEET} WHERE b.id = ${id}::uuid`
}
