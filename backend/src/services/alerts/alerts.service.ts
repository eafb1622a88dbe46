import { randomUUID } from "node:crypto"

import type { Page } from "@core/contract/common"
import { ALERT_KINDS } from "@core/rules/alertKinds"

import type { Tx } from "../../database/client"
import { announce, publish } from "../../realtime/signals"
import { type PageRequest, toPage } from "../shared/paging"
import { type AlertDraft, type AlertRow, insertAlerts, selectAlertPage } from "./alerts.queries"

export { type AlertDraft, VISIBLE_ALERTS } from "./alerts.queries"

/** How long an open app has to receive an alert before it goes by email. */
const EMAIL_AFTER_MS = 5000

/** Writes the alerts in the transaction that caused them; they reach sockets when it commits. */
export async function raiseAlerts(tx: Tx, now: Date, draft: AlertDraft): Promise<void> {
  if (draft.to.length === 0) return
  const batchId = randomUUID()
  const emailDueAt =
    ALERT_KINDS[draft.type].side === "staff" && ALERT_KINDS[draft.type].mail
      ? new Date(now.getTime() + EMAIL_AFTER_MS)
      : null
  const written = await insertAlerts(tx, now, draft, batchId, emailDueAt)
  if (written > 0) await publish(tx, { kind: "alerts", batchId })
}

export async function markReceived(db: Tx, ids: string[]): Promise<void> {
  await db.notification.updateMany({ where: { id: { in: ids } }, data: { emailDueAt: null } })
}

export async function listAlerts(
  db: Tx,
  userId: string,
  page: PageRequest,
): Promise<Page<AlertRow>> {
  return toPage(await selectAlertPage(db, userId, page), page.limit, ({ seq }) => [String(seq)])
}

export async function markAlertsRead(db: Tx, userId: string, ids?: string[]): Promise<void> {
  const { count } = await db.notification.updateMany({
    where: { userId, read: false, id: ids && { in: ids } },
    data: { read: true, emailDueAt: null },
  })
  if (count > 0) await announce(db, { topics: ["alerts"], userIds: [userId] })
}
