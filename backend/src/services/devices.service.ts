import type { z } from "zod"

import type { device } from "@core/contract/account"
import type { Page } from "@core/contract/common"

import type { Context } from "../context"
import { Prisma } from "../database/client"
import { notFound } from "../refusal"
import type { Caller } from "./caller.service"
import { cursorKey, type PageRequest, readCursor, toPage } from "./paging"
import { endSessions, sessionCutoffs } from "./session.service"
import { transact } from "./transaction"

type DeviceRow = z.input<typeof device>

export async function listDevices(
  { db, clock }: Context,
  { userId, sessionId }: Caller,
  { cursor, limit }: PageRequest,
): Promise<Page<DeviceRow>> {
  const { createdAfter, usedAfter } = sessionCutoffs(clock.now())
  const last = readCursor(cursor, [cursorKey.number, cursorKey.instant, cursorKey.id])
  const afterLast = last
    ? Prisma.sql`(current, "lastUsedAt", id) < (${last[0] === 1}, ${last[1]}, ${last[2]}::uuid)`
    : Prisma.sql`true`
  const rows = await db.$queryRaw<DeviceRow[]>`
    SELECT * FROM (
      SELECT id, "deviceName" AS name, id = ${sessionId}::uuid AS current, "createdAt", "lastUsedAt"
      FROM "Session" WHERE "userId" = ${userId}::uuid
        AND "createdAt" > ${createdAfter} AND "lastUsedAt" > ${usedAfter}) device
    WHERE ${afterLast} ORDER BY current DESC, "lastUsedAt" DESC, id DESC LIMIT ${limit + 1}`
  return toPage(rows, limit, ({ current, lastUsedAt, id }) => [Number(current), lastUsedAt, id])
}

export async function signOutDevice(ctx: Context, { userId }: Caller, id: string): Promise<void> {
  if ((await transact(ctx, (tx) => endSessions(tx, { userId, id }))) === 0) throw notFound()
}

export async function signOutOthers(ctx: Context, { userId, sessionId }: Caller): Promise<void> {
  await transact(ctx, (tx) => endSessions(tx, { userId, id: { not: sessionId } }))
}
