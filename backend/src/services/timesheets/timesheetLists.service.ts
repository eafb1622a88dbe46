import type { Page } from "@core/contract/common"
import type { MonthPay } from "@core/contract/timesheets"
import type { TimesheetStatus } from "@core/rules/timesheets"

import type { Context } from "../../context"
import { notFound } from "../../refusal"
import type { Viewer } from "../shared/actor"
import { type PageRequest, toPage } from "../shared/paging"
import { selectMonthsOfPay } from "./ownPay.queries"
import {
  isReviewer,
  selectShiftTimesheets,
  selectTimesheetPage,
  timesheetFor,
  type TimesheetRow,
  timesheetsFor,
} from "./timesheets.queries"

interface TimesheetQuery extends PageRequest {
  status?: TimesheetStatus | undefined
  whose: "all" | "mine"
}

export async function listTimesheets(
  { db, clock }: Context,
  viewer: Viewer,
  { cursor, limit, status, whose }: TimesheetQuery,
): Promise<Page<TimesheetRow>> {
  const isWholeTeam = whose === "all" && isReviewer(viewer)
  const userId = isWholeTeam ? undefined : viewer.userId
  const rows = await selectTimesheetPage(
    db,
    { orgId: viewer.orgId, userId, status },
    { cursor, limit },
  )
  return toPage(await timesheetsFor(db, clock.now(), viewer, rows), limit, ({ start, id }) => [
    start,
    id,
  ])
}

export async function readTimesheet(
  { db, clock }: Context,
  viewer: Viewer,
  id: string,
): Promise<TimesheetRow> {
  const timesheet = await timesheetFor(db, clock.now(), viewer, id)
  if (timesheet.status === "draft" && timesheet.userId !== viewer.userId) throw notFound()
  return timesheet
}

export async function listShiftTimesheets(
  { db, clock }: Context,
  viewer: Viewer,
  shiftId: string,
  page: PageRequest,
): Promise<Page<TimesheetRow>> {
  const rows = await selectShiftTimesheets(db, shiftId, page)
  return toPage(await timesheetsFor(db, clock.now(), viewer, rows), page.limit, ({ bookingId }) => [
    bookingId,
  ])
}

export async function readOwnPay(
  { db }: Context,
  viewer: Viewer,
  year: number,
): Promise<{ months: MonthPay[] }> {
  return { months: await selectMonthsOfPay(db, viewer, year) }
}
