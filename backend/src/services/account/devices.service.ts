import type { z } from "zod"

import type { device } from "@core/contract/account"
import type { Page } from "@core/contract/common"

import type { Context } from "../../context"
import { notFound } from "../../refusal"
import type { Caller } from "../shared/caller.service"
import { nextRows, type PageRequest, toPage } from "../shared/paging"
import { transact } from "../shared/transaction"
import { endSessions, sessionIsLive } from "../signIn/session.service"

type DeviceRow = z.input<typeof device>

export async function listDevices(
  { db, clock }: Context,
  { userId, sessionId }: Caller,
  { cursor, limit }: PageRequest,
): Promise<Page<DeviceRow>> {
  const sortKey = { "current::int": "number", '"lastUsedAt"': "instant", id: "id" } as const
  const rows = await db.$queryRaw<DeviceRow[]>`
    SELECT * FROM (
      SELECT id, "deviceName" AS name, id = ${sessionId}::uuid AS current, "createdAt", "lastUsedAt"
      FROM "Session" s WHERE "userId" = ${userId}::uuid AND ${sessionIsLive(clock.now())}) device
    WHERE true ${nextRows({ cursor, limit }, sortKey, "DESC")}`
  return toPage(rows, limit, ({ current, lastUsedAt, id }) => [Number(current), lastUsedAt, id])
}

export async function signOutDevice(ctx: Context, { userId }: Caller, id: string): Promise<void> {
  if ((await transact(ctx, (tx) => endSessions(tx, { userId, id }))) === 0) throw notFound()
}

export async function signOutOthers(ctx: Context, { userId, sessionId }: Caller): Promise<void> {
  await transact(ctx, (tx) => endSessions(tx, { userId, id: { not: sessionId } }))
}
