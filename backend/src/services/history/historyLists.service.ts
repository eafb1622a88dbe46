import type { z } from "zod"

import type { historyPage } from "@core/contract/history"
import { can } from "@core/rules/permissions"
import { isolate } from "@core/rules/text"

import type { Context } from "../../context"
import type { Prisma } from "../../database/client"
import { notFound } from "../../refusal"
import type { Viewer } from "../shared/actor"
import { cursorKey, type PageRequest, readCursor, toPage } from "../shared/paging"
import { displayNames } from "../shifts/displayNames"
import { shiftLabel, withReason } from "../shifts/shiftWording"

type HistoryPage = z.input<typeof historyPage>
type HistoryQuery = PageRequest & { app: "phone" | "web" }
type Filter = Prisma.HistoryEntryWhereInput

const NO_ACTOR = "Automatic"

function isManager({ membership }: Viewer): boolean {
  return can(membership, "shift.manage")
}

/** Newest first. `subject` picks the entries, and the viewer's role decides which audiences show. */
async function listHistory(
  { db }: Context,
  viewer: Viewer,
  subject: Filter,
  { cursor, limit, app }: HistoryQuery,
): Promise<HistoryPage> {
  const { orgId } = viewer
  const [before] = readCursor(cursor, [cursorKey.bigint]) ?? []
  const forManagers: Filter["audience"] = app === "web" ? undefined : { not: "web" }
  const rows = await db.historyEntry.findMany({
    where: {
      ...subject,
      orgId,
      audience: isManager(viewer) ? forManagers : "everyone",
      seq: { lt: before },
    },
    orderBy: { seq: "desc" },
    take: limit + 1,
  })
  const { items, nextCursor } = toPage(rows, limit, ({ seq }) => [String(seq)])
  const people = items.flatMap(({ actorId, aboutUserId }) => [actorId ?? [], aboutUserId ?? []])
  const named = await displayNames(db, orgId, people.flat())
  const shifts = await db.shift.findMany({
    where: { id: { in: items.flatMap(({ shiftId }) => shiftId ?? []) } },
  })
  const labels = new Map(shifts.map((shift) => [shift.id, shiftLabel(shift)]))
  const { timezone } = await db.organisation.findUniqueOrThrow({ where: { id: orgId } })
  return {
    nextCursor,
    timezone,
    items: items.map(({ id, at, actorId, aboutUserId, shiftId, text, reason }) => ({
      id,
      at,
      actorName: actorId ? named(actorId) : NO_ACTOR,
      text: withReason(
        aboutUserId ? text.replace("{person}", () => isolate(named(aboutUserId))) : text,
        reason,
      ),
      shiftLabel: labels.get(shiftId ?? "") ?? null,
    })),
  }
}

/** Staff see the entries about themselves, and the edits that were made while they were booked. */
export async function listShiftHistory(
  ctx: Context,
  viewer: Viewer,
  shiftId: string,
  query: HistoryQuery,
): Promise<HistoryPage> {
  if (isManager(viewer)) return listHistory(ctx, viewer, { shiftId }, query)
  const bookings = await ctx.db.booking.findMany({ where: { shiftId, userId: viewer.userId } })
  const whileBooked = bookings.map(({ createdAt, cancelledAt }) => ({
    aboutUserId: null,
    timesheetId: null,
    at: { gte: createdAt, lte: cancelledAt ?? undefined },
  }))
  const OR = [{ aboutUserId: viewer.userId }, ...whileBooked]
  return listHistory(ctx, viewer, { shiftId, OR }, query)
}

export function listTimesheetHistory(
  ctx: Context,
  viewer: Viewer,
  timesheetId: string,
  query: HistoryQuery,
): Promise<HistoryPage> {
  return listHistory(ctx, viewer, { timesheetId }, query)
}

export async function listMemberHistory(
  ctx: Context,
  viewer: Viewer,
  userId: string,
  query: HistoryQuery,
): Promise<HistoryPage> {
  const isMember = await ctx.db.membership.count({ where: { orgId: viewer.orgId, userId } })
  if (!isMember || !(isManager(viewer) || userId === viewer.userId)) throw notFound()
  return listHistory(ctx, viewer, { aboutUserId: userId }, query)
}
