import type { AlertSwitches } from "@core/contract/alerts"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { lockAccount } from "../account/account.service"
import type { Caller } from "../shared/caller.service"
import { transact } from "../shared/transaction"

const ALL_ON: AlertSwitches = {
  offers: true,
  shifts: true,
  messages: true,
  team: true,
  email: true,
}

export async function readAlertSettings(
  db: Tx,
  { userId, sessionId }: Caller,
): Promise<AlertSwitches & { pushEndpoint: string | null }> {
  const switches = await db.alertSettings.findUnique({ where: { userId } })
  const subscription = await db.pushSubscription.findUnique({ where: { sessionId } })
  return { ...(switches ?? ALL_ON), pushEndpoint: subscription?.endpoint ?? null }
}

export function saveAlertSettings(
  ctx: Context,
  userId: string,
  change: Partial<AlertSwitches>,
): Promise<void> {
  return transact(ctx, async (tx) => {
    await lockAccount(tx, userId)
    await tx.alertSettings.upsert({
      where: { userId },
      create: { userId, ...change },
      update: change,
    })
    await announce(tx, { topics: ["alertSettings"], userIds: [userId] })
  })
}
