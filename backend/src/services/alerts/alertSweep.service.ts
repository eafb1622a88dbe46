import { MANAGER_ALERT_TYPES } from "@core/rules/alertKinds"
import { DAY_MS, HOUR_MS } from "@core/rules/time"

import type { Context } from "../../context"
import type { Tx } from "../../database/client"
import { deleteOldAlerts, markDealtWithRead, removeActorName } from "./alerts.queries"

const ALERT_LIFE_MS = 90 * DAY_MS
/** So that a backlog never holds the embedded database for long. */
const SWEEP_BATCH = 5_000

export async function sweepAlerts({ db, clock }: Context): Promise<void> {
  const now = clock.now()
  const cutOff = new Date(now.getTime() - ALERT_LIFE_MS)
  while ((await deleteOldAlerts(db, cutOff, SWEEP_BATCH)) === SWEEP_BATCH);
  // These already read as dealt with. Storing that keeps the bell's count cheap.
  while ((await markDealtWithRead(db, now, SWEEP_BATCH)) === SWEEP_BATCH);
  await db.queuedMail.deleteMany({
    where: { OR: [{ createdAt: { lt: cutOff } }, { state: "waiting", expiresAt: { lte: now } }] },
  })
}

/** No rule puts a mail or a push off for this long. */
const LONGEST_WAIT_MS = 2 * HOUR_MS

/** Ends the waits that were written while the server's clock was ahead. */
export async function endImpossibleWaits({ db, clock }: Context): Promise<void> {
  const now = clock.now()
  const tooLate = { gt: new Date(now.getTime() + LONGEST_WAIT_MS) }
  await db.notification.updateMany({ where: { emailDueAt: tooLate }, data: { emailDueAt: now } })
  await db.notification.updateMany({ where: { pushDueAt: tooLate }, data: { pushDueAt: now } })
  await db.alertMailbox.updateMany({
    where: { OR: [{ heldUntil: tooLate }, { offersEmailedAt: tooLate }] },
    data: { heldUntil: null, offersEmailedAt: null },
  })
  await db.queuedMail.updateMany({
    where: { state: "waiting", dueAt: tooLate },
    data: { dueAt: now },
  })
}

/**
 * For an account that is being deleted and still has its address. What it did as a manager stays
 * under its staff's bells, without the name, since they may not yet have read of a cancellation.
 */
export async function eraseAlerts(tx: Tx, _now: Date, userId: string): Promise<void> {
  const { email } = await tx.user.findUniqueOrThrow({ where: { id: userId } })
  if (email) await tx.queuedMail.deleteMany({ where: { to: email, state: "waiting" } })
  await tx.notification.deleteMany({
    where: {
      OR: [{ userId }, { actorId: userId, type: { in: [...MANAGER_ALERT_TYPES, "message"] } }],
    },
  })
  await removeActorName(tx, userId)
  await tx.alertSettings.deleteMany({ where: { userId } })
  await tx.alertMailbox.deleteMany({ where: { userId } })
  await tx.announcedOffer.deleteMany({ where: { userId } })
}
