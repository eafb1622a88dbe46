import type { Page } from "@core/contract/common"
import type { TimesheetStatus } from "@core/rules/work"

import type { Context } from "../context"
import { Prisma } from "../database/client"
import { notFound } from "../refusal"
import type { Viewer } from "./actor"
import { nextRows, type PageRequest, toPage } from "./paging"
import { isReviewer, selectSheets, sheetFor, type SheetRow, sheetsFor } from "./work/sheetRows"

interface SheetQuery extends PageRequest {
  status?: TimesheetStatus | undefined
  whose: "all" | "mine"
}

export async function listTimesheets(
  { db, clock }: Context,
  viewer: Viewer,
  { cursor, limit, status, whose }: SheetQuery,
): Promise<Page<SheetRow>> {
  const tests = [Prisma.sql`t."orgId" = ${viewer.orgId}::uuid`]
  if (whose === "all" && isReviewer(viewer)) tests.push(Prisma.sql`t.status <> 'draft'`)
  else tests.push(Prisma.sql`t."userId" = ${viewer.userId}::uuid`)
  if (status) tests.push(Prisma.sql`t.status = ${status}::"TimesheetStatus"`)

  // The queue starts with whoever has waited longest; history starts with the latest.
  const order = status === "submitted" ? "ASC" : "DESC"
  const rows = await selectSheets(
    db,
    Prisma.sql`WHERE ${Prisma.join(tests, " AND ")}
      ${nextRows({ cursor, limit }, { "t.start": "instant", "t.id": "id" }, order)}`,
  )
  return toPage(await sheetsFor(db, clock.now(), viewer, rows), limit, ({ start, id }) => [
    start,
    id,
  ])
}

export async function readTimesheet(
  { db, clock }: Context,
  viewer: Viewer,
  id: string,
): Promise<SheetRow> {
  const sheet = await sheetFor(db, clock.now(), viewer, id)
  if (sheet.status === "draft" && sheet.userId !== viewer.userId) throw notFound()
  return sheet
}
