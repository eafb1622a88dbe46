import type { Page } from "@core/contract/common"
import type { TimesheetStatus } from "@core/rules/timesheets"

import type { Context } from "../../context"
import { Prisma } from "../../database/client"
import { notFound } from "../../refusal"
import type { Viewer } from "../shared/actor"
import { nextRows, type PageRequest, toPage } from "../shared/paging"
import {
  isReviewer,
  selectTimesheets,
  timesheetFor,
  type TimesheetRow,
  timesheetsFor,
} from "./timesheets.queries"

interface SheetQuery extends PageRequest {
  status?: TimesheetStatus | undefined
  whose: "all" | "mine"
}

export async function listTimesheets(
  { db, clock }: Context,
  viewer: Viewer,
  { cursor, limit, status, whose }: SheetQuery,
): Promise<Page<TimesheetRow>> {
  const tests = [Prisma.sql`t."orgId" = ${viewer.orgId}::uuid`]
  if (whose === "all" && isReviewer(viewer)) tests.push(Prisma.sql`t.status <> 'draft'`)
  else tests.push(Prisma.sql`t."userId" = ${viewer.userId}::uuid`)
  if (status) tests.push(Prisma.sql`t.status = ${status}::"TimesheetStatus"`)

  // The queue starts with whoever has waited longest; history starts with the latest.
  const order = status === "submitted" ? "ASC" : "DESC"
  const rows = await selectTimesheets(
    db,
    Prisma.sql`WHERE ${Prisma.join(tests, " AND ")}
      ${nextRows({ cursor, limit }, { "t.start": "instant", "t.id": "id" }, order)}`,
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
  const sheet = await timesheetFor(db, clock.now(), viewer, id)
  if (sheet.status === "draft" && sheet.userId !== viewer.userId) throw notFound()
  return sheet
}
