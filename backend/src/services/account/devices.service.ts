import type { Page } from "@core/contract/common"

import type { Context } from "../../context"
import { notFound } from "../../refusal"
import type { Caller } from "../shared/caller.service"
import { type PageRequest, toPage } from "../shared/paging"
import { transact } from "../shared/transaction"
import { endSessions } from "../signIn/session.service"
import { type DeviceRow, deviceRows } from "./account.queries"

export async function listDevices(
  { db, clock }: Context,
  caller: Caller,
  page: PageRequest,
): Promise<Page<DeviceRow>> {
  const rows = await deviceRows(db, clock.now(), caller, page)
  return toPage(rows, page.limit, ({ current, lastUsedAt, id }) => [
    Number(current),
    lastUsedAt,
    id,
  ])
}

export async function signOutDevice(ctx: Context, { userId }: Caller, id: string): Promise<void> {
  if ((await transact(ctx, (tx) => endSessions(tx, { userId, id }))) === 0) throw notFound()
}

export async function signOutOthers(ctx: Context, { userId, sessionId }: Caller): Promise<void> {
  await transact(ctx, (tx) => endSessions(tx, { userId, id: { not: sessionId } }))
}
