import type { z } from "zod"

import type { bareTimesheet, timesheet } from "@core/contract/timesheets"
import { payFor } from "@core/rules/money"
import { judge } from "@core/rules/permissions"
import { shownName } from "@core/rules/text"
import { minutesBetween } from "@core/rules/time"
import type { TimesheetStatus } from "@core/rules/timesheets"

import { Prisma, type Tx } from "../../database/client"
import { isSoleManager } from "../members/managers.queries"
import type { Viewer } from "../shared/actor"
import { NAME_UNLESS_DELETED, publicName } from "../shared/names"
import { only } from "../shared/only"
import { nextRows, type PageRequest } from "../shared/paging"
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

interface TimesheetFilter {
  orgId: string
  /** Without it, the whole team's timesheets, other than drafts. */
  userId: string | undefined
  status: TimesheetStatus | undefined
}

export function selectTimesheetPage(
  db: Tx,
  { orgId, userId, status }: TimesheetFilter,
  page: PageRequest,
): Promise<BareTimesheetRow[]> {
  const tests = [
    Prisma.sql`t."orgId" = ${orgId}::uuid`,
    userId ? Prisma.sql`t."userId" = ${userId}::uuid` : Prisma.sql`t.status <> 'draft'`,
  ]
  if (status) tests.push(Prisma.sql`t.status = ${status}::"TimesheetStatus"`)

  // The queue starts with whoever has waited longest, and history starts with the latest.
  const order = status === "submitted" ? "ASC" : "DESC"
  return selectTimesheets(
    db,
    Prisma.sql`WHERE ${Prisma.join(tests, " AND ")}
      ${nextRows(page, { "t.start": "instant", "t.id": "id" }, order)}`,
  )
}

export function isReviewer({ membership }: Viewer): boolean {
  return judge(membership, "hours.review", false) === "allowed"
}

/** Adds each timesheet's shift, and what `viewer` may do with it. */
export async function timesheetsFor(
  db: Tx,
  now: Date,
  viewer: Viewer,
  timesheets: BareTimesheetRow[],
): Promise<TimesheetRow[]> {
  const reviews = isReviewer(viewer)
  const reviewsOwn = reviews && (await isSoleManager(db, viewer))
  return (await withShifts(db, now, timesheets)).map((timesheet) => ({
    ...timesheet,
    scheduledMinutes: minutesBetween(timesheet.shift.startsAt, timesheet.shift.endsAt),
    canReview:
      timesheet.awaitsReview && (timesheet.userId === viewer.userId ? reviewsOwn : reviews),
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
