import type { Tx } from "../../database/client"
import { announce } from "../../realtime/signals"
import { type AlertDraft, raiseAlerts } from "../alerts/alerts.service"
import type { ShiftRow } from "./shifts.queries"
import { shiftLabel } from "./shiftWording"

export function alertAbout(
  tx: Tx,
  now: Date,
  { id, orgId }: ShiftRow,
  alert: Omit<AlertDraft, "orgId" | "refId" | "shiftId">,
): Promise<void> {
  return raiseAlerts(tx, now, { ...alert, orgId, refId: id, shiftId: id })
}

export function tellNotSelected(tx: Tx, now: Date, shift: ShiftRow, to: string[]): Promise<void> {
  const text = `You were not selected for ${shiftLabel(shift)}`
  return alertAbout(tx, now, shift, { to, type: "notSelected", text })
}

/** For an answer that changes nothing for the shift's other recipients. */
export function announceAnswers(tx: Tx, { orgId }: ShiftRow, userIds: string[]): Promise<void> {
  return announce(tx, { topics: ["shifts", "offers"], managersOf: orgId, userIds })
}
