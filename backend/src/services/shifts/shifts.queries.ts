import type { z } from "zod"

import type { shift, ShiftFilter } from "@core/contract/shifts"
import { shiftStatusAt } from "@core/rules/shifts"

import { Prisma, type Tx } from "../../database/client"
import { only } from "../shared/only"
import { BY_START, nextRows, type PageRequest } from "../shared/paging"
import { anyOf } from "../shared/stablePlans"

export type ShiftRow = z.input<typeof shift>

/**
 * The shifts `s` that a WHERE clause and its ordering pick, as replies carry them. The status is
 * worked out afresh, so a shift reads as completed from the moment that it ends.
 */
export async function selectShifts(db: Tx, now: Date, clauses: Prisma.Sql): Promise<ShiftRow[]> {
  const rows = await db.$queryRaw<Omit<ShiftRow, "placesLeft">[]>`
    SELECT s.id, s."orgId", o.name AS "orgName", o.currency, s.title, s.address, s.lat, s.lng,
      s.date, s.start, s."end", s.timezone, s."startsAt", s."endsAt", s."jobRoleId", s.places,
      s."payRate", s.notes, s.mode, s.status, s.version, s."cancelReason", s."createdBy",
      (SELECT name FROM "JobRole" WHERE id = s."jobRoleId") AS "jobRoleName",
      (SELECT count(*)::int FROM "Booking" WHERE "shiftId" = s.id AND "cancelledAt" IS NULL) AS filled
    FROM "Shift" s JOIN "Organisation" o ON o.id = s."orgId" ${clauses}`
  return rows.map((row) => ({
    ...row,
    status: shiftStatusAt(row, now),
    placesLeft: row.places - row.filled,
  }))
}

export async function readShift(db: Tx, now: Date, id: string): Promise<ShiftRow> {
  return only(await selectShifts(db, now, Prisma.sql`WHERE s.id = ${id}::uuid`))
}

export async function readShifts(db: Tx, now: Date, ids: string[]): Promise<ShiftRow[]> {
  if (ids.length === 0) return []
  return selectShifts(db, now, Prisma.sql`WHERE s.id = ${anyOf(ids)} ORDER BY s."startsAt", s.id`)
}

export function selectShiftPage(
  db: Tx,
  now: Date,
  orgId: string,
  { show, ...page }: PageRequest & { show: ShiftFilter },
): Promise<ShiftRow[]> {
  const shown = {
    upcoming: Prisma.sql`s.status IN ('offered', 'filled') AND s."endsAt" > ${now}`,
    drafts: Prisma.sql`s.status = 'draft'`,
    past: Prisma.sql`s.status <> 'draft' AND (s.status = 'cancelled' OR s."endsAt" <= ${now})`,
  }[show]
  return selectShifts(
    db,
    now,
    Prisma.sql`
      WHERE s."orgId" = ${orgId}::uuid AND ${shown}
        ${nextRows(page, BY_START, show === "past" ? "DESC" : "ASC")}`,
  )
}

/** Every write to a shift's offers, bookings and timesheets holds this lock, so they run one at a time. */
export async function lockShift(tx: Tx, now: Date, id: string): Promise<ShiftRow> {
  // A statement sees the bookings as they were before it waited for the lock, so the shift is read
  // by a second statement.
  await tx.$executeRaw`SELECT FROM "Shift" WHERE id = ${id}::uuid FOR NO KEY UPDATE`
  return readShift(tx, now, id)
}

/** Gives each row its shift, in one query. */
export async function withShifts<Row extends { shiftId: string }>(
  db: Tx,
  now: Date,
  rows: Row[],
): Promise<(Row & { shift: ShiftRow })[]> {
  const ids = [...new Set(rows.map(({ shiftId }) => shiftId))]
  const shifts = await readShifts(db, now, ids)
  return rows.map((row) => ({ ...row, shift: only(shifts.filter(({ id }) => id === row.shiftId)) }))
}

/** The shift of an offer or a booking, which never changes and so can be read before locking. */
export async function shiftIdOf(db: Tx, table: "Offer" | "Booking", id: string): Promise<string> {
  const query = { where: { id }, select: { shiftId: true } }
  const rows = await (table === "Offer" ? db.offer.findMany(query) : db.booking.findMany(query))
  return only(rows).shiftId
}
