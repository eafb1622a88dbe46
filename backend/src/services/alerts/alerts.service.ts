import { randomUUID } from "node:crypto"

import { type AlertType, typesReadWith } from "@core/rules/alertKinds"

import type { Tx } from "../../database/client"
import { announce, publish } from "../../realtime/signals"
import { type AlertDraft, insertAlerts } from "./alerts.queries"

export type { AlertDraft }

const NOT_TO_SEND = { emailDueAt: null, pushDueAt: null }

/** Writes the alerts in the transaction that caused them; they reach sockets when it commits. */
export async function raiseAlerts(tx: Tx, now: Date, draft: AlertDraft): Promise<void> {
  if (draft.to.length === 0) return
  const batchId = randomUUID()
  const written = await insertAlerts(tx, now, draft, batchId)
  if (written > 0) await publish(tx, { kind: "alerts", batchId })
}

/** An open app has these, so they are neither pushed nor mailed. */
export async function markReceived(db: Tx, ids: string[]): Promise<void> {
  await db.notification.updateMany({ where: { id: { in: ids } }, data: NOT_TO_SEND })
}

interface Selection {
  ids?: string[] | undefined
  about?: { type: AlertType; refId: string } | undefined
}

export async function markAlertsRead(
  db: Tx,
  userId: string,
  { ids, about }: Selection,
): Promise<void> {
  const { count } = await db.notification.updateMany({
    where: {
      userId,
      read: false,
      ...(ids && { id: { in: ids } }),
      ...(about && { refId: about.refId, type: { in: [...typesReadWith(about.type)] } }),
    },
    data: { read: true, ...NOT_TO_SEND },
  })
  if (count > 0) await announce(db, { topics: ["alerts"], userIds: [userId] })
}
