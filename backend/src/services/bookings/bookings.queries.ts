import type { z } from "zod"

import type { booking } from "@core/contract/bookings"
import { DAY_MS, epochMs } from "@core/rules/time"

import { Prisma, type Tx } from "../../database/client"
import type { Booking } from "../../generated/prisma/client"
import { selectOffers } from "../offers/offers.queries"
import type { Actor } from "../shared/actor"
import { only } from "../shared/only"
import { nextRows, type PageRequest } from "../shared/paging"
import { anyOf } from "../shared/stablePlans"
import { withShifts } from "../shifts/shifts.queries"
import { hoursAreDue } from "../timesheets/hoursDue.queries"
import { selectTimesheets } from "../timesheets/timesheets.queries"

export type BookingRow = z.input<typeof booking> & Booking

/** One person's bookings `b`, each with its shift, offer and timesheet, in four queries. */
async function selectBookings(
  db: Tx,
  now: Date,
  userId: string,
  clauses: Prisma.Sql,
): Promise<BookingRow[]> {
  const rows = await db.$queryRaw<Booking[]>`
    SELECT b.* FROM "Booking" b WHERE b."userId" = ${userId}::uuid AND ${clauses}`
  if (rows.length === 0) return []
  const offers = await selectOffers(
    db,
    Prisma.sql`WHERE f."userId" = ${userId}::uuid
      AND f."shiftId" = ANY (${rows.map(({ shiftId }) => shiftId)}::uuid[])`,
  )
  const timesheets = await selectTimesheets(
    db,
    Prisma.sql`WHERE t."bookingId" = ${anyOf(rows.map(({ id }) => id))}`,
  )
  return (await withShifts(db, now, rows)).map((row) => ({
    ...row,
    checkInSynced: row.checkInAt !== null,
    offer: only(offers.filter(({ shiftId }) => shiftId === row.shiftId)),
    timesheet: timesheets.find(({ bookingId }) => bookingId === row.id) ?? null,
  }))
}

/** A date, or an instant. */
export type Bound = string | Date | undefined

function within(from: Bound, to: Bound): Prisma.Sql {
  const date = Prisma.sql`(SELECT date FROM "Shift" WHERE id = b."shiftId")`
  // These bounds are wide enough for any zone and any shift's length, and let the index skip the rest.
  const near = (bound: string | Date, days: number): Date =>
    new Date(epochMs(bound) + days * DAY_MS)
  const tests = [Prisma.sql`b."cancelledAt" IS NULL`]
  if (from) {
    tests.push(
      Prisma.sql`b."startsAt" >= ${near(from, -1)}`,
      from instanceof Date ? Prisma.sql`b."endsAt" > ${from}` : Prisma.sql`${date} >= ${from}`,
    )
  }
  if (to instanceof Date) tests.push(Prisma.sql`b."startsAt" <= ${to}`)
  else if (to) tests.push(Prisma.sql`b."startsAt" < ${near(to, 2)} AND ${date} <= ${to}`)
  return Prisma.join(tests, " AND ")
}

export function selectLiveBookings(
  db: Tx,
  now: Date,
  userId: string,
  { from, to, ...page }: PageRequest & { from?: Bound; to?: Bound },
): Promise<BookingRow[]> {
  const next = nextRows(page, { 'b."startsAt"': "instant", "b.id": "id" })
  return selectBookings(db, now, userId, Prisma.sql`${within(from, to)} ${next}`)
}

export function selectHoursDue(
  db: Tx,
  now: Date,
  { orgId, userId }: Actor,
  page: PageRequest,
): Promise<BookingRow[]> {
  const next = nextRows(page, { 'b."endsAt"': "instant", "b.id": "id" })
  return selectBookings(
    db,
    now,
    userId,
    Prisma.sql`b."orgId" = ${orgId}::uuid AND ${hoursAreDue(now)} ${next}`,
  )
}

export async function selectBooking(
  db: Tx,
  now: Date,
  userId: string,
  id: string,
): Promise<BookingRow> {
  return only(await selectBookings(db, now, userId, Prisma.sql`b.id = ${id}::uuid`))
}

/** The person's live booking on the shift, or else their latest cancelled one. */
export async function selectBookingOn(
  db: Tx,
  now: Date,
  userId: string,
  shiftId: string,
): Promise<BookingRow | undefined> {
  const [found] = await selectBookings(
    db,
    now,
    userId,
    Prisma.sql`b."shiftId" = ${shiftId}::uuid ORDER BY b."cancelledAt" DESC NULLS FIRST LIMIT 1`,
  )
  return found
}
