import type { z } from "zod"

import type { bareTimesheet, timesheet } from "@core/contract/timesheets"
import { payFor } from "@core/rules/money"
import { judge } from "@core/rules/permissions"
import { shownName } from "@core/rules/text"
import { minutesBetween } from "@core/rules/time"

import { Prisma, type Tx } from "../../database/client"
import type { Viewer } from "../actor"
import { isSoleManager } from "../managers"
import { NAME_UNLESS_DELETED, publicName } from "../names"
import { only, withShifts } from "./shiftRows"

export type BareSheetRow = z.input<typeof bareTimesheet> & {
  /** Submitted; or returned to a deleted account, whose hours only a manager can now get paid. */
  awaitsReview: boolean
}
export type SheetRow = z.input<typeof timesheet>

/** The timesheets `t` that a WHERE clause and its ordering pick. */
export async function selectSheets(db: Tx, clauses: Prisma.Sql): Promise<BareSheetRow[]> {
  const rows = await db.$queryRaw<Omit<BareSheetRow, "pay" | "selfApproved">[]>`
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

export async function readBareSheet(db: Tx, id: string): Promise<BareSheetRow> {
  return only(await selectSheets(db, Prisma.sql`WHERE t.id = ${id}::uuid`))
}

export function isReviewer({ membership }: Viewer): boolean {
  return judge(membership, "hours.review", false) === "allowed"
}

/** Adds each sheet's shift, and what `viewer` may do with it. */
export async function sheetsFor(
  db: Tx,
  now: Date,
  viewer: Viewer,
  sheets: BareSheetRow[],
): Promise<SheetRow[]> {
  const reviews = isReviewer(viewer)
  const reviewsOwn = reviews && (await isSoleManager(db, viewer))
  return (await withShifts(db, now, sheets)).map((sheet) => ({
    ...sheet,
    scheduledMinutes: minutesBetween(sheet.shift.startsAt, sheet.shift.endsAt),
    canReview: sheet.awaitsReview && (sheet.userId === viewer.userId ? reviewsOwn : reviews),
  }))
}

export async function sheetFor(db: Tx, now: Date, viewer: Viewer, id: string): Promise<SheetRow> {
  return only(await sheetsFor(db, now, viewer, [await readBareSheet(db, id)]))
}
