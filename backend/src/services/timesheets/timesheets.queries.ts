import type { z } from "zod"

import type { bareTimesheet, timesheet } from "@core/contract/timesheets"
import { payFor } from "@core/rules/money"
import { judge } from "@core/rules/permissions"
import { shownName } from "@core/rules/text"
import { minutesBetween } from "@core/rules/time"

import { Prisma, type Tx } from "../../database/client"
import { isSoleManager } from "../members/managers.queries"
import type { Viewer } from "../shared/actor"
import { NAME_UNLESS_DELETED, publicName } from "../shared/names"
import { only } from "../shared/only"
import { withShifts } from "../shifts/shifts.queries"

export type BareTimesheetRow = z.input<typeof bareTimesheet> & {
  /** Submitted; or returned to a deleted account, whose hours only a manager can now get paid. */
  awaitsReview: boolean
}
export type TimesheetRow = z.input<typeof timesheet>

/** The timesheets `t` that a WHERE clause and its ordering pick. */
export async function selectTimesheets(db: Tx, clauses: Prisma.Sql): Promise<BareTimesheetRow[]> {
  const rows = await db.$queryRaw<Omit<BareTimesheetRow, "pay" | "selfApproved">[]>`
    SELECT t.*, b."shiftId", b."checkInAt",
      (SELECT name FROM "User" WHERE id = t."userId") AS "userName",
      (SELECT ${NAME_UNLESS_DELETED} FROM "User" u WHERE id = t."reviewedBy") AS "reviewerName",
      t.status = 'submitted' OR t.status = 'returned'
        AND (SELECT "deletedAt" IS NOT NULL FROM "User" WHERE id = t."userId") AS "awaitsReview"
    FROM "Timesheet" t JOIN "Booking" b ON b.id = t."bookingId" ${clauses}`
  return rows.map((row) => ({
    ...row,
    userName: shownName(row.userName),
    reviewerName: row.reviewedBy && publicName(row.reviewerName),
    pay: payFor(row.paidMinutes, row.payRate),
    selfApproved: row.status === "approved" && row.reviewedBy === row.userId,
  }))
}

export async function readBareTimesheet(db: Tx, id: string): Promise<BareTimesheetRow> {
  return only(await selectTimesheets(db, Prisma.sql`WHERE t.id = ${id}::uuid`))
}

export function isReviewer({ membership }: Viewer): boolean {
  return judge(membership, "hours.review", false) === "allowed"
}

/** Adds each sheet's shift, and what `viewer` may do with it. */
export async function timesheetsFor(
  db: Tx,
  now: Date,
  viewer: Viewer,
  sheets: BareTimesheetRow[],
): Promise<TimesheetRow[]> {
  const reviews = isReviewer(viewer)
  const reviewsOwn = reviews && (await isSoleManager(db, viewer))
  return (await withShifts(db, now, sheets)).map((sheet) => ({
    ...sheet,
    scheduledMinutes: minutesBetween(sheet.shift.startsAt, sheet.shift.endsAt),
    canReview: sheet.awaitsReview && (sheet.userId === viewer.userId ? reviewsOwn : reviews),
  }))
}

export async function timesheetFor(
  db: Tx,
  now: Date,
  viewer: Viewer,
  id: string,
): Promise<TimesheetRow> {
  return only(await timesheetsFor(db, now, viewer, [await readBareTimesheet(db, id)]))
}
