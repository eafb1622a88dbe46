import type { z } from "zod"

import type { shift } from "@core/contract/shifts"
import { shiftStatusAt } from "@core/rules/shifts"

import { Prisma, type Tx } from "../../database/client"
import { only } from "../shared/only"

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

/** Every write to a shift's offers, bookings and sheets holds this lock, so they take turns. */
export async function lockShift(tx: Tx, now: Date, id: string): Promise<ShiftRow> {
  // A statement counts bookings as they were before it waited, so the read must be a second one.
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
  const shifts = await selectShifts(db, now, Prisma.sql`WHERE s.id = ANY (${ids}::uuid[])`)
  return rows.map((row) => ({ ...row, shift: only(shifts.filter(({ id }) => id === row.shiftId)) }))
}

/** The shift of an offer or a booking, which never changes and so can be read before locking. */
export async function shiftIdOf(db: Tx, table: "Offer" | "Booking", id: string): Promise<string> {
  const rows = await db.$queryRaw<{ shiftId: string }[]>`
    SELECT "shiftId" FROM ${Prisma.raw(`"${table}"`)} WHERE id = ${id}::uuid`
  return only(rows).shiftId
}
