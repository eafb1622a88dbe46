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

/** A device that is signed out from another one may be lost or stolen, so its key ends too. */
export function signOutDevice(
  ctx: Context,
  { userId, sessionId }: Caller,
  id: string,
): Promise<void> {
  return transact(ctx, async (tx) => {
    const session = await tx.session.findFirst({ where: { userId, id } })
    if (!session) throw notFound()
    await endSessions(tx, { userId, id })
    if (session.deviceKeyId && id !== sessionId) {
      await tx.deviceKey.deleteMany({ where: { id: session.deviceKeyId } })
    }
  })
}

/** This also ends the keys of devices that had already signed out. */
export function signOutOthers(ctx: Context, { userId, sessionId }: Caller): Promise<void> {
  return transact(ctx, async (tx) => {
    const own = await tx.session.findUnique({ where: { id: sessionId } })
    await endSessions(tx, { userId, id: { not: sessionId } })
    await tx.deviceKey.deleteMany({ where: { userId, id: { not: own?.deviceKeyId ?? undefined } } })
  })
}
