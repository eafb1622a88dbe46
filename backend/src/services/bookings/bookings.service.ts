import type { z } from "zod"

import type { booking, ownShift } from "@core/contract/bookings"
import type { Page } from "@core/contract/common"
import { DAY_MS, epochMs } from "@core/rules/time"

import type { Context } from "../../context"
import { Prisma, type Tx } from "../../database/client"
import type { Booking } from "../../generated/prisma/client"
import { offerOn, selectOffers } from "../offers/offers.queries"
import type { Actor } from "../shared/actor"
import { only } from "../shared/only"
import { nextRows, type PageRequest, toPage } from "../shared/paging"
import { readShift, withShifts } from "../shifts/shifts.queries"
import { hoursAreDue } from "../timesheets/hoursDue.queries"
import { selectTimesheets } from "../timesheets/timesheets.queries"

export type BookingRow = z.input<typeof booking> & Booking

/** One person's bookings `b`, each with its shift, offer and sheet: four queries for any number. */
async function selectBookings(
  db: Tx,
  now: Date,
  userId: string,
  clauses: Prisma.Sql,
): Promise<BookingRow[]> {
  const rows = await db.$queryRaw<Booking[]>`
    SELECT b.* FROM "Booking" b WHERE b."userId" = ${userId}::uuid AND ${clauses}`
  const offers = await selectOffers(
    db,
    Prisma.sql`WHERE f."userId" = ${userId}::uuid
      AND f."shiftId" = ANY (${rows.map(({ shiftId }) => shiftId)}::uuid[])`,
  )
  const sheets = await selectTimesheets(
    db,
    Prisma.sql`WHERE t."bookingId" = ANY (${rows.map(({ id }) => id)}::uuid[])`,
  )
  return (await withShifts(db, now, rows)).map((row) => ({
    ...row,
    checkInSynced: row.checkInAt !== null,
    offer: only(offers.filter(({ shiftId }) => shiftId === row.shiftId)),
    timesheet: sheets.find(({ bookingId }) => bookingId === row.id) ?? null,
  }))
}

/** A date, or an instant. */
type Bound = string | Date | undefined

function within(from: Bound, to: Bound): Prisma.Sql {
  const date = Prisma.sql`(SELECT date FROM "Shift" WHERE id = b."shiftId")`
  // Wide enough for any zone and any shift's length, these let the index skip the rest.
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

export async function listBookings(
  { db, clock }: Context,
  userId: string,
  { cursor, limit, from, to }: PageRequest & { from?: Bound; to?: Bound },
): Promise<Page<BookingRow>> {
  const rows = await selectBookings(
    db,
    clock.now(),
    userId,
    Prisma.sql`${within(from, to)}
      ${nextRows({ cursor, limit }, { 'b."startsAt"': "instant", "b.id": "id" })}`,
  )
  return toPage(rows, limit, ({ startsAt, id }) => [startsAt, id])
}

export async function listHoursDue(
  { db, clock }: Context,
  { orgId, userId }: Actor,
  { cursor, limit }: PageRequest,
): Promise<Page<BookingRow>> {
  const now = clock.now()
  const rows = await selectBookings(
    db,
    now,
    userId,
    Prisma.sql`b."orgId" = ${orgId}::uuid AND ${hoursAreDue(now)}
      ${nextRows({ cursor, limit }, { 'b."endsAt"': "instant", "b.id": "id" })}`,
  )
  return toPage(rows, limit, ({ endsAt, id }) => [endsAt, id])
}

export async function readBooking(
  { db, clock }: Context,
  userId: string,
  id: string,
): Promise<BookingRow> {
  return only(await selectBookings(db, clock.now(), userId, Prisma.sql`b.id = ${id}::uuid`))
}

export async function readOwnShift(
  { db, clock }: Context,
  userId: string,
  shiftId: string,
): Promise<z.input<typeof ownShift>> {
  const now = clock.now()
  const [booking] = await selectBookings(
    db,
    now,
    userId,
    Prisma.sql`b."shiftId" = ${shiftId}::uuid ORDER BY b."cancelledAt" DESC NULLS FIRST LIMIT 1`,
  )
  return {
    shift: booking?.shift ?? (await readShift(db, now, shiftId)),
    offer: booking?.offer ?? (await offerOn(db, shiftId, userId)),
    booking: booking ?? null,
  }
}
