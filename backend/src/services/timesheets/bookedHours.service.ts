import type { z } from "zod"

import type { Page } from "@core/contract/common"
import type { BookedHoursQuery } from "@core/contract/payroll"
import type { bookedHours } from "@core/contract/timesheets"
import { checkInCaveat } from "@core/rules/checkIn"
import { shownName } from "@core/rules/text"

import type { Context } from "../../context"
import type { Viewer } from "../shared/actor"
import { only } from "../shared/only"
import { type PageRequest, toPage } from "../shared/paging"
import { withShifts } from "../shifts/shifts.queries"
import {
  type BookedRow,
  selectBooked,
  selectBookedInRange,
  selectDidNotWork,
  selectMissing,
} from "./bookedHours.queries"
import { decidesFor, selectTimesheetsById, timesheetsFor } from "./timesheets.queries"

type BookedPage = Page<z.input<typeof bookedHours>>

function personKey({ nameKey, userId, startsAt, id }: BookedRow): (string | Date)[] {
  return [nameKey, userId, startsAt, id]
}

async function withDetails(
  { db, clock }: Context,
  viewer: Viewer,
  { items, nextCursor }: Page<BookedRow>,
): Promise<BookedPage> {
  const now = clock.now()
  const bare = await selectTimesheetsById(
    db,
    items.flatMap(({ timesheetId }) => timesheetId ?? []),
  )
  // One may have been recalled since the page was read.
  const timesheets = await timesheetsFor(
    db,
    now,
    viewer,
    bare.filter(({ status }) => status !== "draft"),
  )
  const mayDecide = await decidesFor(db, viewer)
  return {
    nextCursor,
    items: (await withShifts(db, now, items)).map((row) => ({
      ...row,
      bookingId: row.id,
      userName: shownName(row.userName),
      checkInCaveat: checkInCaveat(row),
      canEnter: mayDecide(row.userId),
      timesheet: timesheets.find(({ id }) => id === row.timesheetId) ?? null,
    })),
  }
}

export async function listBookedHours(
  ctx: Context,
  viewer: Viewer,
  query: BookedHoursQuery,
): Promise<BookedPage> {
  const rows = await selectBookedInRange(ctx.db, ctx.clock.now(), viewer.orgId, query)
  const page = toPage(rows, query.limit, (row) =>
    query.state === "missing"
      ? personKey(row)
      : [row.date, row.shiftStartsAt, row.shiftId, row.nameKey, row.id],
  )
  return withDetails(ctx, viewer, page)
}

export async function listMissingHours(
  ctx: Context,
  viewer: Viewer,
  query: PageRequest,
): Promise<BookedPage> {
  const rows = await selectMissing(ctx.db, ctx.clock.now(), viewer.orgId, query)
  const page = toPage(rows, query.limit, personKey)
  return withDetails(ctx, viewer, page)
}

export async function listDidNotWork(
  ctx: Context,
  viewer: Viewer,
  query: PageRequest,
): Promise<BookedPage> {
  const rows = await selectDidNotWork(ctx.db, ctx.clock.now(), viewer.orgId, query)
  return withDetails(
    ctx,
    viewer,
    toPage(rows, query.limit, (row) => [row.didNotWorkAt, row.id]),
  )
}

export async function readBookedHours(
  ctx: Context,
  viewer: Viewer,
  id: string,
): Promise<z.input<typeof bookedHours>> {
  const items = await selectBooked(ctx.db, ctx.clock.now(), id)
  return only((await withDetails(ctx, viewer, { items, nextCursor: null })).items)
}
