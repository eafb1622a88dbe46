import type { z } from "zod"

import type { bareTimesheet, correction, timesheet } from "@core/contract/timesheets"
import { checkInCaveat } from "@core/rules/checkIn"
import { payFor } from "@core/rules/money"
import { judge } from "@core/rules/permissions"
import { shownName } from "@core/rules/text"
import { minutesBetween } from "@core/rules/time"
import { flagsOf, type TimesheetStatus } from "@core/rules/timesheets"

import { Prisma, type Tx } from "../../database/client"
import type { Booking, Timesheet, TimesheetRevision } from "../../generated/prisma/client"
import { isSoleManager } from "../members/managers.queries"
import type { Viewer } from "../shared/actor"
import { publicName } from "../shared/names"
import { only } from "../shared/only"
import { nextRows, type PageRequest } from "../shared/paging"
import { anyOf } from "../shared/stablePlans"
import { withShifts } from "../shifts/shifts.queries"
import { managerName, workerName } from "./personNames.queries"

export type BareTimesheetRow = z.input<typeof bareTimesheet> & {
  /** Submitted; or returned to a deleted account, whose hours only a manager can now get paid. */
  awaitsReview: boolean
  userDeleted: boolean
  /** When the booking was cancelled. */
  cancelledAt: Date | null
}
export type TimesheetRow = z.input<typeof timesheet>

type StoredTimesheet = Timesheet &
  Pick<Booking, "shiftId" | "cancelledAt" | "didNotWorkAt"> &
  Pick<Booking, "checkInAt" | "checkInReceivedAt" | "checkInClockErrorSec"> & {
    userName: string
    userDeleted: boolean
    reviewerName: string | null
  }

type Revision = z.input<typeof correction> & { timesheetId: string }

async function selectRevisions(db: Tx, timesheets: Timesheet[]): Promise<Revision[]> {
  const ids = timesheets.filter((one) => one.correctionCount > 0).map(({ id }) => id)
  if (ids.length === 0) return []
  const rows = await db.$queryRaw<(TimesheetRevision & { actorName: string | null })[]>`
    SELECT r.*, ${managerName('t."orgId"', 'r."createdBy"')} AS "actorName"
    FROM "Timesheet" t JOIN "TimesheetRevision" r ON r."timesheetId" = t.id
    WHERE t.id = ${anyOf(ids)} ORDER BY r.number`
  return rows.map((row) => ({
    ...row,
    at: row.createdAt,
    actorName: publicName(row.actorName),
    pay: payFor(row.paidMinutes, row.payRate),
  }))
}

/** The timesheets `t`, with their bookings `b`, that a WHERE clause and its ordering pick. */
export async function selectTimesheets(db: Tx, clauses: Prisma.Sql): Promise<BareTimesheetRow[]> {
  const rows = await db.$queryRaw<StoredTimesheet[]>`
    SELECT t.*, b."shiftId", b."cancelledAt", b."didNotWorkAt",
      b."checkInAt", b."checkInReceivedAt", b."checkInClockErrorSec",
      ${workerName('t."orgId"', 't."userId"')} AS "userName",
      ${managerName('t."orgId"', 't."reviewedBy"')} AS "reviewerName",
      (SELECT "deletedAt" IS NOT NULL FROM "User" WHERE id = t."userId") AS "userDeleted"
    FROM "Timesheet" t JOIN "Booking" b ON b.id = t."bookingId" ${clauses}`
  const revisions = await selectRevisions(db, rows)
  return rows.map((row) => {
    const [original = null, ...corrections] = revisions.filter((one) => one.timesheetId === row.id)
    const cannotComeBack = row.status === "returned" && row.userDeleted && !row.didNotWorkAt
    return {
      ...row,
      original,
      corrections,
      userName: shownName(row.userName),
      reviewerName: row.reviewedBy && publicName(row.reviewerName),
      pay: payFor(row.paidMinutes, row.payRate),
      checkInCaveat: checkInCaveat(row),
      selfApproved: row.status === "approved" && row.reviewedBy === row.userId,
      awaitsReview: row.status === "submitted" || cannotComeBack,
    }
  })
}

export function selectTimesheetsById(db: Tx, ids: string[]): Promise<BareTimesheetRow[]> {
  return selectTimesheets(db, Prisma.sql`WHERE t.id = ${anyOf(ids)}`)
}

export function selectShiftTimesheets(
  db: Tx,
  shiftId: string,
  page: PageRequest,
): Promise<BareTimesheetRow[]> {
  return selectTimesheets(
    db,
    Prisma.sql`WHERE b."shiftId" = ${shiftId}::uuid AND t.status <> 'draft'
      ${nextRows(page, { "b.id": "id" })}`,
  )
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
  if (!userId && status === "returned") tests.push(Prisma.sql`b."didNotWorkAt" IS NULL`)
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

/** Tells whose hours `viewer` may approve, enter or correct: their own only as the sole manager. */
export async function decidesFor(db: Tx, viewer: Viewer): Promise<(userId: string) => boolean> {
  const reviews = isReviewer(viewer)
  const reviewsOwn = reviews && (await isSoleManager(db, viewer))
  return (userId) => (userId === viewer.userId ? reviewsOwn : reviews)
}

/** Adds each timesheet's shift and flags, and what `viewer` may do with it. */
export async function timesheetsFor(
  db: Tx,
  now: Date,
  viewer: Viewer,
  timesheets: BareTimesheetRow[],
): Promise<(TimesheetRow & BareTimesheetRow)[]> {
  const mayDecide = await decidesFor(db, viewer)
  return (await withShifts(db, now, timesheets)).map((timesheet) => ({
    ...timesheet,
    scheduledMinutes: minutesBetween(timesheet.shift.startsAt, timesheet.shift.endsAt),
    canReview: timesheet.awaitsReview && mayDecide(timesheet.userId),
    canCorrect: timesheet.status === "approved" && mayDecide(timesheet.userId),
    flags: flagsOf(timesheet),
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
