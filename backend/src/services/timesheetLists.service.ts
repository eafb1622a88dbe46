import type { Page } from "@core/contract/common"
import type { TimesheetStatus } from "@core/rules/work"

import type { Context } from "../context"
import { Prisma } from "../database/client"
import { notFound } from "../refusal"
import { cursorKey, type PageRequest, readCursor, toPage } from "./paging"
import type { Actor } from "./work/actor"
import { isReviewer, selectSheets, sheetFor, type SheetRow, sheetsFor } from "./work/sheetRows"

interface SheetQuery extends PageRequest {
  status?: TimesheetStatus | undefined
  whose: "all" | "mine"
}

export async function listTimesheets(
  { db, clock }: Context,
  viewer: Actor,
  { cursor, limit, status, whose }: SheetQuery,
): Promise<Page<SheetRow>> {
  const tests = [Prisma.sql`t."orgId" = ${viewer.orgId}::uuid`]
  if (whose === "all" && isReviewer(viewer)) tests.push(Prisma.sql`t.status <> 'draft'`)
  else tests.push(Prisma.sql`t."userId" = ${viewer.userId}::uuid`)
  if (status) tests.push(Prisma.sql`t.status = ${status}::"TimesheetStatus"`)

  // The queue starts with whoever has waited longest; history starts with the latest.
  const [beyond, order] = status === "submitted" ? [">", "ASC"] : ["<", "DESC"]
  const after = readCursor(cursor, [cursorKey.instant, cursorKey.id])
  if (after)
    tests.push(Prisma.sql`(t.start, t.id) ${Prisma.raw(beyond)} (${after[0]}, ${after[1]}::uuid)`)
  const rows = await selectSheets(
    db,
    Prisma.sql`WHERE ${Prisma.join(tests, " AND ")}
      ORDER BY t.start ${Prisma.raw(order)}, t.id ${Prisma.raw(order)} LIMIT ${limit + 1}`,
  )
  return toPage(await sheetsFor(db, clock.now(), viewer, rows), limit, ({ start, id }) => [
    start,
    id,
  ])
}

export async function readTimesheet(
  { db, clock }: Context,
  viewer: Actor,
  id: string,
): Promise<SheetRow> {
  const sheet = await sheetFor(db, clock.now(), viewer, id)
  if (sheet.status === "draft" && sheet.userId !== viewer.userId) throw notFound()
  return sheet
}
