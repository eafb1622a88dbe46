import type { Page } from "@core/contract/common"
import type { TimesheetStatus } from "@core/rules/timesheets"

import type { Context } from "../../context"
import { notFound } from "../../refusal"
import type { Viewer } from "../shared/actor"
import { type PageRequest, toPage } from "../shared/paging"
import {
  isReviewer,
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
